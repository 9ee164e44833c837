import { isExerciseId } from '@/lib/catalog/exercises';
import type { LocalDate } from '@/lib/dates';
import type { Plan, PlannedSession, Questionnaire, Workout } from '@/lib/records';

import { adaptPlan, type SessionAdaptation } from './adaptation';
import { generateSessionsWithMinutes, type GeneratedSession } from './generate';
import { getNextSessionIndex, getPlanHistory, type SessionWorkout } from './history';
import { MIN_SESSION_MINUTES, SESSION_COUNT } from './ramp';
import { rebuildRemainingSessions } from './rebuild';
import { isDoneToday, listPendingDates } from './schedule';

export type PlanRecords = { plan: Plan; questionnaire: Questionnaire; workouts: Workout[] };

export type ScheduledSession = PlannedSession & {
  /** `skipped` is a session before the next one that has no workout, such as a deleted one. */
  status: 'done' | 'pending' | 'skipped';
  /** Null for a skipped session, and for a pending one while the plan is paused. */
  scheduledDate: LocalDate | null;
};

export type PlanView = {
  /** The stored plan, with its pending sessions built from the current questionnaire. */
  plan: Plan;
  questionnaire: Questionnaire;
  history: SessionWorkout[];
  adaptations: SessionAdaptation[];
  /** All 28 sessions, at their adapted length. */
  sessions: ScheduledSession[];
  /** Null once the plan is finished. */
  nextSession: ScheduledSession | null;
  today: LocalDate;
};

export type DayState =
  | { kind: 'finished' }
  | { kind: 'paused'; session: ScheduledSession }
  /** `session` is the next pending one and `sessionDate` its date, which is the day itself if due. */
  | { kind: 'due' | 'rest' | 'done'; session: ScheduledSession; sessionDate: LocalDate };

/** Everything that derives from the synced records and the date. Nothing here is stored. */
export function derivePlanView(
  { plan: storedPlan, questionnaire, workouts }: PlanRecords,
  today: LocalDate,
): PlanView {
  const history = getPlanHistory(storedPlan, workouts);
  const nextIndex = getNextSessionIndex(history);
  const plan = rebuildRemainingSessions(storedPlan, questionnaire, nextIndex);
  const adaptations = adaptPlan(plan, history);
  const pendingDates = listPendingDates(plan, history, today, SESSION_COUNT - nextIndex + 1);
  const getMinutes = (index: number): number =>
    adaptations[index - 1]?.minutes ?? MIN_SESSION_MINUTES;

  let resizedSessions: GeneratedSession[] | undefined;
  const sessions = plan.sessions.map((session): ScheduledSession => {
    const { index } = session;
    if (index < nextIndex) {
      const workout = history.find(({ sessionIndex }) => sessionIndex === index);
      return {
        ...session,
        // A newer release can have planned an exercise that this release lacks.
        items: session.items.filter(({ exerciseId }) => isExerciseId(exerciseId)),
        estMinutes: getMinutes(index),
        status: workout ? 'done' : 'skipped',
        scheduledDate: workout?.localDate ?? null,
      };
    }
    const scheduledDate = pendingDates[index - nextIndex] ?? null;
    if (session.estMinutes === getMinutes(index)) {
      return { ...session, status: 'pending', scheduledDate };
    }
    resizedSessions ??= generateSessionsWithMinutes(questionnaire, getMinutes);
    return { ...session, ...resizedSessions[index - 1], status: 'pending', scheduledDate };
  });

  const nextSession = sessions[nextIndex - 1] ?? null;
  return { plan, questionnaire, history, adaptations, sessions, nextSession, today };
}

/** The session that can be started on `day`. On a rest day it is the next one. */
export function getStartableSession(day: DayState): ScheduledSession | null {
  return day.kind === 'due' || day.kind === 'rest' ? day.session : null;
}

/** The state of `date`, which is today or later, if no further session is done before it. */
export function getDayState(view: PlanView, date: LocalDate = view.today): DayState {
  const { plan, history, nextSession: session } = view;
  if (!session) return { kind: 'finished' };
  const [sessionDate] = listPendingDates(plan, history, date, 1);
  if (!sessionDate) return { kind: 'paused', session };
  if (sessionDate === date) return { kind: 'due', session, sessionDate };
  return { kind: isDoneToday(history, date) ? 'done' : 'rest', session, sessionDate };
}
