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

const THUMBNAILS_PER_ROW = 5;
const THUMBNAIL_GAP = 6;
/** The screen's margins, the card's border and padding, and the gaps of one row. */
const RESERVED_WIDTH = 2 * (SPACING.lg + 1 + SPACING.xs) + (THUMBNAILS_PER_ROW - 1) * THUMBNAIL_GAP;

export function WorkoutExercises({ workout }: Props): ReactElement | null {
  const { t } = useTranslation(['exercises']);
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { width } = useLayout();
  // A workout synced from a newer release can name exercises that this catalogue lacks.
  const exerciseIds = [...new Set(workout.exerciseIds)].filter(isExerciseId);
  if (exerciseIds.length === 0) return null;

  const rowWidth = Math.min(width, SIZES.formWidth) - RESERVED_WIDTH;
  const size = Math.max(SIZES.target, Math.floor(rowWidth / THUMBNAILS_PER_ROW));
  return (
    <LowEnergyTheme enabled={workout.lowEnergy}>
      <View style={styles.thumbnails}>
        {exerciseIds.map((exerciseId) => (
          <Touchable
            key={exerciseId}
            aria-label={t(getExercise(exerciseId).nameKey)}
            onPress={() => navigation.navigate('Exercise', { exerciseId })}
          >
            <FigureThumbnail exerciseId={exerciseId} size={size} />
          </Touchable>
        ))}
      </View>
    </LowEnergyTheme>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: THUMBNAIL_GAP,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
