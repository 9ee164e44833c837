import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FigureViewport } from '@/components/figure/figure-viewport';
import { Text } from '@/components/ui/text';
import { LARGE_TEXT_SCALE, RADII, SPACING } from '@/constants/design-tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import type { PlayerView } from '@/lib/player/player-view';

import { PlayerHeader } from './player-header';
import { usePlayerLayout } from './use-player-layout';

type Props = { view: PlayerView; isRunning: boolean; isPreview: boolean; onOpenSound: () => void };

/** The figure, under the header and the exercise's name. */
export function PlayerStage({ view, isRunning, isPreview, onOpenSound }: Props): ReactElement {
  const { t } = useTranslation(['player', 'exercises']);
  const { isCompact, isSideBySide, isTablet, titleVariant } = usePlayerLayout();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [overlaySize, overlayProps] = useMeasuredSize();
  const { exerciseId, isEasier, phase, side, elapsedMs, tempoMultiplier } = view;
  const isRest = phase === 'rest';
  const restTitle = t(view.isOnFloor ? 'floorRestTitle' : 'restTitle');
  const title = isRest ? restTitle : t(`exercises:${exerciseId}.name`);
  const topMargin = insets.top + (isTablet ? SPACING.lg : SPACING.xs);
  const margin = isTablet ? SPACING.xxl : SPACING.md;

  const announcement = isRest ? title : `${t(`phases.${phase}`)}. ${title}`;
  useAnnouncement(isPreview ? undefined : announcement);

  return (
    <View style={[styles.stage, isSideBySide ? styles.leftStage : styles.topStage]}>
      <View
        {...overlayProps}
        style={[
          styles.overlay,
          {
            marginTop: topMargin,
            paddingLeft: Math.max(insets.left, margin),
            paddingRight: margin,
          },
        ]}
      >
        <PlayerHeader view={view} onOpenSound={onOpenSound} />
        <Text
          role="heading"
          variant={titleVariant}
          centered
          style={{ marginTop: isCompact ? SPACING.xs : SPACING.sm }}
        >
          {title}
        </Text>
        {isEasier && (
          <Text
            variant={isTablet ? 'label' : 'footnoteStrong'}
            color="accentText"
            centered
            maxFontSizeMultiplier={LARGE_TEXT_SCALE}
          >
            {t(`exercises:${exerciseId}.easier`)}
          </Text>
        )}
      </View>
      <FigureViewport
        exerciseId={isRest && view.isOnFloor ? 'lying-breathing' : exerciseId}
        easier={isEasier}
        motion={{ elapsedMs, running: isRunning, tempoMultiplier, secondSide: side === 'second' }}
        showGuides={!isRest}
        tone={isRest ? 'rest' : 'default'}
        insetTop={topMargin + (overlaySize?.height ?? 0)}
        initialSize={windowSize}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', borderBottomRightRadius: RADII.viewport },
  topStage: { borderBottomLeftRadius: RADII.viewport },
  leftStage: { borderTopRightRadius: RADII.viewport },
  overlay: { zIndex: 1 },
});
