import type { Locator, Page } from '@playwright/test';

import type { PreviewOptions } from '@/dev/preview';

/** Slightly longer than the interval in which the app ignores a repeated tap. */
const TAP_INTERVAL_MS = 550;
/** A launch includes storing the seed, which can hold ten years of workouts. */
const LAUNCH_TIMEOUT_MS = 60_000;

type Role = Parameters<Page['getByRole']>[0];

export async function openApp(page: Page, options: PreviewOptions): Promise<void> {
  await page.addInitScript((previewOptions) => {
    window.previewOptions = previewOptions;
  }, options);
  await page.goto(process.env.PREVIEW_URL ?? '');
  await page.waitForFunction(
    () => window.services?.systemUi.state.isSplashVisible === false,
    null,
    { timeout: LAUNCH_TIMEOUT_MS },
  );
}

/** A string must equal the whole accessible name. */
export function findControl(page: Page, name: string | RegExp, role: Role = 'button'): Locator {
  return page.getByRole(role, { name, exact: true }).last();
}

/** Moves the app's clocks forward without waiting. */
export async function skipTime(page: Page, durationMs: number): Promise<void> {
  await page.evaluate((skippedMs) => window.services.clock.skip(skippedMs), durationMs);
}

/** Taps a control at a person's pace: the repeated-tap interval passes first. */
export async function tap(page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> {
  const control = findControl(page, name, role);
  await control.waitFor();
  await skipTime(page, TAP_INTERVAL_MS);
  await control.click();
}

/** The player shows a session's first exercise before the session has been stored and runs. */
export async function waitUntilSessionRuns(page: Page): Promise<void> {
  await page.waitForFunction(() => window.services.backgroundExecution.state.isRunning);
}
