import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { REPEAT_INTERVAL_MS } from '@/hooks/use-repeat-guard';
import { useServices } from '@/hooks/use-services';

type Props = { layoutKey: string; children: ReactNode };

/**
 * Ignores taps for `REPEAT_INTERVAL_MS` after `layoutKey` changes, since a tremor's second tap would
 * land on whichever control has replaced the one that was tapped.
 */
export function LayoutChangeGuard({ layoutKey, children }: Props): ReactElement {
  const { clock } = useServices();
  const lastChange = useRef({ layoutKey, timeMs: -Infinity });
  useLayoutEffect(() => {
    if (lastChange.current.layoutKey === layoutKey) return;
    lastChange.current = { layoutKey, timeMs: clock.getMonotonicMs() };
  }, [clock, layoutKey]);
  const isSettling = (): boolean =>
    clock.getMonotonicMs() - lastChange.current.timeMs < REPEAT_INTERVAL_MS;

  return (
    <View onStartShouldSetResponderCapture={isSettling} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
