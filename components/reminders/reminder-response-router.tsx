import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { useAction } from '@/hooks/use-action';
import { useOpenToday } from '@/hooks/use-open-today';
import { useIsSessionActive } from '@/hooks/use-player';
import { useReminderScheduler } from '@/hooks/use-reminders';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useServices } from '@/hooks/use-services';
import type { ReminderResponse } from '@/lib/reminders/notifier';
import { findReminderProblem } from '@/lib/reminders/problem';
import { findSessionRequest } from '@/lib/reminders/session-request';
import { snoozeReminder } from '@/lib/reminders/settings';

import { SnoozeBanner } from './snooze-banner';

/** Acts on a tapped reminder. Mount it once the tabs exist: an earlier tap waits until then. */
export function ReminderResponseRouter(): ReactElement | null {
  const { clock, database, notifier } = useServices();
  const navigation = useRootNavigation();
  const openToday = useOpenToday();
  const scheduler = useReminderScheduler();
  const isSessionActive = useIsSessionActive();
  const [snoozedUntil, setSnoozedUntil] = useState<Date | null>(null);

  async function scheduleSnooze(): Promise<void> {
    const date = await database.write(snoozeReminder);
    if (!date) openToday();
    else if (findReminderProblem(await scheduler.reconcileReminders(), true))
      navigation.navigate('Reminders');
    else setSnoozedUntil(date);
  }

  const routeResponse = useAction(async ({ action }: ReminderResponse) => {
    setSnoozedUntil(null);
    if (action === 'snooze') return scheduleSnooze();
    const request =
      action === 'open'
        ? null
        : await database.read((reader) => findSessionRequest(reader, action, clock.getNow()));
    if (openToday() && request) navigation.navigate('Player', request);
  });
  const handleResponse = useEffectEvent((response: ReminderResponse) => {
    if (!isSessionActive) routeResponse.run(response);
  });
  useEffect(
    () => notifier.subscribeToResponses((response) => handleResponse(response)),
    [notifier],
  );

  if (snoozedUntil && isSessionActive) setSnoozedUntil(null);
  if (!snoozedUntil) return null;
  return <SnoozeBanner snoozedUntil={snoozedUntil} onClose={() => setSnoozedUntil(null)} />;
}
