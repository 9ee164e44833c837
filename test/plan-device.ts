import { saveRecord } from '@/db/records';
import type { Database, Transaction } from '@/lib/database';
import { type LocalDate, toLocalDate } from '@/lib/dates';
import { readDayChoices } from '@/lib/plan/day-choices';
import { requirePlanView } from '@/lib/plan/load-plan';
import type { PlanView } from '@/lib/plan/plan-view';
import { type PreparedSession, prepareSession } from '@/lib/plan/prepare-session';
import { createPlan } from '@/lib/plan/save-answers';
import { getTodayCard, type TodayCard } from '@/lib/plan/today-card';
import type { Questionnaire, Workout } from '@/lib/records';

import { createFakeClock } from './fake-clock';
import { createQuestionnaire, createWorkout } from './fixtures';
import { PLAN_CREATED_ON } from './plan-builders';
import { createTestDatabase } from './test-database';

/** A database with a plan and an adjustable date, without the app's screens. */
export type PlanDevice = {
  database: Database;
  /** Sets the time to 09:00 on `date`, which is before that day's workout. */
  setDate(date: LocalDate): void;
  run<Arguments extends unknown[], Result>(
    mutation: (transaction: Transaction, ...args: Arguments) => Promise<Result>,
    ...args: Arguments
  ): Promise<Result>;
  getView(): Promise<PlanView>;
  getCard(): Promise<TodayCard | null>;
  prepare(request?: Parameters<typeof prepareSession>[1]): Promise<PreparedSession | null>;
  /** Stores a workout of the next session, and moves the time to its end. */
  completeSession(changes?: Partial<Workout>): Promise<void>;
};

export async function createPlanDevice(answers: Partial<Questionnaire> = {}): Promise<PlanDevice> {
  const clock = createFakeClock(new Date(`${PLAN_CREATED_ON}T12:00:00Z`));
  const database = createTestDatabase(clock);
  await database.write((transaction) => createPlan(transaction, createQuestionnaire(answers)));
  const getView = (): Promise<PlanView> =>
    database.read((reader) => requirePlanView(reader, clock.getNow()));

  return {
    database,
    getView,
    setDate: (date) => clock.setNow(new Date(`${date}T09:00:00Z`)),
    run: (mutation, ...args) => database.write((transaction) => mutation(transaction, ...args)),
    getCard: async () =>
      getTodayCard(await getView(), await database.read(readDayChoices), clock.getNow().getTime()),
    prepare: (request = { kind: 'planned', lowEnergy: false }) =>
      database.read((reader) => prepareSession(reader, request, clock.getNow())),
    async completeSession(changes) {
      const plannedSessionId = (await getView()).nextSession?.id;
      const workout = createWorkout(toLocalDate(clock.getNow()), { plannedSessionId, ...changes });
      await database.write((transaction) => saveRecord(transaction, 'workout', workout));
      clock.setNow(new Date(workout.endedAt));
    },
  };
}

/** Completes the next `count` sessions, each on its date, then moves to the following one's date. */
export async function completeSessionsOnTime(device: PlanDevice, count: number): Promise<void> {
  for (let doneCount = 0; doneCount <= count; doneCount++) {
    const date = (await device.getView()).nextSession?.scheduledDate;
    if (date) device.setDate(date);
    if (doneCount < count) await device.completeSession();
  }
}
