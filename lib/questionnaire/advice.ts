import { CONDITION_RULES } from '@/lib/catalog/condition-rules';
import type { Exercise } from '@/lib/catalog/types';
import { type EligibilityAnswers, getEligibleExercises } from '@/lib/plan/eligibility';

export type KnownAnswers = Partial<EligibilityAnswers> &
  Pick<EligibilityAnswers, 'conditions' | 'excludedExerciseIds'>;

/** True preselects `fixedDuration` and puts the caution before the plan. */
export function hasDelayedSymptomRisk({
  conditions,
  delayedSymptoms,
}: Pick<KnownAnswers, 'conditions' | 'delayedSymptoms'>): boolean {
  return (
    delayedSymptoms === 'yes' ||
    delayedSymptoms === 'unsure' ||
    conditions.some((condition) => CONDITION_RULES[condition].progression === 'optIn')
  );
}

/** The eligible exercises, where an unanswered question excludes nothing. */
export function listRemainingExercises({
  painfulJoints = [],
  canUseFloor = true,
  hasMat = true,
  standing = 'ok',
  delayedSymptoms = 'no',
  ...answers
}: KnownAnswers): Exercise[] {
  return getEligibleExercises({
    ...answers,
    painfulJoints,
    canUseFloor,
    hasMat,
    standing,
    delayedSymptoms,
  });
}

export function hasStandingExercises(answers: KnownAnswers): boolean {
  return listRemainingExercises(answers).some(({ position }) => position === 'standing');
}

/** True when only breathing, face, finger and toe exercises remain. */
export function isRelaxationRoutine(answers: KnownAnswers): boolean {
  return listRemainingExercises(answers).every((exercise) => exercise.jointsLoaded.length === 0);
}
