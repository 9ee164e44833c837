import { addEventListener, configure } from '@react-native-community/netinfo';

import { createEmitter } from '@/lib/emitter';
import type { NetworkMonitor } from '@/lib/sync/network-monitor';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google address. The app contacts only its own server.
  configure({ reachabilityShouldRun: () => false });

  const changes = createEmitter<boolean>();
  let isOnline = true;
  let networkType: string | undefined;
  addEventListener((state) => {
    const previous = { isOnline, networkType: networkType ?? state.type };
    // `isConnected` is null while the system has not answered.
    isOnline = state.isConnected !== false;
    networkType = state.type;
    if (isOnline !== previous.isOnline || networkType !== previous.networkType) {
      changes.emit(isOnline);
    }
  });
  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
