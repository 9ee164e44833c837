import { useMemo } from 'react';

import { useNow } from '@/hooks/use-now';
import { type PlanViewResult, usePlanView } from '@/hooks/use-plan-view';
import { parseLocalDate, toLocalDate } from '@/lib/dates';
import type { RootStackParams } from '@/lib/navigation';
import { derivePlanView } from '@/lib/plan/plan-view';
import { buildPlan } from '@/lib/plan/save-answers';

const UNSAVED_PLAN_ID = 'unsaved';

/** The plan that storing `params.draft` would give, or the current plan without `params`. */
export function usePlanPreview(params: RootStackParams['PlanPreview']): PlanViewResult {
  const { view: currentView, query } = usePlanView();
  const today = toLocalDate(useNow());
  const records = query.data;

  const draftView = useMemo(() => {
    if (!params) return null;
    const questionnaire = params.draft;
    if (params.mode === 'edit') {
      return records ? derivePlanView({ ...records, questionnaire }, today) : null;
    }
    const plan = buildPlan(UNSAVED_PLAN_ID, questionnaire, parseLocalDate(today));
    return derivePlanView({ plan, questionnaire, workouts: [] }, today);
  }, [params, records, today]);

  return { view: params ? draftView : currentView, query };
}
