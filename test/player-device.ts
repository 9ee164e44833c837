import { listRecords } from '@/db/records';
import type { Seed } from '@/dev/seed';
import { toLocalDate } from '@/lib/dates';
import type { Session } from '@/lib/player/session';
import { createSessionController, type SessionController } from '@/lib/player/session-controller';
import type { Workout } from '@/lib/records';

import { TEST_NOW } from './fixtures';
import { createPlayerSeed } from './session-builders';
import { createTestServices, type TestServices } from './test-services';

export type PlayerDevice = {
  services: TestServices;
  controller: SessionController;
  getSession(): Session;
};

/** A running planned session, without screens. `prepare` runs before it starts. */
export async function startSession(
  prepare?: (services: TestServices, controller: SessionController) => unknown,
  seed: Seed = createPlayerSeed(),
): Promise<PlayerDevice> {
  const services = await createTestServices({ seed });
  const controller = createSessionController(services);
  await prepare?.(services, controller);
  controller.open({ kind: 'planned', lowEnergy: false });
  await services.clock.advance(0);
  return {
    services,
    controller,
    getSession() {
      const { status, session } = controller.getState();
      if (!session) throw new Error(`The player has no session with status "${status}"`);
      return session;
    },
  };
}

/** The workouts that the player stored. Seeded ones end before the test's day. */
export async function listNewWorkouts({ database }: TestServices): Promise<Workout[]> {
  const workouts = await database.read((reader) => listRecords(reader, 'workout'));
  return workouts.filter(({ localDate }) => localDate >= toLocalDate(TEST_NOW));
}

export function listPlayedTones({ cuePlayer }: TestServices): string[] {
  return cuePlayer.state.playedCues.filter((cue) => cue.startsWith('tone:'));
}

/** Seconds from its scheduling to each pending transition notification. */
export function listTransitionDelays({ notifier }: TestServices): number[] {
  return notifier
    .listPending('transition')
    .map(({ trigger }) => (trigger.kind === 'interval' ? trigger.delaySec : NaN));
}
