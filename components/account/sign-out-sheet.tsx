import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useAccount, useOwner } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { listUnsyncedChanges } from '@/lib/sync/unsynced-changes';

import { useFormatChanges } from './use-format-changes';

type Props = { onClose: () => void; children?: ReactNode };

export function SignOutSheet({ onClose, children }: Props): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  const owner = useOwner();
  const { data: unsynced } = useDatabaseQuery(['unsyncedChanges'], listUnsyncedChanges);
  const formatChanges = useFormatChanges();
  const signOut = useAction(useAccount().signOut);

  if (!unsynced) return null;
  if (unsynced.length > 0) {
    return (
      <Sheet
        icon={CloudOff}
        tone="warning"
        title={t('signOut.unsyncedTitle')}
        message={t('signOut.unsyncedMessage', { changes: formatChanges(unsynced) })}
        onClose={onClose}
      >
        <Button label={t('signOut.keepChanges')} onPress={onClose} />
        <Button
          variant="danger"
          label={t('signOut.discardChanges')}
          busy={signOut.isPending}
          onPress={signOut.run}
        />
        {children}
      </Sheet>
    );
  }
  return (
    <Sheet
      icon={LogOut}
      title={t('signOut.title')}
      message={
        owner?.isExpired
          ? t('signOut.expiredMessage')
          : t('signOut.message', { email: owner?.email })
      }
      onClose={onClose}
    >
      <Button
        variant={owner?.isExpired ? 'danger' : 'primary'}
        label={t('signOut.action')}
        busy={signOut.isPending}
        onPress={signOut.run}
      />
      <Button
        variant="neutral"
        label={t(owner?.isExpired ? 'common:cancel' : 'signOut.cancel')}
        onPress={onClose}
      />
      {children}
    </Sheet>
  );
}
