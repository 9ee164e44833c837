import { addHours } from 'date-fns/addHours';
import { z } from 'zod';

import type { Reader, Transaction } from '@/db/database';
import { type DeviceValue, readDeviceValue, writeDeviceValue } from '@/db/device-values';
import { findCurrentPlan } from '@/db/plans';
import { findSingleton, saveSingleton } from '@/db/records';
import { type LocalDate, sortWeekdays } from '@/lib/dates';
import { isPaused } from '@/lib/plan/schedule';
import type { ReminderSettings } from '@/lib/records';

export const DEFAULT_TIME = '10:00';

/** Milliseconds since the epoch. */
const SNOOZED_UNTIL_MS: DeviceValue<number | null> = { key: 'snoozedUntilMs', defaultValue: null };

export const reminderChoicesSchema = z
  .object({
    enabled: z.boolean(),
    weekdays: z.array(z.int().min(0).max(6)),
    time: z.iso.time({ precision: -1 }),
  })
  .refine(({ enabled, weekdays }) => !enabled || weekdays.length > 0);

export type ReminderChoices = z.infer<typeof reminderChoicesSchema>;

export type ReminderRecords = {
  /** Null until the user answers the offer or saves the Reminders screen, on any device. */
  settings: ReminderSettings | null;
  planWeekdays: number[];
  planCreatedOn: LocalDate;
  isPlanPaused: boolean;
  snoozedUntilMs: number | null;
};

/** Null without a plan, which includes a signed-out device. */
export async function loadReminderRecords(reader: Reader): Promise<ReminderRecords | null> {
  const plan = await findCurrentPlan(reader);
  if (!plan) return null;
  const answers = (await findSingleton(reader, 'questionnaire')) ?? plan.questionnaireSnapshot;
  return {
    settings: await findSingleton(reader, 'reminderSettings'),
    planWeekdays: sortWeekdays(answers.weekdays),
    planCreatedOn: plan.createdOn,
    isPlanPaused: isPaused(plan),
    snoozedUntilMs: await readDeviceValue(reader, SNOOZED_UNTIL_MS),
  };
}

function areSameWeekdays(first: number[], second: number[]): boolean {
  return sortWeekdays(first).join() === sortWeekdays(second).join();
}

export function areSameChoices(first: ReminderChoices, second: ReminderChoices): boolean {
  return (
    first.enabled === second.enabled &&
    first.time === second.time &&
    areSameWeekdays(first.weekdays, second.weekdays)
  );
}

/** While reminders are off, days that the user never changed follow the plan's. */
export function getReminderChoices({ settings, planWeekdays }: ReminderRecords): ReminderChoices {
  if (!settings) return { enabled: false, weekdays: planWeekdays, time: DEFAULT_TIME };
  const { enabled, weekdays, time } = settings;
  const followsPlan = !enabled && areSameWeekdays(weekdays, settings.planWeekdays ?? []);
  return { enabled, weekdays: followsPlan ? planWeekdays : sortWeekdays(weekdays), time };
}

/** True when the plan's days changed after the user chose other days for the reminders. */
export function havePlanDaysChanged({ settings, planWeekdays }: ReminderRecords): boolean {
  if (!settings?.enabled || !settings.planWeekdays) return false;
  return (
    !areSameWeekdays(settings.planWeekdays, planWeekdays) &&
    !areSameWeekdays(settings.weekdays, planWeekdays)
  );
}

export function shouldOfferReminders(records: ReminderRecords, today: LocalDate): boolean {
  return records.settings === null && records.planCreatedOn === today && !records.isPlanPaused;
}

export function areRemindersActive({ settings, isPlanPaused }: ReminderRecords): boolean {
  return settings?.enabled === true && !isPlanPaused;
}

/** Also stores the plan's days, by which `havePlanDaysChanged` detects a later change. */
export async function saveReminderChoices(
  transaction: Transaction,
  changes: Partial<ReminderChoices>,
): Promise<void> {
  const records = await loadReminderRecords(transaction);
  if (!records) throw new Error('saveReminderChoices requires a plan, and the database holds none');
  const choices = reminderChoicesSchema.parse({ ...getReminderChoices(records), ...changes });
  await saveSingleton(transaction, 'reminderSettings', {
    ...choices,
    weekdays: sortWeekdays(choices.weekdays),
    planWeekdays: records.planWeekdays,
  });
}

/** Returns the time of the snoozed reminder, or null if reminders are off or paused. */
export async function snoozeReminder(transaction: Transaction): Promise<Date | null> {
  const records = await loadReminderRecords(transaction);
  if (!records || !areRemindersActive(records)) return null;
  const snoozedUntil = addHours(transaction.getNow(), 1);
  await writeDeviceValue(transaction, SNOOZED_UNTIL_MS, snoozedUntil.getTime());
  return snoozedUntil;
}

export function clearSnooze(transaction: Transaction): Promise<void> {
  return writeDeviceValue(transaction, SNOOZED_UNTIL_MS, null);
}
