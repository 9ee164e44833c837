import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { createScene, createStill } from '@/lib/figure/scene';
import { formatFitTransform } from '@/lib/figure/svg';
import type { Drawing, FigureOptions } from '@/lib/figure/types';
import { layOutViewport, type ViewportOptions } from '@/lib/figure/viewport-layout';

import { AnimatedFigure } from './animated-figure';
import { FigurePicture, StaticLayers } from './figure-drawing';
import { PottedPlant } from './potted-plant';
import { type StageTone, useStageColors } from './use-stage-colors';

export type Playback = { running: boolean; tempoMultiplier: number; sessionElapsedMs?: number };

type FigureStageProps = {
  figure: FigureOptions;
  viewport: ViewportOptions;
  tone: StageTone;
  mirrored: boolean;
  /** Without it, the stage shows the key pose. */
  playback?: Playback;
};

type BackdropProps = Pick<FigureStageProps, 'viewport' | 'tone'> & { drawing: Drawing };

/** Memoized, so that a new session time does not draw it again. */
const Backdrop = memo(function Backdrop({ drawing, viewport, tone }: BackdropProps): ReactElement {
  const colors = useStageColors(tone);
  const { figure: box, circle, floorY, rimRadius, plant } = layOutViewport(drawing, viewport);
  const { width, height } = viewport;
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={colors.background} />
      <Circle cx={circle.x} cy={circle.y} r={circle.radius} fill={colors.circle} />
      <Rect y={floorY} width={width} height={height} fill={colors.floor} />
      {rimRadius !== undefined && (
        <Circle cx={circle.x} cy={circle.y} r={rimRadius} fill={colors.background} />
      )}
      <G transform={formatFitTransform(drawing.bounds, box)}>
        <StaticLayers layers={drawing.backdrop} />
      </G>
      {plant && <PottedPlant box={plant} />}
    </Svg>
  );
});

export function FigureStage({
  figure,
  viewport,
  tone,
  mirrored,
  playback,
}: FigureStageProps): ReactElement {
  const colors = useStageColors(tone);
  const isAnimated = playback !== undefined;
  const { scene, drawing } = useMemo(() => {
    const animatedScene = isAnimated ? createScene(figure) : undefined;
    return { scene: animatedScene, drawing: animatedScene ?? createStill(figure) };
  }, [figure, isAnimated]);
  const { figure: box, circle } = layOutViewport(drawing, viewport);

  return (
    <>
      <Backdrop drawing={drawing} viewport={viewport} tone={tone} />
      <View
        style={[
          styles.figure,
          { left: box.x, top: box.y, width: box.width, height: box.height },
          drawing.closeUp && { borderRadius: circle.radius, backgroundColor: colors.circle },
          mirrored && styles.mirrored,
        ]}
      >
        {scene && playback ? (
          <AnimatedFigure scene={scene} {...playback} />
        ) : (
          <FigurePicture picture={drawing} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figure: { position: 'absolute', overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
