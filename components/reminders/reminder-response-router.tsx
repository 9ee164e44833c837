import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-action';
import { useOpenToday } from '@/hooks/use-open-today';
import { useIsSessionActive } from '@/hooks/use-player';
import { useReminderScheduler, useTimeFormat } from '@/hooks/use-reminders';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useServices } from '@/hooks/use-services';
import { formatTime } from '@/lib/format';
import type { ReminderResponse } from '@/lib/reminders/notifier';
import { findSessionRequest } from '@/lib/reminders/session-request';
import { snoozeReminder } from '@/lib/reminders/settings';

/** Acts on a tapped reminder. Mount it once the tabs exist: an earlier tap waits until then. */
export function ReminderResponseRouter(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { clock, database, notifier } = useServices();
  const navigation = useRootNavigation();
  const openToday = useOpenToday();
  const scheduler = useReminderScheduler();
  const isSessionActive = useIsSessionActive();
  const { uses24HourClock } = useTimeFormat();
  const [snoozedUntil, setSnoozedUntil] = useState<Date | null>(null);

  async function snooze(): Promise<void> {
    const date = await database.write(snoozeReminder);
    const { hasFailed } = await scheduler.reconcile();
    if (hasFailed) navigation.navigate('Reminders');
    else if (date) setSnoozedUntil(date);
    else openToday();
  }

  const respond = useAction(async ({ action }: ReminderResponse) => {
    setSnoozedUntil(null);
    if (action === 'snooze') return snooze();
    const request =
      action === 'open'
        ? null
        : await database.read((reader) => findSessionRequest(reader, action, clock.getNow()));
    if (openToday() && request) navigation.navigate('Player', request);
  });
  const handleResponse = useEffectEvent((response: ReminderResponse) => {
    if (!isSessionActive) respond.run(response);
  });
  useEffect(
    () => notifier.subscribeToResponses((response) => handleResponse(response)),
    [notifier],
  );

  if (!snoozedUntil) return null;
  const closeSheet = (): void => setSnoozedUntil(null);
  return (
    <Sheet
      icon={AlarmClock}
      title={t('snoozed.title')}
      message={t('snoozed.body', { time: formatTime(snoozedUntil, uses24HourClock) })}
      onClose={closeSheet}
    >
      <Button label={t('snoozed.confirm')} onPress={closeSheet} />
    </Sheet>
  );
}
