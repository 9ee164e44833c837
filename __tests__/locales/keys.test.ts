import { getLocaleTexts } from '@/test/locale-texts';

const english = getLocaleTexts('en');
const portuguese = getLocaleTexts('pt-PT');

/** A singular can say "one" without `count`. */
function listVariables(texts: Map<string, string>, key: string) {
  const variables = new Set(texts.get(key)?.match(/{{.+?}}|<\w+>/g));
  if (key.endsWith('_one')) variables.delete('{{count}}');
  return [...variables].sort();
}

test('both locales have the same keys and list lengths', () => {
  expect([...portuguese.keys()].sort()).toEqual([...english.keys()].sort());
});

test('both locales interpolate the same variables', () => {
  const mismatchedKeys = [...english.keys()].filter(
    (key) => listVariables(english, key).join() !== listVariables(portuguese, key).join(),
  );
  expect(mismatchedKeys).toEqual([]);
});

test('no text is empty', () => {
  expect([...english, ...portuguese].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('no sentence is left in English', () => {
  const untranslated = [...english].filter(
    ([key, text]) => text === portuguese.get(key) && /[a-z]{2,} [a-z]{2,} [a-z]{2,}/i.test(text),
  );
  expect(untranslated).toEqual([]);
});

test('every plural has a singular and a plural form', () => {
  const incompleteKeys = [...english.keys()]
    .filter((key) => /_(one|other)$/.test(key))
    .map((key) => key.replace(/_(one|other)$/, ''))
    .filter((key) => !english.has(`${key}_one`) || !english.has(`${key}_other`));
  expect(incompleteKeys).toEqual([]);
});
