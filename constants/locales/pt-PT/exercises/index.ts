import type { exercises as english } from '../../en/exercises';
import { breathingExercises } from './breathing';
import { floorExercises } from './floor';
import { lowerBodyExercises } from './lower-body';
import { standingExercises } from './standing';
import { trunkExercises } from './trunk';
import { upperBodyExercises } from './upper-body';

export const exercises: typeof english = {
  ...breathingExercises,
  ...upperBodyExercises,
  ...trunkExercises,
  ...lowerBodyExercises,
  ...standingExercises,
  ...floorExercises,
  pelvicFloor: {
    step: 'Ao expirar, contraia ao de leve o pavimento pélvico, como para reter gases. Relaxe-o por completo ao inspirar.',
    inhale: 'e relaxe todo o pavimento pélvico.',
    exhale: 'e contraia o pavimento pélvico.',
  },
};
