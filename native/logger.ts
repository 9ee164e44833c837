import type { Logger } from '@/lib/device';

/** Writes to the device's log only. Nothing leaves the device. */
export function createLogger(): Logger {
  return {
    logError(message, error) {
      // A failed query's own message lists its parameters, which can be health answers.
      const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
      console.error(`${message}: ${String(cause)}`);
    },
  };
}
