import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LARGE_TEXT_SCALE, SIZES, SPACING } from '@/constants/design-tokens';

import { IconButton } from './icon-button';
import { Text } from './text';

type Props = {
  title?: string;
  /** Defaults to the previous screen. Null hides the button. */
  onBack?: (() => void) | null;
  /** Drawn in place of `title`. */
  children?: ReactNode;
};

export function ScreenHeader({ title, onBack, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {onBack !== null && (
        <IconButton
          icon={ChevronLeft}
          label={t('back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      {children}
      {title !== undefined && (
        <Text
          role="heading"
          variant="button"
          centered
          maxFontSizeMultiplier={LARGE_TEXT_SCALE}
          style={[styles.title, onBack !== null && styles.titleBesideButton]}
        >
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.playerControl,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  titleBesideButton: { marginRight: SIZES.target + SPACING.sm },
});
