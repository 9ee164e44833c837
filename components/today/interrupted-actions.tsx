import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { useLayout } from '@/hooks/use-layout';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useServices } from '@/hooks/use-services';
import type { DayState } from '@/lib/plan/plan-view';
import { isOutdated, storeSession } from '@/lib/player/checkpoint';
import { isLongEnoughToSave, type Session } from '@/lib/player/session';
import { roundToMinutes } from '@/lib/progress/minutes';

type Props = { session: Session; day: DayState };

export function InterruptedActions({ session, day }: Props): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const { database } = useServices();
  const navigation = useRootNavigation();
  const { isLargeText } = useLayout();
  const count = roundToMinutes(session.activeMs / 1000);
  const saveLabel = isLongEnoughToSave(session) ? t('interrupted.save', { count }) : null;

  const endSession = useAction(async () => {
    const result = await database.write((transaction) => storeSession(transaction, session));
    if (result) navigation.navigate('Summary', result);
  });

  if (isOutdated(session, day)) {
    return (
      <Button
        label={saveLabel ?? t('common:continue')}
        busy={endSession.isPending}
        onPress={endSession.run}
      />
    );
  }
  return (
    <>
      <Button
        icon={isLargeText ? undefined : Play}
        iconFilled
        label={t('interrupted.resume')}
        onPress={() => navigation.navigate('Player', { kind: 'resume' })}
      />
      <Button
        variant="neutral"
        label={saveLabel ?? t('interrupted.discard')}
        busy={endSession.isPending}
        onPress={endSession.run}
      />
    </>
  );
}
