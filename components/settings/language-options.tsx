import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PreferenceOptions } from './preference-options';

const LOCALES = ['en', 'pt-PT'] as const;

export function LanguageOptions(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <PreferenceOptions
      name="locale"
      options={LOCALES.map((value) => ({ value, label: t(`language.${value}`) }))}
    />
  );
}
