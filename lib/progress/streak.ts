import type { PlanPauses, WeekTotals } from '@/db/progress';
import { addLocalDays, type LocalDate } from '@/lib/dates';

import { getWeekIndex } from './weeks';

/** The weeks with a paused day. A pause that was never ended lasts until the next plan. */
export function getPausedWeekIndexes(plans: PlanPauses[], today: LocalDate): Set<number> {
  const weekIndexes = new Set<number>();
  plans.forEach(({ pauseIntervals }, planIndex) => {
    for (const { startDate, endDate } of pauseIntervals) {
      const resumeDate = endDate ?? plans[planIndex + 1]?.createdOn;
      const lastIndex = getWeekIndex(resumeDate ? addLocalDays(resumeDate, -1) : today);
      for (let index = getWeekIndex(startDate); index <= lastIndex; index += 1) {
        weekIndexes.add(index);
      }
    }
  });
  return weekIndexes;
}

/** Consecutive weeks with a workout. An empty week is skipped if it is paused or not over yet. */
export function countStreakWeeks(
  weeks: WeekTotals[],
  plans: PlanPauses[],
  today: LocalDate,
): number {
  const activeIndexes = new Set(weeks.map((week) => week.weekIndex));
  const pausedIndexes = getPausedWeekIndexes(plans, today);
  const currentIndex = getWeekIndex(today);
  let weekCount = activeIndexes.has(currentIndex) ? 1 : 0;
  for (
    let index = currentIndex - 1;
    activeIndexes.has(index) || pausedIndexes.has(index);
    index -= 1
  ) {
    if (activeIndexes.has(index)) weekCount += 1;
  }
  return weekCount;
}
