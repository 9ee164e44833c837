import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { computeFrame, getPhaseOpacity } from '@/lib/figure/frame';
import type { PlaybackClock } from '@/lib/figure/playback-clock';
import type { Scene } from '@/lib/figure/scene';
import type { Layer } from '@/lib/figure/types';

import { FigureCanvas } from './figure-drawing';
import { useIsOnScreen } from './use-is-on-screen';
import { usePlaybackClock } from './use-playback-clock';

const AnimatedPath = Animated.createAnimatedComponent(Path);

type AnimatedLayerProps = {
  layer: Layer;
  phase: DerivedValue<number>;
  frame: DerivedValue<string[]>;
};

function AnimatedLayer({ layer, phase, frame }: AnimatedLayerProps): ReactElement {
  const { path, paint, frameIndex, phaseRange } = layer;
  const maxOpacity = paint.opacity ?? 1;
  const animatedProps = useAnimatedProps(() => {
    const props: { d?: string; opacity?: number } = {};
    if (frameIndex !== undefined) props.d = frame.get()[frameIndex];
    if (phaseRange) props.opacity = maxOpacity * getPhaseOpacity(phaseRange, phase.get());
    return props;
  });
  return <AnimatedPath d={path} {...paint} animatedProps={animatedProps} />;
}

type SceneLayersProps = { scene: Scene; cycleMs: number; clock: SharedValue<PlaybackClock> };

/** Memoized, so that a new session time renders none of the paths again. */
const SceneLayers = memo(function SceneLayers({
  scene,
  cycleMs,
  clock,
}: SceneLayersProps): ReactElement {
  const { model, layers, bounds } = scene;
  const phase = useDerivedValue(() => clock.get().elapsedMs / cycleMs);
  const frame = useDerivedValue(() => computeFrame(model, phase.get()));

  return (
    <FigureCanvas bounds={bounds}>
      {layers.map((layer, index) =>
        layer.frameIndex === undefined && !layer.phaseRange ? (
          <Path key={index} d={layer.path} {...layer.paint} />
        ) : (
          <AnimatedLayer key={index} layer={layer} phase={phase} frame={frame} />
        ),
      )}
    </FigureCanvas>
  );
});

type AnimatedFigureProps = {
  scene: Scene;
  running: boolean;
  tempoMultiplier: number;
  /** Without it, the figure keeps its own time. */
  sessionElapsedMs?: number;
};

export function AnimatedFigure({
  scene,
  running,
  tempoMultiplier,
  sessionElapsedMs,
}: AnimatedFigureProps): ReactElement {
  const cycleMs = scene.cycleMs * tempoMultiplier;
  // A loop that starts paused shows the key pose, which says more than the start pose.
  const initialMs = sessionElapsedMs ?? (running ? 0 : scene.keyPhase * cycleMs);
  const viewRef = useRef<View>(null);
  // A figure on the session clock is in the player, whose stage does not scroll.
  const isOnScreen = useIsOnScreen(viewRef, running && sessionElapsedMs === undefined);
  const clock = usePlaybackClock({ running, isOnScreen, initialMs, sessionElapsedMs });
  return (
    <View ref={viewRef} collapsable={false} style={StyleSheet.absoluteFill}>
      <SceneLayers scene={scene} cycleMs={cycleMs} clock={clock} />
    </View>
  );
}
