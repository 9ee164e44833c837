import { asc, eq } from 'drizzle-orm';

import {
  listWeekTotals,
  readWorkoutTotals,
  type WeekTotals,
  type WorkoutTotals,
} from '@/db/progress';
import { listRecords, saveRecord } from '@/db/records';
import { achievements } from '@/db/schema';
import type { Reader, Transaction } from '@/lib/database';
import { SESSION_COUNT, SESSIONS_PER_WEEK } from '@/lib/plan/ramp';
import type { AchievementCode, Workout } from '@/lib/records';

import { roundToMinutes } from './minutes';

type History = { totals: WorkoutTotals; weeks: WeekTotals[] };

export type AchievementStatus = {
  code: AchievementCode;
  isUnlocked: boolean;
  /** Absent until a record is stored, which can be later than `isUnlocked`. */
  unlockedAt?: string;
};

/** In display order. */
const CRITERIA: Record<AchievementCode, (history: History) => boolean> = {
  'first-session': ({ totals }) => totals.sessionCount >= 1,
  'four-sessions-in-week': ({ weeks }) =>
    weeks.some((week) => week.sessionCount >= SESSIONS_PER_WEEK),
  '100-minutes': ({ totals }) => roundToMinutes(totals.activeSec) >= 100,
  '10-sessions': ({ totals }) => totals.sessionCount >= 10,
  'half-plan': ({ totals }) => totals.highestSessionIndex >= SESSION_COUNT / 2,
  'plan-complete': ({ totals }) => totals.highestSessionIndex >= SESSION_COUNT,
};

const ACHIEVEMENT_CODES = Object.keys(CRITERIA) as AchievementCode[];

/**
 * A stored achievement stays unlocked when workouts are deleted. One that the workouts of several
 * devices reach only together is unlocked at once, and stored with the next workout.
 */
export async function listAchievementStatuses(
  reader: Reader,
  history: History,
): Promise<AchievementStatus[]> {
  const records = await listRecords(reader, 'achievement', {
    orderBy: [asc(achievements.unlockedAt)],
  });
  return ACHIEVEMENT_CODES.map((code) => {
    const unlockedAt = records.find((record) => record.code === code)?.unlockedAt;
    return { code, unlockedAt, isUnlocked: unlockedAt !== undefined || CRITERIA[code](history) };
  });
}

/** Stores each reached achievement that has no record yet. `workout` must be saved first. */
export async function unlockAchievements(
  transaction: Transaction,
  workout: Pick<Workout, 'id' | 'endedAt'>,
): Promise<void> {
  const statuses = await listAchievementStatuses(transaction, {
    totals: await readWorkoutTotals(transaction),
    weeks: await listWeekTotals(transaction),
  });
  for (const { code, isUnlocked, unlockedAt } of statuses) {
    if (!isUnlocked || unlockedAt !== undefined) continue;
    await saveRecord(transaction, 'achievement', {
      id: `${code}:${workout.id}`,
      code,
      workoutId: workout.id,
      unlockedAt: workout.endedAt,
    });
  }
}

export async function listCodesUnlockedBy(
  reader: Reader,
  workoutId: string,
): Promise<AchievementCode[]> {
  const records = await listRecords(reader, 'achievement', {
    where: eq(achievements.workoutId, workoutId),
  });
  return ACHIEVEMENT_CODES.filter((code) => records.some((record) => record.code === code));
}
