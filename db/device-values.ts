import { eq } from 'drizzle-orm';

import type { Reader, Transaction } from './database';
import { deviceValues } from './schema';

/** A value that stays on this device. `key` is stored data: renaming it needs a migration. */
export type DeviceValue<Value> = { key: string; defaultValue: Value };

export async function readDeviceValue<Value>(
  reader: Reader,
  { key, defaultValue }: DeviceValue<Value>,
): Promise<Value> {
  const [row] = await reader.select().from(deviceValues).where(eq(deviceValues.key, key));
  return row ? (row.value as Value) : defaultValue;
}

/** Writing null removes the row, so that the next read returns `defaultValue`. */
export async function writeDeviceValue<Value>(
  transaction: Transaction,
  { key }: DeviceValue<Value>,
  value: NoInfer<Value>,
): Promise<void> {
  if (value === null) {
    await transaction.delete(deviceValues).where(eq(deviceValues.key, key));
    return;
  }
  await transaction
    .insert(deviceValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: deviceValues.key, set: { value } });
}
