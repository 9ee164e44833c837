import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { useAccount, useAccountState } from '@/hooks/use-account';
import { useRequest } from '@/hooks/use-request';
import { useServices } from '@/hooks/use-services';
import { SignInContext } from '@/hooks/use-sign-in';
import { verifyChallenge } from '@/lib/account/challenges';
import {
  getSignInConfirmation,
  type SignInConfirmation,
  type SignInResult,
  type SignInState,
} from '@/lib/account/sign-in-state';

import { SignInSheet } from './sign-in-sheet';

type Props = { state: SignInState; children: ReactNode };

/** Completes every sign-in method, and verifies sign-in links once the disclaimer is accepted. */
export function SignInProvider({ state, children }: Props): ReactElement {
  const services = useServices();
  const account = useAccount();
  const linkToken = useAccountState((accountState) => accountState.linkToken);
  const [confirmation, setConfirmation] = useState<SignInConfirmation | null>(null);

  async function finishSignIn(result: SignInResult): Promise<void> {
    const required = await services.database.read((reader) =>
      getSignInConfirmation(reader, result),
    );
    if (required) return setConfirmation(required);
    try {
      await account.adoptSession(result.session);
    } catch (error) {
      // A code or link works once, so the sheet keeps the session for another attempt.
      setConfirmation({ session: result.session, previousOwner: null });
      throw error;
    }
  }

  const link = useRequest(async () => {
    if (linkToken) await finishSignIn(await verifyChallenge(services, { token: linkToken }));
  });
  const verifyLink = useEffectEvent(link.run);
  useEffect(() => {
    if (linkToken && state.hasAcceptedDisclaimer) verifyLink();
  }, [linkToken, state.hasAcceptedDisclaimer]);

  function closeSheet(): void {
    setConfirmation(null);
    link.clearFailure();
    account.state.update({ linkToken: null });
  }

  return (
    <SignInContext value={{ ...state, finishSignIn }}>
      {children}
      {Boolean(confirmation || link.isPending || link.failure) && (
        <SignInSheet
          confirmation={confirmation}
          linkFailure={link.failure}
          onRetryLink={link.run}
          onClose={closeSheet}
        />
      )}
    </SignInContext>
  );
}
