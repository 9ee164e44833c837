import { act, screen } from '@testing-library/react-native';

import { createSeed } from '@/test/fixtures';
import { listReminderTimes } from '@/test/reminder-device';
import { createNewPlanSeed } from '@/test/reminder-fixtures';
import { increaseHour, renderReminderApp } from '@/test/reminder-screens';

const OFFER_TITLE = 'Would you like reminders?';

function startNewPlan() {
  return renderReminderApp({ seed: createNewPlanSeed(), permission: 'undetermined' });
}

async function acceptAndDeny() {
  const app = await startNewPlan();
  app.services.notifier.state.promptAnswer = 'denied';
  await app.press('Remind me');
  return app;
}

test('a new plan offers reminders on its days, without a permission prompt', async () => {
  const { services } = await startNewPlan();

  expect(await screen.findByText(/on Monday, Tuesday, Thursday and Saturday/)).toBeOnTheScreen();
  expect(services.notifier.calls).toEqual([]);
});

test('a plan from an earlier day makes no offer', async () => {
  await renderReminderApp({ seed: createSeed() });

  await screen.findByRole('button', { name: 'Start session' });
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('the offer does not cover the player', async () => {
  const app = await startNewPlan();
  await screen.findByText(OFFER_TITLE);

  act(() => app.services.notifier.respond('start'));

  expect(await screen.findByText('Before you start')).toBeOnTheScreen();
  expect(screen.queryByText(OFFER_TITLE, { includeHiddenElements: true })).toBeNull();
});

test('accepting asks for permission and schedules the plan’s days at the chosen time', async () => {
  const app = await startNewPlan();
  await increaseHour(app, 1);

  await app.press('Remind me');

  expect(app.services.notifier.calls[0]).toEqual({ method: 'requestPermission' });
  expect(listReminderTimes(app.services)).toEqual(['1 11:00', '2 11:00', '4 11:00', '6 11:00']);
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('declining asks for nothing, and the offer does not return', async () => {
  const app = await startNewPlan();

  await app.press('Not now');
  await app.restart();

  await screen.findByText('Your plan is ready');
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  expect(app.services.notifier.calls).toEqual([]);
});

test('a refused prompt is explained, and Not now closes the explanation', async () => {
  const app = await acceptAndDeny();
  expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();

  await app.press('Not now');

  expect(screen.queryByText('Notifications are turned off')).toBeNull();
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('returning with permission closes the explanation and schedules the reminders', async () => {
  const app = await acceptAndDeny();
  await app.press('Open phone settings');

  app.services.notifier.state.permission = 'granted';
  await app.setForeground(true);

  expect(screen.queryByText('Notifications are turned off')).toBeNull();
  expect(listReminderTimes(app.services)).toHaveLength(4);
});
