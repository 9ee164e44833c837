import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { FieldError } from '@/components/ui/field-error';
import { SPACING } from '@/constants/design-tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { useAnswerField, useAnswers } from '@/hooks/use-questionnaire-form';
import { EXERCISES } from '@/lib/catalog/exercises';
import { type Joint, JOINTS } from '@/lib/catalog/types';
import { isRelaxationRoutine, listRemainingExercises } from '@/lib/questionnaire/advice';
import { toggleChoice } from '@/lib/questionnaire/steps';

import { BodyMap } from './body-map';
import { StatusLine } from './status-line';

export function JointsStep(): ReactElement {
  const { t } = useTranslation(['questionnaire', 'common']);
  const { isLargeText, isNarrow } = useLayout();
  const field = useAnswerField('painfulJoints');
  const joints = field.value ?? [];
  const toggleJoint = (joint: Joint): void => field.setValue(toggleChoice(JOINTS, joints, joint));
  const isStacked = isLargeText || isNarrow;
  const chipStyle = isStacked && styles.wrappedChip;

  return (
    <View style={[styles.picker, isStacked ? styles.stacked : styles.sideBySide]}>
      <BodyMap
        selectedJoints={joints}
        onToggle={toggleJoint}
        style={!isStacked && styles.sideMap}
      />
      <View style={isStacked ? styles.wrappedChips : styles.chipColumn}>
        {JOINTS.map((joint) => (
          <Chip
            key={joint}
            label={t(`common:joints.${joint}`)}
            selected={joints.includes(joint)}
            onPress={() => toggleJoint(joint)}
            style={chipStyle}
          />
        ))}
        <Chip
          label={t('painfulJoints.none')}
          selected={field.value?.length === 0}
          onPress={() => field.setValue([])}
          style={chipStyle}
        />
      </View>
    </View>
  );
}

export function JointsStatus(): ReactElement {
  const { t } = useTranslation('questionnaire');
  const { value, isInvalid } = useAnswerField('painfulJoints');
  const answers = useAnswers();
  const remainingText = t(
    `painfulJoints.${isRelaxationRoutine(answers) ? 'relaxation' : 'remaining'}`,
    { count: listRemainingExercises(answers).length, total: EXERCISES.length },
  );
  useAnnouncement(value && remainingText);
  return isInvalid ? (
    <FieldError message={t('painfulJoints.required')} />
  ) : (
    <StatusLine text={remainingText} />
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs },
  sideBySide: { flexDirection: 'row' },
  stacked: { flexDirection: 'column-reverse' },
  sideMap: { flex: 1 },
  chipColumn: { flex: 1, gap: SPACING.xxs },
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  wrappedChip: { flexGrow: 1, minWidth: '40%' },
});
