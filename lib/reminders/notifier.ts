import type { Unsubscribe } from '@/lib/device';

/** `provisional` is iOS's quiet delivery. `channelBlocked` is Android's reminders channel only. */
export type NotificationPermission =
  'undetermined' | 'granted' | 'provisional' | 'denied' | 'channelBlocked';

export const REMINDER_ACTIONS = ['start', 'startLowEnergy', 'snooze'] as const;
export type ReminderAction = (typeof REMINDER_ACTIONS)[number];

/** `action` is `open` for a tap on the notification itself. */
export type ReminderResponse = { action: ReminderAction | 'open' };

export type ReminderNotification = {
  kind: 'reminder';
  id: string;
  title: string;
  body: string;
  /** `weekday` 0 is Sunday. A weekly time is local to the device. */
  trigger:
    | { kind: 'weekly'; weekday: number; hour: number; minute: number }
    | { kind: 'date'; date: Date };
};

/** A phase change of a session. It plays the bundled tone, and never shows in the foreground. */
export type TransitionNotification = {
  kind: 'transition';
  id: string;
  title: string;
  body: string;
  /** `delaySec` is positive and may be fractional. Android truncates it. */
  trigger: { kind: 'interval'; delaySec: number };
};

export type LocalNotification = ReminderNotification | TransitionNotification;

export type NotificationLabels = {
  channels: Record<LocalNotification['kind'], string>;
  actions: Record<ReminderAction, string>;
};

export type Notifier = {
  /** Creates the Android channels and the reminder's actions, or renames them. */
  configure(labels: NotificationLabels): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the pending notification with the same `id`. */
  schedule(notification: LocalNotification): Promise<void>;
  /** Removes the pending and the delivered notification with this `id`, if either exists. */
  cancel(id: string): Promise<void>;
  /** Removes every pending and delivered notification, of both kinds. */
  cancelAll(): Promise<void>;
  /** Removes the delivered reminders, and leaves the pending ones. */
  dismissReminders(): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** While true, a reminder that arrives in the foreground is neither shown nor heard. */
  setRemindersSuppressed(isSuppressed: boolean): void;
  /** Delivers each response once, starting with one that arrived before the subscription. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): Unsubscribe;
};

export function canDeliverReminders(permission: NotificationPermission): boolean {
  return permission === 'granted' || permission === 'provisional';
}
