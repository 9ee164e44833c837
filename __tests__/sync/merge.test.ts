import { addYears } from 'date-fns/addYears';

import { ApiError } from '@/api/api-error';
import { readDeviceValue, writeDeviceValue } from '@/db/device-values';
import { deleteWorkout, saveRecord, saveSingleton } from '@/db/records';
import { listSyncRecords } from '@/db/sync-records';
import { SYNC_CURSOR } from '@/lib/sync/pull';
import {
  countDirtyRecords,
  createWorkoutRecord,
  editNote,
  holdNextResponse,
  listServerWorkouts,
  listWorkouts,
  pushFromOtherDevice,
  saveWorkout,
  setOnline,
  settleSync,
  startAccount,
  startDevice,
  startPollingDevice,
  startTwoDevices,
  writeAndSync,
} from '@/test/account-devices';
import { createSeed, createWorkout, TEST_NOW } from '@/test/fixtures';

const workout = createWorkout('2027-01-27');

function listAllRecords({ database }) {
  return database.read((reader) => listSyncRecords(reader, 'existing'));
}

async function listNotes(device) {
  return (await listWorkouts(device)).map(({ note }) => note);
}

test('every record type reaches a second device unchanged', async () => {
  const [first, second] = await startTwoDevices({ seed: createSeed({ doneCount: 1 }) });

  await writeAndSync(first, async (transaction) => {
    const { id: workoutId, endedAt: unlockedAt } = workout;
    const code = 'first-session';
    await saveRecord(transaction, 'achievement', {
      id: `${code}:${workoutId}`,
      code,
      workoutId,
      unlockedAt,
    });
    await saveSingleton(transaction, 'healthSettings', { enabled: true });
    await saveSingleton(transaction, 'reminderSettings', {
      enabled: false,
      weekdays: [],
      time: '08:05',
    });
  });

  expect(new Set((await listAllRecords(second)).map(({ type }) => type)).size).toBe(7);
  expect(await listAllRecords(second)).toEqual(await listAllRecords(first));
  expect(await countDirtyRecords(first)).toBe(0);
});

test.each(['123', 'true', '{"a":1}', `'); DROP TABLE workouts; --`, 'Ótimo 🙂\n"dia"'])(
  'the note %j stays text on the other device',
  async (note) => {
    const [first, second] = await startTwoDevices();

    await saveWorkout(first, { ...workout, note });

    expect(await listNotes(second)).toEqual([note]);
  },
);

test('scenario 1: a workout of yesterday, uploaded after B pulled, reaches B', async () => {
  const [first, second] = await startTwoDevices();
  await saveWorkout(second, createWorkout('2027-01-28'));

  await pushFromOtherDevice(first, [createWorkoutRecord(workout)]);

  expect(await listWorkouts(second)).toContainEqual(workout);
});

test('scenario 2: two pushes during a pull both arrive', async () => {
  const [first, second] = await startTwoDevices();
  const deliverPage = holdNextResponse(second, 'pullRecords');
  await saveWorkout(first, createWorkout('2027-01-25'));

  await saveWorkout(first, createWorkout('2027-01-26'));
  await saveWorkout(first, createWorkout('2027-01-27'));
  await deliverPage();

  expect(await listWorkouts(second)).toHaveLength(3);
});

test.each([
  ['first', [0, 1]],
  ['second', [1, 0]],
])(
  'scenario 3: at equal times the greater writeId wins when the %s device syncs first',
  async (_name, order) => {
    const devices = await startTwoDevices();
    await setOnline(false, ...devices);
    await saveWorkout(devices[0], { ...workout, note: 'first' });
    await saveWorkout(devices[1], { ...workout, note: 'second' });
    const [a, b] = await Promise.all(
      devices.map(async (device) => (await listAllRecords(device)).at(-1)),
    );

    await setOnline(true, ...order.map((index) => devices[index]));

    const winner = a.writeId > b.writeId ? a : b;
    expect(a.updatedAt).toBe(b.updatedAt);
    expect(listServerWorkouts(devices[0])).toEqual([winner]);
    for (const device of devices) expect(await listNotes(device)).toEqual([winner.data.note]);
  },
);

test('scenario 4: an edit wins over a pulled write from a clock that is a year ahead', async () => {
  const [first, second] = await startTwoDevices();
  first.clock.setNow(addYears(TEST_NOW, 1));
  await saveWorkout(first, { ...workout, note: 'from the future' });

  await editNote(second, workout.id, 'later edit');

  expect(await listNotes(first)).toEqual(['later edit']);
});

test('a wrong device clock is corrected by the server time', async () => {
  const { server } = await startDevice();
  const device = await startDevice({ server, now: addYears(TEST_NOW, -1) });

  await saveWorkout(device, workout);

  expect(listServerWorkouts(device)[0].updatedAt).toBe(TEST_NOW.getTime());
});

test('a response that waited in a suspended process does not change the clock correction', async () => {
  const { server, clock: serverClock } = await startDevice();
  const device = await startDevice({ server });
  const deliverPage = holdNextResponse(device, 'pullRecords');
  device.account.syncNow();
  await settleSync();
  device.networkMonitor.setOnline(false);
  device.clock.suspend(3_600_000);
  serverClock.suspend(3_600_000);
  await deliverPage();

  await saveWorkout(device, workout);

  expect((await listAllRecords(device)).at(-1).updatedAt).toBe(serverClock.getNow().getTime());
});

test('scenario 5: a deletion wins over a later offline edit', async () => {
  const [first, second] = await startTwoDevices();
  await saveWorkout(first, workout);
  await setOnline(false, second);
  await writeAndSync(first, (transaction) => deleteWorkout(transaction, workout.id));
  await second.clock.advance(5000);
  await editNote(second, workout.id, 'later edit');

  await setOnline(true, second);

  expect(await listWorkouts(first)).toEqual([]);
  expect(await listWorkouts(second)).toEqual([]);
  expect(listServerWorkouts(first)).toMatchObject([{ deleted: true }]);
  expect(listServerWorkouts(first)[0].data).toEqual({});
});

test('scenario 6: the retry after a lost push response changes nothing', async () => {
  const device = await startPollingDevice();
  const { pushRecords } = device.api;
  jest.spyOn(device.api, 'pushRecords').mockImplementationOnce(async (token, records) => {
    await pushRecords(token, records);
    throw new ApiError('no_response');
  });
  await saveWorkout(device, workout);
  const storedRecords = listServerWorkouts(device);
  expect(await countDirtyRecords(device)).toBe(1);

  await device.clock.advance(1000);

  expect(listServerWorkouts(device)).toEqual(storedRecords);
  expect(await countDirtyRecords(device)).toBe(0);
});

test('scenario 7: an edit during a push is uploaded next', async () => {
  const device = await startDevice();
  const deliverAcknowledgement = holdNextResponse(device, 'pushRecords');
  await saveWorkout(device, workout);

  await editNote(device, workout.id, 'edited');
  await deliverAcknowledgement();

  expect(listServerWorkouts(device)).toMatchObject([{ data: { note: 'edited' } }]);
  expect(await countDirtyRecords(device)).toBe(0);
});

test('scenario 17: fields of a newer release survive an edit', async () => {
  const device = await startDevice();
  await pushFromOtherDevice(device, [createWorkoutRecord({ ...workout, heartRate: { max: 98 } })]);

  await editNote(device, workout.id, 'edited');

  expect(listServerWorkouts(device)).toMatchObject([
    { data: { note: 'edited', heartRate: { max: 98 } } },
  ]);
});

test.each(['schemaVersion', 'knownValueCount'])(
  'an upgrade that changes %s makes the next pull start from zero',
  async (field) => {
    const device = await startDevice();
    device.stop();
    await writeAndSync(device, async (transaction) => {
      const cursor = await readDeviceValue(transaction, SYNC_CURSOR);
      await writeDeviceValue(transaction, SYNC_CURSOR, { ...cursor, [field]: cursor[field] - 1 });
    });
    const pullRecords = jest.spyOn(device.api, 'pullRecords');

    await startAccount(device);

    expect(pullRecords).toHaveBeenNthCalledWith(1, expect.any(String), 0);
  },
);

test('a page that cannot be stored is pulled again', async () => {
  const [first, second] = await startTwoDevices();
  second.driver.failingStatements = /insert into "device_values"/;
  await saveWorkout(first, workout);
  expect(await listWorkouts(second)).toEqual([]);

  second.driver.failingStatements = null;
  await second.clock.advance(1000);

  expect(await listWorkouts(second)).toEqual([workout]);
});

test('2,100 workouts arrive with one statement per page', async () => {
  const workouts = Array.from({ length: 2100 }, () => createWorkout('2027-01-27'));
  const { server } = await startDevice({ seed: { ...createSeed(), workouts } });
  const second = await startDevice({ server });
  await writeAndSync(second, (transaction) => writeDeviceValue(transaction, SYNC_CURSOR, null));
  const execute = jest.spyOn(second.driver, 'execute');

  second.account.syncNow();
  await settleSync();

  expect(await listWorkouts(second)).toHaveLength(2100);
  expect(
    execute.mock.calls.filter(([sql]) => sql.startsWith('insert into "workouts"')),
  ).toHaveLength(3);
});
