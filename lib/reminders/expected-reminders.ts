import { addMinutes } from 'date-fns/addMinutes';

import { getTranslator } from '@/lib/i18n';
import type { Locale } from '@/lib/records';

import {
  canDeliverReminders,
  type NotificationPermission,
  type ReminderNotification,
} from './notifier';
import { areRemindersActive, getReminderChoices, type ReminderRecords } from './settings';
import { findNextOccurrence, parseTimeOfDay, type TimeOfDay } from './time';

const ID_PREFIX = 'reminder-';
/** Longer than any session. */
const SESSION_WINDOW_MINUTES = 30;

export type ReminderInputs = {
  records: ReminderRecords | null;
  permission: NotificationPermission;
  locale: Locale;
  isSessionRunning: boolean;
  now: Date;
};

export function isReminderId(id: string): boolean {
  return id.startsWith(ID_PREFIX);
}

function isDueInSessionWindow(weekday: number, time: TimeOfDay, now: Date): boolean {
  const occurrence = findNextOccurrence([weekday], time, now);
  return occurrence !== null && occurrence <= addMinutes(now, SESSION_WINDOW_MINUTES);
}

/**
 * The reminders that must be pending: one per chosen weekday, and at most one snoozed. One that is
 * due during a running session is left out, since the app cannot suppress it on a locked phone.
 */
export function listExpectedReminders({
  records,
  permission,
  locale,
  isSessionRunning,
  now,
}: ReminderInputs): ReminderNotification[] {
  if (!records || !areRemindersActive(records) || !canDeliverReminders(permission)) return [];

  // The text shows on a lock screen and repeats for weeks, so it depends on nothing but the locale.
  const t = getTranslator(locale, 'reminders');
  const content = {
    kind: 'reminder',
    title: t('notification.title'),
    body: t('notification.body'),
  } as const;

  const { weekdays, time } = getReminderChoices(records);
  const pendingWeekdays = weekdays.filter(
    (weekday) => !(isSessionRunning && isDueInSessionWindow(weekday, time, now)),
  );
  const reminders = pendingWeekdays.map((weekday): ReminderNotification => ({
    ...content,
    id: `${ID_PREFIX}weekday-${weekday}`,
    trigger: { kind: 'weekly', weekday, ...parseTimeOfDay(time) },
  }));

  const { snoozedUntilMs } = records;
  if (snoozedUntilMs !== null && snoozedUntilMs > now.getTime()) {
    const trigger = { kind: 'date', date: new Date(snoozedUntilMs) } as const;
    reminders.push({ ...content, id: `${ID_PREFIX}snoozed`, trigger });
  }
  return reminders;
}
