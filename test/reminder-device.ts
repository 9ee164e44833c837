import type { Seed } from '@/dev/seed';
import type { NotificationPermission } from '@/lib/reminders/notifier';

import { createReminderSeed } from './reminder-fixtures';
import { createTestServices, type TestServices } from './test-services';

export type ReminderDeviceOptions = { seed?: Seed; permission?: NotificationPermission };

/** By default, reminders are on for Monday and Thursday at 18:00, and notifications are allowed. */
export async function createReminderDevice({
  seed = createReminderSeed(),
  permission = 'granted',
}: ReminderDeviceOptions = {}): Promise<TestServices> {
  const services = await createTestServices({ seed });
  services.notifier.state.permission = permission;
  return services;
}

/** The pending reminders as sorted text: "1 18:00" for Monday, and the ISO time for a snooze. */
export function listReminderTimes({ notifier }: TestServices): string[] {
  const times = notifier.listPending('reminder').map(({ trigger }) => {
    if (trigger.kind === 'date') return `snoozed ${trigger.date.toISOString()}`;
    if (trigger.kind === 'interval') throw new Error('A reminder has an interval trigger');
    const digits = [trigger.hour, trigger.minute].map((value) => String(value).padStart(2, '0'));
    return `${trigger.weekday} ${digits.join(':')}`;
  });
  return times.sort();
}
