import type { ReminderStatus } from './scheduler';

/** Why reminders do not arrive on this device. */
export type ReminderProblem = 'undetermined' | 'denied' | 'channelBlocked' | 'failed';

/** An unanswered prompt matters only once reminders are on, as when another device enabled them. */
export function findReminderProblem(
  { permission, hasFailed }: ReminderStatus,
  isEnabled: boolean,
): ReminderProblem | null {
  if (permission === 'denied' || permission === 'channelBlocked') return permission;
  if (hasFailed) return 'failed';
  return permission === 'undetermined' && isEnabled ? 'undetermined' : null;
}
