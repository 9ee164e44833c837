import { createCoalescedTask } from '@/lib/coalesced-task';
import type { Unsubscribe } from '@/lib/device';
import type { Services } from '@/lib/services';

/**
 * Runs `reconcile` now, after each commit and on foreground, one run at a time. Triggers during a
 * run cause one more run. `reconcile` must be idempotent, and write only when something changed,
 * since its own commit triggers it again. A failure is logged and retried at the next trigger.
 */
export function startReconciler(
  { appLifecycle, database, logger }: Pick<Services, 'appLifecycle' | 'database' | 'logger'>,
  name: string,
  reconcile: () => Promise<void>,
): Unsubscribe {
  let isStopped = false;
  const requestRun = createCoalescedTask(async () => {
    if (isStopped) return;
    await reconcile().catch((error: unknown) =>
      logger.logError(`Reconciliation of ${name} failed`, error),
    );
  });

  const unsubscribeFromCommits = database.subscribe(requestRun);
  const unsubscribeFromLifecycle = appLifecycle.subscribe((isForeground) => {
    if (isForeground) requestRun();
  });
  requestRun();

  return () => {
    isStopped = true;
    unsubscribeFromCommits();
    unsubscribeFromLifecycle();
  };
}
