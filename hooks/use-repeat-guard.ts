import { useRef } from 'react';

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
