import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { WEEKDAYS } from '@/lib/dates';
import { capitalize, formatDate, formatList, formatTime, formatWeekday } from '@/lib/format';
import { getTranslator } from '@/lib/i18n';
import type { Locale } from '@/lib/records';

import type { ReminderChoices } from './settings';
import { findNextOccurrence, formatTimeOfDay } from './time';

export type TimeFormat = { locale: Locale; uses24HourClock: boolean };

/** "Monday and Thursday". */
export function formatWeekdayList(weekdays: number[], locale: Locale): string {
  const names = weekdays.map((weekday) => formatWeekday(weekday, 'weekday', locale));
  return formatList(names, locale);
}

/** "Mon, Thu 18:00", or with `weekday` the full names, for screen readers. */
export function formatSchedule(
  { weekdays, time }: ReminderChoices,
  style: 'weekday' | 'shortWeekday',
  { locale, uses24HourClock }: TimeFormat,
): string {
  const days =
    weekdays.length === WEEKDAYS.length
      ? getTranslator(locale, 'reminders')('everyDay')
      : weekdays.map((weekday) => formatWeekday(weekday, style, locale)).join(', ');
  return `${capitalize(days)} ${formatTimeOfDay(time, uses24HourClock)}`;
}

/** The earlier of the next weekly reminder and the snoozed one. */
export function findNextReminder(
  { weekdays, time }: ReminderChoices,
  snoozedUntilMs: number | null,
  now: Date,
): Date | null {
  const weeklyDate = findNextOccurrence(weekdays, time, now);
  if (!weeklyDate || snoozedUntilMs === null || snoozedUntilMs <= now.getTime()) return weeklyDate;
  return new Date(Math.min(snoozedUntilMs, weeklyDate.getTime()));
}

export function formatNextReminder(
  date: Date,
  now: Date,
  { locale, uses24HourClock }: TimeFormat,
): string {
  const t = getTranslator(locale, 'reminders');
  const nearDayNames = [t('next.today'), t('next.tomorrow')];
  const day = nearDayNames[differenceInCalendarDays(date, now)] ?? formatDate(date, 'full', locale);
  return t('next.sentence', { day, time: formatTime(date, uses24HourClock) });
}
