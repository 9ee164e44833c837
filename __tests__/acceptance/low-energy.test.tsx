import { screen } from '@testing-library/react-native';

import { getExercise } from '@/lib/catalog/exercises';
import { getCountdownSec, skipSessionTime } from '@/test/player-app';
import { listNewWorkouts } from '@/test/player-device';
import { renderApp } from '@/test/render-app';
import { createPlayerSeed, createStructure } from '@/test/session-builders';

test('check 3: low energy turns 3 rounds and 30 s into 2 rounds, 45 s and seated only', async () => {
  const structure = createStructure(['shoulder-rolls', 'standing-heel-raises', 'side-steps']);
  const app = await renderApp({ seed: createPlayerSeed(structure) });
  await app.press(/Low-energy day/, 'switch');
  await app.press('Start low-energy session');
  expect(await screen.findByText('Round 1 of 2')).toBeOnTheScreen();

  await app.press('Skip');
  await app.press('Skip');
  await app.press('Skip');
  expect(screen.getByText('Time to rest')).toBeOnTheScreen();
  expect(getCountdownSec()).toBe(45);

  await skipSessionTime(app, 600_000);
  const [workout] = await listNewWorkouts(app.services);
  expect(workout).toMatchObject({ lowEnergy: true, rounds: 2 });
  const positions = workout.exerciseIds?.map((id) => getExercise(id).position);
  expect(positions).toEqual(['seated', 'seated', 'seated']);
});
