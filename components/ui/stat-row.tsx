import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { createStylesHook } from '@/hooks/use-theme';

import { Text } from './text';

type Props = { stats: { value: string; label: string }[]; tinted?: boolean };

export function StatRow({ stats, tinted }: Props): ReactElement {
  const styles = useStyles();
  const { isLargeText, isNarrow } = useLayout();
  return (
    <View style={[styles.container, !isLargeText && styles.horizontal, tinted && styles.tinted]}>
      {stats.map(({ value, label }, index) => (
        <View
          accessible
          key={label}
          style={[
            styles.stat,
            !isLargeText && index > 0 && styles.separated,
            index === stats.length - 1 && styles.wrapping,
          ]}
        >
          <Text variant={isNarrow ? 'subtitle' : 'title'} tabular>
            {value}
          </Text>
          <Text variant="footnote" centered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { paddingVertical: SPACING.sm, rowGap: SPACING.sm },
  horizontal: { flexDirection: 'row' },
  tinted: { backgroundColor: colors.figureBackground },
  stat: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.xs },
  // Only the last label wraps, so that no number breaks between its digits.
  wrapping: { flexShrink: 1 },
  separated: { borderLeftWidth: 1, borderLeftColor: colors.borderStrong },
}));
