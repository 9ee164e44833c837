import type { Locale } from '@/lib/records';
import { getLocaleTexts } from '@/test/locale-texts';

/** Regular expressions, matched as whole words. */
const BRAZILIAN_FORMS = [
  'telas?',
  'celular(es)?',
  'aplicativos?',
  'senhas?',
  'configurações',
  'salv(ar|ando|e|[ao]s?)',
  'delet\\p{L}+',
  'excluir',
  'usuári[ao]s?',
  'logar',
  'login',
  'registr\\p{L}+',
  'cadastr\\p{L}+',
  'compartilh\\p{L}+',
  'arquivos?',
  'conex(ão|ões)',
  'equipes?',
  'quadri(l|s)',
  'panturrilhas?',
  'colchonetes?',
  'vocês?',
  'crônic[ao]s?',
  'gêmeos',
  'abdômen',
  'contatos?',
  'acessar',
  'gerenci\\p{L}+',
  'planej\\p{L}+',
  'esportes?',
  'assoalho',
  'est(á|ou|ão|amos) \\p{L}+[aei]ndo',
];
const INFORMAL_PRONOUNS = ['tu', 'teus?', 'tuas?', 'contigo'];

const MEDICAL_CLAIMS: Record<Locale, string[]> = {
  en: [
    'treat(s|ed|ing|ment)?',
    'relie(f|ves?|ving)',
    'prevent\\p{L}*',
    'rehab\\p{L}*',
    'cur(es?|ing)',
    'heal(s|ing)?',
    'therapeutic',
    'safe for',
  ],
  'pt-PT': [
    'trat(a|am|ar|amento)',
    'al[ií]vi(a|am|ar|o)',
    'prev(ine|inem|enir|enção)',
    'reabilit\\p{L}+',
    'cura[mr]?',
    'terapêutic[ao]s?',
    'segur[ao]s? para',
  ],
};
const REPROACHES: Record<Locale, string[]> = {
  en: ['missed', 'failed'],
  'pt-PT': ['falh(ou|ad[ao]s?)', 'faltou'],
};

function findTexts(locale: Locale, pattern: RegExp) {
  return [...getLocaleTexts(locale)].filter(([, text]) => pattern.test(text));
}

// \b treats accented letters as boundaries.
function createWordPattern(words: string[]) {
  return new RegExp(`(?<!\\p{L})(${words.join('|')})(?!\\p{L})`, 'iu');
}

test.each([
  ['Você pode sair', true],
  ['Está salvando o treino', true],
  ['Olhe para as estrelas', false],
  ['Uma estela', false],
])('the Brazilian pattern on "%s" gives %s', (text, expected) => {
  expect(createWordPattern(BRAZILIAN_FORMS).test(text)).toBe(expected);
});

test('Portuguese has no Brazilian form', () => {
  expect(findTexts('pt-PT', createWordPattern(BRAZILIAN_FORMS))).toEqual([]);
});

test('Portuguese has no informal pronoun', () => {
  expect(findTexts('pt-PT', createWordPattern(INFORMAL_PRONOUNS))).toEqual([]);
});

describe.each(['en', 'pt-PT'] as const)('%s', (locale) => {
  test('has no exclamation mark or emoji', () => {
    expect(findTexts(locale, /!|\p{Emoji_Presentation}/u)).toEqual([]);
  });

  test('has no medical claim', () => {
    expect(findTexts(locale, createWordPattern(MEDICAL_CLAIMS[locale]))).toEqual([]);
  });

  test('has no reproach', () => {
    expect(findTexts(locale, createWordPattern(REPROACHES[locale]))).toEqual([]);
  });
});
