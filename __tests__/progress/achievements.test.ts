import { deleteWorkout, listRecords, saveRecord } from '@/db/records';
import type { Database } from '@/lib/database';
import { addLocalDays } from '@/lib/dates';
import { listCodesUnlockedBy, unlockAchievements } from '@/lib/progress/achievements';
import { loadProgressOverview } from '@/lib/progress/overview';
import type { Workout } from '@/lib/records';
import { createWorkout, TEST_NOW } from '@/test/fixtures';
import { createTestDatabase } from '@/test/test-database';

const MONDAY = '2027-01-04';
let database: Database;

beforeEach(() => {
  database = createTestDatabase({ getNow: () => TEST_NOW });
});

function createSession(index: number, localDate = addLocalDays(MONDAY, 7 * index)) {
  return createWorkout(localDate, { plannedSessionId: `1:${index}`, activeSec: 60 });
}

/** Stores `workouts` as sync does, without unlocking. */
async function receiveWorkouts(...workouts: Workout[]) {
  await database.write(async (transaction) => {
    for (const workout of workouts) await saveRecord(transaction, 'workout', workout);
  });
}

/** Returns the codes that the workout's summary celebrates. */
async function finishWorkout(workout: Workout) {
  await receiveWorkouts(workout);
  await database.write((transaction) => unlockAchievements(transaction, workout));
  return database.read((reader) => listCodesUnlockedBy(reader, workout.id));
}

async function listUnlocked() {
  const overview = await database.read((reader) => loadProgressOverview(reader, MONDAY));
  return overview.achievements.filter(({ isUnlocked }) => isUnlocked);
}

test('a plan at one session a week unlocks each achievement at its session', async () => {
  const indexesByCode: Record<string, number[]> = {};
  for (let index = 1; index <= 28; index += 1) {
    for (const code of await finishWorkout(createSession(index))) {
      (indexesByCode[code] ??= []).push(index);
    }
  }
  expect(indexesByCode).toEqual({
    'first-session': [1],
    '10-sessions': [10],
    'half-plan': [14],
    'plan-complete': [28],
  });
});

test.each([
  ['Sunday', '2027-01-10', ['four-sessions-in-week']],
  ['the next Monday', '2027-01-11', []],
])('a fourth session on %s unlocks %j', async (_, localDate, expected) => {
  await finishWorkout(createSession(1, '2027-01-04'));
  await receiveWorkouts(createSession(2, '2027-01-06'), createSession(3, '2027-01-08'));
  expect(await finishWorkout(createSession(4, localDate))).toEqual(expected);
});

test('routines count towards minutes only', async () => {
  const routines = Array.from({ length: 49 }, () => createWorkout(MONDAY, { activeSec: 120 }));
  await receiveWorkouts(...routines.slice(1));
  expect(await finishWorkout(routines[0])).toEqual([]);
  expect(await finishWorkout(createWorkout(MONDAY, { activeSec: 120 }))).toEqual(['100-minutes']);
});

test('unlocking again changes no record', async () => {
  const workout = createSession(1);
  await finishWorkout(workout);
  await finishWorkout(workout);
  expect(await database.read((reader) => listRecords(reader, 'achievement'))).toEqual([
    {
      id: `first-session:${workout.id}`,
      code: 'first-session',
      workoutId: workout.id,
      unlockedAt: workout.endedAt,
    },
  ]);
});

test('an achievement outlives its workout and is not celebrated again', async () => {
  const workout = createSession(1);
  await finishWorkout(workout);
  await database.write((transaction) => deleteWorkout(transaction, workout.id));
  expect(await listUnlocked()).toMatchObject([{ code: 'first-session' }]);
  expect(await finishWorkout(createSession(1))).toEqual([]);
});

test('records of one code from two devices show once, with the earlier time', async () => {
  const earlierWorkout = createSession(1, '2027-01-04');
  await finishWorkout(createSession(1, '2027-01-05'));
  await database.write((transaction) =>
    saveRecord(transaction, 'achievement', {
      id: `first-session:${earlierWorkout.id}`,
      code: 'first-session',
      workoutId: earlierWorkout.id,
      unlockedAt: earlierWorkout.endedAt,
    }),
  );
  expect(await listUnlocked()).toEqual([
    { code: 'first-session', isUnlocked: true, unlockedAt: earlierWorkout.endedAt },
  ]);
});

test('a session done on two devices counts once', async () => {
  await finishWorkout(createSession(1, MONDAY));
  await receiveWorkouts(createSession(1, MONDAY), createSession(2, MONDAY));
  expect(await finishWorkout(createSession(3, MONDAY))).toEqual([]);
});

describe('minutes that reach 100 only after a sync', () => {
  beforeEach(async () => {
    await finishWorkout(createWorkout(MONDAY, { activeSec: 3000 }));
    await receiveWorkouts(createWorkout(MONDAY, { activeSec: 3000 }));
  });

  test('unlock the achievement at once', async () => {
    expect(await listUnlocked()).toMatchObject([{ code: '100-minutes' }]);
  });

  test('are celebrated after the next workout only', async () => {
    expect(await finishWorkout(createWorkout(MONDAY))).toEqual(['100-minutes']);
    expect(await finishWorkout(createWorkout(MONDAY))).toEqual([]);
  });
});
