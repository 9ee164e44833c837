import { ApiError } from '@/api/api-error';
import { createDevApiClient } from '@/dev/api-client';
import { createFakeNetworkMonitor } from '@/dev/fake-network-monitor';
import { getBackoffDelayMs } from '@/lib/sync/backoff';
import { readStoredSyncStatus } from '@/lib/sync/unsynced-changes';
import {
  holdNextResponse,
  listServerWorkouts,
  listWorkouts,
  saveWorkout,
  setOnline,
  settleSync,
  startDevice,
  startPollingDevice,
  startTwoDevices,
} from '@/test/account-devices';
import { createWorkout, TEST_NOW } from '@/test/fixtures';

const workout = createWorkout('2027-01-27');

/** Makes every pull fail, and returns the times of the attempts. */
function failPulls(device, error = new ApiError('no_response')) {
  const attemptTimesMs = [];
  jest.spyOn(device.api, 'pullRecords').mockImplementation(async () => {
    attemptTimesMs.push(device.clock.getMonotonicMs());
    throw error;
  });
  return attemptTimesMs;
}

afterEach(() => jest.restoreAllMocks());

test('a write reaches an open device without any time passing', async () => {
  const [first, second] = await startTwoDevices();

  await saveWorkout(first, workout);

  expect(await listWorkouts(second)).toEqual([workout]);
});

test('a write under a locked screen is uploaded', async () => {
  const device = await startDevice();
  device.appLifecycle.setForeground(false);

  await saveWorkout(device, workout);

  expect(listServerWorkouts(device)).toHaveLength(1);
});

test('an offline device uploads as soon as it reconnects', async () => {
  const device = await startDevice();
  await setOnline(false, device);
  await saveWorkout(device, workout);
  await device.clock.advance(600_000);
  expect(listServerWorkouts(device)).toEqual([]);

  await setOnline(true, device);

  expect(listServerWorkouts(device)).toHaveLength(1);
});

test('a device that wrongly reports no network still uploads and downloads', async () => {
  const [first, second] = await startTwoDevices();
  for (const device of [first, second]) {
    Object.assign(device.api, createDevApiClient(device.server, createFakeNetworkMonitor()));
  }
  await setOnline(false, first, second);

  await saveWorkout(first, workout);

  expect(await listWorkouts(second)).toEqual([workout]);
});

test('a device in the background neither polls nor listens, and syncs on foreground', async () => {
  const [first, second] = await startTwoDevices();
  second.appLifecycle.setForeground(false);
  await saveWorkout(first, workout);
  await second.clock.advance(600_000);
  expect(await listWorkouts(second)).toEqual([]);

  second.appLifecycle.setForeground(true);
  await settleSync();

  expect(await listWorkouts(second)).toEqual([workout]);
});

test('scenario 25: without a change signal, a change arrives within 30 seconds', async () => {
  const first = await startDevice();
  const second = await startPollingDevice({ server: first.server });
  await saveWorkout(first, workout);
  expect(await listWorkouts(second)).toEqual([]);

  await second.clock.advance(30_000);

  expect(await listWorkouts(second)).toEqual([workout]);
});

test('polls that bring nothing commit nothing', async () => {
  const device = await startDevice();
  const onCommit = jest.fn();
  device.database.subscribe(onCommit);
  const pullRecords = jest.spyOn(device.api, 'pullRecords');

  await device.clock.advance(300_000);

  expect(pullRecords).toHaveBeenCalledTimes(10);
  expect(onCommit).not.toHaveBeenCalled();
});

test('leaving the foreground stores the time of the last sync', async () => {
  const device = await startDevice();
  await device.clock.advance(45_000);

  device.appLifecycle.setForeground(false);

  const { lastSyncedAtMs } = await device.database.read(readStoredSyncStatus);
  expect(lastSyncedAtMs).toBe(TEST_NOW.getTime() + 30_000);
});

test('requests during a cycle cause one more cycle', async () => {
  const device = await startDevice();
  const pullRecords = jest.spyOn(device.api, 'pullRecords');
  const deliverPage = holdNextResponse(device, 'pullRecords');

  for (let count = 0; count < 5; count += 1) device.account.syncNow();
  await deliverPage();

  expect(pullRecords).toHaveBeenCalledTimes(2);
});

test('the delay after each failure doubles up to 30 seconds', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const device = await startPollingDevice();
  const attemptTimesMs = failPulls(device);

  device.account.syncNow();
  await device.clock.advance(91_000);

  expect(attemptTimesMs).toEqual([0, 1000, 3000, 7000, 15_000, 31_000, 61_000, 91_000]);
  expect(device.logger.errors).toEqual([]);
});

test('jitter shortens a delay by at most half', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect([1, 3, 50].map(getBackoffDelayMs)).toEqual([500, 2000, 15_000]);
});

test('reconnecting resets the backoff', async () => {
  const device = await startPollingDevice();
  const attemptTimesMs = failPulls(device);
  await device.clock.advance(300_000);
  attemptTimesMs.length = 0;

  await setOnline(true, device);
  await device.clock.advance(1000);

  expect(attemptTimesMs).toHaveLength(2);
});

test('a write waits for the Retry-After delay', async () => {
  const device = await startPollingDevice();
  const attemptTimesMs = failPulls(device, new ApiError('rate_limited', { retryAfterSec: 50 }));
  device.account.syncNow();
  await settleSync();

  await saveWorkout(device, workout);
  await device.clock.advance(50_000);

  expect(attemptTimesMs).toEqual([0, 50_000]);
});

test('a write during a refused cycle also waits for the Retry-After delay', async () => {
  const device = await startPollingDevice();
  let rejectPull;
  const pullRecords = jest
    .spyOn(device.api, 'pullRecords')
    .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectPull = reject)));
  device.account.syncNow();
  await saveWorkout(device, workout);

  rejectPull(new ApiError('service_unavailable', { retryAfterSec: 50 }));
  await device.clock.advance(49_000);
  expect(pullRecords).toHaveBeenCalledTimes(1);
  await device.clock.advance(1000);

  expect(listServerWorkouts(device)).toHaveLength(1);
});
