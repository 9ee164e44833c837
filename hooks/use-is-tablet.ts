import { SIZES } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';

/** True in either orientation. A phone in landscape is wide, but not tall enough. */
export function useIsTablet(): boolean {
  const { width, height } = useLayout();
  return Math.min(width, height) > SIZES.formWidth;
}
