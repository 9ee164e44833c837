import type { Exercise, Intensity } from '@/lib/catalog/types';
import type { SessionItem } from '@/lib/records';

import { getCycleSec, getDurationSec, MAX_WORK_SEC, MIN_WORK_SEC } from './duration';

/** Harder exercises get a smaller share of the time. */
const TIME_SHARES: Record<Intensity, number> = { 1: 1, 2: 0.9, 3: 0.7 };

type AllocationTarget = { minutes: number; rounds: number; restSec: number };
type Allocation = { exercise: Exercise; cycleSec: number; workSec: number };

function convertToItem({ exercise, workSec }: Allocation): SessionItem {
  return { exerciseId: exercise.id, workSec, reps: workSec / exercise.tempoSec };
}

function getLoad({ exercise, cycleSec, workSec }: Allocation): number {
  return (workSec + cycleSec / 2) / TIME_SHARES[exercise.intensity];
}

/** The least loaded allocation for which one more cycle brings `remainingSec` nearer to 0. */
function findNextAllocation(allocations: Allocation[], remainingSec: number): Allocation | null {
  let next: Allocation | null = null;
  for (const allocation of allocations) {
    const { cycleSec, workSec } = allocation;
    const canGrow = cycleSec < 2 * remainingSec && workSec + cycleSec <= MAX_WORK_SEC;
    if (canGrow && (!next || getLoad(allocation) < getLoad(next))) next = allocation;
  }
  return next;
}

/** Gives each exercise whole cycles of work, so that the session lasts as near `minutes` as it can. */
export function allocateWork(
  exercises: Exercise[],
  { minutes, rounds, restSec }: AllocationTarget,
): SessionItem[] {
  const allocations = exercises.map((exercise) => {
    const cycleSec = getCycleSec(exercise);
    return { exercise, cycleSec, workSec: Math.ceil(MIN_WORK_SEC / cycleSec) * cycleSec };
  });
  const minDurationSec = getDurationSec({ items: allocations.map(convertToItem), rounds, restSec });

  let remainingSec = (minutes * 60 - minDurationSec) / rounds;
  let next = findNextAllocation(allocations, remainingSec);
  while (next) {
    next.workSec += next.cycleSec;
    remainingSec -= next.cycleSec;
    next = findNextAllocation(allocations, remainingSec);
  }
  return allocations.map(convertToItem);
}
