import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { SessionContent } from '@/lib/plan/duration';
import { getSessionTitleKey } from '@/lib/plan/session-title';

import { SessionExerciseList } from './session-exercise-list';

type Props = { content: SessionContent; onClose: () => void };

export function ExercisesSheet({ content, onClose }: Props): ReactElement {
  const { t } = useTranslation(['common', 'plan', 'today']);
  const navigation = useRootNavigation();
  return (
    <Sheet
      title={t(getSessionTitleKey(content.titleKey))}
      onClose={onClose}
      footer={<Button variant="neutral" label={t('close')} onPress={onClose} />}
    >
      <SessionExerciseList
        items={content.items}
        onSelect={(exerciseId) => {
          onClose();
          navigation.navigate('Exercise', { exerciseId });
        }}
      />
      <Button
        variant="secondary"
        label={t('today:options.wholePlan')}
        onPress={() => {
          onClose();
          navigation.navigate('PlanPreview');
        }}
      />
    </Sheet>
  );
}
