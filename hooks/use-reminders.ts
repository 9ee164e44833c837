import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use, useSyncExternalStore } from 'react';

import type { TimeFormat } from '@/lib/reminders/descriptions';
import type { ReminderScheduler, ReminderStatus } from '@/lib/reminders/scheduler';
import {
  loadReminderRecords,
  type ReminderChoices,
  type ReminderRecords,
  saveReminderChoices,
} from '@/lib/reminders/settings';

import { useDatabaseQuery } from './use-database-query';
import { usePreferences } from './use-preferences';
import { useServices } from './use-services';

export const ReminderSchedulerContext = createContext<ReminderScheduler | null>(null);

export function useReminderScheduler(): ReminderScheduler {
  const scheduler = use(ReminderSchedulerContext);
  if (!scheduler) throw new Error('useReminderScheduler requires a ReminderProvider');
  return scheduler;
}

export function useReminderStatus(): ReminderStatus {
  const scheduler = useReminderScheduler();
  return useSyncExternalStore(scheduler.subscribe, scheduler.getStatus);
}

export function useReminderRecords(): UseQueryResult<ReminderRecords | null> {
  return useDatabaseQuery(['reminderRecords'], loadReminderRecords);
}

export function useTimeFormat(): TimeFormat {
  const { deviceLocale } = useServices();
  return { locale: usePreferences().locale, uses24HourClock: deviceLocale.uses24HourClock() };
}

/** Stores the choices first, so that they are kept whatever the answer to the system's prompt. */
export function useApplyReminderChoices(): (
  choices: Partial<ReminderChoices>,
) => Promise<ReminderStatus> {
  const { database, notifier } = useServices();
  const scheduler = useReminderScheduler();
  return async (choices) => {
    await database.write((transaction) => saveReminderChoices(transaction, choices));
    if (choices.enabled && (await notifier.getPermission()) === 'undetermined') {
      await notifier.requestPermission();
    }
    return scheduler.reconcileReminders();
  };
}
