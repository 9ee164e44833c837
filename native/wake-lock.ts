import type { WakeLock } from '@/lib/player/wake-lock';

export function createWakeLock(): WakeLock {
  return {};
}
