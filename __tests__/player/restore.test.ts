import { saveRecord, saveSingleton } from '@/db/records';
import type { SessionRequest } from '@/lib/navigation';
import { isSeatedSession } from '@/lib/plan/duration';
import { readCheckpoint } from '@/lib/player/checkpoint';
import { switchToLowEnergy } from '@/lib/player/controls';
import { getCurrentStep } from '@/lib/player/session';
import { createSessionController } from '@/lib/player/session-controller';
import type { Questionnaire } from '@/lib/records';
import { createQuestionnaire, createWorkout } from '@/test/fixtures';
import { listNewWorkouts } from '@/test/player-device';
import { createInterruptedSeed } from '@/test/session-builders';
import { createTestServices, type TestServices } from '@/test/test-services';

/** Opens the player on a session that started at 09:41 on 28 January and was interrupted at 09:45. */
async function reopenPlayer(
  prepare: (services: TestServices) => unknown,
  request: SessionRequest = { kind: 'resume' },
) {
  const services = await createTestServices({ seed: createInterruptedSeed(240) });
  await prepare(services);
  const controller = createSessionController(services);
  controller.open(request);
  await services.clock.advance(0);
  return { services, controller };
}

describe('times', () => {
  test.each([
    ['2 minutes', '2027-01-28T09:47', '2027-01-28T09:41', '2027-01-28T09:50'],
    ['10 hours', '2027-01-28T19:45', '2027-01-28T19:41', '2027-01-28T19:48'],
    ['2 days', '2027-01-30T10:00', '2027-01-30T09:56', '2027-01-30T10:03'],
  ])('resumed %s later, the workout ends at its true time', async (_, now, start, end) => {
    const { services, controller } = await reopenPlayer(({ clock }) =>
      clock.setNow(new Date(`${now}Z`)),
    );
    controller.resume();
    await services.clock.advance(180_000);
    expect(await listNewWorkouts(services)).toMatchObject([
      {
        activeSec: 420,
        localDate: now.slice(0, 10),
        startedAt: `${start}:00.000Z`,
        endedAt: `${end}:00.000Z`,
      },
    ]);
  });

  test('opened 2 days later and ended without resuming, it keeps its own day', async () => {
    const { services, controller } = await reopenPlayer(({ clock }) =>
      clock.setNow(new Date('2027-01-30T10:00Z')),
    );
    controller.end();
    expect(await listNewWorkouts(services)).toMatchObject([
      { localDate: '2027-01-28', endedAt: '2027-01-28T09:45:00.000Z' },
    ]);
  });
});

describe('after the answers have changed', () => {
  const reopenWithAnswers = (answers: Partial<Questionnaire>) =>
    reopenPlayer(({ database }) =>
      database.write((transaction) =>
        saveSingleton(transaction, 'questionnaire', createQuestionnaire(answers)),
      ),
    );

  test('an exercise that is now excluded is gone, and the position is kept', async () => {
    const { controller } = await reopenWithAnswers({ standing: 'seated' });
    const session = controller.getState().session!;
    expect(isSeatedSession(session.content)).toBe(true);
    expect(session.activeMs).toBe(240_000);
    expect(getCurrentStep(session)).toMatchObject({ kind: 'getReady', round: 2, set: 3 });
  });

  test('a switch to low energy follows the new answers', async () => {
    const { controller } = await reopenWithAnswers({
      excludedExerciseIds: ['seated-heel-toe-rocks'],
    });
    const { items } = switchToLowEnergy(controller.getState().session!).content;
    expect(items.map(({ exerciseId }) => exerciseId)).not.toContain('seated-heel-toe-rocks');
  });
});

describe('after another device has done the same session', () => {
  function syncWorkout({ clock, database }: TestServices) {
    clock.setNow(new Date('2027-01-30T10:00Z'));
    const workout = createWorkout('2027-01-28', { plannedSessionId: '1:1' });
    return database.write((transaction) => saveRecord(transaction, 'workout', workout));
  }

  test('resuming stores the part that was done instead', async () => {
    const { services, controller } = await reopenPlayer(syncWorkout);
    expect(controller.getState().status).toBe('outdated');
    const workouts = await listNewWorkouts(services);
    expect(workouts.map(({ activeSec }) => activeSec).sort()).toEqual([240, 600]);
    expect(await services.database.read(readCheckpoint)).toBeNull();
  });

  test('starting the planned session starts the next one', async () => {
    const { controller } = await reopenPlayer(syncWorkout, { kind: 'planned', lowEnergy: false });
    expect(controller.getState()).toMatchObject({
      status: 'running',
      session: { plannedSessionId: '1:2' },
    });
  });
});
