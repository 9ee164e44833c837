import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconGlyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { type ColorName, SPACING } from '@/constants/design-tokens';

type Props = {
  icon: IconGlyph;
  iconColor?: ColorName;
  variant?: 'body' | 'label';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function IconLine({
  icon,
  iconColor = 'accentText',
  variant,
  style,
  children,
}: Props): ReactElement {
  return (
    <View style={[styles.line, style]}>
      <Icon glyph={icon} color={iconColor} />
      <Text variant={variant} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
