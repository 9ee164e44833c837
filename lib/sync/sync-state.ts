import type { DeviceValue } from '@/db/device-values';

export type SyncState = {
  isSyncing: boolean;
  /** Whether the latest cycle failed. */
  hasFailed: boolean;
  /** The device time, in milliseconds, of this process's latest complete cycle. */
  lastSyncedAtMs: number | null;
  /** Writes that the server refused. They are sent again after an edit, a launch or "Sync now". */
  rejectedWriteIds: string[];
};

export const INITIAL_SYNC_STATE: SyncState = {
  isSyncing: false,
  hasFailed: false,
  lastSyncedAtMs: null,
  rejectedWriteIds: [],
};

/** `lastSyncedAtMs` for the next launch. It is stored when the app leaves the foreground. */
export const LAST_SYNCED_AT_MS: DeviceValue<number | null> = {
  key: 'lastSyncedAtMs',
  defaultValue: null,
};
