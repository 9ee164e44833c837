import type { Notifier } from '@/lib/reminders/notifier';

export function createNotifier(): Notifier {
  return {};
}
