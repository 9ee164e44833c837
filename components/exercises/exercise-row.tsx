import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureThumbnail } from '@/components/figure/figure-thumbnail';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { getExercise } from '@/lib/catalog/exercises';
import type { ExerciseId } from '@/lib/catalog/types';

const THUMBNAIL_SIZES = { regular: 72, compact: 56 };
const MAX_JOINT_TAG_COUNT = 2;

type Props = {
  exerciseId: ExerciseId;
  onPress: () => void;
  /** A tag in place of the joints, such as a duration. It makes the row compact. */
  detail?: string;
  /** A sentence in place of all tags. */
  note?: string;
};

/** A row without a border, for a `ListGroup` or a flush `Card`. */
export function ExerciseRow({ exerciseId, onPress, detail, note }: Props): ReactElement {
  const { t } = useTranslation(['common', 'exercises', 'library']);
  const { isLargeText, isNarrow } = useLayout();
  const { nameKey, position, category, jointsLoaded } = getExercise(exerciseId);
  const isRegularWidth = !isNarrow && !isLargeText;
  const thumbnailSize =
    THUMBNAIL_SIZES[detail === undefined && isRegularWidth ? 'regular' : 'compact'];
  // The thumbnail costs more than the rest of the row, so it follows in an interruptible render.
  const showsThumbnail = useDeferredValue(true, false);

  function listTagLabels(): string[] {
    if (detail !== undefined) return [detail];
    return jointsLoaded.length > 0 && jointsLoaded.length <= MAX_JOINT_TAG_COUNT
      ? jointsLoaded.map((joint) => t(`joints.${joint}`))
      : [t(`library:categories.${category}`)];
  }

  const positionLabel = t(`positions.${position}`);
  const tagLabels = listTagLabels();
  return (
    <Touchable
      aria-label={[t(nameKey), ...(note ? [note] : [positionLabel, ...tagLabels])].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={{ width: thumbnailSize, height: thumbnailSize }}>
        {showsThumbnail && <FigureThumbnail exerciseId={exerciseId} size={thumbnailSize} />}
      </View>
      <View style={styles.texts}>
        <Text variant="label">{t(nameKey)}</Text>
        {note ? (
          <Text variant="footnote">{note}</Text>
        ) : (
          <View style={styles.tags}>
            <Tag tone="accent" label={positionLabel} />
            {tagLabels.map((label) => (
              <Tag key={label} label={label} />
            ))}
          </View>
        )}
      </View>
      {isRegularWidth && <Icon glyph={ChevronRight} color="textSecondary" size={SIZES.smallIcon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  texts: { flex: 1, gap: SPACING.xxs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xxs },
});
