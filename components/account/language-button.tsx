import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageOptions } from '@/components/settings/language-options';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { LARGE_TEXT_SCALE, RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { usePreferences } from '@/hooks/use-preferences';
import { createStylesHook } from '@/hooks/use-theme';

export function LanguageButton(): ReactElement {
  const { t } = useTranslation(['account', 'common', 'settings']);
  const styles = useStyles();
  const { locale } = usePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings:language.title');
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Touchable
        aria-label={`${title}: ${t(`settings:language.${locale}`)}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Icon glyph={Globe} size={SIZES.smallIcon} />
        <Text variant="footnoteStrong" maxFontSizeMultiplier={LARGE_TEXT_SCALE}>
          {t('welcome.languageCode')}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <Sheet icon={Globe} title={title} onClose={closeSheet}>
          <LanguageOptions />
          <Button label={t('common:done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.target,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
