import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import {
  type LocalNotification,
  type NotificationLabels,
  type NotificationPermission,
  type Notifier,
  REMINDER_ACTIONS,
  type ReminderResponse,
} from '@/lib/reminders/notifier';

/** Android fixes a channel's sound and importance at creation: a change needs a new version. */
const CHANNEL_IDS = { reminder: 'reminders-v1', transition: 'transitions-v1' };
const REMINDER_CATEGORY_ID = 'reminder';
/** Bundled by the `sounds` option of the expo-notifications plugin. */
const TRANSITION_SOUND = 'transition_tone.wav';

const PLATFORM_CONTENT = {
  reminder: { categoryIdentifier: REMINDER_CATEGORY_ID, sound: true, interruptionLevel: 'active' },
  transition: { sound: TRANSITION_SOUND, interruptionLevel: 'timeSensitive' },
} satisfies Record<LocalNotification['kind'], Notifications.NotificationContentInput>;

function convertTrigger({
  kind,
  trigger,
}: LocalNotification): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, TIME_INTERVAL, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const channelId = CHANNEL_IDS[kind];
  switch (trigger.kind) {
    case 'weekly': {
      const { weekday, hour, minute } = trigger;
      // expo-notifications numbers Sunday 1.
      return { type: WEEKLY, channelId, weekday: weekday + 1, hour, minute };
    }
    case 'date':
      return { type: DATE, channelId, date: trigger.date };
    case 'interval':
      return { type: TIME_INTERVAL, channelId, seconds: trigger.delaySec, repeats: false };
  }
}

function isReminder({ request }: Notifications.Notification): boolean {
  return request.content.data?.kind === 'reminder';
}

async function configureNotifications({ actions, channels }: NotificationLabels): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_IDS.reminder, {
      name: channels.reminder,
      importance: Notifications.AndroidImportance.DEFAULT,
      showBadge: false,
    });
    await Notifications.setNotificationChannelAsync(CHANNEL_IDS.transition, {
      name: channels.transition,
      importance: Notifications.AndroidImportance.HIGH,
      sound: TRANSITION_SOUND,
      showBadge: false,
    });
  }
  await Notifications.setNotificationCategoryAsync(
    REMINDER_CATEGORY_ID,
    REMINDER_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: actions[action],
      // An action that leaves the app closed does not reach a process that has been terminated.
      options: { opensAppToForeground: true },
    })),
  );
}

async function isReminderChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_IDS.reminder);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

function subscribeToResponses(listener: (response: ReminderResponse) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    if (!isReminder(response.notification)) return;
    // Android leaves a notification in the tray after one of its actions.
    void Notifications.dismissNotificationAsync(response.notification.request.identifier);
    const action = REMINDER_ACTIONS.find((name) => name === response.actionIdentifier);
    listener({ action: action ?? 'open' });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  let areRemindersSuppressed = false;
  let hasPrompted = false;

  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isShown = isReminder(notification) && !areRemindersSuppressed;
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  async function getPermission(): Promise<NotificationPermission> {
    const { canAskAgain, granted, ios, status } = await Notifications.getPermissionsAsync();
    if (ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'provisional';
    if (status === 'granted') {
      return (await isReminderChannelBlocked()) ? 'channelBlocked' : 'granted';
    }
    // Android 13 reports `denied` before the first prompt too, so `status` cannot decide this.
    return canAskAgain && !granted && !hasPrompted ? 'undetermined' : 'denied';
  }

  return {
    configure: configureNotifications,
    getPermission,
    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      hasPrompted = true;
      return getPermission();
    },
    async schedule(notification) {
      const { body, id, kind, title } = notification;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { kind }, ...PLATFORM_CONTENT[kind] },
        trigger: convertTrigger(notification),
      });
    },
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      Notifications.clearLastNotificationResponse();
    },
    async dismissReminders() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      for (const { request } of notifications.filter(isReminder)) {
        await Notifications.dismissNotificationAsync(request.identifier);
      }
    },
    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    setRemindersSuppressed(isSuppressed) {
      areRemindersSuppressed = isSuppressed;
    },
    subscribeToResponses,
  };
}
