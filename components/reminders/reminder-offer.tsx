import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-now';
import { usePreferences } from '@/hooks/use-preferences';
import {
  useApplyReminderChoices,
  useReminderRecords,
  useReminderStatus,
} from '@/hooks/use-reminders';
import { useTimePicker } from '@/hooks/use-time-picker';
import { toLocalDate } from '@/lib/dates';
import { formatWeekdayList } from '@/lib/reminders/descriptions';
import { findReminderProblem } from '@/lib/reminders/problem';
import { DEFAULT_TIME, shouldOfferReminders } from '@/lib/reminders/settings';

import { InlineTimePicker } from './inline-time-picker';
import { ProblemAction } from './problem-action';
import { TimeCard } from './time-card';

/** Offers reminders on the day that a plan starts, until the user answers. For Today to host. */
export function ReminderOffer(): ReactElement | null {
  const { t } = useTranslation(['reminders', 'common']);
  const { locale } = usePreferences();
  const today = toLocalDate(useNow());
  const { data: records } = useReminderRecords();
  const status = useReminderStatus();
  const applyChoices = useApplyReminderChoices();
  const [time, setTime] = useState(DEFAULT_TIME);
  const timePicker = useTimePicker(time, setTime);
  const [isExplainingProblem, setIsExplainingProblem] = useState(false);

  const accept = useAction(async () => {
    const newStatus = await applyChoices({ enabled: true, time });
    setIsExplainingProblem(findReminderProblem(newStatus, true) !== null);
  });
  const decline = useAction(() => applyChoices({ enabled: false, time }));

  const problem = isExplainingProblem ? findReminderProblem(status, true) : null;
  // Once resolved, a later problem belongs to the Reminders screen.
  if (isExplainingProblem && !problem) setIsExplainingProblem(false);

  // Each branch returns a `Sheet`, so that one modal stays open while its content changes.
  if (!records) return null;
  if (problem) {
    const closeSheet = (): void => setIsExplainingProblem(false);
    return (
      <Sheet
        icon={BellOff}
        tone="warning"
        title={t(`problems.${problem}.title`)}
        message={t(`problems.${problem}.body`)}
        onClose={closeSheet}
      >
        <ProblemAction problem={problem} placement="sheet" />
        <Button variant="neutral" label={t('common:notNow')} onPress={closeSheet} />
      </Sheet>
    );
  }
  if (!accept.isPending && !shouldOfferReminders(records, today)) return null;
  if (timePicker.isInlineOpen) {
    return (
      <Sheet title={t('timeTitle')} onClose={timePicker.closeInline}>
        <InlineTimePicker time={time} onChange={setTime} onClose={timePicker.closeInline} />
      </Sheet>
    );
  }
  const declineOffer = (): void => {
    if (!accept.isPending) decline.run();
  };
  return (
    <Sheet
      icon={Bell}
      title={t('offer.title')}
      message={t('offer.body', { days: formatWeekdayList(records.planWeekdays, locale) })}
      onClose={declineOffer}
    >
      <TimeCard time={time} onPress={timePicker.open} />
      <Button label={t('remindMe')} busy={accept.isPending} onPress={accept.run} />
      <Button variant="neutral" label={t('common:notNow')} onPress={declineOffer} />
    </Sheet>
  );
}
