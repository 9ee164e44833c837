import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';

import { FIRST_WEEK_START, type WeekTotals } from '@/db/progress';
import { addLocalDays, type LocalDate, parseLocalDate } from '@/lib/dates';

import { roundToMinutes } from './minutes';

export type ChartWeek = {
  startDate: LocalDate;
  timing: 'past' | 'current' | 'future';
  minutes: number;
  /** The part of `minutes` that was done in low-energy mode. */
  lowEnergyMinutes: number;
};

/** The same index as `WeekTotals.weekIndex`. */
export function getWeekIndex(date: LocalDate): number {
  return differenceInCalendarISOWeeks(parseLocalDate(date), parseLocalDate(FIRST_WEEK_START));
}

export function getWeekStartDate(weekIndex: number): LocalDate {
  return addLocalDays(FIRST_WEEK_START, weekIndex * daysInWeek);
}

/** The first of the last `weekCount` weeks, and never a week before the first workout. */
export function getFirstShownWeekIndex(
  weeks: WeekTotals[],
  today: LocalDate,
  weekCount: number,
): number {
  const currentIndex = getWeekIndex(today);
  const firstActiveIndex = Math.min(weeks[0]?.weekIndex ?? currentIndex, currentIndex);
  return Math.max(firstActiveIndex, currentIndex - weekCount + 1);
}

/** Always `weekCount` weeks: a shorter history is followed by the weeks to come. */
export function listChartWeeks(
  weeks: WeekTotals[],
  today: LocalDate,
  weekCount: number,
): ChartWeek[] {
  const currentIndex = getWeekIndex(today);
  const firstIndex = getFirstShownWeekIndex(weeks, today, weekCount);
  return Array.from({ length: weekCount }, (_, offset) => {
    const weekIndex = firstIndex + offset;
    const totals = weeks.findLast((week) => week.weekIndex === weekIndex);
    const otherTiming = weekIndex < currentIndex ? 'past' : 'future';
    return {
      startDate: getWeekStartDate(weekIndex),
      timing: weekIndex === currentIndex ? 'current' : otherTiming,
      minutes: roundToMinutes(totals?.activeSec ?? 0),
      lowEnergyMinutes: roundToMinutes(totals?.lowEnergySec ?? 0),
    };
  });
}
