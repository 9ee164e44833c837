import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/lib/device';

export function createDeviceLocale(): DeviceLocale {
  return {
    getLocale() {
      const languageCodes = getLocales().map((locale) => locale.languageCode);
      return languageCodes.find((code) => code === 'en' || code === 'pt') === 'pt' ? 'pt-PT' : 'en';
    },
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  };
}
