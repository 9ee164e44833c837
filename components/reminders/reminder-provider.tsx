import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { useSessionController } from '@/hooks/use-player';
import { ReminderSchedulerContext } from '@/hooks/use-reminders';
import { useServices } from '@/hooks/use-services';
import type { PlayerState } from '@/lib/player/session-controller';
import { createReminderScheduler, type SessionActivity } from '@/lib/reminders/scheduler';

type Props = { children: ReactNode };

function getSessionActivity({ status }: PlayerState): SessionActivity {
  if (status === 'idle') return 'none';
  return status === 'running' ? 'running' : 'stopped';
}

export function ReminderProvider({ children }: Props): ReactElement {
  const services = useServices();
  const [scheduler] = useState(() => createReminderScheduler(services));
  const { subscribe, getState } = useSessionController();
  const activity = useSyncExternalStore(subscribe, () => getSessionActivity(getState()));
  useEffect(() => scheduler.start(), [scheduler]);
  useEffect(() => scheduler.setSessionActivity(activity), [activity, scheduler]);
  return <ReminderSchedulerContext value={scheduler}>{children}</ReminderSchedulerContext>;
}
