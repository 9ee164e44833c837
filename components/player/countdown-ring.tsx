import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { RADII, TEXT_STYLES } from '@/constants/design-tokens';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/use-theme';
import type { PlayerView } from '@/lib/player/player-view';

type Props = { view: PlayerView; size: number };

/** The diameter at which the design's stroke, gap and type size apply. */
const BASE_SIZE = 168;
const BASE_STROKE = 12;
const BASE_CENTRE_INSET = 18;
/** By digit count. The filled centre is narrower than the ring. */
const DIGIT_SCALES = { filled: [1, 0.85], open: [1, 1, 0.7] };

export function CountdownRing({ view, size }: Props): ReactElement {
  const { t } = useTranslation('player');
  const { colors } = useTheme();
  const { step, remainingSec, remainingFraction } = view;
  const isRest = step.kind === 'rest';
  const isFilled = !isRest && step.kind !== 'work';
  const scale = size / BASE_SIZE;
  const digitScales = DIGIT_SCALES[isFilled ? 'filled' : 'open'];
  const textScale = scale * Math.min(...digitScales.slice(0, String(remainingSec).length));
  const fontSize = TEXT_STYLES.countdown.fontSize * textScale;

  return (
    <View
      accessible
      role="timer"
      aria-label={t('secondsLeft', { count: remainingSec })}
      style={{ width: size, height: size }}
    >
      <CircularProgress
        size={size}
        width={BASE_STROKE * scale}
        fill={remainingFraction * 100}
        rotation={0}
        lineCap="round"
        tintColor={isRest ? colors.controlBorder : colors.accentGraphic}
        backgroundColor={isRest ? colors.border : colors.accentMuted}
      />
      <View
        style={[
          styles.centre,
          { inset: BASE_CENTRE_INSET * scale },
          isFilled && { backgroundColor: colors.accent },
        ]}
      >
        <Text
          tabular
          variant="countdown"
          color={isFilled ? 'onAccent' : 'textPrimary'}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {remainingSec}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
