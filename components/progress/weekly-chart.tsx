import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { createStylesHook } from '@/hooks/use-theme';
import type { ChartWeek } from '@/lib/progress/weeks';

import { WeekBar } from './week-bar';

type Props = { weeks: ChartWeek[] };

export function WeeklyChart({ weeks }: Props): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const maxMinutes = Math.max(1, ...weeks.map((week) => week.minutes));
  return (
    <View style={styles.chart}>
      <View style={styles.header}>
        <Text role="heading" variant="label">
          {t('chart.title')}
        </Text>
        {weeks.some((week) => week.lowEnergyMinutes > 0) && (
          <View aria-hidden style={styles.legend}>
            <View style={styles.swatch} />
            <Text variant="caption">{t('common:lowEnergy')}</Text>
          </View>
        )}
      </View>
      <View style={isLargeText ? styles.rows : styles.columns}>
        {weeks.map((week) => (
          <WeekBar key={week.startDate} week={week} maxMinutes={maxMinutes} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { gap: SPACING.sm, paddingVertical: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: SPACING.xxs,
    backgroundColor: colors.lowEnergy,
  },
  columns: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  rows: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
}));
