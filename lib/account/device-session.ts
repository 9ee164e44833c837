import type { Session } from '@/api/api-client';
import { clearAllTables } from '@/db/clear-tables';
import type { Transaction } from '@/db/database';
import { readDeviceValue, writeDeviceValue } from '@/db/device-values';
import { markAllDirty } from '@/db/sync-records';
import type { DeviceLocale } from '@/lib/device';
import { GUEST_PREFERENCES, readPreferences } from '@/lib/preferences';
import type { Services } from '@/lib/services';
import { SYNC_CURSOR } from '@/lib/sync/pull';

import { PENDING_CHALLENGE } from './challenges';
import { DISCLAIMER_ACCEPTED_AT } from './disclaimer';
import { OWNER, type Owner, readOwner } from './owner';

type SessionServices = Pick<
  Services,
  'database' | 'deviceLocale' | 'logger' | 'notifier' | 'tokenStore'
>;

export type AdoptionOptions = {
  /** Moves the previous owner's records to the session's user, where the default removes them. */
  transfersRecords?: boolean;
};

/** Keeps only the language and theme, so that the next screen is still readable. */
async function clearDatabase(transaction: Transaction, deviceLocale: DeviceLocale): Promise<void> {
  const { locale, theme } = await readPreferences(transaction, deviceLocale);
  await clearAllTables(transaction);
  await writeDeviceValue(transaction, GUEST_PREFERENCES, { locale, theme });
}

/** The database alone decides who is signed in, so a failure here is only logged. */
async function clearTokenAndNotifications(services: SessionServices): Promise<void> {
  const { logger, notifier, tokenStore } = services;
  const logFailure = (error: unknown): void => logger.logError('Clearing the device failed', error);
  await tokenStore.deleteToken().catch(logFailure);
  await notifier.cancelAll().catch(logFailure);
}

/** Removes the user from this device. The widget follows the database. */
export async function clearDevice(services: SessionServices): Promise<void> {
  await services.database.write((transaction) => clearDatabase(transaction, services.deviceLocale));
  await clearTokenAndNotifications(services);
}

/** Keeps the accepted disclaimer too, because the user has just passed it. */
async function removePreviousUser(services: SessionServices): Promise<void> {
  await services.database.write(async (transaction) => {
    const acceptedAt = await readDeviceValue(transaction, DISCLAIMER_ACCEPTED_AT);
    await clearDatabase(transaction, services.deviceLocale);
    await writeDeviceValue(transaction, DISCLAIMER_ACCEPTED_AT, acceptedAt);
  });
  await clearTokenAndNotifications(services);
}

/** A server restored from a backup ends all sessions, and regains its newer records this way. */
async function prepareFullSync(transaction: Transaction, owner: Owner): Promise<void> {
  await writeDeviceValue(transaction, OWNER, owner);
  await writeDeviceValue(transaction, SYNC_CURSOR, null);
  await markAllDirty(transaction);
}

/**
 * Makes `session` this device's session. The rows are removed or prepared before the token is
 * stored, so that no interruption leaves a working token with rows in the wrong state.
 */
export async function adoptSession(
  services: SessionServices,
  { token, userId, email }: Session,
  { transfersRecords = false }: AdoptionOptions = {},
): Promise<void> {
  const { database, tokenStore } = services;
  const owner = await database.read(readOwner);
  const keepsRecords = owner !== null && (owner.userId === userId || transfersRecords);
  if (keepsRecords) {
    await database.write((transaction) => prepareFullSync(transaction, { ...owner, userId }));
  } else {
    await removePreviousUser(services);
  }

  await tokenStore.writeToken(token);
  await database.write(async (transaction) => {
    const hasPulled = keepsRecords && owner.hasPulled;
    await writeDeviceValue(transaction, OWNER, { userId, email, hasPulled, isExpired: false });
    await writeDeviceValue(transaction, PENDING_CHALLENGE, null);
  });
}
