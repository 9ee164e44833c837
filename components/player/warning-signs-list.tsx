import Armchair from 'lucide-react-native/icons/armchair';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';

const GROUPS = [
  { name: 'emergency', icon: Phone, tone: 'warning' },
  { name: 'stop', icon: Armchair, tone: 'accent' },
  { name: 'urgent', icon: Stethoscope, tone: 'accent' },
  { name: 'askFirst', icon: MessageCircle, tone: 'accent' },
] as const;

export function WarningSignsList(): ReactElement {
  const { t } = useTranslation('player');
  const { isLargeText } = useLayout();
  return (
    <View style={styles.list}>
      {GROUPS.map(({ name, icon, tone }) => (
        <Card key={name} style={styles.card}>
          <View style={styles.heading}>
            {!isLargeText && <IconTile icon={icon} tone={tone} />}
            <Text role="heading" variant="label" style={styles.title}>
              {t(`warningSigns.${name}Title`)}
            </Text>
          </View>
          <Text>{t(`warningSigns.${name}`)}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  card: { gap: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
