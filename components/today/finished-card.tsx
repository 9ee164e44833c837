import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/progress/badge';
import { StatRow } from '@/components/ui/stat-row';
import { createStylesHook } from '@/hooks/use-theme';
import { getPlanTotals } from '@/lib/plan/plan-totals';
import type { PlanView } from '@/lib/plan/plan-view';

import { StatusCard } from './status-card';
import { useTodayLayout } from './use-today-layout';

type Props = { view: PlanView };

export function FinishedCard({ view }: Props): ReactElement {
  const { t } = useTranslation('today');
  const { isShortPhone } = useTodayLayout();
  const styles = useStyles();
  const { sessionCount, minutes, weekCount } = getPlanTotals(view);
  return (
    <StatusCard
      title={t('finished.title')}
      message={t('finished.body')}
      badge={<Badge code="plan-complete" size={isShortPhone ? 'regular' : 'medium'} />}
    >
      <View style={styles.totals}>
        <StatRow
          stats={[
            { value: String(sessionCount), label: t('finished.sessions', { count: sessionCount }) },
            { value: String(minutes), label: t('finished.minutes', { count: minutes }) },
            { value: String(weekCount), label: t('finished.weeks', { count: weekCount }) },
          ]}
        />
      </View>
    </StatusCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  totals: { borderTopWidth: 1, borderTopColor: colors.border },
}));
