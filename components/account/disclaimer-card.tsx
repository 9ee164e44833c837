import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/design-tokens';
import { createStylesHook } from '@/hooks/use-theme';

import { IconLine } from './icon-line';

type Props = { isAccepted: boolean; onToggle: () => void };

export function DisclaimerCard({ isAccepted, onToggle }: Props): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  return (
    <Card flush>
      <IconLine icon={Info} style={styles.disclaimer}>
        {t('welcome.disclaimer')}
      </IconLine>
      <Touchable
        accessibilityRole="checkbox"
        aria-checked={isAccepted}
        onPress={onToggle}
        style={[styles.checkbox, isAccepted && styles.checked]}
      >
        <SelectionMark kind="checkbox" selected={isAccepted} />
        <Text variant="label" style={styles.label}>
          {t('welcome.understand')}
        </Text>
      </Touchable>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  disclaimer: { padding: SPACING.md },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  checked: { backgroundColor: colors.accentSurface },
  label: { flex: 1 },
}));
