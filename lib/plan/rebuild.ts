import { getExercise, isExerciseId } from '@/lib/catalog/exercises';
import type { Plan, PlannedSession, Questionnaire } from '@/lib/records';

import { isEligible, MAX_STANDING_COUNT } from './eligibility';
import { generateSessionsWithMinutes } from './generate';
import { getPlannedSessionId } from './history';
import { getRampMinutes } from './ramp';

/** Compares the answers that shape sessions, whatever the order of keys and of multiple choices. */
function serializeAnswers(answers: Questionnaire): string {
  return JSON.stringify([
    [...answers.conditions].sort(),
    [...answers.painfulJoints].sort(),
    answers.canUseFloor,
    answers.hasMat,
    answers.standing,
    answers.energy,
    answers.delayedSymptoms,
    answers.fixedDuration,
    answers.excludedExerciseIds,
  ]);
}

/**
 * A matching snapshot does not guarantee this: deleting the latest workout reopens a session built
 * from earlier answers, and a newer release can plan an exercise that this release lacks.
 */
function fitsAnswers(
  { index, items, estMinutes }: PlannedSession,
  answers: Questionnaire,
): boolean {
  if (!items.every((item) => isExerciseId(item.exerciseId))) return false;
  const exercises = items.map((item) => getExercise(item.exerciseId));
  const standingCount = exercises.filter(({ position }) => position === 'standing').length;
  return (
    exercises.every((exercise) => isEligible(exercise, answers)) &&
    standingCount <= MAX_STANDING_COUNT[answers.standing] &&
    estMinutes <= getRampMinutes(answers, index)
  );
}

/**
 * Returns `plan` with the sessions from `nextIndex` on built from `questionnaire`. They continue
 * from the current week's length: new answers can lower it at once, and raise it only by steps.
 */
export function rebuildRemainingSessions(
  plan: Plan,
  questionnaire: Questionnaire,
  nextIndex: number,
): Plan {
  const remaining = plan.sessions.slice(nextIndex - 1);
  const isCurrent =
    serializeAnswers(plan.questionnaireSnapshot) === serializeAnswers(questionnaire) &&
    remaining.every((session) => fitsAnswers(session, questionnaire));
  if (!remaining[0] || isCurrent) return { ...plan, questionnaireSnapshot: questionnaire };

  const gapMinutes = getRampMinutes(questionnaire, nextIndex) - remaining[0].estMinutes;
  const rebuilt = generateSessionsWithMinutes(
    questionnaire,
    (index) =>
      getRampMinutes(questionnaire, index) - (index >= nextIndex ? Math.max(0, gapMinutes) : 0),
  )
    .slice(nextIndex - 1)
    .map((session) => ({ ...session, id: getPlannedSessionId(plan.id, session.index) }));

  return {
    ...plan,
    questionnaireSnapshot: questionnaire,
    sessions: [...plan.sessions.slice(0, nextIndex - 1), ...rebuilt],
    durationOverrides: plan.durationOverrides.filter(
      (override) => override.fromSessionIndex < nextIndex || gapMinutes >= 0,
    ),
  };
}
