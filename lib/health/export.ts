import { millisecondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';

import type { Transaction } from '@/db/database';
import { writeDeviceValue } from '@/db/device-values';
import {
  incrementAttemptCount,
  insertHealthExport,
  listPendingExportIds,
  markExported,
} from '@/db/health-exports';
import { findRecord } from '@/db/records';
import { createSerialQueue } from '@/db/serial-queue';
import type { Unsubscribe } from '@/lib/device';
import { startReconciler } from '@/lib/reconciler';
import type { Services } from '@/lib/services';

import { HEALTH_PERMISSION, isExportActive, readHealthSettings } from './settings';

type ExportServices = Pick<
  Services,
  'appLifecycle' | 'clock' | 'database' | 'healthStore' | 'logger'
>;

export const RETRY_DELAY_MS = 5 * millisecondsInMinute;

/**
 * Call in the transaction that stores a workout recorded on this device, after `saveRecord`. Does
 * nothing while export is off. A synced workout is never queued, so one device writes it.
 */
export async function queueHealthExport(
  transaction: Transaction,
  workoutId: string,
): Promise<void> {
  const settings = await readHealthSettings(transaction);
  if (isExportActive(settings)) await insertHealthExport(transaction, workoutId);
}

/** Stores a permission that the user has revoked or granted outside the app. */
async function refreshIsExportActive({ database, healthStore }: ExportServices): Promise<boolean> {
  const { enabled, permission } = await database.read(readHealthSettings);
  if (!enabled) return false;
  const isGranted = (await healthStore.getAccess()) === 'granted';
  if (isGranted !== (permission === 'granted')) {
    await database.write((transaction) =>
      writeDeviceValue(transaction, HEALTH_PERMISSION, isGranted ? 'granted' : 'denied'),
    );
  }
  return isGranted;
}

async function exportWorkout({ database, healthStore }: ExportServices, id: string): Promise<void> {
  // The version is committed before the write, so a retry after a crash replaces the first record.
  const { workout, version } = await database.write(async (transaction) => ({
    workout: await findRecord(transaction, 'workout', id),
    version: await incrementAttemptCount(transaction, id),
  }));
  if (!workout || version === null) return;
  const start = parseISO(workout.startedAt);
  const end = parseISO(workout.endedAt);
  await healthStore.saveWorkout({ id, version, start, end });
  await database.write((transaction) => markExported(transaction, id));
}

/** Writes the queued workouts. One that fails is retried on foreground or after `RETRY_DELAY_MS`. */
export function startHealthExport(services: ExportServices): Unsubscribe {
  const { appLifecycle, clock, database, logger } = services;
  // Each attempt commits, which triggers the reconciler: without this set, a failure would loop.
  const failedIds = new Set<string>();
  let cancelRetry: (() => void) | undefined;

  async function exportPendingWorkouts(): Promise<void> {
    if (!(await refreshIsExportActive(services))) return;
    for (const id of await database.read(listPendingExportIds)) {
      if (failedIds.has(id)) continue;
      await exportWorkout(services, id).catch((error: unknown) => {
        logger.logError('Health store export failed', error);
        failedIds.add(id);
        cancelRetry?.();
        cancelRetry = clock.setTimeout(retryFailedExports, RETRY_DELAY_MS);
      });
    }
  }

  const enqueue = createSerialQueue();
  const runExport = (): Promise<void> => enqueue(exportPendingWorkouts);

  function retryFailedExports(): void {
    failedIds.clear();
    runExport().catch((error: unknown) => logger.logError('Health store retry failed', error));
  }

  const unsubscribeFromLifecycle = appLifecycle.subscribe((isForeground) => {
    if (isForeground) failedIds.clear();
  });
  const stopReconciler = startReconciler(services, 'health store exports', runExport);
  return () => {
    cancelRetry?.();
    unsubscribeFromLifecycle();
    stopReconciler();
  };
}
