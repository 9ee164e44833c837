import type { ExerciseId } from '@/lib/catalog/types';
import type { SessionContent } from '@/lib/plan/duration';
import { advanceSession, createSession, type Session } from '@/lib/player/session';
import { CHECKPOINT } from '@/lib/player/checkpoint';
import type { Seed } from '@/dev/seed';

import { createQuestionnaire, createSeed, type SeedOptions, TEST_NOW } from './fixtures';

type Structure = Pick<SessionContent, 'items' | 'rounds' | 'restSec'>;

/** Three rounds with 30 s of rest. Each exercise takes 8 s to get ready and 32 s of work. */
export function createStructure(
  exerciseIds: ExerciseId[] = ['seated-march', 'seated-knee-extensions', 'standing-heel-raises'],
): Structure {
  const items = exerciseIds.map((exerciseId) => ({ exerciseId, workSec: 32 }));
  return { items, rounds: 3, restSec: 30 };
}

/** The first session of plan 1, after running for `elapsedSec`. */
export function createTestSession(elapsedSec = 0, structure = createStructure()): Session {
  const prepared = {
    plannedSessionId: '1:1',
    index: 1,
    content: { ...structure, titleKey: 'gentleMix', estMinutes: 10 },
    lowEnergy: false,
    questionnaire: createQuestionnaire(),
  };
  const session = createSession(prepared, '00000000-0000-4000-9000-000000000001', TEST_NOW);
  return advanceSession(session, elapsedSec * 1000);
}

/** An account whose due session has `structure`. By default, it is the second session. */
export function createPlayerSeed(
  structure = createStructure(),
  options: SeedOptions = {},
): ReturnType<typeof createSeed> {
  const seed = createSeed({ doneCount: 1, ...options });
  const plans = seed.plans.map((plan) => ({
    ...plan,
    sessions: plan.sessions.map((session) => ({ ...session, ...structure })),
  }));
  return { ...seed, plans };
}

/** An account whose first session was interrupted after `elapsedSec`. */
export function createInterruptedSeed(elapsedSec: number): Seed {
  return { ...createSeed(), deviceValues: [[CHECKPOINT, createTestSession(elapsedSec)]] };
}
