import { expect, type Page, test } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';

import { createSeed } from '@/test/fixtures';
import { changeLastWorkouts } from '@/test/today-seeds';

import { findControl, openApp, skipTime, tap } from './device';

/** Leaves the app in the background for `dayCount` days. */
async function returnAfterDays(page: Page, dayCount: number) {
  await page.evaluate(() => window.services.appLifecycle.setForeground(false));
  await skipTime(page, dayCount * millisecondsInDay);
  await page.evaluate(() => window.services.appLifecycle.setForeground(true));
}

test('a check-in, a pause and a resume adapt the plan as the date moves', async ({ page }) => {
  const seed = createSeed({ doneCount: 18, now: new Date('2027-01-27T09:00:00Z') });
  await openApp(page, {
    seed: changeLastWorkouts(seed, 1, () => ({ checkIns: [] })),
    now: '2027-01-26T12:00:00Z',
  });
  await expect(page.getByText('Done for today')).toBeVisible();

  await returnAfterDays(page, 2);
  await expect(page.getByText('How have you felt since your last session?')).toBeVisible();
  await expect(page.getByLabel('15 minutes, 3 rounds')).toBeVisible();
  await tap(page, 'Worse');
  await tap(page, 'Rest today');
  await expect(page.getByText('Let’s go gently')).toBeHidden();
  await expect(
    page.getByText('You felt worse, so a full session now lasts 14 minutes.'),
  ).toBeVisible();
  await tap(page, 'OK');
  await expect(page.getByText('Session 19 has moved to Saturday.')).toBeVisible();

  await tap(page, 'Pause plan');
  await expect(page.getByText('Plan paused')).toBeVisible();
  await returnAfterDays(page, 9);
  await expect(page.getByText('Saturday 6 February')).toBeVisible();
  await tap(page, 'Resume plan');

  await expect(
    page.getByText('After your pause, a full session now lasts 12 minutes.'),
  ).toBeVisible();
  await expect(page.getByText('Session 19 of 28')).toBeVisible();
  await expect(findControl(page, 'Start low-energy session')).toBeVisible();
  await tap(page, /Low-energy day/, 'switch');
  await expect(page.getByLabel('12 minutes, 3 rounds')).toBeVisible();
});
