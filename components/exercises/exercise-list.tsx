import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/card';
import { HeadingRow } from '@/components/ui/heading-row';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { useListWindow } from '@/hooks/use-list-window';
import { usePreferences } from '@/hooks/use-preferences';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { formatExclusionReason } from '@/lib/catalog/exclusion-text';
import type { Exercise } from '@/lib/catalog/types';
import { getExclusionReason, isEligible } from '@/lib/plan/eligibility';
import type { Questionnaire } from '@/lib/records';

import { ExerciseRow } from './exercise-row';

const TWO_COLUMN_MIN_WIDTH = 700;
/** One phone screen of rows, and the section's header. */
const INITIAL_ROW_COUNT = 7;

type Props = {
  exercises: Exercise[];
  answers: Questionnaire;
  header: ReactElement;
  emptyState: ReactElement;
};

function splitIntoRows(exercises: Exercise[], columnCount: number): Exercise[][] {
  return Array.from({ length: Math.ceil(exercises.length / columnCount) }, (_, rowIndex) =>
    exercises.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

type CardProps = { exercise: Exercise; answers: Questionnaire };

const ExerciseCard = memo(function ExerciseCard({ exercise, answers }: CardProps): ReactElement {
  const navigation = useRootNavigation();
  const { locale } = usePreferences();
  const reason = getExclusionReason(exercise, answers);
  return (
    <Card flush style={styles.card}>
      <ExerciseRow
        exerciseId={exercise.id}
        note={reason ? formatExclusionReason(reason, locale) : undefined}
        onPress={() => navigation.navigate('Exercise', { exerciseId: exercise.id })}
      />
    </Card>
  );
});

/** The exercises that the answers allow, then the others, each with its reason. */
export function ExerciseList({ exercises, answers, header, emptyState }: Props): ReactElement {
  const { t } = useTranslation('library');
  const { width, isLargeText, isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const listWindow = useListWindow();
  const columnCount = width >= TWO_COLUMN_MIN_WIDTH && !isLargeText ? 2 : 1;
  const sections = useMemo(
    () =>
      [true, false]
        .map((isInPlan) => ({
          key: String(isInPlan),
          isInPlan,
          data: splitIntoRows(
            exercises.filter((exercise) => isEligible(exercise, answers) === isInPlan),
            columnCount,
          ),
        }))
        .filter((section) => section.data.length > 0),
    [exercises, answers, columnCount],
  );

  return (
    <SectionList
      sections={sections}
      keyExtractor={(row) => row.map((exercise) => exercise.id).join()}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {row[columnIndex] && <ExerciseCard exercise={row[columnIndex]} answers={answers} />}
            </View>
          ))}
        </View>
      )}
      renderSectionHeader={({ section }) =>
        section.isInPlan ? null : (
          <View style={styles.sectionHeader}>
            <HeadingRow title={t('notInPlan')} />
          </View>
        )
      }
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      initialNumToRender={INITIAL_ROW_COUNT}
      {...listWindow}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: SPACING.sm + (isWide ? insets.bottom : 0) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xxs },
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  sectionHeader: { paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.xs, paddingBottom: SPACING.xs },
  column: { flex: 1 },
  card: { flexGrow: 1 },
});
