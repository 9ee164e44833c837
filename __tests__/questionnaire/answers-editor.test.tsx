import { screen } from '@testing-library/react-native';

import { requirePlanView } from '@/lib/plan/load-plan';
import { createQuestionnaire, createSeed, type SeedOptions, TEST_NOW } from '@/test/fixtures';
import { renderApp, type TestApp } from '@/test/render-app';

const readPlanView = (app: TestApp) =>
  app.services.database.read((reader) => requirePlanView(reader, TEST_NOW));

async function openEditor(options: SeedOptions = {}) {
  const app = await renderApp({ seed: createSeed(options) });
  await app.press('Settings', 'tab');
  await app.press('Edit questionnaire');
  return app;
}

async function toggleJoint(app: TestApp, joint: string) {
  await app.press(/^Joints to leave out/);
  await app.press(joint, 'checkbox');
  await app.press('Done');
}

test('the editor lists the current answers', async () => {
  await openEditor({
    answers: {
      conditions: ['lupus'],
      otherCondition: 'Migraine',
      painfulJoints: ['neck', 'wrists'],
      hasMat: false,
      fixedDuration: true,
    },
  });
  for (const name of [
    'Conditions: Lupus, Migraine',
    'Getting to the floor: Yes',
    'Joints to leave out: Neck, wrists and hands',
    'Exercise mat: No',
    'Standing: Standing is OK',
    'Days: Mon, Tue, Thu, Sat',
    'Usual energy: Moderate',
    'Worse after small efforts: No. Sessions stay the same length.',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('saving one changed answer rebuilds only the remaining sessions and opens Today', async () => {
  const app = await openEditor({ doneCount: 9 });
  const before = await readPlanView(app);
  await toggleJoint(app, 'Knees');
  await app.press('See my plan');
  await app.press('Save changes');

  const after = await readPlanView(app);
  expect(after.questionnaire).toEqual(createQuestionnaire({ painfulJoints: ['knees'] }));
  expect(after.plan.sessions.slice(0, 9)).toEqual(before.plan.sessions.slice(0, 9));
  expect(after.plan.sessions.slice(9)).not.toEqual(before.plan.sessions.slice(9));
  expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
});

test('Back without a change leaves at once', async () => {
  const app = await openEditor();
  await app.press('Back');
  expect(screen.getByRole('button', { name: 'Edit questionnaire' })).toBeOnTheScreen();
});

test.each([
  ['Done', 'See my plan'],
  ['Back', 'Back'],
])('a repeated tap on a step’s "%s" does not press "%s" on the list', async (first, second) => {
  const app = await openEditor();
  await app.press(/^Days/);
  await app.pressNow(first);
  await app.pressNow(second);
  expect(screen.getByRole('heading', { name: 'Your answers' })).toBeOnTheScreen();
});

test('"Keep editing" keeps a change', async () => {
  const app = await openEditor();
  await toggleJoint(app, 'Knees');
  await app.press('Back');
  await app.press('Keep editing');
  expect(screen.getByRole('button', { name: 'Joints to leave out: Knees' })).toBeOnTheScreen();
});

test('"Leave without saving" leaves the stored answers unchanged', async () => {
  const app = await openEditor();
  await toggleJoint(app, 'Knees');
  await app.press('Back');
  await app.press('Leave without saving');
  expect(screen.getByRole('button', { name: 'Edit questionnaire' })).toBeOnTheScreen();
  expect((await readPlanView(app)).questionnaire).toEqual(createQuestionnaire());
});

test('an invalid answer left with Back reopens its step before the preview', async () => {
  const app = await openEditor();
  await app.press(/^Days/);
  await app.press('Monday', 'checkbox');
  await app.press('Back');
  await app.press('See my plan');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose 1 more day.');
});

test('adding ME/CFS preselects a fixed length', async () => {
  const app = await openEditor();
  await app.press(/^Conditions/);
  await app.press('ME/CFS', 'checkbox');
  await app.press('Done');
  expect(screen.getByText('No. Sessions stay the same length.')).toBeOnTheScreen();
});

test('the preview names a left-out exercise that the new answers restore', async () => {
  const app = await openEditor({
    answers: {
      painfulJoints: ['shoulders', 'elbows', 'back', 'wrists', 'hips', 'knees', 'ankles'],
      excludedExerciseIds: ['finger-fans', 'toe-lifts'],
    },
  });
  await toggleJoint(app, 'Neck');
  await app.press('See my plan');
  expect(screen.getByText(/so your plan needs: Toe lifts\./)).toBeOnTheScreen();

  await app.press('Save changes');
  expect((await readPlanView(app)).questionnaire.excludedExerciseIds).toEqual(['finger-fans']);
});

test('"Build a new plan" starts from the last answers', async () => {
  const app = await renderApp({ seed: createSeed({ doneCount: 28, answers: { energy: 2 } }) });
  await app.press('Build a new plan');
  await app.press('See my plan');
  await app.press('Start plan');

  const { plan, nextSession, questionnaire } = await readPlanView(app);
  expect([plan.id, nextSession?.index, questionnaire.energy]).toEqual(['2', 1, 2]);
  expect(screen.queryByText('Your answers')).toBeNull();
});
