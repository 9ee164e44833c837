import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { isLongEnoughToSave, type Session } from '@/lib/player/session';
import { roundToMinutes } from '@/lib/progress/minutes';

type Props = { session: Session };

export function InterruptedCard({ session }: Props): ReactElement {
  const { t } = useTranslation('player');
  const count = roundToMinutes(session.activeMs / 1000);
  return (
    <Card flush>
      <ListRow
        icon={RotateCcw}
        title={t('interrupted.title')}
        description={
          isLongEnoughToSave(session)
            ? t('interrupted.message', { count })
            : t('interrupted.shortMessage')
        }
      />
    </Card>
  );
}
