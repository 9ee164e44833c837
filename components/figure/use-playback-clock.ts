import { useCallback, useEffect } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { advanceClock, alignClock, type PlaybackClock } from '@/lib/figure/playback-clock';

type PlaybackOptions = {
  running: boolean;
  isOnScreen: boolean;
  initialMs: number;
  /** When given, the clock realigns to every new value. */
  sessionElapsedMs?: number;
};

/**
 * Shorter display frames are merged, so that a 120 Hz display draws the figure at 60 Hz. Android
 * redraws the whole SVG in software for every change.
 */
const MIN_STEP_MS = 10;

/** A clock that display frames advance on the UI thread, while it is running and on screen. */
export function usePlaybackClock({
  running,
  isOnScreen,
  initialMs,
  sessionElapsedMs,
}: PlaybackOptions): SharedValue<PlaybackClock> {
  const clock = useSharedValue({ elapsedMs: initialMs, driftMs: 0 });
  const pendingMs = useSharedValue(0);

  const handleFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const stepMs = pendingMs.get() + (timeSincePreviousFrame ?? 0);
      const isStepDue = stepMs >= MIN_STEP_MS;
      pendingMs.set(isStepDue ? 0 : stepMs);
      if (isStepDue) clock.set(advanceClock(clock.get(), stepMs));
    },
    [clock, pendingMs],
  );
  const frameCallback = useFrameCallback(handleFrame, false);

  useEffect(() => {
    frameCallback.setActive(running && isOnScreen);
  }, [frameCallback, running, isOnScreen]);

  useEffect(() => {
    if (sessionElapsedMs === undefined || !isOnScreen) return;
    scheduleOnUI(() => {
      'worklet';
      clock.set(alignClock(clock.get(), sessionElapsedMs));
    });
  }, [clock, sessionElapsedMs, isOnScreen]);

  return clock;
}
