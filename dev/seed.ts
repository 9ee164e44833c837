import { type DeviceValue, writeDeviceValue } from '@/db/device-values';
import { saveRecord, saveSingleton, type StoredRecord } from '@/db/records';
import type { RecordData } from '@/db/record-tables';
import type { Services } from '@/lib/services';

import { signInTestUser } from './sign-in-test-user';

/** The contents of a signed-in device. JSON only, so that Playwright can pass it to the page. */
export type Seed = {
  profile: RecordData['profile'];
  questionnaire?: RecordData['questionnaire'];
  reminderSettings?: RecordData['reminderSettings'];
  healthSettings?: RecordData['healthSettings'];
  plans?: StoredRecord<'plan'>[];
  workouts?: StoredRecord<'workout'>[];
  achievements?: StoredRecord<'achievement'>[];
  deviceValues?: [DeviceValue<unknown>, unknown][];
};

export async function applySeed(services: Services, seed: Seed): Promise<void> {
  await signInTestUser(services);
  await services.database.write(async (transaction) => {
    for (const type of [
      'profile',
      'questionnaire',
      'reminderSettings',
      'healthSettings',
    ] as const) {
      const data = seed[type];
      if (data) await saveSingleton(transaction, type, data);
    }
    for (const plan of seed.plans ?? []) await saveRecord(transaction, 'plan', plan);
    for (const workout of seed.workouts ?? []) await saveRecord(transaction, 'workout', workout);
    for (const achievement of seed.achievements ?? [])
      await saveRecord(transaction, 'achievement', achievement);
    for (const [deviceValue, value] of seed.deviceValues ?? [])
      await writeDeviceValue(transaction, deviceValue, value);
  });
}
