import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { applyMigrations } from './migrate';
import { createSerialQueue } from './serial-queue';
import type { SqliteDriver } from './sqlite-driver';

type WriteContext = { getNow(): Date; createUuid(): string };

export type WriteOptions = {
  /** Skips the listeners, for a frequent write that no active query or reconciler reads. */
  isSilent?: boolean;
};

export type Reader = SqliteRemoteDatabase;
export type Transaction = Reader & WriteContext;

/**
 * Calls run one at a time. Inside a callback, use its argument: awaiting another `read` or `write`
 * there deadlocks.
 */
export type Database = {
  read<Result>(query: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Runs one transaction, which rolls back if `mutation` rejects. */
  write<Result>(
    mutation: (transaction: Transaction) => Promise<Result>,
    options?: WriteOptions,
  ): Promise<Result>;
  /** Calls `listener` after each commit. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
};

export function createDatabase(driver: SqliteDriver, writeContext: WriteContext): Database {
  const enqueue = createSerialQueue();
  const listeners = new Set<() => void>();
  const orm = drizzle(
    async (sql, parameters, method) => {
      const rows = await driver.execute(sql, parameters);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
  const transaction: Transaction = Object.assign(orm, writeContext);

  async function runInTransaction<Result>(task: () => Promise<Result>): Promise<Result> {
    await driver.execute('BEGIN IMMEDIATE', []);
    try {
      const result = await task();
      await driver.execute('COMMIT', []);
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk, and ROLLBACK then fails. Keep the first error.
      await driver.execute('ROLLBACK', []).catch(() => undefined);
      throw error;
    }
  }

  let isOpen = false;
  /** The first task applies pending migrations. If they fail, the next task tries again. */
  function enqueueWhenOpen<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      if (!isOpen) {
        await driver.execute('PRAGMA foreign_keys = ON', []);
        // Overwrites deleted content, so that a deleted account leaves no answers in free pages.
        await driver.execute('PRAGMA secure_delete = ON', []);
        await runInTransaction(() => applyMigrations(driver));
        isOpen = true;
      }
      return task();
    });
  }

  return {
    read: (query) => enqueueWhenOpen(() => query(orm)),
    async write(mutation, { isSilent = false } = {}) {
      const result = await enqueueWhenOpen(() => runInTransaction(() => mutation(transaction)));
      if (!isSilent) listeners.forEach((listener) => listener());
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
