import { createSerialQueue } from '@/db/serial-queue';
import { getTranslator } from '@/lib/i18n';
import type { Services } from '@/lib/services';

import type { CueOptions } from './cue-scheduler';
import type { Session } from './session';
import {
  createTransitionNotification,
  isTransitionId,
  listTransitions,
  type Transition,
} from './transition-notifications';

/** Keeps a locked phone guiding: background execution, and notifications in case of suspension. */
export type BackgroundGuidance = {
  start(): void;
  /** `updatedAtMs` is the monotonic time at which the position of `session` was current. */
  updateNotifications(session: Session, updatedAtMs: number): void;
  /** Also cancels the transitions that a terminated process left pending. */
  stop(): void;
};

export function createBackgroundGuidance(
  { backgroundExecution, clock, logger, notifier }: Services,
  getOptions: () => CueOptions,
): BackgroundGuidance {
  const queue = createSerialQueue();
  const pendingDueMsById = new Map<string, number>();
  let transitions: Transition[] = [];
  let usesNotifications = false;

  function enqueue(name: string, task: () => Promise<void>): void {
    queue(task).catch((error: unknown) => logger.logError(`${name} failed`, error));
  }

  async function startExecution(): Promise<void> {
    const t = getTranslator(getOptions().locale, 'player');
    // If the start is refused, notifications are all that a locked phone has.
    usesNotifications = true;
    const { canBeSuspended } = await backgroundExecution.start({
      title: t('backgroundNotice.title'),
      body: t('backgroundNotice.body'),
    });
    usesNotifications = canBeSuspended;
  }

  async function reconcileNotifications(): Promise<void> {
    if (!usesNotifications || (await notifier.getPermission()) === 'denied') return;
    for (const [id, dueMs] of pendingDueMsById) {
      if (transitions.some((next) => next.id === id && next.dueMs === dueMs)) continue;
      await notifier.cancel(id);
      pendingDueMsById.delete(id);
    }
    const requestedTransitions = transitions;
    for (const transition of requestedTransitions) {
      const delayMs = transition.dueMs - clock.getMonotonicMs();
      // Newer transitions have their own task in the queue.
      if (transitions !== requestedTransitions) return;
      if (pendingDueMsById.has(transition.id) || delayMs <= 0) continue;
      const { locale } = getOptions();
      await notifier.schedule(createTransitionNotification(transition, delayMs, locale));
      pendingDueMsById.set(transition.id, transition.dueMs);
    }
  }

  async function cancelNotifications(): Promise<void> {
    pendingDueMsById.clear();
    for (const id of (await notifier.listPendingIds()).filter(isTransitionId)) {
      await notifier.cancel(id);
    }
  }

  return {
    start: () => enqueue('Start of background execution', startExecution),
    updateNotifications(session, updatedAtMs) {
      const { tones, voice } = getOptions();
      const nextTransitions = tones || voice ? listTransitions(session, updatedAtMs) : [];
      const isUnchanged =
        nextTransitions.length === transitions.length &&
        nextTransitions.every(({ dueMs }, index) => dueMs === transitions[index]?.dueMs);
      if (isUnchanged) return;
      transitions = nextTransitions;
      enqueue('Scheduling of transition notifications', reconcileNotifications);
    },
    stop() {
      transitions = [];
      enqueue('Cancellation of transition notifications', cancelNotifications);
      enqueue('Stop of background execution', backgroundExecution.stop);
    },
  };
}
