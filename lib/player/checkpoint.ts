import { type DeviceValue, readDeviceValue, writeDeviceValue } from '@/db/device-values';
import { saveRecord } from '@/db/records';
import type { Reader, Transaction } from '@/lib/database';
import { queueHealthExport } from '@/lib/health/export';
import type { SessionRequest } from '@/lib/navigation';
import { prepareSession } from '@/lib/plan/prepare-session';
import { unlockAchievements } from '@/lib/progress/achievements';

import {
  convertSessionToWorkout,
  createSession,
  isLongEnoughToSave,
  restoreSession,
  type Session,
} from './session';

export const CHECKPOINT: DeviceValue<Session | null> = {
  key: 'sessionCheckpoint',
  defaultValue: null,
};

export function readCheckpoint(reader: Reader): Promise<Session | null> {
  return readDeviceValue(reader, CHECKPOINT);
}

/** False once the session has been stored, or the database has been cleared under it. */
async function hasCheckpoint(reader: Reader, session: Session): Promise<boolean> {
  return (await readCheckpoint(reader))?.workoutId === session.workoutId;
}

export async function updateCheckpoint(transaction: Transaction, session: Session): Promise<void> {
  if (await hasCheckpoint(transaction, session)) {
    await writeDeviceValue(transaction, CHECKPOINT, session);
  }
}

/** Replaces the checkpoint with a workout. Returns whether a workout was stored. */
export async function storeSession(transaction: Transaction, session: Session): Promise<boolean> {
  if (!(await hasCheckpoint(transaction, session))) return false;
  await writeDeviceValue(transaction, CHECKPOINT, null);
  if (!isLongEnoughToSave(session)) return false;
  const workout = convertSessionToWorkout(session);
  await saveRecord(transaction, 'workout', workout);
  await unlockAchievements(transaction, workout);
  await queueHealthExport(transaction, workout.id);
  return true;
}

/** Starting the planned session again must not end the part that was already done. */
function shouldRestore(checkpoint: Session, request: SessionRequest): boolean {
  if (request.kind !== 'planned') return request.kind === 'resume';
  return checkpoint.plannedSessionId !== undefined && isLongEnoughToSave(checkpoint);
}

/** The session for `request`, or null. An interrupted session is restored or stored, never lost. */
export async function openSession(
  transaction: Transaction,
  request: SessionRequest,
): Promise<{ session: Session; isRestored: boolean } | null> {
  const now = transaction.getNow();
  const checkpoint = await readCheckpoint(transaction);
  if (checkpoint && shouldRestore(checkpoint, request)) {
    return { session: restoreSession(checkpoint, now), isRestored: true };
  }
  if (request.kind === 'resume') return null;

  if (checkpoint) await storeSession(transaction, checkpoint);
  const prepared = await prepareSession(transaction, request, now);
  if (!prepared) return null;
  const session = createSession(prepared, transaction.createUuid(), now);
  await writeDeviceValue(transaction, CHECKPOINT, session);
  return { session, isRestored: false };
}
