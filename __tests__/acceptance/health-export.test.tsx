import { screen } from '@testing-library/react-native';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { listWorkouts } from '@/test/account-devices';
import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';

test('acceptance check 8: a finished session appears in the health store with its start and end', async () => {
  const app = await renderApp({ seed: createSeed({ doneCount: 1 }) });
  const { clock, healthStore } = app.services;
  await app.press('Settings', 'tab');
  await app.press(/^Save to health app/, 'switch');
  await app.press('Today', 'tab');
  const start = clock.getNow();
  await app.press('Start session');

  await app.setForeground(false);
  clock.suspend(minutesToMilliseconds(30));
  await app.setForeground(true);
  await screen.findByRole('button', { name: 'Save' });

  const workout = (await listWorkouts(app.services)).find(
    ({ plannedSessionId }) => plannedSessionId === '1:2',
  );
  const end = new Date(workout?.endedAt ?? 0);
  expect(healthStore.listWorkouts()).toEqual([{ id: workout?.id, version: 1, start, end }]);
  expect(Math.round((end.getTime() - start.getTime()) / 60_000)).toBe(10);
});
