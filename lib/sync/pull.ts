import { REQUEST_TIMEOUT_MS } from '@/api/api-client';
import type { Reader } from '@/db/database';
import { type DeviceValue, readDeviceValue, writeDeviceValue } from '@/db/device-values';
import { SCHEMA_VERSION } from '@/db/migrate';
import { SERVER_OFFSET_MS } from '@/db/records';
import { mergeRecords } from '@/db/sync-records';

import type { CycleContext } from './cycle-context';

export const SYNC_CURSOR: DeviceValue<{ ts: number; schemaVersion: number } | null> = {
  key: 'syncCursor',
  defaultValue: null,
};

/** A migration resets the cursor, to fetch the types and fields that the older schema skipped. */
async function readCursor(reader: Reader): Promise<number> {
  const cursor = await readDeviceValue(reader, SYNC_CURSOR);
  return cursor?.schemaVersion === SCHEMA_VERSION ? cursor.ts : 0;
}

async function updateServerOffset(
  { clock, database }: CycleContext,
  serverTime: number,
  roundTripMs: number,
): Promise<void> {
  // A longer round trip means that the process was suspended, and `serverTime` is stale.
  if (roundTripMs > REQUEST_TIMEOUT_MS) return;
  const offsetMs = serverTime - clock.getNow().getTime();
  const storedOffsetMs = await database.read((reader) => readDeviceValue(reader, SERVER_OFFSET_MS));
  // Latency alone explains a smaller difference, and an idle poll must not commit.
  if (Math.abs(offsetMs - storedOffsetMs) <= REQUEST_TIMEOUT_MS) return;
  await database.write((transaction) => writeDeviceValue(transaction, SERVER_OFFSET_MS, offsetMs));
}

/** Downloads every page after the cursor, and commits each page with its cursor. */
export async function pullChanges(context: CycleContext): Promise<void> {
  const { api, clock, database, token } = context;
  let since = await database.read(readCursor);
  for (;;) {
    const requestedAtMs = clock.getMonotonicMs();
    const { records, ts, hasMore, serverTime } = await api.pullRecords(token, since);
    await updateServerOffset(context, serverTime, clock.getMonotonicMs() - requestedAtMs);
    if (records.length > 0) {
      await database.write(async (transaction) => {
        await mergeRecords(transaction, records);
        await writeDeviceValue(transaction, SYNC_CURSOR, { ts, schemaVersion: SCHEMA_VERSION });
      });
    }
    if (!hasMore) return;
    since = ts;
  }
}
