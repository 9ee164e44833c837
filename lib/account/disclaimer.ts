import type { Transaction } from '@/db/database';
import { type DeviceValue, writeDeviceValue } from '@/db/device-values';

/** When the disclaimer was accepted on this device. A new account's profile takes this time. */
export const DISCLAIMER_ACCEPTED_AT: DeviceValue<string | null> = {
  key: 'disclaimerAcceptedAt',
  defaultValue: null,
};

export function acceptDisclaimer(transaction: Transaction): Promise<void> {
  return writeDeviceValue(transaction, DISCLAIMER_ACCEPTED_AT, transaction.getNow().toISOString());
}
