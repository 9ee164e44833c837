import { screen } from '@testing-library/react-native';

import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createPlayerSeed } from '@/test/session-builders';
import { changePlan } from '@/test/today-seeds';
import { PHONE_WINDOW, setWindow } from '@/test/window';

beforeAll(() => setWindow(PHONE_WINDOW));

it('starts the next session on a rest day', async () => {
  const app = await renderApp({ seed: createPlayerSeed(), now: new Date('2027-01-29T09:00:00Z') });
  await app.press('Start it today instead');
  expect(await screen.findByText('Round 1 of 3')).toBeOnTheScreen();
});

it('starts the two-minute routine while the plan is paused', async () => {
  const seed = changePlan(createSeed({ doneCount: 1 }), {
    pauseIntervals: [{ startDate: '2027-01-27' }],
  });
  const app = await renderApp({ seed: { ...createPlayerSeed(), ...seed } });
  await app.press('2-min routine');
  expect(await screen.findByText('Finger fans')).toBeOnTheScreen();
});

it('opens an exercise of the session', async () => {
  const app = await renderApp({ seed: createSeed() });
  await app.press('See the 5 exercises');
  await app.press(/^Shoulder rolls/);
  expect(await screen.findByText('Leave out of my plan')).toBeOnTheScreen();
});

it('opens the whole plan', async () => {
  const app = await renderApp({ seed: createSeed() });
  await app.press('See the 5 exercises');
  await app.press('See the whole plan');
  expect(await screen.findByText('28 sessions, 7 weeks')).toBeOnTheScreen();
});

it('builds a new plan from the last answers', async () => {
  const app = await renderApp({ seed: createSeed({ doneCount: 28 }) });
  await app.press('Build a new plan');
  expect(await screen.findByText('Your answers')).toBeOnTheScreen();
});
