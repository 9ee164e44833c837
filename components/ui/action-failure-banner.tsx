import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFailureContext } from '@/hooks/use-action';

import { Banner } from './banner';
import { BannerOverlay } from './banner-overlay';
import { Button } from './button';

/** Shows the failure of a `useAction` call above the screen, until dismissed or retried. */
export function ActionFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isVisible, setIsVisible } = use(ActionFailureContext);
  if (!isVisible) return null;
  return (
    <BannerOverlay>
      <Banner icon={CircleAlert} message={t('errors.action')}>
        <Button
          variant="warning"
          size="compact"
          label={t('close')}
          onPress={() => setIsVisible(false)}
        />
      </Banner>
    </BannerOverlay>
  );
}
