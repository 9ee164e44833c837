import { deleteWorkout } from '@/db/records';
import { addLocalDays } from '@/lib/dates';
import { loadProgressOverview } from '@/lib/progress/overview';
import { getWeekIndex, listChartWeeks } from '@/lib/progress/weeks';
import type { PauseInterval, Plan, Workout } from '@/lib/records';
import { createSeed, createWorkout } from '@/test/fixtures';
import { createTestServices } from '@/test/test-services';

/** A Thursday. */
const TODAY = '2027-01-28';
const BASE_SEED = createSeed();

function createPlan(id: string, createdOn: string, pauseIntervals: PauseInterval[] = []): Plan {
  return { ...BASE_SEED.plans[0], id, createdOn, pauseIntervals };
}

async function loadOverview(workouts: Workout[], plans = BASE_SEED.plans) {
  const { database } = await createTestServices({ seed: { ...BASE_SEED, plans, workouts } });
  return database.read((reader) => loadProgressOverview(reader, TODAY));
}

async function loadStreak(dates: string[], plans?: Plan[]) {
  const workouts = dates.map((date) => createWorkout(date));
  return (await loadOverview(workouts, plans)).streakWeekCount;
}

describe('totals', () => {
  test('count routines as minutes and not as sessions', async () => {
    const workouts = [
      createWorkout(TODAY, { plannedSessionId: '1:1' }),
      createWorkout(TODAY, { activeSec: 120 }),
    ];
    expect(await loadOverview(workouts)).toMatchObject({ sessionCount: 1, minutes: 12 });
  });

  test('round the sum and not each workout', async () => {
    const workouts = [1, 2, 3].map(() => createWorkout(TODAY, { activeSec: 80 }));
    expect((await loadOverview(workouts)).minutes).toBe(4);
  });

  test('exclude a deleted workout', async () => {
    const seed = createSeed({ doneCount: 1 });
    const { database } = await createTestServices({ seed });
    await database.write((transaction) => deleteWorkout(transaction, seed.workouts[0].id));
    const overview = await database.read((reader) => loadProgressOverview(reader, TODAY));
    expect(overview).toMatchObject({ sessionCount: 0, minutes: 0, streakWeekCount: 0, weeks: [] });
  });
});

describe('streak', () => {
  test.each([
    ['counts a week once', ['2027-01-25', '2027-01-26'], 1],
    ['joins Sunday and the next Monday', ['2027-01-24', '2027-01-25'], 2],
    ['holds while the current week is empty', ['2027-01-11', '2027-01-18'], 2],
    ['restarts after an empty week', ['2027-01-11', '2027-01-25'], 1],
    ['is zero after an empty week', ['2027-01-11'], 0],
    ['crosses the new year', ['2026-12-31', '2027-01-04', '2027-01-11', '2027-01-18'], 4],
  ])('%s', async (_, dates, expected) => {
    expect(await loadStreak(dates)).toBe(expected);
  });

  test.each([
    [
      'survives a pause, without counting it',
      { startDate: '2027-01-10', endDate: '2027-01-25' },
      2,
    ],
    ['survives a pause that is still open', { startDate: '2027-01-12' }, 2],
    [
      'ends in an empty week that starts on the resume day',
      { startDate: '2027-01-10', endDate: '2027-01-18' },
      1,
    ],
  ])('%s', async (_, interval, expected) => {
    const plans = [createPlan('1', '2027-01-01', [interval])];
    expect(await loadStreak(['2027-01-05', '2027-01-26'], plans)).toBe(expected);
  });

  test.each([
    ['2027-01-24', 2],
    ['2027-01-17', 1],
  ])('with an open pause replaced by a plan on %s is %d', async (createdOn, expected) => {
    const plans = [
      createPlan('9', '2027-01-01', [{ startDate: '2027-01-06' }]),
      createPlan('10', createdOn),
    ];
    expect(await loadStreak(['2027-01-05', '2027-01-26'], plans)).toBe(expected);
  });
});

describe('chart', () => {
  test('shows the latest weeks, empty ones included, with their low-energy part', async () => {
    const { weeks } = await loadOverview([
      createWorkout('2026-11-02'),
      createWorkout('2027-01-17'),
      createWorkout('2027-01-25'),
      createWorkout('2027-01-26', { lowEnergy: true, activeSec: 420 }),
    ]);
    expect(listChartWeeks(weeks, TODAY, 3)).toEqual([
      { startDate: '2027-01-11', timing: 'past', minutes: 10, lowEnergyMinutes: 0 },
      { startDate: '2027-01-18', timing: 'past', minutes: 0, lowEnergyMinutes: 0 },
      { startDate: '2027-01-25', timing: 'current', minutes: 17, lowEnergyMinutes: 7 },
    ]);
  });

  test('shows no week before the first workout', async () => {
    const { weeks } = await loadOverview([createWorkout('2027-01-20')]);
    expect(listChartWeeks(weeks, TODAY, 3).map(({ timing }) => timing)).toEqual([
      'past',
      'current',
      'future',
    ]);
  });

  test('SQL and date-fns give every day of a year the same week', async () => {
    const dates = Array.from({ length: 371 }, (_, offset) => addLocalDays('2025-12-29', offset));
    const { weeks } = await loadOverview(dates.map((date) => createWorkout(date)));
    expect(weeks.flatMap((week) => Array(week.activeSec / 600).fill(week.weekIndex))).toEqual(
      dates.map(getWeekIndex),
    );
  });
});
