import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseRow } from '@/components/exercises/exercise-row';
import { ListGroup } from '@/components/ui/list-group';
import { getExercise } from '@/lib/catalog/exercises';
import type { ExerciseId } from '@/lib/catalog/types';
import type { SessionItem } from '@/lib/records';

type Props = { items: SessionItem[]; onSelect: (exerciseId: ExerciseId) => void };

export function SessionExerciseList({ items, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {items.map(({ exerciseId, workSec }) => {
        const { id } = getExercise(exerciseId);
        return (
          <ExerciseRow
            key={id}
            exerciseId={id}
            detail={t('secondsShort', { count: Math.round(workSec) })}
            onPress={() => onSelect(id)}
          />
        );
      })}
    </ListGroup>
  );
}
