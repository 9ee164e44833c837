import { COLORS } from '@/constants/design-tokens';
import { type LocalDate, parseLocalDate } from '@/lib/dates';
import { type DateStyle, formatDate } from '@/lib/format';
import { getTranslator } from '@/lib/i18n';
import type { Locale } from '@/lib/records';

import type { SharedDocument } from './document-sharer';
import { type Html, html } from './html';
import type { Summary, SummaryWeek } from './summary';
import { SUMMARY_STYLES } from './summary-styles';

const MAX_BAR_WIDTH = 130;
const BAR_HEIGHT = 10;
const NO_VALUE = '–';
const CHECK_IN_ANSWERS = ['better', 'same', 'worse'] as const;

function formatLocalDate(date: LocalDate, style: DateStyle, locale: Locale): string {
  return formatDate(parseLocalDate(date), style, locale);
}

function formatEffort(meanEffort: number | null, locale: Locale): string {
  const precision = { minimumFractionDigits: 1, maximumFractionDigits: 1 };
  return meanEffort?.toLocaleString(locale, precision) ?? NO_VALUE;
}

export function formatSummaryPeriod({ firstDate, lastDate }: Summary, locale: Locale): string {
  return getTranslator(locale, 'progress')('document.period', {
    first: formatLocalDate(firstDate, 'dayMonthYear', locale),
    last: formatLocalDate(lastDate, 'dayMonthYear', locale),
  });
}

function renderBar(width: number, lowEnergyWidth: number): Html {
  const { accent, lowEnergy } = COLORS.light;
  const regularWidth = width - lowEnergyWidth;
  return html`<svg width="${width}" height="${BAR_HEIGHT}">
    <rect width="${regularWidth}" height="100%" fill="${accent}" />
    <rect x="${regularWidth}" width="${lowEnergyWidth}" height="100%" fill="${lowEnergy}" />
  </svg>`;
}

function renderTotals({ period }: Summary, locale: Locale): Html {
  const t = getTranslator(locale, 'progress');
  const { sessionCount, minutes, lowEnergyDayCount, meanEffort } = period;
  return html`<section class="totals">
    <p><b>${sessionCount}</b>${t('totals.sessions', { count: sessionCount })}</p>
    <p><b>${minutes}</b>${t('totals.minutes', { count: minutes })}</p>
    <p><b>${lowEnergyDayCount}</b>${t('totals.lowEnergyDays', { count: lowEnergyDayCount })}</p>
    <p><b>${formatEffort(meanEffort, locale)}</b>${t('document.meanEffortTotal')}</p>
  </section>`;
}

function renderWeekRow(week: SummaryWeek, widthPerMinute: number, locale: Locale): Html {
  const t = getTranslator(locale, 'progress');
  return html`<tr>
    <th class="start">
      ${formatLocalDate(week.startDate, 'short', locale)}
      ${week.isPaused ? html`<small>${t('document.paused')}</small>` : null}
    </th>
    <td class="start">
      ${renderBar(week.minutes * widthPerMinute, week.lowEnergyMinutes * widthPerMinute)}${week.minutes}
    </td>
    <td>${week.sessionCount}</td>
    <td>${week.lowEnergyDayCount}</td>
    <td>${formatEffort(week.meanEffort, locale)}</td>
    ${CHECK_IN_ANSWERS.map((answer) => html`<td>${week.checkInCounts[answer]}</td>`)}
  </tr>`;
}

function renderWeeks({ weeks }: Summary, locale: Locale): Html {
  const t = getTranslator(locale, 'progress');
  const widthPerMinute = MAX_BAR_WIDTH / Math.max(1, ...weeks.map((week) => week.minutes));
  return html`<section>
    <table>
      <thead>
        <tr>
          <th rowspan="2" class="start">${t('document.week')}</th>
          <th rowspan="2" class="start">${t('document.minutes')}</th>
          <th rowspan="2">${t('document.sessions')}</th>
          <th rowspan="2">${t('document.lowEnergyDays')}</th>
          <th rowspan="2">${t('document.meanEffort')}</th>
          <th colspan="3">${t('document.checkIns')}</th>
        </tr>
        <tr>
          ${CHECK_IN_ANSWERS.map((answer) => html`<th>${t(`document.answers.${answer}`)}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${weeks.map((week) => renderWeekRow(week, widthPerMinute, locale))}
      </tbody>
    </table>
    <small class="legend">${renderBar(BAR_HEIGHT, BAR_HEIGHT)}${t('document.legend')}</small>
  </section>`;
}

function renderConditions({ conditions }: Summary, locale: Locale): Html | null {
  if (!conditions) return null;
  const t = getTranslator(locale, 'progress');
  const translateCommon = getTranslator(locale, 'common');
  const names = conditions.conditions.map((id) => translateCommon(`conditions.${id}`));
  const text = [...names, conditions.otherCondition].filter(Boolean).join(', ');
  return html`<section>
    <h2>${t('document.conditions')}</h2>
    <p>${text || t('document.noConditions')}</p>
  </section>`;
}

function renderNotes({ notes }: Summary, locale: Locale): Html | null {
  if (!notes) return null;
  const t = getTranslator(locale, 'progress');
  const paragraphs = notes.map(
    ({ localDate, text }) =>
      html`<p><time>${formatLocalDate(localDate, 'short', locale)}</time>${text}</p>`,
  );
  return html`<section class="notes">
    <h2>
      ${t('document.notes')} <small>${t('document.noteCount', { count: notes.length })}</small>
    </h2>
    <div>${paragraphs}</div>
  </section>`;
}

export function createSummaryDocument(summary: Summary, locale: Locale): SharedDocument {
  const t = getTranslator(locale, 'progress');
  const title = t('document.title');
  const allTime = t('document.allTime', {
    count: summary.allTime.sessionCount,
    minutes: summary.allTime.minutes.toLocaleString(locale),
    sessions: summary.allTime.sessionCount.toLocaleString(locale),
  });
  const { markup } = html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${title}</title>
        ${SUMMARY_STYLES}
      </head>
      <body>
        <main>
          <header>
            <div>
              <h1>${title}</h1>
              <p class="secondary">${formatSummaryPeriod(summary, locale)}</p>
            </div>
            <p class="brand">${getTranslator(locale, 'common')('appName')}</p>
          </header>
          ${renderTotals(summary, locale)} ${renderWeeks(summary, locale)}
          ${renderConditions(summary, locale)} ${renderNotes(summary, locale)}
          <footer><small>${allTime} ${t('document.disclaimer')}</small></footer>
        </main>
      </body>
    </html>`;
  return { fileName: `${t('document.fileName')}-${summary.lastDate}.pdf`, title, content: markup };
}
