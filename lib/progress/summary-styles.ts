import { COLORS } from '@/constants/design-tokens';

import type { Html } from './html';

const colors = COLORS.light;

/*
 * An A4 page is 1,122 CSS pixels high in Android's WebView and 1,052 in iOS's. The fixed body
 * height fits both, so the document has one page. A note that does not fit whole wraps into a
 * second column, which is clipped. Fills are SVG, because iOS prints no CSS backgrounds.
 */
export const SUMMARY_STYLES: Html = {
  markup: `<style>
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body { font: 13px/18px -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.textPrimary}; -webkit-text-size-adjust: none; }
main { display: flex; flex-direction: column; gap: 18px; height: 1030px; padding: 48px 48px 8px; overflow: hidden; }
header { display: flex; justify-content: space-between; align-items: baseline; }
h1 { font-size: 26px; line-height: 32px; }
h2 { font-size: 15px; line-height: 20px; margin-bottom: 4px; }
p { overflow-wrap: anywhere; }
.brand { font-size: 18px; font-weight: 700; color: ${colors.accentText}; }
.secondary, small, thead th, time { color: ${colors.textSecondary}; font-weight: 400; }
small { font-size: 11px; line-height: 15px; }
.totals { display: flex; padding: 10px 0; border: 1px solid ${colors.borderStrong}; border-radius: 12px; }
.totals p { flex: 1; text-align: center; }
.totals p + p { border-left: 1px solid ${colors.borderStrong}; }
.totals b { display: block; font-size: 22px; line-height: 28px; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 3px 6px; text-align: center; white-space: nowrap; }
thead th { font-size: 11px; line-height: 14px; white-space: normal; vertical-align: bottom; }
tbody tr { border-top: 1px solid ${colors.border}; }
tbody th { font-weight: 600; }
.start { text-align: left; padding-left: 0; }
svg { vertical-align: -1px; margin-right: 6px; }
.legend { display: block; margin-top: 6px; }
.notes { flex: 1; display: flex; flex-direction: column; min-height: 0; }
.notes div { flex: 1; display: flex; flex-flow: column wrap; column-gap: 20px; min-height: 0; overflow: hidden; }
.notes div p { display: flex; width: 100%; padding: 3px 0; font-size: 12px; line-height: 16px; }
time { flex: none; width: 52px; }
footer small { display: block; }
footer { margin-top: auto; padding-top: 8px; border-top: 1px solid ${colors.border}; }
</style>`,
};
