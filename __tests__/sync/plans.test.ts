import { addDays } from 'date-fns/addDays';

import { listRecords, saveRecord } from '@/db/records';
import { EXERCISES } from '@/lib/catalog/exercises';
import { queueHealthExport, startHealthExport } from '@/lib/health/export';
import { enableHealthExport, readHealthSettings } from '@/lib/health/settings';
import { requirePlanView } from '@/lib/plan/load-plan';
import { createPlan, saveEditedAnswers } from '@/lib/plan/save-answers';
import { listAchievementStatuses, unlockAchievements } from '@/lib/progress/achievements';
import { listWeekTotals, readWorkoutTotals } from '@/db/progress';
import {
  listWorkouts,
  setOnline,
  settleSync,
  startTwoDevices,
  writeAndSync,
} from '@/test/account-devices';
import { createQuestionnaire, createSeed, createWorkout, TEST_NOW } from '@/test/fixtures';

function finishSession(device, plannedSessionId, localDate = '2027-01-28') {
  const workout = createWorkout(localDate, { plannedSessionId });
  return writeAndSync(device, async (transaction) => {
    await saveRecord(transaction, 'workout', workout);
    await unlockAchievements(transaction, workout);
    await queueHealthExport(transaction, workout.id);
  });
}

function loadView({ clock, database }) {
  return database.read((reader) => requirePlanView(reader, clock.getNow()));
}

async function listDoneIds(device) {
  const { sessions } = await loadView(device);
  return sessions.filter(({ status }) => status === 'done').map(({ id }) => id);
}

test('scenario 8: two plans built offline become one, and both workouts count', async () => {
  const devices = await startTwoDevices();
  await setOnline(false, ...devices);
  for (const [index, device] of devices.entries()) {
    await writeAndSync(device, (transaction) =>
      createPlan(transaction, createQuestionnaire({ energy: index + 1 })),
    );
    await finishSession(device, `1:${index + 1}`);
  }

  await setOnline(true, ...devices);

  expect(await loadView(devices[0])).toEqual(await loadView(devices[1]));
  expect(await devices[0].database.read((reader) => listRecords(reader, 'plan'))).toHaveLength(1);
  expect(await listDoneIds(devices[0])).toEqual(['1:1', '1:2']);
});

test('scenario 9: a plan built elsewhere obeys the newer painful knees', async () => {
  const [first, second] = await startTwoDevices({ seed: createSeed() });
  await setOnline(false, first, second);
  await writeAndSync(second, (transaction) => createPlan(transaction, createQuestionnaire()));
  await first.clock.advance(60_000);
  await writeAndSync(first, (transaction) =>
    saveEditedAnswers(transaction, createQuestionnaire({ painfulJoints: ['knees'] })),
  );

  await setOnline(true, first, second);

  const kneeExerciseIds = EXERCISES.filter(({ jointsLoaded }) =>
    jointsLoaded.includes('knees'),
  ).map(({ id }) => id);
  for (const device of [first, second]) {
    const { plan, sessions } = await loadView(device);
    const items = sessions.flatMap((session) => session.items);
    expect(plan.id).toBe('2');
    expect(items.filter(({ exerciseId }) => kneeExerciseIds.includes(exerciseId))).toEqual([]);
  }
});

test('scenario 10: a device that opens days later keeps the session done', async () => {
  const [first, second] = await startTwoDevices({ seed: createSeed() });
  second.appLifecycle.setForeground(false);
  await finishSession(first, '1:1');
  second.clock.setNow(addDays(TEST_NOW, 5));

  second.appLifecycle.setForeground(true);
  await settleSync();

  expect(await listDoneIds(first)).toEqual(['1:1']);
  expect(await listDoneIds(second)).toEqual(['1:1']);
  expect((await loadView(second)).sessions).toHaveLength(28);
});

test.each([
  ['earlier', [0, 1]],
  ['later', [1, 0]],
])(
  'scenario 11: one session done twice counts once when the %s device syncs first',
  async (_name, order) => {
    const devices = await startTwoDevices({ seed: createSeed() });
    await setOnline(false, ...devices);
    await finishSession(devices[0], '1:1', '2027-01-27');
    await finishSession(devices[1], '1:1', '2027-01-28');

    await setOnline(true, ...order.map((index) => devices[index]));

    for (const device of devices) {
      const statuses = await device.database.read(async (reader) =>
        listAchievementStatuses(reader, {
          totals: await readWorkoutTotals(reader),
          weeks: await listWeekTotals(reader),
        }),
      );
      expect(await listWorkouts(device)).toHaveLength(2);
      expect(await listDoneIds(device)).toEqual(['1:1']);
      expect(statuses.filter(({ isUnlocked }) => isUnlocked)).toMatchObject([
        { code: 'first-session', unlockedAt: '2027-01-27T10:25:00.000Z' },
      ]);
    }
  },
);

describe('scenario 16', () => {
  async function startExport(device, access) {
    device.healthStore.state.access = access;
    await enableHealthExport(device.database, access);
    startHealthExport(device);
    await settleSync();
  }

  test('denying health access on B leaves A exporting', async () => {
    const [first, second] = await startTwoDevices({ seed: createSeed() });
    await startExport(first, 'granted');

    await startExport(second, 'denied');

    expect(await first.database.read(readHealthSettings)).toEqual({
      enabled: true,
      permission: 'granted',
    });
  });

  test('only the recording device exports a workout', async () => {
    const [first, second] = await startTwoDevices({ seed: createSeed() });
    await startExport(first, 'granted');
    await startExport(second, 'granted');

    await finishSession(first, '1:1');

    expect(await listWorkouts(second)).toHaveLength(1);
    expect(first.healthStore.saveCalls).toHaveLength(1);
    expect(second.healthStore.saveCalls).toEqual([]);
  });
});
