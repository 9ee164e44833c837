import { and, desc, gte, inArray, isNotNull, sql } from 'drizzle-orm';

import type { Reader } from './database';
import { listRecords, type StoredRecord } from './records';
import { plans, workouts } from './schema';

/** The plan with the highest ordinal. Ids are decimal text, so they need a numeric order. */
export async function findCurrentPlan(reader: Reader): Promise<StoredRecord<'plan'> | null> {
  const [plan] = await listRecords(reader, 'plan', {
    orderBy: [desc(sql`cast(${plans.id} as integer)`)],
    limit: 1,
  });
  return plan ?? null;
}

export function listPlanWorkouts(
  reader: Reader,
  plan: StoredRecord<'plan'>,
): Promise<StoredRecord<'workout'>[]> {
  const sessionIds = plan.sessions.map((session) => session.id);
  return listRecords(reader, 'workout', { where: inArray(workouts.plannedSessionId, sessionIds) });
}

/** The local dates, from `firstDate` on, on which a session of any plan was done. */
export async function listSessionDates(reader: Reader, firstDate: string): Promise<string[]> {
  const sessionWorkouts = await listRecords(reader, 'workout', {
    where: and(gte(workouts.localDate, firstDate), isNotNull(workouts.plannedSessionId)),
  });
  return sessionWorkouts.map((workout) => workout.localDate);
}
