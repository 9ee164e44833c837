import { useSyncExternalStore } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useServices } from '@/hooks/use-services';
import type { SyncState } from '@/lib/sync/sync-state';
import { type ChangeCount, countChanges, readStoredSyncStatus } from '@/lib/sync/unsynced-changes';

export type SyncStatus = Omit<SyncState, 'rejectedWriteIds'> & {
  /** False when the system reports no network and the latest cycle confirms it. */
  isOnline: boolean;
  waiting: ChangeCount[];
  rejected: ChangeCount[];
};

export function useSyncStatus(): SyncStatus {
  const { networkMonitor } = useServices();
  const { syncState } = useAccount();
  const hasNetwork = useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
  const { rejectedWriteIds, ...state } = useSyncExternalStore(
    syncState.subscribe,
    syncState.getSnapshot,
  );
  const { data: stored } = useDatabaseQuery(['syncStatus'], readStoredSyncStatus);
  const versions = stored?.dirtyVersions ?? [];
  return {
    ...state,
    isOnline: hasNetwork || !state.hasFailed,
    lastSyncedAtMs: state.lastSyncedAtMs ?? stored?.lastSyncedAtMs ?? null,
    waiting: countChanges(versions.filter(({ writeId }) => !rejectedWriteIds.includes(writeId))),
    rejected: countChanges(versions.filter(({ writeId }) => rejectedWriteIds.includes(writeId))),
  };
}
