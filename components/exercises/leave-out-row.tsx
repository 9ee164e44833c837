import Armchair from 'lucide-react-native/icons/armchair';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { useWriteAction } from '@/hooks/use-write-action';
import type { ExerciseId } from '@/lib/catalog/types';
import { MIN_SEATED_EXERCISE_COUNT } from '@/lib/plan/eligibility';
import { leaveOutExercise, restoreExercise } from '@/lib/plan/save-answers';

type Props = { exerciseId: ExerciseId; isLeftOut: boolean };

export function LeaveOutRow({ exerciseId, isLeftOut }: Props): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { database } = useServices();
  const [isRefused, setIsRefused] = useState(false);
  const restore = useWriteAction(restoreExercise);
  const leaveOut = useAction(async () => {
    const result = await database.write((transaction) => leaveOutExercise(transaction, exerciseId));
    setIsRefused(result === 'tooFewSeatedExercises');
  });
  const closeSheet = (): void => setIsRefused(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={CircleMinus}
          title={t('leaveOut.title')}
          description={t(isLeftOut ? 'leaveOut.activeHint' : 'leaveOut.hint')}
          checked={isLeftOut}
          onPress={() => (isLeftOut ? restore.run(exerciseId) : leaveOut.run())}
        />
      </ListGroup>
      {isRefused && (
        <Sheet
          icon={Armchair}
          title={t('leaveOut.refusedTitle')}
          message={t('leaveOut.refusedBody', { count: MIN_SEATED_EXERCISE_COUNT })}
          onClose={closeSheet}
        >
          <Button variant="neutral" label={t('common:close')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
