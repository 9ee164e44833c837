import type { Session } from '@/api/api-client';
import { ApiError, hasErrorCode } from '@/api/api-error';
import type { Database } from '@/db/database';
import { createSerialQueue } from '@/db/serial-queue';
import type { Unsubscribe } from '@/lib/device';
import { createObservableState, type ObservableState } from '@/lib/observable-state';
import type { Services } from '@/lib/services';
import { startSyncEngine, type SyncEngine, type SyncServices } from '@/lib/sync/engine';
import { INITIAL_SYNC_STATE, type SyncState } from '@/lib/sync/sync-state';

import { type AdoptionOptions, adoptSession, clearDevice } from './device-session';
import { markPulled, markSessionExpired, readOwner } from './owner';
import { watchSignInLinks } from './sign-in-link';

export type AccountState = {
  /** Why the latest session of this process ended. */
  endReason: 'signedOut' | 'deleted' | null;
  /** The token of a sign-in link that awaits verification. */
  linkToken: string | null;
  /** The number of open screens that an expired session must not close. */
  expiryDeferralCount: number;
};

export type AccountController = {
  state: ObservableState<AccountState>;
  syncState: ObservableState<SyncState>;
  /** Resumes the stored session, without waiting for the network. */
  start(): Unsubscribe;
  /** Removes or transfers another user's records: the caller asks for confirmation first. */
  adoptSession(session: Session, options?: AdoptionOptions): Promise<void>;
  /** Revokes a session that the user chose not to adopt. */
  discardSession(session: Session): void;
  signOut(): Promise<void>;
  /** If the request fails, it rejects and clears nothing. */
  deleteAccount(): Promise<void>;
  syncNow(): void;
};

export function createAccountController(
  services: SyncServices & Pick<Services, 'deviceLocale' | 'linkSource' | 'notifier'>,
): AccountController {
  const { api, database, deviceLocale, logger, tokenStore } = services;
  const state = createObservableState<AccountState>({
    endReason: null,
    linkToken: null,
    expiryDeferralCount: 0,
  });
  const syncState = createObservableState(INITIAL_SYNC_STATE);
  const enqueue = createSerialQueue();
  let isStarted = false;
  let engine: SyncEngine | undefined;

  const logFailure = (error: unknown): void => logger.logError('Account update failed', error);

  async function startEngine(): Promise<void> {
    const owner = await database.read(readOwner);
    // A keychain entry outlives an uninstall, and the database does not.
    if (!owner) return tokenStore.deleteToken();
    if (!isStarted) return;
    engine = startSyncEngine(services, syncState, {
      onPulled: (sessionDatabase) => markPulled(sessionDatabase, deviceLocale),
      onSessionExpired: markSessionExpired,
      onAccountDeleted: clearDeletedAccount,
    });
  }

  /** Runs `change` with sync stopped, then syncs for the database's owner, even on failure. */
  function changeSession(change?: () => Promise<void>): Promise<void> {
    return enqueue(async () => {
      engine?.stop();
      try {
        await change?.();
      } finally {
        await startEngine().catch(logFailure);
      }
    });
  }

  function endSession(endReason: AccountState['endReason']): Promise<void> {
    return changeSession(() => {
      state.update({ endReason, linkToken: null });
      return clearDevice(services);
    });
  }

  /** The engine stops last, so that its backoff spaces the retries if clearing fails. */
  function clearDeletedAccount(sessionDatabase: Database): Promise<void> {
    return enqueue(async () => {
      await clearDevice({ ...services, database: sessionDatabase });
      engine?.stop();
      state.update({ endReason: 'deleted', linkToken: null });
    });
  }

  function revokeToken(token: string | null): void {
    // Offline, the token is discarded without revocation and expires on the server.
    if (token) api.logOut(token).catch(() => undefined);
  }

  async function receiveLink(linkToken: string): Promise<void> {
    const owner = await database.read(readOwner);
    // A link never replaces a working session.
    if (!owner || owner.isExpired) state.update({ linkToken });
  }

  return {
    state,
    syncState,
    start() {
      isStarted = true;
      void changeSession();
      const stopLinks = watchSignInLinks(
        services,
        (token) => void receiveLink(token).catch(logFailure),
      );
      return () => {
        isStarted = false;
        engine?.stop();
        stopLinks();
      };
    },
    adoptSession: (session, options) =>
      changeSession(async () => {
        await adoptSession(services, session, options);
        state.update({ endReason: null, linkToken: null });
      }),
    discardSession: ({ token }) => revokeToken(token),
    async signOut() {
      const token = await tokenStore.readToken().catch(() => null);
      await endSession('signedOut');
      revokeToken(token);
    },
    async deleteAccount() {
      try {
        const token = await tokenStore.readToken();
        if (!token) throw new ApiError('session_expired');
        await api.deleteAccount(token);
      } catch (error) {
        if (!hasErrorCode(error, 'account_deleted')) {
          // A cycle detects an expired session, and a deletion whose response was lost.
          engine?.syncNow();
          throw error;
        }
      }
      await endSession('deleted');
    },
    syncNow: () => engine?.syncNow(),
  };
}
