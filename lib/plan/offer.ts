import type { Plan } from '@/lib/records';

import { followsDemandingSessions, type SessionAdaptation } from './adaptation';
import { hasFollowUpAnswer } from './check-in';
import { getNextSessionIndex, type SessionWorkout } from './history';
import { MAX_SESSION_MINUTES } from './ramp';

const REQUIRED_SESSION_COUNT = 8;
const MAX_COMFORTABLE_EFFORT = 3;

function hasAdverseFeedback({ effort = 0, checkIns = [] }: SessionWorkout): boolean {
  return effort > MAX_COMFORTABLE_EFFORT || checkIns.some(({ answer }) => answer === 'worse');
}

/** A shortened session, or one without feedback, says nothing about the full length. */
function confirmsLength(workout: SessionWorkout): boolean {
  const isFullLength = workout.completedFully && !workout.lowEnergy;
  return isFullLength && workout.effort !== undefined && hasFollowUpAnswer(workout);
}

/** The session index from which all of `adaptations` last `minutes`. */
function findFirstIndexAtLength(adaptations: SessionAdaptation[], minutes: number): number {
  const lastOtherIndex = adaptations.findLastIndex((entry) => entry.minutes !== minutes) + 1;
  return lastOtherIndex + 1;
}

/**
 * The length to offer for the next session of a `fixedDuration` plan, or null for no offer.
 * Accepting or declining stores an override, which restarts the count of sessions.
 */
export function getOfferedMinutes(
  plan: Plan,
  history: SessionWorkout[],
  adaptations: SessionAdaptation[],
): number | null {
  const nextIndex = getNextSessionIndex(history);
  const minutes = adaptations[nextIndex - 1]?.minutes;
  if (!plan.questionnaireSnapshot.fixedDuration || minutes === undefined) return null;
  if (minutes >= MAX_SESSION_MINUTES || followsDemandingSessions(history, nextIndex)) return null;

  const lastReducedIndex =
    adaptations.slice(0, nextIndex).findLastIndex((entry) => entry.lowEnergyReason) + 1;
  const firstCountedIndex = Math.max(
    lastReducedIndex,
    findFirstIndexAtLength(adaptations.slice(0, nextIndex), minutes),
    ...plan.durationOverrides.map((override) => override.fromSessionIndex),
    ...history.filter(hasAdverseFeedback).map((workout) => workout.sessionIndex + 1),
  );
  const confirmedIndexes = history
    .filter(confirmsLength)
    .map((workout) => workout.sessionIndex)
    .filter((index) => index >= firstCountedIndex);
  return new Set(confirmedIndexes).size >= REQUIRED_SESSION_COUNT ? minutes + 1 : null;
}
