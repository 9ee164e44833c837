import { getExercise } from '@/lib/catalog/exercises';
import type { Exercise, ExerciseId } from '@/lib/catalog/types';

import type { SessionContent } from './duration';

function scoreProminence({ position, intensity, jointsLoaded, tags }: Exercise): number {
  // A rounded back, drawn still, reads as dejection.
  if (tags.includes('spinalFlexion')) return 0;
  return (position === 'seated' ? 0 : 100) + intensity * 10 + jointsLoaded.length;
}

/** The exercise that pictures a session: its largest movement. */
export function getFeaturedExerciseId({ items }: Pick<SessionContent, 'items'>): ExerciseId {
  return items
    .map((item) => getExercise(item.exerciseId))
    .reduce((best, exercise) =>
      scoreProminence(exercise) > scoreProminence(best) ? exercise : best,
    ).id;
}
