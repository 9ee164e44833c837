import { ApiError, hasErrorCode } from '@/api/api-error';
import type { Database } from '@/db/database';
import { writeDeviceValue } from '@/db/device-values';
import { listDirtyVersions } from '@/db/sync-records';
import type { Unsubscribe } from '@/lib/device';
import type { ObservableState } from '@/lib/observable-state';
import type { Services } from '@/lib/services';

import { guardDatabase } from './guard-database';
import { startLiveUpdates } from './live-updates';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { createScheduler } from './scheduler';
import { INITIAL_SYNC_STATE, LAST_SYNCED_AT_MS, type SyncState } from './sync-state';

export type SyncServices = Pick<
  Services,
  'api' | 'appLifecycle' | 'clock' | 'database' | 'logger' | 'networkMonitor' | 'tokenStore'
>;

/** The `database` argument refuses every call once the engine is stopped. */
export type SessionListener = {
  onPulled(database: Database): Promise<void>;
  onSessionExpired(database: Database): Promise<void>;
  onAccountDeleted(database: Database): Promise<void>;
};

export type SyncEngine = { syncNow(): void; stop(): void };

/** Synchronizes the database for one session, and reports its progress in `state`. */
export function startSyncEngine(
  services: SyncServices,
  state: ObservableState<SyncState>,
  listener: SessionListener,
): SyncEngine {
  const { api, appLifecycle, clock, logger, networkMonitor, tokenStore } = services;
  let isStopped = false;
  let isExpired = false;
  let token: string | null = null;
  let stopLiveUpdates: Unsubscribe | undefined;

  const database = guardDatabase(services.database, () => isStopped);
  // `networkMonitor` never blocks a cycle: the system can report no network while one works.
  const canPoll = (): boolean => !isStopped && !isExpired && appLifecycle.isForeground();
  const scheduler = createScheduler(services, runCycle, canPoll);

  function updateState(changes: Partial<SyncState>): void {
    if (!isStopped) state.update(changes);
  }

  function logFailure(error: unknown): void {
    if (!isStopped && !(error instanceof ApiError)) logger.logError('Sync failed', error);
  }

  function closeStream(): void {
    stopLiveUpdates?.();
    stopLiveUpdates = undefined;
  }

  async function exchangeRecords(): Promise<void> {
    // A failed read rejects and is retried. Only an absent token ends the session.
    token ??= await tokenStore.readToken();
    if (token === null) throw new ApiError('session_expired');
    const context = { api, clock, database, token };

    await pullChanges(context);
    isExpired = false;
    await listener.onPulled(database);
    if (canPoll()) stopLiveUpdates ??= startLiveUpdates(services, token, scheduler.requestCycle);

    const { rejectedWriteIds } = state.getSnapshot();
    const newRejections = await pushChanges(context, rejectedWriteIds);
    if (newRejections.length > 0) {
      updateState({ rejectedWriteIds: [...rejectedWriteIds, ...newRejections] });
    }
  }

  async function handleFailure(error: unknown): Promise<void> {
    if (isStopped) return;
    if (hasErrorCode(error, 'account_deleted')) return listener.onAccountDeleted(database);
    if (!hasErrorCode(error, 'session_expired')) return logFailure(error);
    isExpired = true;
    closeStream();
    await listener.onSessionExpired(database);
  }

  async function runCycle(): Promise<void> {
    updateState({ isSyncing: true });
    try {
      await exchangeRecords();
      updateState({ isSyncing: false, hasFailed: false, lastSyncedAtMs: clock.getNow().getTime() });
    } catch (error) {
      updateState({ isSyncing: false, hasFailed: true });
      await handleFailure(error).catch(logFailure);
      throw error;
    }
  }

  async function syncLocalWrites(): Promise<void> {
    if (isExpired) return;
    const versions = await database.read(listDirtyVersions);
    const { rejectedWriteIds } = state.getSnapshot();
    if (versions.some(({ writeId }) => !rejectedWriteIds.includes(writeId))) {
      scheduler.requestCycle();
    }
  }

  async function storeLastSyncTime(): Promise<void> {
    const { lastSyncedAtMs } = state.getSnapshot();
    if (lastSyncedAtMs === null) return;
    await database.write((transaction) =>
      writeDeviceValue(transaction, LAST_SYNCED_AT_MS, lastSyncedAtMs),
    );
  }

  const subscriptions = [
    database.subscribe(() => void syncLocalWrites().catch(logFailure)),
    appLifecycle.subscribe((isForeground) => {
      closeStream();
      if (isForeground) scheduler.restart();
      else storeLastSyncTime().catch(logFailure);
    }),
    networkMonitor.subscribe(() => {
      closeStream();
      scheduler.restart();
    }),
  ];
  state.update(INITIAL_SYNC_STATE);
  scheduler.restart();

  return {
    syncNow() {
      updateState({ rejectedWriteIds: [] });
      scheduler.restart();
    },
    stop() {
      isStopped = true;
      scheduler.stop();
      closeStream();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
