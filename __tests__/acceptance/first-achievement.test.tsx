// Acceptance check 12: "First session" is celebrated once and never duplicated.
import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { listRecords } from '@/db/records';
import { signInTestUser } from '@/dev/sign-in-test-user';
import { createSeed, TEST_NOW } from '@/test/fixtures';
import { skipSessionTime } from '@/test/player-app';
import { renderApp, type TestApp } from '@/test/render-app';
import { createTestServices } from '@/test/test-services';

const SESSION_MS = 11 * 60_000;

async function finishFirstSession() {
  const app = await renderApp({ seed: createSeed() });
  await app.press('Start session');
  await app.press('I understand, start');
  await skipSessionTime(app, SESSION_MS);
  return app;
}

async function finishAnotherSession(app: TestApp) {
  await app.press('Start session');
  await skipSessionTime(app, SESSION_MS);
  expect(screen.getByText('Nicely done')).toBeOnTheScreen();
}

async function listCodes({ services }: TestApp) {
  const records = await services.database.read((reader) => listRecords(reader, 'achievement'));
  return records.map(({ code }) => code);
}

test('the first summary celebrates it, and Progress shows it once', async () => {
  const app = await finishFirstSession();
  expect(screen.getAllByText('New achievement')).toHaveLength(1);
  expect(screen.getByText('First session')).toBeOnTheScreen();

  await app.press('Save');
  await app.restart();
  await app.press('Progress', 'tab');
  expect(screen.getAllByRole('button', { name: 'First session, Reached' })).toHaveLength(1);
  expect(await listCodes(app)).toEqual(['first-session']);
});

test('deleting the session and doing it again does not repeat it', async () => {
  const app = await finishFirstSession();
  await app.press('Save');
  await app.press('Progress', 'tab');
  await app.press(/Session 1,/);
  await app.press('Delete this entry');
  await app.press('Delete');
  await app.press('Today', 'tab');

  await finishAnotherSession(app);
  expect(screen.queryByText('New achievement')).toBeNull();
  expect(await listCodes(app)).toEqual(['first-session']);
});

test('the next session, on a second device, does not repeat it', async () => {
  const firstApp = await finishFirstSession();
  await firstApp.press('Save');
  screen.unmount();
  const services = await createTestServices({
    server: firstApp.services.server,
    now: addDays(TEST_NOW, 2),
  });
  await signInTestUser(services);
  const secondApp = await renderApp(services);

  await finishAnotherSession(secondApp);
  expect(screen.queryByText('New achievement')).toBeNull();
  expect(await listCodes(secondApp)).toEqual(['first-session']);
});
