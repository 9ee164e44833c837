import { parseISO } from 'date-fns/parseISO';
import Feather from 'lucide-react-native/icons/feather';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { StatRow } from '@/components/ui/stat-row';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useNow } from '@/hooks/use-now';
import { usePreferences } from '@/hooks/use-preferences';
import { useServices } from '@/hooks/use-services';
import { toLocalDate } from '@/lib/dates';
import { formatTime } from '@/lib/format';
import { getSessionTitleKey } from '@/lib/plan/session-title';
import { formatWorkoutDate } from '@/lib/progress/history';
import { roundToMinutes } from '@/lib/progress/minutes';
import type { Workout } from '@/lib/records';

import { WorkoutExercises } from './workout-exercises';

type Props = { workout: Workout; isExported: boolean };

export function WorkoutFacts({ workout, isExported }: Props): ReactElement {
  const { t } = useTranslation(['progress', 'common', 'plan']);
  const { deviceLocale } = useServices();
  const { locale } = usePreferences();
  const today = toLocalDate(useNow());
  const { rounds } = workout;
  const minutes = roundToMinutes(workout.activeSec);
  const startTime = formatTime(parseISO(workout.startedAt), deviceLocale.uses24HourClock());
  const stats = [
    { value: String(minutes), label: t('totals.minutes', { count: minutes }) },
    ...(rounds ? [{ value: String(rounds), label: t('totals.rounds', { count: rounds }) }] : []),
    { value: startTime, label: t('detail.started') },
  ];
  return (
    <>
      <Text role="heading" variant="title">
        {formatWorkoutDate(workout, today, 'full', locale)}
      </Text>
      <View style={styles.tags}>
        {workout.plannedSessionId !== undefined && (
          <Tag tone="accent" label={t(getSessionTitleKey(workout.titleKey))} />
        )}
        {workout.lowEnergy && <Tag tone="lowEnergy" icon={Feather} label={t('common:lowEnergy')} />}
        {isExported && <Tag icon={Heart} label={t('detail.exported')} />}
      </View>
      <Card flush>
        <StatRow stats={stats} />
        <WorkoutExercises workout={workout} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: -SPACING.xxs },
});
