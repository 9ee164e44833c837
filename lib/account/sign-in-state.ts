import type { Session } from '@/api/api-client';
import type { Reader } from '@/db/database';
import { readDeviceValue } from '@/db/device-values';
import { type ChangeCount, listUnsyncedChanges } from '@/lib/sync/unsynced-changes';

import { PENDING_CHALLENGE, type PendingChallenge } from './challenges';
import { DISCLAIMER_ACCEPTED_AT } from './disclaimer';
import { readOwner } from './owner';

export type SignInState = {
  hasAcceptedDisclaimer: boolean;
  /** The address whose session expired on this device. */
  expiredEmail: string | null;
  pendingChallenge: PendingChallenge | null;
};

export type SignInResult = {
  session: Session;
  /** False for a link that this device did not request, which may be a stranger's. */
  isRequestedAddress: boolean;
};

export type PreviousOwner = { email: string; unsyncedChanges: ChangeCount[] };

export type SignInConfirmation = {
  session: Session;
  /**
   * The other user whose records the device holds. Even synced ones can be the only copy: a server
   * restored from an older backup has lost that user, and gives the same address a new id.
   */
  previousOwner: PreviousOwner | null;
};

export async function readSignInState(reader: Reader): Promise<SignInState> {
  const owner = await readOwner(reader);
  const acceptedAt = await readDeviceValue(reader, DISCLAIMER_ACCEPTED_AT);
  return {
    hasAcceptedDisclaimer: owner !== null || acceptedAt !== null,
    expiredEmail: owner?.isExpired ? owner.email : null,
    pendingChallenge: await readDeviceValue(reader, PENDING_CHALLENGE),
  };
}

/** What the user must confirm before the session is adopted, or null if nothing. */
export async function getSignInConfirmation(
  reader: Reader,
  { session, isRequestedAddress }: SignInResult,
): Promise<SignInConfirmation | null> {
  const owner = await readOwner(reader);
  if (owner?.hasPulled && owner.userId !== session.userId) {
    const unsyncedChanges = await listUnsyncedChanges(reader);
    return { session, previousOwner: { email: owner.email, unsyncedChanges } };
  }
  if (isRequestedAddress && !session.passwordDiscarded) return null;
  return { session, previousOwner: null };
}
