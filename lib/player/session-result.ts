import { findRecord } from '@/db/records';
import type { Reader } from '@/lib/database';
import { listCodesUnlockedBy } from '@/lib/progress/achievements';
import type { AchievementCode, Workout } from '@/lib/records';

export type SessionResult = { workout: Workout; unlockedCodes: AchievementCode[] };

/** Null when the workout is deleted. */
export async function loadSessionResult(
  reader: Reader,
  workoutId: string,
): Promise<SessionResult | null> {
  const workout = await findRecord(reader, 'workout', workoutId);
  return workout && { workout, unlockedCodes: await listCodesUnlockedBy(reader, workoutId) };
}
