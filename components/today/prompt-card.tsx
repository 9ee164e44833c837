import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import type { IconGlyph } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';

type Props = {
  title: string;
  icon?: IconGlyph;
  message?: string;
  onDismiss?: () => void;
  /** Buttons. They share a row, and wrap when their labels need the room. */
  children: ReactNode;
};

export function PromptCard({ title, icon, message, onDismiss, children }: Props): ReactElement {
  const { t } = useTranslation('today');
  const { isLargeText, isNarrow } = useLayout();
  return (
    <Card>
      <View style={styles.header}>
        {icon && !isLargeText && !isNarrow && <IconTile icon={icon} />}
        <View style={styles.texts}>
          <Text role="heading" variant="button">
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="footnote" color="textBody">
              {message}
            </Text>
          )}
        </View>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton plain icon={X} label={t('dismiss')} onPress={onDismiss} />
          </View>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1, gap: SPACING.xxs },
  dismiss: { margin: -SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
