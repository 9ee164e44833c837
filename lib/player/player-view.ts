import type { Condition, ExerciseId } from '@/lib/catalog/types';
import type { SessionStep } from '@/lib/plan/duration';

import { getCurrentStep, getPositionMs, getRemainingSec, type Session } from './session';
import {
  findBlockIndex,
  findNextBlockIndex,
  getPhaseName,
  getStepExercise,
  getStepStartMs,
  isOnFloor,
} from './timeline';

/** The figure of a rest and of the summary. */
export const CALM_EXERCISE_ID: ExerciseId = 'belly-breathing';

type Demonstration = { exerciseId: ExerciseId; isEasier: boolean };

export type NextBlock = Demonstration & { isRest: boolean; durationSec: number };

/** What the player shows at one moment. */
export type PlayerView = Demonstration & {
  step: SessionStep;
  phase: ReturnType<typeof getPhaseName>;
  side?: 'first' | 'second';
  isOnFloor: boolean;
  elapsedMs: number;
  tempoMultiplier: number;
  remainingSec: number;
  remainingFraction: number;
  roundCount: number;
  setCount: number;
  /** The round's progress in sets: 1.5 is halfway through the second. */
  setProgress: number;
  conditions: Condition[];
  next: NextBlock | null;
};

function getDemonstration(session: Session, step: SessionStep): Demonstration {
  const exercise = getStepExercise(step);
  return {
    exerciseId: exercise?.id ?? CALM_EXERCISE_ID,
    isEasier: exercise !== null && session.easierExerciseIds.includes(exercise.id),
  };
}

function getSide(step: SessionStep): PlayerView['side'] {
  if (step.kind === 'switchSides') return 'second';
  return step.kind === 'work' ? step.side : undefined;
}

function getSetProgress(session: Session): number {
  const { steps, stepIndex, content } = session;
  const step = getCurrentStep(session);
  if (step.kind === 'rest') return content.items.length;
  const nextBlockIndex = findNextBlockIndex(steps, stepIndex);
  const startMs = getStepStartMs(steps, findBlockIndex(steps, stepIndex));
  const endMs = getStepStartMs(steps, nextBlockIndex === -1 ? steps.length : nextBlockIndex);
  return step.set - 1 + (getPositionMs(session) - startMs) / (endMs - startMs);
}

function getNextBlock(session: Session): NextBlock | null {
  const step = session.steps[findNextBlockIndex(session.steps, session.stepIndex)];
  if (!step) return null;
  return {
    ...getDemonstration(session, step),
    isRest: step.kind === 'rest',
    durationSec: Math.round(step.kind === 'rest' ? step.durationSec : step.item.workSec),
  };
}

export function getPlayerView(session: Session): PlayerView {
  const step = getCurrentStep(session);
  const remainingSec = getRemainingSec(session);
  return {
    ...getDemonstration(session, step),
    step,
    phase: getPhaseName(step),
    side: getSide(step),
    isOnFloor: isOnFloor(session.steps, session.stepIndex),
    elapsedMs: session.stepElapsedMs,
    tempoMultiplier: session.content.tempoMultiplier ?? 1,
    remainingSec,
    remainingFraction: remainingSec / Math.round(step.durationSec),
    roundCount: session.content.rounds,
    setCount: session.content.items.length,
    setProgress: getSetProgress(session),
    conditions: session.questionnaire.conditions,
    next: getNextBlock(session),
  };
}
