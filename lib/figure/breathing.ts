import { getExercise } from '@/lib/catalog/exercises';
import type { ExerciseId } from '@/lib/catalog/types';

export type BreathDirection = 'in' | 'out' | 'steady';
export type BreathPhase = { direction: BreathDirection; remainingMs: number };

export function getBreathPhase(
  exerciseId: ExerciseId,
  easier: boolean,
  elapsedMs: number,
  tempoMultiplier: number,
): BreathPhase {
  const { tempoSec, category } = getExercise(exerciseId);
  const halfMs = tempoSec * 500 * tempoMultiplier;
  const isFirstHalf = elapsedMs % (2 * halfMs) < halfMs;
  const direction =
    tempoSec < 4 ? 'steady' : isFirstHalf === (category === 'breathing') ? 'in' : 'out';
  return { direction, remainingMs: halfMs - (elapsedMs % halfMs) };
}
