import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FigureViewport } from '@/components/figure/figure-viewport';
import { Banner } from '@/components/ui/banner';
import { RADII } from '@/constants/design-tokens';
import { useAnswers } from '@/hooks/use-questionnaire-form';

import { SingleChoice } from './single-choice';

export function MatStep(): ReactElement {
  const { t } = useTranslation('questionnaire');
  const { canUseFloor } = useAnswers();
  return (
    <>
      <SingleChoice
        name="hasMat"
        options={[
          { value: true, label: t('yes') },
          { value: false, label: t('no') },
        ]}
      />
      {canUseFloor ? (
        <FigureViewport decorative exerciseId="lying-heel-slides" style={styles.figure} />
      ) : (
        <Banner tone="info" icon={Info} message={t('hasMat.noFloorNote')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 0, aspectRatio: 1.6, borderRadius: RADII.card },
});
