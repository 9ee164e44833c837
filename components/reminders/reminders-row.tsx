import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useReminderRecords, useReminderStatus, useTimeFormat } from '@/hooks/use-reminders';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { formatSchedule } from '@/lib/reminders/descriptions';
import { findReminderProblem } from '@/lib/reminders/problem';
import {
  areRemindersActive,
  getReminderChoices,
  havePlanDaysChanged,
} from '@/lib/reminders/settings';

export function RemindersRow(): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useRootNavigation();
  const { data: records } = useReminderRecords();
  const status = useReminderStatus();
  const timeFormat = useTimeFormat();
  const problem = records && areRemindersActive(records) && findReminderProblem(status, true);

  function formatValue(style: 'weekday' | 'shortWeekday'): string | undefined {
    if (!records) return undefined;
    const choices = getReminderChoices(records);
    if (!choices.enabled) return t('row.off');
    return records.isPlanPaused ? t('row.paused') : formatSchedule(choices, style, timeFormat);
  }

  function getDescription(): string | undefined {
    if (problem) return t(`problems.${problem}.title`);
    return records && havePlanDaysChanged(records) ? t('row.planDaysChanged') : undefined;
  }

  const description = getDescription();
  return (
    <ListRow
      icon={problem ? BellOff : Bell}
      tone={problem ? 'warning' : 'accent'}
      title={t('title')}
      value={formatValue('shortWeekday')}
      description={description}
      accessibilityLabel={[t('title'), formatValue('weekday'), description]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
