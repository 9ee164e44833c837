import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { formatTime } from '@/lib/format';

/** A local time as `HH:mm`. */
export type TimeOfDay = string;

/** A date without a daylight-saving change, on which every local time exists. */
const REFERENCE_DATE = new Date(2001, 0, 15);
const DAYS_TO_SAME_WEEKDAY = 7;

export function parseTimeOfDay(time: TimeOfDay): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** A time that daylight saving skips on `day` becomes the time one hour later. */
export function convertTimeToDate(time: TimeOfDay, day: Date = REFERENCE_DATE): Date {
  const { hour, minute } = parseTimeOfDay(time);
  return set(day, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
}

export function formatTimeOfDay(time: TimeOfDay, uses24HourClock: boolean): string {
  return formatTime(convertTimeToDate(time), uses24HourClock);
}

/** The first occurrence after `now`, or null if `weekdays` is empty. */
export function findNextOccurrence(weekdays: number[], time: TimeOfDay, now: Date): Date | null {
  for (let dayOffset = 0; dayOffset <= DAYS_TO_SAME_WEEKDAY; dayOffset += 1) {
    const occurrence = convertTimeToDate(time, addDays(now, dayOffset));
    if (weekdays.includes(occurrence.getDay()) && occurrence > now) return occurrence;
  }
  return null;
}
