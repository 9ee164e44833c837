import { savePreferences } from '@/lib/preferences';
import { createReminderScheduler } from '@/lib/reminders/scheduler';
import { saveReminderChoices, snoozeReminder } from '@/lib/reminders/settings';
import { settleSync, startTwoDevices, writeAndSync } from '@/test/account-devices';
import { listReminderTimes } from '@/test/reminder-device';
import { createReminderSeed } from '@/test/reminder-fixtures';

async function startDevices() {
  const devices = await startTwoDevices({ seed: createReminderSeed() });
  for (const device of devices) {
    device.notifier.state.permission = 'granted';
    createReminderScheduler(device).start();
  }
  await settleSync();
  return devices;
}

test('an edit on one device reschedules the other', async () => {
  const [phone, tablet] = await startDevices();

  await writeAndSync(phone, (transaction) => saveReminderChoices(transaction, { weekdays: [3] }));

  expect(listReminderTimes(tablet)).toEqual(['3 18:00']);
});

test('a language change on one device translates the other’s reminders', async () => {
  const [phone, tablet] = await startDevices();

  await writeAndSync(phone, (transaction) => savePreferences(transaction, { locale: 'pt-PT' }));

  expect(tablet.notifier.listPending()[0]?.title).toBe('Um momento para si');
});

test('a snooze stays on its device', async () => {
  const [phone, tablet] = await startDevices();

  await writeAndSync(phone, snoozeReminder);

  expect(listReminderTimes(phone)).toHaveLength(3);
  expect(listReminderTimes(tablet)).toEqual(['1 18:00', '4 18:00']);
});

test.each(['signOut', 'deleteAccount'] as const)(
  '%s cancels everything, even during a reconciliation',
  async (method) => {
    const [phone] = await startDevices();
    await phone.database.write(snoozeReminder);

    await phone.account[method]();
    await settleSync();

    expect(phone.notifier.listPending()).toEqual([]);
  },
);
