import { randomUUID } from 'expo-crypto';
import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import { createDatabase, type Database } from '@/db/database';
import type { SqliteDriver } from '@/db/sqlite-driver';
import type { Clock } from '@/lib/device';

const DATABASE_NAME = 'brando.db';
const MAX_CACHED_STATEMENT_COUNT = 100;

function createSqliteDriver(prepareDirectory: () => void): SqliteDriver {
  let connection: SQLiteDatabase | undefined;
  // Each commit reruns the active queries, and a cached one needs two native calls fewer.
  const cachedStatements = new Map<string, SQLiteStatement>();

  async function openConnection(): Promise<SQLiteDatabase> {
    prepareDirectory();
    return openDatabaseAsync(DATABASE_NAME);
  }

  /** Removes the statement from the cache, so that concurrent queries never share a cursor. */
  async function acquireStatement(sql: string): Promise<SQLiteStatement> {
    connection ??= await openConnection();
    const statement = cachedStatements.get(sql);
    cachedStatements.delete(sql);
    return statement ?? connection.prepareAsync(sql);
  }

  async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    const canCache =
      !cachedStatements.has(sql) && cachedStatements.size < MAX_CACHED_STATEMENT_COUNT;
    if (canCache && sql.startsWith('select')) cachedStatements.set(sql, statement);
    else await statement.finalizeAsync();
  }

  return {
    async execute(sql, parameters) {
      const statement = await acquireStatement(sql);
      let rows: unknown[][];
      try {
        const result = await statement.executeForRawResultAsync(parameters as SQLiteBindValue[]);
        rows = await result.getAllAsync();
      } catch (error) {
        // finalizeAsync repeats the statement's failure with a less specific message.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
      await releaseStatement(sql, statement);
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
