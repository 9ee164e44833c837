import { useWindowDimensions } from 'react-native';

import {
  LARGE_TEXT_SCALE,
  NARROW_LAYOUT_WIDTH,
  WIDE_LAYOUT_WIDTH,
} from '@/constants/design-tokens';

export type Layout = {
  width: number;
  height: number;
  /** A tablet in landscape: sidebar and two columns. */
  isWide: boolean;
  isNarrow: boolean;
  isLandscape: boolean;
  /** Columns stack and figures shrink. */
  isLargeText: boolean;
};

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    isWide: width >= WIDE_LAYOUT_WIDTH,
    isNarrow: width < NARROW_LAYOUT_WIDTH,
    isLandscape: width > height,
    isLargeText: fontScale > LARGE_TEXT_SCALE,
  };
}
