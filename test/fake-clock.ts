import type { Clock } from '@/lib/device';

type Timer = { dueMs: number; callback: () => void };

export type FakeClock = Clock & {
  /** Moves time forward, firing each timer when it is due and settling promises after it. */
  advance(durationMs: number): Promise<void>;
  /** Moves time forward in a suspended process: overdue timers fire at the next `advance`. */
  suspend(durationMs: number): void;
  /** Changes the wall clock only. */
  setNow(now: Date): void;
};

function settlePromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createFakeClock(start: Date): FakeClock {
  const timers = new Set<Timer>();
  let monotonicMs = 0;
  let wallOffsetMs = start.getTime();

  function findNextTimer(limitMs: number): Timer | undefined {
    const dueTimers = [...timers].filter((timer) => timer.dueMs <= limitMs);
    return dueTimers.sort((first, second) => first.dueMs - second.dueMs)[0];
  }

  return {
    getNow: () => new Date(wallOffsetMs + monotonicMs),
    getMonotonicMs: () => monotonicMs,
    setTimeout(callback, delayMs) {
      const timer = { dueMs: monotonicMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advance(durationMs) {
      const endMs = monotonicMs + durationMs;
      await settlePromises();
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        monotonicMs = Math.max(monotonicMs, timer.dueMs);
        timer.callback();
        await settlePromises();
      }
      monotonicMs = endMs;
    },
    suspend(durationMs) {
      monotonicMs += durationMs;
    },
    setNow(now) {
      wallOffsetMs = now.getTime() - monotonicMs;
    },
  };
}
