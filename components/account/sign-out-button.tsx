import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useAccountStatus } from '@/hooks/use-account-status';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { SignOutSheet } from './sign-out-sheet';

/** Offers sign-out and deletion on the screens from which Settings is unreachable. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useRootNavigation();
  const canDelete = useAccountStatus() === 'signedIn';
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openDeletion(): void {
    setIsSheetOpen(false);
    navigation.navigate('DeleteAccount');
  }

  return (
    <>
      <Button
        variant="text"
        size="compact"
        label={t('signOut.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SignOutSheet onClose={() => setIsSheetOpen(false)}>
          {canDelete && (
            <Button variant="dangerText" label={t('deletion.action')} onPress={openDeletion} />
          )}
        </SignOutSheet>
      )}
    </>
  );
}
