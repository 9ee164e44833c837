import type { Database, Reader } from '@/db/database';
import { type DeviceValue, readDeviceValue, writeDeviceValue } from '@/db/device-values';
import { findSingleton } from '@/db/records';
import { saveGeneratedProfile } from '@/db/sync-records';
import type { DeviceLocale } from '@/lib/device';
import { readPreferences } from '@/lib/preferences';

import { DISCLAIMER_ACCEPTED_AT } from './disclaimer';

/** The user whose records the database holds. */
export type Owner = {
  userId: string;
  email: string;
  /** Whether a pull has completed. Until then, a missing record proves nothing. */
  hasPulled: boolean;
  /** Whether the server refuses the session's token. */
  isExpired: boolean;
};

export const OWNER: DeviceValue<Owner | null> = { key: 'owner', defaultValue: null };

export function readOwner(reader: Reader): Promise<Owner | null> {
  return readDeviceValue(reader, OWNER);
}

export async function markSessionExpired(database: Database): Promise<void> {
  const owner = await database.read(readOwner);
  if (!owner || owner.isExpired) return;
  await database.write((transaction) =>
    writeDeviceValue(transaction, OWNER, { ...owner, isExpired: true }),
  );
}

/** Records a complete pull. An account without a profile gets one from this device's choices. */
export async function markPulled(database: Database, deviceLocale: DeviceLocale): Promise<void> {
  const owner = await database.read(readOwner);
  if (!owner || (owner.hasPulled && !owner.isExpired)) return;
  await database.write(async (transaction) => {
    await writeDeviceValue(transaction, OWNER, { ...owner, hasPulled: true, isExpired: false });
    if (await findSingleton(transaction, 'profile')) return;
    const createdAt = transaction.getNow().toISOString();
    const acceptedAt = await readDeviceValue(transaction, DISCLAIMER_ACCEPTED_AT);
    await saveGeneratedProfile(transaction, {
      ...(await readPreferences(transaction, deviceLocale)),
      disclaimerAcceptedAt: acceptedAt ?? createdAt,
      createdAt,
    });
  });
}
