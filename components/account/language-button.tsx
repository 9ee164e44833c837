import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { LARGE_TEXT_SCALE, RADII, SIZES, SPACING } from '@/constants/design-tokens';
import { usePreferences, useSavePreferences } from '@/hooks/use-preferences';
import { createStylesHook } from '@/hooks/use-theme';
import { getTranslator } from '@/lib/i18n';

const LOCALES = ['en', 'pt-PT'] as const;

export function LanguageButton(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const { locale: currentLocale } = usePreferences();
  const savePreferences = useSavePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Touchable
        aria-label={`${t('language.title')}: ${t('language.name')}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Icon glyph={Globe} size={SIZES.smallIcon} />
        <Text variant="footnoteStrong" maxFontSizeMultiplier={LARGE_TEXT_SCALE}>
          {t('language.code')}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <Sheet icon={Globe} title={t('language.title')} onClose={closeSheet}>
          <View role="radiogroup" aria-label={t('language.title')} style={styles.options}>
            {LOCALES.map((locale) => (
              <OptionRow
                key={locale}
                kind="radio"
                label={getTranslator(locale, 'account')('language.name')}
                selected={locale === currentLocale}
                onPress={() => {
                  savePreferences.run({ locale });
                  closeSheet();
                }}
              />
            ))}
          </View>
          <Button variant="neutral" label={t('common:close')} onPress={closeSheet} />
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
  options: { gap: SPACING.xs },
}));
