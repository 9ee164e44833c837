import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/api-error';
import { TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import { listWorkouts } from '@/test/account-devices';
import {
  acceptDisclaimer,
  fillField,
  setAppOnline,
  submitCredentials,
} from '@/test/account-screens';
import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createTestServices } from '@/test/test-services';

async function renderDeletion(text = 'DELETE') {
  const reminderSettings = { enabled: true, weekdays: [1, 4], time: '18:00' };
  const services = await createTestServices({
    seed: { ...createSeed({ doneCount: 3 }), reminderSettings },
  });
  services.notifier.state.permission = 'granted';
  const app = await renderApp(services);
  await app.press('Settings', 'tab');
  await app.press('Delete account');
  await fillField(app, 'Type DELETE to confirm', text);
  return app;
}

test('acceptance check 10: deletion removes the login, the history, the widget’s plan and the reminders', async () => {
  const app = await renderDeletion();
  const { notifier, tokenStore, widgetStore } = app.services;
  expect(notifier.listPending()).toHaveLength(2);

  await app.press('Delete account');

  expect(await listWorkouts(app.services)).toEqual([]);
  expect(widgetStore.timeline.records).toMatchObject([
    { message: 'Open the app to build your plan' },
  ]);
  expect(notifier.listPending()).toEqual([]);
  expect(await tokenStore.readToken()).toBeNull();
  await acceptDisclaimer(app);
  await submitCredentials(app, 'Sign in', TEST_USER);
  expect(screen.getByText(/That password does not match/)).toBeOnTheScreen();
});

test('the screen needs the whole word, and says that health entries stay', async () => {
  await renderDeletion('DELET');

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  expect(screen.getByText(/saved to your health app stay there/)).toBeOnTheScreen();
});

test('"Keep my account" returns to Settings', async () => {
  const app = await renderDeletion();

  await app.press('Keep my account');

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('an offline deletion clears nothing', async () => {
  const app = await renderDeletion();
  await setAppOnline(app, false);

  await app.press('Delete account');

  expect(screen.getByText('Deleting your account needs a connection.')).toBeOnTheScreen();
  expect(await listWorkouts(app.services)).toHaveLength(3);
  expect(app.services.notifier.listPending()).toHaveLength(2);
});

test('a deletion whose response was lost completes on the second try', async () => {
  const app = await renderDeletion();
  jest
    .spyOn(app.services.api, 'deleteAccount')
    .mockRejectedValueOnce(new ApiError('no_response'))
    .mockRejectedValueOnce(new ApiError('account_deleted'));
  await app.press('Delete account');
  expect(await listWorkouts(app.services)).toHaveLength(3);

  await app.press('Delete account');

  expect(await listWorkouts(app.services)).toEqual([]);
});

test('a deletion with a revoked token shows Sign in and clears nothing', async () => {
  const app = await renderDeletion();
  await app.services.api.logOut(await app.services.tokenStore.readToken());

  await app.press('Delete account');

  expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
  expect(await listWorkouts(app.services)).toHaveLength(3);
});

test('a deletion that ends after clearing the database is completed by the next launch', async () => {
  const app = await renderDeletion();
  const { notifier, tokenStore } = app.services;
  jest.spyOn(tokenStore, 'deleteToken').mockReturnValueOnce(new Promise(() => undefined));
  await app.press('Delete account');

  await app.restart();

  expect(await tokenStore.readToken()).toBeNull();
  expect(notifier.listPending()).toEqual([]);
});
