import { ApiError } from '@/api/api-error';
import { OTHER_TEST_USER, TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import {
  getOwner,
  listServerWorkouts,
  listWorkouts,
  restoreServer,
  settleSync,
  signIn,
  startAccount,
  startDevice,
  startPollingDevice,
} from '@/test/account-devices';
import { createSeed } from '@/test/fixtures';

/** Starts `change`, ends the process once the token store's `method` has run, and launches again. */
async function restartAfterTokenCall(device, method, change) {
  const { tokenStore } = device;
  const callTokenStore = tokenStore[method];
  jest.spyOn(tokenStore, method).mockImplementationOnce(async (token) => {
    await callTokenStore(token);
    return new Promise(() => undefined);
  });
  void change();
  await settleSync();
  device.stop();
  return startAccount(device);
}

test('a sign-in that ends after storing the token still refills a restored server', async () => {
  const device = await startAccount(await restoreServer(createSeed({ doneCount: 3 })));

  const restarted = await restartAfterTokenCall(device, 'writeToken', () => signIn(device));

  expect(listServerWorkouts(restarted)).toHaveLength(3);
});

test.each(['deleteToken', 'writeToken'])(
  'a change of user that ends after %s leaves no user and uploads nothing',
  async (method) => {
    const device = await startDevice({ seed: createSeed({ doneCount: 3 }) });

    const restarted = await restartAfterTokenCall(device, method, () =>
      signIn(device, OTHER_TEST_USER),
    );

    expect(await getOwner(restarted)).toBeNull();
    expect(await restarted.tokenStore.readToken()).toBeNull();
    expect(restarted.server.listRecords(OTHER_TEST_USER.email)).toEqual([]);
  },
);

test('a token that cannot be stored leaves the expired user and the records', async () => {
  const device = await startDevice({ seed: createSeed({ doneCount: 3 }) });
  device.server.expireSessions(TEST_USER.email);
  await settleSync();
  device.tokenStore.isLocked = true;

  await expect(signIn(device)).rejects.toThrow('The keychain is locked');

  expect(await getOwner(device)).toMatchObject({ email: TEST_USER.email, isExpired: true });
  expect(await listWorkouts(device)).toHaveLength(3);
});

test('a deletion whose response is lost clears the device without waiting for a poll', async () => {
  const device = await startPollingDevice();
  const { deleteAccount } = device.api;
  device.api.deleteAccount = async (token) => {
    await deleteAccount(token);
    throw new ApiError('no_response');
  };

  await expect(device.account.deleteAccount()).rejects.toMatchObject({ code: 'no_response' });
  await settleSync();

  expect(await getOwner(device)).toBeNull();
  expect(device.account.state.getSnapshot().endReason).toBe('deleted');
});

test('a deleted account that cannot be cleared is retried after the backoff delay', async () => {
  const device = await startPollingDevice();
  await device.api.deleteAccount(await device.tokenStore.readToken());
  device.driver.failingStatements = /delete from "workouts"/;
  device.account.syncNow();
  await settleSync();
  expect(device.logger.errors).toHaveLength(1);

  device.driver.failingStatements = null;
  await device.clock.advance(1000);

  expect(await getOwner(device)).toBeNull();
});
