import type { SyncRecord } from '@/api/api-client';
import { listRecords, saveRecord } from '@/db/records';
import { listDirtyVersions } from '@/db/sync-records';
import { createDevApiClient } from '@/dev/api-client';
import type { Seed } from '@/dev/seed';
import { createStandInServer } from '@/dev/stand-in-server';
import { TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import type { Login } from '@/dev/test-logins';
import { type AccountController, createAccountController } from '@/lib/account/account-controller';
import { type Owner, readOwner } from '@/lib/account/owner';
import type { Transaction } from '@/lib/database';
import { saveEffortNote } from '@/lib/progress/effort-note';
import type { Workout } from '@/lib/records';

import { createTestServices, type TestServices, type TestServicesOptions } from './test-services';

/** A device that runs the account and sync code without screens. */
export type AccountDevice = TestServices & { account: AccountController; stop(): void };

/** Lets the exchanges with the stand-in server finish. They use promises only, and no timer. */
export function settleSync(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function startAccount(services: TestServices): Promise<AccountDevice> {
  const account = createAccountController(services);
  const stop = account.start();
  await settleSync();
  return { ...services, account, stop };
}

export async function signIn(device: AccountDevice, login: Login = TEST_USER): Promise<void> {
  await device.account.adoptSession(await device.api.logIn(login));
  await settleSync();
}

/** A signed-in device whose first sync is complete. */
export async function startDevice(options: TestServicesOptions = {}): Promise<AccountDevice> {
  const device = await startAccount(await createTestServices(options));
  if (!options.seed) await signIn(device);
  return device;
}

export async function startTwoDevices(
  options: TestServicesOptions = {},
): Promise<[AccountDevice, AccountDevice]> {
  const first = await startDevice(options);
  return [first, await startDevice({ server: first.server })];
}

export async function writeAndSync(
  { database }: TestServices,
  mutation: (transaction: Transaction) => Promise<unknown>,
): Promise<void> {
  await database.write(mutation);
  await settleSync();
}

export function saveWorkout(device: TestServices, workout: Workout): Promise<void> {
  return writeAndSync(device, (transaction) => saveRecord(transaction, 'workout', workout));
}

export async function setOnline(isOnline: boolean, ...devices: TestServices[]): Promise<void> {
  for (const device of devices) {
    device.networkMonitor.setOnline(isOnline);
    await settleSync();
  }
}

export function getOwner({ database }: TestServices): Promise<Owner | null> {
  return database.read(readOwner);
}

export function listWorkouts({ database }: TestServices): Promise<Workout[]> {
  return database.read((reader) => listRecords(reader, 'workout'));
}

export async function countDirtyRecords({ database }: TestServices): Promise<number> {
  return (await database.read(listDirtyVersions)).length;
}

export function listServerWorkouts({ server }: TestServices, { email } = TEST_USER): SyncRecord[] {
  return server.listRecords(email).filter((record) => record.type === 'workout');
}

export function createWorkoutRecord({ id, ...data }: Workout, overrides: object = {}): SyncRecord {
  return { type: 'workout', id, updatedAt: 1, writeId: 'a', deleted: false, data, ...overrides };
}

/** Stores records on the server, as another device of the test user would. */
export async function pushFromOtherDevice(
  { api }: TestServices,
  records: SyncRecord[],
): Promise<void> {
  const { token } = await api.logIn(TEST_USER);
  await api.pushRecords(token, records);
  await settleSync();
}

/** Delays the response of the next call of `method`. The returned function delivers it. */
export function holdNextResponse(
  { api }: TestServices,
  method: 'pullRecords' | 'pushRecords',
): () => Promise<void> {
  const sendRequest = api[method] as (...args: unknown[]) => Promise<unknown>;
  let deliverResponse: () => void;
  const delivery = new Promise<void>((resolve) => (deliverResponse = resolve));
  Object.assign(api, {
    async [method](...args: unknown[]) {
      Object.assign(api, { [method]: sendRequest });
      const response = await sendRequest(...args);
      await delivery;
      return response;
    },
  });
  return () => {
    deliverResponse();
    return settleSync();
  };
}

export function editNote(device: TestServices, workoutId: string, note: string): Promise<void> {
  return writeAndSync(device, (transaction) =>
    saveEffortNote(transaction, workoutId, { effort: null, note }),
  );
}

/** A device without a change stream, which learns of changes only by polling. */
export async function startPollingDevice(
  options: TestServicesOptions = {},
): Promise<AccountDevice> {
  const services = await createTestServices(options);
  services.api.streamChanges = () => Promise.reject(new Error('The stream is unavailable'));
  const device = await startAccount(services);
  await signIn(device);
  return device;
}

/** A stopped device that has synced `seed`, and whose server then lost its records and sessions. */
export async function restoreServer(seed: Seed): Promise<TestServices> {
  const device = await startDevice({ seed });
  device.stop();
  const server = createStandInServer(device.clock);
  server.expireSessions(TEST_USER.email);
  return { ...device, server, api: createDevApiClient(server, device.networkMonitor) };
}
