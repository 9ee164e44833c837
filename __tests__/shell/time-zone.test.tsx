import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';

async function returnInTimeZone(app, timeZone) {
  await app.setForeground(false);
  app.services.deviceLocale.getTimeZone = () => timeZone;
  await app.setForeground(true);
}

async function renderAppOnReminders() {
  const app = await renderApp({ seed: createSeed() });
  await app.press('Settings', 'tab');
  await app.press(/^Reminders/);
  return app;
}

test('the app reloads when it returns in another time zone', async () => {
  const app = await renderApp({ seed: createSeed() });

  await returnInTimeZone(app, 'America/New_York');

  expect(app.services.systemUi.state.reloadCount).toBe(1);
});

test('the app does not reload in the same time zone', async () => {
  const app = await renderApp({ seed: createSeed() });

  await returnInTimeZone(app, 'Europe/Lisbon');

  expect(app.services.systemUi.state.reloadCount).toBe(0);
});

test('the reload waits until an open form is closed', async () => {
  const app = await renderAppOnReminders();
  await returnInTimeZone(app, 'America/New_York');
  expect(app.services.systemUi.state.reloadCount).toBe(0);

  await app.press('Back');

  expect(app.services.systemUi.state.reloadCount).toBe(1);
});
