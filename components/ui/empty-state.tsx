import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { createStylesHook } from '@/hooks/use-theme';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';

type Props = { icon: IconGlyph; title: string; message: string; children?: ReactNode };

export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon glyph={icon} color="accentText" size={40} />
      </View>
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
    padding: SPACING.xl,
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
