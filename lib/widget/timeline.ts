import type { Reader } from '@/db/database';
import { addLocalDays, type LocalDate, parseLocalDate, toLocalDate } from '@/lib/dates';
import type { DeviceLocale } from '@/lib/device';
import { formatDate } from '@/lib/format';
import { getTranslator } from '@/lib/i18n';
import { isSeatedSession } from '@/lib/plan/duration';
import { loadPlanView } from '@/lib/plan/load-plan';
import { getDayState, type PlanView } from '@/lib/plan/plan-view';
import { getSessionTitleKey } from '@/lib/plan/session-title';
import { readPreferences } from '@/lib/preferences';
import type { Locale } from '@/lib/records';

import type { WidgetRecord, WidgetSession, WidgetTimeline } from './widget-store';

const PUBLISHED_DAY_COUNT = 14;
const STATUS_KEYS = { due: 'today', rest: 'restDay', done: 'doneToday' } as const;

function createDayRecord(view: PlanView, date: LocalDate, locale: Locale): WidgetRecord {
  const t = getTranslator(locale, 'widget');
  const tCommon = getTranslator(locale, 'common');
  const state = getDayState(view, date);
  if (state.kind === 'finished' || state.kind === 'paused') return { date, message: t(state.kind) };

  const isDue = state.kind === 'due';
  const status = t(STATUS_KEYS[state.kind]);
  const sessionDate = parseLocalDate(state.sessionDate);
  const session: WidgetSession = {
    status,
    longStatus: isDue
      ? t('todayWithDate', { date: formatDate(sessionDate, 'dayMonth', locale) })
      : status,
    nextDay: isDue ? '' : t('next', { day: formatDate(sessionDate, 'weekday', locale) }),
    title: getTranslator(locale, 'plan')(getSessionTitleKey(state.session.titleKey)),
    estMinutes: state.session.estMinutes,
    minutesUnit: tCommon('minutesUnit'),
    seated: isSeatedSession(state.session),
    seatedLabel: tCommon('positions.seated'),
  };
  const phrases = [
    session.longStatus,
    session.nextDay,
    session.title,
    tCommon('minutes', { count: session.estMinutes }),
    session.seated && session.seatedLabel,
  ];
  return { date, message: phrases.filter(Boolean).join('. '), session };
}

function createRecords(view: PlanView, locale: Locale): WidgetTimeline['records'] {
  const todayRecord = createDayRecord(view, view.today, locale);
  // A pause or a finished plan lasts until the app changes it.
  if (!todayRecord.session) return [todayRecord];
  const comingRecords = Array.from({ length: PUBLISHED_DAY_COUNT }, (_, index) =>
    createDayRecord(view, addLocalDays(view.today, index + 1), locale),
  );
  const outdatedRecord = {
    date: addLocalDays(view.today, PUBLISHED_DAY_COUNT + 1),
    message: getTranslator(locale, 'widget')('outdated'),
  };
  return [todayRecord, ...comingRecords, outdatedRecord];
}

export function createNoPlanRecord(date: LocalDate, locale: Locale): WidgetRecord {
  return { date, message: getTranslator(locale, 'widget')('noPlan') };
}

export async function loadWidgetTimeline(
  reader: Reader,
  deviceLocale: DeviceLocale,
  now: Date,
): Promise<WidgetTimeline> {
  const { locale, theme, figureAppearance } = await readPreferences(reader, deviceLocale);
  const view = await loadPlanView(reader, now);
  return {
    theme,
    figureAppearance,
    records: view ? createRecords(view, locale) : [createNoPlanRecord(toLocalDate(now), locale)],
  };
}

/** The record to show on `date`. Travel westwards can put `date` before the first record. */
export function selectWidgetRecord({ records }: WidgetTimeline, date: LocalDate): WidgetRecord {
  return records.findLast((record) => record.date <= date) ?? records[0];
}
