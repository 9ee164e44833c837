import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/api-error';
import { savePreferences } from '@/lib/preferences';
import { listWorkouts, saveWorkout, writeAndSync } from '@/test/account-devices';
import { acceptDisclaimer, applyEvent, setAppOnline } from '@/test/account-screens';
import { createProfile, createSeed, createWorkout } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createInterruptedSeed } from '@/test/session-builders';

const getSyncRow = () => screen.getByRole('button', { name: /^demo@example.com/ });
const addWorkout = (app, overrides) =>
  applyEvent(app, () => saveWorkout(app.services, createWorkout('2027-01-27', overrides)));

async function renderSettings() {
  const app = await renderApp({ seed: createSeed({ doneCount: 2 }) });
  await app.press('Settings', 'tab');
  return app;
}

test('Settings shows the address and the last sync', async () => {
  await renderSettings();

  expect(getSyncRow()).toHaveTextContent('demo@example.comSynced just now');
});

test('offline, Settings lists what is waiting', async () => {
  const app = await renderSettings();
  await setAppOnline(app, false);

  await addWorkout(app);
  await addWorkout(app);
  await applyEvent(app, () =>
    writeAndSync(app.services, (transaction) => savePreferences(transaction, { theme: 'dark' })),
  );

  expect(getSyncRow()).toHaveTextContent(/Offline.*Waiting to sync: 2 sessions and your settings$/);
});

test.each([
  [5, 'Synced 5 minutes ago'],
  [61, 'Synced 1 hour ago'],
  [3 * 24 * 60, 'Synced 3 days ago'],
])('an offline launch after %i minutes shows "%s"', async (minuteCount, text) => {
  const app = await renderApp({ seed: createSeed() });
  await app.setForeground(false);
  await setAppOnline(app, false);
  app.services.clock.suspend(minuteCount * 60_000);
  await app.setForeground(true);

  await app.restart();
  await app.press('Settings', 'tab');

  expect(getSyncRow()).toHaveTextContent(text, { exact: false });
});

test('a rejected record is shown', async () => {
  const app = await renderSettings();

  await addWorkout(app, { effort: 9 });

  expect(getSyncRow()).toHaveTextContent(/Saved only on this device: 1 session\./);
});

test('a tap syncs at once, and an unreachable server is shown', async () => {
  const app = await renderSettings();
  jest
    .spyOn(app.services.api, 'pullRecords')
    .mockRejectedValue(new ApiError('service_unavailable'));

  await app.press(/Sync now$/);

  expect(getSyncRow()).toHaveTextContent(/Could not connect/);
});

test('signing out clears the device, and Sign in is the next form', async () => {
  const app = await renderSettings();

  await app.press('Sign out');
  await applyEvent(app, () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)),
  );
  await acceptDisclaimer(app);

  expect(await listWorkouts(app.services)).toEqual([]);
  expect(screen.getByRole('tab', { name: 'Sign in' })).toBeSelected();
});

test.each([
  ['Keep my changes', 3],
  ['Delete them and sign out', 0],
])(
  'scenario 14: sign-out names the unsynced changes, and "%s" leaves %i workouts',
  async (choice, workoutCount) => {
    const app = await renderSettings();
    await setAppOnline(app, false);
    await addWorkout(app);
    await app.press('Sign out');
    expect(screen.getByText(/1 session\. Signing out deletes these changes/)).toBeOnTheScreen();

    await app.press(choice);

    expect(await listWorkouts(app.services)).toHaveLength(workoutCount);
  },
);

test('sign-out warns about an interrupted session', async () => {
  const app = await renderApp({ seed: createInterruptedSeed(240) });
  await app.press('Settings', 'tab');

  await app.press('Sign out');

  expect(screen.getByText(/Saved only on this device: an unfinished session/)).toBeOnTheScreen();
});

test('a user without a plan can reach account deletion from the questionnaire', async () => {
  const app = await renderApp({ seed: { profile: createProfile() } });

  await app.press('Sign out');
  await app.press('Delete account');

  expect(screen.getByLabelText('Type DELETE to confirm')).toBeOnTheScreen();
});
