import { expect, test } from '@playwright/test';

import type { Seed } from '@/dev/seed';
import { createSeed, createWorkout, TEST_NOW } from '@/test/fixtures';

import { openApp } from '../device';

const seed = createSeed({ doneCount: 9, answers: { standing: 'seated' } });

const SEEDS: Record<string, Seed> = {
  'no-plan': { profile: seed.profile },
  due: seed,
  'rest-day': createSeed({ doneCount: 9, answers: { weekdays: [1, 2, 3, 6] } }),
  done: {
    ...seed,
    workouts: [...seed.workouts, createWorkout('2027-01-28', { plannedSessionId: '1:10' })],
  },
  paused: {
    ...seed,
    plans: seed.plans.map((plan) => ({ ...plan, pauseIntervals: [{ startDate: '2027-01-27' }] })),
  },
  finished: createSeed({ doneCount: 28 }),
};

for (const [state, stateSeed] of Object.entries(SEEDS)) {
  for (const locale of ['en', 'pt-PT'] as const) {
    test(`widget: ${state}, ${locale}`, async ({ page }, { project }) => {
      test.skip(
        project.name !== 'screenshots',
        'The launcher draws the widget, so axe does not apply',
      );
      await page.setViewportSize({ width: 600, height: 844 });
      await openApp(page, {
        now: TEST_NOW.toISOString(),
        seed: { ...stateSeed, profile: { ...stateSeed.profile, locale } },
      });
      await page.getByText('Device panel').click();
      const widgets = page.getByRole('group', { name: 'Widget' }).getByRole('img');
      await expect(widgets).toBeVisible();
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(500);
        await widgets.screenshot({
          path: `screenshots/widgets/${state}-${colorScheme}-${locale}.png`,
        });
      }
    });
  }
}
