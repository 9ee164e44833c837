import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { createStylesHook } from '@/hooks/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

type Props<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  return (
    <View role="tablist" style={[styles.track, !isLargeText && styles.horizontal]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isLargeText && styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <Text variant="label" color={isSelected ? 'textPrimary' : 'textSecondary'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    padding: SPACING.xxs,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceSubtle,
  },
  horizontal: { flexDirection: 'row' },
  segment: {
    minHeight: SIZES.target,
    justifyContent: 'center',
    padding: SPACING.xxs,
    borderRadius: RADII.button - SPACING.xxs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  equalWidth: { flex: 1 },
  selected: { borderColor: colors.borderStrong, backgroundColor: colors.surface },
}));
