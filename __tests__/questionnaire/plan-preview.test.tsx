import { screen } from '@testing-library/react-native';

import { getExercise } from '@/lib/catalog/exercises';
import { JOINTS } from '@/lib/catalog/types';
import { getTranslator } from '@/lib/i18n';
import { createSeed, type SeedOptions } from '@/test/fixtures';
import { answerSteps, renderNewAccount } from '@/test/questionnaire-steps';
import { renderApp } from '@/test/render-app';
import { startsWith } from '@/test/starts-with';

const CAUTION = 'Please read before you start';

async function openCurrentPlan(seed: ReturnType<typeof createSeed>) {
  const app = await renderApp({ seed });
  await app.press('Settings', 'tab');
  await app.press('See your plan');
  return app;
}

test('a new plan starts on the next chosen weekday, with minutes and seated marks', async () => {
  await answerSteps(await renderNewAccount(), { standing: ['Seated only'] });
  for (const name of [
    'Session 1, Saturday 30 January, 10 minutes, Seated',
    'Session 28, Thursday 18 March, 17 minutes, Seated',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  expect(screen.getAllByRole('heading', { name: /^Week \d$/ })).toHaveLength(7);
});

test('Back from the preview keeps the last answer', async () => {
  const app = await renderNewAccount();
  await answerSteps(app, { delayedSymptoms: ['Not sure'] });
  await app.press('Back');
  expect(screen.getByRole('radio', { name: 'Not sure' })).toBeChecked();
});

test('an exercise opened from an unsaved plan cannot be left out, and Back returns to its session', async () => {
  const app = await renderNewAccount();
  await answerSteps(app);
  await app.press(/^Session 1,/);
  await app.press(/^(Belly breathing|Side-rib breathing|Slow breath out)/);
  expect(screen.getByText('How to do it')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: /^Leave out/ })).toBeNull();

  await app.press('Back');
  expect(screen.getByText('Session 1 · 30 Jan · 10 min · 3 rounds')).toBeOnTheScreen();
});

test('the current plan marks done sessions and the next one', async () => {
  await openCurrentPlan(createSeed({ doneCount: 9 }));
  expect(screen.getAllByRole('button', { name: /^Session \d+, Done/ })).toHaveLength(9);
  expect(screen.getByRole('button', { name: /^Session 10, Next, Thursday 28/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start plan' })).toBeNull();
});

test('a session lists its exercises until it is closed', async () => {
  const seed = createSeed();
  const app = await openCurrentPlan(seed);
  await app.press(/^Session 5,/);
  for (const { exerciseId } of seed.plans[0]!.sessions[4]!.items) {
    const name = getTranslator('en', 'exercises')(`${getExercise(exerciseId).id}.name`);
    expect(screen.getByRole('button', { name: startsWith(name) })).toBeOnTheScreen();
  }
  await app.press('Close');
  expect(screen.queryByText(/^Session 5 ·/)).toBeNull();
});

test('a paused plan shows no dates', async () => {
  const seed = createSeed();
  seed.plans[0]!.pauseIntervals = [{ startDate: '2027-01-28' }];
  await openCurrentPlan(seed);
  expect(screen.getByText(/^Dates return when you resume/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Session 2, 10 minutes/ })).toBeOnTheScreen();
});

test.each<[SeedOptions['answers'], number]>([
  [{ conditions: ['me-cfs'] }, 1],
  [{ conditions: ['long-covid'] }, 1],
  [{ delayedSymptoms: 'yes' }, 1],
  [{ conditions: ['arthritis'] }, 0],
])('%j shows the caution %i times', async (answers, count) => {
  await openCurrentPlan(createSeed({ answers }));
  expect(screen.queryAllByText(CAUTION)).toHaveLength(count);
});

test('the caution precedes the other notices', async () => {
  const answers: SeedOptions['answers'] = {
    conditions: ['me-cfs'],
    painfulJoints: [...JOINTS],
    excludedExerciseIds: ['finger-fans', 'toe-lifts'],
  };
  await openCurrentPlan(createSeed({ answers }));
  const titles = screen.getAllByText(/^Please read|back in your plan$|^A relaxation routine$/);
  expect(titles).toHaveLength(3);
  expect(titles[0]).toHaveTextContent(CAUTION);
});

test('a plan without joint movement is called a relaxation routine', async () => {
  await openCurrentPlan(createSeed({ answers: { painfulJoints: [...JOINTS] } }));
  expect(screen.getByText('A relaxation routine')).toBeOnTheScreen();
});

test('each condition has its tip', async () => {
  await openCurrentPlan(createSeed({ answers: { conditions: ['pots', 'ms'] } }));
  expect(screen.getByText('Get up in stages. If you feel faint, lie down.')).toBeOnTheScreen();
  expect(screen.getByText('Keep the room cool and the chair within reach.')).toBeOnTheScreen();
});
