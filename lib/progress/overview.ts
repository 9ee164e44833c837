import { listPlanPauses, listWeekTotals, readWorkoutTotals, type WeekTotals } from '@/db/progress';
import type { Reader } from '@/lib/database';
import type { LocalDate } from '@/lib/dates';

import { type AchievementStatus, listAchievementStatuses } from './achievements';
import { roundToMinutes } from './minutes';
import { countStreakWeeks } from './streak';

export type ProgressOverview = {
  sessionCount: number;
  minutes: number;
  streakWeekCount: number;
  /** Empty before the first workout. */
  weeks: WeekTotals[];
  achievements: AchievementStatus[];
};

export async function loadProgressOverview(
  reader: Reader,
  today: LocalDate,
): Promise<ProgressOverview> {
  const [totals, weeks, plans] = await Promise.all([
    readWorkoutTotals(reader),
    listWeekTotals(reader),
    listPlanPauses(reader),
  ]);
  return {
    sessionCount: totals.sessionCount,
    minutes: roundToMinutes(totals.activeSec),
    streakWeekCount: countStreakWeeks(weeks, plans, today),
    weeks,
    achievements: await listAchievementStatuses(reader, { totals, weeks }),
  };
}
