import { listSessionDates } from '@/db/plans';
import type { Reader } from '@/lib/database';
import type { LocalDate } from '@/lib/dates';

import { type DayChoices, readDayChoices } from './day-choices';

type TodayRecords = { choices: DayChoices; doneDates: LocalDate[] };

/** What Today needs besides the plan view. */
export async function loadTodayRecords(
  reader: Reader,
  weekStart: LocalDate,
): Promise<TodayRecords> {
  return {
    choices: await readDayChoices(reader),
    doneDates: await listSessionDates(reader, weekStart),
  };
}
