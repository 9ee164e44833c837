import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CredentialFields } from '@/components/account/credential-fields';
import { FormHeading } from '@/components/account/form-heading';
import { FormScreen } from '@/components/account/form-screen';
import { LinkButton } from '@/components/account/link-button';
import { PendingCodeLink } from '@/components/account/pending-code-link';
import { RequestFailureBanner } from '@/components/account/request-failure-banner';
import { SignOutButton } from '@/components/account/sign-out-button';
import { Button } from '@/components/ui/button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useAccountState } from '@/hooks/use-account';
import { useRequest } from '@/hooks/use-request';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useServices } from '@/hooks/use-services';
import { type AuthenticationScreenProps, useSendCode, useSignIn } from '@/hooks/use-sign-in';
import { logIn } from '@/lib/account/challenges';
import {
  type Credentials,
  emailSchema,
  loginSchema,
  newCredentialsSchema,
} from '@/lib/account/credentials';

const MODES = ['signIn', 'signUp'] as const;
type Mode = (typeof MODES)[number];

export function SignInScreen({ navigation }: AuthenticationScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('account');
  const services = useServices();
  const rootNavigation = useRootNavigation();
  const sendCode = useSendCode();
  const { expiredEmail, pendingChallenge, finishSignIn } = useSignIn();
  const hasSignedOut = useAccountState(({ endReason }) => endReason === 'signedOut');
  const [mode, setMode] = useState<Mode>(expiredEmail || hasSignedOut ? 'signIn' : 'signUp');
  const isSignUp = mode === 'signUp';
  const form = useForm<Credentials>({
    defaultValues: { email: pendingChallenge?.email ?? expiredEmail ?? '', password: '' },
    resolver: zodResolver(isSignUp ? newCredentialsSchema : loginSchema),
  });

  async function submitPassword(credentials: Credentials): Promise<void> {
    Keyboard.dismiss();
    if (isSignUp) return sendCode({ kind: 'signup', ...credentials });
    const result = await logIn(services, credentials);
    if (result !== 'unverified') return finishSignIn({ session: result, isRequestedAddress: true });
    navigation.navigate('CheckEmail', { kind: 'signup', ...credentials, isUnverified: true });
  }

  async function requestCode(): Promise<void> {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    Keyboard.dismiss();
    await sendCode({ kind: 'magic', email: emailSchema.parse(form.getValues('email')) });
  }

  const passwordRequest = useRequest(() => form.handleSubmit(submitPassword)());
  const codeRequest = useRequest(requestCode);
  const failure = passwordRequest.failure ?? codeRequest.failure;

  function clearFailures(): void {
    passwordRequest.clearFailure();
    codeRequest.clearFailure();
  }

  function runRequest(request: typeof codeRequest): void {
    clearFailures();
    request.run();
  }

  function changeMode(newMode: Mode): void {
    clearFailures();
    form.clearErrors();
    setMode(newMode);
  }

  const headingKey = expiredEmail && !isSignUp ? 'expired' : mode;
  return (
    <FormScreen
      header={
        <ScreenHeader onBack={expiredEmail ? null : () => navigation.popTo('Welcome')}>
          <View style={styles.headerEnd}>{expiredEmail && <SignOutButton />}</View>
        </ScreenHeader>
      }
      banner={<RequestFailureBanner failure={failure} action="signIn" />}
      links={
        <>
          <PendingCodeLink />
          {isSignUp ? (
            <LinkButton
              label={t('signUp.privacy')}
              onPress={() => rootNavigation.navigate('Privacy')}
            />
          ) : (
            <LinkButton
              label={t('signIn.forgotPassword')}
              onPress={() =>
                navigation.navigate('ForgotPassword', { email: form.getValues('email') })
              }
            />
          )}
        </>
      }
      primaryButton={
        <Button
          label={t(`${mode}.action`)}
          busy={passwordRequest.isPending}
          onPress={() => runRequest(passwordRequest)}
        />
      }
      secondaryButton={
        <Button
          variant="secondary"
          icon={Mail}
          label={t('signIn.emailCode')}
          busy={codeRequest.isPending}
          onPress={() => runRequest(codeRequest)}
        />
      }
    >
      <FormHeading title={t(`${headingKey}.title`)}>{t(`${headingKey}.subtitle`)}</FormHeading>
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`${value}.action`) }))}
        value={mode}
        onChange={changeMode}
      />
      <CredentialFields
        form={form}
        passwordLabel={t('fields.password')}
        isNewPassword={isSignUp}
        failure={failure}
        onEdit={clearFailures}
        onSubmit={() => runRequest(passwordRequest)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ headerEnd: { flex: 1, alignItems: 'flex-end' } });
