import type { Reader, Transaction } from '@/db/database';
import { type DeviceValue, readDeviceValue, writeDeviceValue } from '@/db/device-values';
import { findSingleton, saveSingleton } from '@/db/records';
import type { DeviceLocale } from '@/lib/device';
import type { Profile } from '@/lib/records';

export type Preferences = Pick<Profile, 'locale' | 'theme' | 'figureAppearance' | 'streakHidden'>;

/**
 * Choices made while no profile exists. They are not a profile record, because that would
 * overwrite the account's profile at sign-in.
 */
export const GUEST_PREFERENCES: DeviceValue<Partial<Preferences>> = {
  key: 'guestPreferences',
  defaultValue: {},
};

export function getDefaultPreferences(deviceLocale: DeviceLocale): Preferences {
  return {
    locale: deviceLocale.getLocale(),
    theme: 'system',
    figureAppearance: 'medium',
    streakHidden: false,
  };
}

export async function readPreferences(
  reader: Reader,
  deviceLocale: DeviceLocale,
): Promise<Preferences> {
  const profile = await findSingleton(reader, 'profile');
  if (profile) {
    const { locale, theme, figureAppearance, streakHidden } = profile;
    return { locale, theme, figureAppearance, streakHidden };
  }
  const guestPreferences = await readDeviceValue(reader, GUEST_PREFERENCES);
  return { ...getDefaultPreferences(deviceLocale), ...guestPreferences };
}

export async function savePreferences(
  transaction: Transaction,
  changes: Partial<Preferences>,
): Promise<void> {
  const profile = await findSingleton(transaction, 'profile');
  if (profile) return saveSingleton(transaction, 'profile', { ...profile, ...changes });
  const guestPreferences = await readDeviceValue(transaction, GUEST_PREFERENCES);
  return writeDeviceValue(transaction, GUEST_PREFERENCES, { ...guestPreferences, ...changes });
}
