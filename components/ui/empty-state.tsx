import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SHORT_LAYOUT_HEIGHT, SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { createStylesHook } from '@/hooks/use-theme';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';

type Props = { icon: IconGlyph; title: string; message: string; children?: ReactNode };

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const styles = useStyles();
  const { height, isLargeText } = useLayout();
  const showsIcon = !isLargeText && height >= SHORT_LAYOUT_HEIGHT;
  return (
    <View style={styles.container}>
      {showsIcon && (
        <View style={styles.circle}>
          <Icon glyph={icon} color="accentText" size={40} />
        </View>
      )}
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      <Text centered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
  },
  circle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.figureBackground,
  },
  message: { maxWidth: SIZES.formWidth, marginBottom: SPACING.xs },
}));
