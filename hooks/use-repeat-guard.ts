import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { useServices } from '@/hooks/use-services';
import type { Clock } from '@/lib/device';

export const REPEAT_INTERVAL_MS = 500;
const REPEAT_RADIUS = 24;

type Press = { timeMs: number; pageX: number; pageY: number };

/** The last accepted press on any control. Times are comparable only within one clock. */
const lastPressByClock = new WeakMap<Clock, Press>();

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
    const lastPress = lastPressByClock.get(clock);
    const isRepeat =
      lastPress &&
      timeMs - lastPress.timeMs < REPEAT_INTERVAL_MS &&
      Math.hypot(pageX - lastPress.pageX, pageY - lastPress.pageY) < REPEAT_RADIUS;
    if (isRepeat) return;
    lastPressByClock.set(clock, { timeMs, pageX, pageY });
    handler();
  };
}
