import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CredentialFields } from '@/components/account/credential-fields';
import { FormHeading } from '@/components/account/form-heading';
import { FormScreen } from '@/components/account/form-screen';
import { PendingCodeLink } from '@/components/account/pending-code-link';
import { RequestFailureBanner } from '@/components/account/request-failure-banner';
import { Button } from '@/components/ui/button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useRequest } from '@/hooks/use-request';
import { type AuthenticationScreenProps, useSendCode } from '@/hooks/use-sign-in';
import { type Credentials, newCredentialsSchema } from '@/lib/account/credentials';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthenticationScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('account');
  const sendCode = useSendCode();
  const form = useForm<Credentials>({
    defaultValues: { email: route.params.email, password: '' },
    resolver: zodResolver(newCredentialsSchema),
  });

  function submitPassword(credentials: Credentials): Promise<void> {
    Keyboard.dismiss();
    return sendCode({ kind: 'reset', ...credentials });
  }
  const request = useRequest(() => form.handleSubmit(submitPassword)());

  return (
    <FormScreen
      header={<ScreenHeader onBack={() => navigation.popTo('SignIn')} />}
      banner={<RequestFailureBanner failure={request.failure} action="signIn" />}
      links={<PendingCodeLink />}
      primaryButton={
        <Button label={t('reset.action')} busy={request.isPending} onPress={request.run} />
      }
    >
      <FormHeading title={t('reset.title')}>{t('reset.subtitle')}</FormHeading>
      <CredentialFields
        form={form}
        passwordLabel={t('fields.newPassword')}
        isNewPassword
        failure={request.failure}
        onEdit={request.clearFailure}
        onSubmit={() => request.run()}
      />
    </FormScreen>
  );
}
