import { FLOOR_EXERCISES } from './floor-exercises';
import { SEATED_EXERCISES } from './seated-exercises';
import { STANDING_EXERCISES } from './standing-exercises';
import type { Exercise, ExerciseId } from './types';

/** Tags, joint loads and intensities are model-labelled and not reviewed by a clinician. */
export const EXERCISES: readonly Exercise[] = [
  ...SEATED_EXERCISES,
  ...STANDING_EXERCISES,
  ...FLOOR_EXERCISES,
].map((definition) => ({
  ...definition,
  nameKey: `exercises:${definition.id}.name`,
  stepsKey: `exercises:${definition.id}.steps`,
  breathingKey: `exercises:${definition.id}.breathing`,
  mistakesKey: `exercises:${definition.id}.mistakes`,
  animationId: definition.id,
}));

const EXERCISES_BY_ID = new Map<string, Exercise>(
  EXERCISES.map((exercise) => [exercise.id, exercise]),
);

/** A record synced from a newer release can name an exercise that this release lacks. */
export function isExerciseId(id: string): id is ExerciseId {
  return EXERCISES_BY_ID.has(id);
}

export function getExercise(id: string): Exercise {
  const exercise = EXERCISES_BY_ID.get(id);
  if (!exercise) throw new Error(`Unknown exercise id "${id}"`);
  return exercise;
}

export function isBreathing(exercise: Exercise): boolean {
  return exercise.category === 'breathing';
}

/** A seated exercise is its own seated alternative. */
export function getSeatedAlternativeId(exercise: Exercise): ExerciseId {
  return exercise.seatedAltId ?? exercise.id;
}
