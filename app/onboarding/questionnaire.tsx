import type { ReactElement } from 'react';

import { AnswersEditor } from '@/components/questionnaire/answers-editor';
import { FirstQuestionnaire } from '@/components/questionnaire/first-questionnaire';
import { QueryFallback } from '@/components/ui/query-fallback';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { usePlanView } from '@/hooks/use-plan-view';
import type { RootScreenProps } from '@/hooks/use-root-navigation';
import { readDraft } from '@/lib/questionnaire/draft';

export function QuestionnaireScreen({ route }: RootScreenProps<'Questionnaire'>): ReactElement {
  const { view, query: planQuery } = usePlanView();
  const draftQuery = useDatabaseQuery(['questionnaireDraft'], readDraft);

  if (view) return <AnswersEditor answers={view.questionnaire} mode={route.params.mode} />;
  if (planQuery.data === undefined) return <QueryFallback query={planQuery} />;
  if (!draftQuery.data) return <QueryFallback query={draftQuery} />;
  return <FirstQuestionnaire initialDraft={draftQuery.data} />;
}
