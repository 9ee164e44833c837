import { usePreventRemove } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryHero } from '@/components/player/summary-hero';
import { EffortNoteFields } from '@/components/progress/effort-note-fields';
import { NewAchievements } from '@/components/progress/new-achievements';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LowEnergyTheme } from '@/components/ui/low-energy-theme';
import { Screen } from '@/components/ui/screen';
import { useDeferSessionExpiry } from '@/hooks/use-account-status';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useEffortNoteForm } from '@/hooks/use-effort-note-form';
import { type RootScreenProps, useRootNavigation } from '@/hooks/use-root-navigation';
import type { SessionResult } from '@/lib/navigation';
import { findWorkout } from '@/lib/progress/history';

function SummaryForm({ workout, unlockedCodes }: SessionResult): ReactElement {
  const { t } = useTranslation(['summary', 'common']);
  const navigation = useRootNavigation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const leaveSummary = (): void => setIsLeaving(true);
  const { control, isDirty, save } = useEffortNoteForm(workout, leaveSummary);
  const hasSaveFailed = hasSubmitted && !save.isPending && !isLeaving;

  function submitForm(): void {
    setHasSubmitted(true);
    save.run();
  }

  // Android's Back saves what was entered.
  usePreventRemove(isDirty && !isLeaving, submitForm);
  useEffect(() => {
    if (isLeaving) navigation.popTo('Tabs', { screen: 'Today' });
  }, [isLeaving, navigation]);

  return (
    <Screen
      hero={
        <LowEnergyTheme enabled={workout.lowEnergy}>
          <SummaryHero workout={workout} />
        </LowEnergyTheme>
      }
      footer={
        <>
          {/* Above Save, so that Save does not move from under the finger. */}
          {hasSaveFailed && (
            <Button variant="text" label={t('leaveUnsaved')} onPress={leaveSummary} />
          )}
          <Button label={t('common:save')} busy={save.isPending} onPress={submitForm} />
        </>
      }
    >
      <NewAchievements codes={unlockedCodes} />
      <EffortNoteFields control={control} />
    </Screen>
  );
}

export function SummaryScreen({ navigation, route }: RootScreenProps<'Summary'>): ReactElement {
  const { t } = useTranslation(['summary', 'player']);
  const { workout: savedWorkout, unlockedCodes } = route.params;
  // Another device can edit or delete the workout while its summary is open.
  const { data: workout = savedWorkout } = useDatabaseQuery(
    ['workout', savedWorkout.id],
    (reader) => findWorkout(reader, savedWorkout.id),
  );
  useDeferSessionExpiry();

  if (workout) return <SummaryForm workout={workout} unlockedCodes={unlockedCodes} />;
  return (
    <Screen footer={<Button label={t('player:backToToday')} onPress={() => navigation.goBack()} />}>
      <EmptyState icon={Trash2} title={t('missingTitle')} message={t('missingMessage')} />
    </Screen>
  );
}
