import { addLocalDays } from '@/lib/dates';
import type { PauseInterval, Plan } from '@/lib/records';

import { listCheckInResponses } from './check-in';
import { getNextSessionIndex, type SessionWorkout } from './history';

const VERY_HARD_EFFORT = 5;
const LONG_PAUSE_DAY_COUNT = 7;

export type ReductionReason = 'worse' | 'veryHard' | 'longPause';

/** An event that shortens the plan, from the first session that was still pending at the time. */
type Reduction = { reason: ReductionReason; fromSessionIndex: number };

export function isLongPause(interval: PauseInterval): interval is Required<PauseInterval> {
  const { startDate, endDate } = interval;
  return endDate !== undefined && endDate >= addLocalDays(startDate, LONG_PAUSE_DAY_COUNT);
}

/** A session causes at most one reduction, however many of its ratings and answers call for one. */
function listFeedbackReductions(history: SessionWorkout[]): Reduction[] {
  const reductionsByCause = new Map<number, Reduction>();
  for (const { effort, sessionIndex } of history) {
    if (effort !== VERY_HARD_EFFORT) continue;
    reductionsByCause.set(sessionIndex, { reason: 'veryHard', fromSessionIndex: sessionIndex + 1 });
  }
  for (const { answer, answeredAtMs, sessionIndex } of listCheckInResponses(history)) {
    if (answer !== 'worse' || reductionsByCause.has(sessionIndex)) continue;
    const completed = history.filter((workout) => workout.endedAtMs <= answeredAtMs);
    reductionsByCause.set(sessionIndex, {
      reason: 'worse',
      fromSessionIndex: getNextSessionIndex(completed),
    });
  }
  return [...reductionsByCause.values()];
}

export function listReductions(plan: Plan, history: SessionWorkout[]): Reduction[] {
  const pauseReductions = plan.pauseIntervals.filter(isLongPause).map(({ endDate }) => {
    // A device that has not synced the pause can still complete a session during it.
    const completed = history.filter((workout) => workout.localDate < endDate);
    return { reason: 'longPause' as const, fromSessionIndex: getNextSessionIndex(completed) };
  });
  return [...listFeedbackReductions(history), ...pauseReductions];
}
