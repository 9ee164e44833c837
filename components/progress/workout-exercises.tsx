import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FigureThumbnail } from '@/components/figure/figure-thumbnail';
import { LowEnergyTheme } from '@/components/ui/low-energy-theme';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { createStylesHook } from '@/hooks/use-theme';
import { getExercise, isExerciseId } from '@/lib/catalog/exercises';
import type { Workout } from '@/lib/records';

type Props = { workout: Workout };

const MAX_THUMBNAIL_SIZE = 96;
const THUMBNAIL_GAP = SPACING.xxs;
/** The screen's margins, and the card's border and padding. */
const RESERVED_WIDTH = 2 * (SPACING.lg + 1 + SPACING.xs);

/** Rows of equal length, with thumbnails no smaller than a touch target. */
function getGridLayout(count: number, availableWidth: number): { size: number; width: number } {
  const paddedWidth = availableWidth + THUMBNAIL_GAP;
  const maxColumnCount = Math.floor(paddedWidth / (SIZES.target + THUMBNAIL_GAP));
  const columnCount = Math.ceil(count / Math.ceil(count / maxColumnCount));
  const size = Math.min(MAX_THUMBNAIL_SIZE, Math.floor(paddedWidth / columnCount) - THUMBNAIL_GAP);
  return { size, width: columnCount * (size + THUMBNAIL_GAP) };
}

export function WorkoutExercises({ workout }: Props): ReactElement | null {
  const { t } = useTranslation(['exercises']);
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { width } = useLayout();
  // A workout synced from a newer release can name exercises that this catalogue lacks.
  const exerciseIds = [...new Set(workout.exerciseIds)].filter(isExerciseId);
  if (exerciseIds.length === 0) return null;

  const grid = getGridLayout(exerciseIds.length, Math.min(width, SIZES.formWidth) - RESERVED_WIDTH);
  return (
    <LowEnergyTheme enabled={workout.lowEnergy}>
      <View style={styles.section}>
        <View style={[styles.grid, { width: grid.width }]}>
          {exerciseIds.map((exerciseId) => (
            <Touchable
              key={exerciseId}
              aria-label={t(getExercise(exerciseId).nameKey)}
              onPress={() => navigation.navigate('Exercise', { exerciseId })}
            >
              <FigureThumbnail exerciseId={exerciseId} size={grid.size} />
            </Touchable>
          ))}
        </View>
      </View>
    </LowEnergyTheme>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: THUMBNAIL_GAP },
}));
