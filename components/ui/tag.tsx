import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';

const TONES = {
  neutral: { text: 'textSecondary', fill: 'surfaceSubtle' },
  accent: { text: 'accentText', fill: 'accentSurface' },
  lowEnergy: { text: 'lowEnergyText', fill: 'lowEnergySurface' },
} satisfies Record<string, { text: ColorName; fill: ColorName }>;

type Props = { label: string; tone?: keyof typeof TONES; icon?: IconGlyph };

export function Tag({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      {icon && <Icon glyph={icon} color={text} size={SIZES.tinyIcon} />}
      <Text variant="tag" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.tag,
  },
  label: { flexShrink: 1 },
});
