import { and, asc, eq, sql } from 'drizzle-orm';

import type { Reader, Transaction } from './database';
import { healthExports, workouts } from './schema';

export async function insertHealthExport(
  transaction: Transaction,
  workoutId: string,
): Promise<void> {
  await transaction.insert(healthExports).values({ workoutId }).onConflictDoNothing();
}

/** Oldest first, without deleted workouts. */
export async function listPendingExportIds(reader: Reader): Promise<string[]> {
  const rows = await reader
    .select({ id: healthExports.workoutId })
    .from(healthExports)
    // SQLite keeps the table order of a cross join, so it reads only the pending workouts.
    .crossJoin(workouts)
    .where(
      and(
        eq(healthExports.exported, false),
        eq(workouts.id, healthExports.workoutId),
        eq(workouts.deleted, false),
      ),
    )
    .orderBy(asc(workouts.startedAt));
  return rows.map((row) => row.id);
}

/** Returns the new count, or null if `workoutId` is no longer queued. */
export async function incrementAttemptCount(
  transaction: Transaction,
  workoutId: string,
): Promise<number | null> {
  const [row] = await transaction
    .update(healthExports)
    .set({ attemptCount: sql`${healthExports.attemptCount} + 1` })
    .where(eq(healthExports.workoutId, workoutId))
    .returning({ attemptCount: healthExports.attemptCount });
  return row?.attemptCount ?? null;
}

export async function markExported(transaction: Transaction, workoutId: string): Promise<void> {
  await transaction
    .update(healthExports)
    .set({ exported: true })
    .where(eq(healthExports.workoutId, workoutId));
}

export async function isWorkoutExported(reader: Reader, workoutId: string): Promise<boolean> {
  const [row] = await reader
    .select()
    .from(healthExports)
    .where(eq(healthExports.workoutId, workoutId));
  return row?.exported ?? false;
}
