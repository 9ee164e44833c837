import { saveRecord } from '@/db/records';
import { type Joint, JOINTS } from '@/lib/catalog/types';
import type { Transaction } from '@/lib/database';
import { toLocalDate } from '@/lib/dates';
import type { CheckIn, DurationOverride, Plan } from '@/lib/records';

import { type CheckInAnswer, getWorkoutsInWindow, listCheckInResponses } from './check-in';
import { getSoreJoints, readDayChoices, updateDayChoices } from './day-choices';
import { getNextSessionIndex, type SessionWorkout } from './history';
import { requirePlanView } from './load-plan';
import type { PlanView } from './plan-view';
import { isLongPause } from './reductions';
import { isPaused } from './schedule';
import type { TodayCard } from './today-card';

function loadView(transaction: Transaction): Promise<PlanView> {
  return requirePlanView(transaction, transaction.getNow());
}

function savePlan(transaction: Transaction, view: PlanView, changes: Partial<Plan>): Promise<void> {
  return saveRecord(transaction, 'plan', { ...view.plan, ...changes });
}

function listCompletedOverrides({ plan, history }: PlanView): DurationOverride[] {
  const nextIndex = getNextSessionIndex(history);
  return plan.durationOverrides.filter((override) => override.fromSessionIndex < nextIndex);
}

function saveCheckIns(
  transaction: Transaction,
  { sessionIndex: _sessionIndex, endedAtMs: _endedAtMs, ...workout }: SessionWorkout,
  checkIns: CheckIn[],
): Promise<void> {
  return saveRecord(transaction, 'workout', { ...workout, checkIns });
}

/** Stores `answer` on every workout in its window. */
export async function answerCheckIn(
  transaction: Transaction,
  answer: CheckInAnswer,
): Promise<void> {
  const now = transaction.getNow();
  const view = await requirePlanView(transaction, now);
  const checkIn = { answer, answeredAt: now.toISOString() };
  for (const workout of getWorkoutsInWindow(view.history, now.getTime())) {
    await saveCheckIns(transaction, workout, [...(workout.checkIns ?? []), checkIn]);
  }
  if (answer !== 'worse') return;

  // Earlier choices for the next session must not mask the new reduction and its preselection.
  await updateDayChoices(transaction, { lowEnergy: undefined });
  const durationOverrides = listCompletedOverrides(view);
  if (durationOverrides.length < view.plan.durationOverrides.length) {
    await savePlan(transaction, view, { durationOverrides });
  }
}

/** Removes the latest answer from every workout that holds it, so that Today asks again. */
export async function retractCheckIn(transaction: Transaction): Promise<void> {
  const { history } = await loadView(transaction);
  const latest = listCheckInResponses(history).at(-1);
  for (const workout of history) {
    const { checkIns = [] } = workout;
    const remaining = checkIns.filter(
      ({ answeredAt }) => Date.parse(answeredAt) !== latest?.answeredAtMs,
    );
    if (remaining.length < checkIns.length) await saveCheckIns(transaction, workout, remaining);
  }
}

/** Sets the length from the next session on. Used to undo a change and to answer an offer. */
export async function overrideMinutes(transaction: Transaction, minutes: number): Promise<void> {
  const view = await loadView(transaction);
  if (!view.nextSession) return;
  const override = { fromSessionIndex: view.nextSession.index, minutes };
  await savePlan(transaction, view, {
    durationOverrides: [...listCompletedOverrides(view), override],
  });
}

/** Moves today's session, if one is due, to the next chosen weekday. */
export async function restToday(transaction: Transaction): Promise<void> {
  const view = await loadView(transaction);
  if (view.nextSession?.scheduledDate !== view.today) return;
  await savePlan(transaction, view, { restDates: [...view.plan.restDates, view.today] });
}

export async function pausePlan(transaction: Transaction): Promise<void> {
  const view = await loadView(transaction);
  if (isPaused(view.plan)) return;
  await savePlan(transaction, view, {
    pauseIntervals: [...view.plan.pauseIntervals, { startDate: view.today }],
  });
}

/** A pause that is ended on the day it began leaves no interval. */
export async function resumePlan(transaction: Transaction): Promise<void> {
  const view = await loadView(transaction);
  const { plan, today } = view;
  const openInterval = plan.pauseIntervals.find(({ endDate }) => endDate === undefined);
  if (!openInterval) return;

  const closedInterval = { ...openInterval, endDate: today };
  const pauseIntervals = plan.pauseIntervals.filter((interval) => interval !== openInterval);
  if (closedInterval.startDate < today) pauseIntervals.push(closedInterval);
  await savePlan(transaction, view, {
    pauseIntervals,
    // An earlier override of the next session must not mask the reduction.
    durationOverrides: isLongPause(closedInterval)
      ? listCompletedOverrides(view)
      : plan.durationOverrides,
  });
}

/** The choice holds until the day on which the next session is scheduled has passed. */
export async function chooseLowEnergy(transaction: Transaction, isEnabled: boolean): Promise<void> {
  const { nextSession, today } = await loadView(transaction);
  if (!nextSession) return;
  const lastDate = nextSession.scheduledDate ?? today;
  await updateDayChoices(transaction, {
    lowEnergy: { plannedSessionId: nextSession.id, lastDate, isEnabled },
  });
}

export async function toggleSoreJoint(transaction: Transaction, joint: Joint): Promise<void> {
  const today = toLocalDate(transaction.getNow());
  const current = getSoreJoints(await readDayChoices(transaction), today);
  const joints = JOINTS.filter((other) => current.includes(other) !== (other === joint));
  await updateDayChoices(transaction, { soreJoints: { date: today, joints } });
}

export async function dismissCard(transaction: Transaction, card: TodayCard): Promise<void> {
  const { dismissedCardIds } = await readDayChoices(transaction);
  await updateDayChoices(transaction, {
    dismissedCardIds: { ...dismissedCardIds, [card.kind]: card.id },
  });
}
