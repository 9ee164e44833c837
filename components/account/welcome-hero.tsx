import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FigureViewport } from '@/components/figure/figure-viewport';
import { Logo } from '@/components/ui/logo';
import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';

import { LanguageButton } from './language-button';

/** The height that the texts, the disclaimer and the button need below the figure. */
const CONTENT_HEIGHT = 450;
const MIN_HEIGHT = 200;
const MAX_HEIGHT = 600;

export function WelcomeHero(): ReactElement {
  const insets = useSafeAreaInsets();
  const { height, isLargeText } = useLayout();
  const minHeight = insets.top + MIN_HEIGHT;
  const freeHeight = isLargeText ? 0 : height - CONTENT_HEIGHT - insets.bottom;
  return (
    <View style={{ height: Math.min(Math.max(freeHeight, minHeight), MAX_HEIGHT) }}>
      <FigureViewport
        decorative
        plant
        exerciseId="seated-march"
        loop="playing"
        insetTop={insets.top + SIZES.target}
        style={styles.viewport}
      />
      <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
        <Logo />
        <LanguageButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    position: 'absolute',
    inset: 0,
    borderBottomLeftRadius: RADII.viewport,
    borderBottomRightRadius: RADII.viewport,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
});
