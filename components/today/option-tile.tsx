import type { ReactElement } from 'react';

import { Icon, type IconGlyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { createStylesHook } from '@/hooks/use-theme';

type Props = { icon: IconGlyph; label: string; onPress: () => void; highlighted?: boolean };

export function OptionTile({ icon, label, onPress, highlighted }: Props): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.tile,
        isLargeText ? styles.row : styles.column,
        highlighted && styles.highlighted,
      ]}
    >
      <Icon glyph={icon} color="accentText" size={SIZES.smallIcon} />
      <Text variant="tag" centered={!isLargeText} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    minHeight: SIZES.target,
    justifyContent: 'center',
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  column: { flex: 1, minHeight: SIZES.control, gap: SPACING.xxs, paddingHorizontal: SPACING.xxs },
  row: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  highlighted: { borderColor: colors.accentGraphic, backgroundColor: colors.accentSurface },
  label: { flexShrink: 1 },
}));
