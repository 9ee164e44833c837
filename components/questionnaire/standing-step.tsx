import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useAnswers } from '@/hooks/use-questionnaire-form';
import { hasStandingExercises } from '@/lib/questionnaire/advice';
import { STANDING_LEVELS } from '@/lib/questionnaire/schema';

import { SingleChoice } from './single-choice';

const EXERCISE_BY_LEVEL = {
  ok: 'side-leg-raises',
  short: 'standing-heel-raises',
  seated: 'seated-knee-extensions',
} as const;

export function StandingStep(): ReactElement {
  const { t } = useTranslation('questionnaire');
  const answers = useAnswers();
  const { conditions, canUseFloor, hasMat } = answers;
  // The suggestion exists to keep the lying exercises, which need the floor and a mat.
  const suggestsShortStanding = conditions.includes('pots') && canUseFloor && hasMat;
  const isStandingExcluded = !hasStandingExercises({ ...answers, standing: 'ok' });
  return (
    <>
      {isStandingExcluded && (
        <Banner
          tone="info"
          icon={Info}
          message={t(suggestsShortStanding ? 'standing.potsNote' : 'standing.noStandingNote')}
        />
      )}
      <SingleChoice
        name="standing"
        options={STANDING_LEVELS.map((level) => ({
          value: level,
          label: t(`standing.options.${level}.label`),
          description:
            isStandingExcluded && level !== 'seated'
              ? undefined
              : t(`standing.options.${level}.hint`),
          exerciseId: EXERCISE_BY_LEVEL[level],
        }))}
      />
    </>
  );
}
