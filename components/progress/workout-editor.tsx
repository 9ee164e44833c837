import { usePreventRemove } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Sheet } from '@/components/ui/sheet';
import { UnsavedChangesSheet } from '@/components/ui/unsaved-changes-sheet';
import { useEffortNoteForm } from '@/hooks/use-effort-note-form';
import { usePreferences } from '@/hooks/use-preferences';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useWriteAction } from '@/hooks/use-write-action';
import { deleteWorkout, formatWorkoutName, type WorkoutDetail } from '@/lib/progress/history';

import { EffortNoteFields } from './effort-note-fields';
import { WorkoutFacts } from './workout-facts';

type Props = { detail: WorkoutDetail };

export function WorkoutEditor({ detail }: Props): ReactElement {
  const { workout, reopensSession, isExported } = detail;
  const { t } = useTranslation('progress');
  const { locale } = usePreferences();
  const navigation = useRootNavigation();
  const [sheet, setSheet] = useState<'delete' | 'unsavedChanges' | null>(null);
  const isLeavingConfirmed = useRef(false);

  function closeSheet(): void {
    setSheet(null);
  }
  function closeScreen(): void {
    isLeavingConfirmed.current = true;
    closeSheet();
    navigation.goBack();
  }

  const form = useEffortNoteForm(workout, closeScreen);
  const deletion = useWriteAction(
    (transaction) => deleteWorkout(transaction, workout.id),
    closeScreen,
  );
  usePreventRemove(form.isDirty, ({ data }) => {
    if (isLeavingConfirmed.current) navigation.dispatch(data.action);
    else setSheet('unsavedChanges');
  });

  const name = formatWorkoutName(workout, locale);
  const deletionEffects = [
    t('delete.message'),
    reopensSession && t('delete.reopensSession', { name }),
    isExported && t('delete.healthCopyStays'),
  ];
  return (
    <Screen
      header={<ScreenHeader title={name} />}
      footer={
        <Button label={t('detail.save')} busy={form.save.isPending} onPress={form.save.run} />
      }
    >
      <WorkoutFacts workout={workout} isExported={isExported} />
      <EffortNoteFields control={form.control} />
      <Button
        variant="dangerText"
        size="compact"
        icon={Trash}
        label={t('delete.open')}
        onPress={() => setSheet('delete')}
      />
      {sheet === 'delete' && (
        <Sheet
          icon={Trash}
          tone="danger"
          title={t('delete.title')}
          message={deletionEffects.filter(Boolean).join(' ')}
          onClose={closeSheet}
        >
          <Button
            variant="danger"
            label={t('delete.confirm')}
            busy={deletion.isPending}
            onPress={deletion.run}
          />
          <Button variant="neutral" label={t('delete.cancel')} onPress={closeSheet} />
        </Sheet>
      )}
      {sheet === 'unsavedChanges' && (
        <UnsavedChangesSheet
          message={t('detail.unsavedMessage')}
          onSave={form.save.run}
          onDiscard={closeScreen}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
