import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/screen';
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

  if (!isLandscape && (isLargeText || height < FIXED_FIGURE_MIN_HEIGHT)) {
    return (
      <Screen hero={figurePanel}>
        <View style={styles.sections}>{children}</View>
      </Screen>
    );
  }
  return (
    <View style={[styles.screen, isLandscape && styles.horizontal]}>
      {figurePanel}
      <ScrollView
        style={[styles.scroll, isLandscape && { marginTop: insets.top, marginRight: insets.right }]}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      >
        <View style={[styles.sections, styles.column]}>{children}</View>
      </ScrollView>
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
  sections: { gap: SPACING.sm, paddingTop: SPACING.md },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.formWidth,
    paddingHorizontal: SPACING.lg,
  },
}));
