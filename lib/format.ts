import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { pt } from 'date-fns/locale/pt';
import { setDay } from 'date-fns/setDay';

import type { common } from '@/constants/locales/en/common';
import { getTranslator } from '@/lib/i18n';
import type { Locale } from '@/lib/records';

export type DateStyle = keyof typeof common.datePatterns;

const DATE_LOCALES = { en: enGB, 'pt-PT': pt };

/** Portuguese weekdays and months are lower case: apply `capitalize` where one starts a label. */
export function formatDate(date: Date, style: DateStyle, locale: Locale): string {
  const pattern = getTranslator(locale, 'common')(`datePatterns.${style}`);
  return format(date, pattern, { locale: DATE_LOCALES[locale] });
}

export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'shortWeekday',
  locale: Locale,
): string {
  return formatDate(setDay(0, weekday), style, locale);
}

export function formatTime(date: Date, uses24HourClock: boolean): string {
  return format(date, uses24HourClock ? 'HH:mm' : 'h:mm aaa');
}

/** "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], locale: Locale): string {
  if (items.length < 2) return items.join('');
  const t = getTranslator(locale, 'common');
  return t('listPair', { first: items.slice(0, -1).join(', '), last: items.at(-1) });
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The server's text limits count code points, where `String.length` counts UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
