import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { Today } from '@/hooks/use-today';
import { useWriteAction } from '@/hooks/use-write-action';
import { resumePlan } from '@/lib/plan/plan-actions';

type Props = { today: Today };

/** Every branch returns a `Button`, so one repeated-tap guard spans "Resume plan" and "Start". */
export function PrimaryAction({ today: { day, session } }: Props): ReactElement {
  const { t } = useTranslation('today');
  const navigation = useRootNavigation();
  const resume = useWriteAction(resumePlan);
  const lowEnergy = session?.lowEnergy ?? false;
  const startSession = (): void => navigation.navigate('Player', { kind: 'planned', lowEnergy });

  switch (day.kind) {
    case 'finished':
      return (
        <Button
          label={t('finished.newPlan')}
          onPress={() => navigation.navigate('Questionnaire', { mode: 'create' })}
        />
      );
    case 'paused':
      return <Button label={t('paused.resume')} onPress={() => resume.run()} />;
    case 'rest':
      return <Button variant="secondary" label={t('startInstead')} onPress={startSession} />;
    default:
      return (
        <Button
          icon={Play}
          iconFilled
          label={t(lowEnergy ? 'startLowEnergy' : 'start')}
          onPress={startSession}
        />
      );
  }
}
