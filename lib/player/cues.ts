import type { ExerciseId } from '@/lib/catalog/types';
import type { SessionStep } from '@/lib/plan/duration';

import type { Phrase, Tone } from './cue-player';
import { getStepExercise, getStepMs } from './timeline';

export const COUNTDOWN_MS = 3000;
/** In a shorter step, the countdown would overlap the phrase that opens the step. */
const MIN_SPOKEN_COUNTDOWN_STEP_MS = 5000;
/** The name follows the phrase that opens a get-ready step. */
const NAME_DELAYS_MS = { getReady: 1600, toFloor: 2700, toChair: 2700 };

/** `atMs` is a position in the timeline. A cue with a `tone` is a transition. */
export type Cue = { atMs: number; tone?: Tone; phrase?: Phrase; exerciseId?: ExerciseId };

function listOpeningCues(step: SessionStep, atMs: number): Cue[] {
  if (step.kind === 'work') return [{ atMs, tone: 'start' }];
  if (step.kind !== 'getReady') return [{ atMs, tone: 'transition', phrase: step.kind }];
  const phrase = step.transfer ?? 'getReady';
  return [
    { atMs, tone: 'transition', phrase },
    { atMs: atMs + NAME_DELAYS_MS[phrase], exerciseId: getStepExercise(step)?.id },
  ];
}

/** Every cue of the timeline, in order. */
export function listCues(steps: SessionStep[]): Cue[] {
  const cues: Cue[] = [];
  let positionMs = 0;
  for (const step of steps) {
    const stepMs = getStepMs(step);
    cues.push(...listOpeningCues(step, positionMs));
    positionMs += stepMs;
    if (stepMs >= MIN_SPOKEN_COUNTDOWN_STEP_MS) {
      cues.push({ atMs: positionMs - COUNTDOWN_MS, phrase: 'countdown' });
    }
  }
  return [...cues, { atMs: positionMs, tone: 'finish', phrase: 'finish' }];
}
