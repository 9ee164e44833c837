import Sqlite from 'better-sqlite3';

import { readDeviceValue, writeDeviceValue } from '@/db/device-values';
import { SCHEMA_VERSION } from '@/db/migrate';
import { createFakeClock } from '@/test/fake-clock';
import { TEST_NOW } from '@/test/fixtures';
import { createTestDatabase, createTestDriver } from '@/test/test-database';

const COUNTER = { key: 'counter', defaultValue: 0 };
const clock = createFakeClock(TEST_NOW);
const readCounter = (reader) => readDeviceValue(reader, COUNTER);

async function incrementCounter(transaction) {
  await writeDeviceValue(transaction, COUNTER, (await readCounter(transaction)) + 1);
}

async function incrementCounterAndFail(transaction) {
  await incrementCounter(transaction);
  throw new Error('expected failure');
}

test('a failed transaction rolls back', async () => {
  const database = createTestDatabase(clock);

  await expect(database.write(incrementCounterAndFail)).rejects.toThrow('expected failure');

  expect(await database.read(readCounter)).toBe(0);
});

test('concurrent transactions run one at a time', async () => {
  const database = createTestDatabase(clock);

  await Promise.all(Array.from({ length: 10 }, () => database.write(incrementCounter)));

  expect(await database.read(readCounter)).toBe(10);
});

test('subscribers are not called for a silent write', async () => {
  const database = createTestDatabase(clock);
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write(async () => undefined, { isSilent: true });

  expect(listener).not.toHaveBeenCalled();
});

test('subscribers are called for a commit, and not for a rollback', async () => {
  const database = createTestDatabase(clock);
  const listener = jest.fn();
  database.subscribe(listener);

  await Promise.allSettled([
    database.write(incrementCounter),
    database.write(incrementCounterAndFail),
  ]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a failed migration leaves the database empty', async () => {
  const connection = new Sqlite(':memory:');
  const driver = createTestDriver(connection);
  driver.failingStatements = /CREATE TABLE `workouts`/;

  await expect(createTestDatabase(clock, driver).read(readCounter)).rejects.toThrow('disk is full');

  expect(connection.prepare('SELECT name FROM sqlite_schema').all()).toEqual([]);
});

test('a database from a newer release is refused', async () => {
  const connection = new Sqlite(':memory:');
  connection.pragma(`user_version = ${SCHEMA_VERSION + 1}`);

  await expect(
    createTestDatabase(clock, createTestDriver(connection)).read(readCounter),
  ).rejects.toThrow('is newer than');
});
