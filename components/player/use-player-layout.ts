import type { TextVariant } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';

export type PlayerLayout = {
  /** The figure is beside the panel, not above it. */
  isSideBySide: boolean;
  /** The instruction is beside the ring, under it, or in a scrolling area for large text. */
  arrangement: 'row' | 'column' | 'scroll';
  /** A small phone, or any phone in landscape. */
  isCompact: boolean;
  isTablet: boolean;
  ringSize: number;
  titleVariant: TextVariant;
};

const TABLET_MIN_SIDE = 600;
const COMPACT_MAX_HEIGHT = 700;
const RING_SIZES = { compact: 116, phone: 168, tablet: 260 };
/** In a tablet's side panel, the ring takes this share of the window's height. */
const COLUMN_RING_SHARE = 0.37;

export function usePlayerLayout(): PlayerLayout {
  const { width, height, isLandscape, isLargeText, isNarrow } = useLayout();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  const isCompact = !isTablet && (isNarrow || height < COMPACT_MAX_HEIGHT);
  const common = { isSideBySide: isLandscape, isCompact, isTablet };

  if (isLargeText) {
    const ringSize = isTablet ? RING_SIZES.phone : RING_SIZES.compact;
    const titleVariant = isTablet ? 'title' : isCompact ? 'label' : 'heading';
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
    titleVariant: isCompact ? 'heading' : 'title',
  };
}
