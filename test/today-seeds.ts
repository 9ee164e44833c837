import { addHours } from 'date-fns/addHours';

import type { Seed } from '@/dev/seed';
import type { CheckInAnswer } from '@/lib/plan/check-in';
import { CHECKPOINT } from '@/lib/player/checkpoint';
import type { Plan, Workout } from '@/lib/records';

import { createSeed } from './fixtures';
import { createTestSession } from './session-builders';

type PlanSeed = ReturnType<typeof createSeed>;

/** Changes the last `count` workouts. */
export function changeLastWorkouts(
  seed: PlanSeed,
  count: number,
  getChanges: (workout: Workout) => Partial<Workout>,
): PlanSeed {
  const changed = seed.workouts
    .slice(-count)
    .map((workout) => ({ ...workout, ...getChanges(workout) }));
  return { ...seed, workouts: [...seed.workouts.slice(0, -count), ...changed] };
}

export function changePlan(seed: PlanSeed, changes: Partial<Plan>): PlanSeed {
  return { ...seed, plans: seed.plans.map((plan) => ({ ...plan, ...changes })) };
}

function answerAfter(workout: Workout, hours: number, answer: CheckInAnswer): Partial<Workout> {
  return { checkIns: [{ answer, answeredAt: addHours(workout.endedAt, hours).toISOString() }] };
}

/** At `TEST_NOW`, session 11 is due at 12 minutes and Tuesday's session awaits its check-in. */
export function createCheckInSeed(): PlanSeed {
  return changeLastWorkouts(createSeed({ doneCount: 10 }), 1, () => ({ checkIns: [] }));
}

export function createRepeatedWorseSeed(): PlanSeed {
  return changeLastWorkouts(createSeed({ doneCount: 10 }), 2, (workout) =>
    answerAfter(workout, 21, 'worse'),
  );
}

/** Adds a checkpoint of the next session, at 240 s. */
export function interruptNextSession(seed: PlanSeed): Seed {
  const index = seed.workouts.length + 1;
  const checkpoint = { ...createTestSession(240), plannedSessionId: `1:${index}`, index };
  return { ...seed, deviceValues: [[CHECKPOINT, checkpoint]] };
}

/** At `TEST_NOW`, eight comfortable sessions of a fixed duration have their 48-hour answer. */
export function createOfferSeed(): PlanSeed {
  const seed = createSeed({
    doneCount: 8,
    answers: { fixedDuration: true, weekdays: [0, 1, 4, 6] },
  });
  return changeLastWorkouts(seed, 8, (workout) => ({
    effort: 2,
    ...answerAfter(workout, 48, 'same'),
  }));
}
