import { getExercise } from '@/lib/catalog/exercises';
import type { Exercise } from '@/lib/catalog/types';
import type { PlannedSession, SessionItem } from '@/lib/records';

export const GET_READY_SEC = 8;
export const FLOOR_TRANSFER_SEC = 20;
export const MIN_WORK_SEC = 20;
export const MAX_WORK_SEC = 60;
const SIDE_SWITCH_SEC = 4;
const FLOOR_SIDE_SWITCH_SEC = 8;

/** What the player needs to run a session. A missing `tempoMultiplier` means 1. */
export type SessionContent = Omit<PlannedSession, 'id' | 'index'> & { tempoMultiplier?: number };

type SessionStructure = Pick<SessionContent, 'items' | 'rounds' | 'restSec'>;

type ItemStep = {
  durationSec: number;
  /** Starts at 1. */
  round: number;
  /** The item's position in the order of its round. Starts at 1. */
  set: number;
  item: SessionItem;
};

export type SessionStep =
  /** With `transfer`, `durationSec` includes the time to get down to or up from the floor. */
  | (ItemStep & { kind: 'getReady'; transfer?: 'toFloor' | 'toChair' })
  /** A `switchHalfway` exercise has two work steps, with a `switchSides` step between them. */
  | (ItemStep & { kind: 'work'; side?: 'first' | 'second' })
  | (ItemStep & { kind: 'switchSides' })
  /** `round` is the round that has just ended. */
  | { kind: 'rest'; durationSec: number; round: number };

function isFloorItem(item: SessionItem): boolean {
  return getExercise(item.exerciseId).position === 'floor';
}

function listWorkSteps(round: number, set: number, item: SessionItem): SessionStep[] {
  if (getExercise(item.exerciseId).sideMode !== 'switchHalfway') {
    return [{ kind: 'work', durationSec: item.workSec, round, set, item }];
  }
  const switchSec = isFloorItem(item) ? FLOOR_SIDE_SWITCH_SEC : SIDE_SWITCH_SEC;
  return [
    { kind: 'work', side: 'first', durationSec: item.workSec / 2, round, set, item },
    { kind: 'switchSides', durationSec: switchSec, round, set, item },
    { kind: 'work', side: 'second', durationSec: item.workSec / 2, round, set, item },
  ];
}

/**
 * The only definition of a session's structure: both the estimate and the player's timeline derive
 * from it. Even rounds of a floor session are reversed, so that no round starts with a transfer.
 */
export function listSessionSteps({ items, rounds, restSec }: SessionStructure): SessionStep[] {
  const evenRoundItems = items.some(isFloorItem) ? [...items].reverse() : items;
  const steps: SessionStep[] = [];
  let isOnFloor = false;

  for (let round = 1; round <= rounds; round++) {
    (round % 2 === 0 ? evenRoundItems : items).forEach((item, itemIndex) => {
      const set = itemIndex + 1;
      if (isFloorItem(item) === isOnFloor) {
        steps.push({ kind: 'getReady', durationSec: GET_READY_SEC, round, set, item });
      } else {
        isOnFloor = !isOnFloor;
        const transfer = isOnFloor ? 'toFloor' : 'toChair';
        const durationSec = GET_READY_SEC + FLOOR_TRANSFER_SEC;
        steps.push({ kind: 'getReady', transfer, durationSec, round, set, item });
      }
      steps.push(...listWorkSteps(round, set, item));
    });
    if (round < rounds) steps.push({ kind: 'rest', durationSec: restSec, round });
  }
  return steps;
}

export function getDurationSec(session: SessionStructure): number {
  return listSessionSteps(session).reduce((total, step) => total + step.durationSec, 0);
}

export function estimateMinutes(session: SessionStructure): number {
  return Math.round(getDurationSec(session) / 60);
}

/** A cycle is one repetition, or one on each side, so that both sides get the same work. */
export function getRepsPerCycle(exercise: Exercise): number {
  return exercise.sideMode === 'none' ? 1 : 2;
}

export function getCycleSec(exercise: Exercise): number {
  return exercise.tempoSec * getRepsPerCycle(exercise);
}

export function isSeatedSession({ items }: Pick<SessionContent, 'items'>): boolean {
  return items.every((item) => getExercise(item.exerciseId).position === 'seated');
}
