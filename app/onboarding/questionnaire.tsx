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

function StoredFirstQuestionnaire(): ReactElement {
  const query = useDatabaseQuery(['questionnaireDraft'], readDraft);
  if (query.data) return <FirstQuestionnaire initialDraft={query.data} />;
  return (
    <Screen>
      <QueryFallback query={query} />
    </Screen>
  );
}

export function QuestionnaireScreen({
  navigation,
  route,
}: RootScreenProps<'Questionnaire'>): ReactElement {
  const { view, query } = usePlanView();
  if (view) return <AnswersEditor answers={view.questionnaire} mode={route.params.mode} />;
  if (query.data === null) return <StoredFirstQuestionnaire />;
  return (
    <Screen header={navigation.canGoBack() && <ScreenHeader />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
