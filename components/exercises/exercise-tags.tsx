import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/tag';
import { SPACING } from '@/constants/design-tokens';
import type { Exercise } from '@/lib/catalog/types';

type Props = { exercise: Exercise; isLeftOut: boolean };

export function ExerciseTags({ exercise, isLeftOut }: Props): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  return (
    <View accessible style={styles.tags}>
      <Tag tone="accent" label={t(`common:positions.${exercise.position}`)} />
      <Tag tone="accent" label={t(`categories.${exercise.category}`)} />
      {exercise.needsMat && <Tag tone="accent" label={t('detail.mat')} />}
      {exercise.jointsLoaded.map((joint) => (
        <Tag key={joint} label={t(`common:joints.${joint}`)} />
      ))}
      {isLeftOut && <Tag tone="lowEnergy" label={t('leaveOut.tag')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xxs },
});
