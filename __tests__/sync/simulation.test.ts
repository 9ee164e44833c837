import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import { ApiError } from '@/api/api-error';
import { deleteWorkout } from '@/db/records';
import { listSyncRecords } from '@/db/sync-records';
import { createStandInServer } from '@/dev/stand-in-server';
import { TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import { readOwner } from '@/lib/account/owner';
import { createPlan } from '@/lib/plan/save-answers';
import { savePreferences } from '@/lib/preferences';
import {
  countDirtyRecords,
  editNote,
  listWorkouts,
  saveWorkout,
  setOnline,
  settleSync,
  signIn,
  startAccount,
  startDevice,
  writeAndSync,
} from '@/test/account-devices';
import { createFakeClock } from '@/test/fake-clock';
import { createQuestionnaire, createWorkout, TEST_NOW } from '@/test/fixtures';

const SEED = Number(process.env.SIMULATION_SEED ?? 2027);
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 100);
const DEVICE_COUNT = 3;

async function pickWorkoutId(device, value) {
  const workouts = await listWorkouts(device);
  return workouts[value % workouts.length]?.id;
}

/** Signing in uploads everything again, so a needless one would hide a record that sync missed. */
async function signInIfExpired(device) {
  if ((await device.database.read(readOwner)).isExpired) await signIn(device);
}

/** Each action receives the simulation, the acting device and a number for its own choices. */
const ACTIONS = {
  async finishWorkout({ expectedIds }, device) {
    const workout = createWorkout('2027-01-28');
    expectedIds.add(workout.id);
    await saveWorkout(device, workout);
  },
  async editNote(_simulation, device, value) {
    const id = await pickWorkoutId(device, value);
    if (id) await editNote(device, id, `note ${value}`);
  },
  async deleteWorkout({ expectedIds }, device, value) {
    const id = await pickWorkoutId(device, value);
    expectedIds.delete(id);
    if (id) await writeAndSync(device, (transaction) => deleteWorkout(transaction, id));
  },
  buildPlan: (_simulation, device, value) =>
    writeAndSync(device, (transaction) =>
      createPlan(transaction, createQuestionnaire({ energy: 1 + (value % 5) })),
    ),
  changeTheme: (_simulation, device, value) =>
    writeAndSync(device, (transaction) =>
      savePreferences(transaction, { theme: value % 2 ? 'dark' : 'light' }),
    ),
  toggleNetwork: (_simulation, device) => setOnline(!device.networkMonitor.isOnline(), device),
  toggleForeground: (_simulation, { appLifecycle }) =>
    appLifecycle.setForeground(!appLifecycle.isForeground()),
  skewClock: (_simulation, { clock }, value) =>
    clock.setNow(new Date(TEST_NOW.getTime() + (value - 500) * millisecondsInDay)),
  advanceTime: ({ advanceTime }, _device, value) => advanceTime(value * 40),
  async restart(_simulation, device) {
    device.stop();
    Object.assign(device, await startAccount(device));
  },
  expireSessions: ({ server }) => server.expireSessions(TEST_USER.email),
  async signIn(_simulation, device) {
    if (device.networkMonitor.isOnline()) await signInIfExpired(device);
  },
};
const ACTION_WEIGHTS = {
  finishWorkout: 12,
  editNote: 12,
  advanceTime: 6,
  signIn: 4,
  expireSessions: 1,
};
const DEFAULT_ACTION_WEIGHT = 2;
const FAULT_WEIGHTS = {
  none: 10,
  dropRequest: 1,
  dropResponse: 1,
  delayRequest: 2,
  delayResponse: 4,
};

function pickWeighted(names, getWeight) {
  return fc.oneof(
    ...names.map((name) => ({ arbitrary: fc.constant(name), weight: getWeight(name) })),
  );
}

const stepsArbitrary = fc.array(
  fc.record({
    action: pickWeighted(
      Object.keys(ACTIONS),
      (name) => ACTION_WEIGHTS[name] ?? DEFAULT_ACTION_WEIGHT,
    ),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    value: fc.nat(1000),
  }),
  { minLength: 10, maxLength: 60, size: 'max' },
);
const faultsArbitrary = fc.array(
  pickWeighted(Object.keys(FAULT_WEIGHTS), (name) => FAULT_WEIGHTS[name]),
  { maxLength: 150, size: 'max' },
);

/** Applies the next of `faults` to each sync request of `device`. */
function injectFaults({ api, clock }, faults) {
  const waitForDelay = () => new Promise((resolve) => clock.setTimeout(resolve, 5000));
  for (const method of ['pullRecords', 'pushRecords']) {
    const sendRequest = api[method];
    api[method] = async (...args) => {
      const fault = faults.shift();
      if (fault === 'dropRequest') throw new ApiError('no_response');
      if (fault === 'delayRequest') await waitForDelay();
      const response = await sendRequest(...args);
      if (fault === 'dropResponse') throw new ApiError('no_response');
      if (fault === 'delayResponse') await waitForDelay();
      return response;
    };
  }
}

async function runSimulation(steps, faults) {
  const serverClock = createFakeClock(TEST_NOW);
  const server = createStandInServer(serverClock);
  const devices = [];
  while (devices.length < DEVICE_COUNT) devices.push(await startDevice({ server }));
  const remainingFaults = [...faults];
  devices.forEach((device) => injectFaults(device, remainingFaults));
  const clocks = [serverClock, ...devices.map(({ clock }) => clock)];
  const advanceTime = (durationMs) => Promise.all(clocks.map((clock) => clock.advance(durationMs)));
  const simulation = { server, devices, advanceTime, expectedIds: new Set() };

  for (const { action, deviceIndex, value } of steps) {
    await ACTIONS[action](simulation, devices[deviceIndex], value);
    await settleSync();
  }

  remainingFaults.length = 0;
  for (const device of devices) {
    device.appLifecycle.setForeground(true);
    await setOnline(true, device);
  }
  await advanceTime(60_000);
  for (const device of devices) await signInIfExpired(device);
  await advanceTime(60_000);
  return simulation;
}

function indexRecords(records) {
  return Object.fromEntries(records.map((record) => [`${record.type}:${record.id}`, record]));
}

test(
  'three devices with skewed clocks and lost messages converge, and lose no workout',
  () =>
    fc.assert(
      fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
        const { server, devices, expectedIds } = await runSimulation(steps, faults);

        const serverRecords = server.listRecords(TEST_USER.email).filter(({ deleted }) => !deleted);
        for (const device of devices) {
          const records = await device.database.read((reader) =>
            listSyncRecords(reader, 'existing'),
          );
          expect(indexRecords(records)).toEqual(indexRecords(serverRecords));
          expect(new Set((await listWorkouts(device)).map(({ id }) => id))).toEqual(expectedIds);
          expect(await countDirtyRecords(device)).toBe(0);
          expect(device.logger.errors).toEqual([]);
        }
      }),
      { seed: SEED, numRuns: RUN_COUNT },
    ),
  RUN_COUNT * 2000,
);
