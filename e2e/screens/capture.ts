import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

type Display = { width: number; height: number; top: number; bottom: number; sides?: number };

/** Window sizes and safe-area insets. */
const DISPLAYS: Record<string, Display> = {
  phone: { width: 390, height: 844, top: 47, bottom: 34 },
  small: { width: 320, height: 568, top: 20, bottom: 0 },
  'tablet-portrait': { width: 820, height: 1180, top: 24, bottom: 20 },
  'tablet-landscape': { width: 1180, height: 820, top: 24, bottom: 20 },
  'phone-landscape': { width: 844, height: 390, top: 0, bottom: 21, sides: 47 },
};

/** Longer than every transition. */
const SETTLE_MS = 450;

// An app has no document outline or landmarks, and native scroll views need no focus.
const PAGE_ONLY_RULES = [
  'region',
  'landmark-one-main',
  'page-has-heading-one',
  'scrollable-region-focusable',
];

/** The comma-separated values of the environment variable `name`, or `defaults`. */
export function readList<Value extends string>(name: string, defaults: Value[]): Value[] {
  return (process.env[name]?.split(',') as Value[] | undefined) ?? defaults;
}

/** Waits for transitions, and then for React's deferred renders. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 })),
  );
}

export async function setDisplay(page: Page, displayName: string): Promise<void> {
  const display = DISPLAYS[displayName];
  if (!display) throw new Error(`Unknown display "${displayName}"`);
  const { width, height, top, bottom, sides = 0 } = display;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top, bottom, left: sides, right: sides },
  });
  await page.setViewportSize({ width, height });
}

export async function saveScreenshots(page: Page, name: string, locale: string): Promise<void> {
  const suffix = process.env.FONT_SCALE ? `-text${process.env.FONT_SCALE}` : '';
  for (const displayName of readList('DISPLAYS', [
    'phone',
    'small',
    'tablet-portrait',
    'tablet-landscape',
  ])) {
    await setDisplay(page, displayName);
    for (const colorScheme of readList('THEMES', ['light', 'dark'])) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      await page.screenshot({
        path: `screenshots/${displayName}-${colorScheme}-${locale}${suffix}/${name}.png`,
      });
    }
  }
  await setDisplay(page, 'phone');
  await waitUntilSettled(page);
}

export async function checkAccessibility(page: Page, name: string): Promise<void> {
  await waitUntilSettled(page);
  const { violations } = await new AxeBuilder({ page })
    .disableRules(PAGE_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(summaries, `axe violations on ${name}`).toEqual([]);
}
