import { clearAllTables } from '@/db/clear-tables';
import { listRecords } from '@/db/records';
import { healthExports } from '@/db/schema';
import { HEALTH_PERMISSION } from '@/lib/health/settings';
import { readCheckpoint } from '@/lib/player/checkpoint';
import { toggleEasierVersion } from '@/lib/player/controls';
import { getRemainingSec } from '@/lib/player/session';
import { createSessionController } from '@/lib/player/session-controller';
import { listNewWorkouts, startSession } from '@/test/player-device';
import { createInterruptedSeed, createPlayerSeed } from '@/test/session-builders';
import { createTestServices } from '@/test/test-services';

describe('time', () => {
  test('a pause stops the countdown, and counts towards the end time only', async () => {
    const { services, controller } = await startSession();
    await services.clock.advance(10_000);
    controller.pause();
    await services.clock.advance(60_000);
    controller.resume();
    await services.clock.advance(410_000);
    expect(await listNewWorkouts(services)).toMatchObject([
      { activeSec: 420, endedAt: '2027-01-28T09:49:00.000Z' },
    ]);
  });

  test('a session ended from a long pause ends when it was paused', async () => {
    const { services, controller } = await startSession();
    await services.clock.advance(120_000);
    controller.pause();
    await services.clock.advance(3_600_000);
    controller.end();
    expect(await listNewWorkouts(services)).toMatchObject([
      { activeSec: 120, endedAt: '2027-01-28T09:43:00.000Z', completedFully: false },
    ]);
  });

  test('a session resumed after a pause of two days is a 7-minute workout on that day', async () => {
    const { services, controller } = await startSession();
    await services.clock.advance(120_000);
    controller.pause();
    await services.clock.advance(48 * 3_600_000);
    controller.resume();
    await services.clock.advance(300_000);
    expect(await listNewWorkouts(services)).toMatchObject([
      {
        localDate: '2027-01-30',
        startedAt: '2027-01-30T09:41:00.000Z',
        endedAt: '2027-01-30T09:48:00.000Z',
      },
    ]);
  });

  test('a session that crosses midnight counts for the day of its start', async () => {
    const { services, controller } = await startSession(({ clock }) =>
      clock.setNow(new Date(2027, 0, 28, 23, 57)),
    );
    await services.clock.advance(120_000);
    controller.pause();
    await services.clock.advance(120_000);
    controller.resume();
    await services.clock.advance(300_000);
    expect(await listNewWorkouts(services)).toMatchObject([{ localDate: '2027-01-28' }]);
  });

  test('a change of the wall clock changes nothing', async () => {
    const { services, getSession } = await startSession();
    services.clock.setNow(new Date('2027-03-01T00:00:00Z'));
    await services.clock.advance(10_000);
    expect(getRemainingSec(getSession())).toBe(30);
    await services.clock.advance(410_000);
    expect(await listNewWorkouts(services)).toMatchObject([
      { localDate: '2027-01-28', endedAt: '2027-01-28T09:48:00.000Z' },
    ]);
  });

  test('the state changes once a second during work', async () => {
    const { services, controller } = await startSession();
    await services.clock.advance(8000);
    const listener = jest.fn();
    controller.subscribe(listener);
    await services.clock.advance(31_000);
    expect(listener).toHaveBeenCalledTimes(31);
  });
});

describe('storage', () => {
  test('under 60 active seconds, nothing is stored', async () => {
    const { services, controller } = await startSession();
    await services.clock.advance(59_999);
    controller.end();
    await services.clock.advance(0);
    expect(controller.getState().status).toBe('discarded');
    expect(await listNewWorkouts(services)).toEqual([]);
    expect(await services.database.read(readCheckpoint)).toBeNull();
  });

  test('workout, achievement, health export and checkpoint change together', async () => {
    const seed = {
      ...createPlayerSeed(undefined, { doneCount: 0 }),
      healthSettings: { enabled: true },
      deviceValues: [[HEALTH_PERMISSION, 'granted']],
    };
    const { services, controller } = await startSession(undefined, seed);
    const countRows = () =>
      services.database.read(async (reader) => ({
        workouts: (await listRecords(reader, 'workout')).length,
        achievements: (await listRecords(reader, 'achievement')).length,
        exports: await reader.$count(healthExports),
        hasCheckpoint: (await readCheckpoint(reader)) !== null,
      }));
    services.driver.failingStatements = /insert into "health_exports"/;
    await services.clock.advance(420_000);
    expect(controller.getState().status).toBe('saveFailed');
    expect(await countRows()).toEqual({
      workouts: 0,
      achievements: 0,
      exports: 0,
      hasCheckpoint: true,
    });

    services.driver.failingStatements = null;
    controller.end();
    expect(await countRows()).toEqual({
      workouts: 1,
      achievements: 1,
      exports: 1,
      hasCheckpoint: false,
    });
  });

  test('a finished session that could not be stored is stored whole when reopened', async () => {
    const { services, controller } = await startSession();
    services.driver.failingStatements = /insert into "workouts"/;
    await services.clock.advance(420_000);
    controller.close();
    services.driver.failingStatements = null;
    controller.open({ kind: 'resume' });
    await services.clock.advance(0);
    expect(await listNewWorkouts(services)).toMatchObject([
      { activeSec: 420, completedFully: true },
    ]);
  });

  test('a failed checkpoint write never ends the session', async () => {
    const { services, getSession } = await startSession();
    services.driver.failingStatements = /insert into "device_values"/;
    await services.clock.advance(50_000);
    expect(getSession().activeMs).toBe(50_000);
  });

  test('nothing is written into a database that was cleared under the session', async () => {
    const { services } = await startSession();
    await services.database.write(clearAllTables);
    await services.clock.advance(420_000);
    expect(await listNewWorkouts(services)).toEqual([]);
    expect(await services.database.read(readCheckpoint)).toBeNull();
  });
});

describe('checkpoint', () => {
  test('is stored at each phase', async () => {
    const { services } = await startSession();
    await services.clock.advance(45_000);
    expect(await services.database.read(readCheckpoint)).toMatchObject({ activeMs: 40_000 });
  });

  test('is stored at each control action', async () => {
    const { services, controller } = await startSession();
    await services.clock.advance(12_000);
    controller.applyControl(toggleEasierVersion);
    expect(await services.database.read(readCheckpoint)).toMatchObject({
      activeMs: 12_000,
      easierExerciseIds: ['seated-march'],
    });
  });

  test('is stored when the app leaves the foreground', async () => {
    const { services } = await startSession();
    await services.clock.advance(12_500);
    services.appLifecycle.setForeground(false);
    expect(await services.database.read(readCheckpoint)).toMatchObject({ activeMs: 12_500 });
  });

  test('starting the planned session again restores it, paused', async () => {
    const { controller } = await startSession(undefined, createInterruptedSeed(240));
    expect(controller.getState()).toMatchObject({
      status: 'paused',
      session: { activeMs: 240_000 },
    });
  });

  test('starting again after a few seconds starts from the beginning', async () => {
    const { controller } = await startSession(undefined, createInterruptedSeed(20));
    expect(controller.getState()).toMatchObject({ status: 'running', session: { activeMs: 0 } });
  });

  test('starting the routine stores the interrupted session first', async () => {
    const services = await createTestServices({ seed: createInterruptedSeed(240) });
    const controller = createSessionController(services);
    controller.open({ kind: 'routine' });
    await services.clock.advance(0);
    expect(await listNewWorkouts(services)).toMatchObject([{ activeSec: 240 }]);
    expect(controller.getState().session?.content.titleKey).toBe('twoMinuteRoutine');
  });
});

test.each([
  ['nothing was interrupted', { kind: 'resume' }],
  ['the plan is finished', { kind: 'planned', lowEnergy: false }],
] as const)('no session opens when %s', async (_, request) => {
  const seed = createPlayerSeed(undefined, { doneCount: 28 });
  const services = await createTestServices({ seed });
  const controller = createSessionController(services);
  controller.open(request);
  await services.clock.advance(0);
  expect(controller.getState().status).toBe('unavailable');
});

test('a player closed while it opens starts nothing', async () => {
  const services = await createTestServices({ seed: createPlayerSeed() });
  const controller = createSessionController(services);
  controller.open({ kind: 'routine' });
  controller.close();
  await services.clock.advance(10_000);
  expect(controller.getState().status).toBe('idle');
  expect(services.cuePlayer.state.playedCues).toEqual([]);
});
