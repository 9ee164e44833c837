import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useAnswerField, useAnswers } from '@/hooks/use-questionnaire-form';
import { MIN_SESSION_MINUTES } from '@/lib/plan/ramp';
import { hasDelayedSymptomRisk } from '@/lib/questionnaire/advice';
import { DELAYED_SYMPTOM_ANSWERS } from '@/lib/questionnaire/schema';

import { RelaxationNotice } from './relaxation-notice';
import { SingleChoice } from './single-choice';

export function DelayedSymptomsStep(): ReactElement {
  const { t } = useTranslation('questionnaire');
  const answers = useAnswers();
  const fixedDuration = useAnswerField('fixedDuration');
  const isFixed = fixedDuration.value ?? hasDelayedSymptomRisk(answers);
  return (
    <>
      <SingleChoice
        name="delayedSymptoms"
        options={DELAYED_SYMPTOM_ANSWERS.map((value) => ({ value, label: t(value) }))}
      />
      <ListGroup title={t('delayedSymptoms.sessionLength')}>
        <ListRow
          title={t('delayedSymptoms.fixedDuration')}
          description={
            isFixed
              ? t('delayedSymptoms.fixedHint', { count: MIN_SESSION_MINUTES })
              : t('delayedSymptoms.growingHint')
          }
          checked={isFixed}
          onPress={() => fixedDuration.setValue(!isFixed)}
        />
      </ListGroup>
      <RelaxationNotice answers={answers} />
    </>
  );
}
