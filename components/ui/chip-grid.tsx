import type { ComponentProps, ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { SHORT_LAYOUT_HEIGHT, SPACING } from '@/constants/design-tokens';
import { type Layout, useLayout } from '@/hooks/use-layout';

import { Chip } from './chip';

type Props = { chips: ComponentProps<typeof Chip>[]; role?: 'radiogroup' };

/** One column with large text, three on a phone in landscape, and otherwise two. */
function getFlexBasis({ height, isLandscape, isLargeText }: Layout): DimensionValue {
  if (isLargeText) return '100%';
  return isLandscape && height < SHORT_LAYOUT_HEIGHT ? '30%' : '45%';
}

export function ChipGrid({ chips, role }: Props): ReactElement {
  const flexBasis = getFlexBasis(useLayout());
  return (
    <View role={role} style={styles.grid}>
      {chips.map((chip) => (
        <Chip key={chip.label} {...chip} style={[styles.chip, { flexBasis }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  chip: { flexGrow: 1 },
});
