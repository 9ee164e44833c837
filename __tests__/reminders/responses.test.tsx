import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { saveRecord } from '@/db/records';
import type { Transaction } from '@/lib/database';
import { chooseLowEnergy, pausePlan } from '@/lib/plan/plan-actions';
import { readCheckpoint } from '@/lib/player/checkpoint';
import type { ReminderResponse } from '@/lib/reminders/notifier';
import { createWorkout } from '@/test/fixtures';
import { createReminderDevice, listReminderTimes } from '@/test/reminder-device';
import { createReminderSeed } from '@/test/reminder-fixtures';
import { openRemindersScreen } from '@/test/reminder-screens';
import { renderApp, type TestApp } from '@/test/render-app';

const WEEKLY_TIMES = ['1 18:00', '4 18:00'];

type AppOptions = { doneCount?: number; prepare?: (transaction: Transaction) => Promise<unknown> };

async function createDevice({ doneCount = 3, prepare }: AppOptions = {}) {
  const services = await createReminderDevice({ seed: createReminderSeed({}, { doneCount }) });
  if (prepare) await services.database.write(prepare);
  return services;
}

async function startApp(options?: AppOptions) {
  return renderApp(await createDevice(options));
}

async function sendResponse(app: TestApp, action: ReminderResponse['action']) {
  act(() => app.services.notifier.respond(action));
  // One step for the response, and one for the screen that it opens.
  await app.advance(0);
  await app.advance(0);
}

function findSession({ services }: TestApp) {
  return services.database.read(readCheckpoint);
}

test('a tap opens Today from another screen', async () => {
  const app = await openRemindersScreen(await startApp());

  await sendResponse(app, 'open');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(await findSession(app)).toBeNull();
});

test.each([
  ['start', false],
  ['startLowEnergy', true],
] as const)('the action %s starts the session with lowEnergy %s', async (action, lowEnergy) => {
  const app = await startApp();

  await sendResponse(app, action);

  expect(screen.getByRole('button', { name: 'End session' })).toBeOnTheScreen();
  expect(await findSession(app)).toMatchObject({ plannedSessionId: '1:4', lowEnergy });
});

test('Start keeps the low-energy mode that Today has selected', async () => {
  const app = await startApp({ prepare: (transaction) => chooseLowEnergy(transaction, true) });

  await sendResponse(app, 'start');

  expect(await findSession(app)).toMatchObject({ lowEnergy: true });
});

test('an action that launches the app is handled, and not again at the next launch', async () => {
  const services = await createDevice();
  services.notifier.respond('start');

  const app = await renderApp(services);
  expect(await screen.findByRole('button', { name: 'End session' })).toBeOnTheScreen();

  await app.restart();
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test.each<[string, AppOptions]>([
  ['Plan finished', { doneCount: 28 }],
  ['Plan paused', { prepare: pausePlan }],
  [
    'Done for today',
    {
      prepare: (transaction) =>
        saveRecord(
          transaction,
          'workout',
          createWorkout('2027-01-28', { plannedSessionId: '1:4' }),
        ),
    },
  ],
])('Start only opens Today when it shows "%s"', async (title, options) => {
  const app = await startApp(options);
  await app.press('Settings', 'tab');

  await sendResponse(app, 'start');

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(await findSession(app)).toBeNull();
});

test('Start asks about an unsaved edit instead of discarding it', async () => {
  const app = await openRemindersScreen(await startApp());
  await app.press('Friday', 'checkbox');

  await sendResponse(app, 'start');

  expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
  expect(await findSession(app)).toBeNull();
});

test('a sheet that was left open does not cover the session that Start opens', async () => {
  const app = await startApp();
  await app.press('Sore today?');
  expect(screen.getByText(/Choose the joints to leave out/)).toBeOnTheScreen();

  await sendResponse(app, 'start');

  expect(
    screen.queryByText(/Choose the joints to leave out/, { includeHiddenElements: true }),
  ).toBeNull();
});

describe('Remind me in an hour', () => {
  test('adds one reminder and confirms its time', async () => {
    const app = await startApp();

    await sendResponse(app, 'snooze');

    expect(listReminderTimes(app.services)).toEqual([
      ...WEEKLY_TIMES,
      'snoozed 2027-01-28T10:41:00.000Z',
    ]);
    expect(screen.getByText('You will get another reminder around 10:41.')).toBeOnTheScreen();
  });

  test('is cancelled by starting a session', async () => {
    const app = await startApp();
    await sendResponse(app, 'snooze');

    await app.press('Start session');

    expect(listReminderTimes(app.services)).toEqual(WEEKLY_TIMES);
    expect(screen.queryByText('No rush')).toBeNull();
  });

  test('OK closes the confirmation', async () => {
    const app = await startApp();
    await sendResponse(app, 'snooze');

    await app.press('OK');

    expect(screen.queryByText('No rush')).toBeNull();
  });

  test('leaving the app closes the confirmation, whose time would be outdated', async () => {
    const app = await startApp();
    await sendResponse(app, 'snooze');

    act(() => app.services.appLifecycle.setForeground(false));

    expect(screen.queryByText('No rush')).toBeNull();
  });

  test('presents no second modal, which iOS refuses, while a sheet is open', async () => {
    const app = await startApp();
    await app.press('Sore today?');

    await sendResponse(app, 'snooze');

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('promises nothing once notifications are denied', async () => {
    const app = await startApp();
    app.services.notifier.state.permission = 'denied';

    await sendResponse(app, 'snooze');

    expect(screen.queryByText('No rush')).toBeNull();
    expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();
  });

  test('promises nothing while the plan is paused', async () => {
    const app = await startApp({ prepare: pausePlan });

    await sendResponse(app, 'snooze');

    expect(screen.queryByText('No rush')).toBeNull();
    expect(listReminderTimes(app.services)).toEqual([]);
  });

  test('shows the failure when it cannot be scheduled', async () => {
    const app = await startApp();
    app.services.notifier.state.isFailing = true;

    await sendResponse(app, 'snooze');

    expect(await screen.findByText('Reminders could not be set')).toBeOnTheScreen();
  });
});

describe('during a session', () => {
  async function startSession() {
    const app = await startApp();
    await app.press('Start session');
    return app;
  }

  test.each(['open', 'startLowEnergy', 'snooze'] as const)(
    'the response %s changes nothing',
    async (action) => {
      const app = await startSession();

      await sendResponse(app, action);

      expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
      expect(await findSession(app)).toMatchObject({ lowEnergy: false });
      expect(listReminderTimes(app.services)).toEqual(WEEKLY_TIMES);
    },
  );

  test('a reminder that is about to fire is pending only during a pause', async () => {
    const services = await createDevice();
    services.clock.setNow(new Date('2027-01-28T17:55:00Z'));
    const app = await renderApp(services);

    await app.press('Start session');
    expect(listReminderTimes(services)).toEqual(['1 18:00']);

    await app.press('Pause');
    expect(listReminderTimes(services)).toEqual(WEEKLY_TIMES);
  });

  test('reminders are suppressed until the player closes', async () => {
    const app = await startSession();
    expect(app.services.notifier.state.areRemindersSuppressed).toBe(true);

    await app.press('End session');
    await app.press('End without saving');

    expect(app.services.notifier.state.areRemindersSuppressed).toBe(false);
  });
});
