import type { Clock } from '@/lib/device';

export function createClock(): Clock {
  return {
    getNow: () => new Date(),
    getMonotonicMs: () => performance.now(),
    setTimeout(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
