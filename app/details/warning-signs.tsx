import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WarningSignsList } from '@/components/player/warning-signs-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';

export function WarningSignsScreen(): ReactElement {
  const { t } = useTranslation('player');
  return (
    <Screen header={<ScreenHeader title={t('warningSigns.title')} />}>
      <Text>{t('warningSigns.introduction')}</Text>
      <WarningSignsList />
    </Screen>
  );
}
