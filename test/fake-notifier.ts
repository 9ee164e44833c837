import type { Notifier } from '@/lib/reminders/notifier';

export type FakeNotifier = Notifier;

export function createFakeNotifier(): FakeNotifier {
  return {};
}
