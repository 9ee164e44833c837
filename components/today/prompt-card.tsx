import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';

type Props = {
  title?: string;
  message?: string;
  onDismiss?: () => void;
  /** Buttons. They share a row, and wrap when their labels need the room. */
  children: ReactNode;
};

export function PromptCard({ title, message, onDismiss, children }: Props): ReactElement {
  const { t } = useTranslation('today');
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.texts}>
          {title !== undefined && (
            <Text role="heading" variant="button">
              {title}
            </Text>
          )}
          {message !== undefined && <Text>{message}</Text>}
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
  header: { flexDirection: 'row' },
  texts: { flex: 1, gap: SPACING.xxs },
  dismiss: { marginTop: -SPACING.sm, marginRight: -SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
