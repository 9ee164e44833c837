import { expect, type Page } from '@playwright/test';

import { JOINTS } from '@/lib/catalog/types';
import { createSeed } from '@/test/fixtures';
import { createInterruptedSeed } from '@/test/session-builders';
import {
  changeLastWorkouts,
  changePlan,
  createCheckInSeed,
  createOfferSeed,
  createRepeatedWorseSeed,
} from '@/test/today-seeds';

import { tap } from '../device';
import { defineScenario } from './scenario';

const FRIDAY = '2027-01-29T09:41:00Z';

/** The low-energy cross-fade has ended once its copy of the previous button is removed. */
async function waitForLowEnergyFade(page: Page, previousLabel: string) {
  await expect(page.getByText(previousLabel, { exact: true })).toHaveCount(0);
}

defineScenario('today: session due', async ({ page, texts, open, capture }) => {
  await open({ seed: createSeed({ doneCount: 10, answers: { painfulJoints: ['neck'] } }) });
  await capture('today-due');
  await tap(page, texts.today.exercises.open_other.replace('{{count}}', '5'));
  await capture('today-exercises');
  await tap(page, texts.common.close);
  await tap(page, texts.today.options.sore);
  await tap(page, texts.common.joints.knees, 'checkbox');
  await capture('today-sore-joints');
  await tap(page, texts.common.done);
  await tap(page, new RegExp(texts.today.lowEnergy.title), 'switch');
  await waitForLowEnergyFade(page, texts.today.start);
  await capture('today-low-energy');
});

defineScenario('today: check-in', async ({ page, texts, open, capture }) => {
  await open({ seed: createCheckInSeed() });
  await capture('today-check-in');
  await tap(page, texts.today.checkIn.same);
  await page.getByText(texts.today.checkIn.change).waitFor();
  await capture('today-answered');
  await tap(page, new RegExp(texts.today.checkIn.change));
  await tap(page, texts.today.checkIn.worse);
  await expect(page.getByText(texts.today.worse.title)).toBeVisible();
  await waitForLowEnergyFade(page, texts.today.start);
  await capture('today-worse');
  await tap(page, texts.today.worse.lowEnergy);
  await capture('today-shortened');
});

defineScenario('today: pause', async ({ page, texts, open, capture }) => {
  await open({ seed: createRepeatedWorseSeed() });
  await capture('today-pause-suggestion');
  await tap(page, texts.today.pauseSuggestion.pause);
  await page.getByText(texts.today.paused.title).waitFor();
  await expect(page.getByText(texts.today.paused.resume)).toHaveCount(1);
  await capture('today-paused');
});

defineScenario('today: resumed', async ({ page, texts, open, capture }) => {
  const seed = createSeed({ doneCount: 18, now: new Date('2027-01-15T09:41:00Z') });
  await open({ seed: changePlan(seed, { pauseIntervals: [{ startDate: '2027-01-15' }] }) });
  await tap(page, texts.today.paused.resume);
  await waitForLowEnergyFade(page, texts.today.paused.resume);
  await waitForLowEnergyFade(page, texts.today.start);
  await capture('today-resumed');
});

defineScenario('today: held', async ({ open, capture }) => {
  await open({ seed: changeLastWorkouts(createSeed({ doneCount: 12 }), 2, () => ({ effort: 4 })) });
  await capture('today-held');
});

defineScenario('today: offer', async ({ open, capture }) => {
  await open({ seed: createOfferSeed() });
  await capture('today-offer');
});

defineScenario('today: first day', async ({ page, texts, open, capture }) => {
  await open({ seed: changePlan(createSeed(), { createdOn: '2027-01-28' }) });
  await tap(page, texts.common.notNow);
  await expect(page.getByText(texts.common.notNow)).toBeHidden();
  await capture('today-first-day');
});

defineScenario('today: session moved', async ({ open, capture }) => {
  await open({ seed: createSeed({ doneCount: 9 }), now: FRIDAY });
  await capture('today-moved');
});

defineScenario('today: outdated interrupted session', async ({ page, texts, open, capture }) => {
  await open({ seed: { ...createInterruptedSeed(240), ...createSeed({ doneCount: 1 }) } });
  await page.getByText(texts.today.outdated.title).waitFor();
  await capture('today-outdated');
});

defineScenario('today: done', async ({ open, capture }) => {
  const seed = createSeed({ doneCount: 11, now: new Date(FRIDAY) });
  await open({ seed, now: '2027-01-28T12:00:00Z' });
  await capture('today-done');
});

defineScenario('today: plan finished', async ({ open, capture }) => {
  await open({ seed: createSeed({ doneCount: 28 }) });
  await capture('today-finished');
});

defineScenario('today: exercises restored', async ({ page, texts, open, capture }) => {
  const painfulJoints = JOINTS.filter((joint) => joint !== 'shoulders');
  const excludedExerciseIds = ['finger-fans', 'toe-lifts'];
  await open({ seed: createSeed({ answers: { painfulJoints, excludedExerciseIds } }) });
  await tap(page, texts.today.options.sore);
  await tap(page, texts.common.joints.shoulders, 'checkbox');
  await capture('today-sore-restored');
});
