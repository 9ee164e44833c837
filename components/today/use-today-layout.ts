import { SHORT_LAYOUT_HEIGHT, SIZES } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';

type TodayLayoutFlags = {
  /** True in either orientation. */
  isTablet: boolean;
  isPhoneLandscape: boolean;
  /** A small phone, or any phone in landscape. */
  isShortPhone: boolean;
};

export function useTodayLayout(): TodayLayoutFlags {
  const { width, height, isLandscape } = useLayout();
  const isTablet = Math.min(width, height) > SIZES.formWidth;
  return {
    isTablet,
    isPhoneLandscape: !isTablet && isLandscape,
    isShortPhone: !isTablet && height < SHORT_LAYOUT_HEIGHT,
  };
}
