import { useState } from 'react';

/** In viewports. */
const WINDOW_SIZES = { initial: 2, scrolled: 5 };

type ListWindowProps = { windowSize: number; onScroll(): void };

/**
 * Props for a tab's virtualized list. Each mounted row adds to the time that the tab takes to open,
 * so the list keeps few rows ready until it is first scrolled.
 */
export function useListWindow(): ListWindowProps {
  const [windowSize, setWindowSize] = useState(WINDOW_SIZES.initial);
  return { windowSize, onScroll: () => setWindowSize(WINDOW_SIZES.scrolled) };
}
