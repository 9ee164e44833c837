import { randomUUID } from 'node:crypto';

import Sqlite from 'better-sqlite3';

import { createDatabase, type Database } from '@/db/database';
import type { SqliteDriver } from '@/db/sqlite-driver';
import type { Clock } from '@/lib/device';

export type TestDriver = SqliteDriver & {
  /** While set, statements that match fail as they do on a full disk. */
  failingStatements: RegExp | null;
};

export function createTestDriver(connection = new Sqlite(':memory:')): TestDriver {
  const driver: TestDriver = {
    failingStatements: null,
    async execute(sql, parameters) {
      if (driver.failingStatements?.test(sql)) throw new Error('database or disk is full');
      const statement = connection.prepare(sql);
      if (statement.reader) return statement.raw().all(parameters) as unknown[][];
      statement.run(parameters);
      return [];
    },
  };
  return driver;
}

export function createTestDatabase(
  clock: Pick<Clock, 'getNow'>,
  driver: SqliteDriver = createTestDriver(),
): Database {
  return createDatabase(driver, { getNow: clock.getNow, createUuid: randomUUID });
}
