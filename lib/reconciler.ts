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
  let isRunning = false;
  let isRequested = false;

  async function requestRun(): Promise<void> {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await reconcile().catch((error: unknown) =>
        logger.logError(`Reconciliation of ${name} failed`, error),
      );
    }
    isRunning = false;
  }

  const unsubscribeFromCommits = database.subscribe(() => void requestRun());
  const unsubscribeFromLifecycle = appLifecycle.subscribe((isForeground) => {
    if (isForeground) void requestRun();
  });
  void requestRun();

  return () => {
    isRequested = false;
    unsubscribeFromCommits();
    unsubscribeFromLifecycle();
  };
}
