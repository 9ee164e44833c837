import type { Clock } from '@/lib/device';
import { BrandoDevice } from '@/modules/brando-device';

export function createClock(): Clock {
  return {
    getNow: () => new Date(),
    // performance.now() stops while the device sleeps.
    getMonotonicMs: () => BrandoDevice.getElapsedRealtimeMs(),
    setTimeout(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
