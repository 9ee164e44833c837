import { createSerialQueue } from '@/db/serial-queue';
import type { Unsubscribe } from '@/lib/device';
import { createEmitter } from '@/lib/emitter';
import { getTranslator } from '@/lib/i18n';
import { readPreferences } from '@/lib/preferences';
import { startReconciler } from '@/lib/reconciler';
import type { Locale } from '@/lib/records';
import type { Services } from '@/lib/services';

import { isReminderId, listExpectedReminders } from './expected-reminders';
import type { NotificationPermission, ReminderNotification } from './notifier';
import { clearSnooze, loadReminderRecords } from './settings';

type SchedulerServices = Pick<
  Services,
  'appLifecycle' | 'clock' | 'database' | 'deviceLocale' | 'logger' | 'notifier'
>;

export type ReminderStatus = {
  /** Null until the first reconciliation has read it. */
  permission: NotificationPermission | null;
  /** True if the latest reconciliation failed. */
  hasFailed: boolean;
};

/** `stopped` is an open player whose timer does not run, as in a pause. */
export type SessionActivity = 'none' | 'stopped' | 'running';

export type ReminderScheduler = {
  /** Reconciles now, after each commit, and when the app enters or leaves the foreground. */
  start(): Unsubscribe;
  /** Makes the pending reminders equal the expected ones. A failure is logged, never thrown. */
  reconcileReminders(): Promise<ReminderStatus>;
  /** A session cancels the snooze, dismisses delivered reminders and suppresses new ones. */
  setSessionActivity(activity: SessionActivity): void;
  getStatus(): ReminderStatus;
  subscribe(listener: () => void): Unsubscribe;
};

export function createReminderScheduler(services: SchedulerServices): ReminderScheduler {
  const { appLifecycle, clock, database, deviceLocale, logger, notifier } = services;
  const enqueue = createSerialQueue();
  const statusChanges = createEmitter();
  /** What this process scheduled under each id, so that an unrelated commit reschedules nothing. */
  const signaturesById = new Map<string, string>();
  let status: ReminderStatus = { permission: null, hasFailed: false };
  let configuredLocale: Locale | null = null;
  let sessionActivity: SessionActivity = 'none';

  function updateStatus(changes: Partial<ReminderStatus>): void {
    const { permission, hasFailed } = { ...status, ...changes };
    if (permission === status.permission && hasFailed === status.hasFailed) return;
    status = { permission, hasFailed };
    statusChanges.emit();
  }

  async function configureNotifier(locale: Locale): Promise<void> {
    if (locale === configuredLocale) return;
    const t = getTranslator(locale, 'reminders');
    await notifier.configure(t('labels', { returnObjects: true }));
    configuredLocale = locale;
  }

  async function replacePendingReminders(expected: ReminderNotification[]): Promise<void> {
    const pendingIds = (await notifier.listPendingIds()).filter(isReminderId);
    for (const id of pendingIds) {
      if (!expected.some((reminder) => reminder.id === id)) await notifier.cancel(id);
    }
    const timeZone = deviceLocale.getTimeZone();
    for (const reminder of expected) {
      const signature = JSON.stringify([reminder, timeZone]);
      if (pendingIds.includes(reminder.id) && signaturesById.get(reminder.id) === signature)
        continue;
      signaturesById.delete(reminder.id);
      await notifier.schedule(reminder);
      signaturesById.set(reminder.id, signature);
    }
  }

  async function applyCurrentState(): Promise<void> {
    const { locale } = await database.read((reader) => readPreferences(reader, deviceLocale));
    await configureNotifier(locale);
    const permission = await notifier.getPermission();
    updateStatus({ permission });

    let records = await database.read(loadReminderRecords);
    if (sessionActivity !== 'none' && records && records.snoozedUntilMs !== null) {
      await database.write(clearSnooze);
      records = { ...records, snoozedUntilMs: null };
    }
    const isSessionRunning = sessionActivity === 'running';
    await replacePendingReminders(
      listExpectedReminders({ records, permission, locale, isSessionRunning, now: clock.getNow() }),
    );
  }

  function reconcileReminders(): Promise<ReminderStatus> {
    return enqueue(async () => {
      try {
        await applyCurrentState();
        updateStatus({ hasFailed: false });
      } catch (error) {
        logger.logError('Reconciliation of reminders failed', error);
        updateStatus({ hasFailed: true });
      }
      return status;
    });
  }

  return {
    start() {
      const unsubscribeFromLifecycle = appLifecycle.subscribe((isForeground) => {
        // Android keeps an alarm at its old instant after a change of the clock or the time zone.
        if (isForeground) signaturesById.clear();
        // Nothing reports a time zone that changed while the app was open.
        else void reconcileReminders();
      });
      const stopReconciler = startReconciler(services, 'reminders', async () => {
        await reconcileReminders();
      });
      return () => {
        unsubscribeFromLifecycle();
        stopReconciler();
      };
    },
    reconcileReminders,
    setSessionActivity(activity) {
      if (activity === sessionActivity) return;
      if (sessionActivity === 'none') {
        notifier
          .dismissReminders()
          .catch((error: unknown) => logger.logError('Dismissal of reminders failed', error));
      }
      sessionActivity = activity;
      notifier.setRemindersSuppressed(activity !== 'none');
      void reconcileReminders();
    },
    getStatus: () => status,
    subscribe: statusChanges.subscribe,
  };
}
