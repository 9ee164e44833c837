import { FLOOR_TRANSFER_SEC, listSessionSteps, type SessionContent } from '@/lib/plan/duration';
import { applyLowEnergyMode } from '@/lib/plan/low-energy';

import { getCurrentStep, type Session } from './session';
import {
  assignTransfers,
  findBlockIndex,
  findNextBlockIndex,
  getStep,
  getStepMs,
  isOnFloor,
} from './timeline';

export const EXTRA_REST_SEC = 15;

export type Control = (session: Session) => Session;

/** A transfer is complete once its time has passed, although its get-ready step goes on. */
function isUserOnFloor(session: Session): boolean {
  const step = getCurrentStep(session);
  const isTransferOver = session.stepElapsedMs >= FLOOR_TRANSFER_SEC * 1000;
  if (step.kind === 'getReady' && step.transfer && isTransferOver) {
    return step.transfer === 'toFloor';
  }
  return isOnFloor(session.steps, session.stepIndex);
}

function jumpToStep(session: Session, stepIndex: number, steps = session.steps): Session {
  return {
    ...session,
    steps: assignTransfers(steps, stepIndex, isUserOnFloor(session)),
    stepIndex,
    stepElapsedMs: 0,
  };
}

/** Goes to the next exercise or rest. Skipping the last exercise finishes the session. */
export function skipBlock(session: Session): Session {
  const { steps, stepIndex } = session;
  const nextIndex = findNextBlockIndex(steps, stepIndex);
  if (nextIndex !== -1) return jumpToStep(session, nextIndex);
  const lastIndex = steps.length - 1;
  return { ...session, stepIndex: lastIndex, stepElapsedMs: getStepMs(getStep(steps, lastIndex)) };
}

/** Goes to the exercise before the current block. The first exercise starts again. */
export function goToPreviousExercise(session: Session): Session {
  const { steps, stepIndex } = session;
  const blockIndex = findBlockIndex(steps, stepIndex);
  const previousIndex = steps.slice(0, blockIndex).findLastIndex(({ kind }) => kind === 'getReady');
  return jumpToStep(session, Math.max(0, previousIndex));
}

export function addRest(session: Session): Session {
  const steps = session.steps.map((step, stepIndex) =>
    stepIndex === session.stepIndex && step.kind === 'rest'
      ? { ...step, durationSec: step.durationSec + EXTRA_REST_SEC }
      : step,
  );
  return { ...session, steps };
}

/**
 * Switches the current exercise to or from its own easier variant, in every round. It never becomes
 * another exercise, so it cannot become one that the answers exclude.
 */
export function toggleEasierVersion(session: Session): Session {
  const step = getCurrentStep(session);
  if (step.kind === 'rest') return session;
  const exerciseIds = new Set(session.easierExerciseIds);
  if (!exerciseIds.delete(step.item.exerciseId)) exerciseIds.add(step.item.exerciseId);
  return { ...session, easierExerciseIds: [...exerciseIds] };
}

/** Restarts the current block with `newContent`. A round that has been reached is never removed. */
export function replaceContent(session: Session, newContent: SessionContent): Session {
  const current = getCurrentStep(session);
  const reachedRound = current.kind === 'rest' ? current.round + 1 : current.round;
  const content = { ...newContent, rounds: Math.max(newContent.rounds, reachedRound) };
  const steps = listSessionSteps(content);
  const stepIndex = steps.findLastIndex(
    (step) =>
      step.round === current.round &&
      (current.kind === 'rest'
        ? step.kind === 'rest'
        : step.kind === 'getReady' && step.set <= current.set),
  );
  return { ...jumpToStep(session, stepIndex, steps), content };
}

export function switchToLowEnergy(session: Session): Session {
  if (session.lowEnergy) return session;
  const content = applyLowEnergyMode(session.content, session.questionnaire);
  return { ...replaceContent(session, content), lowEnergy: true };
}
