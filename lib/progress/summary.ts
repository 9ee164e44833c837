import {
  listPlanPauses,
  listWeekTotals,
  listWorkoutsBetween,
  readWorkoutTotals,
} from '@/db/progress';
import { findSingleton } from '@/db/records';
import type { Reader } from '@/lib/database';
import type { LocalDate } from '@/lib/dates';
import type { CheckIn, Questionnaire, Workout } from '@/lib/records';

import { roundToMinutes } from './minutes';
import { getPausedWeekIndexes } from './streak';
import { getFirstShownWeekIndex, getWeekIndex, getWeekStartDate } from './weeks';

export const SUMMARY_WEEK_COUNTS = [4, 8, 12] as const;

export type SummaryOptions = {
  weekCount: (typeof SUMMARY_WEEK_COUNTS)[number];
  includesNotes: boolean;
  includesConditions: boolean;
};

export type PeriodFigures = {
  sessionCount: number;
  minutes: number;
  lowEnergyMinutes: number;
  lowEnergyDayCount: number;
  /** Null when no workout is rated. */
  meanEffort: number | null;
  checkInCounts: Record<CheckIn['answer'], number>;
};

export type SummaryWeek = PeriodFigures & { startDate: LocalDate; isPaused: boolean };

export type Summary = {
  firstDate: LocalDate;
  lastDate: LocalDate;
  period: PeriodFigures;
  weeks: SummaryWeek[];
  allTime: { sessionCount: number; minutes: number };
  /** Newest first. Null unless the options include them. */
  notes: { localDate: LocalDate; text: string }[] | null;
  conditions: Pick<Questionnaire, 'conditions' | 'otherCondition'> | null;
};

function sumMinutes(workouts: Workout[]): number {
  return roundToMinutes(workouts.reduce((total, workout) => total + workout.activeSec, 0));
}

/** One answer is stored on every workout that it follows. Keeps it on the latest of them. */
function deduplicateCheckIns(workouts: Workout[]): Workout[] {
  const workoutIdsByTime = new Map(
    workouts.flatMap(({ id, checkIns = [] }) => checkIns.map(({ answeredAt }) => [answeredAt, id])),
  );
  return workouts.map((workout) => ({
    ...workout,
    checkIns: workout.checkIns?.filter(
      ({ answeredAt }) => workoutIdsByTime.get(answeredAt) === workout.id,
    ),
  }));
}

function computeFigures(workouts: Workout[]): PeriodFigures {
  const lowEnergyWorkouts = workouts.filter((workout) => workout.lowEnergy);
  const efforts = workouts.flatMap((workout) => workout.effort ?? []);
  const checkInCounts = { better: 0, same: 0, worse: 0 };
  for (const { answer } of workouts.flatMap((workout) => workout.checkIns ?? [])) {
    checkInCounts[answer] += 1;
  }
  return {
    sessionCount: new Set(workouts.flatMap((workout) => workout.plannedSessionId ?? [])).size,
    minutes: sumMinutes(workouts),
    lowEnergyMinutes: sumMinutes(lowEnergyWorkouts),
    lowEnergyDayCount: new Set(lowEnergyWorkouts.map((workout) => workout.localDate)).size,
    meanEffort: efforts.length > 0 ? efforts.reduce((a, b) => a + b) / efforts.length : null,
    checkInCounts,
  };
}

export async function loadSummary(
  reader: Reader,
  today: LocalDate,
  { weekCount, includesNotes, includesConditions }: SummaryOptions,
): Promise<Summary> {
  const firstIndex = getFirstShownWeekIndex(await listWeekTotals(reader), today, weekCount);
  const firstDate = getWeekStartDate(firstIndex);
  const workouts = deduplicateCheckIns(await listWorkoutsBetween(reader, firstDate, today));
  const pausedIndexes = getPausedWeekIndexes(await listPlanPauses(reader), today);
  const totals = await readWorkoutTotals(reader);

  const weeks = Array.from({ length: getWeekIndex(today) - firstIndex + 1 }, (_, offset) => {
    const weekIndex = firstIndex + offset;
    return {
      ...computeFigures(workouts.filter(({ localDate }) => getWeekIndex(localDate) === weekIndex)),
      startDate: getWeekStartDate(weekIndex),
      isPaused: pausedIndexes.has(weekIndex),
    };
  });
  const notes = workouts.flatMap(({ localDate, note }) => (note ? { localDate, text: note } : []));
  return {
    firstDate,
    lastDate: today,
    period: computeFigures(workouts),
    weeks,
    allTime: { sessionCount: totals.sessionCount, minutes: roundToMinutes(totals.activeSec) },
    notes: includesNotes ? notes.reverse() : null,
    conditions: includesConditions ? await findSingleton(reader, 'questionnaire') : null,
  };
}
