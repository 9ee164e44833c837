import { AppState } from 'react-native';

import type { AppLifecycle } from '@/lib/device';

// iOS reports `inactive` under Control Centre and system prompts, while the app is still visible.
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    isForeground,
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
  };
}
