import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useWriteAction } from '@/hooks/use-write-action';
import type { CheckInAnswer } from '@/lib/plan/check-in';
import { retractCheckIn } from '@/lib/plan/plan-actions';

type Props = { answer: CheckInAnswer };

export function RecentAnswerCard({ answer }: Props): ReactElement {
  const { t } = useTranslation('today');
  const retract = useWriteAction(retractCheckIn);
  return (
    <Card flush>
      <ListRow
        icon={Check}
        title={t('checkIn.answered', { answer: t(`checkIn.${answer}`) })}
        description={t('checkIn.change')}
        onPress={() => retract.run()}
      />
    </Card>
  );
}
