import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureViewport } from '@/components/figure/figure-viewport';
import { FieldError } from '@/components/ui/field-error';
import { OptionRow } from '@/components/ui/option-row';
import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { useAnswerField } from '@/hooks/use-questionnaire-form';
import type { ExerciseId } from '@/lib/catalog/types';
import type { QuestionnaireInput } from '@/lib/questionnaire/schema';
import type { Step } from '@/lib/questionnaire/steps';

const FIGURE_SIZES = { regular: 104, narrow: 64 };

type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  /** The exercise that pictures the option. */
  exerciseId?: ExerciseId;
  leading?: ReactNode;
};

type Props<Name extends Step> = { name: Name; options: Option<QuestionnaireInput[Name]>[] };

export function SingleChoice<Name extends Step>({ name, options }: Props<Name>): ReactElement {
  const { t } = useTranslation('questionnaire');
  const { isLargeText, isNarrow } = useLayout();
  const field = useAnswerField(name);
  const step: Step = name;
  const figureSize = FIGURE_SIZES[isNarrow ? 'narrow' : 'regular'];
  return (
    <View role="radiogroup" aria-label={t(`${step}.title`)} style={styles.options}>
      {options.map(({ value, label, description, exerciseId, leading }) => (
        <OptionRow
          key={label}
          kind="radio"
          label={label}
          description={description}
          leading={
            exerciseId && !isLargeText ? (
              <FigureViewport
                decorative
                exerciseId={exerciseId}
                style={[styles.figure, { width: figureSize, height: figureSize }]}
              />
            ) : (
              leading
            )
          }
          selected={field.value === value}
          onPress={() => field.setValue(value)}
          style={exerciseId ? styles.pictureOption : styles.option}
        />
      ))}
    </View>
  );
}

export function SingleChoiceStatus({ step }: { step: Step }): ReactElement {
  const { t } = useTranslation('questionnaire');
  const { isInvalid } = useAnswerField(step);
  return <FieldError message={isInvalid ? t('chooseOne') : undefined} />;
}

const styles = StyleSheet.create({
  figure: { flexGrow: 0, borderRadius: RADII.input },
  options: { gap: SPACING.xs },
  option: { minHeight: SIZES.playerControl, paddingHorizontal: SPACING.md },
  pictureOption: { paddingVertical: SPACING.sm },
});
