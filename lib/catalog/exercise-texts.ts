import type { TFunction } from 'i18next';

import type { BreathDirection } from '@/lib/figure/breathing';

import type { Condition, ExerciseId } from './types';

const CUE_KEY_BY_DIRECTION = { in: 'inhale', out: 'exhale', steady: 'steady' } as const;

function includesPelvicFloor(exerciseId: ExerciseId, conditions: readonly Condition[]): boolean {
  return exerciseId === 'belly-breathing' && conditions.includes('postpartum');
}

/** The words that follow "Breathe in", "Breathe out" or "Breathe easily". */
export function getBreathCue(
  t: TFunction<'exercises'>,
  exerciseId: ExerciseId,
  direction: BreathDirection,
  conditions: readonly Condition[],
): string {
  const cueKey = CUE_KEY_BY_DIRECTION[direction];
  return cueKey !== 'steady' && includesPelvicFloor(exerciseId, conditions)
    ? t(`pelvicFloor.${cueKey}`)
    : t(`${exerciseId}.${cueKey}`);
}

export function listExerciseSteps(
  t: TFunction<'exercises'>,
  exerciseId: ExerciseId,
  conditions: readonly Condition[],
): string[] {
  const steps = t(`${exerciseId}.steps`, { returnObjects: true });
  return includesPelvicFloor(exerciseId, conditions) ? [...steps, t('pelvicFloor.step')] : steps;
}
