import { saveRecord } from '@/db/records';
import { queueHealthExport, startHealthExport } from '@/lib/health/export';
import type { HealthWorkout } from '@/lib/health/health-store';
import { enableHealthExport, readHealthSettings } from '@/lib/health/settings';
import {
  type AccountDevice,
  listWorkouts,
  settleSync,
  startTwoDevices,
  writeAndSync,
} from '@/test/account-devices';
import { createSeed, createWorkout } from '@/test/fixtures';

async function answerPrompt(device: AccountDevice, answer: 'granted' | 'denied') {
  device.healthStore.state.promptAnswer = answer;
  await enableHealthExport(device.database, await device.healthStore.requestPermission());
  await settleSync();
}

function recordWorkout(device: AccountDevice) {
  const workout = createWorkout('2027-01-28');
  return writeAndSync(device, async (transaction) => {
    await saveRecord(transaction, 'workout', workout);
    await queueHealthExport(transaction, workout.id);
  });
}

test('termination after the write, a restart and a sync to a tablet leave one health record', async () => {
  const [phone, tablet] = await startTwoDevices({ seed: createSeed() });
  await answerPrompt(phone, 'granted');
  await answerPrompt(tablet, 'granted');
  startHealthExport(tablet);
  const terminatedStore = {
    ...phone.healthStore,
    // The store receives the workout, and the process never learns the result.
    saveWorkout: (workout: HealthWorkout) =>
      phone.healthStore.saveWorkout(workout).then(() => new Promise<void>(() => {})),
  };
  const terminate = startHealthExport({ ...phone, healthStore: terminatedStore });
  await recordWorkout(phone);
  terminate();

  startHealthExport(phone);
  await settleSync();

  expect(phone.healthStore.saveCalls.map(({ version }) => version)).toEqual([1, 2]);
  expect(phone.healthStore.listWorkouts()).toHaveLength(1);
  expect(await listWorkouts(tablet)).toHaveLength(1);
  expect(tablet.healthStore.saveCalls).toEqual([]);
});

test('a denial on the tablet leaves the phone exporting, once per workout of its own', async () => {
  const [phone, tablet] = await startTwoDevices({ seed: createSeed() });
  startHealthExport(phone);
  startHealthExport(tablet);
  await answerPrompt(phone, 'granted');

  await answerPrompt(tablet, 'denied');
  await recordWorkout(phone);
  await recordWorkout(tablet);

  expect(await phone.database.read(readHealthSettings)).toEqual({
    enabled: true,
    permission: 'granted',
  });
  expect(await tablet.database.read(readHealthSettings)).toEqual({
    enabled: true,
    permission: 'denied',
  });
  expect(await listWorkouts(phone)).toHaveLength(2);
  expect(phone.healthStore.saveCalls).toHaveLength(1);
  expect(tablet.healthStore.saveCalls).toEqual([]);
});

test('sign-out discards a workout that is still waiting for export', async () => {
  const [phone] = await startTwoDevices({ seed: createSeed() });
  await answerPrompt(phone, 'granted');
  await recordWorkout(phone);

  await phone.account.signOut();
  startHealthExport(phone);
  await settleSync();

  expect(phone.healthStore.saveCalls).toEqual([]);
});
