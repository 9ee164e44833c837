import Check from 'lucide-react-native/icons/check';
import Feather from 'lucide-react-native/icons/feather';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '@/components/ui/card-segment';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { usePreferences } from '@/hooks/use-preferences';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { LocalDate } from '@/lib/dates';
import { formatWorkoutDate, formatWorkoutName } from '@/lib/progress/history';
import { roundToMinutes } from '@/lib/progress/minutes';
import type { Workout } from '@/lib/records';

type Props = { workout: Workout; today: LocalDate; isFirst: boolean; isLast: boolean };

export const HistoryRow = memo(function HistoryRow({
  workout,
  today,
  isFirst,
  isLast,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const navigation = useRootNavigation();
  const date = formatWorkoutDate(workout, today, 'medium', locale);
  const name = formatWorkoutName(workout, locale);
  const count = roundToMinutes(workout.activeSec);
  const lowEnergyLabel = workout.lowEnergy && t('lowEnergy');
  const regularIcon = workout.plannedSessionId ? Check : Timer;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        icon={workout.lowEnergy ? Feather : regularIcon}
        tone={workout.lowEnergy ? 'lowEnergy' : 'accent'}
        title={date}
        description={
          <View style={styles.description}>
            <Text variant="footnote">
              {name} · {t('minutesShort', { count })}
            </Text>
            {lowEnergyLabel && (
              <Text variant="footnote" color="lowEnergyText">
                {lowEnergyLabel}
              </Text>
            )}
          </View>
        }
        accessibilityLabel={[date, name, t('minutes', { count }), lowEnergyLabel]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('Workout', { workoutId: workout.id })}
      />
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  description: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
