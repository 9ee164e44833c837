import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HealthStoreRow } from '@/components/health/health-store-row';
import { RemindersRow } from '@/components/reminders/reminders-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useRootNavigation } from '@/hooks/use-root-navigation';

export function PlanSection(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useRootNavigation();
  return (
    <ListGroup title={t('sections.plan')}>
      <ListRow
        icon={ClipboardList}
        title={t('editQuestionnaire')}
        onPress={() => navigation.navigate('Questionnaire', { mode: 'edit' })}
      />
      <ListRow
        icon={CalendarDays}
        title={t('seePlan')}
        onPress={() => navigation.navigate('PlanPreview')}
      />
      <RemindersRow />
      <HealthStoreRow />
    </ListGroup>
  );
}
