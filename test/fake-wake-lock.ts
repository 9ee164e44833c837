import type { WakeLock } from '@/lib/player/wake-lock';

export type FakeWakeLock = WakeLock & { state: { isHeld: boolean } };

export function createFakeWakeLock(): FakeWakeLock {
  const state = { isHeld: false };
  return {
    state,
    async acquire() {
      state.isHeld = true;
    },
    async release() {
      state.isHeld = false;
    },
  };
}
