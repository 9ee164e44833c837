import Feather from 'lucide-react-native/icons/feather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useWriteAction } from '@/hooks/use-write-action';
import { chooseLowEnergy } from '@/lib/plan/plan-actions';
import type { TodaySession } from '@/lib/plan/today-session';

type Props = Pick<TodaySession, 'lowEnergy' | 'lowEnergySuggestion'>;

export function LowEnergyRow({ lowEnergy, lowEnergySuggestion }: Props): ReactElement {
  const { t } = useTranslation('today');
  const choose = useWriteAction(chooseLowEnergy);
  return (
    <Card flush tinted={lowEnergy}>
      <ListRow
        icon={Feather}
        tone={lowEnergy ? 'surface' : 'lowEnergy'}
        title={t('lowEnergy.title')}
        description={t(
          lowEnergySuggestion
            ? `lowEnergy.suggestions.${lowEnergySuggestion}`
            : 'lowEnergy.description',
        )}
        checked={lowEnergy}
        onPress={() => choose.run(!lowEnergy)}
      />
    </Card>
  );
}
