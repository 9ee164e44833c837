import { useState } from 'react';

import { findReminderProblem } from '@/lib/reminders/problem';
import {
  areSameChoices,
  getReminderChoices,
  type ReminderChoices,
  reminderChoicesSchema,
  type ReminderRecords,
} from '@/lib/reminders/settings';

import { type Action, useAction } from './use-action';
import { useApplyReminderChoices } from './use-reminders';

export type ReminderForm = {
  choices: ReminderChoices;
  /** Turns reminders on unless `changes` says otherwise: choosing a day or a time implies that. */
  editChoices: (changes: Partial<ReminderChoices>) => void;
  isValid: boolean;
  isDirty: boolean;
  areWeekdaysEdited: boolean;
  /** True from a save whose reminders cannot arrive until the next edit. */
  isSavedWithProblem: boolean;
  /** Stores and schedules, then calls `onCompleted` unless a problem needs explaining. */
  save: Action<[]>;
};

/**
 * A field that the user has not edited follows `records`, which sync can change meanwhile. The
 * edits are plain state, because react-hook-form would merge the two weekday arrays by index.
 */
export function useReminderForm(records: ReminderRecords, onCompleted: () => void): ReminderForm {
  const applyChoices = useApplyReminderChoices();
  const [edits, setEdits] = useState<Partial<ReminderChoices>>({});
  const [isSavedWithProblem, setIsSavedWithProblem] = useState(false);
  const storedChoices = getReminderChoices(records);
  const choices = { ...storedChoices, ...edits };
  const isValid = reminderChoicesSchema.safeParse(choices).success;

  const save = useAction(async () => {
    if (!isValid) return;
    const status = await applyChoices(choices);
    setEdits({});
    if (choices.enabled && findReminderProblem(status, true)) setIsSavedWithProblem(true);
    else onCompleted();
  });

  return {
    choices,
    editChoices(changes) {
      setEdits((previous) => ({ ...previous, enabled: true, ...changes }));
      setIsSavedWithProblem(false);
    },
    isValid,
    isDirty: !areSameChoices(choices, storedChoices),
    areWeekdaysEdited: edits.weekdays !== undefined,
    isSavedWithProblem,
    save,
  };
}
