import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { LARGE_TEXT_SCALE, RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { useSessionController } from '@/hooks/use-player';
import { useSoundSettings } from '@/hooks/use-sound-settings';
import { createStylesHook } from '@/hooks/use-theme';
import type { PlayerView } from '@/lib/player/player-view';

type Props = { view: PlayerView; onOpenSound: () => void };

const BAR_HEIGHT = 6;
/** The header's three parts share one row, so they stop scaling before they overlap. */
const NARROW_MAX_FONT_SCALE = 1.1;

const Segment = memo(function Segment({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.segment}>
      <View style={[styles.segmentFill, { width: `${fraction * 100}%` }]} />
    </View>
  );
});

function SetProgressBar({ view }: Pick<Props, 'view'>): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: view.setCount }, (_, setIndex) => (
        <Segment key={setIndex} fraction={Math.max(0, Math.min(1, view.setProgress - setIndex))} />
      ))}
    </View>
  );
}

type RowProps = Pick<PlayerView, 'step' | 'roundCount' | 'setCount'> & Pick<Props, 'onOpenSound'>;

const HeaderRow = memo(function HeaderRow({
  step,
  roundCount,
  setCount,
  onOpenSound,
}: RowProps): ReactElement {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const { pause } = useSessionController();
  const { voice, tones } = useSoundSettings();
  const { isLargeText, isNarrow } = useLayout();
  const { round } = step;
  const maxFontScale = isNarrow ? NARROW_MAX_FONT_SCALE : LARGE_TEXT_SCALE;
  // Equal sides centre the title, where there is room for that.
  const sideStyle = !isLargeText && !isNarrow && styles.side;

  return (
    <View style={styles.row}>
      <View style={sideStyle}>
        <Touchable aria-label={t('endLabel')} onPress={pause} style={styles.endButton}>
          <Text variant="label" maxFontSizeMultiplier={maxFontScale}>
            {t('end')}
          </Text>
        </Touchable>
      </View>
      <View accessible>
        <Text variant="label" centered tabular maxFontSizeMultiplier={maxFontScale}>
          {step.kind === 'rest'
            ? t('roundDone', { round })
            : t('roundOfTotal', { round, total: roundCount })}
        </Text>
        <Text variant="footnote" centered tabular maxFontSizeMultiplier={maxFontScale}>
          {step.kind === 'rest'
            ? t('roundsToGo', { count: roundCount - round })
            : t('setOfTotal', { set: step.set, total: setCount })}
        </Text>
      </View>
      <View style={[sideStyle, styles.trailingSide]}>
        <IconButton
          icon={voice || tones ? Volume2 : VolumeX}
          label={t('sound.title')}
          onPress={onOpenSound}
        />
      </View>
    </View>
  );
});

export function PlayerHeader({ view, onOpenSound }: Props): ReactElement {
  const styles = useStyles();
  const { step, roundCount, setCount } = view;
  return (
    <View style={styles.header}>
      <HeaderRow
        step={step}
        roundCount={roundCount}
        setCount={setCount}
        onOpenSound={onOpenSound}
      />
      <SetProgressBar view={view} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  side: { flex: 1, alignItems: 'flex-start' },
  trailingSide: { alignItems: 'flex-end' },
  endButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.playerControl,
    minHeight: SIZES.target,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: { flexDirection: 'row', gap: SPACING.xxs, paddingHorizontal: SPACING.xxs },
  segment: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.accentBorder },
  segmentFill: {
    height: BAR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentGraphic,
  },
}));
