import { writeDeviceValue } from '@/db/device-values';
import { deleteWorkout, findRecord, saveRecord, SERVER_OFFSET_MS } from '@/db/records';
import { workouts } from '@/db/schema';
import { createFakeClock } from '@/test/fake-clock';
import { createWorkout, TEST_NOW } from '@/test/fixtures';
import { createTestDatabase } from '@/test/test-database';

const workout = createWorkout('2027-01-28', { note: 'Fine', exerciseIds: ['bridge'] });
let clock, database;

const saveWorkout = (record) =>
  database.write((transaction) => saveRecord(transaction, 'workout', record));
const findWorkout = () => database.read((reader) => findRecord(reader, 'workout', workout.id));
const readRow = () => database.read((reader) => reader.select().from(workouts).get());

beforeEach(async () => {
  clock = createFakeClock(TEST_NOW);
  database = createTestDatabase(clock);
  await saveWorkout(workout);
});

test('a record reads back as it was saved', async () => {
  expect(await findWorkout()).toStrictEqual(workout);
});

test('saving without an optional field removes it', async () => {
  await saveWorkout({ ...workout, note: undefined });

  expect(await findWorkout()).not.toHaveProperty('note');
});

test('a saved record is dirty', async () => {
  expect(await readRow()).toMatchObject({ dirty: true, updatedAt: TEST_NOW.getTime() });
});

test('updatedAt increases when the clock moves back', async () => {
  clock.setNow(new Date('2020-01-01'));

  await saveWorkout(workout);

  expect((await readRow()).updatedAt).toBe(TEST_NOW.getTime() + 1);
});

test('updatedAt includes the server offset', async () => {
  await database.write((transaction) => writeDeviceValue(transaction, SERVER_OFFSET_MS, 5000));

  await saveWorkout(workout);

  expect((await readRow()).updatedAt).toBe(TEST_NOW.getTime() + 5000);
});

test('deleting a workout erases its data', async () => {
  await database.write((transaction) => deleteWorkout(transaction, workout.id));

  expect(await readRow()).toMatchObject({
    deleted: true,
    dirty: true,
    note: null,
    startedAt: null,
  });
});

test('a save does not restore a deleted workout', async () => {
  await database.write((transaction) => deleteWorkout(transaction, workout.id));

  await saveWorkout(workout);

  expect(await findWorkout()).toBeNull();
});
