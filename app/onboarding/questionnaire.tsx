import type { ReactElement } from 'react';

import { AnswersEditor } from '@/components/questionnaire/answers-editor';
import { FirstQuestionnaire } from '@/components/questionnaire/first-questionnaire';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { usePlanView } from '@/hooks/use-plan-view';
import type { RootScreenProps } from '@/hooks/use-root-navigation';
import { readDraft } from '@/lib/questionnaire/draft';

export function QuestionnaireScreen({
  navigation,
  route,
}: RootScreenProps<'Questionnaire'>): ReactElement {
  const { view, query: planQuery } = usePlanView();
  const draftQuery = useDatabaseQuery(['questionnaireDraft'], readDraft);

  if (view) return <AnswersEditor answers={view.questionnaire} mode={route.params.mode} />;
  const isPlanLoaded = planQuery.data !== undefined;
  if (isPlanLoaded && draftQuery.data) return <FirstQuestionnaire initialDraft={draftQuery.data} />;
  return (
    <Screen header={navigation.canGoBack() && <ScreenHeader />}>
      <QueryFallback query={isPlanLoaded ? draftQuery : planQuery} />
    </Screen>
  );
}
