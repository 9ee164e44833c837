import { expect, test } from '@playwright/test';

import { createSeed, TEST_NOW } from '@/test/fixtures';

import { findControl, openApp, tap } from './device';

test('reminders wait for permission, and a fired one starts a low-energy session', async ({
  page,
}) => {
  await openApp(page, { seed: createSeed({ doneCount: 3 }), now: TEST_NOW.toISOString() });
  const panel = page.locator('#device-panel');
  await panel.getByText('Device panel').click();
  await panel.getByLabel('Answer to the notification prompt').selectOption('denied');

  await tap(page, 'Settings', 'tab');
  await tap(page, /^Reminders/);
  await tap(page, 'Tuesday', 'checkbox');
  await tap(page, 'Saturday', 'checkbox');
  await tap(page, /^Change the time/);
  for (let hour = 10; hour < 18; hour += 1) await tap(page, 'Increase hour');
  await tap(page, 'Done');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Notifications are turned off');
  await expect(panel).toContainText('Pending reminders: 0');

  await panel.getByLabel('Notification permission').selectOption('granted');
  await expect(panel).toContainText('Pending reminders: 2');
  await expect(panel).toContainText('every Monday 18:00');
  await expect(panel).toContainText('every Thursday 18:00');

  const notification = panel.getByRole('group', { name: 'Delivered notification' });
  await panel.getByLabel('Fire reminder-weekday-4').click();
  await notification.getByText('Remind me in an hour').click();
  await tap(page, 'OK');
  await expect(panel).toContainText('Pending reminders: 3');

  await panel.getByLabel('Fire reminder-snoozed').click();
  await notification.getByText('Low-energy session').click();
  await expect(findControl(page, 'End session')).toBeVisible();
  await expect(panel).toContainText('Pending reminders: 2');
});
