import type { Clock } from '@/lib/device';

export type AdjustableClock = Clock & {
  /** Changes the wall clock only. The change survives a reload. */
  setNow(now: Date): void;
  /** Moves both clocks forward at once, and fires the timers that became due. */
  skip(durationMs: number): void;
  /** Holds every timer, as a suspended process does, until called with false. */
  setSuspended(isSuspended: boolean): void;
};

type Timer = { dueMs: number; callback: () => void; handle?: number };

const OFFSET_STORAGE_KEY = 'clockOffsetMs';

export function createAdjustableClock(): AdjustableClock {
  const timers = new Set<Timer>();
  let wallOffsetMs = Number(localStorage.getItem(OFFSET_STORAGE_KEY));
  let skippedMs = 0;
  let isSuspended = false;

  const getMonotonicMs = (): number => performance.now() + skippedMs;

  function setWallOffset(offsetMs: number): void {
    wallOffsetMs = offsetMs;
    localStorage.setItem(OFFSET_STORAGE_KEY, String(offsetMs));
  }

  function armTimer(timer: Timer): void {
    window.clearTimeout(timer.handle);
    if (isSuspended) return;
    timer.handle = window.setTimeout(
      () => {
        timers.delete(timer);
        timer.callback();
      },
      Math.ceil(timer.dueMs - getMonotonicMs()),
    );
  }

  return {
    getNow: () => new Date(Date.now() + wallOffsetMs),
    getMonotonicMs,
    setTimeout(callback, delayMs) {
      const timer: Timer = { dueMs: getMonotonicMs() + delayMs, callback };
      timers.add(timer);
      armTimer(timer);
      return () => {
        timers.delete(timer);
        window.clearTimeout(timer.handle);
      };
    },
    setNow: (now) => setWallOffset(now.getTime() - Date.now()),
    skip(durationMs) {
      skippedMs += durationMs;
      setWallOffset(wallOffsetMs + durationMs);
      timers.forEach(armTimer);
    },
    setSuspended(value) {
      isSuspended = value;
      timers.forEach(armTimer);
    },
  };
}
