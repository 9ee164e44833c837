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
import { Text } from '@/components/ui/text';
import { UnsavedChangesSheet } from '@/components/ui/unsaved-changes-sheet';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useReminderForm } from '@/hooks/use-reminder-form';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useTimePicker } from '@/hooks/use-time-picker';
import { havePlanDaysChanged, type ReminderRecords } from '@/lib/reminders/settings';
import type { TimeOfDay } from '@/lib/reminders/time';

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
  const closeScreen = (): void => navigation.goBack();
  const form = useReminderForm(records, closeScreen);
  const { choices, editChoices, save } = form;
  const setTime = (time: TimeOfDay): void => editChoices({ time });
  const timePicker = useTimePicker(choices.time, setTime);

  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(form.isDirty && !save.isPending, ({ data }) => setBlockedAction(data.action));

  const savedMessage = form.isSavedWithProblem ? t('saved') : undefined;
  useAnnouncement(savedMessage);

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={
        <>
          {savedMessage && <Text centered>{savedMessage}</Text>}
          <Button
            label={savedMessage ? t('common:done') : t('common:save')}
            busy={save.isPending}
            onPress={savedMessage ? closeScreen : save.run}
          />
        </>
      }
    >
      <DeliveryBanner isEnabled={records.settings?.enabled === true} />
      {havePlanDaysChanged(records) && !form.areWeekdaysEdited && (
        <PlanDaysBanner planWeekdays={records.planWeekdays} />
      )}
      <ListGroup>
        <ListRow
          title={t('remindMe')}
          checked={choices.enabled}
          onPress={() => editChoices({ enabled: !choices.enabled })}
        />
      </ListGroup>

      <HeadingRow title={t('days')} />
      <WeekdayChips
        weekdays={choices.weekdays}
        onChange={(weekdays) => editChoices({ weekdays })}
      />
      <FieldError message={form.isValid ? undefined : t('noDays')} />

      <HeadingRow title={t('time')} />
      <TimeCard time={choices.time} onPress={timePicker.open} />
      <NextReminderLine choices={choices} records={records} />

      {timePicker.isInlineOpen && !blockedAction && (
        <Sheet title={t('timeTitle')} onClose={timePicker.closeInline}>
          <InlineTimePicker
            time={choices.time}
            onChange={setTime}
            onClose={timePicker.closeInline}
          />
        </Sheet>
      )}
      {blockedAction && (
        <UnsavedChangesSheet
          message={t('unsaved')}
          onSave={save.run}
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
