import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
  ReduceMotion,
  useReducedMotion,
} from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/design-tokens';
import { type Size, useMeasuredSize } from '@/hooks/use-measured-size';
import { usePreferences } from '@/hooks/use-preferences';
import { useTheme } from '@/hooks/use-theme';
import type { AnimationId, AppearanceName } from '@/lib/figure/types';

import { FigureStage, type Playback } from './figure-stage';
import { type StageTone, useStageColors } from './use-stage-colors';

type FigureMotion = {
  /** The session clock's time into the phase at this render. */
  elapsedMs: number;
  running: boolean;
  tempoMultiplier: number;
  /** Mirrors the figure, for the second half of a `switchHalfway` exercise. */
  secondSide?: boolean;
};

type FigureViewportProps = {
  exerciseId: AnimationId;
  easier?: boolean;
  /** Follows the session clock. Without `motion` or `loop`, the key pose is drawn. */
  motion?: FigureMotion;
  /** Loops at the exercise's tempo on the figure's own clock. */
  loop?: 'playing' | 'paused';
  /** Adds the arrows and the highlight, and shows small movements in close-up. */
  showGuides?: boolean;
  tone?: StageTone;
  /** 'right' leaves the left of the viewport free for text. */
  align?: 'center' | 'right';
  /** Height at the top to keep clear for overlaid content. */
  insetTop?: number;
  /** Used until the viewport has been measured. Without it, the figure mounts only then. */
  initialSize?: Size;
  plant?: boolean;
  plantSide?: 'left' | 'right';
  /** Defaults to the appearance chosen in Settings. */
  appearance?: AppearanceName;
  /** Hides the figure from screen readers, and freezes its loop under Reduce Motion. */
  decorative?: boolean;
  style?: StyleProp<ViewStyle>;
};

// A fade is the one transition that Reduce Motion keeps.
const FADE_IN = FadeIn.duration(DURATIONS_MS.crossFade).reduceMotion(ReduceMotion.Never);
const FADE_OUT = FadeOut.duration(DURATIONS_MS.crossFade).reduceMotion(ReduceMotion.Never);

/** Counts the times that `elapsedMs` went backward, which happens when a phase starts. */
function useRestartCount(elapsedMs: number): number {
  const [previous, setPrevious] = useState({ elapsedMs, restartCount: 0 });
  const restartCount = previous.restartCount + (elapsedMs < previous.elapsedMs ? 1 : 0);
  if (elapsedMs !== previous.elapsedMs) setPrevious({ elapsedMs, restartCount });
  return restartCount;
}

function getPlayback(motion?: FigureMotion, loop?: 'playing' | 'paused'): Playback | undefined {
  if (motion) {
    const { running, tempoMultiplier, elapsedMs } = motion;
    return { running, tempoMultiplier, sessionElapsedMs: elapsedMs };
  }
  return loop && { running: loop === 'playing', tempoMultiplier: 1 };
}

export function FigureViewport({
  exerciseId,
  easier = false,
  motion,
  loop,
  showGuides = false,
  tone = 'default',
  align = 'center',
  insetTop = 0,
  initialSize,
  plant = false,
  plantSide = 'right',
  appearance,
  decorative = false,
  style,
}: FigureViewportProps): ReactElement {
  const { t } = useTranslation('figure');
  const { colors, scheme, lowEnergy } = useTheme();
  const { figureAppearance } = usePreferences();
  const isMotionReduced = useReducedMotion();
  const restartCount = useRestartCount(motion?.elapsedMs ?? 0);
  const [size = initialSize, measuredViewProps] = useMeasuredSize();

  const appearanceName = appearance ?? figureAppearance;
  const guideColor = showGuides ? colors.accentGraphic : undefined;
  const figure = useMemo(
    () => ({ exerciseId, easier, appearance: appearanceName, scheme, guideColor }),
    [exerciseId, easier, appearanceName, scheme, guideColor],
  );
  const playback = getPlayback(motion, decorative && isMotionReduced ? undefined : loop);
  const mirrored = motion?.secondSide ?? false;
  const stageColors = useStageColors(tone);
  const viewport = useMemo(
    () => size && { ...size, insetTop, align, lowEnergy, plantSide: plant ? plantSide : undefined },
    [size, insetTop, align, lowEnergy, plant, plantSide],
  );
  // A new key replaces the stage, which cross-fades it.
  const stageKey = [
    ...Object.values(figure),
    tone,
    lowEnergy,
    mirrored,
    playback?.tempoMultiplier,
    restartCount,
  ].join();
  const accessibilityProps = decorative
    ? { 'aria-hidden': true }
    : {
        accessible: true,
        role: 'img' as const,
        'aria-label': t(`${exerciseId}.${easier ? 'easier' : 'standard'}`),
      };

  return (
    <View
      {...accessibilityProps}
      {...measuredViewProps}
      style={[styles.viewport, { backgroundColor: stageColors.background }, style]}
    >
      {viewport && viewport.height > insetTop && (
        // A change of scheme is instant everywhere else, so it replaces the stage without a fade.
        <LayoutAnimationConfig key={scheme} skipEntering skipExiting>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Animated.View
              key={stageKey}
              entering={FADE_IN}
              exiting={FADE_OUT}
              style={StyleSheet.absoluteFill}
            >
              <FigureStage
                figure={figure}
                viewport={viewport}
                tone={tone}
                mirrored={mirrored}
                playback={playback}
              />
            </Animated.View>
          </View>
        </LayoutAnimationConfig>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 1, alignSelf: 'stretch', overflow: 'hidden', pointerEvents: 'none' },
});
