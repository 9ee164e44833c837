import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import { readCheckpoint } from '@/lib/player/checkpoint';
import { applyEvent } from '@/test/account-screens';
import { getCountdownSec } from '@/test/player-app';
import { renderApp } from '@/test/render-app';
import { createPlayerSeed } from '@/test/session-builders';

const queryHiddenText = (text) => screen.queryByText(text, { includeHiddenElements: true });

async function renderPreloadedApp() {
  const app = await renderApp({ seed: createPlayerSeed() });
  await app.advance(1000);
  return app;
}

/** Holds the database's queue for one second, so that a session cannot open before then. */
function blockDatabase({ services: { clock, database } }) {
  void database.read(() => new Promise((resolve) => clock.setTimeout(resolve, 1000)));
}

test("today's session mounts after launch, hidden behind Today", async () => {
  await renderPreloadedApp();

  expect(queryHiddenText('Round 1 of 3')).not.toBeNull();
  expect(screen.queryByText('Round 1 of 3')).toBeNull();
});

test('a preloaded player opens no session', async () => {
  const { services } = await renderPreloadedApp();

  expect(await services.database.read(readCheckpoint)).toBeNull();
});

test('a preloaded player lets the screen lock', async () => {
  const { services } = await renderPreloadedApp();

  expect(services.wakeLock.state.isHeld).toBe(false);
});

test('a preloaded player does not defer a session expiry', async () => {
  const app = await renderPreloadedApp();

  await applyEvent(app, () => app.services.server.expireSessions(TEST_USER.email));

  expect(screen.getByRole('heading', { name: 'Please sign in again' })).toBeOnTheScreen();
  expect(queryHiddenText('Round 1 of 3')).toBeNull();
});

test('a preloaded player announces nothing', async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await renderPreloadedApp();

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('Start shows the first exercise before the session is stored', async () => {
  const app = await renderPreloadedApp();
  blockDatabase(app);

  await app.pressNow('Start session');

  expect(screen.getByRole('heading', { name: 'Seated march' })).toBeOnTheScreen();
});

test('the countdown runs from the moment that the session is stored', async () => {
  const app = await renderPreloadedApp();
  blockDatabase(app);
  await app.pressNow('Start session');

  await app.advance(3000);

  expect(getCountdownSec()).toBe(6);
});

test("the two-minute routine never shows the planned session's first exercise", async () => {
  const app = await renderPreloadedApp();
  blockDatabase(app);

  await app.pressNow('2-min routine');

  expect(screen.queryByRole('timer')).toBeNull();
});

test('the preloaded player follows low-energy mode', async () => {
  const app = await renderPreloadedApp();

  await app.press(/^Low.energy/, 'switch');

  expect(queryHiddenText('Round 1 of 2')).not.toBeNull();
});

test('the player preloads again after a session is abandoned', async () => {
  const app = await renderPreloadedApp();
  await app.press('Start session');
  await app.press('Pause');

  await app.press('End without saving');

  expect(queryHiddenText('Round 1 of 3')).not.toBeNull();
  expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
});
