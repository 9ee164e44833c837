import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { Transaction } from '@/lib/database';
import { pausePlan, resumePlan } from '@/lib/plan/plan-actions';
import { savePreferences } from '@/lib/preferences';
import { createReminderScheduler } from '@/lib/reminders/scheduler';
import { saveReminderChoices, snoozeReminder } from '@/lib/reminders/settings';
import {
  createReminderDevice,
  listReminderTimes,
  type ReminderDeviceOptions,
} from '@/test/reminder-device';
import { createReminderSeed, TRANSITION } from '@/test/reminder-fixtures';

const WEEKLY_TIMES = ['1 18:00', '4 18:00'];

async function startScheduler(options?: ReminderDeviceOptions) {
  const services = await createReminderDevice(options);
  const scheduler = createReminderScheduler(services);
  const stop = scheduler.start();
  await services.clock.advance(0);
  return {
    services,
    scheduler,
    stop,
    notifier: services.notifier,
    async commitChange(mutation: (transaction: Transaction) => Promise<unknown>) {
      await services.database.write(mutation);
      await services.clock.advance(0);
    },
    async setForeground(isForeground: boolean) {
      services.appLifecycle.setForeground(isForeground);
      await services.clock.advance(0);
    },
  };
}

test('each chosen day has one weekly notification with a fixed identifier', async () => {
  const { notifier } = await startScheduler();

  expect(notifier.listPending()).toMatchObject([
    { id: 'reminder-weekday-1', trigger: { kind: 'weekly', weekday: 1, hour: 18, minute: 0 } },
    { id: 'reminder-weekday-4', trigger: { kind: 'weekly', weekday: 4, hour: 18, minute: 0 } },
  ]);
});

test.each([
  ['undetermined', []],
  ['granted', WEEKLY_TIMES],
  ['provisional', WEEKLY_TIMES],
  ['denied', []],
  ['channelBlocked', []],
] as const)('with permission %s, the pending reminders are %j', async (permission, expected) => {
  const { services } = await startScheduler({ permission });

  expect(listReminderTimes(services)).toEqual(expected);
});

test('reconciliation never shows the permission prompt', async () => {
  const { notifier } = await startScheduler({ permission: 'undetermined' });

  expect(notifier.calls).toEqual([]);
});

test('an edit replaces the times and cancels the days that were removed', async () => {
  const { services, commitChange } = await startScheduler();

  await commitChange((transaction) =>
    saveReminderChoices(transaction, { weekdays: [0, 4], time: '07:05' }),
  );

  expect(listReminderTimes(services)).toEqual(['0 07:05', '4 07:05']);
});

test('an unrelated commit schedules and cancels nothing', async () => {
  const { notifier, commitChange } = await startScheduler();
  notifier.calls.length = 0;

  await commitChange((transaction) => savePreferences(transaction, { theme: 'dark' }));

  expect(notifier.calls).toEqual([]);
});

test('a language change translates the reminders, their actions and the channels', async () => {
  const { notifier, commitChange } = await startScheduler();

  await commitChange((transaction) => savePreferences(transaction, { locale: 'pt-PT' }));

  expect(notifier.listPending().map(({ title }) => title)).toEqual([
    'Um momento para si',
    'Um momento para si',
  ]);
  expect(notifier.state.labels).toMatchObject({
    channels: { reminder: 'Lembretes' },
    actions: { start: 'Começar' },
  });
});

test('the text is the same whatever the answers and the progress', async () => {
  const answers = { conditions: ['me-cfs' as const], otherCondition: 'Migraine', energy: 1 };
  const first = await startScheduler();
  const second = await startScheduler({ seed: createReminderSeed({}, { answers, doneCount: 9 }) });

  expect(second.notifier.listPending()).toEqual(first.notifier.listPending());
});

test.each([
  ['is opened', true],
  ['leaves the foreground', false],
])(
  'after travel to New York, both reminders are set again when the app %s',
  async (_title, isForeground) => {
    const { services, notifier, setForeground } = await startScheduler();
    notifier.calls.length = 0;

    services.deviceLocale.getTimeZone = () => 'America/New_York';
    await setForeground(isForeground);

    expect(notifier.calls.map(({ method }) => method)).toEqual(['schedule', 'schedule']);
    expect(listReminderTimes(services)).toEqual(WEEKLY_TIMES);
  },
);

test.each([
  ['spring', '2027-03-27T12:00:00Z'],
  ['autumn', '2027-10-30T12:00:00Z'],
])('reminders stay at 18:00 across the %s daylight-saving change', async (_season, dayBefore) => {
  const { services, setForeground } = await startScheduler();
  services.clock.setNow(new Date(dayBefore));
  await setForeground(true);

  services.clock.suspend(hoursToMilliseconds(48));
  await setForeground(true);

  expect(listReminderTimes(services)).toEqual(WEEKLY_TIMES);
});

test('pausing the plan stops every reminder, the snoozed one included', async () => {
  const { services, commitChange } = await startScheduler();
  await commitChange(snoozeReminder);

  await commitChange(pausePlan);

  expect(listReminderTimes(services)).toEqual([]);
});

test('resuming the plan restores the reminders', async () => {
  const { services, commitChange } = await startScheduler();
  await commitChange(pausePlan);

  await commitChange(resumePlan);

  expect(listReminderTimes(services)).toEqual(WEEKLY_TIMES);
});

test('turning reminders off leaves a session’s notifications pending', async () => {
  const { notifier, commitChange } = await startScheduler();
  await notifier.schedule(TRANSITION);

  await commitChange((transaction) => saveReminderChoices(transaction, { enabled: false }));

  expect(notifier.listPending()).toEqual([TRANSITION]);
});

describe('a session that runs from 17:50 on Thursday', () => {
  async function startSession() {
    const device = await startScheduler();
    device.services.clock.setNow(new Date('2027-01-28T17:50:00Z'));
    device.scheduler.setSessionActivity('running');
    await device.services.clock.advance(0);
    return device;
  }

  test('cancels only the reminder that is due during it', async () => {
    const { services } = await startSession();

    expect(listReminderTimes(services)).toEqual(['1 18:00']);
  });

  test.each(['stopped', 'none'] as const)('restores it with activity %s', async (activity) => {
    const { services, scheduler } = await startSession();

    scheduler.setSessionActivity(activity);
    await services.clock.advance(0);

    expect(listReminderTimes(services)).toEqual(WEEKLY_TIMES);
  });

  test('restores it at the first commit after its time', async () => {
    const { services, commitChange } = await startSession();
    services.clock.suspend(11 * 60_000);

    await commitChange((transaction) => savePreferences(transaction, { theme: 'dark' }));

    expect(listReminderTimes(services)).toEqual(WEEKLY_TIMES);
  });
});

test('starting a session removes a delivered reminder and keeps the weekly ones', async () => {
  const { services, scheduler, notifier } = await startScheduler();
  notifier.fire('reminder-weekday-1');

  scheduler.setSessionActivity('running');
  await services.clock.advance(0);

  expect(notifier.delivered).toEqual([]);
  expect(listReminderTimes(services)).toEqual(WEEKLY_TIMES);
});

test('a second snooze replaces the first', async () => {
  const { services, commitChange } = await startScheduler();
  await commitChange(snoozeReminder);
  await services.clock.advance(60_000);

  await commitChange(snoozeReminder);

  expect(listReminderTimes(services)).toEqual([
    ...WEEKLY_TIMES,
    'snoozed 2027-01-28T10:42:00.000Z',
  ]);
});

test('a snooze lasts 60 minutes across a daylight-saving change', async () => {
  const { services, commitChange } = await startScheduler();
  services.clock.setNow(new Date('2027-10-31T00:30:00Z'));

  await commitChange(snoozeReminder);

  expect(listReminderTimes(services)).toContain('snoozed 2027-10-31T01:30:00.000Z');
});

test('a snoozed reminder that has fired is not scheduled again', async () => {
  const { services, notifier, commitChange, setForeground } = await startScheduler();
  await commitChange(snoozeReminder);
  services.clock.suspend(hoursToMilliseconds(1));
  notifier.fire('reminder-snoozed');

  await setForeground(true);

  expect(listReminderTimes(services)).toEqual(WEEKLY_TIMES);
});

test('a failure is reported, and the next foreground retries', async () => {
  const { services, scheduler, notifier, commitChange, setForeground } = await startScheduler();
  notifier.state.isFailing = true;
  await commitChange((transaction) => saveReminderChoices(transaction, { time: '08:00' }));
  expect(scheduler.getStatus().hasFailed).toBe(true);

  notifier.state.isFailing = false;
  await setForeground(true);

  expect(scheduler.getStatus().hasFailed).toBe(false);
  expect(listReminderTimes(services)).toEqual(['1 08:00', '4 08:00']);
});

test('an edit during slow scheduling wins over the run in flight', async () => {
  const { services, notifier, commitChange } = await startScheduler();
  const schedule = notifier.schedule;
  notifier.schedule = async (notification) => {
    await new Promise<void>((resolve) => services.clock.setTimeout(resolve, 1000));
    await schedule(notification);
  };
  await commitChange((transaction) => saveReminderChoices(transaction, { weekdays: [2, 3] }));

  await commitChange((transaction) => saveReminderChoices(transaction, { weekdays: [5] }));
  await services.clock.advance(10_000);

  expect(listReminderTimes(services)).toEqual(['5 18:00']);
});

test('a stopped scheduler ignores later commits', async () => {
  const { services, stop, commitChange } = await startScheduler();
  stop();

  await commitChange(pausePlan);

  expect(listReminderTimes(services)).toEqual(WEEKLY_TIMES);
});
