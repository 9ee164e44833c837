import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SHORT_LAYOUT_HEIGHT, SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { createStylesHook } from '@/hooks/use-theme';

const FIGURE_HEIGHT_RATIO = 0.42;

type Props = { figure: ReactNode; children: ReactNode };

/** In landscape and in a tall window, the figure is fixed while the text scrolls. */
export function ExerciseDetailLayout({ figure, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, isLandscape, isLargeText } = useLayout();
  const figurePanel = (
    <View
      style={
        isLandscape
          ? styles.sideFigure
          : [styles.topFigure, { height: height * FIGURE_HEIGHT_RATIO }]
      }
    >
      {figure}
    </View>
  );

  const isFigureFixed = isLandscape || (!isLargeText && height >= SHORT_LAYOUT_HEIGHT);

  return (
    <View style={[styles.screen, isLandscape && styles.horizontal]}>
      {isFigureFixed && figurePanel}
      <ScrollView
        style={[styles.scroll, isLandscape && { marginTop: insets.top, marginRight: insets.right }]}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      >
        {!isFigureFixed && figurePanel}
        <View style={styles.column}>{children}</View>
      </ScrollView>
      {!isFigureFixed && <View style={[styles.statusBarCover, { height: insets.top }]} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  horizontal: { flexDirection: 'row' },
  topFigure: {
    borderBottomLeftRadius: RADII.viewport,
    borderBottomRightRadius: RADII.viewport,
    overflow: 'hidden',
  },
  sideFigure: {
    flex: 1,
    borderTopRightRadius: RADII.viewport,
    borderBottomRightRadius: RADII.viewport,
    overflow: 'hidden',
  },
  scroll: { flex: 1 },
  statusBarCover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.figureBackground,
  },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.formWidth,
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
}));
