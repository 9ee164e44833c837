import type { Plan, Workout } from '@/lib/records';

/** A workout of one of the plan's sessions. Two-minute routines are not part of the history. */
export type SessionWorkout = Workout & { sessionIndex: number; endedAtMs: number };

export function getPlannedSessionId(planId: string, sessionIndex: number): string {
  return `${planId}:${sessionIndex}`;
}

/** The workouts that reference a session of `plan`, oldest first. */
export function getPlanHistory(plan: Plan, workouts: Workout[]): SessionWorkout[] {
  const indexesById = new Map(plan.sessions.map((session) => [session.id, session.index]));
  return workouts
    .flatMap((workout) => {
      const sessionIndex = indexesById.get(workout.plannedSessionId ?? '');
      return sessionIndex
        ? [{ ...workout, sessionIndex, endedAtMs: Date.parse(workout.endedAt) }]
        : [];
    })
    .sort((a, b) => a.endedAtMs - b.endedAtMs || a.sessionIndex - b.sessionIndex);
}

/** Follows the highest completed index, so deleting an earlier workout reopens nothing. */
export function getNextSessionIndex(history: SessionWorkout[]): number {
  return history.reduce((highest, workout) => Math.max(highest, workout.sessionIndex), 0) + 1;
}
