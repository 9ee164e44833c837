import { EXERCISE_IDS } from '@/lib/catalog/types';
import { addRest, skipBlock } from '@/lib/player/controls';
import { createSessionController } from '@/lib/player/session-controller';
import { listTransitionDelays, startSession } from '@/test/player-device';
import { createPlayerSeed, createStructure } from '@/test/session-builders';
import type { TestServices } from '@/test/test-services';

async function scheduleReminders({ notifier }: TestServices) {
  for (const weekday of [1, 4]) {
    const trigger = { kind: 'weekly', weekday, hour: 18, minute: 0 } as const;
    const id = `reminder-${weekday}`;
    await notifier.schedule({ kind: 'reminder', id, title: '', body: '', trigger });
  }
}

test('each transition and the end get a notification', async () => {
  const { services } = await startSession();
  const notifications = services.notifier.listPending('transition');
  expect(listTransitionDelays(services).slice(0, 6)).toEqual([8, 40, 48, 80, 88, 120]);
  expect(notifications[1]).toMatchObject({ title: 'Get ready', body: 'Knee straighteners' });
  expect(notifications.at(-1)).toMatchObject({
    title: 'Session complete',
    trigger: { delaySec: 420 },
  });
});

test('a notification is cancelled when its countdown starts', async () => {
  const { services } = await startSession();
  await services.clock.advance(4999);
  expect(listTransitionDelays(services)[0]).toBe(8);
  await services.clock.advance(1);
  expect(listTransitionDelays(services)[0]).toBe(40);
});

test('at most 57 are pending, and later ones are added as the session goes on', async () => {
  const seed = createPlayerSeed(createStructure(EXERCISE_IDS.slice(0, 10)));
  const { services } = await startSession(undefined, seed);
  expect(services.notifier.listPending('transition')).toHaveLength(57);
  await services.clock.advance(50_000);
  expect(services.notifier.listPending('transition')).toHaveLength(57);
  expect(services.notifier.listPending('transition').at(-1)?.id).toBe('transition-60');
});

test.each([
  ['skip', 10, skipBlock, [8, 40, 48]],
  ['extra rest', 130, addRest, [35, 43, 75]],
])('%s reschedules them', async (_, elapsedSec, control, expected) => {
  const { services, controller } = await startSession();
  await services.clock.advance(elapsedSec * 1000);
  controller.applyControl(control);
  await services.clock.advance(0);
  expect(listTransitionDelays(services).slice(0, 3)).toEqual(expected);
});

test('a pause leaves only the reminders, and resuming restores the rest', async () => {
  const { services, controller } = await startSession(scheduleReminders);
  await services.clock.advance(10_000);
  controller.pause();
  await services.clock.advance(60_000);
  expect(await services.notifier.listPendingIds()).toEqual(['reminder-1', 'reminder-4']);
  expect(services.backgroundExecution.state.isRunning).toBe(false);

  controller.resume();
  await services.clock.advance(0);
  expect(listTransitionDelays(services)[0]).toBe(30);
  expect(services.backgroundExecution.state.isRunning).toBe(true);
});

test('ending while scheduling is in flight leaves only the reminders', async () => {
  const { services, controller } = await startSession(async (device) => {
    await scheduleReminders(device);
    const { schedule } = device.notifier;
    device.notifier.schedule = async (notification) => {
      await new Promise<void>((resolve) => device.clock.setTimeout(resolve, 100));
      await schedule(notification);
    };
  });
  await services.clock.advance(350);
  expect(services.notifier.listPending('transition')).toHaveLength(3);

  controller.end();
  await services.clock.advance(10_000);
  expect(await services.notifier.listPendingIds()).toEqual(['reminder-1', 'reminder-4']);
  expect(services.backgroundExecution.state.isRunning).toBe(false);
});

test('a foreground service needs no notifications', async () => {
  const { services } = await startSession(({ backgroundExecution }) => {
    backgroundExecution.state.canBeSuspended = false;
  });
  expect(listTransitionDelays(services)).toEqual([]);
});

test('notifications replace a service that cannot start', async () => {
  const { services } = await startSession(({ backgroundExecution }) => {
    backgroundExecution.state.canBeSuspended = false;
    backgroundExecution.state.error = new Error('Not allowed');
  });
  expect(listTransitionDelays(services)).toHaveLength(20);
});

test('with voice and tones off, no notification sounds', async () => {
  const { services } = await startSession((_, controller) =>
    controller.setCueOptions({ locale: 'en', voice: false, tones: false, haptics: true }),
  );
  expect(listTransitionDelays(services)).toEqual([]);
});

test('a scheduling failure never ends the session', async () => {
  const { services, getSession } = await startSession(({ notifier }) => {
    notifier.state.isFailing = true;
  });
  await services.clock.advance(20_000);
  expect(getSession().activeMs).toBe(20_000);
});

test('the next process cancels what a terminated one left pending', async () => {
  const { services } = await startSession(scheduleReminders);
  createSessionController(services).cleanUpAfterTermination();
  await services.clock.advance(0);
  expect(await services.notifier.listPendingIds()).toEqual(['reminder-1', 'reminder-4']);
});
