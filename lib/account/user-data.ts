import type { Reader } from '@/db/database';
import type { RecordType } from '@/db/record-tables';
import { listSyncRecords } from '@/db/sync-records';
import { restoreNewerValues } from '@/lib/sync/newer-values';

import { readOwner } from './owner';

export type UserData = {
  email: string | undefined;
  records: { type: RecordType; id: string; data: object }[];
};

/** Everything that the account stores, including unsynced records and unknown fields. */
export async function readUserData(reader: Reader): Promise<UserData> {
  const owner = await readOwner(reader);
  const records = await listSyncRecords(reader, 'existing');
  return {
    email: owner?.email,
    records: records.map(restoreNewerValues).map(({ type, id, data }) => ({ type, id, data })),
  };
}
