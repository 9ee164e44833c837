import { expect, test } from '@playwright/test';

import { TEST_NOW } from '@/test/fixtures';
import { createVariedSeed } from '@/test/progress-fixtures';

import { findControl, openApp, tap } from './device';

test.beforeEach(async ({ page }) => {
  await openApp(page, { now: TEST_NOW.toISOString(), seed: createVariedSeed({ doneCount: 100 }) });
});

test('an edited note appears in the shared summary', async ({ page }) => {
  await tap(page, 'Progress', 'tab');
  await tap(page, /^Tue 26 January/);
  await page.getByRole('textbox', { name: 'Note' }).fill('Knees <b>ached</b> & eased');
  await tap(page, 'Save changes');
  await tap(page, /Share a summary/);
  await tap(page, /My notes/, 'checkbox');
  const [summaryTab] = await Promise.all([page.waitForEvent('popup'), tap(page, 'Share PDF')]);
  await expect(summaryTab.getByText('Knees <b>ached</b> & eased')).toBeVisible();
});

test('scrolling reaches the first workout', async ({ page }) => {
  await tap(page, 'Progress', 'tab');
  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => list.scrollBy(0, list.scrollHeight));
    await expect(findControl(page, /^6 August 2026, Session 1,/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 30_000 });
});

test('the export holds every workout', async ({ page }) => {
  await tap(page, 'Settings', 'tab');
  const [exportTab] = await Promise.all([page.waitForEvent('popup'), tap(page, /Export my data/)]);
  const { records } = JSON.parse(await exportTab.locator('pre').innerText());
  expect(records.filter(({ type }) => type === 'workout')).toHaveLength(100);
});
