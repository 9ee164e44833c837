import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useTimeFormat } from '@/hooks/use-reminders';
import { formatTimeOfDay, type TimeOfDay } from '@/lib/reminders/time';

type Props = { time: TimeOfDay; onPress: () => void };

export function TimeCard({ time, onPress }: Props): ReactElement {
  const { t } = useTranslation('reminders');
  const { uses24HourClock } = useTimeFormat();
  const formattedTime = formatTimeOfDay(time, uses24HourClock);
  return (
    <Card style={styles.card}>
      <Text variant="largeTitle" tabular>
        {formattedTime}
      </Text>
      <Button
        variant="secondary"
        size="compact"
        icon={Clock}
        label={t('change')}
        accessibilityLabel={t('changeTime', { time: formattedTime })}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
  },
});
