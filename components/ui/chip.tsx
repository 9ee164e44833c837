import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { createStylesHook } from '@/hooks/use-theme';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'button';
  /** Drawn after the label, in place of the tick. */
  trailingIcon?: IconGlyph;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  selected,
  onPress,
  role = 'checkbox',
  trailingIcon,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onAccent' : 'textPrimary';
  const hasTick = selected && !trailingIcon;
  return (
    <Touchable
      accessibilityRole={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, style]}
    >
      <View style={[styles.content, !hasTick && !trailingIcon && styles.withoutIcon]}>
        {hasTick && <Icon glyph={Check} color={color} size={SIZES.tinyIcon} strokeWidth={2.5} />}
        <Text variant="label" color={color} centered style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon glyph={trailingIcon} color={color} size={SIZES.tinyIcon} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs, maxWidth: '100%' },
  // Reserves the tick's width, so that selection does not resize the chip.
  withoutIcon: { paddingHorizontal: (SIZES.tinyIcon + SPACING.xxs) / 2 },
  label: { flexShrink: 1 },
}));
