import type { TimePicker } from '@/lib/reminders/time-picker';

export function createTimePicker(): TimePicker {
  return {};
}
