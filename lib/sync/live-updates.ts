import type { Unsubscribe } from '@/lib/device';
import type { Services } from '@/lib/services';

import { getBackoffDelayMs } from './backoff';

/** After two missed heartbeats, the connection counts as lost. */
const HEARTBEAT_TIMEOUT_MS = 75_000;

/**
 * Keeps the change stream open, and calls `requestSync` for each change. It also does so when the
 * stream opens, for changes made before, and when it closes, which is how a session ends.
 */
export function startLiveUpdates(
  { api, clock }: Pick<Services, 'api' | 'clock'>,
  token: string,
  requestSync: () => void,
): Unsubscribe {
  let isStopped = false;
  let failureCount = 0;
  let connection: AbortController;
  let cancelTimer = (): void => undefined;

  function setTimer(callback: () => void, delayMs: number): void {
    cancelTimer();
    if (!isStopped) cancelTimer = clock.setTimeout(callback, delayMs);
  }

  async function readStream(): Promise<void> {
    connection = new AbortController();
    const resetTimeout = (): void => setTimer(() => connection.abort(), HEARTBEAT_TIMEOUT_MS);
    let heartbeatCount = 0;

    function onHeartbeat(): void {
      resetTimeout();
      heartbeatCount += 1;
      if (heartbeatCount === 1) requestSync();
      // Only a lasting connection resets the backoff: a proxy may close each one at once.
      else failureCount = 0;
    }

    resetTimeout();
    // Polling covers a failed stream, and reports the failures that matter.
    await api
      .streamChanges(token, connection.signal, { onHeartbeat, onChange: requestSync })
      .catch(() => undefined);
    if (isStopped) return;
    if (heartbeatCount > 0) requestSync();
    failureCount += 1;
    setTimer(() => void readStream(), getBackoffDelayMs(failureCount));
  }

  void readStream();
  return () => {
    isStopped = true;
    cancelTimer();
    connection.abort();
  };
}
