import type { Seed } from '@/dev/seed';
import { EXERCISES } from '@/lib/catalog/exercises';
import type { AchievementCode, Workout } from '@/lib/records';

import { createSeed, type SeedOptions } from './fixtures';

type HistorySeed = ReturnType<typeof createSeed>;

/** About ten years at four sessions a week. */
export const TEN_YEAR_WORKOUT_COUNT = 2_080;

/** The number of `createSeed` sessions after which each achievement is certain to be reached. */
const UNLOCKING_SESSION_COUNTS: Record<AchievementCode, number> = {
  'first-session': 1,
  'four-sessions-in-week': 7,
  '100-minutes': 10,
  '10-sessions': 10,
  'half-plan': 14,
  'plan-complete': 28,
};

const LOW_ENERGY_CONTENT = {
  activeSec: 540,
  rounds: 2,
  exerciseIds: EXERCISES.filter(({ position }) => position === 'seated')
    .slice(0, 5)
    .map(({ id }) => id),
};

const NOTES = [
  'Slept badly, so I stayed on the chair.',
  'Easier by the second round.',
  'Knees were stiff at first. Took a longer rest halfway.',
];

/** Adds the achievement records that the seed's sessions would have stored. */
export function addAchievements<Base extends Seed>(seed: Base): Base {
  const achievements = Object.entries(UNLOCKING_SESSION_COUNTS).flatMap(([code, sessionCount]) => {
    const workout = seed.workouts?.[sessionCount - 1];
    if (!workout) return [];
    return {
      id: `${code}:${workout.id}`,
      code,
      workoutId: workout.id,
      unlockedAt: workout.endedAt,
    };
  });
  return { ...seed, achievements };
}

/** `age` is 0 for the latest workout, which is a low-energy one with a note. */
function varyWorkout(workout: Workout, age: number): Workout {
  const lowEnergy = age % 5 === 0;
  const answers = ['same', 'better', 'same', 'same', 'worse', 'better', 'same'] as const;
  return {
    ...workout,
    lowEnergy,
    ...(lowEnergy && LOW_ENERGY_CONTENT),
    effort: 2 + (age % 3),
    note: age % 4 === 0 ? NOTES[age % NOTES.length] : undefined,
    checkIns: workout.checkIns?.map((checkIn) => ({
      ...checkIn,
      answer: answers[age % answers.length] ?? 'same',
    })),
  };
}

/** Like `createSeed`, with achievements, efforts, notes and low-energy days. */
export function createVariedSeed(options: SeedOptions): HistorySeed {
  const seed = createSeed(options);
  const workouts = seed.workouts.map((workout, index) =>
    varyWorkout(workout, seed.workouts.length - 1 - index),
  );
  return addAchievements({ ...seed, workouts });
}
