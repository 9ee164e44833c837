import type { SyncRecord } from '@/api/api-client';
import { hasErrorCode } from '@/api/api-error';
import { listSyncRecords, markAcknowledged } from '@/db/sync-records';

import type { CycleContext } from './cycle-context';
import { restoreNewerValues } from './newer-values';

const MAX_BATCH_SIZE = 100;

/** Returns the records that the server refused. A batch that is too large is sent in halves. */
async function pushBatch(context: CycleContext, batch: SyncRecord[]): Promise<SyncRecord[]> {
  try {
    const { rejected } = await context.api.pushRecords(context.token, batch);
    return rejected.flatMap(({ index }) => batch[index] ?? []);
  } catch (error) {
    if (!hasErrorCode(error, 'payload_too_large')) throw error;
    if (batch.length === 1) return batch;
    const middleIndex = Math.ceil(batch.length / 2);
    return [
      ...(await pushBatch(context, batch.slice(0, middleIndex))),
      ...(await pushBatch(context, batch.slice(middleIndex))),
    ];
  }
}

/** Uploads the dirty records, except `skippedWriteIds`. Returns the write ids newly refused. */
export async function pushChanges(
  context: CycleContext,
  skippedWriteIds: string[],
): Promise<string[]> {
  const { database } = context;
  const dirtyRecords = await database.read((reader) => listSyncRecords(reader, 'dirty'));
  const records = dirtyRecords
    .filter(({ writeId }) => !skippedWriteIds.includes(writeId))
    .map(restoreNewerValues);

  const rejectedRecords: SyncRecord[] = [];
  for (let index = 0; index < records.length; index += MAX_BATCH_SIZE) {
    rejectedRecords.push(
      ...(await pushBatch(context, records.slice(index, index + MAX_BATCH_SIZE))),
    );
  }

  // One commit for all batches. After a failure, the next pull clears the rows that did arrive.
  const acceptedRecords = records.filter((record) => !rejectedRecords.includes(record));
  if (acceptedRecords.length > 0) {
    await database.write((transaction) => markAcknowledged(transaction, acceptedRecords));
  }
  return rejectedRecords.map(({ writeId }) => writeId);
}
