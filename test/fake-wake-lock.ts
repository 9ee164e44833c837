import type { WakeLock } from '@/lib/player/wake-lock';

export type FakeWakeLock = WakeLock;

export function createFakeWakeLock(): FakeWakeLock {
  return {};
}
