import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import type { ReminderStatus } from '@/lib/reminders/scheduler';
import {
  getReminderChoices,
  type ReminderChoices,
  reminderChoicesSchema,
  type ReminderRecords,
} from '@/lib/reminders/settings';

import { type Action, useAction } from './use-action';
import { useApplyReminderChoices } from './use-reminders';

export type ReminderForm = {
  choices: ReminderChoices;
  setEnabled: (enabled: boolean) => void;
  /** Also turns reminders on, as does `setTime`: choosing a day or a time implies that. */
  setWeekdays: (weekdays: number[]) => void;
  setTime: (time: string) => void;
  hasWeekdaysError: boolean;
  areWeekdaysEdited: boolean;
  isDirty: boolean;
  /** Validates, stores and schedules, then calls `onSaved`. A failed write keeps the input. */
  save: Action<[]>;
};

const EDIT_OPTIONS = { shouldDirty: true };

/** A field that the user has not edited follows `records`, which sync can change meanwhile. */
export function useReminderForm(
  records: ReminderRecords,
  onSaved: (choices: ReminderChoices, status: ReminderStatus) => void,
): ReminderForm {
  const applyChoices = useApplyReminderChoices();
  const { control, formState, handleSubmit, reset, setValue, trigger } = useForm<ReminderChoices>({
    resolver: zodResolver(reminderChoicesSchema),
    values: getReminderChoices(records),
    resetOptions: { keepDirtyValues: true },
  });
  const [enabled, weekdays, time] = useWatch({ control, name: ['enabled', 'weekdays', 'time'] });
  const submit = handleSubmit(async (choices) => {
    const status = await applyChoices(choices);
    reset(choices, { keepDirtyValues: false });
    onSaved(choices, status);
  });
  const save = useAction(() => submit());

  function setEnabled(value: boolean): void {
    setValue('enabled', value, EDIT_OPTIONS);
    void trigger('weekdays');
  }

  return {
    choices: { enabled, weekdays, time },
    setEnabled,
    setWeekdays(value) {
      setValue('weekdays', value, EDIT_OPTIONS);
      setEnabled(true);
    },
    setTime(value) {
      setValue('time', value, EDIT_OPTIONS);
      setEnabled(true);
    },
    hasWeekdaysError: formState.errors.weekdays !== undefined,
    areWeekdaysEdited: Boolean(formState.dirtyFields.weekdays),
    isDirty: formState.isDirty,
    save,
  };
}
