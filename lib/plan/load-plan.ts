import { findCurrentPlan, listPlanWorkouts } from '@/db/plans';
import { findSingleton } from '@/db/records';
import type { Reader } from '@/lib/database';
import { toLocalDate } from '@/lib/dates';

import { derivePlanView, type PlanRecords, type PlanView } from './plan-view';

/** Null before the first plan. Reads only the current plan's workouts, whatever the history's size. */
export async function loadPlanRecords(reader: Reader): Promise<PlanRecords | null> {
  const plan = await findCurrentPlan(reader);
  if (!plan) return null;
  // Sync can deliver a plan in an earlier page than the questionnaire.
  const questionnaire =
    (await findSingleton(reader, 'questionnaire')) ?? plan.questionnaireSnapshot;
  return { plan, questionnaire, workouts: await listPlanWorkouts(reader, plan) };
}

export async function loadPlanView(reader: Reader, now: Date): Promise<PlanView | null> {
  const records = await loadPlanRecords(reader);
  return records && derivePlanView(records, toLocalDate(now));
}

/** For operations that the app offers only once a plan exists. */
export async function requirePlanView(reader: Reader, now: Date): Promise<PlanView> {
  const view = await loadPlanView(reader, now);
  if (!view) throw new Error('The operation requires a plan, and the database holds none');
  return view;
}
