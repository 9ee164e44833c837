import { getExercise } from '@/lib/catalog/exercises';
import type { ExerciseId } from '@/lib/catalog/types';

import { getAnimation } from './animations';
import type { BreathDirection } from './animations/types';

export type { BreathDirection };

type BreathPhase = {
  direction: BreathDirection;
  /** Time until the direction changes or the repetition ends; always positive. */
  remainingMs: number;
};

/** The breath that accompanies the figure's pose `elapsedMs` into the exercise. */
export function getBreathPhase(
  exerciseId: ExerciseId,
  easier: boolean,
  elapsedMs: number,
  tempoMultiplier: number,
): BreathPhase {
  // Whole milliseconds, so that a timer set to `remainingMs` fires in the next segment.
  const repetitionMs = Math.round(getExercise(exerciseId).tempoSec * 1000 * tempoMultiplier);
  const offsetMs = elapsedMs % repetitionMs;
  const segments = getAnimation(exerciseId, easier).breathing.map(([direction, until]) => ({
    direction,
    remainingMs: Math.round(until * repetitionMs) - offsetMs,
  }));
  return segments.find(({ remainingMs }) => remainingMs > 0)!;
}
