import { reloadAppAsync } from 'expo';
import { openSettings } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUi } from '@/lib/device';

/** Holds the splash screen until `hideSplashScreen`. */
export function createSystemUi(): SystemUi {
  void SplashScreen.preventAutoHideAsync();
  return {
    setColorScheme: (scheme) =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
    setBackgroundColor: setBackgroundColorAsync,
    hideSplashScreen: SplashScreen.hide,
    reloadApp: () => void reloadAppAsync(),
    openSettings,
  };
}
