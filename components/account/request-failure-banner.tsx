import { secondsInMinute } from 'date-fns/constants';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useServices } from '@/hooks/use-services';
import type { ApiError, ApiErrorCode } from '@/lib/account/request-failure';

type Props = { failure: ApiError | null; action: 'signIn' | 'deletion' };

/** Screens show these beside the field that caused them. */
const FIELD_ERROR_CODES: ApiErrorCode[] = [
  'invalid_credentials',
  'invalid_email',
  'invalid_challenge',
];

export function RequestFailureBanner({ failure, action }: Props): ReactElement | null {
  const { t } = useTranslation('account');
  const { networkMonitor } = useServices();
  if (!failure || FIELD_ERROR_CODES.includes(failure.code)) return null;

  if (failure.code === 'rate_limited') {
    const count = Math.ceil((failure.details.retryAfterSec ?? 1) / secondsInMinute);
    return (
      <Banner icon={Clock} title={t('failure.waitTitle')} message={t('failure.wait', { count })} />
    );
  }
  if (failure.code === 'no_response' && !networkMonitor.isOnline()) {
    return (
      <Banner icon={WifiOff} title={t('failure.offlineTitle')} message={t(`${action}.offline`)} />
    );
  }
  return (
    <Banner
      icon={CloudAlert}
      title={t('failure.unreachableTitle')}
      message={t(`${action}.unreachable`)}
    />
  );
}
