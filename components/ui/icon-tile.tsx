import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII, SIZES } from '@/constants/design-tokens';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconGlyph } from './icon';

const TONES = {
  accent: { icon: 'accentText', fill: 'accentSurface' },
  surface: { icon: 'accentText', fill: 'surface' },
  lowEnergy: { icon: 'lowEnergyText', fill: 'lowEnergySurface' },
  warning: { icon: 'warningText', fill: 'warningSurface' },
  danger: { icon: 'danger', fill: 'dangerSurface' },
} satisfies Record<string, { icon: ColorName; fill: ColorName }>;

export type IconTileTone = keyof typeof TONES;

type Props = { icon: IconGlyph; tone?: IconTileTone; large?: boolean };

export function IconTile({ icon, tone = 'accent', large }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, large && styles.large, { backgroundColor: colors[TONES[tone].fill] }]}
    >
      <Icon glyph={icon} color={TONES[tone].icon} size={large ? 28 : SIZES.smallIcon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: SIZES.control, height: SIZES.control, borderRadius: RADII.button },
});
