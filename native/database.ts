import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';

import { createDatabase, type Database } from '@/db/database';
import type { SqliteDriver } from '@/db/sqlite-driver';
import type { Clock } from '@/lib/device';

const DATABASE_NAME = 'brando.db';

function createSqliteDriver(prepareDirectory: () => void): SqliteDriver {
  let connection: SQLiteDatabase | undefined;

  async function openConnection(): Promise<SQLiteDatabase> {
    prepareDirectory();
    return openDatabaseAsync(DATABASE_NAME);
  }

  return {
    async execute(sql, parameters) {
      connection ??= await openConnection();
      const statement = await connection.prepareAsync(sql);
      let rows: unknown[][];
      try {
        const result = await statement.executeForRawResultAsync(parameters as SQLiteBindValue[]);
        rows = await result.getAllAsync();
      } catch (error) {
        // finalizeAsync repeats the statement's failure with a less specific message.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
      await statement.finalizeAsync();
      return rows;
    },
  };
}

/** `prepareDirectory` runs before the file is opened, so that its failure fails the first query. */
export function createDeviceDatabase(clock: Clock, prepareDirectory: () => void): Database {
  return createDatabase(createSqliteDriver(prepareDirectory), {
    getNow: clock.getNow,
    createUuid: randomUUID,
  });
}
