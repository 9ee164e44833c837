// Renders the exercise figures to screenshots/figure/. docs/figure.md lists the options.
import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { chromium, type Page } from '@playwright/test';
import { z } from 'zod';

import { COLORS, type ColorScheme } from '@/constants/design-tokens';
import { getChromiumLaunchOptions } from '@/dev/stack/chromium';
import { computeFrame } from '@/lib/figure/frame';
import { createScene, type Scene } from '@/lib/figure/scene';
import { formatFitTransform, formatViewBox, renderFigureSvg, renderLayers } from '@/lib/figure/svg';
import { ANIMATION_IDS, APPEARANCE_NAMES, type FigureOptions } from '@/lib/figure/types';
import { layOutViewport } from '@/lib/figure/viewport-layout';

const OUTPUT_DIRECTORY = 'screenshots/figure';
const THUMBNAIL_SIZE = 56;
const THUMBNAIL_COLUMN_COUNT = 17;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    appearance: { type: 'string', default: 'medium' },
    frames: { type: 'string', default: '4' },
    size: { type: 'string', default: '280' },
  },
});
const exerciseIds = z
  .array(z.enum(ANIMATION_IDS))
  .parse(positionals.length > 0 ? positionals : ANIMATION_IDS);
const appearance = z.enum(APPEARANCE_NAMES).parse(values.appearance);
const frameCount = z.coerce.number().int().positive().parse(values.frames);
const cellSize = z.coerce.number().int().positive().parse(values.size);

/** One frame, laid out as in the app's viewport. */
function renderCell(scene: Scene, phase: number, scheme: ColorScheme): string {
  const colors = COLORS[scheme];
  const {
    figure,
    circle,
    floorY,
    rimRadius = 0,
  } = layOutViewport(scene, {
    width: cellSize,
    height: cellSize,
    insetTop: 0,
    align: 'center',
    lowEnergy: false,
  });
  const frame = computeFrame(scene.model, phase);
  const layers = scene.layers.map((layer) =>
    layer.frameIndex === undefined ? layer : { ...layer, path: frame[layer.frameIndex]! },
  );
  const lens = scene.closeUp ? `border-radius:50%;background:${colors.figureCircle}` : '';
  return `<div style="position:relative;height:${cellSize}px;background:${colors.figureBackground}">
    <svg width="${cellSize}" height="${cellSize}">
      <circle cx="${circle.x}" cy="${circle.y}" r="${circle.radius}" fill="${colors.figureCircle}"/>
      <rect y="${floorY}" width="100%" height="100%" fill="${colors.figureFloor}"/>
      <circle cx="${circle.x}" cy="${circle.y}" r="${rimRadius}" fill="${colors.figureBackground}"/>
      <g transform="${formatFitTransform(scene.bounds, figure)}">${renderLayers(scene.backdrop)}</g>
    </svg>
    <svg width="${figure.width}" height="${figure.height}" viewBox="${formatViewBox(scene.bounds)}"
      style="position:absolute;left:${figure.x}px;top:${figure.y}px;${lens}">${renderLayers(layers, phase)}</svg>
  </div>`;
}

function renderStrip(options: FigureOptions): string {
  const scene = createScene({ ...options, guideColor: COLORS[options.scheme].accentGraphic });
  const cells = Array.from({ length: frameCount }, (_, index) =>
    renderCell(scene, (index / frameCount + scene.keyPhase) % 1, options.scheme),
  );
  return `<div>${options.exerciseId}${options.easier ? ' (easier)' : ''}<div style="display:flex;gap:4px">${cells.join('')}</div></div>`;
}

function renderThumbnails(scheme: ColorScheme): string[] {
  return APPEARANCE_NAMES.flatMap((name) =>
    exerciseIds.map((exerciseId) => {
      const svg = renderFigureSvg(
        { exerciseId, easier: false, appearance: name, scheme },
        THUMBNAIL_SIZE,
      );
      return `<div style="display:flex;overflow:hidden;border-radius:14px;background:${COLORS[scheme].figureBackground}">${svg}</div>`;
    }),
  );
}

async function writeSheet(
  page: Page,
  name: string,
  scheme: ColorScheme,
  columnCount: number,
  items: string[],
): Promise<void> {
  const { background, textBody } = COLORS[scheme];
  await page.setContent(`<main style="display:inline-grid;grid-template-columns:repeat(${columnCount},max-content);gap:12px;
    padding:12px;font:16px sans-serif;color:${textBody};background:${background}">${items.join('')}</main>`);
  const path = `${OUTPUT_DIRECTORY}/${name}-${scheme}.png`;
  await page.locator('main').screenshot({ path });
  console.log(path);
}

async function writeSheets(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const scheme of ['light', 'dark'] as const) {
      const strips = exerciseIds.flatMap((exerciseId) =>
        [false, true].map((easier) => renderStrip({ exerciseId, easier, appearance, scheme })),
      );
      await writeSheet(page, 'animations', scheme, 2, strips);
      await writeSheet(
        page,
        'thumbnails',
        scheme,
        THUMBNAIL_COLUMN_COUNT,
        renderThumbnails(scheme),
      );
    }
  } finally {
    await browser.close();
  }
}

void writeSheets();
