import { and, eq, type SQL } from 'drizzle-orm';

import type { Reader, Transaction } from './database';
import { type DeviceValue, readDeviceValue } from './device-values';
import {
  convertDataToColumns,
  convertRowToData,
  RECORD_TABLES,
  type RecordData,
  type RecordTable,
  type RecordType,
} from './record-tables';

export type StoredRecord<Type extends RecordType> = RecordData[Type] & { id: string };
type SingletonType = 'profile' | 'questionnaire' | 'reminderSettings' | 'healthSettings';
type ListOptions = { where?: SQL; orderBy?: SQL[]; limit?: number };

const SINGLETON_ID = 'me';

/** Server time minus device time, which corrects `updatedAt` for a wrong device clock. */
export const SERVER_OFFSET_MS: DeviceValue<number> = { key: 'serverOffsetMs', defaultValue: 0 };

/** Lists the records of `type`, without tombstones. */
export async function listRecords<Type extends RecordType>(
  reader: Reader,
  type: Type,
  { where, orderBy = [], limit = -1 }: ListOptions = {},
): Promise<StoredRecord<Type>[]> {
  const table: RecordTable = RECORD_TABLES[type];
  const rows = await reader
    .select()
    .from(table)
    .where(and(eq(table.deleted, false), where))
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map((row) => ({ ...convertRowToData(type, row), id: row.id }));
}

export async function findRecord<Type extends RecordType>(
  reader: Reader,
  type: Type,
  id: string,
): Promise<StoredRecord<Type> | null> {
  const [record] = await listRecords(reader, type, { where: eq(RECORD_TABLES[type].id, id) });
  return record ?? null;
}

export async function findSingleton<Type extends SingletonType>(
  reader: Reader,
  type: Type,
): Promise<RecordData[Type] | null> {
  const table: RecordTable = RECORD_TABLES[type];
  const [row] = await reader.select().from(table).where(eq(table.id, SINGLETON_ID));
  return row ? convertRowToData(type, row) : null;
}

/** 16 hexadecimal digits. */
function createWriteId(transaction: Transaction): string {
  return transaction.createUuid().replaceAll('-', '').slice(-16);
}

async function writeRow(
  transaction: Transaction,
  type: RecordType,
  id: string,
  columns: Record<string, unknown>,
): Promise<void> {
  const table: RecordTable = RECORD_TABLES[type];
  const [previous] = await transaction
    .select({ updatedAt: table.updatedAt, deleted: table.deleted })
    .from(table)
    .where(eq(table.id, id));
  // Tombstones are permanent.
  if (previous?.deleted) return;

  const serverOffsetMs = await readDeviceValue(transaction, SERVER_OFFSET_MS);
  const serverNowMs = transaction.getNow().getTime() + serverOffsetMs;
  const row = {
    ...columns,
    id,
    updatedAt: Math.max(serverNowMs, (previous?.updatedAt ?? 0) + 1),
    writeId: createWriteId(transaction),
    dirty: true,
  };
  await transaction.insert(table).values(row).onConflictDoUpdate({ target: table.id, set: row });
}

/** Inserts or replaces a whole record and marks it for upload. */
export function saveRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  record: StoredRecord<Type>,
): Promise<void> {
  return writeRow(transaction, type, record.id, convertDataToColumns(type, record));
}

export function saveSingleton<Type extends SingletonType>(
  transaction: Transaction,
  type: Type,
  data: RecordData[Type],
): Promise<void> {
  return writeRow(transaction, type, SINGLETON_ID, convertDataToColumns(type, data));
}

/** Replaces the workout with a tombstone. No other record type can be deleted. */
export function deleteWorkout(transaction: Transaction, id: string): Promise<void> {
  const columns = { ...convertDataToColumns('workout', {}), deleted: true, unknownFields: null };
  return writeRow(transaction, 'workout', id, columns);
}
