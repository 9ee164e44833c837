import type {
  LocalNotification,
  NotificationLabels,
  NotificationPermission,
  Notifier,
  ReminderResponse,
} from '@/lib/reminders/notifier';

export type NotifierCall =
  | { method: 'schedule'; notification: LocalNotification }
  | { method: 'cancel'; id: string }
  | { method: 'cancelAll' | 'requestPermission' };

export type FakeNotifier = Notifier & {
  state: {
    permission: NotificationPermission;
    /** The user's answer to the system's prompt. */
    promptAnswer: NotificationPermission;
    /** While true, `schedule` rejects. */
    isFailing: boolean;
    areRemindersSuppressed: boolean;
    labels: NotificationLabels | null;
  };
  calls: NotifierCall[];
  /** Notifications that `fire` has shown, and that the user has not answered. */
  delivered: LocalNotification[];
  listPending(kind?: LocalNotification['kind']): LocalNotification[];
  /** Delivers a pending notification, as the system does at its time. */
  fire(id: string): void;
  /** Taps a reminder or one of its actions. Without a subscriber, this is a cold start. */
  respond(action: ReminderResponse['action']): void;
};

export function createFakeNotifier(): FakeNotifier {
  const state: FakeNotifier['state'] = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    isFailing: false,
    areRemindersSuppressed: false,
    labels: null,
  };
  const calls: NotifierCall[] = [];
  const delivered: LocalNotification[] = [];
  const pending = new Map<string, LocalNotification>();
  let responseListener: ((response: ReminderResponse) => void) | null = null;
  let lastResponse: ReminderResponse | null = null;

  function deliverResponse(): void {
    if (!responseListener || !lastResponse) return;
    const response = lastResponse;
    lastResponse = null;
    responseListener(response);
  }

  return {
    state,
    calls,
    delivered,
    async configure(labels) {
      state.labels = labels;
    },
    getPermission: async () => state.permission,
    async requestPermission() {
      calls.push({ method: 'requestPermission' });
      if (state.permission === 'undetermined') state.permission = state.promptAnswer;
      return state.permission;
    },
    async schedule(notification) {
      calls.push({ method: 'schedule', notification });
      if (state.isFailing) throw new Error(`Scheduling of ${notification.id} failed`);
      pending.set(notification.id, notification);
    },
    async cancel(id) {
      calls.push({ method: 'cancel', id });
      pending.delete(id);
      const deliveredIndex = delivered.findIndex((notification) => notification.id === id);
      if (deliveredIndex >= 0) delivered.splice(deliveredIndex, 1);
    },
    async cancelAll() {
      calls.push({ method: 'cancelAll' });
      pending.clear();
      delivered.length = 0;
      lastResponse = null;
    },
    async dismissReminders() {
      const remaining = delivered.filter(({ kind }) => kind !== 'reminder');
      delivered.splice(0, delivered.length, ...remaining);
    },
    listPendingIds: async () => [...pending.keys()],
    setRemindersSuppressed(isSuppressed) {
      state.areRemindersSuppressed = isSuppressed;
    },
    subscribeToResponses(listener) {
      responseListener = listener;
      deliverResponse();
      return () => {
        responseListener = null;
      };
    },
    listPending: (kind) =>
      [...pending.values()].filter((notification) => !kind || notification.kind === kind),
    fire(id) {
      const notification = pending.get(id);
      if (!notification) throw new Error(`No pending notification has the id ${id}`);
      if (notification.trigger.kind !== 'weekly') pending.delete(id);
      if (notification.kind === 'reminder' && state.areRemindersSuppressed) return;
      delivered.push(notification);
    },
    respond(action) {
      delivered.length = 0;
      lastResponse = { action };
      deliverResponse();
    },
  };
}
