import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { StatRow } from '@/components/ui/stat-row';
import { SIZES } from '@/constants/design-tokens';
import { type Layout, useLayout } from '@/hooks/use-layout';
import { usePreferences } from '@/hooks/use-preferences';
import type { LocalDate } from '@/lib/dates';
import type { ProgressOverview } from '@/lib/progress/overview';
import { listChartWeeks } from '@/lib/progress/weeks';

import { WeeklyChart } from './weekly-chart';

type Props = { overview: ProgressOverview; today: LocalDate };

function getChartWeekCount({ width, isNarrow, isWide }: Layout): number {
  if (isNarrow) return 4;
  if (isWide) return 6;
  return width > SIZES.formWidth ? 8 : 5;
}

export function TotalsCard({ overview, today }: Props): ReactElement {
  const { t } = useTranslation('progress');
  const { locale, streakHidden } = usePreferences();
  const layout = useLayout();
  const totals = [
    { key: 'sessions', count: overview.sessionCount },
    { key: 'minutes', count: overview.minutes },
    { key: 'streak', count: overview.streakWeekCount },
  ] as const;
  // A streak of zero would read as a reproach.
  const isStreakShown = !streakHidden && overview.streakWeekCount > 0;
  const stats = totals
    .filter(({ key }) => key !== 'streak' || isStreakShown)
    .map(({ key, count }) => ({
      value: count.toLocaleString(locale),
      label: t(`totals.${key}`, { count }),
    }));
  return (
    <Card flush>
      <StatRow tinted stats={stats} />
      <WeeklyChart weeks={listChartWeeks(overview.weeks, today, getChartWeekCount(layout))} />
    </Card>
  );
}
