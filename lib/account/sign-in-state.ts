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

export type SignInConfirmation = {
  session: Session;
  /** Another user's unsynced changes, which adopting `session` deletes. */
  loss: { email: string; changes: ChangeCount[] } | null;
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
  if (owner && owner.userId !== session.userId) {
    const changes = await listUnsyncedChanges(reader);
    if (changes.length > 0) return { session, loss: { email: owner.email, changes } };
  }
  return isRequestedAddress && !session.passwordDiscarded ? null : { session, loss: null };
}
