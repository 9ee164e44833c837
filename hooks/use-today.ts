import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDatabasePrefetch, useDatabaseQuery } from '@/hooks/use-database-query';
import { useInterruptedSession } from '@/hooks/use-interrupted-session';
import { useNow } from '@/hooks/use-now';
import { PLAN_RECORDS_KEY, usePlanView } from '@/hooks/use-plan-view';
import { useServices } from '@/hooks/use-services';
import { getWeekStart, toLocalDate } from '@/lib/dates';
import { type CheckInAnswer, getRecentResponse } from '@/lib/plan/check-in';
import { loadPlanRecords } from '@/lib/plan/load-plan';
import { loadTodayRecords } from '@/lib/plan/load-today';
import { type DayState, getDayState, type PlanView } from '@/lib/plan/plan-view';
import { getTodayCard, type TodayCard } from '@/lib/plan/today-card';
import { getTodaySession, type TodaySession } from '@/lib/plan/today-session';
import { listWeekDays, type WeekDay } from '@/lib/plan/week';
import type { Session } from '@/lib/player/session';

export type Today = {
  view: PlanView;
  day: DayState;
  weekDays: WeekDay[];
  /** Until it is resumed or ended, it replaces `session` and `card`. */
  interruptedSession: Session | null;
  /** Null unless the next session can be started today. */
  session: TodaySession | null;
  card: TodayCard | null;
  /** The check-in answer of the last few minutes, which can still be changed. */
  recentAnswer: CheckInAnswer | null;
};

type TodayResult = {
  today: Today | null;
  /** The query that `today` is waiting for while it is null. */
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
};

const TODAY_RECORDS_NAME = 'todayRecords';

/** Queues Today's reads at launch, ahead of those of the reconcilers and of sync. */
export function useTodayPrefetch(): void {
  const weekStart = getWeekStart(toLocalDate(useServices().clock.getNow()));
  useDatabasePrefetch(PLAN_RECORDS_KEY, loadPlanRecords);
  useDatabasePrefetch([TODAY_RECORDS_NAME, weekStart], (reader) =>
    loadTodayRecords(reader, weekStart),
  );
}

export function useToday(): TodayResult {
  const now = useNow();
  const weekStart = getWeekStart(toLocalDate(now));
  const { view, query: planQuery } = usePlanView();
  const todayQuery = useDatabaseQuery([TODAY_RECORDS_NAME, weekStart], (reader) =>
    loadTodayRecords(reader, weekStart),
  );
  const records = todayQuery.data;
  const interruptedSession = useInterruptedSession();

  const today = useMemo(() => {
    if (!view || !records) return null;
    const day = getDayState(view);
    const canStart = !interruptedSession && (day.kind === 'due' || day.kind === 'rest');
    return {
      view,
      day,
      weekDays: listWeekDays(view, records.doneDates),
      interruptedSession,
      session: canStart ? getTodaySession(view, day.session, records.choices) : null,
      card: interruptedSession ? null : getTodayCard(view, records.choices, now.getTime()),
      recentAnswer: getRecentResponse(view.history, now.getTime())?.answer ?? null,
    };
  }, [view, records, now, interruptedSession]);

  return { today, query: view ? todayQuery : planQuery };
}
