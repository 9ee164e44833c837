import { ApiError } from '@/api/api-error';
import { saveRecord } from '@/db/records';
import {
  countDirtyRecords,
  editNote,
  listServerWorkouts,
  listWorkouts,
  settleSync,
  startAccount,
  startDevice,
  startTwoDevices,
  writeAndSync,
} from '@/test/account-devices';
import { createWorkout } from '@/test/fixtures';

const validWorkout = createWorkout('2027-01-26');
const invalidWorkout = createWorkout('2027-01-27', { effort: 9 });

function saveWorkouts(device, workouts) {
  return writeAndSync(device, async (transaction) => {
    for (const workout of workouts) await saveRecord(transaction, 'workout', workout);
  });
}

async function startWithRejection() {
  const device = await startDevice();
  await saveWorkouts(device, [invalidWorkout, validWorkout]);
  return { device, pushRecords: jest.spyOn(device.api, 'pushRecords') };
}

function limitBatchSize(device, maxRecordCount) {
  const { pushRecords } = device.api;
  return jest.spyOn(device.api, 'pushRecords').mockImplementation(async (token, records) => {
    if (records.length > maxRecordCount) throw new ApiError('payload_too_large');
    return pushRecords(token, records);
  });
}

test('scenario 12: an invalid record stays on the device and the others sync', async () => {
  const { device } = await startWithRejection();

  expect(listServerWorkouts(device)).toMatchObject([{ id: validWorkout.id }]);
  expect(await listWorkouts(device)).toHaveLength(2);
  expect(device.account.syncState.getSnapshot().rejectedWriteIds).toHaveLength(1);
});

test('polls do not send a rejected record again', async () => {
  const { device, pushRecords } = await startWithRejection();

  await device.clock.advance(120_000);

  expect(pushRecords).not.toHaveBeenCalled();
});

test('an edit sends a rejected record again', async () => {
  const { device } = await startWithRejection();

  await editNote(device, invalidWorkout.id, 'without the effort');

  expect(listServerWorkouts(device)).toHaveLength(2);
});

test('a launch sends a rejected record again', async () => {
  const { device, pushRecords } = await startWithRejection();
  device.stop();

  await startAccount(device);

  expect(pushRecords).toHaveBeenCalledTimes(1);
});

test('"Sync now" sends a rejected record again', async () => {
  const { device, pushRecords } = await startWithRejection();

  device.account.syncNow();
  await settleSync();

  expect(pushRecords).toHaveBeenCalledTimes(1);
});

test('a push holds at most 100 records, and status 413 halves it', async () => {
  const device = await startDevice();
  const pushRecords = limitBatchSize(device, 50);

  await saveWorkouts(
    device,
    Array.from({ length: 120 }, () => createWorkout('2027-01-27')),
  );

  expect(pushRecords.mock.calls.map(([, records]) => records.length)).toEqual([100, 50, 50, 20]);
  expect(await countDirtyRecords(device)).toBe(0);
});

test('a single record that gets status 413 counts as rejected', async () => {
  const device = await startDevice();
  limitBatchSize(device, 0);

  await saveWorkouts(device, [validWorkout]);

  expect(device.account.syncState.getSnapshot()).toMatchObject({
    hasFailed: false,
    rejectedWriteIds: [expect.any(String)],
  });
});

test.each([
  ['280 emoji', '🙂'.repeat(280)],
  ['a NUL', 'before\u0000after'],
  ['a lone surrogate', `${'a'.repeat(279)}\ud83d`],
])(
  'a note with %s passes through both databases and can be uploaded again',
  async (_name, note) => {
    const [first, second] = await startTwoDevices();
    await saveWorkouts(first, [{ ...validWorkout, note }]);
    const [received] = await listWorkouts(second);

    await saveWorkouts(second, [{ ...received, effort: 2 }]);

    expect(listServerWorkouts(second)).toMatchObject([{ data: { effort: 2 } }]);
    expect(await listWorkouts(first)).toEqual(await listWorkouts(second));
  },
);
