import { useEffect } from 'react';

import { useAccount, useAccountState, useOwner } from '@/hooks/use-account';

export type AccountStatus = 'loading' | 'signedOut' | 'firstSync' | 'signedIn';

export function useAccountStatus(): AccountStatus {
  const owner = useOwner();
  const needsSignIn = useAccountState(
    ({ expiryDeferralCount }) => Boolean(owner?.isExpired) && expiryDeferralCount === 0,
  );
  if (owner === undefined) return 'loading';
  if (owner === null || needsSignIn) return 'signedOut';
  return owner.hasPulled ? 'signedIn' : 'firstSync';
}

/** While the calling screen is mounted, an expired session does not replace it with Sign in. */
export function useDeferSessionExpiry(): void {
  const { state } = useAccount();
  useEffect(() => {
    const addToCount = (increment: number): void =>
      state.update({ expiryDeferralCount: state.getSnapshot().expiryDeferralCount + increment });
    addToCount(1);
    return () => addToCount(-1);
  }, [state]);
}
