import { addLocalDays, type LocalDate, parseLocalDate } from '@/lib/dates';
import type { Plan } from '@/lib/records';

import type { SessionWorkout } from './history';

function isPausedOn({ pauseIntervals }: Plan, date: LocalDate): boolean {
  return pauseIntervals.some(
    ({ startDate, endDate }) => startDate <= date && (endDate === undefined || date < endDate),
  );
}

export function isPaused({ pauseIntervals }: Plan): boolean {
  return pauseIntervals.some(({ endDate }) => endDate === undefined);
}

/** After travel to the west, the session just done can carry tomorrow's date. */
export function isDoneToday(history: SessionWorkout[], today: LocalDate): boolean {
  const tomorrow = addLocalDays(today, 1);
  return history.some(({ localDate }) => localDate === today || localDate === tomorrow);
}

function isTrainingDate(plan: Plan, date: LocalDate): boolean {
  return (
    plan.questionnaireSnapshot.weekdays.includes(parseLocalDate(date).getDay()) &&
    date !== plan.createdOn &&
    !isPausedOn(plan, date)
  );
}

/** The dates of the next `count` pending sessions. Empty while the plan is paused. */
export function listPendingDates(
  plan: Plan,
  history: SessionWorkout[],
  today: LocalDate,
  count: number,
): LocalDate[] {
  if (isPaused(plan)) return [];
  const dates: LocalDate[] = [];
  let date = isDoneToday(history, today) ? addLocalDays(today, 1) : today;
  for (; dates.length < count; date = addLocalDays(date, 1)) {
    const isTaken =
      plan.restDates.includes(date) || history.some(({ localDate }) => localDate === date);
    if (isTrainingDate(plan, date) && !isTaken) dates.push(date);
  }
  return dates;
}

/** True when the latest training date up to `today` passed without the next session. */
export function hasNextSessionMoved(
  plan: Plan,
  history: SessionWorkout[],
  today: LocalDate,
): boolean {
  const lastActiveDate = history.at(-1)?.localDate ?? plan.createdOn;
  for (let date = today; date > lastActiveDate; date = addLocalDays(date, -1)) {
    if (isPausedOn(plan, date)) return false;
    if (isTrainingDate(plan, date)) return true;
  }
  return false;
}
