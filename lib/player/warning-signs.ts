import { type DeviceValue, readDeviceValue, writeDeviceValue } from '@/db/device-values';
import { listRecords } from '@/db/records';
import type { Reader, Transaction } from '@/lib/database';

const HAS_READ_WARNING_SIGNS: DeviceValue<boolean> = {
  key: 'hasReadWarningSigns',
  defaultValue: false,
};

/** An account with a workout has read them on some device. */
export async function hasReadWarningSigns(reader: Reader): Promise<boolean> {
  if (await readDeviceValue(reader, HAS_READ_WARNING_SIGNS)) return true;
  return (await listRecords(reader, 'workout', { limit: 1 })).length > 0;
}

export function markWarningSignsRead(transaction: Transaction): Promise<void> {
  return writeDeviceValue(transaction, HAS_READ_WARNING_SIGNS, true);
}
