import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailOpen from 'lucide-react-native/icons/mail-open';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useTheme } from '@/hooks/use-theme';
import type { ApiError } from '@/lib/account/request-failure';
import type { PreviousOwner, SignInConfirmation } from '@/lib/account/sign-in-state';

import { RequestFailureBanner } from './request-failure-banner';
import { useFormatChanges } from './use-format-changes';

type Props = {
  /** With neither this nor `linkFailure`, a link is being verified. */
  confirmation: SignInConfirmation | null;
  linkFailure: ApiError | null;
  onRetryLink: () => void;
  onClose: () => void;
};

/** One sheet for a link's progress, its failure and the confirmation that may follow it. */
export function SignInSheet({
  confirmation,
  linkFailure,
  onRetryLink,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { colors } = useTheme();
  const account = useAccount();
  const adoption = useAction(account.adoptSession);
  const transfer = useAction(account.adoptSession);
  const formatChanges = useFormatChanges();

  if (confirmation) {
    const { session, previousOwner } = confirmation;
    const canTransfer = previousOwner?.email === session.email;
    const describeRecords = ({ email, unsyncedChanges }: PreviousOwner): string => {
      if (canTransfer) return t('confirmation.missingRecords');
      if (unsyncedChanges.length === 0) return t('confirmation.otherRecords', { email });
      return t('confirmation.loss', { email, changes: formatChanges(unsyncedChanges) });
    };
    const declineSession = (): void => {
      if (adoption.isPending || transfer.isPending) return;
      account.discardSession(session);
      onClose();
    };
    return (
      <Sheet
        icon={UserRound}
        title={t('confirmation.title')}
        message={<Text variant="label">{session.email}</Text>}
        onClose={declineSession}
      >
        {session.passwordDiscarded && (
          <Banner tone="info" icon={KeyRound} message={t('confirmation.passwordDiscarded')} />
        )}
        {previousOwner && <Banner icon={CloudOff} message={describeRecords(previousOwner)} />}
        {canTransfer && (
          <Button
            label={t('confirmation.transferRecords')}
            busy={transfer.isPending}
            disabled={adoption.isPending}
            onPress={() => transfer.run(session, { transfersRecords: true })}
          />
        )}
        {!previousOwner && (
          <Button
            label={t('confirmation.accept')}
            busy={adoption.isPending}
            onPress={() => adoption.run(session)}
          />
        )}
        <Button variant="neutral" label={t('common:cancel')} onPress={declineSession} />
        {previousOwner && (
          <Button
            variant="danger"
            label={t('confirmation.discardChanges')}
            busy={adoption.isPending}
            disabled={transfer.isPending}
            onPress={() => adoption.run(session)}
          />
        )}
      </Sheet>
    );
  }

  if (linkFailure?.code === 'invalid_challenge') {
    return (
      <Sheet
        icon={MailOpen}
        title={t('link.expiredTitle')}
        message={t('link.expired')}
        onClose={onClose}
      >
        <Button label={t('common:close')} onPress={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet icon={MailOpen} title={t('link.title')} onClose={onClose}>
      {linkFailure ? (
        <>
          <RequestFailureBanner failure={linkFailure} action="signIn" />
          <Button label={t('common:tryAgain')} onPress={onRetryLink} />
          <Button variant="neutral" label={t('common:close')} onPress={onClose} />
        </>
      ) : (
        <ActivityIndicator
          aria-label={t('common:loading')}
          size="large"
          color={colors.accentGraphic}
        />
      )}
    </Sheet>
  );
}
