import { z } from 'zod';

import type { SyncRecord } from '@/api/api-client';
import type { components } from '@/api/openapi';
import { RECORD_TYPES } from '@/db/record-tables';
import { countCodePoints } from '@/lib/format';

import { Failure } from './failure';

type Schemas = components['schemas'];

export type RecordRow = { ts: number; record: SyncRecord };
type RecordOwner = { rows: Map<string, RecordRow>; lastTs: number };

const MAX_PUSH_RECORD_COUNT = 100;
const MAX_PAGE_RECORD_COUNT = 1000;
const MAX_RECORD_LENGTH = 4 * 1024;
const MAX_PLAN_LENGTH = 64 * 1024;

// Of the server's record schemas, only the workout's is repeated here.
const workoutSchema = z.object({
  startedAt: z.iso.datetime({ offset: true }),
  endedAt: z.iso.datetime({ offset: true }),
  localDate: z.iso.date(),
  activeSec: z.int().min(0),
  lowEnergy: z.boolean(),
  completedFully: z.boolean(),
  effort: z.int().min(1).max(5).optional(),
  note: z
    .string()
    .refine((note) => countCodePoints(note) <= 280)
    .optional(),
});

function validateRecord(record: SyncRecord): Omit<Schemas['Rejection'], 'index'> | undefined {
  if (!RECORD_TYPES.includes(record.type)) return { code: 'unknown_type' };
  const maxLength = record.type === 'plan' ? MAX_PLAN_LENGTH : MAX_RECORD_LENGTH;
  if (JSON.stringify(record).length > maxLength) return { code: 'record_too_large' };
  if (record.type !== 'workout' || record.deleted) return undefined;
  const issue = workoutSchema.safeParse(record.data).error?.issues[0];
  return issue && { code: 'invalid_field', field: issue.path.join('.') };
}

function isNewer(record: SyncRecord, stored: SyncRecord): boolean {
  if (record.deleted !== stored.deleted) return record.deleted;
  if (record.updatedAt !== stored.updatedAt) return record.updatedAt > stored.updatedAt;
  return record.writeId > stored.writeId;
}

export function pushRecords(
  owner: RecordOwner,
  records: SyncRecord[],
  serverTime: number,
): Schemas['PushResponse'] {
  if (records.length > MAX_PUSH_RECORD_COUNT) throw new Failure(413, { code: 'payload_too_large' });
  const rejected: Schemas['Rejection'][] = [];
  records.forEach((record, index) => {
    const rejection = validateRecord(record);
    const key = `${record.type}:${record.id}`;
    const stored = owner.rows.get(key);
    if (rejection) {
      rejected.push({ index, ...rejection });
    } else if (!stored || isNewer(record, stored.record)) {
      owner.lastTs = Math.max(owner.lastTs, serverTime * 1000) + 1;
      owner.rows.delete(key);
      owner.rows.set(key, { ts: owner.lastTs, record });
    }
  });
  return { rejected, serverTime };
}

export function pullRecords(
  owner: RecordOwner,
  since: number,
  serverTime: number,
): Schemas['PullResponse'] {
  const rows = [...owner.rows.values()].filter((row) => row.ts > since);
  const page = rows.slice(0, MAX_PAGE_RECORD_COUNT);
  return {
    records: page.map((row) => row.record),
    ts: page.at(-1)?.ts ?? since,
    hasMore: rows.length > page.length,
    serverTime,
  };
}
