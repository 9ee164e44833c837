import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/design-tokens';
import { ActionFailureContext } from '@/hooks/use-action';

import { Banner } from './banner';
import { Button } from './button';

/** Shows the failure of a `useAction` call above the screen, until dismissed or retried. */
export function ActionFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isVisible, setIsVisible } = use(ActionFailureContext);
  if (!isVisible) return null;
  return (
    <View style={[styles.overlay, { top: insets.top + SPACING.xs }]}>
      <Banner icon={CircleAlert} message={t('errors.action')}>
        <Button
          variant="warning"
          size="compact"
          label={t('close')}
          onPress={() => setIsVisible(false)}
        />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.formWidth,
    paddingHorizontal: SPACING.lg,
  },
});
