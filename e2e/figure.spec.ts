import { expect, test, type Locator, type Page } from '@playwright/test';

import { RESOURCES } from '@/constants/locales';
import type { ExerciseId } from '@/lib/catalog/types';
import { createSeed, TEST_NOW } from '@/test/fixtures';
import { startsWith } from '@/test/starts-with';

import { openApp, tap } from './device';

const { common, exercises, figure, library } = RESOURCES.en;
const OBSERVED_FRAME_COUNT = 20;
/** The backdrop and the figure. */
const SVG_COUNT_PER_STAGE = 2;

async function openDemonstration(page: Page, exerciseId: ExerciseId): Promise<Locator> {
  await openApp(page, { now: TEST_NOW.toISOString(), hidePanel: true, seed: createSeed() });
  await tap(page, common.tabs.Exercises, 'tab');
  await page.getByRole('textbox', { name: library.search }).fill(exercises[exerciseId].name);
  await tap(page, startsWith(exercises[exerciseId].name));
  return page.getByRole('img', { name: figure[exerciseId].standard });
}

/** Whether the drawing changes during the next display frames. */
function isMoving(demonstration: Locator): Promise<boolean> {
  return demonstration.evaluate(async (element, frameCount) => {
    const markup = element.innerHTML;
    for (let frame = 0; frame < frameCount; frame++) await new Promise(requestAnimationFrame);
    return element.innerHTML !== markup;
  }, OBSERVED_FRAME_COUNT);
}

test('the demonstration moves, freezes on pause and resumes', async ({ page }) => {
  const demonstration = await openDemonstration(page, 'shoulder-rolls');
  await expect.poll(() => isMoving(demonstration)).toBe(true);

  await tap(page, library.detail.pause);
  await expect.poll(() => isMoving(demonstration)).toBe(false);

  await tap(page, library.detail.play);
  await expect.poll(() => isMoving(demonstration)).toBe(true);
});

test('the demonstration stops while it is scrolled out of the window', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 480 });
  const demonstration = await openDemonstration(page, 'shoulder-rolls');
  await expect.poll(() => isMoving(demonstration)).toBe(true);

  await page
    .getByRole('switch', { name: startsWith(library.leaveOut.title) })
    .scrollIntoViewIfNeeded();
  await expect.poll(() => isMoving(demonstration)).toBe(false);

  await demonstration.scrollIntoViewIfNeeded();
  await expect.poll(() => isMoving(demonstration)).toBe(true);
});

test('the easier version replaces the demonstration and leaves one figure', async ({ page }) => {
  await openDemonstration(page, 'bridge');

  await tap(page, startsWith(library.detail.easier), 'switch');

  await expect(page.getByRole('img', { name: figure.bridge.easier }).locator('svg')).toHaveCount(
    SVG_COUNT_PER_STAGE,
  );
});
