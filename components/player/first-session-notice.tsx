import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useWriteAction } from '@/hooks/use-write-action';
import { markWarningSignsRead } from '@/lib/player/warning-signs';

import { WarningSignsList } from './warning-signs-list';

export function FirstSessionNotice(): ReactElement {
  const { t } = useTranslation('player');
  const acknowledge = useWriteAction(markWarningSignsRead);
  return (
    <Screen
      header={<ScreenHeader title={t('firstSession.title')} />}
      footer={
        <Button
          label={t('firstSession.start')}
          busy={acknowledge.isPending}
          onPress={acknowledge.run}
        />
      }
    >
      <Text>{t('warningSigns.introduction')}</Text>
      <WarningSignsList />
      <Banner tone="info" icon={Headphones} message={t('firstSession.lockTip')} />
    </Screen>
  );
}
