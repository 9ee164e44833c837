import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { usePreferences } from '@/hooks/use-preferences';
import { WEEKDAYS } from '@/lib/dates';
import { capitalize, formatWeekday } from '@/lib/format';
import { toggleChoice } from '@/lib/questionnaire/steps';

type Props = { weekdays: number[]; onChange: (weekdays: number[]) => void };

export function WeekdayChips({ weekdays, onChange }: Props): ReactElement {
  const { locale } = usePreferences();
  const { isLargeText, isNarrow } = useLayout();
  const columnCount = isLargeText ? 2 : isNarrow ? 3 : 4;

  return (
    <View style={styles.grid}>
      {WEEKDAYS.map((weekday) => (
        <View key={weekday} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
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
