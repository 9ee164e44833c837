import { addHours } from 'date-fns/addHours';

import { addLocalDays, type LocalDate } from '@/lib/dates';
import type { CheckInAnswer } from '@/lib/plan/check-in';
import { derivePlanView, type PlanRecords, type PlanView } from '@/lib/plan/plan-view';
import { buildPlan } from '@/lib/plan/save-answers';
import type { Plan, Questionnaire, Workout } from '@/lib/records';

import { createQuestionnaire, createWorkout } from './fixtures';

/** A Sunday, so that session 1 is on the following Monday. */
export const PLAN_CREATED_ON = '2027-01-03';

const WEEKDAYS = [1, 3, 5, 6];

/** The date of a session on Monday, Wednesday, Friday and Saturday when none before it moves. */
export function getOnTimeDate(sessionIndex: number): LocalDate {
  const weekOffset = Math.floor((sessionIndex - 1) / 4);
  const weekday = WEEKDAYS[(sessionIndex - 1) % 4] ?? 0;
  return addLocalDays(PLAN_CREATED_ON, weekOffset * 7 + weekday);
}

export type SessionFeedback = Partial<Workout> & {
  /** Check-in answers, keyed by hours after the workout. */
  answers?: Record<number, CheckInAnswer>;
};

export function createSessionWorkout(
  sessionIndex: number,
  { answers = {}, ...changes }: SessionFeedback = {},
): Workout {
  const workout = createWorkout(changes.localDate ?? getOnTimeDate(sessionIndex), {
    plannedSessionId: `1:${sessionIndex}`,
    ...changes,
  });
  const checkIns = Object.entries(answers).map(([hours, answer]) => ({
    answer,
    answeredAt: addHours(workout.endedAt, Number(hours)).toISOString(),
  }));
  return { ...workout, checkIns };
}

export type PlanScenario = {
  answers?: Partial<Questionnaire>;
  plan?: Partial<Plan>;
  /** Sessions 1 to `doneCount` are done on time. */
  doneCount?: number;
  /** Keyed by session index. */
  feedback?: Record<number, SessionFeedback>;
  /** Defaults to the date of the next session. */
  today?: LocalDate;
};

export function createPlanRecords({
  answers,
  plan,
  doneCount = 0,
  feedback = {},
}: PlanScenario): PlanRecords {
  const questionnaire = createQuestionnaire({ weekdays: WEEKDAYS, ...answers });
  return {
    plan: { ...buildPlan('1', questionnaire, new Date(`${PLAN_CREATED_ON}T12:00`)), ...plan },
    questionnaire,
    workouts: Array.from({ length: doneCount }, (_, offset) =>
      createSessionWorkout(offset + 1, feedback[offset + 1]),
    ),
  };
}

export function createPlanView(scenario: PlanScenario = {}): PlanView {
  const today = scenario.today ?? getOnTimeDate((scenario.doneCount ?? 0) + 1);
  return derivePlanView(createPlanRecords(scenario), today);
}
