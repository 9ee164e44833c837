import Bone from 'lucide-react-native/icons/bone';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design-tokens';
import { useLayout } from '@/hooks/use-layout';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { Today } from '@/hooks/use-today';
import { useWriteAction } from '@/hooks/use-write-action';
import { pausePlan } from '@/lib/plan/plan-actions';

import { OptionTile } from './option-tile';

type Props = { today: Today; onOpenSoreJoints: () => void };

/** The secondary actions, each one tap away. */
export function TodayOptions({ today: { day, session }, onOpenSoreJoints }: Props): ReactElement {
  const { t } = useTranslation('today');
  const { isLargeText } = useLayout();
  const navigation = useRootNavigation();
  const pause = useWriteAction(pausePlan);
  const soreCount = session?.soreJoints.length ?? 0;

  return (
    <View style={[styles.options, !isLargeText && styles.horizontal]}>
      {session ? (
        <OptionTile
          icon={Bone}
          label={soreCount > 0 ? t('options.soreCount', { count: soreCount }) : t('options.sore')}
          highlighted={soreCount > 0}
          onPress={onOpenSoreJoints}
        />
      ) : (
        <OptionTile
          icon={CalendarDays}
          label={t('options.plan')}
          onPress={() => navigation.navigate('PlanPreview')}
        />
      )}
      <OptionTile
        icon={Wind}
        label={t('options.routine')}
        onPress={() => navigation.navigate('Player', { kind: 'routine' })}
      />
      {day.kind !== 'paused' && day.kind !== 'finished' && (
        <OptionTile icon={CirclePause} label={t('options.pause')} onPress={() => pause.run()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.xs },
  horizontal: { flexDirection: 'row' },
});
