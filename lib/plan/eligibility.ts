import { CONDITION_RULES } from '@/lib/catalog/condition-rules';
import { EXERCISES, getExercise, isExerciseId } from '@/lib/catalog/exercises';
import type { Condition, Exercise, ExerciseId, Joint } from '@/lib/catalog/types';
import type { Questionnaire } from '@/lib/records';

/** The smallest pool from which a seated session of every length can be built. */
export const MIN_SEATED_EXERCISE_COUNT = 5;

/** The most standing items in one session, by the `standing` answer. */
export const MAX_STANDING_COUNT = { ok: 3, short: 2, seated: 0 };

/** A questionnaire in which `excludedExerciseIds` is optional and defaults to none. */
export type PlanAnswers = Omit<Questionnaire, 'excludedExerciseIds'> &
  Partial<Pick<Questionnaire, 'excludedExerciseIds'>>;

export type EligibilityAnswers = Pick<
  PlanAnswers,
  | 'conditions'
  | 'delayedSymptoms'
  | 'painfulJoints'
  | 'canUseFloor'
  | 'hasMat'
  | 'standing'
  | 'excludedExerciseIds'
>;

export type ExclusionReason =
  | { kind: 'painfulJoints'; joints: Joint[] }
  | { kind: 'condition'; condition: Condition }
  | { kind: 'delayedSymptoms' | 'noFloor' | 'noMat' | 'seatedOnly' | 'leftOut' };

/** The conditions that have a rule. Delayed symptoms apply the ME/CFS rule. */
export function getRuleConditions(
  answers: Pick<Questionnaire, 'conditions' | 'delayedSymptoms'>,
): Condition[] {
  const conditions = answers.conditions.filter((condition) => condition in CONDITION_RULES);
  return answers.delayedSymptoms === 'yes' && !conditions.includes('me-cfs')
    ? [...conditions, 'me-cfs']
    : conditions;
}

function violatesRule(exercise: Exercise, condition: Condition, painfulJoints: Joint[]): boolean {
  const rule = CONDITION_RULES[condition];
  return (
    exercise.intensity > rule.maxIntensity ||
    exercise.tags.some(
      (tag) =>
        rule.excludeTags.includes(tag) ||
        painfulJoints.some((joint) => rule.excludeTagsIfPainful[joint]?.includes(tag)),
    )
  );
}

function findAnswerExclusion(
  exercise: Exercise,
  answers: EligibilityAnswers,
): ExclusionReason | null {
  const joints = exercise.jointsLoaded.filter((joint) => answers.painfulJoints.includes(joint));
  if (joints.length > 0) return { kind: 'painfulJoints', joints };
  if (exercise.position === 'floor' && !answers.canUseFloor) return { kind: 'noFloor' };
  if (exercise.needsMat && !answers.hasMat) return { kind: 'noMat' };
  if (exercise.position !== 'seated' && answers.standing === 'seated') {
    return { kind: 'seatedOnly' };
  }
  const condition = getRuleConditions(answers).find((candidate) =>
    violatesRule(exercise, candidate, answers.painfulJoints),
  );
  if (!condition) return null;
  return answers.conditions.includes(condition)
    ? { kind: 'condition', condition }
    : { kind: 'delayedSymptoms' };
}

function isSeated(exercise: Exercise): boolean {
  return exercise.position === 'seated';
}

/**
 * The left-out exercises that return, latest first, because fewer than
 * `MIN_SEATED_EXERCISE_COUNT` seated exercises would remain without them.
 */
export function getRestoredExerciseIds(answers: EligibilityAnswers): ExerciseId[] {
  if (!answers.excludedExerciseIds?.length) return [];
  const seatedIds = EXERCISES.filter(
    (exercise) => isSeated(exercise) && !findAnswerExclusion(exercise, answers),
  ).map((exercise) => exercise.id);
  const leftOutIds = [...new Set(answers.excludedExerciseIds)]
    .filter(isExerciseId)
    .filter((id) => seatedIds.includes(id));
  const missingCount = MIN_SEATED_EXERCISE_COUNT - (seatedIds.length - leftOutIds.length);
  return leftOutIds.reverse().slice(0, Math.max(0, missingCount));
}

/** Why `exercise` is in no session, or null when it is eligible. */
export function getExclusionReason(
  exercise: Exercise,
  answers: EligibilityAnswers,
): ExclusionReason | null {
  const answerExclusion = findAnswerExclusion(exercise, answers);
  if (answerExclusion) return answerExclusion;
  const isLeftOut =
    answers.excludedExerciseIds?.includes(exercise.id) &&
    !getRestoredExerciseIds(answers).includes(exercise.id);
  return isLeftOut ? { kind: 'leftOut' } : null;
}

export function isEligible(exercise: Exercise, answers: EligibilityAnswers): boolean {
  return getExclusionReason(exercise, answers) === null;
}

export function getEligibleExercises(answers: EligibilityAnswers): Exercise[] {
  return EXERCISES.filter((exercise) => isEligible(exercise, answers));
}

export function getEligibleSeatedExercises(answers: EligibilityAnswers): Exercise[] {
  return getEligibleExercises(answers).filter(isSeated);
}

/** The exercise that `easierId` names, or null when there is none or it is not eligible. */
export function getEligibleEasierExercise(
  exercise: Exercise,
  answers: EligibilityAnswers,
): Exercise | null {
  const easierExercise = exercise.easierId ? getExercise(exercise.easierId) : null;
  return easierExercise && isEligible(easierExercise, answers) ? easierExercise : null;
}

/** False when leaving `exerciseId` out would leave too few seated exercises. */
export function canLeaveOutExercise(exerciseId: ExerciseId, answers: EligibilityAnswers): boolean {
  const excludedExerciseIds = [...(answers.excludedExerciseIds ?? []), exerciseId];
  return !getRestoredExerciseIds({ ...answers, excludedExerciseIds }).includes(exerciseId);
}
