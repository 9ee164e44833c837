import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { LowEnergyTheme } from '@/components/ui/low-energy-theme';
import { DURATIONS_MS } from '@/constants/design-tokens';
import { useServices } from '@/hooks/use-services';

// A fade is the one transition that Reduce Motion keeps.
const TIMING = { duration: DURATIONS_MS.lowEnergyColors, reduceMotion: ReduceMotion.Never };

type OverlayProps = { children: ReactNode };

function FadingOverlay({ children }: OverlayProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withTiming(0, TIMING)), [opacity]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      needsOffscreenAlphaCompositing
      style={[styles.overlay, opacityStyle]}
    >
      {children}
    </Animated.View>
  );
}

type Props = { enabled: boolean; children: (lowEnergy: boolean) => ReactNode };

/**
 * A `LowEnergyTheme` that cross-fades. When `enabled` changes, a copy in the previous state fades
 * out above the control, which stays mounted and so keeps its focus and its repeated-tap guard.
 */
export function LowEnergyFade({ enabled, children: renderControl }: Props): ReactElement {
  const { clock } = useServices();
  const [previous, setPrevious] = useState(enabled);
  const isFading = previous !== enabled;
  useEffect(
    () => (isFading ? clock.setTimeout(() => setPrevious(enabled), TIMING.duration) : undefined),
    [clock, enabled, isFading],
  );

  return (
    <View>
      <LowEnergyTheme enabled={enabled}>{renderControl(enabled)}</LowEnergyTheme>
      {isFading && (
        <FadingOverlay>
          <LowEnergyTheme enabled={previous}>{renderControl(previous)}</LowEnergyTheme>
        </FadingOverlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
