import { screen } from '@testing-library/react-native';

import { OTHER_TEST_USER, TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import { getOwner } from '@/test/account-devices';
import {
  acceptDisclaimer,
  applyEvent,
  NEW_USER,
  renderSignIn,
  setAppOnline,
  submitCredentials,
} from '@/test/account-screens';
import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createTestServices } from '@/test/test-services';

const getLink = ({ server }, email) =>
  `brando://sign-in?token=${server.getLatestMail(email).token}`;
const openLink = (app, url) => applyEvent(app, () => app.services.linkSource.openUrl(url));

async function requestLinkOnOtherDevice(services, email = TEST_USER.email) {
  await services.api.requestMagicLink({ email, locale: 'en' });
  return getLink(services, email);
}

test('a link that this device requested signs in from a cold start, with its password', async () => {
  const app = await renderSignIn();
  await submitCredentials(app, 'Create account', NEW_USER);
  app.services.linkSource.initialUrl = getLink(app.services, NEW_USER.email);

  await app.restart();

  expect(await screen.findByText('What are you living with?')).toBeOnTheScreen();
  expect(await app.services.api.logIn(NEW_USER)).toMatchObject({ email: NEW_USER.email });
});

test('on a new device, a link waits for the disclaimer, then for the address to be confirmed', async () => {
  const services = await createTestServices();
  services.linkSource.initialUrl = await requestLinkOnOtherDevice(services);
  const verifyChallenge = jest.spyOn(services.api, 'verifyChallenge');
  const app = await renderApp(services);
  expect(verifyChallenge).not.toHaveBeenCalled();

  await acceptDisclaimer(app);
  expect(screen.getByText(TEST_USER.email)).toBeOnTheScreen();
  expect(await getOwner(app.services)).toBeNull();
  await app.press('Yes, sign in');

  expect(await getOwner(app.services)).toMatchObject({ email: TEST_USER.email });
});

test('declining a link for another address revokes its session', async () => {
  const app = await renderSignIn();
  await submitCredentials(app, 'Create account', NEW_USER);
  const logOut = jest.spyOn(app.services.api, 'logOut');
  await openLink(app, await requestLinkOnOtherDevice(app.services));

  await app.press('Cancel');

  expect(await getOwner(app.services)).toBeNull();
  expect(logOut).toHaveBeenCalledTimes(1);
});

test('scenario 20: the link of a signup made elsewhere says that its password was not saved', async () => {
  const app = await renderSignIn();
  await app.services.api.signUp({ ...NEW_USER, locale: 'en' });

  await openLink(app, getLink(app.services, NEW_USER.email));

  expect(screen.getByText(/The new password was not saved/)).toBeOnTheScreen();
});

test('an expired link says so', async () => {
  const app = await renderSignIn();
  const link = await requestLinkOnOtherDevice(app.services);
  await app.advance(15 * 60_000);

  await openLink(app, link);

  expect(screen.getByText('That link no longer works')).toBeOnTheScreen();
});

test('a link opened offline can be tried again', async () => {
  const app = await renderSignIn();
  const link = await requestLinkOnOtherDevice(app.services);
  await setAppOnline(app, false);
  await openLink(app, link);
  await setAppOnline(app, true);

  await app.press('Try again');

  expect(screen.getByText('Sign in to this account?')).toBeOnTheScreen();
});

test('a link is not used while a user is signed in', async () => {
  const app = await renderApp({ seed: createSeed() });
  const verifyChallenge = jest.spyOn(app.services.api, 'verifyChallenge');

  await openLink(app, await requestLinkOnOtherDevice(app.services, OTHER_TEST_USER.email));
  await applyEvent(app, () => app.services.server.expireSessions(TEST_USER.email));

  expect(verifyChallenge).not.toHaveBeenCalled();
});

test.each([
  'brando://today',
  'brando://sign-in',
  'brando://sign-in?token=',
  'other://sign-in?token=a',
])('the URL %s is not a sign-in link', async (url) => {
  const app = await renderSignIn();
  const verifyChallenge = jest.spyOn(app.services.api, 'verifyChallenge');

  await openLink(app, url);

  expect(verifyChallenge).not.toHaveBeenCalled();
});
