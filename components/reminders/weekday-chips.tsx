import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { usePreferences } from '@/hooks/use-preferences';
import { WEEKDAYS } from '@/lib/dates';
import { capitalize, formatWeekday } from '@/lib/format';
import { toggleChoice } from '@/lib/questionnaire/steps';

type Props = { weekdays: number[]; onChange: (weekdays: number[]) => void };

/** In order of preference. */
const COLUMN_COUNTS = [7, 4, 3];
/** The widest short weekday name at a font scale of 1. */
const LABEL_WIDTH = 40;
/** A chip's tick and border, and its cell's padding. */
const RESERVED_CELL_WIDTH = 32;

function getColumnCount(windowWidth: number, fontScale: number): number {
  const gridWidth = Math.min(windowWidth, SIZES.formWidth) - 2 * (SPACING.lg - SPACING.xxs);
  const cellWidth = LABEL_WIDTH * fontScale + RESERVED_CELL_WIDTH;
  return COLUMN_COUNTS.find((count) => count * cellWidth <= gridWidth) ?? 2;
}

export function WeekdayChips({ weekdays, onChange }: Props): ReactElement {
  const { locale } = usePreferences();
  const { width, fontScale } = useWindowDimensions();
  // Rounded down, so that a rounding error cannot wrap a row's last chip.
  const cellPercentage = Math.floor(10_000 / getColumnCount(width, fontScale)) / 100;

  return (
    <View style={styles.grid}>
      {WEEKDAYS.map((weekday) => (
        <View key={weekday} style={[styles.cell, { width: `${cellPercentage}%` }]}>
          <Chip
            label={capitalize(formatWeekday(weekday, 'shortWeekday', locale))}
            accessibilityLabel={capitalize(formatWeekday(weekday, 'weekday', locale))}
            selected={weekdays.includes(weekday)}
            onPress={() => onChange(toggleChoice<number>(WEEKDAYS, weekdays, weekday))}
            style={styles.chip}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xxs },
  cell: { padding: SPACING.xxs },
  chip: { minHeight: SIZES.control, paddingHorizontal: 0, borderRadius: RADII.button },
});
