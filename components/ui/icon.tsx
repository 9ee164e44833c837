import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, SIZES } from '@/constants/design-tokens';
import { useTheme } from '@/hooks/use-theme';

export type IconGlyph = LucideIcon;

type Props = {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
  filled?: boolean;
  strokeWidth?: number;
};

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  glyph: Glyph,
  color = 'textPrimary',
  size = SIZES.icon,
  filled,
  strokeWidth = 2,
}: Props): ReactElement {
  const value = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Glyph color={value} fill={filled ? value : 'none'} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
