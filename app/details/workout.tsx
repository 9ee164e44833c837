import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkoutEditor } from '@/components/progress/workout-editor';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import type { RootScreenProps } from '@/hooks/use-root-navigation';
import { loadWorkoutDetail } from '@/lib/progress/history';

export function WorkoutScreen({ route }: RootScreenProps<'Workout'>): ReactElement {
  const { t } = useTranslation('progress');
  const { workoutId } = route.params;
  const query = useDatabaseQuery(['workoutDetail', workoutId], (reader) =>
    loadWorkoutDetail(reader, workoutId),
  );
  if (query.data) return <WorkoutEditor key={query.data.workout.id} detail={query.data} />;
  return (
    <Screen header={<ScreenHeader />}>
      {query.data === null ? (
        <EmptyState
          icon={Trash}
          title={t('detail.deletedTitle')}
          message={t('detail.deletedMessage')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
