import { expect, type Page, test } from '@playwright/test';

import { createSeed, TEST_NOW } from '@/test/fixtures';

import { findControl, openApp, tap } from './device';

/** Holds the monotonic clock, so that both taps are within the interval on a slow machine. */
async function doubleTap(page: Page, name: string) {
  await findControl(page, name).waitFor();
  await page.evaluate(() => {
    const { clock } = window.services;
    const firstTapMs = clock.getMonotonicMs() + 1000;
    clock.getMonotonicMs = () => firstTapMs;
  });
  await findControl(page, name).dblclick({ delay: 100 });
}

test('a double tap on Back leaves one screen', async ({ page }) => {
  await openApp(page, { seed: createSeed(), now: TEST_NOW.toISOString() });
  await tap(page, 'Settings', 'tab');
  await tap(page, /About Brando/);
  await tap(page, 'Privacy policy');
  await page.getByText('What Brando keeps').waitFor();

  await doubleTap(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Not a medical device' })).toBeVisible();
});
