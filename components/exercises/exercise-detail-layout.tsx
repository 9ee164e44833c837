import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { createStylesHook } from '@/hooks/use-theme';

/** Below this window height, a fixed figure would leave too little room for the text. */
const FIXED_FIGURE_MIN_HEIGHT = 700;
const FIGURE_HEIGHT_RATIO = 0.42;

type Props = { figure: ReactNode; children: ReactNode };

/** Where there is room, the figure stays in view while the text scrolls. */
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

  const isFigureFixed = isLandscape || (!isLargeText && height >= FIXED_FIGURE_MIN_HEIGHT);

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
