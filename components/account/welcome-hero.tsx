import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FigureViewport } from '@/components/figure/figure-viewport';
import { Logo } from '@/components/ui/logo';
import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';

import { LanguageButton } from './language-button';

type Props = {
  /** Leaves room for a banner below. */
  hasBanner: boolean;
};

/** The height that the texts, the disclaimer and the button need below the figure. */
const CONTENT_HEIGHT = { phone: 450, tablet: 380 };
const BANNER_HEIGHT = 80;
const MIN_HEIGHT = 200;
const MAX_HEIGHT = 720;

export function WelcomeHero({ hasBanner }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height, isLargeText } = useLayout();
  const minHeight = insets.top + MIN_HEIGHT;
  const contentHeight = CONTENT_HEIGHT[width < SIZES.formWidth ? 'phone' : 'tablet'];
  const bannerHeight = hasBanner ? BANNER_HEIGHT : 0;
  const freeHeight = isLargeText ? 0 : height - contentHeight - bannerHeight - insets.bottom;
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
