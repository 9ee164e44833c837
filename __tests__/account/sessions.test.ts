import { ApiError } from '@/api/api-error';
import { findSingleton } from '@/db/records';
import * as schema from '@/db/schema';
import { listSyncRecords } from '@/db/sync-records';
import { OTHER_TEST_USER, TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import { acceptDisclaimer } from '@/lib/account/disclaimer';
import { savePreferences } from '@/lib/preferences';
import {
  countDirtyRecords,
  getOwner,
  holdNextResponse,
  listServerWorkouts,
  listWorkouts,
  restoreServer,
  saveWorkout,
  setOnline,
  settleSync,
  signIn,
  startAccount,
  startDevice,
  startTwoDevices,
  writeAndSync,
} from '@/test/account-devices';
import { createSeed, createWorkout, TEST_NOW } from '@/test/fixtures';
import { createTestServices } from '@/test/test-services';

const workout = createWorkout('2027-01-27');

const getProfile = ({ database }) => database.read((reader) => findSingleton(reader, 'profile'));

async function expireWithUnsyncedWorkouts(workoutCount) {
  const device = await startDevice();
  await setOnline(false, device);
  for (let count = 0; count < workoutCount; count += 1)
    await saveWorkout(device, createWorkout('2027-01-27'));
  device.server.expireSessions(TEST_USER.email);
  await setOnline(true, device);
  return device;
}

test('a new account gets its profile from the choices made before sign-in', async () => {
  const device = await startAccount(await createTestServices());
  await writeAndSync(device, async (transaction) => {
    await savePreferences(transaction, { locale: 'pt-PT' });
    await acceptDisclaimer(transaction);
  });
  await device.clock.advance(60_000);

  await signIn(device);

  expect(device.server.listRecords(TEST_USER.email)).toMatchObject([
    {
      type: 'profile',
      updatedAt: 0,
      data: { locale: 'pt-PT', disclaimerAcceptedAt: TEST_NOW.toISOString() },
    },
  ]);
});

test('choices made before sign-in do not overwrite an existing profile', async () => {
  const first = await startDevice({ seed: createSeed({ profile: { theme: 'dark' } }) });
  const second = await startAccount(await createTestServices({ server: first.server }));
  await writeAndSync(second, (transaction) => savePreferences(transaction, { theme: 'light' }));

  await signIn(second);

  expect(await getProfile(first)).toMatchObject({ theme: 'dark' });
  expect(await getProfile(second)).toMatchObject({ theme: 'dark' });
});

test('scenario 13: unsynced workouts persist after a 401 and upload once when the user returns', async () => {
  const device = await expireWithUnsyncedWorkouts(3);
  expect(await getOwner(device)).toMatchObject({ isExpired: true });
  const pushRecords = jest.spyOn(device.api, 'pushRecords');

  await signIn(device);

  expect(listServerWorkouts(device)).toHaveLength(3);
  expect(pushRecords).toHaveBeenCalledTimes(1);
  expect(await getOwner(device)).toMatchObject({ isExpired: false, hasPulled: true });
});

test('an expired token is tried again only on foreground', async () => {
  const device = await expireWithUnsyncedWorkouts(1);
  const pullRecords = jest.spyOn(device.api, 'pullRecords');
  await device.clock.advance(600_000);
  expect(pullRecords).not.toHaveBeenCalled();

  device.appLifecycle.setForeground(true);
  await settleSync();

  expect(pullRecords).toHaveBeenCalledTimes(1);
});

describe('scenario 14', () => {
  test('another user neither sees nor uploads the unsynced workouts', async () => {
    const device = await expireWithUnsyncedWorkouts(3);

    await signIn(device, OTHER_TEST_USER);

    expect(await listWorkouts(device)).toEqual([]);
    expect(listServerWorkouts(device, OTHER_TEST_USER)).toEqual([]);
  });

  test('a page that arrives after another user signed in is dropped', async () => {
    const [first, second] = await startTwoDevices();
    const deliverPage = holdNextResponse(second, 'pullRecords');
    await saveWorkout(first, workout);
    await second.account.signOut();
    await signIn(second, OTHER_TEST_USER);

    await deliverPage();

    expect(await listWorkouts(second)).toEqual([]);
    expect(second.logger.errors).toEqual([]);
  });

  test('a late cycle does not upload the next user’s workouts to the previous account', async () => {
    const device = await expireWithUnsyncedWorkouts(0);
    await signIn(device);
    const deliverPage = holdNextResponse(device, 'pullRecords');
    device.account.syncNow();
    await settleSync();
    await signIn(device, OTHER_TEST_USER);
    const deliverAcknowledgement = holdNextResponse(device, 'pushRecords');
    await saveWorkout(device, workout);

    await deliverPage();
    await deliverAcknowledgement();

    expect(listServerWorkouts(device, TEST_USER)).toEqual([]);
  });

  test('a late account_deleted does not clear the next user', async () => {
    const device = await startDevice();
    let rejectPull;
    jest
      .spyOn(device.api, 'pullRecords')
      .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectPull = reject)));
    device.account.syncNow();
    await settleSync();
    await signIn(device, OTHER_TEST_USER);

    rejectPull(new ApiError('account_deleted'));
    await settleSync();

    expect(await getOwner(device)).toMatchObject({ email: OTHER_TEST_USER.email });
  });

  test('a workout written after sign-out does not join the next account', async () => {
    const device = await startDevice();
    await device.account.signOut();
    await saveWorkout(device, workout);

    await signIn(device, OTHER_TEST_USER);

    expect(listServerWorkouts(device, OTHER_TEST_USER)).toEqual([]);
  });
});

describe('scenario 15', () => {
  test('an open device clears at once', async () => {
    const [first, second] = await startTwoDevices({ seed: createSeed({ doneCount: 2 }) });

    await first.account.deleteAccount();
    await settleSync();

    expect(await listWorkouts(second)).toEqual([]);
    expect(await second.tokenStore.readToken()).toBeNull();
    expect(second.notifier.calls.at(-1)).toEqual({ method: 'cancelAll' });
  });

  test('an offline device clears when it reconnects', async () => {
    const [first, second] = await startTwoDevices({ seed: createSeed({ doneCount: 2 }) });
    await setOnline(false, second);
    await first.account.deleteAccount();

    await setOnline(true, second);

    expect(await listWorkouts(second)).toEqual([]);
  });

  test('a device with an expired session clears on foreground', async () => {
    const device = await expireWithUnsyncedWorkouts(1);
    await (await startDevice({ server: device.server })).account.deleteAccount();

    device.appLifecycle.setForeground(true);
    await settleSync();

    expect(await getOwner(device)).toBeNull();
    expect(await listWorkouts(device)).toEqual([]);
  });
});

test('scenario 18: sign-in returns the device’s records to a restored server', async () => {
  const device = await startAccount(await restoreServer(createSeed({ doneCount: 3 })));
  const records = await device.database.read((reader) => listSyncRecords(reader, 'existing'));
  expect(await getOwner(device)).toMatchObject({ isExpired: true });

  await signIn(device);

  expect(device.server.listRecords(TEST_USER.email)).toEqual(records);
});

test('sign-out leaves only the language and theme in the database', async () => {
  const seed = createSeed({ doneCount: 2, profile: { locale: 'pt-PT', theme: 'dark' } });
  const device = await startDevice({ seed });

  await device.account.signOut();

  const rows = await device.database.read((reader) =>
    Promise.all(Object.values(schema).map((table) => reader.select().from(table))),
  );
  expect(rows.flat()).toEqual([
    { key: 'guestPreferences', value: { locale: 'pt-PT', theme: 'dark' } },
  ]);
});

test('sign-out revokes and discards the token', async () => {
  const device = await startDevice();
  const token = await device.tokenStore.readToken();

  await device.account.signOut();
  await settleSync();

  expect(await device.tokenStore.readToken()).toBeNull();
  await expect(device.api.pullRecords(token, 0)).rejects.toMatchObject({ code: 'session_expired' });
});

test('sign-out works offline and with a locked keychain', async () => {
  const device = await startDevice();
  await setOnline(false, device);
  device.tokenStore.isLocked = true;

  await device.account.signOut();

  expect(await getOwner(device)).toBeNull();
});

test('after a failed sign-out the device still syncs', async () => {
  const device = await startDevice();
  device.driver.failingStatements = /delete from "workouts"/;
  await expect(device.account.signOut()).rejects.toThrow();

  await saveWorkout(device, workout);

  expect(await countDirtyRecords(device)).toBe(0);
  expect(listServerWorkouts(device)).toHaveLength(1);
});

test('a token left by an earlier installation is discarded', async () => {
  const services = await createTestServices();
  await services.tokenStore.writeToken('token of an earlier installation');

  await startAccount(services);

  expect(await services.tokenStore.readToken()).toBeNull();
});

test('an unreadable keychain does not sign out, and sync resumes', async () => {
  const services = await createTestServices({ seed: createSeed({ doneCount: 1 }) });
  services.tokenStore.isLocked = true;
  const device = await startAccount(services);
  expect(await getOwner(device)).toMatchObject({ isExpired: false });

  services.tokenStore.isLocked = false;
  await device.clock.advance(1000);

  expect(listServerWorkouts(device)).toHaveLength(1);
});

test('a missing token asks for sign-in and keeps the records', async () => {
  const services = await createTestServices({ seed: createSeed({ doneCount: 1 }) });
  await services.tokenStore.deleteToken();

  const device = await startAccount(services);

  expect(await getOwner(device)).toMatchObject({ isExpired: true });
  expect(await listWorkouts(device)).toHaveLength(1);
});
