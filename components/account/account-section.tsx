import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { SignOutSheet } from './sign-out-sheet';
import { SyncRow } from './sync-row';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useRootNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListGroup title={t('sectionTitle')}>
        <SyncRow />
        <ListRow
          hideChevron
          icon={LogOut}
          title={t('signOut.action')}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('deletion.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
