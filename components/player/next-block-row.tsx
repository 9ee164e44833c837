import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FigureThumbnail } from '@/components/figure/figure-thumbnail';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { createStylesHook } from '@/hooks/use-theme';
import type { NextBlock } from '@/lib/player/player-view';

import { usePlayerLayout } from './use-player-layout';

/** Empty in the last block. */
type Props = Partial<NextBlock>;

export const NextBlockRow = memo(function NextBlockRow({
  exerciseId,
  isEasier,
  isRest,
  durationSec,
}: Props): ReactElement {
  const { t } = useTranslation(['player', 'common', 'exercises']);
  const { arrangement, isCompact, isTablet } = usePlayerLayout();
  const styles = useStyles();
  const hasPicture = isTablet || (!isCompact && arrangement !== 'scroll');
  const caption = t(exerciseId ? 'next' : 'lastExercise');
  const name = exerciseId ? t(isRest ? 'rest' : `exercises:${exerciseId}.name`) : t('thenDone');
  // Outside a scrolling area, a second line would move the controls above it.
  const numberOfLines = arrangement === 'scroll' ? undefined : 1;

  if (!hasPicture) {
    return (
      <Text variant="footnoteStrong" color="textSecondary" numberOfLines={numberOfLines}>
        {exerciseId ? `${caption}: ${name}` : caption}
      </Text>
    );
  }
  return (
    <View accessible style={[styles.row, isTablet && styles.card]}>
      {exerciseId ? (
        <FigureThumbnail exerciseId={exerciseId} easier={isEasier} size={SIZES.target} />
      ) : (
        <IconTile icon={Flag} />
      )}
      <View style={styles.texts}>
        <Text variant="footnote">{caption}</Text>
        <Text variant="label" numberOfLines={numberOfLines}>
          {name}
        </Text>
      </View>
      {durationSec !== undefined && (
        <Text variant="footnote" tabular>
          {t('common:secondsShort', { count: durationSec })}
        </Text>
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: SIZES.target },
  card: {
    minHeight: SIZES.target + 2 * SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
