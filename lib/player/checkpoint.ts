import { type DeviceValue, readDeviceValue, writeDeviceValue } from '@/db/device-values';
import { saveRecord } from '@/db/records';
import { getExercise } from '@/lib/catalog/exercises';
import type { Reader, Transaction } from '@/lib/database';
import { queueHealthExport } from '@/lib/health/export';
import type { SessionRequest, SessionResult } from '@/lib/navigation';
import { isEligible } from '@/lib/plan/eligibility';
import { type DayState, getStartableSession } from '@/lib/plan/plan-view';
import { prepareSession } from '@/lib/plan/prepare-session';
import { listCodesUnlockedBy, unlockAchievements } from '@/lib/progress/achievements';

import { replaceContent } from './controls';
import {
  convertSessionToWorkout,
  createSession,
  isFinished,
  isLongEnoughToSave,
  type Session,
} from './session';

export const CHECKPOINT: DeviceValue<Session | null> = {
  key: 'sessionCheckpoint',
  defaultValue: null,
};

export function readCheckpoint(reader: Reader): Promise<Session | null> {
  return readDeviceValue(reader, CHECKPOINT);
}

/** False once the session has been stored, or sign-out has cleared the database. */
async function hasCheckpoint(reader: Reader, session: Session): Promise<boolean> {
  return (await readCheckpoint(reader))?.workoutId === session.workoutId;
}

export async function updateCheckpoint(transaction: Transaction, session: Session): Promise<void> {
  if (await hasCheckpoint(transaction, session)) {
    await writeDeviceValue(transaction, CHECKPOINT, session);
  }
}

/** Replaces the checkpoint with a workout. Null when no workout was stored. */
export async function storeSession(
  transaction: Transaction,
  session: Session,
): Promise<SessionResult | null> {
  if (!(await hasCheckpoint(transaction, session))) return null;
  await writeDeviceValue(transaction, CHECKPOINT, null);
  if (!isLongEnoughToSave(session)) return null;
  const workout = convertSessionToWorkout(session);
  await saveRecord(transaction, 'workout', workout);
  await unlockAchievements(transaction, workout);
  await queueHealthExport(transaction, workout.id);
  return { workout, unlockedCodes: await listCodesUnlockedBy(transaction, workout.id) };
}

/** Starting the planned session again must not end the part that was already done. */
function shouldRestore(checkpoint: Session, request: SessionRequest): boolean {
  if (request.kind !== 'planned') return request.kind === 'resume';
  return checkpoint.plannedSessionId !== undefined && isLongEnoughToSave(checkpoint);
}

/**
 * True when the planned session of `checkpoint` cannot be started on `day`: another device has done
 * it, or the plan has changed.
 */
export function isOutdated(checkpoint: Session, day: DayState): boolean {
  const { plannedSessionId } = checkpoint;
  if (plannedSessionId === undefined || isFinished(checkpoint)) return false;
  return getStartableSession(day)?.id !== plannedSessionId;
}

/**
 * `checkpoint` under the current answers, without any exercise that they now exclude. Null when it
 * is outdated.
 */
async function restoreSession(
  reader: Reader,
  checkpoint: Session,
  now: Date,
): Promise<Session | null> {
  if (isFinished(checkpoint)) return checkpoint;
  const { plannedSessionId, lowEnergy } = checkpoint;
  const kind = plannedSessionId ? 'planned' : 'routine';
  const current = await prepareSession(reader, { kind, lowEnergy }, now);
  if (!current || current.plannedSessionId !== plannedSessionId) return null;

  const { content, questionnaire } = current;
  const session = { ...checkpoint, questionnaire };
  const isAllowed = checkpoint.content.items.every(({ exerciseId }) =>
    isEligible(getExercise(exerciseId), questionnaire),
  );
  return isAllowed ? session : replaceContent(session, content);
}

export type OpenResult =
  | { kind: 'new' | 'restored'; session: Session }
  /** `outdated`: the interrupted session could not be resumed, and has been stored. */
  | { kind: 'outdated' | 'unavailable' };

/** An interrupted session is restored or stored, never lost. */
export async function openSession(
  transaction: Transaction,
  request: SessionRequest,
): Promise<OpenResult> {
  const now = transaction.getNow();
  const checkpoint = await readCheckpoint(transaction);
  if (checkpoint) {
    const restored =
      shouldRestore(checkpoint, request) && (await restoreSession(transaction, checkpoint, now));
    if (restored) return { kind: 'restored', session: restored };
    await storeSession(transaction, checkpoint);
  }
  if (request.kind === 'resume') return { kind: checkpoint ? 'outdated' : 'unavailable' };

  const prepared = await prepareSession(transaction, request, now);
  if (!prepared) return { kind: 'unavailable' };
  const session = createSession(prepared, transaction.createUuid(), now);
  await writeDeviceValue(transaction, CHECKPOINT, session);
  return { kind: 'new', session };
}
