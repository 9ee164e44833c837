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
import { OWNER, readOwner } from './owner';

type SessionServices = Pick<
  Services,
  'database' | 'deviceLocale' | 'logger' | 'notifier' | 'tokenStore'
>;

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

/**
 * Makes `session` this device's session. Another user's rows go before the token is stored, so that
 * no interruption leaves one user's token with another's rows.
 */
export async function storeSession(
  services: SessionServices,
  { token, userId, email }: Session,
): Promise<void> {
  const { database, deviceLocale, tokenStore } = services;
  const owner = await database.read(readOwner);
  const isSameUser = owner?.userId === userId;
  if (!isSameUser) {
    await database.write(async (transaction) => {
      const acceptedAt = await readDeviceValue(transaction, DISCLAIMER_ACCEPTED_AT);
      await clearDatabase(transaction, deviceLocale);
      await writeDeviceValue(transaction, DISCLAIMER_ACCEPTED_AT, acceptedAt);
    });
    await clearTokenAndNotifications(services);
  }

  await tokenStore.writeToken(token);
  await database.write(async (transaction) => {
    const hasPulled = isSameUser && owner.hasPulled;
    await writeDeviceValue(transaction, OWNER, { userId, email, hasPulled, isExpired: false });
    await writeDeviceValue(transaction, PENDING_CHALLENGE, null);
    // A server restored from a backup ends all sessions, and regains its newer records this way.
    await writeDeviceValue(transaction, SYNC_CURSOR, null);
    await markAllDirty(transaction);
  });
}
