import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { components } from '@/api/openapi';

import type { Reader, Transaction } from './database';
import {
  convertDataToColumns,
  convertRowToData,
  RECORD_TABLES,
  RECORD_TYPES,
  type RecordData,
  type RecordTable,
  type RecordType,
} from './record-tables';
import { saveSingleton } from './records';

type SyncRecord = components['schemas']['SyncRecord'];

/** One write of one record. */
export type RecordVersion = { type: RecordType; writeId: string };

export async function listDirtyVersions(reader: Reader): Promise<RecordVersion[]> {
  // One statement, because this runs after every commit. The literal 1 selects the partial index.
  const selects = RECORD_TYPES.map((type) => {
    const table: RecordTable = RECORD_TABLES[type];
    return sql`select ${type}, ${table.writeId} from ${table} where ${table.dirty} = 1`;
  });
  const rows = await reader.values<[RecordType, string]>(sql.join(selects, sql` union all `));
  return rows.map(([type, writeId]) => ({ type, writeId }));
}

/**
 * A text column returns a lone surrogate as up to three replacement characters, which can take a
 * note over the server's length limit.
 */
function collapseReplacementCharacters(data: object): object {
  return Object.fromEntries(
    Object.entries(data).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.replace(/\uFFFD+/g, '\uFFFD') : value,
    ]),
  );
}

/** Records in the wire format: those that await upload, or all but the tombstones. */
export async function listSyncRecords(
  reader: Reader,
  selection: 'dirty' | 'existing',
): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  for (const type of RECORD_TYPES) {
    const table: RecordTable = RECORD_TABLES[type];
    const filter = selection === 'dirty' ? sql`${table.dirty} = 1` : eq(table.deleted, false);
    for (const row of await reader.select().from(table).where(filter)) {
      const { id, updatedAt, writeId, deleted, unknownFields } = row;
      const data = {
        ...unknownFields,
        ...collapseReplacementCharacters(convertRowToData(type, row)),
      };
      records.push({ type, id, updatedAt, writeId, deleted, data } as SyncRecord);
    }
  }
  return records;
}

function convertRecordToRow({ type, data, ...syncFields }: SyncRecord): Record<string, unknown> {
  const columns = convertDataToColumns(type, data);
  const unknownEntries = Object.entries(data).filter(([name]) => !Object.hasOwn(columns, name));
  const unknownFields = unknownEntries.length > 0 ? Object.fromEntries(unknownEntries) : null;
  return { ...syncFields, ...columns, dirty: false, unknownFields };
}

/**
 * The rows are bound as one JSON parameter, so that a page costs one statement per table. `->>` yields
 * 0 or 1 for a boolean and JSON text for an object, as the columns store them.
 */
async function mergeRows(
  transaction: Transaction,
  table: RecordTable,
  rows: Record<string, unknown>[],
): Promise<void> {
  const columnNames = Object.keys(getTableColumns(table));
  const valueArrays = rows.map((row) => columnNames.map((name) => row[name]));
  const values = sql.raw(columnNames.map((_name, index) => `value ->> ${index}`).join(', '));
  const excludedColumns = columnNames.map((name) => [
    name,
    sql`excluded.${sql.identifier(toSnakeCase(name))}`,
  ]);
  await transaction
    .insert(table)
    // Without a WHERE clause, SQLite would parse ON CONFLICT as a join constraint.
    .select(sql`select ${values} from json_each(${JSON.stringify(valueArrays)}) where true`)
    .onConflictDoUpdate({
      target: table.id,
      set: Object.fromEntries(excludedColumns),
      setWhere: sql`(excluded.deleted, excluded.updated_at, excluded.write_id)
        >= (${table.deleted}, ${table.updatedAt}, ${table.writeId})`,
    });
}

/**
 * Stores each record that equals or supersedes the local one. Skips what only a newer release
 * writes: other record types, and tombstones of anything but a workout.
 */
export async function mergeRecords(transaction: Transaction, records: SyncRecord[]): Promise<void> {
  for (const type of RECORD_TYPES) {
    const rows = records
      .filter((record) => record.type === type && (type === 'workout' || !record.deleted))
      .map(convertRecordToRow);
    if (rows.length > 0) await mergeRows(transaction, RECORD_TABLES[type], rows);
  }
}

/** A row that was edited after its upload has another `writeId`, and stays dirty. */
export async function markAcknowledged(
  transaction: Transaction,
  versions: RecordVersion[],
): Promise<void> {
  for (const type of new Set(versions.map((version) => version.type))) {
    const table: RecordTable = RECORD_TABLES[type];
    const writeIds = versions.flatMap((version) => (version.type === type ? version.writeId : []));
    const acknowledgedIds = sql`(select value from json_each(${JSON.stringify(writeIds)}))`;
    await transaction
      .update(table)
      .set({ dirty: false })
      .where(and(sql`${table.dirty} = 1`, inArray(table.writeId, acknowledgedIds)));
  }
}

export async function markAllDirty(transaction: Transaction): Promise<void> {
  for (const table of Object.values(RECORD_TABLES)) {
    await transaction.update(table).set({ dirty: true });
  }
}

/** With `updatedAt` 0, a generated profile loses to any edit from another device. */
export async function saveGeneratedProfile(
  transaction: Transaction,
  profile: RecordData['profile'],
): Promise<void> {
  await saveSingleton(transaction, 'profile', profile);
  await transaction.update(RECORD_TABLES.profile).set({ updatedAt: 0 });
}
