import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/design-tokens';
import { usePreferences } from '@/hooks/use-preferences';
import { useTheme } from '@/hooks/use-theme';
import type { ExerciseId } from '@/lib/catalog/types';
import { createThumbnail } from '@/lib/figure/scene';
import type { AppearanceName, FigureOptions, Picture } from '@/lib/figure/types';

import { FigurePicture } from './figure-drawing';

type FigureThumbnailProps = {
  exerciseId: ExerciseId;
  size: number;
  easier?: boolean;
  /** Defaults to the appearance chosen in Settings. */
  appearance?: AppearanceName;
};

/** Lists mount the same thumbnails many times. The catalogue bounds the number of entries. */
const pictureCache = new Map<string, Picture>();

function getPicture(options: FigureOptions): Picture {
  const key = Object.values(options).join();
  const picture = pictureCache.get(key) ?? createThumbnail(options);
  pictureCache.set(key, picture);
  return picture;
}

export const FigureThumbnail = memo(function FigureThumbnail({
  exerciseId,
  size,
  easier = false,
  appearance,
}: FigureThumbnailProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { figureAppearance } = usePreferences();
  const picture = getPicture({
    exerciseId,
    easier,
    appearance: appearance ?? figureAppearance,
    scheme,
  });
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: Math.min(RADII.input, size / 4),
    backgroundColor: colors.figureBackground,
  };

  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      <FigurePicture picture={picture} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', pointerEvents: 'none' },
});
