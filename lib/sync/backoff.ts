const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each consecutive failure. The jitter spreads out clients after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const limitMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.round(limitMs * (0.5 + Math.random() / 2));
}
