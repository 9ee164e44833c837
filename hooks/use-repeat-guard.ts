import { useRef, useState } from 'react';

import { useServices } from '@/hooks/use-services';

export const REPEAT_INTERVAL_MS = 500;

/** Wraps `handler` so that a tremor's second tap, within `REPEAT_INTERVAL_MS`, is ignored. */
export function useRepeatGuard(handler: () => void): () => void {
  const { clock } = useServices();
  const lastCallMs = useRef(-Infinity);
  return () => {
    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastCallMs.current < REPEAT_INTERVAL_MS) return;
    lastCallMs.current = nowMs;
    handler();
  };
}

/**
 * Returns a function that is true for `REPEAT_INTERVAL_MS` after mounting, since a tremor's second
 * tap lands on whatever has just opened under the finger.
 */
export function useIsSettling(): () => boolean {
  const { clock } = useServices();
  const [mountedAtMs] = useState(() => clock.getMonotonicMs());
  return () => clock.getMonotonicMs() - mountedAtMs < REPEAT_INTERVAL_MS;
}
