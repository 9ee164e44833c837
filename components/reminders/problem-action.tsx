import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { useReminderScheduler } from '@/hooks/use-reminders';
import { useServices } from '@/hooks/use-services';
import type { ReminderProblem } from '@/lib/reminders/problem';

type Props = { problem: ReminderProblem; placement: 'banner' | 'sheet' };

const LABEL_KEYS = {
  undetermined: 'allow',
  denied: 'common:openPhoneSettings',
  channelBlocked: 'common:openPhoneSettings',
  failed: 'common:tryAgain',
} as const;

/** The button that lets the user resolve `problem`. */
export function ProblemAction({ problem, placement }: Props): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const { notifier, systemUi } = useServices();
  const scheduler = useReminderScheduler();
  const opensSettings = problem === 'denied' || problem === 'channelBlocked';
  const resolveProblem = useAction(async () => {
    if (opensSettings) return systemUi.openSettings();
    if (problem === 'undetermined') await notifier.requestPermission();
    await scheduler.reconcileReminders();
  });
  return (
    <Button
      variant={placement === 'banner' ? 'warning' : 'primary'}
      size={placement === 'banner' ? 'compact' : 'regular'}
      icon={opensSettings ? ExternalLink : undefined}
      label={t(LABEL_KEYS[problem])}
      busy={resolveProblem.isPending}
      onPress={resolveProblem.run}
    />
  );
}
