import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { HeadingRow } from '@/components/ui/heading-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Sheet } from '@/components/ui/sheet';
import { useReminderForm } from '@/hooks/use-reminder-form';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useTimePicker } from '@/hooks/use-time-picker';
import { findReminderProblem } from '@/lib/reminders/problem';
import { havePlanDaysChanged, type ReminderRecords } from '@/lib/reminders/settings';

import { DeliveryBanner } from './delivery-banner';
import { InlineTimePicker } from './inline-time-picker';
import { NextReminderLine } from './next-reminder-line';
import { PlanDaysBanner } from './plan-days-banner';
import { TimeCard } from './time-card';
import { WeekdayChips } from './weekday-chips';

type Props = { records: ReminderRecords };

export function ReminderEditor({ records }: Props): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const navigation = useRootNavigation();
  const form = useReminderForm(records, ({ enabled }, status) => {
    // The screen stays open to explain why the saved reminders will not arrive.
    if (!enabled || !findReminderProblem(status, enabled)) navigation.goBack();
  });
  const { choices, save } = form;
  const timePicker = useTimePicker(choices.time, form.setTime);

  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(form.isDirty && !save.isPending, ({ data }) => setBlockedAction(data.action));
  const keepEditing = (): void => setBlockedAction(null);

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={<Button label={t('common:save')} busy={save.isPending} onPress={save.run} />}
    >
      <DeliveryBanner isEnabled={records.settings?.enabled === true} />
      {havePlanDaysChanged(records) && !form.areWeekdaysEdited && (
        <PlanDaysBanner planWeekdays={records.planWeekdays} />
      )}
      <ListGroup>
        <ListRow
          title={t('remindMe')}
          checked={choices.enabled}
          onPress={() => form.setEnabled(!choices.enabled)}
        />
      </ListGroup>

      <HeadingRow title={t('days')} />
      <WeekdayChips weekdays={choices.weekdays} onChange={form.setWeekdays} />
      <FieldError message={form.hasWeekdaysError ? t('noDays') : undefined} />

      <HeadingRow title={t('time')} />
      <TimeCard time={choices.time} onPress={timePicker.open} />
      <NextReminderLine choices={choices} records={records} />

      {timePicker.isInlineOpen && !blockedAction && (
        <Sheet title={t('timeTitle')} onClose={timePicker.closeInline}>
          <InlineTimePicker
            time={choices.time}
            onChange={form.setTime}
            onClose={timePicker.closeInline}
          />
        </Sheet>
      )}
      {blockedAction && (
        <Sheet title={t('unsaved.title')} message={t('unsaved.body')} onClose={keepEditing}>
          <Button
            label={t('common:save')}
            onPress={() => {
              keepEditing();
              save.run();
            }}
          />
          <Button
            variant="neutral"
            label={t('unsaved.discard')}
            onPress={() => navigation.dispatch(blockedAction)}
          />
          <Button variant="text" label={t('unsaved.keepEditing')} onPress={keepEditing} />
        </Sheet>
      )}
    </Screen>
  );
}
