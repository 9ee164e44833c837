import { addMilliseconds } from 'date-fns/addMilliseconds';

import { type LocalDate, toLocalDate } from '@/lib/dates';
import { listSessionSteps, type SessionStep } from '@/lib/plan/duration';
import type { PreparedSession } from '@/lib/plan/prepare-session';
import type { Workout } from '@/lib/records';

import { getStep, getStepMs, getStepStartMs } from './timeline';

const MIN_WORKOUT_MS = 60_000;
const MAX_PAUSE_MS = 30 * 60_000;
/** Leaves room to skip one exercise in every round. */
const MIN_COMPLETED_FRACTION = 2 / 3;

/** A session in progress. It is stored as the checkpoint, so it holds no monotonic timestamp. */
export type Session = PreparedSession & {
  workoutId: string;
  startedAt: string;
  localDate: LocalDate;
  steps: SessionStep[];
  stepIndex: number;
  stepElapsedMs: number;
  /** Time spent running. Skipped steps add nothing, and repeated steps count again. */
  activeMs: number;
  /** Pauses that were followed by more activity. */
  pausedMs: number;
  easierExerciseIds: string[];
  workedExerciseIds: string[];
  /** The highest round in which any work was done. */
  workedRound: number;
};

export function createSession(prepared: PreparedSession, workoutId: string, now: Date): Session {
  return {
    ...prepared,
    workoutId,
    startedAt: now.toISOString(),
    localDate: toLocalDate(now),
    steps: listSessionSteps(prepared.content),
    stepIndex: 0,
    stepElapsedMs: 0,
    activeMs: 0,
    pausedMs: 0,
    easierExerciseIds: [],
    workedExerciseIds: [],
    workedRound: 0,
  };
}

/**
 * Accounts for a pause of `pauseMs` that ends at `now`. After one over `MAX_PAUSE_MS`, the start moves
 * to just before `now`, so that no workout spans hours or counts for an earlier day.
 */
export function endPause(session: Session, pauseMs: number, now: Date): Session {
  if (pauseMs <= MAX_PAUSE_MS) return { ...session, pausedMs: session.pausedMs + pauseMs };
  const startedAt = addMilliseconds(now, -session.activeMs).toISOString();
  return { ...session, startedAt, localDate: toLocalDate(now), pausedMs: 0 };
}

/** Derives from monotonic durations, so a change of the wall clock cannot move it. */
export function getLastActiveAt({ startedAt, activeMs, pausedMs }: Session): Date {
  return addMilliseconds(startedAt, activeMs + pausedMs);
}

export function getCurrentStep({ steps, stepIndex }: Session): SessionStep {
  return getStep(steps, stepIndex);
}

export function getRemainingMs(session: Session): number {
  return getStepMs(getCurrentStep(session)) - session.stepElapsedMs;
}

/** The countdown's value. A step of 31.2 s starts at 31, as its length is shown elsewhere. */
export function getRemainingSec(session: Session): number {
  const durationSec = Math.round(getCurrentStep(session).durationSec);
  return Math.min(Math.ceil(getRemainingMs(session) / 1000), durationSec);
}

export function getPositionMs({ steps, stepIndex, stepElapsedMs }: Session): number {
  return getStepStartMs(steps, stepIndex) + stepElapsedMs;
}

/** Only the last step stays current once it has run out. */
export function isFinished(session: Session): boolean {
  return getRemainingMs(session) === 0;
}

export function isLongEnoughToSave({ activeMs }: Pick<Session, 'activeMs'>): boolean {
  return activeMs >= MIN_WORKOUT_MS;
}

function recordWork(session: Session): Session {
  const step = getCurrentStep(session);
  if (step.kind !== 'work') return session;
  return {
    ...session,
    workedExerciseIds: [...new Set([...session.workedExerciseIds, step.item.exerciseId])],
    workedRound: Math.max(session.workedRound, step.round),
  };
}

/** The session after running for `elapsedMs`. Time beyond the timeline's end is not counted. */
export function advanceSession(session: Session, elapsedMs: number): Session {
  if (elapsedMs === 0 || isFinished(session)) return session;
  const spentMs = Math.min(elapsedMs, getRemainingMs(session));
  const advanced = {
    ...recordWork(session),
    stepElapsedMs: session.stepElapsedMs + spentMs,
    activeMs: session.activeMs + spentMs,
  };
  const stepIndex = session.stepIndex + 1;
  if (getRemainingMs(advanced) > 0 || stepIndex === session.steps.length) return advanced;
  return advanceSession({ ...advanced, stepIndex, stepElapsedMs: 0 }, elapsedMs - spentMs);
}

/** Skipping to the end is ending early: the plan must not adapt as if the session had been done. */
function isCompletedFully(session: Session): boolean {
  return isFinished(session) && session.activeMs >= getPositionMs(session) * MIN_COMPLETED_FRACTION;
}

export function convertSessionToWorkout(session: Session): Workout {
  const { workoutId, plannedSessionId, startedAt, localDate, activeMs, lowEnergy } = session;
  return {
    id: workoutId,
    plannedSessionId,
    titleKey: session.content.titleKey,
    startedAt,
    endedAt: getLastActiveAt(session).toISOString(),
    localDate,
    activeSec: Math.round(activeMs / 1000),
    rounds: session.workedRound,
    lowEnergy,
    completedFully: isCompletedFully(session),
    exerciseIds: session.workedExerciseIds,
  };
}
