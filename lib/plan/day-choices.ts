import { type DeviceValue, readDeviceValue, writeDeviceValue } from '@/db/device-values';
import type { Joint } from '@/lib/catalog/types';
import type { Reader, Transaction } from '@/lib/database';
import type { LocalDate } from '@/lib/dates';

/** Choices made on Today that stay on this device. */
export type DayChoices = {
  soreJoints?: { date: LocalDate; joints: Joint[] };
  /** Replaces the preselection of low-energy mode for one session, until `lastDate` has passed. */
  lowEnergy?: { plannedSessionId: string; lastDate: LocalDate; isEnabled: boolean };
  /** The id of the card of each kind that was dismissed last. */
  dismissedCardIds?: Record<string, string>;
};

const DAY_CHOICES: DeviceValue<DayChoices> = { key: 'dayChoices', defaultValue: {} };

export function readDayChoices(reader: Reader): Promise<DayChoices> {
  return readDeviceValue(reader, DAY_CHOICES);
}

export async function updateDayChoices(
  transaction: Transaction,
  changes: DayChoices,
): Promise<void> {
  const choices = await readDayChoices(transaction);
  await writeDeviceValue(transaction, DAY_CHOICES, { ...choices, ...changes });
}

export function getSoreJoints({ soreJoints }: DayChoices, today: LocalDate): Joint[] {
  return soreJoints?.date === today ? soreJoints.joints : [];
}
