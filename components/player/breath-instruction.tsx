import Wind from 'lucide-react-native/icons/wind';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { getBreathCue } from '@/lib/catalog/exercise-texts';
import { getAnimation } from '@/lib/figure/animations';
import { getBreathPhase } from '@/lib/figure/breathing';
import type { PlayerView } from '@/lib/player/player-view';

import { Instruction } from './instruction';

type LayerProps = {
  isCurrent: boolean;
  isNext: boolean;
  /** Set when the breath changes before the next render. */
  switchDelayMs?: number;
  isOverlaid: boolean;
  children: ReactNode;
};

type Props = { view: PlayerView; isRunning: boolean };

const RENDER_INTERVAL_MS = 1000;
/** Two texts are unreadable while they cross-fade. */
const INSTANT = { duration: 0 };

function Layer({
  isCurrent,
  isNext,
  switchDelayMs,
  isOverlaid,
  children,
}: LayerProps): ReactElement {
  const opacity = useSharedValue(Number(isCurrent));
  useEffect(() => {
    opacity.set(Number(isCurrent));
    if (switchDelayMs === undefined) return;
    opacity.set(withDelay(switchDelayMs, withTiming(Number(isNext), INSTANT), ReduceMotion.Never));
  }, [opacity, isCurrent, isNext, switchDelayMs]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[styles.layer, isOverlaid && styles.overlaid, opacityStyle]}
    >
      {children}
    </Animated.View>
  );
}

/**
 * React renders once a second, but a breath can change at any moment. Every text is rendered, and
 * the UI thread switches between them in step with the figure.
 */
export function BreathInstruction({ view, isRunning }: Props): ReactElement {
  const { t } = useTranslation('player');
  const { t: translateExercise } = useTranslation('exercises');
  const { exerciseId, isEasier, elapsedMs, tempoMultiplier } = view;
  const current = getBreathPhase(exerciseId, isEasier, elapsedMs, tempoMultiplier);
  const next = getBreathPhase(
    exerciseId,
    isEasier,
    elapsedMs + current.remainingMs,
    tempoMultiplier,
  );
  const directions = new Set(getAnimation(exerciseId, isEasier).breathing.map(([name]) => name));
  const isAboutToSwitch = isRunning && current.remainingMs < RENDER_INTERVAL_MS;
  // A rest is for breathing only, without the additions that a condition makes to the exercise.
  const conditions = view.phase === 'rest' ? [] : view.conditions;

  return (
    <View style={styles.layers}>
      {[...directions].map((direction, layerIndex) => (
        <Layer
          key={direction}
          isCurrent={direction === current.direction}
          isNext={direction === next.direction}
          switchDelayMs={isAboutToSwitch ? current.remainingMs : undefined}
          isOverlaid={layerIndex > 0}
        >
          <Instruction
            icon={Wind}
            heading={t(`breath.${direction}`)}
            detail={getBreathCue(translateExercise, exerciseId, direction, conditions)}
          />
        </Layer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Overlaid in a row, the layers share the taller one's height, so a change of breath moves nothing.
  layers: { flexDirection: 'row' },
  layer: { width: '100%' },
  overlaid: { marginLeft: '-100%' },
});
