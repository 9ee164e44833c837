import { screen } from '@testing-library/react-native';

import { findSingleton } from '@/db/records';
import { listSyncRecords } from '@/db/sync-records';
import { TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import { savePreferences } from '@/lib/preferences';
import {
  createWorkoutRecord,
  listWorkouts,
  pushFromOtherDevice,
  settleSync,
  startDevice,
} from '@/test/account-devices';
import { applyEvent } from '@/test/account-screens';
import { createSeed, createWorkout, TEST_NOW } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createTestServices } from '@/test/test-services';

const NEWER_ANSWERS = {
  conditions: ['arthritis', 'newer-condition'],
  painfulJoints: ['knees', 'newer-joint'],
  standing: 'newer-standing',
  delayedSymptoms: 'newer-answer',
  excludedExerciseIds: ['newer-exercise'],
};

/** An account in which each enumerated field holds a value that this release lacks. */
function createNewerSeed() {
  const seed = createSeed({ doneCount: 2 });
  const questionnaire = { ...seed.questionnaire, ...NEWER_ANSWERS };
  const items = [{ exerciseId: 'newer-exercise', workSec: 30 }];
  const [plan] = seed.plans;
  const [{ id: workoutId, endedAt }] = seed.workouts;
  return {
    profile: {
      ...seed.profile,
      locale: 'newer-locale',
      theme: 'newer-theme',
      figureAppearance: 'newer-figure',
    },
    questionnaire,
    plans: [
      {
        ...plan,
        questionnaireSnapshot: questionnaire,
        sessions: plan.sessions.map((session) => ({ ...session, titleKey: 'newer-title', items })),
      },
    ],
    workouts: seed.workouts.map((workout) => ({
      ...workout,
      titleKey: 'newer-title',
      exerciseIds: ['newer-exercise'],
      checkIns: [{ answer: 'newer-answer', answeredAt: TEST_NOW.toISOString() }],
    })),
    achievements: [{ id: `newer:${workoutId}`, code: 'newer', workoutId, unlockedAt: endedAt }],
  };
}

/** The app after it has pulled the records that a newer release uploaded. */
async function renderWithNewerRecords() {
  const newerDevice = await createTestServices({ seed: createNewerSeed() });
  const records = await newerDevice.database.read((reader) => listSyncRecords(reader, 'dirty'));
  await pushFromOtherDevice(newerDevice, records);
  const device = await startDevice({ server: newerDevice.server });
  device.stop();
  return renderApp(device);
}

function findServerData({ services }, recordType) {
  return services.server.listRecords(TEST_USER.email).find(({ type }) => type === recordType).data;
}

const SETTINGS_TAB = ['Settings', 'tab'];
const PROGRESS_TAB = ['Progress', 'tab'];

test.each([
  ['Today', []],
  ['the player', [['Start session']]],
  ['Exercises', [['Exercises', 'tab']]],
  ['an exercise', [['Exercises', 'tab'], [/^Belly breathing/]]],
  ['Progress', [PROGRESS_TAB]],
  ['a workout', [PROGRESS_TAB, [/Session 2,/]]],
  [
    'the summary',
    [PROGRESS_TAB, [/Share a summary/], [/My conditions/, 'checkbox'], ['Share PDF']],
  ],
  ['Settings', [SETTINGS_TAB]],
  ['the plan', [SETTINGS_TAB, ['See your plan']]],
  ['a done session of the plan', [SETTINGS_TAB, ['See your plan'], [/^Session 1,/]]],
  ['the questionnaire', [SETTINGS_TAB, ['Edit questionnaire']]],
])('%s opens with records of a newer release', async (_name, presses) => {
  const app = await renderWithNewerRecords();

  for (const [name, role] of presses) await app.press(name, role);

  expect(app.services.logger.errors).toEqual([]);
  expect(screen.queryAllByText(/newer-/).map(({ props }) => props.children)).toEqual([]);
});

test('changing one preference keeps the values that this release lacks', async () => {
  const app = await renderWithNewerRecords();

  await app.press(...SETTINGS_TAB);
  await app.press('Show weeks in a row', 'switch');

  expect(findServerData(app, 'profile')).toEqual({
    ...createNewerSeed().profile,
    streakHidden: true,
  });
});

test('an edit replaces a value that this release lacks', async () => {
  const app = await renderWithNewerRecords();

  await applyEvent(app, () =>
    app.services.database.write((transaction) => savePreferences(transaction, { theme: 'dark' })),
  );

  expect(findServerData(app, 'profile')).toMatchObject({ theme: 'dark', locale: 'newer-locale' });
});

test('answers that this release lacks become cautious ones', async () => {
  const { services } = await renderWithNewerRecords();

  const answers = await services.database.read((reader) => findSingleton(reader, 'questionnaire'));

  expect(answers).toMatchObject({
    conditions: ['arthritis'],
    painfulJoints: ['knees'],
    standing: 'seated',
    delayedSymptoms: 'unsure',
  });
});

test.each([
  ['a record type', { type: 'sleep' }],
  [
    'a tombstone of a type that this release cannot delete',
    { type: 'plan', deleted: true, data: {} },
  ],
])('%s from a newer release is skipped', async (_name, overrides) => {
  const device = await startDevice();
  const workout = createWorkout('2027-01-27');
  const records = [createWorkoutRecord(workout, overrides), createWorkoutRecord(workout)];
  jest
    .spyOn(device.api, 'pullRecords')
    .mockResolvedValueOnce({ records, ts: 1, hasMore: false, serverTime: TEST_NOW.getTime() });

  device.account.syncNow();
  await settleSync();

  expect(await listWorkouts(device)).toEqual([workout]);
});
