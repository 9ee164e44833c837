import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';

import { BrandoDevice } from '@/modules/brando-device';

/** Keeps health answers out of iCloud backups. Android's manifest disables backup altogether. */
export function excludeDatabaseFromBackup(): void {
  if (Platform.OS === 'ios') BrandoDevice.excludeDirectoryFromBackup(defaultDatabaseDirectory);
}
