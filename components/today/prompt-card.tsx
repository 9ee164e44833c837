import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconGlyph } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';

type Props = {
  title: string;
  icon?: IconGlyph;
  message?: string;
  onDismiss?: () => void;
  /** Buttons. They share a row, and wrap when they overflow it. */
  children: ReactNode;
};

export function PromptCard({ title, icon, message, onDismiss, children }: Props): ReactElement {
  const { t } = useTranslation('today');
  const { isLargeText, isNarrow } = useLayout();
  return (
    <Card>
      <View style={styles.header}>
        {icon && !isLargeText && !isNarrow && (
          <Icon glyph={icon} color="accentText" size={SIZES.smallIcon} />
        )}
        <Text role="heading" variant="button" style={styles.title}>
          {title}
        </Text>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton plain icon={X} label={t('dismiss')} onPress={onDismiss} />
          </View>
        )}
      </View>
      {message !== undefined && (
        <Text variant="footnote" color="textBody" style={styles.message}>
          {message}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1 },
  message: { marginTop: -SPACING.xs },
  dismiss: { alignSelf: 'flex-start', margin: -SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
