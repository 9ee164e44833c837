import Leaf from 'lucide-react-native/icons/leaf';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseDemonstration } from '@/components/exercises/exercise-demonstration';
import { ExerciseDetailLayout } from '@/components/exercises/exercise-detail-layout';
import { ExerciseInstructions } from '@/components/exercises/exercise-instructions';
import { ExerciseRow } from '@/components/exercises/exercise-row';
import { ExerciseTags } from '@/components/exercises/exercise-tags';
import { LeaveOutRow } from '@/components/exercises/leave-out-row';
import { Banner } from '@/components/ui/banner';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { usePlanView } from '@/hooks/use-plan-view';
import { usePreferences } from '@/hooks/use-preferences';
import type { RootScreenProps } from '@/hooks/use-root-navigation';
import { formatExclusionReason } from '@/lib/catalog/exclusion-text';
import { getExercise } from '@/lib/catalog/exercises';
import { getEligibleEasierExercise, getExclusionReason } from '@/lib/plan/eligibility';

export function ExerciseScreen({ navigation, route }: RootScreenProps<'Exercise'>): ReactElement {
  const { exerciseId, draft } = route.params;
  const { t } = useTranslation(['library', 'exercises']);
  const { locale } = usePreferences();
  const { isLargeText } = useLayout();
  const { view, query } = usePlanView();
  const [isEasier, setIsEasier] = useState(false);

  const answers = draft ?? view?.questionnaire;
  if (!answers) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const exercise = getExercise(exerciseId);
  const reason = getExclusionReason(exercise, answers);
  const isLeftOut = reason?.kind === 'leftOut';
  const isExcludedByAnswers = reason !== null && !isLeftOut;
  const easierExercise = getEligibleEasierExercise(exercise, answers);

  return (
    <ExerciseDetailLayout
      figure={<ExerciseDemonstration exerciseId={exerciseId} easier={isEasier} />}
    >
      <Text role="heading" variant={isLargeText ? 'heading' : 'title'}>
        {t(exercise.nameKey)}
      </Text>
      <ExerciseTags exercise={exercise} isLeftOut={isLeftOut} />
      {isExcludedByAnswers && (
        <Banner
          icon={ShieldAlert}
          title={t('notInPlan')}
          message={`${formatExclusionReason(reason, locale)} ${t('detail.excludedNote')}`}
        />
      )}
      <ListGroup>
        <ListRow
          icon={Leaf}
          title={t('detail.easier')}
          description={t(`exercises:${exerciseId}.easier`)}
          checked={isEasier}
          onPress={() => setIsEasier(!isEasier)}
        />
      </ListGroup>
      <ExerciseInstructions exerciseId={exerciseId} conditions={answers.conditions} />
      {easierExercise && (
        <ListGroup title={t('detail.easierExercise')}>
          <ExerciseRow
            exerciseId={easierExercise.id}
            onPress={() => navigation.push('Exercise', { exerciseId: easierExercise.id, draft })}
          />
        </ListGroup>
      )}
      {!draft && !isExcludedByAnswers && (
        <LeaveOutRow exerciseId={exerciseId} isLeftOut={isLeftOut} />
      )}
    </ExerciseDetailLayout>
  );
}
