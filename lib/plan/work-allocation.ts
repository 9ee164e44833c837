import type { Exercise, Intensity } from '@/lib/catalog/types';
import type { SessionItem } from '@/lib/records';

import { getCycleSec, getDurationSec, MAX_WORK_SEC, MIN_WORK_SEC } from './duration';

/** Harder exercises get a smaller share of the time. */
const TIME_SHARES: Record<Intensity, number> = { 1: 1, 2: 0.9, 3: 0.7 };

type AllocationTarget = { minutes: number; rounds: number; restSec: number };

/** Gives each exercise whole cycles of work, so that the session lasts as near `minutes` as it can. */
export function allocateWork(
  exercises: Exercise[],
  { minutes, rounds, restSec }: AllocationTarget,
): SessionItem[] {
  const allocations = exercises.map((exercise) => {
    const cycleSec = getCycleSec(exercise);
    return { exercise, cycleSec, workSec: Math.ceil(MIN_WORK_SEC / cycleSec) * cycleSec };
  });
  const listItems = (): SessionItem[] =>
    allocations.map(({ exercise, workSec }) => ({
      exerciseId: exercise.id,
      workSec,
      reps: workSec / exercise.tempoSec,
    }));

  let remainingSec =
    (minutes * 60 - getDurationSec({ items: listItems(), rounds, restSec })) / rounds;
  for (;;) {
    let next: (typeof allocations)[number] | undefined;
    let lowestLoad = Infinity;
    for (const allocation of allocations) {
      const { exercise, cycleSec, workSec } = allocation;
      const load = (workSec + cycleSec / 2) / TIME_SHARES[exercise.intensity];
      const reducesError = cycleSec < 2 * remainingSec;
      if (reducesError && workSec + cycleSec <= MAX_WORK_SEC && load < lowestLoad) {
        next = allocation;
        lowestLoad = load;
      }
    }
    if (!next) return listItems();
    next.workSec += next.cycleSec;
    remainingSec -= next.cycleSec;
  }
}
