import type { Reader } from '@/db/database';
import { readDeviceValue } from '@/db/device-values';
import type { RecordType } from '@/db/record-tables';
import { listDirtyVersions, type RecordVersion } from '@/db/sync-records';
import { readCheckpoint } from '@/lib/player/checkpoint';

import { LAST_SYNCED_AT_MS } from './sync-state';

const CATEGORIES_BY_TYPE = {
  workout: 'sessions',
  achievement: 'achievements',
  plan: 'plan',
  questionnaire: 'answers',
  profile: 'settings',
  reminderSettings: 'settings',
  healthSettings: 'settings',
} as const satisfies Record<RecordType, string>;

export type ChangeCount = {
  category: (typeof CATEGORIES_BY_TYPE)[RecordType] | 'interruptedSession';
  count: number;
};

export type StoredSyncStatus = { dirtyVersions: RecordVersion[]; lastSyncedAtMs: number | null };

export async function readStoredSyncStatus(reader: Reader): Promise<StoredSyncStatus> {
  return {
    dirtyVersions: await listDirtyVersions(reader),
    lastSyncedAtMs: await readDeviceValue(reader, LAST_SYNCED_AT_MS),
  };
}

/** The non-empty categories of `versions`, in display order. */
export function countChanges(versions: RecordVersion[]): ChangeCount[] {
  return [...new Set(Object.values(CATEGORIES_BY_TYPE))]
    .map((category) => ({
      category,
      count: versions.filter(({ type }) => CATEGORIES_BY_TYPE[type] === category).length,
    }))
    .filter(({ count }) => count > 0);
}

/** What clearing the device would lose. An interrupted session is not a record yet. */
export async function listUnsyncedChanges(reader: Reader): Promise<ChangeCount[]> {
  const changes = countChanges(await listDirtyVersions(reader));
  if (await readCheckpoint(reader)) changes.push({ category: 'interruptedSession', count: 1 });
  return changes;
}
