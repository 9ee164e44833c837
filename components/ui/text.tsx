import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import {
  type ColorName,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '@/constants/design-tokens';
import { useTheme } from '@/hooks/use-theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Equal-width digits, for timers and counters. */
  tabular?: boolean;
};

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'textBody',
  footnote: 'textSecondary',
  caption: 'textSecondary',
};

export function Text({
  variant = 'body',
  color,
  centered,
  tabular,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'countdown' ? 1 : MAX_FONT_SCALE}
      {...props}
      style={[
        variantStyles[variant],
        { color: colors[color ?? DEFAULT_COLORS[variant] ?? 'textPrimary'] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_STYLES);
const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
