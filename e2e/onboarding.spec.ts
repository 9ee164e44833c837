import type { Page } from '@playwright/test';

import { TEST_NOW } from '@/test/fixtures';

import { findControl, skipTime, tap } from './device';
import { expect, test } from './fixtures';
import { logIn, signUp } from './sign-in';

const SKIP_INTERVAL_MS = 20_000;

async function answerQuestionnaire(page: Page) {
  await tap(page, 'Arthritis', 'checkbox');
  await tap(page, 'Continue');
  await tap(page, /^No,/, 'radio');
  await tap(page, 'Continue');
  await tap(page, 'Knees', 'checkbox');
  await tap(page, 'Continue');
  await tap(page, 'No', 'radio');
  await tap(page, 'Continue');
  await tap(page, /^Short spells/, 'radio');
  await tap(page, 'Continue');
  for (const weekday of ['Monday', 'Tuesday', 'Thursday', 'Saturday']) {
    await tap(page, weekday, 'checkbox');
  }
  await tap(page, 'Continue');
  await tap(page, 'Moderate', 'radio');
  await tap(page, 'Continue');
  await tap(page, 'No', 'radio');
  await tap(page, 'See my plan');
}

async function followSessionToEnd(page: Page) {
  await expect(page.getByText('Round 1 of 3')).toBeVisible();
  await expect(async () => {
    await skipTime(page, SKIP_INTERVAL_MS);
    await expect(page.getByText('Nicely done')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

async function expectSavedSession(page: Page) {
  await tap(page, 'Progress', 'tab');
  await tap(page, /Session 1\b/);
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Easier than I feared');
  await expect(findControl(page, '2, Light', 'radio')).toBeChecked();
  await tap(page, 'Back');

  await tap(page, 'Settings', 'tab');
  await tap(page, 'See your plan');
  await expect(findControl(page, /^Session 1, Done, Thursday 28 January/)).toBeVisible();
  await expect(findControl(page, /^Session 2, Next, Saturday 30 January/)).toBeVisible();
  await expect(page.getByText('Painful joints: knees')).toBeVisible();
}

test('a new user goes from the disclaimer to a saved session, which a restart and a second device keep', async ({
  backend,
  newLogin,
  openDevice,
}) => {
  test.slow();
  const now = TEST_NOW.toISOString();
  const page = await openDevice({ now });

  await test.step('create an account with the mailed code', () => signUp(page, backend, newLogin));

  await test.step('answer the questionnaire and start the plan', async () => {
    await answerQuestionnaire(page);
    await expect(page.getByRole('button', { name: /^Session \d+,/ })).toHaveCount(28);
    await tap(page, 'Start plan');
    await tap(page, 'Not now');
  });

  await test.step('follow the first session and save it', async () => {
    await tap(page, 'Start it today instead');
    await tap(page, 'I understand, start');
    await followSessionToEnd(page);
    await tap(page, '2, Light', 'radio');
    await page.getByRole('textbox', { name: 'Note' }).fill('Easier than I feared');
    await tap(page, 'Save');
    await expect(findControl(page, 'Today', 'tab')).toBeVisible();
  });

  await test.step('restart the app', async () => {
    await page.reload();
    await expectSavedSession(page);
  });

  await test.step('sign in on a second device', async () => {
    const secondPage = await openDevice({ now });
    await logIn(secondPage, newLogin);
    await expectSavedSession(secondPage);
  });
});
