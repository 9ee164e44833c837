import type { TextVariant } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';

export type PlayerLayout = {
  /** The figure is beside the panel, not above it. */
  isSideBySide: boolean;
  /** The instruction is beside the ring, under it, or in a scrolling area for large text. */
  arrangement: 'row' | 'column' | 'scroll';
  /** A phone without room for the full-size ring. */
  isCompact: boolean;
  isTablet: boolean;
  ringSize: number;
  titleVariant: TextVariant;
};

const TABLET_MIN_SIDE = 600;
const REGULAR_MIN_SIZES = {
  portrait: { width: 375, height: 700 },
  landscape: { width: 840, height: 380 },
};
const RING_SIZES = { compact: 116, phone: 168, tablet: 260 };
/** In a tablet's side panel, the ring takes this share of the window's height. */
const COLUMN_RING_SHARE = 0.37;

export function usePlayerLayout(): PlayerLayout {
  const { width, height, isLandscape, isLargeText } = useLayout();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const minSize = REGULAR_MIN_SIZES[isLandscape ? 'landscape' : 'portrait'];
  const isCompact = !isTablet && (width < minSize.width || height < minSize.height);
  const common = { isSideBySide: isLandscape, isCompact, isTablet };

  if (isLargeText) {
    const ringSize = isTablet ? RING_SIZES.phone : RING_SIZES.compact;
    const titleVariant = isTablet ? 'title' : isCompact ? 'tag' : 'heading';
    return { ...common, arrangement: 'scroll', ringSize, titleVariant };
  }
  if (isTablet) {
    return isLandscape
      ? {
          ...common,
          arrangement: 'column',
          ringSize: Math.round(height * COLUMN_RING_SHARE),
          titleVariant: 'largeTitle',
        }
      : { ...common, arrangement: 'row', ringSize: RING_SIZES.tablet, titleVariant: 'largeTitle' };
  }
  return {
    ...common,
    arrangement: 'row',
    ringSize: isCompact ? RING_SIZES.compact : RING_SIZES.phone,
    titleVariant: isCompact || isLandscape ? 'heading' : 'title',
  };
}
