import { REQUEST_TIMEOUT_MS } from '@/api/api-client';
import type { Reader } from '@/db/database';
import { type DeviceValue, readDeviceValue, writeDeviceValue } from '@/db/device-values';
import { SCHEMA_VERSION } from '@/db/migrate';
import { SERVER_OFFSET_MS } from '@/db/records';
import { mergeRecords } from '@/db/sync-records';

import type { CycleContext } from './cycle-context';
import { KNOWN_VALUE_COUNT, replaceNewerValues } from './newer-values';

type Cursor = { ts: number; schemaVersion: number; knownValueCount: number };

export const SYNC_CURSOR: DeviceValue<Cursor | null> = { key: 'syncCursor', defaultValue: null };

/** An upgrade resets the cursor, to fetch the types, fields and values that were unknown before. */
async function readCursor(reader: Reader): Promise<number> {
  const cursor = await readDeviceValue(reader, SYNC_CURSOR);
  const isCurrent =
    cursor?.schemaVersion === SCHEMA_VERSION && cursor.knownValueCount === KNOWN_VALUE_COUNT;
  return isCurrent ? cursor.ts : 0;
}

async function updateServerOffset(
  { clock, database }: CycleContext,
  serverTime: number,
  roundTripMs: number,
): Promise<void> {
  // After a slow download or a suspension of the process, `serverTime` is stale.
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
        await mergeRecords(transaction, records.map(replaceNewerValues));
        await writeDeviceValue(transaction, SYNC_CURSOR, {
          ts,
          schemaVersion: SCHEMA_VERSION,
          knownValueCount: KNOWN_VALUE_COUNT,
        });
      });
    }
    if (!hasMore) return;
    since = ts;
  }
}
