import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useIsSessionActive } from '@/hooks/use-player';
import { ReminderSchedulerContext } from '@/hooks/use-reminders';
import { useServices } from '@/hooks/use-services';
import { createReminderScheduler } from '@/lib/reminders/scheduler';

type Props = { children: ReactNode };

export function ReminderProvider({ children }: Props): ReactElement {
  const services = useServices();
  const [scheduler] = useState(() => createReminderScheduler(services));
  const isSessionActive = useIsSessionActive();
  useEffect(() => scheduler.start(), [scheduler]);
  useEffect(() => scheduler.setSessionRunning(isSessionActive), [isSessionActive, scheduler]);
  return <ReminderSchedulerContext value={scheduler}>{children}</ReminderSchedulerContext>;
}
