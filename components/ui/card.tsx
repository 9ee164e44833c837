import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/design-tokens';
import { createStylesHook } from '@/hooks/use-theme';

type Props = ViewProps & {
  tinted?: boolean;
  /** Without padding and gap, for rows and figures that reach the border. */
  flush?: boolean;
};

export function Card({ tinted, flush, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.card, tinted && styles.tinted, !flush && styles.padded, style]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  tinted: { borderColor: colors.figureBackground, backgroundColor: colors.figureBackground },
  padded: { padding: SPACING.md, gap: SPACING.sm },
}));
