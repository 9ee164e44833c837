import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useLayout } from '@/hooks/use-layout';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useWriteAction } from '@/hooks/use-write-action';
import { resumePlan } from '@/lib/plan/plan-actions';
import type { DayState } from '@/lib/plan/plan-view';

type Props = { day: DayState; lowEnergy: boolean };

export function PrimaryAction({ day, lowEnergy }: Props): ReactElement {
  const { t } = useTranslation('today');
  const { isLargeText, isNarrow } = useLayout();
  const navigation = useRootNavigation();
  const resume = useWriteAction(resumePlan);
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
          // In these cases the label would wrap beside the icon.
          icon={isLargeText || (isNarrow && lowEnergy) ? undefined : Play}
          iconFilled
          label={t(lowEnergy ? 'startLowEnergy' : 'start')}
          onPress={startSession}
        />
      );
  }
}
