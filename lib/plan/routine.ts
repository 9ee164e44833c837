import { isBreathing } from '@/lib/catalog/exercises';
import type { Exercise } from '@/lib/catalog/types';
import type { Questionnaire } from '@/lib/records';

import type { SessionContent } from './duration';
import { getEligibleSeatedExercises } from './eligibility';
import { allocateWork } from './work-allocation';

const ROUTINE_TARGET = { minutes: 2, rounds: 1, restSec: 0 };

function compareGentleness(first: Exercise, second: Exercise): number {
  return (
    first.intensity - second.intensity ||
    first.jointsLoaded.length - second.jointsLoaded.length ||
    first.tempoSec - second.tempoSec
  );
}

/** The gentlest eligible movement, then breathing. A second movement replaces left-out breathing. */
export function createTwoMinuteRoutine(questionnaire: Questionnaire): SessionContent {
  const pool = getEligibleSeatedExercises(questionnaire).sort(compareGentleness);
  const movements = pool.filter((exercise) => !isBreathing(exercise));
  const closer = pool.find(isBreathing);
  const exercises = closer ? [...movements.slice(0, 1), closer] : movements.slice(0, 2);
  return {
    titleKey: 'twoMinuteRoutine',
    items: allocateWork(exercises, ROUTINE_TARGET),
    rounds: ROUTINE_TARGET.rounds,
    restSec: ROUTINE_TARGET.restSec,
    estMinutes: ROUTINE_TARGET.minutes,
  };
}
