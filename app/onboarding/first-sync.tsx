import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { SignOutButton } from '@/components/account/sign-out-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useAccount } from '@/hooks/use-account';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { useTheme } from '@/hooks/use-theme';

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { colors } = useTheme();
  const account = useAccount();
  const { hasFailed, isSyncing } = useSyncStatus();
  const title = t(hasFailed ? 'firstSync.failedTitle' : 'firstSync.title');
  useAnnouncement(title);

  if (!hasFailed) {
    return (
      <Screen>
        <EmptyState icon={CloudDownload} title={title} message={t('firstSync.message')}>
          <ActivityIndicator
            aria-label={t('common:loading')}
            size="large"
            color={colors.accentGraphic}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <Button label={t('common:tryAgain')} busy={isSyncing} onPress={account.syncNow} />
          <SignOutButton />
        </>
      }
    >
      <EmptyState icon={CloudOff} title={title} message={t('firstSync.failed')} />
    </Screen>
  );
}
