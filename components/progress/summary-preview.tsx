import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { usePreferences } from '@/hooks/use-preferences';
import type { Summary } from '@/lib/progress/summary';
import { formatSummaryPeriod } from '@/lib/progress/summary-document';

type Props = { summary: Summary };

export function SummaryPreview({ summary }: Props): ReactElement {
  const { t } = useTranslation('progress');
  const { locale } = usePreferences();
  const totals = [
    { key: 'sessions', count: summary.period.sessionCount },
    { key: 'minutes', count: summary.period.minutes },
    { key: 'lowEnergyDays', count: summary.period.lowEnergyDayCount },
  ] as const;
  return (
    <Card flush>
      <StatRow
        tinted
        stats={totals.map(({ key, count }) => ({
          value: String(count),
          label: t(`totals.${key}`, { count }),
        }))}
      />
      <Text variant="footnote" centered style={styles.period}>
        {formatSummaryPeriod(summary, locale)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ period: { padding: SPACING.sm } });
