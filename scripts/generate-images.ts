// Renders the app icons, the splash image and the widget's images. Run it after changing
// assets/images/icon.svg or the figure: `npx tsx scripts/generate-images.ts`.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { COLORS, type ColorScheme } from '@/constants/design-tokens';
import { getChromiumLaunchOptions } from '@/dev/stack/chromium';
import { renderFigureSvg } from '@/lib/figure/svg';
import type { FigureAppearance } from '@/lib/records';

type ImageSource = { path: string; size: number; html: string };

const ICON_SVG = readFileSync('assets/images/icon.svg', 'utf8');
const WIDGET_FIGURE_SIZE = 408;

/** The icon with `css` applied. Its `rect` is the background. */
function renderIcon(css: string): string {
  return `<style>svg { width: 100vw; height: 100vh } ${css}</style>${ICON_SVG}`;
}

function renderWidgetFigure(appearance: FigureAppearance, scheme: ColorScheme): ImageSource {
  const figure = renderFigureSvg(
    { exerciseId: 'seated-march', easier: false, appearance, scheme },
    WIDGET_FIGURE_SIZE,
  );
  const circle = `position: fixed; z-index: -1; inset: 8% 7% 6%; border-radius: 50%; background: ${COLORS[scheme].figureCircle}; clip-path: inset(0 0 17% 0)`;
  return {
    path: `assets/widget/figure-${appearance}-${scheme}.png`,
    size: WIDGET_FIGURE_SIZE,
    html: `<div style="${circle}"></div>${figure}`,
  };
}

const ROUNDED = 'svg { border-radius: 23% }';
const MARK_ONLY = 'rect { display: none }';
const WHITE = 'svg { filter: brightness(0) invert(1) }';
// Android's launcher masks all but the central 61% of an adaptive icon.
const SAFE_ZONE = 'svg { scale: 0.66 }';

const IMAGES: ImageSource[] = [
  { path: 'assets/images/icon.png', size: 1024, html: renderIcon('') },
  { path: 'assets/images/adaptive-icon.png', size: 1024, html: renderIcon(MARK_ONLY + SAFE_ZONE) },
  {
    path: 'assets/images/monochrome-icon.png',
    size: 1024,
    html: renderIcon(MARK_ONLY + SAFE_ZONE + WHITE),
  },
  {
    path: 'assets/images/notification-icon.png',
    size: 96,
    html: renderIcon(`${MARK_ONLY}${WHITE} svg { scale: 1.35 }`),
  },
  { path: 'assets/images/splash.png', size: 512, html: renderIcon(ROUNDED) },
  { path: 'assets/widget/logo.png', size: 102, html: renderIcon(ROUNDED) },
  ...(['medium', 'full', 'senior'] as const).flatMap((appearance) => [
    renderWidgetFigure(appearance, 'light'),
    renderWidgetFigure(appearance, 'dark'),
  ]),
];

async function generateImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const { path, size, html } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body { margin: 0; overflow: hidden } svg { display: block }</style>${html}`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void generateImages();
