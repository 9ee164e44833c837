import { asc, between, countDistinct, desc, eq, sql } from 'drizzle-orm';

import type { Reader } from './database';
import { listRecords, type StoredRecord } from './records';
import { plans, workouts } from './schema';

export type WorkoutTotals = {
  /** A session done on two devices counts once, and a routine does not count. */
  sessionCount: number;
  activeSec: number;
  highestSessionIndex: number;
};

export type WeekTotals = {
  /** Whole weeks since `FIRST_WEEK_START`. */
  weekIndex: number;
  sessionCount: number;
  activeSec: number;
  lowEnergySec: number;
};

export type PlanPauses = Pick<StoredRecord<'plan'>, 'createdOn' | 'pauseIntervals'>;

/** A Monday. */
export const FIRST_WEEK_START = '1970-01-05';

const isLive = eq(workouts.deleted, false);
const sessionCount = countDistinct(workouts.plannedSessionId);
const activeSec = sql<number>`total(${workouts.activeSec})`;

export async function readWorkoutTotals(reader: Reader): Promise<WorkoutTotals> {
  const { plannedSessionId } = workouts;
  const sessionIndex = sql`substr(${plannedSessionId}, instr(${plannedSessionId}, ':') + 1)`;
  const highestSessionIndex = sql<number>`coalesce(max(cast(${sessionIndex} as integer)), 0)`;
  const [totals] = await reader
    .select({ sessionCount, activeSec, highestSessionIndex })
    .from(workouts)
    .where(isLive);
  // An aggregate without GROUP BY always returns one row.
  return totals as WorkoutTotals;
}

/** One row per week that has a workout, oldest first. */
export function listWeekTotals(reader: Reader): Promise<WeekTotals[]> {
  const dayIndex = sql`julianday(${workouts.localDate}) - julianday(${FIRST_WEEK_START})`;
  const weekIndex = sql<number>`cast(${dayIndex} as integer) / 7`.as('week_index');
  const lowEnergySec = sql<number>`total(${workouts.activeSec} * ${workouts.lowEnergy})`;
  return reader
    .select({ weekIndex, sessionCount, activeSec, lowEnergySec })
    .from(workouts)
    .where(isLive)
    .groupBy((columns) => columns.weekIndex)
    .orderBy((columns) => columns.weekIndex);
}

/** Newest first. */
export function listLatestWorkouts(
  reader: Reader,
  limit: number,
): Promise<StoredRecord<'workout'>[]> {
  return listRecords(reader, 'workout', { orderBy: [desc(workouts.startedAt)], limit });
}

/** Oldest first. Both dates are inclusive. */
export function listWorkoutsBetween(
  reader: Reader,
  firstDate: string,
  lastDate: string,
): Promise<StoredRecord<'workout'>[]> {
  return listRecords(reader, 'workout', {
    where: between(workouts.localDate, firstDate, lastDate),
    orderBy: [asc(workouts.localDate), asc(workouts.startedAt)],
  });
}

/** Oldest plan first, without the plans' sessions. */
export function listPlanPauses(reader: Reader): Promise<PlanPauses[]> {
  return reader
    .select({ createdOn: plans.createdOn, pauseIntervals: plans.pauseIntervals })
    .from(plans)
    .orderBy(sql`cast(${plans.id} as integer)`);
}
