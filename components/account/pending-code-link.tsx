import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/use-now';
import { useAuthenticationNavigation, useSignIn } from '@/hooks/use-sign-in';
import { isChallengeExpired } from '@/lib/account/challenges';

import { LinkButton } from './link-button';

/** Leads back to a code that is still valid. The server mails at most one a minute. */
export function PendingCodeLink(): ReactElement | null {
  const { t } = useTranslation('account');
  const navigation = useAuthenticationNavigation();
  const { pendingChallenge } = useSignIn();
  const now = useNow();
  if (!pendingChallenge || isChallengeExpired(pendingChallenge, now)) return null;
  const { kind, email } = pendingChallenge;
  return (
    <LinkButton
      label={t('signIn.enterCode')}
      onPress={() => navigation.navigate('CheckEmail', { kind, email })}
    />
  );
}
