import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/design-tokens';

type Props = { children: ReactNode };

/** Positions a `Banner` over the top of the screen, without a modal. */
export function BannerOverlay({ children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={[styles.overlay, { top: insets.top + SPACING.xs }]}>{children}</View>;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.formWidth,
    paddingHorizontal: SPACING.lg,
  },
});
