import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useServices } from '@/hooks/use-services';
import { storeSession } from '@/lib/player/checkpoint';
import { isLongEnoughToSave, type Session } from '@/lib/player/session';
import { roundToMinutes } from '@/lib/progress/minutes';

type Props = { session: Session };

export function InterruptedActions({ session }: Props): ReactElement {
  const { t } = useTranslation('player');
  const { database } = useServices();
  const navigation = useRootNavigation();
  const count = roundToMinutes(session.activeMs / 1000);

  const endSession = useAction(async () => {
    const result = await database.write((transaction) => storeSession(transaction, session));
    if (result) navigation.navigate('Summary', result);
  });

  return (
    <>
      <Button
        icon={Play}
        iconFilled
        label={t('interrupted.resume')}
        onPress={() => navigation.navigate('Player', { kind: 'resume' })}
      />
      <Button
        variant="neutral"
        label={
          isLongEnoughToSave(session) ? t('interrupted.save', { count }) : t('interrupted.discard')
        }
        busy={endSession.isPending}
        onPress={endSession.run}
      />
    </>
  );
}
