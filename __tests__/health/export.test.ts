import { isWorkoutExported } from '@/db/health-exports';
import { deleteWorkout, saveRecord } from '@/db/records';
import { queueHealthExport, RETRY_DELAY_MS, startHealthExport } from '@/lib/health/export';
import { disableHealthExport, enableHealthExport, readHealthSettings } from '@/lib/health/settings';
import { createSeed, createWorkout } from '@/test/fixtures';
import { createTestServices } from '@/test/test-services';

async function startDevice({ isEnabled = true } = {}) {
  const services = await createTestServices({ seed: createSeed() });
  const { appLifecycle, clock, database, healthStore } = services;
  if (isEnabled) await enableHealthExport(database, await healthStore.requestPermission());
  const stop = startHealthExport(services);
  await clock.advance(0);
  return {
    ...services,
    stop,
    async recordWorkout(localDate = '2027-01-28') {
      const workout = createWorkout(localDate);
      await database.write(async (transaction) => {
        await saveRecord(transaction, 'workout', workout);
        await queueHealthExport(transaction, workout.id);
      });
      await clock.advance(0);
      return workout;
    },
    async returnToApp() {
      appLifecycle.setForeground(true);
      await clock.advance(0);
    },
    listExportedIds: () => healthStore.listWorkouts().map(({ id }) => id),
  };
}

test('a recorded workout is written once, with its start and end', async () => {
  const device = await startDevice();

  const { id } = await device.recordWorkout();
  await device.returnToApp();

  expect(device.healthStore.saveCalls).toEqual([
    {
      id,
      version: 1,
      start: new Date('2027-01-28T10:15:00Z'),
      end: new Date('2027-01-28T10:25:00Z'),
    },
  ]);
  expect(await device.database.read((reader) => isWorkoutExported(reader, id))).toBe(true);
});

test('export is off by default, even with permission', async () => {
  const device = await startDevice({ isEnabled: false });
  device.healthStore.state.access = 'granted';
  await device.returnToApp();

  await device.recordWorkout();

  expect(device.healthStore.saveCalls).toEqual([]);
});

test('turning export on does not write the workouts recorded while it was off', async () => {
  const device = await startDevice();
  await device.database.write(disableHealthExport);
  await device.recordWorkout();

  await enableHealthExport(device.database, 'granted');
  await device.returnToApp();

  expect(device.healthStore.saveCalls).toEqual([]);
});

test('an edit of an exported workout does not write it again', async () => {
  const device = await startDevice();
  const workout = await device.recordWorkout();

  await device.database.write((transaction) =>
    saveRecord(transaction, 'workout', { ...workout, note: 'Easy' }),
  );
  await device.returnToApp();

  expect(device.healthStore.saveCalls).toHaveLength(1);
});

describe('after a failed write', () => {
  async function startWithFailedWrite() {
    const device = await startDevice();
    device.healthStore.state.isFailing = true;
    const workout = await device.recordWorkout();
    device.healthStore.state.isFailing = false;
    return { device, workout };
  }

  test('the failure is logged, and nothing is retried at once', async () => {
    const { device, workout } = await startWithFailedWrite();

    expect(device.healthStore.saveCalls).toHaveLength(1);
    expect(device.logger.errors).toMatchObject([{ message: 'Health store export failed' }]);
    expect(await device.database.read((reader) => isWorkoutExported(reader, workout.id))).toBe(
      false,
    );
  });

  test('the next foreground retries with a higher version', async () => {
    const { device, workout } = await startWithFailedWrite();

    await device.returnToApp();

    expect(device.healthStore.listWorkouts()).toMatchObject([{ id: workout.id, version: 2 }]);
  });

  test('an app that stays open retries after the delay', async () => {
    const { device, workout } = await startWithFailedWrite();

    await device.clock.advance(RETRY_DELAY_MS);

    expect(device.listExportedIds()).toEqual([workout.id]);
  });

  test('a stopped export does not retry', async () => {
    const { device } = await startWithFailedWrite();
    device.stop();

    await device.clock.advance(RETRY_DELAY_MS);

    expect(device.listExportedIds()).toEqual([]);
  });

  test('a later workout is still written', async () => {
    const { device } = await startWithFailedWrite();

    const laterWorkout = await device.recordWorkout('2027-01-29');

    expect(device.listExportedIds()).toEqual([laterWorkout.id]);
  });

  test('a workout that is deleted meanwhile is never written', async () => {
    const { device, workout } = await startWithFailedWrite();

    await device.database.write((transaction) => deleteWorkout(transaction, workout.id));
    await device.returnToApp();

    expect(device.listExportedIds()).toEqual([]);
  });
});

describe('after permission is revoked', () => {
  async function startWithRevokedPermission() {
    const device = await startDevice();
    device.healthStore.state.access = 'denied';
    return { device, workout: await device.recordWorkout() };
  }

  test('denied is stored on the device, and the account’s setting is unchanged', async () => {
    const { device } = await startWithRevokedPermission();

    expect(await device.database.read(readHealthSettings)).toEqual({
      enabled: true,
      permission: 'denied',
    });
    expect(device.healthStore.saveCalls).toEqual([]);
  });

  test('granting it again writes the workout that was waiting', async () => {
    const { device, workout } = await startWithRevokedPermission();

    device.healthStore.state.access = 'granted';
    await device.returnToApp();

    expect(device.listExportedIds()).toEqual([workout.id]);
  });
});
