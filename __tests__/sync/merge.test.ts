import { listSyncRecords } from '@/db/sync-records';
import { countDirtyRecords, startTwoDevices } from '@/test/account-devices';
import { createSeed } from '@/test/fixtures';

test('every record type reaches a second device unchanged', async () => {
  const seed = createSeed({ doneCount: 3 });
  const [first, second] = await startTwoDevices({ seed });

  const records = await first.database.read((reader) => listSyncRecords(reader, 'existing'));
  expect(first.logger.errors).toEqual([]);
  expect(second.logger.errors).toEqual([]);
  expect(records).toHaveLength(6);
  expect(await second.database.read((reader) => listSyncRecords(reader, 'existing'))).toEqual(
    records,
  );
  expect(await countDirtyRecords(first)).toBe(0);
});
