import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonColors = { label: ColorName; fill?: ColorName; border?: ColorName };

const VARIANTS = {
  primary: { label: 'onAccent', fill: 'accent' },
  secondary: { label: 'accentText', fill: 'accentSurface', border: 'accentBorder' },
  neutral: { label: 'textPrimary', fill: 'surface', border: 'borderStrong' },
  subtle: { label: 'textPrimary', fill: 'surfaceSubtle' },
  warning: { label: 'warningText', fill: 'surface', border: 'warningBorder' },
  danger: { label: 'danger', fill: 'dangerSurface', border: 'danger' },
  text: { label: 'accentText' },
  dangerText: { label: 'danger' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { label: 'textSecondary', fill: 'surfaceSubtle' };
const HEIGHTS = { compact: SIZES.target, regular: SIZES.control, player: SIZES.playerControl };

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof HEIGHTS;
  icon?: IconGlyph;
  iconFilled?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  iconFilled,
  disabled = false,
  busy = false,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const palette: ButtonColors = disabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        size === 'compact' && styles.compact,
        {
          minHeight: HEIGHTS[size],
          backgroundColor: palette.fill ? colors[palette.fill] : 'transparent',
          borderColor: palette.border ? colors[palette.border] : 'transparent',
        },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[palette.label]} />}
      {!busy && icon && (
        <Icon glyph={icon} color={palette.label} size={SIZES.smallIcon} filled={iconFilled} />
      )}
      <Text
        variant={size === 'compact' ? 'label' : 'button'}
        color={palette.label}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  compact: { paddingHorizontal: SPACING.sm, borderRadius: RADII.input },
  label: { flexShrink: 1 },
});
