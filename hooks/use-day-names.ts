import { isWeekend } from 'date-fns/isWeekend';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/hooks/use-preferences';
import { addLocalDays, type LocalDate, parseLocalDate } from '@/lib/dates';
import { formatDate } from '@/lib/format';

/** `day` is "Saturday" and `onDay` is "on Saturday". Both are "tomorrow" for the next day. */
type DayNames = { day: string; onDay: string };

/** Names a date of the coming week, for use inside a sentence. */
export function useDayNames(date: LocalDate, today: LocalDate): DayNames {
  const { t } = useTranslation('today');
  const { locale } = usePreferences();
  if (date === addLocalDays(today, 1)) return { day: t('tomorrow'), onDay: t('tomorrow') };

  const parsedDate = parseLocalDate(date);
  const day = formatDate(parsedDate, 'weekday', locale);
  const isWeekendDay = isWeekend(parsedDate);
  return { day, onDay: t(isWeekendDay ? 'onWeekendDay' : 'onWeekday', { day }) };
}
