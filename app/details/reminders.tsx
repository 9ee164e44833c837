import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderEditor } from '@/components/reminders/reminder-editor';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useReminderRecords } from '@/hooks/use-reminders';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const query = useReminderRecords();
  if (query.data) return <ReminderEditor records={query.data} />;
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
