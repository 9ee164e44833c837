import { useCallback, useEffect } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { useIsForeground } from '@/hooks/use-is-foreground';
import { advanceClock, alignClock, type PlaybackClock } from '@/lib/figure/playback-clock';

import { useIsScreenFocused } from './use-is-screen-focused';

/**
 * A clock that display frames advance on the UI thread. It follows `sessionElapsedMs` when that is
 * given, and stops while the screen is unfocused or the app is in the background.
 */
export function usePlaybackClock(
  running: boolean,
  initialMs: number,
  sessionElapsedMs: number | undefined,
): SharedValue<PlaybackClock> {
  const clock = useSharedValue({ elapsedMs: initialMs, driftMs: 0 });
  const isFocused = useIsScreenFocused();
  const isForeground = useIsForeground();
  const isVisible = isFocused && isForeground;

  const handleFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      clock.set(advanceClock(clock.get(), timeSincePreviousFrame ?? 0));
    },
    [clock],
  );
  const frameCallback = useFrameCallback(handleFrame, false);

  useEffect(() => {
    frameCallback.setActive(running && isVisible);
  }, [frameCallback, running, isVisible]);

  useEffect(() => {
    if (sessionElapsedMs === undefined || !isVisible) return;
    scheduleOnUI(() => {
      'worklet';
      clock.set(alignClock(clock.get(), sessionElapsedMs));
    });
  }, [clock, sessionElapsedMs, isVisible]);

  return clock;
}
