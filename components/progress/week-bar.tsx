import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsTablet } from '@/hooks/use-is-tablet';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { usePreferences } from '@/hooks/use-preferences';
import { createStylesHook } from '@/hooks/use-theme';
import { parseLocalDate } from '@/lib/dates';
import { formatDate } from '@/lib/format';
import type { ChartWeek } from '@/lib/progress/weeks';

type Props = { week: ChartWeek; maxMinutes: number };

const MAX_BAR_HEIGHT = { phone: 68, tablet: 140 };
const BAR_WIDTH = 34;
const SEGMENT_GAP = 2;

/** A column of the chart, or a row with large text. */
export function WeekBar({ week, maxMinutes }: Props): ReactElement | null {
  const { t } = useTranslation(['progress', 'common']);
  const styles = useStyles();
  const { locale } = usePreferences();
  const { isLargeText } = useLayout();
  const isTablet = useIsTablet();
  const { minutes, lowEnergyMinutes, timing } = week;
  const isCurrent = timing === 'current';
  const isFuture = timing === 'future';
  if (isFuture && isLargeText) return null;

  const startDate = parseLocalDate(week.startDate);
  const caption = isCurrent ? t('chart.thisWeekShort') : formatDate(startDate, 'short', locale);
  const label = [
    isCurrent
      ? t('chart.thisWeek')
      : t('chart.weekOf', { date: formatDate(startDate, 'dayMonth', locale) }),
    t('common:minutes', { count: minutes }),
    ...(lowEnergyMinutes > 0 ? [t('chart.lowEnergyPart', { minutes: lowEnergyMinutes })] : []),
  ].join(', ');
  const fraction = minutes / maxMinutes;
  const maxHeight = MAX_BAR_HEIGHT[isTablet ? 'tablet' : 'phone'];

  const value = (
    <Text variant="footnoteStrong" tabular color={isCurrent ? 'accentText' : 'textPrimary'}>
      {isFuture ? '' : minutes}
    </Text>
  );
  const captionText = (
    <Text variant="caption" centered color={isCurrent ? 'accentText' : 'textSecondary'}>
      {caption}
    </Text>
  );
  const segments = (
    <>
      {minutes === 0 && <View style={styles.emptySegment} />}
      {minutes > lowEnergyMinutes && (
        <View style={[styles.regularSegment, { flex: minutes - lowEnergyMinutes }]} />
      )}
      {lowEnergyMinutes > 0 && (
        <View style={[styles.lowEnergySegment, { flex: lowEnergyMinutes }]} />
      )}
    </>
  );

  if (isLargeText) {
    return (
      <View accessible role="img" aria-label={label}>
        <View style={styles.rowTexts}>
          {captionText}
          {value}
        </View>
        <View style={[styles.horizontalBar, { width: `${fraction * 100}%` }]}>{segments}</View>
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={label} aria-hidden={isFuture} style={styles.column}>
      <View style={[styles.plot, { height: maxHeight + SPACING.xl }]}>
        {value}
        <View style={[styles.verticalBar, { height: fraction * maxHeight }]}>{segments}</View>
      </View>
      {captionText}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { flex: 1, gap: SPACING.xxs },
  plot: { alignItems: 'center', justifyContent: 'flex-end', gap: SEGMENT_GAP },
  verticalBar: {
    flexDirection: 'column-reverse',
    gap: SEGMENT_GAP,
    width: BAR_WIDTH,
    minHeight: SPACING.xxs,
    borderRadius: SPACING.xxs,
    borderTopLeftRadius: RADII.tag,
    borderTopRightRadius: RADII.tag,
    overflow: 'hidden',
  },
  rowTexts: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  horizontalBar: {
    flexDirection: 'row',
    gap: SEGMENT_GAP,
    height: SPACING.md,
    minWidth: SPACING.xxs,
    borderRadius: SPACING.xxs,
    overflow: 'hidden',
  },
  emptySegment: { flex: 1, backgroundColor: colors.border },
  regularSegment: { backgroundColor: colors.accentGraphic },
  lowEnergySegment: { backgroundColor: colors.lowEnergy },
}));
