import BellOff from 'lucide-react-native/icons/bell-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { useReminderStatus } from '@/hooks/use-reminders';
import { useServices } from '@/hooks/use-services';
import { findReminderProblem } from '@/lib/reminders/problem';

import { ProblemAction } from './problem-action';

type Props = { isEnabled: boolean };

/** Says why reminders do not arrive, or arrive silently. */
export function DeliveryBanner({ isEnabled }: Props): ReactElement | null {
  const { t } = useTranslation(['reminders', 'common']);
  const { systemUi } = useServices();
  const status = useReminderStatus();
  const openSettings = useAction(() => systemUi.openSettings());
  const problem = findReminderProblem(status, isEnabled);

  if (problem) {
    return (
      <Banner
        icon={BellOff}
        title={t(`problems.${problem}.title`)}
        message={t(`problems.${problem}.body`)}
      >
        <ProblemAction problem={problem} placement="banner" />
      </Banner>
    );
  }
  if (status.permission !== 'provisional' || !isEnabled) return null;
  return (
    <Banner
      tone="info"
      icon={VolumeOff}
      title={t('provisional.title')}
      message={t('provisional.body')}
    >
      <Button
        variant="neutral"
        size="compact"
        icon={ExternalLink}
        label={t('common:openPhoneSettings')}
        onPress={openSettings.run}
      />
    </Banner>
  );
}
