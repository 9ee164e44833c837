import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { DayState } from '@/lib/plan/plan-view';
import { isOutdated } from '@/lib/player/checkpoint';
import { isLongEnoughToSave, type Session } from '@/lib/player/session';
import { roundToMinutes } from '@/lib/progress/minutes';

type Props = { session: Session; day: DayState };

export function InterruptedCard({ session, day }: Props): ReactElement {
  const { t } = useTranslation(['player', 'today']);
  const count = roundToMinutes(session.activeMs / 1000);
  const isSaveable = isLongEnoughToSave(session);
  return (
    <Card flush>
      {isOutdated(session, day) ? (
        <ListRow
          icon={CalendarCheck}
          title={t('today:outdated.title')}
          description={t(isSaveable ? 'today:outdated.message' : 'today:outdated.shortMessage')}
        />
      ) : (
        <ListRow
          icon={RotateCcw}
          title={t('interrupted.title')}
          description={
            isSaveable ? t('interrupted.message', { count }) : t('interrupted.shortMessage')
          }
        />
      )}
    </Card>
  );
}
