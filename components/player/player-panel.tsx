import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { SIZES, SPACING } from '@/constants/design-tokens';
import { useSessionController } from '@/hooks/use-player';
import { addRest, EXTRA_REST_SEC, toggleEasierVersion } from '@/lib/player/controls';
import type { PlayerView } from '@/lib/player/player-view';

import { CountdownRing } from './countdown-ring';
import { NextBlockRow } from './next-block-row';
import { PhaseInstruction } from './phase-instruction';
import { TransportControls } from './transport-controls';
import { usePlayerLayout } from './use-player-layout';

type Props = { view: PlayerView; isRunning: boolean };

const SIDE_PANEL_WIDTH = '50%';
const SCROLLING_PANEL_MAX_HEIGHT = 560;
const TABLET_SIDE_PANEL_WIDTH = '40%';

/** One button serves both phases, so that it keeps its position and a screen reader's focus. */
const AdjustButton = memo(function AdjustButton({
  phase,
  isEasier,
}: Pick<PlayerView, 'phase' | 'isEasier'>): ReactElement {
  const { t } = useTranslation('player');
  const { applyControl } = useSessionController();
  const { isTablet } = usePlayerLayout();
  const isRest = phase === 'rest';
  const versionLabel = t(isEasier ? 'standardVersion' : 'easierVersion');
  return (
    <Button
      variant="secondary"
      size={isTablet ? 'regular' : 'compact'}
      icon={isRest ? Plus : undefined}
      label={isRest ? t('addRest', { count: EXTRA_REST_SEC }) : versionLabel}
      onPress={() => applyControl(isRest ? addRest : toggleEasierVersion)}
      style={styles.adjustButton}
    />
  );
});

/** Every arrangement is anchored at the bottom: a longer text shrinks the figure. */
export function PlayerPanel({ view, isRunning }: Props): ReactElement {
  const { arrangement, isCompact, isSideBySide, isTablet, ringSize } = usePlayerLayout();
  const insets = useSafeAreaInsets();
  const ring = <CountdownRing view={view} size={ringSize} />;
  const instruction = <PhaseInstruction view={view} isRunning={isRunning} />;
  const adjustButton = <AdjustButton phase={view.phase} isEasier={view.isEasier} />;
  const nextRow = <NextBlockRow {...view.next} />;
  const gap = isCompact || arrangement === 'scroll' ? SPACING.xs : SPACING.md;
  const margin = isTablet ? SPACING.xxl : isCompact ? SPACING.md : SPACING.lg;

  return (
    <View
      style={[
        styles.panel,
        isSideBySide
          ? { width: isTablet ? TABLET_SIDE_PANEL_WIDTH : SIDE_PANEL_WIDTH }
          : [styles.stacked, arrangement === 'scroll' && styles.scrolling],
        {
          gap,
          paddingTop: (isSideBySide ? insets.top : 0) + gap + SPACING.xxs,
          paddingBottom: Math.max(insets.bottom, SPACING.sm) + (isTablet ? SPACING.sm : 0),
          paddingLeft: margin,
          paddingRight: Math.max(insets.right, margin),
        },
      ]}
    >
      {arrangement === 'row' && (
        <>
          <View style={[styles.row, { gap: margin - SPACING.xxs }]}>
            {ring}
            <View style={[styles.besideRing, { minHeight: ringSize }]}>
              <View style={styles.instructionArea}>{instruction}</View>
              {adjustButton}
            </View>
          </View>
          {nextRow}
        </>
      )}
      {arrangement === 'column' && (
        <>
          <View style={styles.column}>
            <View style={styles.centered}>{ring}</View>
            {instruction}
          </View>
          {adjustButton}
          {nextRow}
        </>
      )}
      {arrangement === 'scroll' && (
        <>
          <ScrollView persistentScrollbar contentContainerStyle={{ gap }}>
            <View style={[styles.scrollingRow, { gap }]}>
              {ring}
              <View style={styles.filling}>{instruction}</View>
            </View>
            {nextRow}
          </ScrollView>
          {adjustButton}
        </>
      )}
      <TransportControls />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'flex-end' },
  stacked: { alignSelf: 'center', width: '100%', maxWidth: SIZES.formWidth + SIZES.sidebar },
  scrolling: { flex: 1, maxHeight: SCROLLING_PANEL_MAX_HEIGHT },
  filling: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  scrollingRow: { flexDirection: 'row' },
  besideRing: { flex: 1, gap: SPACING.xs },
  instructionArea: { flexGrow: 1, justifyContent: 'center' },
  adjustButton: { paddingHorizontal: SPACING.xxs },
  column: { flex: 1, gap: SPACING.md, paddingTop: SPACING.sm },
  centered: { alignItems: 'center' },
});
