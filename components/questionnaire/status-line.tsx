import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/design-tokens';

type Props = { text: string; icon?: IconGlyph; highlighted?: boolean };

export function StatusLine({ text, icon, highlighted }: Props): ReactElement {
  const color = highlighted ? 'accentText' : 'textSecondary';
  return (
    <View style={styles.line}>
      {icon && <Icon glyph={icon} color={color} size={SIZES.smallIcon} />}
      <Text variant="footnoteStrong" color={color} centered style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.icon,
  },
  text: { flexShrink: 1 },
});
