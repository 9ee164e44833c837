import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/design-tokens';
import { createStylesHook } from '@/hooks/use-theme';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's part of a card, for a virtualized list, whose rows have no common parent. */
export function CardSegment({ isFirst, isLast, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createStylesHook((colors) => ({
  segment: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
