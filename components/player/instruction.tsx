import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/design-tokens';

import { usePlayerLayout } from './use-player-layout';

type Props = { icon: IconGlyph; heading: string; detail: string };

export const Instruction = memo(function Instruction({
  icon,
  heading,
  detail,
}: Props): ReactElement {
  const { arrangement, isCompact, isTablet } = usePlayerLayout();
  const isCentered = arrangement === 'column';
  const isDense = isCompact || (arrangement === 'scroll' && !isTablet);
  return (
    <View accessible style={[styles.instruction, isCentered && styles.centered]}>
      <View style={styles.headingRow}>
        {arrangement !== 'scroll' && (
          <Icon glyph={icon} color="accentText" size={isTablet ? SIZES.icon : SIZES.smallIcon} />
        )}
        <Text
          variant={isTablet ? 'title' : isDense ? 'button' : 'heading'}
          color="accentText"
          style={styles.heading}
        >
          {heading}
        </Text>
      </View>
      <Text
        variant={isTablet ? 'heading' : isDense ? 'footnote' : 'body'}
        color="textBody"
        centered={isCentered}
      >
        {detail}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  instruction: { gap: SPACING.xxs / 2 },
  centered: { alignItems: 'center' },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  heading: { flexShrink: 1 },
});
