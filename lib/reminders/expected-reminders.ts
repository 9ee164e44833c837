import { getTranslator } from '@/lib/i18n';
import type { Locale } from '@/lib/records';

import {
  canDeliverReminders,
  type NotificationPermission,
  type ReminderNotification,
} from './notifier';
import { areRemindersActive, getReminderChoices, type ReminderRecords } from './settings';
import { parseTimeOfDay } from './time';

const ID_PREFIX = 'reminder-';

export type ReminderInputs = {
  records: ReminderRecords | null;
  permission: NotificationPermission;
  locale: Locale;
  now: Date;
};

export function isReminderId(id: string): boolean {
  return id.startsWith(ID_PREFIX);
}

/** The reminders that must be pending: one per chosen weekday, and at most one snoozed. */
export function listExpectedReminders({
  records,
  permission,
  locale,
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
  const reminders = weekdays.map((weekday): ReminderNotification => ({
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
