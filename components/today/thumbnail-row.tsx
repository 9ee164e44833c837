import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureThumbnail } from '@/components/figure/figure-thumbnail';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { getExercise } from '@/lib/catalog/exercises';
import type { SessionItem } from '@/lib/records';

const MAX_THUMBNAIL_SIZE = 64;
const THUMBNAIL_GAP = 6;
/** The screen's margins and the card's borders. */
const OUTER_WIDTH = 2 * (SPACING.lg + 1);
/** The row's padding and the chevron. */
const RESERVED_WIDTH = 2 * SPACING.sm + SIZES.smallIcon;

type Props = { items: SessionItem[]; onPress: () => void };

export function ThumbnailRow({ items, onPress }: Props): ReactElement {
  const { t } = useTranslation('today');
  // The initial value is exact in a single column, so that launch needs no second render.
  const [width, setWidth] = useState(useLayout().width - OUTER_WIDTH);
  const fittingSize =
    Math.floor((width - RESERVED_WIDTH) / Math.max(items.length, 5)) - THUMBNAIL_GAP;
  const size = Math.min(MAX_THUMBNAIL_SIZE, fittingSize);

  return (
    <Touchable
      aria-label={t('exercises.open', { count: items.length })}
      onPress={onPress}
      // A hidden screen can lose its layout.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={styles.row}
    >
      <View style={styles.thumbnails}>
        {items.map(({ exerciseId }) => (
          <FigureThumbnail key={exerciseId} exerciseId={getExercise(exerciseId).id} size={size} />
        ))}
      </View>
      <Icon glyph={ChevronRight} color="textSecondary" size={SIZES.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  thumbnails: { flex: 1, flexDirection: 'row', gap: THUMBNAIL_GAP },
});
