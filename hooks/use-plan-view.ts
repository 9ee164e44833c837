import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useNow } from '@/hooks/use-now';
import { toLocalDate } from '@/lib/dates';
import { loadPlanRecords } from '@/lib/plan/load-plan';
import { derivePlanView, type PlanRecords, type PlanView } from '@/lib/plan/plan-view';

export const PLAN_RECORDS_KEY = ['planRecords'];

export type PlanViewResult = {
  /** Null while `query` is loading or has failed, and before the first plan. */
  view: PlanView | null;
  query: UseQueryResult<PlanRecords | null>;
};

/** The current plan's view, derived again after each commit and when the date changes. */
export function usePlanView(): PlanViewResult {
  const query = useDatabaseQuery(PLAN_RECORDS_KEY, loadPlanRecords);
  const today = toLocalDate(useNow());
  const records = query.data;
  const view = useMemo(() => (records ? derivePlanView(records, today) : null), [records, today]);
  return { view, query };
}
