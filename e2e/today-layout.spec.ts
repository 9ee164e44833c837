import { expect, type Locator, type Page, test } from '@playwright/test';

import { RESOURCES } from '@/constants/locales';
import { TEST_NOW } from '@/test/fixtures';
import { startsWith } from '@/test/starts-with';
import { createRepeatedWorseSeed } from '@/test/today-seeds';

import { findControl, openApp, tap } from './device';
import { setDisplay } from './screens/capture';

const { common, today } = RESOURCES['pt-PT'];

/** Opens Today with its tallest card, in the locale with the longest texts. */
async function openToday(page: Page, displayName: string, fontScale = 0) {
  const seed = createRepeatedWorseSeed();
  await setDisplay(page, displayName);
  await openApp(page, {
    seed: { ...seed, profile: { ...seed.profile, locale: 'pt-PT' } },
    now: TEST_NOW.toISOString(),
    hidePanel: true,
    fontScale,
  });
  await page.getByText(today.pauseSuggestion.title).waitFor();
}

const expectUnclipped = (control: Locator) => expect(control).toBeInViewport({ ratio: 0.99 });

for (const displayName of ['small', 'phone-landscape', 'tablet-landscape']) {
  for (const fontScale of [1, 2]) {
    test(`Start needs no scroll on ${displayName} at font scale ${fontScale}`, async ({ page }) => {
      await openToday(page, displayName, fontScale);
      await expectUnclipped(findControl(page, today.startLowEnergy));
    });
  }
}

test('the low-energy toggle needs no scroll on a small phone', async ({ page }) => {
  await openToday(page, 'small');
  await expectUnclipped(findControl(page, startsWith(today.lowEnergy.title), 'switch'));
});

test('the option tiles need no scroll on a phone', async ({ page }) => {
  await openToday(page, 'phone');
  await expectUnclipped(findControl(page, today.options.pause));
});

test('the exercises sheet closes without a scroll on a small phone', async ({ page }) => {
  await openToday(page, 'small');
  await tap(page, today.exercises.open_other.replace('{{count}}', '5'));
  await expectUnclipped(findControl(page, common.close));
});

test('the last sore joint needs no scroll on a phone in landscape', async ({ page }) => {
  await openToday(page, 'phone-landscape');
  await tap(page, today.options.sore);
  await expectUnclipped(findControl(page, common.joints.ankles, 'checkbox'));
});
