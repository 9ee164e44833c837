import { expect, type Page } from '@playwright/test';

import type { FakeNotifier } from '@/test/fake-notifier';
import { createNewPlanSeed, createReminderSeed } from '@/test/reminder-fixtures';

import { findControl, tap } from '../device';
import { defineScenario } from './scenario';

async function setNotifierState(page: Page, changes: Partial<FakeNotifier['state']>) {
  await page.evaluate((state) => {
    Object.assign(window.services.notifier.state, state);
    window.services.appLifecycle.setForeground(true);
  }, changes);
}

defineScenario('reminders', async ({ page, locale, texts, open, capture }) => {
  const { common, reminders } = texts;
  const captureWithText = async (text: string, name: string) => {
    await expect(page.getByText(text).last()).toBeVisible();
    await capture(name);
  };
  await open({ seed: createReminderSeed({ planWeekdays: [1, 3, 4, 6] }) });
  await setNotifierState(page, { permission: 'granted' });
  await tap(page, common.tabs.Settings, 'tab');
  await tap(page, new RegExp(`^${reminders.title}`));
  await captureWithText(reminders.planDays.title, 'reminders-plan-days');
  await tap(page, reminders.planDays.keep);
  await expect(page.getByText(reminders.planDays.title)).toBeHidden();
  await capture('reminders-on');

  for (const permission of ['undetermined', 'channelBlocked', 'denied'] as const) {
    await setNotifierState(page, { permission });
    await captureWithText(
      reminders.problems[permission].body,
      `reminders-${permission.toLowerCase()}`,
    );
  }
  await tap(page, common.save);
  await captureWithText(reminders.saved, 'reminders-saved-denied');
  await tap(page, common.done);
  await captureWithText(reminders.problems.denied.title, 'reminders-row-denied');
  await tap(page, new RegExp(`^${reminders.title}`));
  await setNotifierState(page, { permission: 'provisional' });
  await captureWithText(reminders.provisional.title, 'reminders-provisional');
  await setNotifierState(page, { permission: 'granted', isFailing: true });
  await captureWithText(reminders.problems.failed.body, 'reminders-failed');
  await setNotifierState(page, { isFailing: false });

  await tap(page, new RegExp(`^${reminders.change}`));
  await captureWithText(reminders.timeTitle, 'reminders-time');
  await tap(page, common.cancel);
  for (const day of locale === 'en' ? ['Monday', 'Thursday'] : ['Segunda-feira', 'Quinta-feira']) {
    await tap(page, day, 'checkbox');
  }
  await captureWithText(reminders.noDays, 'reminders-no-days');
  await tap(page, reminders.remindMe, 'switch');
  await captureWithText(reminders.next.off, 'reminders-off');
  await tap(page, common.back);
  await captureWithText(common.unsaved.title, 'reminders-unsaved');
  await tap(page, common.unsaved.discard);

  await tap(page, common.tabs.Today, 'tab');
  await page.evaluate(() => window.services.notifier.respond('snooze'));
  await captureWithText(reminders.snoozed.title, 'reminders-snoozed');
  await tap(page, reminders.snoozed.confirm);

  await tap(page, texts.today.options.pause);
  await findControl(page, texts.today.paused.resume).waitFor();
  await tap(page, common.tabs.Settings, 'tab');
  await tap(page, new RegExp(`^${reminders.title}`));
  await captureWithText(reminders.next.paused, 'reminders-paused');
});

defineScenario('reminder offer', async ({ page, texts: { reminders }, open, capture }) => {
  await open({ seed: createNewPlanSeed() });
  await expect(page.getByText(reminders.offer.title)).toBeVisible();
  await capture('reminders-offer');

  await setNotifierState(page, { promptAnswer: 'denied' });
  await tap(page, reminders.remindMe);
  await expect(page.getByRole('heading', { name: reminders.problems.denied.title })).toBeVisible();
  await capture('reminders-offer-denied');
});
