import type { SystemUi } from '@/lib/device';

export type FakeSystemUi = SystemUi & {
  state: {
    colorScheme: string;
    backgroundColor: string;
    isSplashVisible: boolean;
    openSettingsCount: number;
    reloadCount: number;
  };
};

export function createFakeSystemUi(): FakeSystemUi {
  const state = {
    colorScheme: 'system',
    backgroundColor: '',
    isSplashVisible: true,
    openSettingsCount: 0,
    reloadCount: 0,
  };
  return {
    state,
    setColorScheme(scheme) {
      state.colorScheme = scheme;
    },
    async setBackgroundColor(color) {
      state.backgroundColor = color;
    },
    hideSplashScreen() {
      state.isSplashVisible = false;
    },
    reloadApp() {
      state.reloadCount += 1;
    },
    async openSettings() {
      state.openSettingsCount += 1;
    },
  };
}
