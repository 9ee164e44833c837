import { NavigationContext } from '@react-navigation/native';
import { type RefObject, use, useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export type Size = { width: number; height: number };
type MeasuredViewProps = { ref: RefObject<View | null>; onLayout(event: LayoutChangeEvent): void };

/**
 * The size of the view that receives the returned props, or undefined until it has one. `onLayout`
 * arrives after a frame has been drawn, so the view is also measured before its screen appears.
 */
export function useMeasuredSize(): [Size | undefined, MeasuredViewProps] {
  const ref = useRef<View>(null);
  // A preloaded screen receives another navigation object when it opens.
  const navigation = use(NavigationContext);
  const [size, setSize] = useState<Size>();

  const updateSize = useCallback(({ width, height }: Size): void => {
    // A hidden screen can lose its layout.
    if (width === 0) return;
    setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);

  useLayoutEffect(() => {
    if (ref.current) updateSize(ref.current.getBoundingClientRect());
  }, [navigation, updateSize]);

  return [size, { ref, onLayout: ({ nativeEvent }) => updateSize(nativeEvent.layout) }];
}
