import { screen } from '@testing-library/react-native';

import { OTHER_TEST_USER, TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import { readCheckpoint } from '@/lib/player/checkpoint';
import { listServerWorkouts, listWorkouts, saveWorkout, startDevice } from '@/test/account-devices';
import { applyEvent, fillField, setAppOnline, submitCredentials } from '@/test/account-screens';
import { createSeed, createWorkout } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createTestServices } from '@/test/test-services';

const querySignInHeading = () => screen.queryByRole('heading', { name: 'Please sign in again' });
const expireSession = (app) =>
  applyEvent(app, () => app.services.server.expireSessions(TEST_USER.email));

async function renderExpiredWithUnsyncedWorkout() {
  const app = await renderApp({ seed: createSeed() });
  await setAppOnline(app, false);
  await applyEvent(app, () => saveWorkout(app.services, createWorkout('2027-01-27')));
  await expireSession(app);
  await setAppOnline(app, true);
  return app;
}

test('launch does not wait for the server', async () => {
  const services = await createTestServices({ seed: createSeed() });
  services.api.pullRecords = () => new Promise(() => undefined);

  await renderApp(services);

  expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
});

test('a 401 shows Sign in with the address, and signing in uploads the unsynced workout', async () => {
  const app = await renderExpiredWithUnsyncedWorkout();
  expect(querySignInHeading()).toBeOnTheScreen();

  await fillField(app, 'Password', TEST_USER.password);
  await app.press('Sign in');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(listServerWorkouts(app.services)).toHaveLength(1);
});

test('scenario 24: a password reset elsewhere shows Sign in and keeps the records', async () => {
  const app = await renderApp({ seed: createSeed({ doneCount: 2 }) });
  const { api, server } = app.services;
  const { requestId } = await api.resetPassword({
    ...TEST_USER,
    password: 'a new password',
    locale: 'en',
  });

  await applyEvent(app, () =>
    api.verifyChallenge({ code: server.getLatestMail(TEST_USER.email).code, requestId }),
  );

  expect(querySignInHeading()).toBeOnTheScreen();
  expect(await listWorkouts(app.services)).toHaveLength(2);
});

test.each([
  ['Cancel', 1],
  ['Delete them and sign in', 0],
])(
  'scenario 14: another user must confirm, and "%s" leaves %i workouts',
  async (choice, workoutCount) => {
    const app = await renderExpiredWithUnsyncedWorkout();
    await submitCredentials(app, 'Sign in', OTHER_TEST_USER);
    expect(
      screen.getByText(/from demo@example.com that have not synced: 1 session\./),
    ).toBeOnTheScreen();

    await app.press(choice);

    expect(await listWorkouts(app.services)).toHaveLength(workoutCount);
  },
);

test('a user with an expired session can remove their data from the device', async () => {
  const app = await renderExpiredWithUnsyncedWorkout();

  await app.press('Sign out');
  await app.press('Delete them and sign out');

  expect(await listWorkouts(app.services)).toEqual([]);
  expect(screen.getByText('Move at your own pace')).toBeOnTheScreen();
});

test('a 401 during a session waits until its summary is saved', async () => {
  const app = await renderApp({ seed: createSeed({ doneCount: 1 }) });
  await setAppOnline(app, false);
  await expireSession(app);
  await app.press('Start session');
  await setAppOnline(app, true);
  await app.advance(70_000);

  await app.press('End session');
  await app.press('End and save');
  await fillField(app, 'Note', 'kept');
  expect(querySignInHeading()).not.toBeOnTheScreen();
  await app.press('Save');

  expect(querySignInHeading()).toBeOnTheScreen();
  expect(await listWorkouts(app.services)).toContainEqual(
    expect.objectContaining({ note: 'kept' }),
  );
});

test('deletion elsewhere ends a running session and leaves nothing of it', async () => {
  const app = await renderApp({ seed: createSeed({ doneCount: 1 }) });
  const other = await startDevice({ server: app.services.server });
  await app.press('Start session');
  await app.advance(70_000);

  await applyEvent(app, other.account.deleteAccount);
  await app.advance(1000);

  expect(screen.getByText('Your account and its data have been deleted.')).toBeOnTheScreen();
  expect(await app.services.database.read(readCheckpoint)).toBeNull();
  expect(app.services.notifier.listPending()).toEqual([]);
});
