import { expect, type Page, test } from '@playwright/test';

import { RESOURCES } from '@/constants/locales';
import { CONDITIONS } from '@/lib/catalog/types';
import { PDF_PAGE_SIZE } from '@/lib/progress/document-sharer';
import type { Locale } from '@/lib/records';
import { TEST_NOW } from '@/test/fixtures';
import { createVariedSeed, TEN_YEAR_WORKOUT_COUNT } from '@/test/progress-fixtures';

import { openApp, tap } from './device';

const POINTS_PER_INCH = 72;
/** iOS lays a page out at 1.25 CSS pixels per point, and Chromium at 4/3. */
const IOS_SCALE = 4 / 3 / 1.25;
const IOS_PAGE_SIZE = { width: 744, height: 1052 };
const LONG_NOTE = 'Slept badly and my <b>knees</b> & wrists were stiff, so I stayed on the chair. '
  .repeat(4)
  .slice(0, 280);

const CASES = [
  { name: 'first-month', doneCount: 14, conditions: ['fibromyalgia'] },
  { name: 'ten-years', doneCount: TEN_YEAR_WORKOUT_COUNT, conditions: ['lupus'], note: LONG_NOTE },
  {
    name: 'widest-text',
    doneCount: 60,
    conditions: [...CONDITIONS],
    otherCondition: 'W'.repeat(100),
    note: 'W'.repeat(280),
  },
];

/** Returns the tab in which the stand-in sharer shows the document. */
async function shareSummary(page: Page, testCase, locale: Locale) {
  const { doneCount, note, conditions, otherCondition } = testCase;
  const { common, progress } = RESOURCES[locale];
  const seed = createVariedSeed({
    doneCount,
    answers: { conditions, otherCondition },
    profile: { locale },
  });
  const workouts = seed.workouts.map((workout) => ({ ...workout, note: note ?? workout.note }));
  await openApp(page, { now: TEST_NOW.toISOString(), seed: { ...seed, workouts } });
  await tap(page, common.tabs.Progress, 'tab');
  await tap(page, new RegExp(progress.share.title));
  await tap(page, new RegExp(progress.share.includesNotes.label), 'checkbox');
  await tap(page, new RegExp(progress.share.includesConditions.label), 'checkbox');
  const [documentTab] = await Promise.all([
    page.waitForEvent('popup'),
    tap(page, progress.share.action),
  ]);
  await documentTab.waitForLoadState();
  return documentTab;
}

async function countPrintedPages(page: Page, options: { path?: string; scale?: number }) {
  const pdf = await page.pdf({
    width: `${PDF_PAGE_SIZE.width / POINTS_PER_INCH}in`,
    height: `${PDF_PAGE_SIZE.height / POINTS_PER_INCH}in`,
    ...options,
  });
  return pdf.toString('latin1').match(/\/Type\s*\/Page\b/g)?.length;
}

for (const locale of ['en', 'pt-PT'] as const) {
  for (const testCase of CASES) {
    test(`the ${locale} summary of ${testCase.name} is one page`, async ({ page }) => {
      const documentTab = await shareSummary(page, testCase, locale);
      await documentTab.setViewportSize(IOS_PAGE_SIZE);
      const path = `screenshots/pdf/${testCase.name}-${locale}.pdf`;
      expect(await countPrintedPages(documentTab, { path })).toBe(1);
      expect(await countPrintedPages(documentTab, { scale: IOS_SCALE })).toBe(1);
      await expect(documentTab.locator('footer')).toBeInViewport({ ratio: 1 });
      await expect(documentTab.locator('.notes p').first()).toBeInViewport({ ratio: 1 });
      await expect(documentTab.locator('.notes b')).toHaveCount(0);
    });
  }
}
