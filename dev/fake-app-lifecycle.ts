import type { AppLifecycle } from '@/lib/device';
import { createEmitter } from '@/lib/emitter';

export type FakeAppLifecycle = AppLifecycle & { setForeground(isForeground: boolean): void };

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<boolean>();
  let currentValue = true;
  return {
    isForeground: () => currentValue,
    subscribe: changes.subscribe,
    setForeground(isForeground) {
      currentValue = isForeground;
      changes.emit(isForeground);
    },
  };
}
