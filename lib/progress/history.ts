import { isWorkoutExported } from '@/db/health-exports';
import { findCurrentPlan, listPlanWorkouts } from '@/db/plans';
import { findRecord } from '@/db/records';
import type { Reader } from '@/lib/database';
import { type LocalDate, parseLocalDate } from '@/lib/dates';
import { capitalize, formatDate } from '@/lib/format';
import { getTranslator } from '@/lib/i18n';
import { getNextSessionIndex, getPlanHistory } from '@/lib/plan/history';
import type { Locale, Workout } from '@/lib/records';

export { listLatestWorkouts } from '@/db/progress';
export { deleteWorkout } from '@/db/records';

export const HISTORY_PAGE_SIZE = 30;

export type WorkoutDetail = {
  workout: Workout;
  /** True when deleting the workout makes its session pending again. */
  reopensSession: boolean;
  /** True when this device has written the workout to its health store. */
  isExported: boolean;
};

async function isOnlyLatestSession(reader: Reader, workoutId: string): Promise<boolean> {
  const plan = await findCurrentPlan(reader);
  if (!plan) return false;
  const history = getPlanHistory(plan, await listPlanWorkouts(reader, plan));
  const remainingHistory = history.filter(({ id }) => id !== workoutId);
  return getNextSessionIndex(remainingHistory) < getNextSessionIndex(history);
}

/** Null when the workout is deleted. */
export function findWorkout(reader: Reader, workoutId: string): Promise<Workout | null> {
  return findRecord(reader, 'workout', workoutId);
}

/** Null when the workout is deleted. */
export async function loadWorkoutDetail(
  reader: Reader,
  workoutId: string,
): Promise<WorkoutDetail | null> {
  const workout = await findWorkout(reader, workoutId);
  if (!workout) return null;
  return {
    workout,
    reopensSession: await isOnlyLatestSession(reader, workoutId),
    isExported: await isWorkoutExported(reader, workoutId),
  };
}

/** "Session 16", or the routine's name. */
export function formatWorkoutName({ plannedSessionId }: Workout, locale: Locale): string {
  if (!plannedSessionId) return getTranslator(locale, 'plan')('titles.twoMinuteRoutine');
  const [, index] = plannedSessionId.split(':');
  return getTranslator(locale, 'progress')('history.session', { index });
}

/** Gives the year in place of the weekday when it is not the year of `today`. */
export function formatWorkoutDate(
  { localDate }: Workout,
  today: LocalDate,
  style: 'medium' | 'full',
  locale: Locale,
): string {
  const date = parseLocalDate(localDate);
  const isCurrentYear = date.getFullYear() === parseLocalDate(today).getFullYear();
  return capitalize(formatDate(date, isCurrentYear ? style : 'dayMonthYear', locale));
}
