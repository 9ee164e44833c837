import type { Page } from '@playwright/test';

import type { RESOURCES } from '@/constants/locales';
import { type ExerciseId, JOINTS } from '@/lib/catalog/types';
import { createSeed } from '@/test/fixtures';
import { startsWith } from '@/test/starts-with';

import { tap } from '../device';
import { defineScenario } from './scenario';

/** Searches first, because the list mounts only the rows near its viewport. */
async function openExercise(page: Page, texts: (typeof RESOURCES)['en'], exerciseId: ExerciseId) {
  const { name } = texts.exercises[exerciseId];
  await page.getByRole('textbox', { name: texts.library.search }).fill(name);
  await tap(page, startsWith(name));
}

defineScenario('exercise library', async ({ page, texts, open, capture }) => {
  const { common, library } = texts;
  await open({ seed: createSeed({ answers: { painfulJoints: ['wrists'], conditions: ['ms'] } }) });
  await tap(page, common.tabs.Exercises, 'tab');
  await capture('exercises');

  await tap(page, library.filters.joint);
  await capture('exercises-joint-filter');
  await tap(page, common.joints.ankles, 'radio');
  await capture('exercises-filtered');

  await openExercise(page, texts, 'wall-push-ups');
  await capture('exercise-excluded');
  await tap(page, common.back);

  await openExercise(page, texts, 'sit-to-stand');
  await capture('exercise');
  await tap(page, startsWith(library.detail.easier), 'switch');
  await tap(page, library.detail.pause);
  await tap(page, startsWith(library.leaveOut.title), 'switch');
  await capture('exercise-left-out');
  await tap(page, common.back);

  await page.getByRole('textbox', { name: library.search }).fill('yoga');
  await capture('exercises-no-results');
});

defineScenario('refusal to leave out an exercise', async ({ page, texts, open, capture }) => {
  const { common, library } = texts;
  await open({
    seed: createSeed({ answers: { painfulJoints: [...JOINTS], conditions: ['lupus'] } }),
  });
  await tap(page, common.tabs.Exercises, 'tab');
  await openExercise(page, texts, 'toe-lifts');
  await tap(page, startsWith(library.leaveOut.title), 'switch');
  await capture('exercise-leave-out-refused');
});
