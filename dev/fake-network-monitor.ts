import { createEmitter } from '@/lib/emitter';
import type { NetworkMonitor } from '@/lib/sync/network-monitor';

export type FakeNetworkMonitor = NetworkMonitor & { setOnline(isOnline: boolean): void };

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const changes = createEmitter<boolean>();
  let currentValue = true;
  return {
    isOnline: () => currentValue,
    subscribe: changes.subscribe,
    setOnline(isOnline) {
      currentValue = isOnline;
      changes.emit(isOnline);
    },
  };
}
