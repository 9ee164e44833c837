import { expect, test } from '@playwright/test';

import { createSeed, TEST_NOW } from '@/test/fixtures';

import { openApp, tap } from './device';

const ROW_SELECTOR = '[aria-label*=", Seated,"]';

test('the preloaded list fills the viewport, and mounts more rows once it is open', async ({
  page,
}) => {
  await openApp(page, { seed: createSeed(), now: TEST_NOW.toISOString(), hidePanel: true });
  const rows = page.locator(ROW_SELECTOR);
  const viewportHeight = page.viewportSize()!.height;
  await expect
    .poll(() => rows.last().evaluate((row) => row.getBoundingClientRect().bottom))
    .toBeGreaterThan(viewportHeight);
  const preloadedRowCount = await rows.count();

  await tap(page, 'Exercises', 'tab');

  await expect.poll(() => rows.count()).toBeGreaterThan(preloadedRowCount);
});
