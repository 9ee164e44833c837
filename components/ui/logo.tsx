import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { COLORS, LARGE_TEXT_SCALE, SPACING } from '@/constants/design-tokens';

import { Text } from './text';

const MARK_SIZE = 34;
// The mark keeps the app icon's colours in both themes.
const { accent, accentBorder, lowEnergy, onAccent } = COLORS.light;

export function Logo(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.logo}>
      <Svg aria-hidden width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 1024 1024">
        <Rect width={1024} height={1024} rx={240} fill={accent} />
        <G transform="translate(4 -8)">
          <Circle cx={556} cy={322} r={106} fill={lowEnergy} />
          <Path d="M488 836C268 790 164 586 204 318C420 384 530 582 488 836Z" fill={onAccent} />
          <Path d="M536 836C722 826 834 690 836 478C650 494 530 626 536 836Z" fill={accentBorder} />
        </G>
      </Svg>
      <Text variant="heading" maxFontSizeMultiplier={LARGE_TEXT_SCALE}>
        {t('appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
