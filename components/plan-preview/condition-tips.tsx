import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { getRuleConditions } from '@/lib/plan/eligibility';
import type { Questionnaire } from '@/lib/records';

type Props = { answers: Questionnaire };

export function ConditionTips({ answers }: Props): ReactElement | null {
  const { t } = useTranslation(['preview', 'common', 'plan', 'questionnaire']);
  const conditions = getRuleConditions(answers);
  if (conditions.length === 0) return null;
  return (
    <ListGroup title={t('tips')}>
      {conditions.map((condition) => (
        <ListRow
          key={condition}
          icon={Lightbulb}
          title={
            answers.conditions.includes(condition)
              ? t(`common:conditions.${condition}`)
              : t('questionnaire:delayedSymptoms.name')
          }
          description={<Text>{t(`plan:conditionTips.${condition}`)}</Text>}
        />
      ))}
    </ListGroup>
  );
}
