import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import type { HealthAccess } from '@/lib/health/health-store';

export type HealthAccessProblem = Exclude<HealthAccess, 'granted'>;

type Props = { problem: HealthAccessProblem; onClose: () => void };

export function HealthAccessSheet({ problem, onClose }: Props): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const { healthStore } = useServices();
  const openSettings = useAction(() => healthStore.openSettings());
  const textKey = problem === 'denied' ? (`denied.${healthStore.provider}` as const) : problem;
  const needsInstall = problem === 'installRequired';

  return (
    <Sheet
      icon={needsInstall ? Download : HeartOff}
      tone={needsInstall ? 'accent' : 'warning'}
      title={t(`${problem}.title`)}
      message={t(`${textKey}.body`)}
      onClose={onClose}
    >
      {textKey === 'unavailable' ? (
        <Button label={t('common:close')} onPress={onClose} />
      ) : (
        <>
          <Button icon={ExternalLink} label={t(`${textKey}.action`)} onPress={openSettings.run} />
          <Button variant="neutral" label={t('common:notNow')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
