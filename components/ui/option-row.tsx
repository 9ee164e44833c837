import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { createStylesHook } from '@/hooks/use-theme';

import { SelectionMark } from './selection-mark';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  /** A checkbox has its mark first; a radio has it last. */
  kind: 'checkbox' | 'radio';
  label: string;
  selected: boolean;
  onPress: () => void;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function OptionRow({
  kind,
  label,
  selected,
  onPress,
  description,
  leading,
  trailing,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const mark = <SelectionMark kind={kind} selected={selected} />;
  return (
    <Touchable
      accessibilityRole={kind}
      aria-checked={selected}
      aria-label={description ? `${label}, ${description}` : label}
      onPress={onPress}
      style={[styles.row, style, selected && styles.selected]}
    >
      {kind === 'checkbox' && mark}
      {leading}
      <View style={styles.texts}>
        <Text variant="label">{label}</Text>
        {description !== undefined && <Text variant="footnote">{description}</Text>}
      </View>
      {trailing}
      {kind === 'radio' && mark}
      {selected && <View style={styles.outline} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentSurface },
  // An overlay, so that the thicker border does not move the content.
  outline: {
    position: 'absolute',
    inset: -1,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderColor: colors.accentGraphic,
    pointerEvents: 'none',
  },
  texts: { flex: 1 },
}));
