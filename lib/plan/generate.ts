import { isBreathing } from '@/lib/catalog/exercises';
import type { Exercise } from '@/lib/catalog/types';
import type { PlannedSession } from '@/lib/records';

import type { PlanAnswers } from './eligibility';
import { getRampMinutes } from './ramp';
import { selectExercises, type Selection } from './selection';
import { allocateWork } from './work-allocation';

const ROUND_COUNT = 3;
const REST_SEC = 30;
/** Four items of at most 60 s cannot fill a longer session. */
const MAX_MINUTES_FOR_FOUR_ITEMS = 13;

export type GeneratedSession = Omit<PlannedSession, 'id'>;

/** Floor transfers take time, so a floor session has fewer items than others of its length. */
function getItemCount({ focus, exercises }: Selection, minutes: number): number {
  const movementCount = exercises.filter((exercise) => !isBreathing(exercise)).length;
  if (movementCount <= 2) return minutes <= MAX_MINUTES_FOR_FOUR_ITEMS ? 4 : 5;
  if (focus.position === 'floor') return minutes < 13 ? 4 : minutes < 16 ? 5 : 6;
  return minutes < 14 ? 5 : 6;
}

/** Floor work comes first, so that a floor session ends on the chair. Stretches follow the work. */
function getOrderRank(exercise: Exercise): number {
  if (exercise.position === 'floor') return exercise.intensity;
  if (exercise.category === 'stretch') return 30;
  return (exercise.position === 'seated' ? 10 : 20) + exercise.intensity;
}

/** `exercises` starts with the opener and the closer. Extra breathing goes between movements. */
function orderExercises(exercises: Exercise[]): Exercise[] {
  const others = exercises.slice(2);
  const ordered = [
    ...exercises.slice(0, 1),
    ...others
      .filter((exercise) => !isBreathing(exercise))
      .sort((first, second) => getOrderRank(first) - getOrderRank(second)),
  ];
  for (const breathing of others.filter(isBreathing)) {
    const gapIndexes = ordered.flatMap((exercise, index) => {
      const previous = ordered[index - 1];
      const isGap = previous && !isBreathing(previous) && !isBreathing(exercise);
      const splitsGroup =
        exercise.position !== 'seated' && exercise.position === previous?.position;
      return isGap && !splitsGroup ? [index] : [];
    });
    const fallbackIndex = ordered[0]?.position === 'floor' ? ordered.length : 0;
    ordered.splice(gapIndexes[Math.floor(gapIndexes.length / 2)] ?? fallbackIndex, 0, breathing);
  }
  return [...ordered, ...exercises.slice(1, 2)];
}

/** Like `generateSessions`, with each session's length taken from `getMinutes`. */
export function generateSessionsWithMinutes(
  questionnaire: PlanAnswers,
  getMinutes: (sessionIndex: number) => number,
): GeneratedSession[] {
  return selectExercises(questionnaire).map((selection, offset) => {
    const index = offset + 1;
    const minutes = getMinutes(index);
    const exercises = orderExercises(
      selection.exercises.slice(0, getItemCount(selection, minutes)),
    );
    return {
      index,
      titleKey: selection.focus.titleKey,
      items: allocateWork(exercises, { minutes, rounds: ROUND_COUNT, restSec: REST_SEC }),
      rounds: ROUND_COUNT,
      restSec: REST_SEC,
      estMinutes: minutes,
    };
  });
}

/** The 28 sessions of a new plan. Pure and deterministic. */
export function generateSessions(questionnaire: PlanAnswers): GeneratedSession[] {
  return generateSessionsWithMinutes(questionnaire, (index) =>
    getRampMinutes(questionnaire, index),
  );
}
