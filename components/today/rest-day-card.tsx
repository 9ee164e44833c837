import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useDayNames } from '@/hooks/use-day-names';
import type { LocalDate } from '@/lib/dates';
import type { PlanView } from '@/lib/plan/plan-view';
import { hasNextSessionMoved } from '@/lib/plan/schedule';

type Props = { view: PlanView; sessionIndex: number; sessionDate: LocalDate };

export function RestDayCard({
  view: { plan, history, today },
  sessionIndex,
  sessionDate,
}: Props): ReactElement {
  const { t } = useTranslation('today');
  const dayNames = useDayNames(sessionDate, today);
  const isFirstDay = plan.createdOn === today;
  const messageKey = hasNextSessionMoved(plan, history, today) ? 'rest.moved' : 'rest.upcoming';
  return (
    <Card flush>
      <ListRow
        icon={CalendarCheck}
        title={t(isFirstDay ? 'rest.firstTitle' : 'rest.title')}
        description={
          isFirstDay
            ? t('rest.first', dayNames)
            : t(messageKey, { index: sessionIndex, ...dayNames })
        }
      />
    </Card>
  );
}
