import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SingleChoice } from './single-choice';

export function FloorStep(): ReactElement {
  const { t } = useTranslation('questionnaire');
  return (
    <SingleChoice
      name="canUseFloor"
      options={[
        {
          value: true,
          label: t('yes'),
          description: t('canUseFloor.yesHint'),
          exerciseId: 'bird-dog',
        },
        {
          value: false,
          label: t('no'),
          description: t('canUseFloor.noHint'),
          exerciseId: 'seated-march',
        },
      ]}
    />
  );
}
