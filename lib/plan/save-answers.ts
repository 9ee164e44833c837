import { findCurrentPlan } from '@/db/plans';
import { saveRecord, saveSingleton } from '@/db/records';
import type { ExerciseId } from '@/lib/catalog/types';
import type { Transaction } from '@/lib/database';
import { toLocalDate } from '@/lib/dates';
import type { Plan, Questionnaire } from '@/lib/records';

import { canLeaveOutExercise, getRestoredExerciseIds } from './eligibility';
import { generateSessions } from './generate';
import { getNextSessionIndex, getPlannedSessionId } from './history';
import { requirePlanView } from './load-plan';
import type { PlanView } from './plan-view';
import { rebuildRemainingSessions } from './rebuild';

type LeaveOutResult = 'leftOut' | 'tooFewSeatedExercises';

function removeExclusions(questionnaire: Questionnaire, exerciseIds: string[]): Questionnaire {
  const excludedExerciseIds = questionnaire.excludedExerciseIds.filter(
    (id) => !exerciseIds.includes(id),
  );
  return { ...questionnaire, excludedExerciseIds };
}

export function buildPlan(id: string, questionnaire: Questionnaire, now: Date): Plan {
  return {
    id,
    createdAt: now.toISOString(),
    createdOn: toLocalDate(now),
    questionnaireSnapshot: questionnaire,
    sessions: generateSessions(questionnaire).map((session) => ({
      ...session,
      id: getPlannedSessionId(id, session.index),
    })),
    pauseIntervals: [],
    restDates: [],
    durationOverrides: [],
  };
}

/** Stores `answers` and a new plan, which replaces the current one. */
export async function createPlan(transaction: Transaction, answers: Questionnaire): Promise<void> {
  const questionnaire = removeExclusions(answers, getRestoredExerciseIds(answers));
  const id = String(Number((await findCurrentPlan(transaction))?.id ?? 0) + 1);
  await saveSingleton(transaction, 'questionnaire', questionnaire);
  await saveRecord(transaction, 'plan', buildPlan(id, questionnaire, transaction.getNow()));
}

async function saveRebuiltPlan(
  transaction: Transaction,
  { plan, history }: PlanView,
  questionnaire: Questionnaire,
): Promise<void> {
  const rebuiltPlan = rebuildRemainingSessions(plan, questionnaire, getNextSessionIndex(history));
  await saveSingleton(transaction, 'questionnaire', questionnaire);
  await saveRecord(transaction, 'plan', rebuiltPlan);
}

/** Stores `answers` and rebuilds the current plan's remaining sessions. */
export async function saveEditedAnswers(
  transaction: Transaction,
  answers: Questionnaire,
): Promise<void> {
  const view = await requirePlanView(transaction, transaction.getNow());
  await saveRebuiltPlan(
    transaction,
    view,
    removeExclusions(answers, getRestoredExerciseIds(answers)),
  );
}

export async function leaveOutExercise(
  transaction: Transaction,
  exerciseId: ExerciseId,
): Promise<LeaveOutResult> {
  const view = await requirePlanView(transaction, transaction.getNow());
  const answers = removeExclusions(view.questionnaire, [exerciseId]);
  if (!canLeaveOutExercise(exerciseId, answers)) return 'tooFewSeatedExercises';
  const excludedExerciseIds = [...answers.excludedExerciseIds, exerciseId];
  await saveRebuiltPlan(transaction, view, { ...answers, excludedExerciseIds });
  return 'leftOut';
}

export async function restoreExercise(
  transaction: Transaction,
  exerciseId: ExerciseId,
): Promise<void> {
  const view = await requirePlanView(transaction, transaction.getNow());
  await saveRebuiltPlan(transaction, view, removeExclusions(view.questionnaire, [exerciseId]));
}
