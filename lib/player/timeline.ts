import { getExercise } from '@/lib/catalog/exercises';
import type { Exercise } from '@/lib/catalog/types';
import { FLOOR_TRANSFER_SEC, GET_READY_SEC, type SessionStep } from '@/lib/plan/duration';

export function getStep(steps: SessionStep[], stepIndex: number): SessionStep {
  const step = steps[stepIndex];
  if (!step) throw new RangeError(`stepIndex ${stepIndex} is outside ${steps.length} steps`);
  return step;
}

export function getStepMs(step: SessionStep): number {
  return Math.round(step.durationSec * 1000);
}

export function getStepStartMs(steps: SessionStep[], stepIndex: number): number {
  return steps.slice(0, stepIndex).reduce((totalMs, step) => totalMs + getStepMs(step), 0);
}

export function getStepExercise(step: SessionStep): Exercise | null {
  return step.kind === 'rest' ? null : getExercise(step.item.exerciseId);
}

function isFloorStep(step: SessionStep): boolean {
  return getStepExercise(step)?.position === 'floor';
}

/** Where the user is when the step at `stepIndex` starts. */
export function isOnFloor(steps: SessionStep[], stepIndex: number): boolean {
  const step = getStep(steps, stepIndex);
  if (step.kind === 'rest') return isOnFloor(steps, stepIndex + 1);
  return step.kind === 'getReady' && step.transfer
    ? step.transfer === 'toChair'
    : isFloorStep(step);
}

/**
 * Gives time to get down or up wherever it is needed from `fromIndex` on. A jump changes where the
 * user comes from, so the transfers of the original order no longer apply.
 */
export function assignTransfers(
  steps: SessionStep[],
  fromIndex: number,
  startsOnFloor: boolean,
): SessionStep[] {
  let wasOnFloor = startsOnFloor;
  return steps.map((step, stepIndex) => {
    if (stepIndex < fromIndex || step.kind !== 'getReady') return step;
    if (isFloorStep(step) === wasOnFloor) {
      return { ...step, transfer: undefined, durationSec: GET_READY_SEC };
    }
    wasOnFloor = !wasOnFloor;
    const transfer = wasOnFloor ? 'toFloor' : 'toChair';
    return { ...step, transfer, durationSec: GET_READY_SEC + FLOOR_TRANSFER_SEC };
  });
}

/** A block is a rest, or an exercise from its get-ready step to its last work step. */
function isBlockStart(step: SessionStep): boolean {
  return step.kind === 'getReady' || step.kind === 'rest';
}

/** -1 in the last block. */
export function findNextBlockIndex(steps: SessionStep[], stepIndex: number): number {
  return steps.findIndex((step, index) => index > stepIndex && isBlockStart(step));
}

export function findBlockIndex(steps: SessionStep[], stepIndex: number): number {
  return steps.slice(0, stepIndex + 1).findLastIndex(isBlockStart);
}

/** The step's kind, or its floor transfer if it has one. */
export function getPhaseName(step: SessionStep): SessionStep['kind'] | 'toFloor' | 'toChair' {
  return step.kind === 'getReady' ? (step.transfer ?? step.kind) : step.kind;
}
