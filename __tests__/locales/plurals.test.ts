import { getLocaleTexts } from '@/test/locale-texts';

// Hermes has no Intl.PluralRules, so the module must load without it.
Reflect.deleteProperty(Intl, 'PluralRules');
const { getTranslator, I18N_BY_LOCALE } = jest.requireActual('@/lib/i18n');

test.each([
  ['pt-PT', 0, '0 minutos'],
  ['pt-PT', 1, '1 minuto'],
  ['pt-PT', 2, '2 minutos'],
  ['en', 0, '0 minutes'],
  ['en', 1, '1 minute'],
])('%s formats %d as "%s"', (locale, count, expected) => {
  expect(getTranslator(locale, 'common')('minutes', { count })).toBe(expected);
});

test('zero takes the plural in every Portuguese text, unlike in Brazil', () => {
  const pluralKeys = [...getLocaleTexts('pt-PT').keys()].filter((key) => key.endsWith('_other'));
  const resolvedKeys = pluralKeys.map((pluralKey) => {
    const key = pluralKey.replace('.', ':').replace(/_other$/, '');
    const details = I18N_BY_LOCALE['pt-PT'].t(key, { count: 0, returnDetails: true });
    return `${details.usedNS}.${details.exactUsedKey}`.replace(/_zero$/, '_other');
  });
  expect(pluralKeys).toContain('progress.totals.sessions_other');
  expect(resolvedKeys).toEqual(pluralKeys);
});
