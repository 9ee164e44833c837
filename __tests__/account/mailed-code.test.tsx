import { screen } from '@testing-library/react-native';

import { TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import { getOwner } from '@/test/account-devices';
import {
  enterMailedCode,
  fillField,
  NEW_USER,
  renderSignIn,
  setAppOnline,
  submitCredentials,
} from '@/test/account-screens';

async function renderCodeScreen() {
  const app = await renderSignIn();
  await submitCredentials(app, 'Create account', NEW_USER);
  return app;
}

async function requestCode(app, email) {
  await fillField(app, 'E-mail', email);
  await app.press('E-mail me a code instead');
}

test('a pasted code with spaces creates the account with its password', async () => {
  const app = await renderCodeScreen();
  const { code } = app.services.server.getLatestMail(NEW_USER.email);

  await fillField(app, '6-digit code', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(screen.getByText('What are you living with?')).toBeOnTheScreen();
  expect(await app.services.api.logIn(NEW_USER)).toMatchObject({ email: NEW_USER.email });
});

test('a code signs in without a password', async () => {
  const app = await renderSignIn();

  await requestCode(app, ' DEMO@example.com');
  await enterMailedCode(app, TEST_USER.email);

  expect(await getOwner(app.services)).toMatchObject({ email: TEST_USER.email });
});

test('asking for a code needs only the address', async () => {
  const app = await renderSignIn();

  await requestCode(app, '');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your e-mail address.');
});

test('a wrong code gets an error beside the field', async () => {
  const app = await renderCodeScreen();

  await fillField(app, '6-digit code', '000000');

  expect(screen.getByRole('alert')).toHaveTextContent(/That code does not match/);
});

test('Continue sends the code again after a lost connection', async () => {
  const app = await renderCodeScreen();
  await setAppOnline(app, false);
  await enterMailedCode(app, NEW_USER.email);
  await setAppOnline(app, true);

  await app.press('Continue');

  expect(await getOwner(app.services)).toMatchObject({ email: NEW_USER.email });
});

test('the code screen returns after a restart, and still activates the password', async () => {
  const app = await renderCodeScreen();

  await app.restart();
  await enterMailedCode(app, NEW_USER.email);

  expect(await app.services.api.logIn(NEW_USER)).toMatchObject({ email: NEW_USER.email });
});

test('the code screen does not return once the code has expired', async () => {
  const app = await renderCodeScreen();
  await app.advance(15 * 60_000);

  await app.restart();

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(NEW_USER.email);
  expect(screen.queryByText('I already have a code')).not.toBeOnTheScreen();
});

test('a user who went back can return to the code', async () => {
  const app = await renderCodeScreen();
  await app.press('Change e-mail');

  await app.press('I already have a code');
  await enterMailedCode(app, NEW_USER.email);

  expect(await getOwner(app.services)).toMatchObject({ email: NEW_USER.email });
});

test('a new code within a minute asks to wait', async () => {
  const app = await renderCodeScreen();

  await app.press('Send a new code');

  expect(screen.getByText('You can try again in a minute.')).toBeOnTheScreen();
});

test.each([
  ['a signup', (app) => submitCredentials(app, 'Create account', NEW_USER)],
  ['a sign-in without password', (app) => requestCode(app, NEW_USER.email)],
])('a new code completes %s', async (_case, start) => {
  const app = await renderSignIn();
  await start(app);
  await app.advance(60_000);

  await app.press('Send a new code');
  expect(screen.getByText(/A new code is on its way/)).toBeOnTheScreen();
  await enterMailedCode(app, NEW_USER.email);

  expect(await getOwner(app.services)).toMatchObject({ email: NEW_USER.email });
});

test('signing in before verification leads to the code, which completes the signup', async () => {
  const app = await renderCodeScreen();
  await app.press('Back');

  await submitCredentials(app, 'Sign in', NEW_USER);
  await enterMailedCode(app, NEW_USER.email);

  expect(await getOwner(app.services)).toMatchObject({ email: NEW_USER.email });
});

describe('Forgot password', () => {
  async function requestReset() {
    const app = await renderSignIn();
    await app.press('Sign in', 'tab');
    await fillField(app, 'E-mail', TEST_USER.email);
    await app.press('Forgot password');
    await fillField(app, 'New password', 'a new password');
    await app.press('E-mail me a code');
    return app;
  }

  test('the code replaces the password and signs in', async () => {
    const app = await requestReset();

    await enterMailedCode(app, TEST_USER.email);

    expect(await getOwner(app.services)).toMatchObject({ email: TEST_USER.email });
    await expect(app.services.api.logIn(TEST_USER)).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
    await expect(
      app.services.api.logIn({ ...TEST_USER, password: 'a new password' }),
    ).resolves.toBeDefined();
  });

  test('after a restart, a new code asks for the password again', async () => {
    const app = await requestReset();
    await app.restart();

    await app.press('Send a new code');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_USER.email);
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('');
  });
});

test('a token that cannot be stored is retried without a new code', async () => {
  const app = await renderCodeScreen();
  app.services.tokenStore.isLocked = true;
  await enterMailedCode(app, NEW_USER.email);
  await app.advance(1000);
  app.services.tokenStore.isLocked = false;

  await app.press('Yes, sign in');

  expect(await getOwner(app.services)).toMatchObject({ email: NEW_USER.email });
});
