import { fireEvent, screen } from '@testing-library/react-native';

import { JOINTS } from '@/lib/catalog/types';
import { requirePlanView } from '@/lib/plan/load-plan';
import type { Questionnaire } from '@/lib/records';
import { createSeed, TEST_NOW } from '@/test/fixtures';
import { renderApp, type TestApp } from '@/test/render-app';
import { startsWith } from '@/test/starts-with';
import { createTestServices } from '@/test/test-services';

const LEAVE_OUT = /^Leave out of my plan/;

async function openLibrary(answers: Partial<Questionnaire> = {}, query = '') {
  const app = await renderApp({ seed: createSeed({ answers }) });
  await app.press('Exercises', 'tab');
  fireEvent.changeText(screen.getByLabelText('Search exercises'), query);
  return app;
}

async function openExercise(name: string, answers: Partial<Questionnaire> = {}) {
  const app = await openLibrary(answers, name);
  await app.press(startsWith(name));
  return app;
}

async function listPlannedIds(app: TestApp) {
  const view = await app.services.database.read((reader) => requirePlanView(reader, TEST_NOW));
  return view.sessions.flatMap(({ items }) => items.map((item) => item.exerciseId));
}

describe('Exercises tab', () => {
  test('the position and joint filters combine', async () => {
    const app = await openLibrary();
    await app.press('Seated', 'radio');
    await app.press('Joint');
    await app.press('Ankles', 'radio');
    expect(screen.getByText('1 of 33')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Heel and toe rocks/ })).toBeOnTheScreen();

    await app.press('Joint: Ankles');
    await app.press('Any joint', 'radio');
    expect(screen.getByText('22 of 33')).toBeOnTheScreen();
  });

  test('no results offers to clear the search and the filters', async () => {
    const app = await openLibrary({}, 'wall');
    await app.press('Floor', 'radio');
    expect(screen.getByText('No exercises match')).toBeOnTheScreen();
    await app.press('Clear search and filters');
    expect(screen.getByText('33 in total')).toBeOnTheScreen();
  });

  test('"Clear search" keeps the filters', async () => {
    const app = await openLibrary({}, 'wall');
    await app.press('Floor', 'radio');
    await app.press('Clear search');
    expect(screen.getByText('5 of 33')).toBeOnTheScreen();
  });

  test.each<[Partial<Questionnaire>, string]>([
    [{ painfulJoints: ['knees', 'hips'] }, 'It loads your hips and knees.'],
    [{ conditions: ['me-cfs'] }, 'Left out for your answer “ME/CFS”.'],
    [{ delayedSymptoms: 'yes' }, 'Left out because small efforts make you worse later.'],
    [{ canUseFloor: false }, 'It means getting down to the floor.'],
    [{ hasMat: false }, 'It needs a mat.'],
    [{ standing: 'seated' }, 'You chose seated exercises only.'],
    [{ excludedExerciseIds: ['bridge'] }, 'You left this one out.'],
  ])('with %j, Bridge says "%s"', async (answers, reason) => {
    await openLibrary(answers, 'bridge');
    expect(screen.getByRole('button', { name: `Bridge, ${reason}` })).toBeOnTheScreen();
  });
});

describe('exercise detail', () => {
  test('shows the steps, the breathing and the mistakes', async () => {
    await openExercise('Bridge');
    expect(screen.getByText('Lower your hips slowly.')).toBeOnTheScreen();
    expect(screen.getByText(/^Breathe out as you lift your hips/)).toBeOnTheScreen();
    expect(screen.getByText('Letting your knees fall apart.')).toBeOnTheScreen();
  });

  test('the demonstration pauses and plays', async () => {
    const app = await openExercise('Bridge');
    await app.press('Pause the demonstration');
    await app.press('Play the demonstration');
    expect(screen.getByRole('button', { name: 'Pause the demonstration' })).toBeOnTheScreen();
  });

  test('the switch changes the figure to the easier version', async () => {
    const app = await openExercise('Bridge');
    const standardLabel = screen.getByRole('img').props['aria-label'];
    await app.press(/^Easier version/, 'switch');
    expect(screen.getByRole('img').props['aria-label']).not.toBe(standardLabel);
  });

  test('links to an eligible gentler exercise', async () => {
    const app = await openExercise('Sit to stand', { painfulJoints: ['back'] });
    await app.press(/^Knee straighteners/);
    expect(screen.getByRole('heading', { name: 'Knee straighteners' })).toBeOnTheScreen();
  });

  test('an excluded exercise says why, and links to no excluded exercise', async () => {
    await openExercise('Sit to stand', { painfulJoints: ['knees'] });
    expect(screen.getByRole('alert')).toHaveTextContent(/It loads your knees/);
    expect(screen.queryByText('Knee straighteners')).toBeNull();
    expect(screen.queryByRole('switch', { name: LEAVE_OUT })).toBeNull();
  });

  test('leaving an exercise out is reversible', async () => {
    const app = await openExercise('Shoulder rolls');
    await app.press(LEAVE_OUT, 'switch');
    expect(screen.getByRole('switch', { name: LEAVE_OUT })).toBeChecked();
    expect(await listPlannedIds(app)).not.toContain('shoulder-rolls');

    await app.press(LEAVE_OUT, 'switch');
    expect(await listPlannedIds(app)).toContain('shoulder-rolls');
  });

  test('one of the last five seated exercises cannot be left out', async () => {
    const app = await openExercise('Toe lifts', {
      conditions: ['lupus'],
      painfulJoints: [...JOINTS],
    });
    await app.press(LEAVE_OUT, 'switch');
    expect(screen.getByText(/^Sessions need at least 5 seated exercises/)).toBeOnTheScreen();
    await app.press('Close');
    expect(screen.getByRole('switch', { name: LEAVE_OUT })).not.toBeChecked();
  });
});

describe('when the plan cannot be read', () => {
  const PLAN_WORKOUTS_STATEMENT = /"planned_session_id" in /;

  async function renderAppWithFailingPlanQuery() {
    const services = await createTestServices({ seed: createSeed({ doneCount: 1 }) });
    services.driver.failingStatements = PLAN_WORKOUTS_STATEMENT;
    return renderApp(services);
  }

  async function retryWithoutFailure(app: TestApp) {
    await screen.findByText('This could not be opened');
    app.services.driver.failingStatements = null;
    await app.press('Try again');
  }

  test('the Exercises tab offers to try again', async () => {
    const app = await renderAppWithFailingPlanQuery();
    await app.press('Exercises', 'tab');
    await retryWithoutFailure(app);
    expect(await screen.findByText('33 in total')).toBeOnTheScreen();
  });

  test('the exercise detail offers to try again', async () => {
    const app = await renderAppWithFailingPlanQuery();
    await app.press('Progress', 'tab');
    // The workout screen runs the same statement, and must open.
    app.services.driver.failingStatements = null;
    await app.press(/Session 1/);
    app.services.driver.failingStatements = PLAN_WORKOUTS_STATEMENT;
    await app.press('Shoulder rolls');
    await retryWithoutFailure(app);
    expect(await screen.findByRole('heading', { name: 'Shoulder rolls' })).toBeOnTheScreen();
  });
});
