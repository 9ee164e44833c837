import { RESOURCES } from '@/constants/locales';
import englishNativeTexts from '@/constants/locales/en/native.json';
import portugueseNativeTexts from '@/constants/locales/pt-PT/native.json';
import type { Locale } from '@/lib/records';

const NATIVE_TEXTS = { en: englishNativeTexts, 'pt-PT': portugueseNativeTexts };

function flattenTexts(node: object, prefix: string): [string, string][] {
  return Object.entries(node).flatMap(
    ([key, value]: [string, string | object]): [string, string][] =>
      typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** Every text of `locale`, by a key such as `progress.empty.title`. */
export function getLocaleTexts(locale: Locale): Map<string, string> {
  return new Map(flattenTexts({ ...RESOURCES[locale], native: NATIVE_TEXTS[locale] }, ''));
}
