import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionExerciseList } from '@/components/today/session-exercise-list';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { usePreferences } from '@/hooks/use-preferences';
import type { ExerciseId } from '@/lib/catalog/types';
import { parseLocalDate } from '@/lib/dates';
import { formatDate } from '@/lib/format';
import type { ScheduledSession } from '@/lib/plan/plan-view';
import { getSessionTitleKey } from '@/lib/plan/session-title';

type Props = {
  session: ScheduledSession;
  onSelectExercise: (exerciseId: ExerciseId) => void;
  onClose: () => void;
};

export function SessionSheet({ session, onSelectExercise, onClose }: Props): ReactElement {
  const { t } = useTranslation(['common', 'plan', 'preview']);
  const { locale } = usePreferences();
  const { index, scheduledDate, estMinutes, rounds, titleKey, items } = session;
  const details = [
    t('preview:grid.session', { index }),
    scheduledDate && formatDate(parseLocalDate(scheduledDate), 'short', locale),
    t('minutesShort', { count: estMinutes }),
    t('rounds', { count: rounds }),
  ];
  return (
    <Sheet
      title={t(getSessionTitleKey(titleKey))}
      message={details.filter(Boolean).join(' · ')}
      onClose={onClose}
      footer={<Button variant="neutral" label={t('close')} onPress={onClose} />}
    >
      <SessionExerciseList items={items} onSelect={onSelectExercise} />
    </Sheet>
  );
}
