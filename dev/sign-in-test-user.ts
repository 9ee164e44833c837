import { writeDeviceValue } from '@/db/device-values';
import { OWNER } from '@/lib/account/owner';
import type { Services } from '@/lib/services';

import { TEST_USER } from './stand-in-server/fixed-accounts';

/** Leaves the device signed in to the stand-in server, with its first sync complete. */
export async function signInTestUser({ api, database, tokenStore }: Services): Promise<void> {
  const { token, userId, email } = await api.logIn(TEST_USER);
  await tokenStore.writeToken(token);
  await database.write((transaction) =>
    writeDeviceValue(transaction, OWNER, { userId, email, hasPulled: true, isExpired: false }),
  );
}
