import MailCheck from 'lucide-react-native/icons/mail-check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CodeField } from '@/components/account/code-field';
import { FormHeading } from '@/components/account/form-heading';
import { LinkButton } from '@/components/account/link-button';
import { RequestFailureBanner } from '@/components/account/request-failure-banner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePreferences } from '@/hooks/use-preferences';
import { useRequest } from '@/hooks/use-request';
import { useServices } from '@/hooks/use-services';
import { type AuthenticationScreenProps, useSignIn } from '@/hooks/use-sign-in';
import { requestChallenge, verifyChallenge } from '@/lib/account/challenges';
import { CODE_LENGTH } from '@/lib/account/credentials';

export function CheckEmailScreen({
  navigation,
  route,
}: AuthenticationScreenProps<'CheckEmail'>): ReactElement {
  const { kind, email, password, isUnverified } = route.params;
  const { t } = useTranslation(['account', 'common']);
  const services = useServices();
  const { locale } = usePreferences();
  const { finishSignIn } = useSignIn();
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  useAnnouncement(isResent ? t('checkEmail.resent') : undefined);

  function returnToForm(): void {
    if (kind === 'reset') navigation.popTo('ForgotPassword', { email });
    else navigation.popTo('SignIn');
  }

  const verification = useRequest(async (completeCode: string) => {
    const result = await verifyChallenge(services, { code: completeCode });
    Keyboard.dismiss();
    await finishSignIn(result);
  });
  const resend = useRequest(async () => {
    verification.clearFailure();
    setIsResent(false);
    if (kind === 'magic') await requestChallenge(services, { kind, email }, locale);
    else if (password) await requestChallenge(services, { kind, email, password }, locale);
    else return returnToForm();
    setCode('');
    setIsResent(true);
  });

  function changeCode(newCode: string): void {
    if (newCode === code) return;
    setCode(newCode);
    verification.clearFailure();
    resend.clearFailure();
    if (newCode.length === CODE_LENGTH) verification.run(newCode);
  }

  const isCodeWrong = verification.failure?.code === 'invalid_challenge';
  return (
    <Screen
      header={<ScreenHeader onBack={returnToForm} />}
      footer={
        <Button
          label={t('common:continue')}
          disabled={code.length < CODE_LENGTH}
          busy={verification.isPending}
          onPress={() => verification.run(code)}
        />
      }
    >
      <FormHeading title={t(isUnverified ? 'checkEmail.unverifiedTitle' : 'checkEmail.title')}>
        {t(isUnverified ? 'checkEmail.unverified' : 'checkEmail.sent')}{' '}
        <Text variant="label">{email}</Text>
      </FormHeading>
      <CodeField
        code={code}
        error={isCodeWrong ? t('checkEmail.wrongCode') : undefined}
        onChange={changeCode}
      />
      <RequestFailureBanner failure={verification.failure ?? resend.failure} action="signIn" />
      <View style={styles.links}>
        <LinkButton label={t('checkEmail.resend')} onPress={resend.run} />
        <LinkButton label={t('checkEmail.changeEmail')} onPress={returnToForm} />
      </View>
      <Banner
        tone="info"
        icon={isResent ? MailCheck : MailOpen}
        message={t(isResent ? 'checkEmail.resent' : 'checkEmail.linkHint')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
