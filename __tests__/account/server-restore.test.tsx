import { screen } from '@testing-library/react-native';

import { writeDeviceValue } from '@/db/device-values';
import { OTHER_TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import { OWNER, readOwner } from '@/lib/account/owner';
import { listServerWorkouts, listWorkouts, restoreServer } from '@/test/account-devices';
import { enterMailedCode, submitCredentials } from '@/test/account-screens';
import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';

const LOST_USER = { email: 'lost@example.com', password: 'a long password' };

/** A fully synced device whose account is newer than the backup that the server now holds. */
async function renderWithLostAccount() {
  const services = await restoreServer(createSeed({ doneCount: 3 }));
  await services.database.write(async (transaction) => {
    const owner = await readOwner(transaction);
    await writeDeviceValue(transaction, OWNER, { ...owner, email: LOST_USER.email });
  });
  return renderApp(services);
}

async function signUpAgain() {
  const app = await renderWithLostAccount();
  await submitCredentials(app, 'Create account', LOST_USER);
  await enterMailedCode(app, LOST_USER.email);
  await app.advance(1000);
  return app;
}

test('a new account with the same address can take the device’s records', async () => {
  const app = await signUpAgain();

  await app.press('Keep them and sign in');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(listServerWorkouts(app.services, LOST_USER)).toHaveLength(3);
});

test.each([
  ['Cancel', 3],
  ['Delete them and sign in', 0],
])('"%s" leaves %i workouts on the device and uploads none', async (choice, workoutCount) => {
  const app = await signUpAgain();

  await app.press(choice);

  expect(await listWorkouts(app.services)).toHaveLength(workoutCount);
  expect(listServerWorkouts(app.services, LOST_USER)).toEqual([]);
});

test('another address is asked first, and is not offered the records', async () => {
  const app = await renderWithLostAccount();

  await submitCredentials(app, 'Sign in', OTHER_TEST_USER);

  expect(screen.getByText(/of lost@example.com, which may be the only copy/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Keep them and sign in' })).not.toBeOnTheScreen();
  expect(await listWorkouts(app.services)).toHaveLength(3);
});

test('sign-out does not claim that the account holds the records', async () => {
  const app = await renderWithLostAccount();

  await app.press('Sign out');

  expect(screen.getByText(/which may hold the only copy/)).toBeOnTheScreen();
});
