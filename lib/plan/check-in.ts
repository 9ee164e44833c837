import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { CheckIn } from '@/lib/records';

import type { SessionWorkout } from './history';

const WINDOW_START_MS = 20 * millisecondsInHour;
const FOLLOW_UP_START_MS = 48 * millisecondsInHour;
const WINDOW_END_MS = 72 * millisecondsInHour;
const CORRECTION_PERIOD_MS = 10 * millisecondsInMinute;

export type CheckInAnswer = CheckIn['answer'];

/** One tap on the check-in card. `sessionIndex` is the latest session that it was stored on. */
type CheckInResponse = { answer: CheckInAnswer; answeredAtMs: number; sessionIndex: number };

/** The workouts that an answer given at `nowMs` applies to. */
export function getWorkoutsInWindow(history: SessionWorkout[], nowMs: number): SessionWorkout[] {
  return history.filter(
    ({ endedAtMs }) => nowMs >= endedAtMs + WINDOW_START_MS && nowMs <= endedAtMs + WINDOW_END_MS,
  );
}

function isAnsweredSince(workout: SessionWorkout, sinceMs: number): boolean {
  return workout.checkIns?.some(({ answeredAt }) => Date.parse(answeredAt) >= sinceMs) ?? false;
}

export function hasFollowUpAnswer(workout: SessionWorkout): boolean {
  return isAnsweredSince(workout, workout.endedAtMs + FOLLOW_UP_START_MS);
}

/** When the latest unanswered question became due, or null when there is nothing to ask. */
export function getCheckInDueTime(
  history: SessionWorkout[],
  asksFollowUp: boolean,
  nowMs: number,
): number | null {
  const dueTimes = getWorkoutsInWindow(history, nowMs).flatMap((workout) => {
    const isFollowUp = asksFollowUp && nowMs >= workout.endedAtMs + FOLLOW_UP_START_MS;
    const dueMs = workout.endedAtMs + (isFollowUp ? FOLLOW_UP_START_MS : WINDOW_START_MS);
    return isAnsweredSince(workout, dueMs) ? [] : [dueMs];
  });
  return dueTimes.length > 0 ? Math.max(...dueTimes) : null;
}

/** Oldest first. An answer is stored on every workout in its window, and is listed once. */
export function listCheckInResponses(history: SessionWorkout[]): CheckInResponse[] {
  const responses = new Map<number, CheckInResponse>();
  for (const { checkIns, sessionIndex } of history) {
    for (const { answer, answeredAt } of checkIns ?? []) {
      const answeredAtMs = Date.parse(answeredAt);
      responses.set(answeredAtMs, { answer, answeredAtMs, sessionIndex });
    }
  }
  return [...responses.values()].sort((a, b) => a.answeredAtMs - b.answeredAtMs);
}

/** The answer just given, for as long as Today offers to change it, or null. */
export function getRecentResponse(
  history: SessionWorkout[],
  nowMs: number,
): CheckInResponse | null {
  const latest = listCheckInResponses(getWorkoutsInWindow(history, nowMs)).at(-1);
  // `nowMs` can precede the answer, because Today reads the clock once a minute.
  return latest && Math.abs(nowMs - latest.answeredAtMs) < CORRECTION_PERIOD_MS ? latest : null;
}

/** The time of the latest answer when it and the one before it are both "worse", else null. */
export function getRepeatedWorseTime(history: SessionWorkout[]): number | null {
  const [previous, latest] = listCheckInResponses(history).slice(-2);
  return previous?.answer === 'worse' && latest?.answer === 'worse' ? latest.answeredAtMs : null;
}
