import type { Page } from '@playwright/test';

/** Stops the monotonic clock, apart from skipped time. */
export async function freezeClock(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { clock } = window.services;
    const { getMonotonicMs } = clock;
    const frozenAtMs = performance.now();
    clock.getMonotonicMs = () => getMonotonicMs() - (performance.now() - frozenAtMs);
  });
}
