import { useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { useServices } from '@/hooks/use-services';

export const REPEAT_INTERVAL_MS = 500;
const REPEAT_RADIUS = 24;

/** The last accepted press on any control. */
let lastPress = { timeMs: -Infinity, pageX: 0, pageY: 0 };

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
 * Wraps `handler` so that a press within `REPEAT_INTERVAL_MS` and `REPEAT_RADIUS` of the last one is
 * ignored, also when another control has replaced the first. A press without coordinates, as from
 * a keyboard, always passes.
 */
export function useSamePointGuard(handler: () => void): (event?: GestureResponderEvent) => void {
  const { clock } = useServices();
  return (event) => {
    const { pageX = NaN, pageY = NaN } = event?.nativeEvent ?? {};
    const timeMs = clock.getMonotonicMs();
    const distance = Math.hypot(pageX - lastPress.pageX, pageY - lastPress.pageY);
    if (timeMs - lastPress.timeMs < REPEAT_INTERVAL_MS && distance < REPEAT_RADIUS) return;
    lastPress = { timeMs, pageX, pageY };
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
