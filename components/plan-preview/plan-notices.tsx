import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RelaxationNotice } from '@/components/questionnaire/relaxation-notice';
import { Banner } from '@/components/ui/banner';
import { getRestoredExerciseIds } from '@/lib/plan/eligibility';
import { hasDelayedSymptomRisk } from '@/lib/questionnaire/advice';
import type { Questionnaire } from '@/lib/records';

type Props = { answers: Questionnaire };

export function PlanNotices({ answers }: Props): ReactElement {
  const { t } = useTranslation(['preview', 'exercises']);
  const restoredNames = getRestoredExerciseIds(answers).map((id) => t(`exercises:${id}.name`));
  return (
    <>
      {hasDelayedSymptomRisk(answers) && (
        <Banner
          icon={TriangleAlert}
          title={t('caution.title')}
          message={`${t('caution.body')}\n\n${t('caution.advice')}`}
        />
      )}
      {restoredNames.length > 0 && (
        <Banner
          icon={Undo2}
          title={t('restored.title', { count: restoredNames.length })}
          message={t('restored.body', { exercises: restoredNames.join(', ') })}
        />
      )}
      <RelaxationNotice answers={answers} />
    </>
  );
}
