import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseLocalDate } from '@/lib/dates';
import { roundToMinutes } from '@/lib/progress/minutes';

import type { PlanView } from './plan-view';

type PlanTotals = { sessionCount: number; minutes: number; weekCount: number };

/** `weekCount` spans the plan's first workout to its latest. */
export function getPlanTotals({ history, sessions, today }: PlanView): PlanTotals {
  const activeSec = history.reduce((total, workout) => total + workout.activeSec, 0);
  const dayCount = differenceInCalendarDays(
    parseLocalDate(history.at(-1)?.localDate ?? today),
    parseLocalDate(history[0]?.localDate ?? today),
  );
  return {
    sessionCount: sessions.filter((session) => session.status === 'done').length,
    minutes: roundToMinutes(activeSec),
    weekCount: Math.floor(dayCount / daysInWeek) + 1,
  };
}
