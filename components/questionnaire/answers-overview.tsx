import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { usePreferences } from '@/hooks/use-preferences';
import type { QuestionnaireMode } from '@/lib/navigation';
import { summarizeAnswers } from '@/lib/questionnaire/answer-summary';
import type { QuestionnaireInput } from '@/lib/questionnaire/schema';
import { type Step, STEPS } from '@/lib/questionnaire/steps';

import { STEP_ICONS } from './step-icons';

type Props = {
  answers: QuestionnaireInput;
  mode: QuestionnaireMode;
  onOpenStep: (step: Step) => void;
  onBack: () => void;
  onSubmit: () => void;
};

export function AnswersOverview({
  answers,
  mode,
  onOpenStep,
  onBack,
  onSubmit,
}: Props): ReactElement {
  const { t } = useTranslation('questionnaire');
  const summaries = summarizeAnswers(answers, usePreferences().locale);
  return (
    <Screen
      header={<ScreenHeader title={t('overview.title')} onBack={onBack} />}
      footer={<Button label={t('seePlan')} onPress={onSubmit} />}
    >
      <Text>{t(`overview.${mode}`)}</Text>
      <ListGroup>
        {STEPS.map((step) => (
          <ListRow
            key={step}
            icon={STEP_ICONS[step]}
            title={t(`${step}.name`)}
            description={summaries[step]}
            accessibilityLabel={`${t(`${step}.name`)}: ${summaries[step]}`}
            onPress={() => onOpenStep(step)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
