import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseFilterBar } from '@/components/exercises/exercise-filter-bar';
import { ExerciseList } from '@/components/exercises/exercise-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { HeadingRow } from '@/components/ui/heading-row';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePlanView } from '@/hooks/use-plan-view';
import { usePreferences } from '@/hooks/use-preferences';
import { EXERCISES } from '@/lib/catalog/exercises';
import { type ExerciseFilters, searchExercises } from '@/lib/catalog/search';

const NO_FILTERS: ExerciseFilters = { query: '' };

export function ExercisesScreen(): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { locale } = usePreferences();
  const { view, query } = usePlanView();
  const [filters, setFilters] = useState(NO_FILTERS);
  const exercises = useMemo(() => searchExercises(filters, locale), [filters, locale]);
  const count = exercises.length;
  const total = EXERCISES.length;
  useAnnouncement(count < total ? t('matchesAnnouncement', { count }) : undefined);

  if (!view) {
    return (
      <Screen isTab>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <Screen isTab scrolls={false}>
      <ExerciseList
        exercises={exercises}
        answers={view.questionnaire}
        header={
          <>
            <HeadingRow
              variant="largeTitle"
              title={t('common:tabs.Exercises')}
              detail={count < total ? t('matches', { count, total }) : t('total', { count })}
            />
            <ExerciseFilterBar filters={filters} onChange={setFilters} />
          </>
        }
        emptyState={
          <EmptyState
            icon={Search}
            title={t('noResults.title')}
            message={t('noResults.body', { count: total })}
          >
            <Button
              variant="secondary"
              label={t('noResults.clear')}
              onPress={() => setFilters(NO_FILTERS)}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
