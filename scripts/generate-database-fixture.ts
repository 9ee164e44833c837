// Writes this release's app database, with a row in every table and every device value.
// It runs through esbuild (see docs/sync.md), because the migrations are imported as text.
import { writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import { writeDeviceValue } from '@/db/device-values';
import { markExported } from '@/db/health-exports';
import { deleteWorkout, saveRecord, saveSingleton, SERVER_OFFSET_MS } from '@/db/records';
import { createDevApiClient } from '@/dev/api-client';
import { createFakeAppLifecycle } from '@/dev/fake-app-lifecycle';
import { createFakeLinkSource } from '@/dev/fake-link-source';
import { createFakeNetworkMonitor } from '@/dev/fake-network-monitor';
import { createFakeTokenStore } from '@/dev/fake-token-store';
import { createStandInServer } from '@/dev/stand-in-server';
import { TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import { createAccountController } from '@/lib/account/account-controller';
import { requestChallenge } from '@/lib/account/challenges';
import { acceptDisclaimer } from '@/lib/account/disclaimer';
import type { Database, Transaction } from '@/lib/database';
import { queueHealthExport } from '@/lib/health/export';
import { enableHealthExport } from '@/lib/health/settings';
import { updateDayChoices } from '@/lib/plan/day-choices';
import { openSession, updateCheckpoint } from '@/lib/player/checkpoint';
import { advanceSession } from '@/lib/player/session';
import { toggleSoundSetting } from '@/lib/player/sound-settings';
import { markWarningSignsRead } from '@/lib/player/warning-signs';
import { GUEST_PREFERENCES } from '@/lib/preferences';
import { unlockAchievements } from '@/lib/progress/achievements';
import { saveDraft } from '@/lib/questionnaire/draft';
import { EMPTY_ANSWERS } from '@/lib/questionnaire/schema';
import { saveReminderChoices, snoozeReminder } from '@/lib/reminders/settings';
import { version } from '@/package.json';
import { createFakeClock, type FakeClock } from '@/test/fake-clock';
import { createFakeNotifier } from '@/test/fake-notifier';
import { createSeed, createWorkout, TEST_NOW } from '@/test/fixtures';
import { createTestDatabase, createTestDriver } from '@/test/test-database';

const OUTPUT_PATH = `__tests__/database/fixtures/release-${version}.db`;

const seed = createSeed({
  doneCount: 9,
  answers: { conditions: ['arthritis'], otherCondition: 'Enxaqueca', painfulJoints: ['wrists'] },
  profile: { theme: 'dark', figureAppearance: 'senior' },
});

async function writeUnsyncedRecords(transaction: Transaction): Promise<void> {
  const routine = createWorkout('2027-01-27', { activeSec: 120, effort: 2, note: 'Ótimo 🙂' });
  await saveRecord(transaction, 'workout', routine);
  await unlockAchievements(transaction, routine);
  await saveReminderChoices(transaction, { enabled: true, time: '18:30' });

  const deletedWorkout = createWorkout('2027-01-24');
  await saveRecord(transaction, 'workout', deletedWorkout);
  await deleteWorkout(transaction, deletedWorkout.id);

  for (const { id } of seed.workouts) {
    await queueHealthExport(transaction, id);
    await markExported(transaction, id);
  }
  await queueHealthExport(transaction, routine.id);
}

async function writeDeviceValues(transaction: Transaction): Promise<void> {
  await writeDeviceValue(transaction, GUEST_PREFERENCES, { theme: 'light' });
  await writeDeviceValue(transaction, SERVER_OFFSET_MS, 15_000);
  await acceptDisclaimer(transaction);
  await markWarningSignsRead(transaction);
  await toggleSoundSetting(transaction, 'voice');
  await snoozeReminder(transaction);
  await saveDraft(transaction, { answers: { ...EMPTY_ANSWERS, hasMat: true }, step: 'standing' });
  await updateDayChoices(transaction, {
    soreJoints: { date: '2027-01-28', joints: ['neck'] },
    lowEnergy: { plannedSessionId: '1:10', lastDate: '2027-01-28', isEnabled: true },
    dismissedCardIds: { offer: '1:9' },
  });
  const opened = await openSession(transaction, { kind: 'planned', lowEnergy: true });
  if (opened.kind !== 'new') throw new Error(`openSession returned "${opened.kind}", not "new"`);
  await updateCheckpoint(transaction, advanceSession(opened.session, 240_000));
}

/** A real sign-in and sync write the owner, the cursor, `unknownFields` and the last sync's time. */
async function writeSyncedRecords(database: Database, clock: FakeClock): Promise<void> {
  const networkMonitor = createFakeNetworkMonitor();
  const appLifecycle = createFakeAppLifecycle();
  const api = createDevApiClient(createStandInServer(clock), networkMonitor);
  const account = createAccountController({
    api,
    appLifecycle,
    clock,
    database,
    deviceLocale: { getLocale: () => 'en', getTimeZone: () => 'UTC', uses24HourClock: () => true },
    linkSource: createFakeLinkSource(),
    logger: { logError: console.error },
    networkMonitor,
    notifier: createFakeNotifier(),
    tokenStore: createFakeTokenStore(),
  });
  const stopAccount = account.start();
  const session = await api.logIn(TEST_USER);
  await account.adoptSession(session);

  const { id, ...data } = { ...createWorkout('2027-01-22', { activeSec: 120 }), heartRate: 98 };
  await api.pushRecords(session.token, [
    { type: 'workout', id, updatedAt: 1, writeId: 'a', deleted: false, data },
  ]);
  await database.write(async (transaction) => {
    await saveSingleton(transaction, 'profile', seed.profile);
    for (const plan of seed.plans) {
      await saveSingleton(transaction, 'questionnaire', plan.questionnaireSnapshot);
      await saveRecord(transaction, 'plan', plan);
    }
    for (const workout of seed.workouts) await saveRecord(transaction, 'workout', workout);
  });
  await enableHealthExport(database, 'granted');
  await clock.advance(0);
  appLifecycle.setForeground(false);
  await requestChallenge({ api, database }, { kind: 'magic', email: TEST_USER.email }, 'en');
  stopAccount();
}

async function generateFixture(): Promise<void> {
  const connection = new Sqlite(':memory:');
  const clock = createFakeClock(TEST_NOW);
  const database = createTestDatabase(clock, createTestDriver(connection));
  await writeSyncedRecords(database, clock);
  await database.write(writeUnsyncedRecords);
  await database.write(writeDeviceValues);
  writeFileSync(OUTPUT_PATH, connection.serialize());
  console.log(`Wrote ${OUTPUT_PATH}`);
}

void generateFixture();
