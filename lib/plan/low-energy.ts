import { getExercise, getSeatedAlternativeId, isBreathing } from '@/lib/catalog/exercises';
import type { Exercise } from '@/lib/catalog/types';
import type { SessionItem } from '@/lib/records';

import { BODY_REGIONS } from './body-regions';
import {
  estimateMinutes,
  getCycleSec,
  getRepsPerCycle,
  MAX_WORK_SEC,
  MIN_WORK_SEC,
  type SessionContent,
} from './duration';
import { getEligibleSeatedExercises, type PlanAnswers } from './eligibility';

const REST_MULTIPLIER = 1.5;
const TEMPO_MULTIPLIER = 1.3;

/** Lower is better: a movement before breathing, then the gentlest, then the same body region. */
function rankSubstitute(substitute: Exercise, original: Exercise): number {
  return (
    (isBreathing(substitute) ? 100 : 0) +
    substitute.intensity * 10 +
    (BODY_REGIONS[substitute.id] === BODY_REGIONS[original.id] ? 0 : 1)
  );
}

function createSlowItem(exercise: Exercise, originalWorkSec: number): SessionItem {
  const cycleSec = getCycleSec(exercise) * TEMPO_MULTIPLIER;
  const cycleCount = Math.min(
    Math.max(Math.round(originalWorkSec / cycleSec), Math.ceil(MIN_WORK_SEC / cycleSec)),
    Math.floor(MAX_WORK_SEC / cycleSec),
  );
  return {
    exerciseId: exercise.id,
    workSec: Math.round(cycleCount * cycleSec * 10) / 10,
    reps: cycleCount * getRepsPerCycle(exercise),
  };
}

/**
 * One round fewer, longer rests, a slower tempo, and all seated. Items keep their order. A seated
 * alternative that is not eligible is replaced from the eligible pool.
 */
export function applyLowEnergyMode<Session extends SessionContent>(
  session: Session,
  questionnaire: PlanAnswers,
): Session & { tempoMultiplier: number } {
  const unused = new Set(getEligibleSeatedExercises(questionnaire));
  const claimExercise = (exercise: Exercise | undefined): Exercise | undefined =>
    exercise && unused.delete(exercise) ? exercise : undefined;

  // Every item claims its own seated alternative before any substitute is drawn from the pool.
  const items = session.items
    .map(({ exerciseId, workSec }) => {
      const original = getExercise(exerciseId);
      const seated = claimExercise(getExercise(getSeatedAlternativeId(original)));
      return { original, seated, workSec };
    })
    .flatMap(({ original, seated, workSec }) => {
      const exercise =
        seated ??
        claimExercise(
          [...unused].sort((a, b) => rankSubstitute(a, original) - rankSubstitute(b, original))[0],
        );
      return exercise ? [createSlowItem(exercise, workSec)] : [];
    });

  const structure = {
    items,
    rounds: Math.max(1, session.rounds - 1),
    restSec: session.restSec * REST_MULTIPLIER,
  };
  return {
    ...session,
    ...structure,
    // The title of a floor session names the mat, which is no longer used.
    titleKey: session.titleKey === 'onTheMat' ? 'calmAndSteady' : session.titleKey,
    estMinutes: estimateMinutes(structure),
    tempoMultiplier: TEMPO_MULTIPLIER,
  };
}
