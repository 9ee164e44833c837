import type { Reader, Transaction } from '@/db/database';
import { type DeviceValue, readDeviceValue, writeDeviceValue } from '@/db/device-values';
import { findSingleton, saveSingleton } from '@/db/records';
import type { Services } from '@/lib/services';

import type { HealthAccess } from './health-store';

type HealthPermission = 'unknown' | 'granted' | 'denied';

/** `enabled` is the account's choice, and syncs. `permission` belongs to this device. */
export type HealthSettings = { enabled: boolean; permission: HealthPermission };

export const HEALTH_PERMISSION: DeviceValue<HealthPermission> = {
  key: 'healthPermission',
  defaultValue: 'unknown',
};

export async function readHealthSettings(reader: Reader): Promise<HealthSettings> {
  const record = await findSingleton(reader, 'healthSettings');
  const permission = await readDeviceValue(reader, HEALTH_PERMISSION);
  return { enabled: record?.enabled ?? false, permission };
}

export function isExportActive({ enabled, permission }: HealthSettings): boolean {
  return enabled && permission === 'granted';
}

/** Turns export on if `access` allows it. A denial is stored on this device only. */
export async function enableHealthExport(
  database: Services['database'],
  access: HealthAccess,
): Promise<void> {
  if (access !== 'granted' && access !== 'denied') return;
  await database.write(async (transaction) => {
    await writeDeviceValue(transaction, HEALTH_PERMISSION, access);
    if (access === 'granted') await saveSingleton(transaction, 'healthSettings', { enabled: true });
  });
}

export function disableHealthExport(transaction: Transaction): Promise<void> {
  return saveSingleton(transaction, 'healthSettings', { enabled: false });
}
