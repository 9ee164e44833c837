import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/api-error';
import { ERROR_ADDRESSES, TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import { readOwner } from '@/lib/account/owner';
import { holdNextResponse, startDevice } from '@/test/account-devices';
import {
  applyEvent,
  fillField,
  renderSignIn,
  setAppOnline,
  submitCredentials,
} from '@/test/account-screens';
import { createSeed } from '@/test/fixtures';
import { PHONE_WINDOW, setWindow } from '@/test/window';

const queryQuestionnaire = () => screen.queryByText('What are you living with?');

async function renderSecondDevice(seed = createSeed()) {
  const first = await startDevice({ seed });
  return renderSignIn({ server: first.server });
}

function delayStatements({ clock, driver }, delayMs) {
  const { execute } = driver;
  driver.execute = async (...args) => {
    await new Promise((resolve) => clock.setTimeout(resolve, delayMs));
    return execute(...args);
  };
}

beforeEach(() => setWindow(PHONE_WINDOW));

test('an account without a plan continues to the questionnaire', async () => {
  const app = await renderSignIn();

  await submitCredentials(app, 'Sign in', TEST_USER);

  expect(queryQuestionnaire()).toBeOnTheScreen();
});

test('an address in capitals with stray spaces signs in, from the return key too', async () => {
  const app = await renderSignIn();
  await app.press('Sign in', 'tab');
  await fillField(app, 'E-mail', ' Demo@Example. COM ');
  fireEvent(screen.getByLabelText('E-mail'), 'submitEditing');
  await fillField(app, 'Password', TEST_USER.password);

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await app.advance(0);

  expect(await app.services.database.read(readOwner)).toMatchObject({ email: TEST_USER.email });
});

test('scenario 19: a second device waits for its first pull, then opens Today', async () => {
  const app = await renderSecondDevice(createSeed({ profile: { theme: 'dark' } }));
  const deliverPage = holdNextResponse(app.services, 'pullRecords');
  await submitCredentials(app, 'Sign in', TEST_USER);
  expect(screen.getByText('Getting things ready')).toBeOnTheScreen();

  await applyEvent(app, deliverPage);

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(app.services.systemUi.state.colorScheme).toBe('dark');
});

test('a second device with a slow database shows no screen between its first pull and Today', async () => {
  const app = await renderSecondDevice();
  const deliverPage = holdNextResponse(app.services, 'pullRecords');
  await submitCredentials(app, 'Sign in', TEST_USER);
  delayStatements(app.services, 1);
  await applyEvent(app, deliverPage);

  while (screen.queryByText('Getting things ready')) await app.advance(1);

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('a failed first pull offers to try again, also after a restart', async () => {
  const app = await renderSecondDevice();
  const pullRecords = jest
    .spyOn(app.services.api, 'pullRecords')
    .mockRejectedValue(new ApiError('no_response'));
  await submitCredentials(app, 'Sign in', TEST_USER);
  await app.restart();
  expect(screen.getByText('Your account could not be loaded')).toBeOnTheScreen();
  pullRecords.mockRestore();

  await app.pressNow('Try again');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test.each([
  [ERROR_ADDRESSES.wrongPassword, /That password does not match/],
  [ERROR_ADDRESSES.unverified, /Your address is not confirmed yet/],
  [ERROR_ADDRESSES.offline, 'Brando could not connect'],
])('signing in as %s shows its own message', async (email, message) => {
  const app = await renderSignIn();

  await submitCredentials(app, 'Sign in', { email, password: 'any password' });

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each([844, 568])(
  'an offline sign-in says so and keeps the input, at height %i',
  async (height) => {
    setWindow({ width: 390, height });
    const app = await renderSignIn();
    await setAppOnline(app, false);

    await submitCredentials(app, 'Sign in', TEST_USER);

    expect(screen.getByRole('alert')).toHaveTextContent(/You are offline/);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_USER.password);
  },
);

test('editing the password removes the wrong-password error', async () => {
  const app = await renderSignIn();
  await submitCredentials(app, 'Sign in', { ...TEST_USER, password: 'wrong password' });

  await fillField(app, 'Password', 'b');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('invalid input gets an error beside each field, and sends no request', async () => {
  const app = await renderSignIn();
  const signUp = jest.spyOn(app.services.api, 'signUp');

  await submitCredentials(app, 'Create account', { email: 'name', password: 'short' });

  expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(signUp).not.toHaveBeenCalled();
});

test('an address that only the server refuses gets the same error', async () => {
  const app = await renderSignIn();
  jest.spyOn(app.services.api, 'logIn').mockRejectedValue(new ApiError('invalid_email'));

  await submitCredentials(app, 'Sign in', { ...TEST_USER, email: 'a..b@example.com' });

  expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
});

test('a rate limit says how long to wait', async () => {
  const app = await renderSignIn();
  jest
    .spyOn(app.services.api, 'logIn')
    .mockRejectedValue(new ApiError('rate_limited', { retryAfterSec: 601 }));

  await submitCredentials(app, 'Sign in', TEST_USER);

  expect(screen.getByText('You can try again in 11 minutes.')).toBeOnTheScreen();
});

test('a token that cannot be stored leaves the user on Sign in with a message', async () => {
  const app = await renderSignIn();
  app.services.tokenStore.isLocked = true;

  await submitCredentials(app, 'Sign in', TEST_USER);

  expect(screen.getAllByText(/That did not go through/)).not.toHaveLength(0);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_USER.email);
});

test.each([1, 2])('Show reveals the password at font scale %i', async (fontScale) => {
  setWindow({ ...PHONE_WINDOW, fontScale });
  const app = await renderSignIn();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await app.press('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('in landscape, the main button precedes the alternative', async () => {
  setWindow({ width: 844, height: 390 });

  await renderSignIn();

  const buttons = screen.getAllByRole('button', { name: /^(Create account|E-mail me a code)/ });
  expect(buttons[0]).toHaveTextContent('Create account');
});

test('password managers are told whether the password is new', async () => {
  const app = await renderSignIn();
  expect(screen.getByLabelText('E-mail')).toHaveProp('autoComplete', 'username');
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'new-password');

  await app.press('Sign in', 'tab');

  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
});
