import { addSeconds } from 'date-fns/addSeconds';
import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';

import type { Seed } from '@/dev/seed';
import { addLocalDays, type LocalDate, parseLocalDate, toLocalDate } from '@/lib/dates';
import { buildPlan } from '@/lib/plan/save-answers';
import type { Plan, Profile, Questionnaire, Workout } from '@/lib/records';

/** A Thursday, and a plan day of `createQuestionnaire()`. */
export const TEST_NOW = new Date('2027-01-28T09:41:00Z');

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    locale: 'en',
    theme: 'system',
    figureAppearance: 'medium',
    streakHidden: false,
    disclaimerAcceptedAt: '2027-01-10T09:00:00.000Z',
    createdAt: '2027-01-10T09:00:00.000Z',
    ...overrides,
  };
}

/** Answers that exclude nothing, on Monday, Tuesday, Thursday and Saturday. */
export function createQuestionnaire(overrides: Partial<Questionnaire> = {}): Questionnaire {
  return {
    conditions: [],
    canUseFloor: true,
    painfulJoints: [],
    hasMat: true,
    standing: 'ok',
    weekdays: [1, 2, 4, 6],
    energy: 3,
    delayedSymptoms: 'no',
    fixedDuration: false,
    excludedExerciseIds: [],
    ...overrides,
  };
}

let workoutCount = 0;

/** A full ten-minute workout at 10:15 on `localDate`, outside the plan. */
export function createWorkout(localDate: LocalDate, overrides: Partial<Workout> = {}): Workout {
  const startedAt = parseISO(`${localDate}T10:15:00Z`);
  const activeSec = overrides.activeSec ?? 600;
  workoutCount += 1;
  return {
    id: `00000000-0000-4000-8000-${String(workoutCount).padStart(12, '0')}`,
    startedAt: startedAt.toISOString(),
    endedAt: addSeconds(startedAt, activeSec).toISOString(),
    localDate,
    activeSec,
    lowEnergy: false,
    completedFully: true,
    ...overrides,
  };
}

/** The last `count` dates before `today` that fall on `weekdays`, oldest first. */
function listPastDates(today: LocalDate, weekdays: number[], count: number): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = addLocalDays(today, -1); dates.length < count; date = addLocalDays(date, -1)) {
    if (weekdays.includes(getDay(parseLocalDate(date)))) dates.unshift(date);
  }
  return dates;
}

export type SeedOptions = {
  answers?: Partial<Questionnaire>;
  profile?: Partial<Profile>;
  /** Sessions done on the plan days before `now`. Above 28, they span several plans. */
  doneCount?: number;
  now?: Date;
};

/** An account with a plan. Each done session has a check-in, so that none is waiting. */
export function createSeed({
  answers,
  profile,
  doneCount = 0,
  now = TEST_NOW,
}: SeedOptions = {}): Seed & { plans: Plan[]; workouts: Workout[] } {
  const questionnaire = createQuestionnaire(answers);
  const today = toLocalDate(now);
  const dates = listPastDates(today, questionnaire.weekdays, doneCount);
  const plans: Plan[] = [];
  const workouts: Workout[] = [];
  do {
    const createdOn = addLocalDays(dates[workouts.length] ?? today, -1);
    const plan = buildPlan(
      String(plans.length + 1),
      questionnaire,
      parseISO(`${createdOn}T12:00:00Z`),
    );
    plans.push(plan);
    for (const session of plan.sessions) {
      const localDate = dates[workouts.length];
      if (!localDate) break;
      workouts.push(
        createWorkout(localDate, {
          plannedSessionId: session.id,
          titleKey: session.titleKey,
          activeSec: session.estMinutes * 60,
          rounds: session.rounds,
          exerciseIds: session.items.map((item) => item.exerciseId),
          checkIns: [{ answer: 'same', answeredAt: `${addLocalDays(localDate, 1)}T08:00:00.000Z` }],
        }),
      );
    }
  } while (workouts.length < doneCount);
  return { profile: createProfile(profile), questionnaire, plans, workouts };
}
