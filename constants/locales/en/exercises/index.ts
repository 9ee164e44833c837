import { breathingExercises } from './breathing';
import { floorExercises } from './floor';
import { lowerBodyExercises } from './lower-body';
import { standingExercises } from './standing';
import { trunkExercises } from './trunk';
import { upperBodyExercises } from './upper-body';

/**
 * `keywords` are only searched, never shown.
 * `setup` is the player's get-ready line. `inhale`, `exhale` and `steady` continue the player's
 * "Breathe in", "Breathe out" and "Breathe easily", and also apply to the easier variant.
 */
export const exercises = {
  ...breathingExercises,
  ...upperBodyExercises,
  ...trunkExercises,
  ...lowerBodyExercises,
  ...standingExercises,
  ...floorExercises,
  /** Added to belly breathing for the postpartum condition. */
  pelvicFloor: {
    step: 'As you breathe out, gently squeeze your pelvic floor, as if holding in wind. Let it go fully as you breathe in.',
    inhale: 'and let your pelvic floor go fully.',
    exhale: 'and gently squeeze your pelvic floor.',
  },
};
