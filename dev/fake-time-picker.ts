import type { TimePicker } from '@/lib/reminders/time-picker';

export type FakeTimePicker = TimePicker;

export function createFakeTimePicker(): FakeTimePicker {
  return {};
}
