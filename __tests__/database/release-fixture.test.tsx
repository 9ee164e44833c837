import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';

import { readDeviceValue } from '@/db/device-values';
import { listPendingExportIds } from '@/db/health-exports';
import { SCHEMA_VERSION } from '@/db/migrate';
import { listRecords, SERVER_OFFSET_MS } from '@/db/records';
import { listSyncRecords } from '@/db/sync-records';
import { TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import { readOwner } from '@/lib/account/owner';
import { readSignInState } from '@/lib/account/sign-in-state';
import { readHealthSettings } from '@/lib/health/settings';
import { readDayChoices } from '@/lib/plan/day-choices';
import { readCheckpoint } from '@/lib/player/checkpoint';
import { readSoundSettings } from '@/lib/player/sound-settings';
import { readPreferences } from '@/lib/preferences';
import { readDraft } from '@/lib/questionnaire/draft';
import { loadReminderRecords } from '@/lib/reminders/settings';
import { readStoredSyncStatus } from '@/lib/sync/unsynced-changes';
import { countDirtyRecords, listServerWorkouts } from '@/test/account-devices';
import { TEST_NOW } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createTestDatabase, createTestDriver } from '@/test/test-database';
import { createTestServices } from '@/test/test-services';

const FIXTURE_PATH = join(__dirname, 'fixtures', 'release-1.0.0.db');

/** A device that holds an in-memory copy of the fixture, and its user's token. */
async function openFixture() {
  const services = await createTestServices();
  await services.tokenStore.writeToken((await services.api.logIn(TEST_USER)).token);
  const driver = createTestDriver(new Sqlite(readFileSync(FIXTURE_PATH)));
  return { ...services, driver, database: createTestDatabase(services.clock, driver) };
}

test('the fixture has a row in each of its tables', () => {
  const connection = new Sqlite(readFileSync(FIXTURE_PATH));
  const tableNames = connection.prepare("select name from sqlite_master where type = 'table'");

  const emptyTableNames = tableNames
    .pluck()
    .all()
    .filter((name) => !connection.prepare(`select 1 from ${name}`).get());

  expect(emptyTableNames).toEqual([]);
});

test('the migrations bring the fixture to the schema of a new database', async () => {
  const readSchema = async ({ database, driver }) => {
    await database.read(readOwner);
    return driver.execute('select name, sql from sqlite_master order by name', []);
  };
  const device = await openFixture();

  expect(await readSchema(device)).toEqual(await readSchema(await createTestServices()));
  expect(await device.driver.execute('PRAGMA user_version', [])).toEqual([[SCHEMA_VERSION]]);
  expect(await device.driver.execute('PRAGMA foreign_key_check', [])).toEqual([]);
});

test('the records keep their values', async () => {
  const { database, deviceLocale } = await openFixture();

  await database.read(async (reader) => {
    expect(await readPreferences(reader, deviceLocale)).toMatchObject({ theme: 'dark' });
    expect(await listRecords(reader, 'questionnaire')).toMatchObject([
      { conditions: ['arthritis'], otherCondition: 'Enxaqueca', painfulJoints: ['wrists'] },
    ]);
    expect(await listRecords(reader, 'workout')).toHaveLength(11);
    expect(await listRecords(reader, 'achievement')).toContainEqual(
      expect.objectContaining({ code: 'first-session' }),
    );
    expect((await listSyncRecords(reader, 'existing')).map(({ data }) => data)).toContainEqual(
      expect.objectContaining({ heartRate: 98 }),
    );
    expect(await listPendingExportIds(reader)).toHaveLength(1);
  });
});

test.each([
  ['owner', readOwner, { email: TEST_USER.email, hasPulled: true, isExpired: false }],
  ['pending challenge', readSignInState, { pendingChallenge: { kind: 'magic' } }],
  ['last sync', readStoredSyncStatus, { lastSyncedAtMs: TEST_NOW.getTime() }],
  ['health settings', readHealthSettings, { enabled: true, permission: 'granted' }],
  ['day choices', readDayChoices, { soreJoints: { joints: ['neck'] } }],
  ['checkpoint', readCheckpoint, { plannedSessionId: '1:10', activeMs: 240_000 }],
  ['sound settings', readSoundSettings, { voice: false, tones: true }],
  ['questionnaire draft', readDraft, { answers: { hasMat: true }, step: 'standing' }],
  [
    'reminders',
    loadReminderRecords,
    { settings: { time: '18:30' }, snoozedUntilMs: TEST_NOW.getTime() + 3_600_000 },
  ],
  [
    'clock offset',
    async (reader) => ({ offsetMs: await readDeviceValue(reader, SERVER_OFFSET_MS) }),
    { offsetMs: 15_000 },
  ],
])('the %s can be read', async (_name, readValue, expected) => {
  const { database } = await openFixture();

  expect(await database.read(readValue)).toMatchObject(expected);
});

test('the app starts on the fixture and uploads its unsynced records', async () => {
  const app = await renderApp(await openFixture());

  await app.press('Progress', 'tab');

  expect(screen.getByRole('button', { name: /Session 9,/ })).toBeOnTheScreen();
  expect(listServerWorkouts(app.services)).toMatchObject([
    { data: { note: 'Ótimo 🙂' } },
    { deleted: true },
  ]);
  expect(await countDirtyRecords(app.services)).toBe(0);
  expect(app.services.logger.errors).toEqual([]);
});

test('the interrupted session of the fixture resumes', async () => {
  const app = await renderApp(await openFixture());

  await app.press('Resume session');

  expect(screen.getByRole('timer', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(app.services.logger.errors).toEqual([]);
});
