import { createApiClient, type SyncRecord } from '@/api/api-client';
import type { Seed } from '@/dev/seed';
import type { Backend } from '@/dev/stack/backend';
import type { Login } from '@/dev/test-logins';

const MAX_PUSH_RECORD_COUNT = 100;

function createRecord(type: string, { id = 'me', ...data }: { id?: string }): SyncRecord {
  return { type, id, updatedAt: 1, writeId: 'seed', deleted: false, data } as SyncRecord;
}

/** Stores the profile, answers, plans and workouts of `seed` in the account of `login`. */
export async function pushSeed({ apiUrl }: Backend, login: Login, seed: Seed): Promise<void> {
  const api = createApiClient({ baseUrl: apiUrl, fetchStream: fetch });
  const { token } = await api.logIn(login);
  const dataByType: Record<string, object[]> = {
    profile: [seed.profile],
    questionnaire: seed.questionnaire ? [seed.questionnaire] : [],
    plan: seed.plans ?? [],
    workout: seed.workouts ?? [],
  };
  const records = Object.entries(dataByType).flatMap(([type, values]) =>
    values.map((value) => createRecord(type, value)),
  );
  while (records.length > 0) {
    const { rejected } = await api.pushRecords(token, records.splice(0, MAX_PUSH_RECORD_COUNT));
    if (rejected.length > 0) throw new Error(`The server rejected ${JSON.stringify(rejected)}`);
  }
}
