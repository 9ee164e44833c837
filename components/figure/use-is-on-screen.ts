import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { useIsForeground } from '@/hooks/use-is-foreground';
import { useIsScreenFocused } from '@/hooks/use-is-screen-focused';
import { useServices } from '@/hooks/use-services';

/** React Native has no event for a view that scrolls out of sight, so its position is polled. */
const POSITION_POLL_MS = 400;

function useIsScrolledAway(viewRef: RefObject<View | null>, isPolling: boolean): boolean {
  const { clock } = useServices();
  const [isScrolledAway, setIsScrolledAway] = useState(false);

  useEffect(() => {
    if (!isPolling) return;
    // React may commit for an unchanged state value, so only changes reach it.
    let wasScrolledAway: boolean | undefined;
    let cancelPoll = clock.setTimeout(pollPosition, POSITION_POLL_MS);
    function pollPosition(): void {
      viewRef.current?.measureInWindow((_x, y, _width, height) => {
        const isAboveWindow = y + height < 0;
        if (isAboveWindow !== wasScrolledAway) setIsScrolledAway(isAboveWindow);
        wasScrolledAway = isAboveWindow;
      });
      cancelPoll = clock.setTimeout(pollPosition, POSITION_POLL_MS);
    }
    return () => cancelPoll();
  }, [clock, viewRef, isPolling]);

  return isPolling && isScrolledAway;
}

/** False in the background, on an unfocused screen and, if `watchesScroll`, above the window. */
export function useIsOnScreen(viewRef: RefObject<View | null>, watchesScroll: boolean): boolean {
  const isFocused = useIsScreenFocused();
  const isForeground = useIsForeground();
  const isScrolledAway = useIsScrolledAway(viewRef, watchesScroll && isFocused && isForeground);
  return isFocused && isForeground && !isScrolledAway;
}
