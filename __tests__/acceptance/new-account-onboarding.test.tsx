import { screen } from '@testing-library/react-native';

import { getExercise } from '@/lib/catalog/exercises';
import { requirePlanView } from '@/lib/plan/load-plan';
import { TEST_NOW } from '@/test/fixtures';
import { answerSteps, renderNewAccount } from '@/test/questionnaire-steps';
import type { TestApp } from '@/test/render-app';

async function listPlannedExercises(app: TestApp) {
  const view = await app.services.database.read((reader) => requirePlanView(reader, TEST_NOW));
  return view.sessions.flatMap(({ items }) => items.map((item) => getExercise(item.exerciseId)));
}

test('check 1: without floor work, the preview shows 28 sessions and no floor exercise', async () => {
  const app = await renderNewAccount();
  await answerSteps(app, { canUseFloor: ['No'] });
  expect(screen.getAllByRole('button', { name: /^Session \d+,/ })).toHaveLength(28);
  await app.press('Start plan');

  const positions = (await listPlannedExercises(app)).map(({ position }) => position);
  expect(new Set(positions)).toEqual(new Set(['seated', 'standing']));
});

test('check 2: with knees marked painful, no planned exercise loads the knees', async () => {
  const app = await renderNewAccount();
  await answerSteps(app, { painfulJoints: ['Knees'] });
  await app.press('Start plan');

  const joints = (await listPlannedExercises(app)).flatMap(({ jointsLoaded }) => jointsLoaded);
  expect(joints).toContain('hips');
  expect(joints).not.toContain('knees');
});
