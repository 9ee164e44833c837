import { z } from 'zod';

import { findRecord, saveRecord } from '@/db/records';
import type { Transaction } from '@/lib/database';
import { countCodePoints } from '@/lib/format';

export const EFFORT_LEVELS = [1, 2, 3, 4, 5] as const;
export const MAX_NOTE_LENGTH = 280;

export const effortNoteSchema = z.object({
  effort: z.literal(EFFORT_LEVELS).nullable(),
  note: z
    .string()
    .trim()
    .refine((note) => countCodePoints(note) <= MAX_NOTE_LENGTH),
});

export type EffortNote = z.infer<typeof effortNoteSchema>;

/** Keeps the workout's other fields. Writes nothing when it is unchanged or deleted. */
export async function saveEffortNote(
  transaction: Transaction,
  workoutId: string,
  values: EffortNote,
): Promise<void> {
  const workout = await findRecord(transaction, 'workout', workoutId);
  const effort = values.effort ?? undefined;
  const note = values.note || undefined;
  if (!workout || (workout.effort === effort && workout.note === note)) return;
  await saveRecord(transaction, 'workout', { ...workout, effort, note });
}
