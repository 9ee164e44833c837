import fc from 'fast-check';

import { pausePlan, resumePlan } from '@/lib/plan/plan-actions';
import { savePreferences } from '@/lib/preferences';
import type { NotificationPermission } from '@/lib/reminders/notifier';
import { createReminderScheduler } from '@/lib/reminders/scheduler';
import { saveReminderChoices, snoozeReminder } from '@/lib/reminders/settings';
import { createReminderDevice, listReminderTimes } from '@/test/reminder-device';
import { TRANSITION } from '@/test/reminder-fixtures';

const HOUR_MS = 3_600_000;
const TITLES = { en: 'A moment for you', 'pt-PT': 'Um momento para si' };

const editArbitrary = fc.record({
  kind: fc.constant('edit'),
  enabled: fc.constantFrom(true, true, true, false),
  weekdays: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  time: fc.constantFrom('00:00', '01:30', '09:05', '18:00', '23:59'),
});
const eventArbitrary = fc.oneof(
  { arbitrary: editArbitrary, weight: 2 },
  fc.record({
    kind: fc.constant('permission'),
    permission: fc.constantFrom(
      'granted',
      'granted',
      'provisional',
      'undetermined',
      'denied',
      'channelBlocked',
    ),
  }),
  fc.record({ kind: fc.constant('language'), locale: fc.constantFrom('en', 'pt-PT') }),
  fc.record({ kind: fc.constant('wait'), minuteCount: fc.constantFrom(20, 61, 60 * 24 * 9) }),
  {
    arbitrary: fc.record({
      kind: fc.constantFrom(
        'restart',
        'snooze',
        'session',
        'pause',
        'resume',
        'failure',
        'cancelAll',
      ),
    }),
    weight: 5,
  },
);
/** With `isAwaited` false, the next event arrives while reconciliation is still in flight. */
const stepsArbitrary = fc.array(fc.record({ event: eventArbitrary, isAwaited: fc.boolean() }), {
  minLength: 1,
  maxLength: 30,
  size: 'max',
});

type DeviceEvent = typeof eventArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** A device, and a model of it that shares no code with the scheduler. */
async function createSimulation() {
  const services = await createReminderDevice();
  const { appLifecycle, clock, database, notifier } = services;
  const model = {
    enabled: true,
    weekdays: [1, 4],
    time: '18:00',
    permission: 'granted' as NotificationPermission,
    locale: 'en' as keyof typeof TITLES,
    isPaused: false,
    snoozedUntilMs: 0,
  };
  let scheduler = createReminderScheduler(services);
  let stopScheduler = scheduler.start();
  await notifier.schedule(TRANSITION);

  async function applyEvent(event: DeviceEvent) {
    switch (event.kind) {
      case 'edit': {
        const { enabled, weekdays, time } = event;
        Object.assign(model, { enabled, weekdays, time });
        return database.write((transaction) =>
          saveReminderChoices(transaction, { enabled, weekdays, time }),
        );
      }
      case 'language':
        model.locale = event.locale;
        return database.write((transaction) =>
          savePreferences(transaction, { locale: event.locale }),
        );
      case 'pause':
      case 'resume':
        model.isPaused = event.kind === 'pause';
        return database.write(model.isPaused ? pausePlan : resumePlan);
      case 'snooze':
        if (model.enabled && !model.isPaused) model.snoozedUntilMs = +clock.getNow() + HOUR_MS;
        return database.write(snoozeReminder);
      case 'session':
        model.snoozedUntilMs = 0;
        scheduler.setSessionActivity('running');
        await clock.advance(0);
        return scheduler.setSessionActivity('none');
      case 'restart':
        stopScheduler();
        await clock.advance(0);
        scheduler = createReminderScheduler(services);
        stopScheduler = scheduler.start();
        return;
      case 'permission':
        model.permission = notifier.state.permission = event.permission;
        break;
      case 'wait':
        clock.suspend(event.minuteCount * 60_000);
        break;
      case 'failure':
        notifier.state.isFailing = true;
        appLifecycle.setForeground(true);
        await clock.advance(0);
        notifier.state.isFailing = false;
        break;
      case 'cancelAll':
        await notifier.cancelAll();
        await notifier.schedule(TRANSITION);
    }
    appLifecycle.setForeground(true);
  }

  function listExpectedTimes() {
    const isAllowed = model.permission === 'granted' || model.permission === 'provisional';
    if (!model.enabled || model.isPaused || !isAllowed) return [];
    const times = model.weekdays.map((weekday) => `${weekday} ${model.time}`);
    const snoozedUntil = new Date(model.snoozedUntilMs);
    if (snoozedUntil > clock.getNow()) times.push(`snoozed ${snoozedUntil.toISOString()}`);
    return times.sort();
  }

  async function expectModelState() {
    await clock.advance(0);
    expect(listReminderTimes(services)).toEqual(listExpectedTimes());
    for (const { title } of notifier.listPending('reminder'))
      expect(title).toBe(TITLES[model.locale]);
    expect(notifier.listPending('transition')).toEqual([TRANSITION]);
  }

  return {
    applyEvent,
    expectModelState,
    notifier,
    reconcileReminders: () => scheduler.reconcileReminders(),
  };
}

test('after any sequence of events, the pending set equals the expected set', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { applyEvent, expectModelState } = await createSimulation();
      for (const { event, isAwaited } of steps) {
        await applyEvent(event);
        if (isAwaited) await expectModelState();
      }
      await expectModelState();
    }),
    { seed: 20270128, numRuns: 100 },
  );
});

test('reconciling an unchanged state twice keeps the identifiers and schedules nothing', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { applyEvent, expectModelState, notifier, reconcileReminders } =
        await createSimulation();
      for (const { event } of steps) await applyEvent(event);
      await expectModelState();
      const pendingIds = await notifier.listPendingIds();
      notifier.calls.length = 0;

      await Promise.all([reconcileReminders(), reconcileReminders()]);

      expect(await notifier.listPendingIds()).toEqual(pendingIds);
      expect(notifier.calls).toEqual([]);
    }),
    { seed: 20270129, numRuns: 30 },
  );
});
