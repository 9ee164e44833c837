import { ApiError } from '@/api/api-error';
import type { Services } from '@/lib/services';

import { getBackoffDelayMs } from './backoff';

const POLL_INTERVAL_MS = 30_000;

export type Scheduler = {
  /** Runs a cycle, unless a retry is already scheduled. */
  requestCycle(): void;
  /** Runs a cycle and resets the backoff. */
  restart(): void;
  stop(): void;
};

/**
 * Runs one `runCycle` at a time. Requests during a cycle cause one more. While `canPoll` holds, the
 * next cycle follows after the poll interval, or after a backoff delay if `runCycle` rejected.
 */
export function createScheduler(
  { clock }: Pick<Services, 'clock'>,
  runCycle: () => Promise<void>,
  canPoll: () => boolean,
): Scheduler {
  let isRunning = false;
  let isStopped = false;
  let isRequested = false;
  let failureCount = 0;
  let cancelTimer: (() => void) | undefined;

  function clearTimer(): void {
    cancelTimer?.();
    cancelTimer = undefined;
  }

  /** Returns the delay before the next cycle. */
  async function attemptCycle(): Promise<number> {
    try {
      await runCycle();
      failureCount = 0;
      return POLL_INTERVAL_MS;
    } catch (error) {
      failureCount += 1;
      const retryAfterSec = error instanceof ApiError ? error.details.retryAfterSec : undefined;
      // A request made during the cycle must not shorten the server's delay.
      if (retryAfterSec) isRequested = false;
      return Math.max(getBackoffDelayMs(failureCount), (retryAfterSec ?? 0) * 1000);
    }
  }

  async function runCycles(): Promise<void> {
    isRequested = true;
    if (isRunning || isStopped) return;
    clearTimer();
    isRunning = true;
    let delayMs = POLL_INTERVAL_MS;
    while (isRequested && !isStopped) {
      isRequested = false;
      delayMs = await attemptCycle();
    }
    isRunning = false;
    if (isStopped || !canPoll()) return;
    cancelTimer = clock.setTimeout(() => {
      clearTimer();
      if (canPoll()) void runCycles();
    }, delayMs);
  }

  return {
    requestCycle() {
      const isBackingOff = failureCount > 0 && cancelTimer !== undefined;
      if (!isBackingOff) void runCycles();
    },
    restart() {
      failureCount = 0;
      void runCycles();
    },
    stop() {
      isStopped = true;
      clearTimer();
    },
  };
}
