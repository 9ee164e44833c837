import bundle from '@/drizzle/migrations';

import type { SqliteDriver } from './sqlite-driver';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';
const MIGRATIONS: string[] = Object.values(bundle.migrations);

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies the migrations after `PRAGMA user_version`. The caller supplies the transaction. */
export async function applyMigrations(driver: SqliteDriver): Promise<void> {
  const rows = await driver.execute('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion === SCHEMA_VERSION) return;
  if (storedVersion > SCHEMA_VERSION) {
    throw new Error(`Database version ${storedVersion} is newer than supported ${SCHEMA_VERSION}`);
  }
  for (const migration of MIGRATIONS.slice(storedVersion)) {
    for (const statement of migration.split(STATEMENT_SEPARATOR)) {
      await driver.execute(statement, []);
    }
  }
  await driver.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`, []);
}
