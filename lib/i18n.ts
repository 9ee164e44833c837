// Hermes has no Intl.PluralRules, and i18next would silently apply a fallback rule.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/pt-PT.js';

import { createInstance, type FlatNamespace, type i18n, type TFunction } from 'i18next';

import { RESOURCES } from '@/constants/locales';
import type { Locale } from '@/lib/records';

function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  // With bundled resources and initAsync off, init completes before it returns.
  void instance.init({
    resources: RESOURCES,
    lng: locale,
    fallbackLng: 'en',
    load: 'currentOnly',
    defaultNS: 'common',
    initAsync: false,
    // Translations are rendered as text. Code that builds HTML escapes them itself.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}

export const I18N_BY_LOCALE: Record<Locale, i18n> = {
  en: createI18n('en'),
  'pt-PT': createI18n('pt-PT'),
};

/** The translation function for code outside React: notifications, widgets and documents. */
export function getTranslator<Namespace extends FlatNamespace>(
  locale: Locale,
  namespace: Namespace,
): TFunction<[Namespace]> {
  return I18N_BY_LOCALE[locale].getFixedT<[Namespace]>(locale, [namespace]);
}
