import { expect, test } from '@playwright/test';

import { createSeed, TEST_NOW } from '@/test/fixtures';

import { openApp, tap } from './device';

const ROW_SELECTOR = '[aria-label*=", Seated,"]';

test.beforeEach(async ({ page }) => {
  await openApp(page, { seed: createSeed(), now: TEST_NOW.toISOString(), hidePanel: true });
  await tap(page, 'Exercises', 'tab');
});

test('the list fills the viewport', async ({ page }) => {
  const lastRow = page.locator(ROW_SELECTOR).last();

  await expect
    .poll(() => lastRow.evaluate((row) => row.getBoundingClientRect().bottom))
    .toBeGreaterThan(page.viewportSize()!.height);
});

test('a short scroll mounts the rows of two more viewports', async ({ page }) => {
  const rows = page.locator(ROW_SELECTOR);
  await rows.first().hover();

  await page.mouse.wheel(0, 20);

  await expect
    .poll(() => rows.last().evaluate((row) => row.getBoundingClientRect().bottom))
    .toBeGreaterThan(2 * page.viewportSize()!.height);
});
