import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';

import { type Action, useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import {
  EFFORT_LEVELS,
  type EffortNote,
  effortNoteSchema,
  saveEffortNote,
} from '@/lib/progress/effort-note';
import type { Workout } from '@/lib/records';

export type EffortNoteForm = {
  control: Control<EffortNote>;
  isDirty: boolean;
  /** Validates, stores, then calls `onSaved`. A failure keeps the input. */
  save: Action<[]>;
};

/** A field that the user has not edited follows `workout`, which sync can change meanwhile. */
export function useEffortNoteForm(
  workout: Pick<Workout, 'id' | 'effort' | 'note'>,
  onSaved: () => void,
): EffortNoteForm {
  const { database } = useServices();
  const { control, formState, handleSubmit } = useForm<EffortNote>({
    resolver: zodResolver(effortNoteSchema),
    mode: 'onChange',
    values: {
      effort: EFFORT_LEVELS.find((level) => level === workout.effort) ?? null,
      note: workout.note ?? '',
    },
    resetOptions: { keepDirtyValues: true },
  });
  const submit = handleSubmit(async (values) => {
    await database.write((transaction) => saveEffortNote(transaction, workout.id, values));
    onSaved();
  });
  const save = useAction(() => submit());
  // keepDirtyValues works only while dirtyFields is read.
  return { control, isDirty: Object.values(formState.dirtyFields).some(Boolean), save };
}
