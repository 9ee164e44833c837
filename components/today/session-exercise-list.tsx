import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureThumbnail } from '@/components/figure/figure-thumbnail';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Tag } from '@/components/ui/tag';
import { SPACING } from '@/constants/design-tokens';
import { getExercise } from '@/lib/catalog/exercises';
import type { ExerciseId } from '@/lib/catalog/types';
import type { SessionItem } from '@/lib/records';

const THUMBNAIL_SIZE = 56;

type Props = { items: SessionItem[]; onSelect: (exerciseId: ExerciseId) => void };

export function SessionExerciseList({ items, onSelect }: Props): ReactElement {
  const { t } = useTranslation(['common', 'exercises']);
  return (
    <ListGroup>
      {items.map(({ exerciseId, workSec }) => {
        const { id, nameKey, position } = getExercise(exerciseId);
        return (
          <ListRow
            key={id}
            title={t(nameKey)}
            leading={<FigureThumbnail exerciseId={id} size={THUMBNAIL_SIZE} />}
            description={
              <View style={styles.tags}>
                <Tag tone="accent" label={t(`positions.${position}`)} />
                <Tag label={t('secondsShort', { count: Math.round(workSec) })} />
              </View>
            }
            onPress={() => onSelect(id)}
          />
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xxs, paddingTop: SPACING.xxs },
});
