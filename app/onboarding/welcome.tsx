import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisclaimerCard } from '@/components/account/disclaimer-card';
import { WelcomeHero } from '@/components/account/welcome-hero';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/design-tokens';
import { useAccountState } from '@/hooks/use-account';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { type AuthenticationScreenProps, useSignIn } from '@/hooks/use-sign-in';
import { useWriteAction } from '@/hooks/use-write-action';
import { acceptDisclaimer } from '@/lib/account/disclaimer';

const FIXED_BUTTON_MIN_HEIGHT = 660;

export function WelcomeScreen({ navigation }: AuthenticationScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('account');
  const { height, isLargeText, isNarrow } = useLayout();
  const isDeleted = useAccountState(({ endReason }) => endReason === 'deleted');
  const [isAccepted, setIsAccepted] = useState(useSignIn().hasAcceptedDisclaimer);
  const [hasPressedStart, setHasPressedStart] = useState(false);
  const acceptance = useWriteAction(acceptDisclaimer, () => navigation.navigate('SignIn'));
  useAnnouncement(isDeleted ? t('welcome.deleted') : undefined);

  function submitDisclaimer(): void {
    setHasPressedStart(true);
    if (isAccepted) acceptance.run();
  }

  const actions = (
    <>
      <FieldError message={hasPressedStart && !isAccepted ? t('welcome.tickFirst') : undefined} />
      <Button label={t('welcome.start')} onPress={submitDisclaimer} />
    </>
  );
  // Where the screen scrolls, a fixed button would hide the checkbox that is still to be ticked.
  const isButtonInline = !isAccepted && (isLargeText || height < FIXED_BUTTON_MIN_HEIGHT);
  return (
    <Screen hero={<WelcomeHero hasBanner={isDeleted} />} footer={!isButtonInline && actions}>
      <View style={styles.heading}>
        {isDeleted && <Banner tone="info" icon={CircleCheck} message={t('welcome.deleted')} />}
        <Text role="heading" variant={isNarrow ? 'subtitle' : 'largeTitle'}>
          {t('welcome.title')}
        </Text>
        <Text>{t('welcome.subtitle')}</Text>
      </View>
      <DisclaimerCard isAccepted={isAccepted} onToggle={() => setIsAccepted(!isAccepted)} />
      {isButtonInline && actions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.xxs },
});
