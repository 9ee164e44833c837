import type { ReactElement } from 'react';

import { RADII, SIZES } from '@/constants/design-tokens';
import { createStylesHook } from '@/hooks/use-theme';

import { Icon, type IconGlyph } from './icon';
import { Touchable } from './touchable';

type Props = {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  iconFilled?: boolean;
  /** Without the circle, for use inside a card or field. */
  plain?: boolean;
};

export function IconButton({ icon, label, onPress, iconFilled, plain }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.target, !plain && styles.circle]}
    >
      <Icon glyph={icon} filled={iconFilled} color={plain ? 'textSecondary' : 'textPrimary'} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    width: SIZES.target,
    height: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
