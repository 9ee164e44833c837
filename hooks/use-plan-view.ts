import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useNow } from '@/hooks/use-now';
import { type LocalDate, toLocalDate } from '@/lib/dates';
import { loadPlanRecords } from '@/lib/plan/load-plan';
import { derivePlanView, type PlanRecords, type PlanView } from '@/lib/plan/plan-view';

export const PLAN_RECORDS_KEY = ['planRecords'];

export type PlanViewResult = {
  /** Null while `query` is loading or has failed, and before the first plan. */
  view: PlanView | null;
  query: UseQueryResult<PlanRecords | null>;
};

/** The mounted screens share one query result, and so one derived view. */
const viewsByRecords = new WeakMap<PlanRecords, PlanView>();

function getPlanView(records: PlanRecords, today: LocalDate): PlanView {
  const cachedView = viewsByRecords.get(records);
  if (cachedView?.today === today) return cachedView;
  const view = derivePlanView(records, today);
  viewsByRecords.set(records, view);
  return view;
}

/** The current plan's view, derived again after each commit and when the date changes. */
export function usePlanView(): PlanViewResult {
  const query = useDatabaseQuery(PLAN_RECORDS_KEY, loadPlanRecords);
  const today = toLocalDate(useNow());
  return { view: query.data ? getPlanView(query.data, today) : null, query };
}
