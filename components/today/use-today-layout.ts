import { SHORT_LAYOUT_HEIGHT } from '@/constants/design-tokens';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { useLayout } from '@/hooks/use-layout';

type TodayLayoutFlags = {
  /** True in either orientation. */
  isTablet: boolean;
  isPhoneLandscape: boolean;
  /** A small phone, or any phone in landscape. */
  isShortPhone: boolean;
};

export function useTodayLayout(): TodayLayoutFlags {
  const { height, isLandscape } = useLayout();
  const isTablet = useIsTablet();
  return {
    isTablet,
    isPhoneLandscape: !isTablet && isLandscape,
    isShortPhone: !isTablet && height < SHORT_LAYOUT_HEIGHT,
  };
}
