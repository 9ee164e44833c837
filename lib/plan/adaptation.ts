import type { Plan } from '@/lib/records';

import type { SessionWorkout } from './history';
import { MIN_SESSION_MINUTES, SESSIONS_PER_WEEK } from './ramp';
import { listReductions, type ReductionReason } from './reductions';

const HARD_EFFORT = 4;
const RECENT_SESSION_COUNT = 4;
const MIN_DEMANDING_SESSION_COUNT = 2;
const LONG_PAUSE_REDUCTION_MINUTES = 2;

export type ChangeReason = ReductionReason | 'heldAfterReduction' | 'heldAfterDemand' | 'accepted';

export type SessionAdaptation = {
  minutes: number;
  /** Set on the first session that a change affects. Undoing it restores `undoMinutes`. */
  change?: { reason: ChangeReason; undoMinutes: number };
  /** Set when low-energy mode is preselected for the session. */
  lowEnergyReason?: ReductionReason;
};

/** True when two of the four sessions before `sessionIndex` were hard, low-energy or ended early. */
export function followsDemandingSessions(history: SessionWorkout[], sessionIndex: number): boolean {
  const demandingIndexes = history
    .filter(({ effort = 0, lowEnergy, completedFully }) => {
      return effort >= HARD_EFFORT || lowEnergy || !completedFully;
    })
    .map((workout) => workout.sessionIndex)
    .filter((index) => index < sessionIndex && index >= sessionIndex - RECENT_SESSION_COUNT);
  return new Set(demandingIndexes).size >= MIN_DEMANDING_SESSION_COUNT;
}

/** With `fixedDuration` the generated value is 10, so feedback returns the plan to 10 minutes. */
function reduceMinutes(minutes: number, reason: ReductionReason, generatedMinutes: number): number {
  const reduced =
    reason === 'longPause'
      ? minutes - LONG_PAUSE_REDUCTION_MINUTES
      : Math.min(minutes - 1, generatedMinutes);
  return Math.max(MIN_SESSION_MINUTES, reduced);
}

/** A skipped step is never caught up: a step adds only the difference between generated values. */
function takeWeeklyStep(minutes: number, stepMinutes: number, generatedMinutes: number): number {
  return Math.max(minutes, Math.min(minutes + stepMinutes, generatedMinutes));
}

/**
 * The minutes of each of the plan's sessions, in order. It reads only synced fields and no clock,
 * so every device computes the same result. With no feedback it returns the generated minutes.
 */
export function adaptPlan(plan: Plan, history: SessionWorkout[]): SessionAdaptation[] {
  const allReductions = listReductions(plan, history);
  let minutes = MIN_SESSION_MINUTES;
  let previousGeneratedMinutes = MIN_SESSION_MINUTES;
  let skipsNextStep = false;

  return plan.sessions.map(({ index, estMinutes: generatedMinutes }) => {
    const stepMinutes = generatedMinutes - previousGeneratedMinutes;
    // The generated value only falls where edited answers selected a shorter ramp.
    const heldMinutes = stepMinutes < 0 ? Math.min(minutes, generatedMinutes) : minutes;
    const steppedMinutes = takeWeeklyStep(heldMinutes, stepMinutes, generatedMinutes);
    const reductions = allReductions.filter((reduction) => reduction.fromSessionIndex === index);
    const lowEnergyReason = reductions.at(-1)?.reason;
    const override = plan.durationOverrides.findLast((entry) => entry.fromSessionIndex === index);
    const isIncrease = override !== undefined && override.minutes > steppedMinutes;

    let reason: ChangeReason | undefined;
    // An accepted offer yields to feedback that was synced or edited after it.
    if (override && !(isIncrease && reductions.length > 0)) {
      minutes = override.minutes;
      if (isIncrease) reason = 'accepted';
    } else {
      reason = lowEnergyReason;
      if (skipsNextStep) reason ??= 'heldAfterReduction';
      if (stepMinutes > 0 && followsDemandingSessions(history, index)) reason ??= 'heldAfterDemand';
      minutes = reductions.reduce(
        (current, reduction) => reduceMinutes(current, reduction.reason, generatedMinutes),
        reason ? heldMinutes : steppedMinutes,
      );
      skipsNextStep ||= reductions.some((reduction) => reduction.reason !== 'longPause');
    }
    const isFirstOfWeek = index % SESSIONS_PER_WEEK === 1;
    if (isFirstOfWeek) skipsNextStep = false;
    previousGeneratedMinutes = generatedMinutes;

    const change =
      reason && minutes !== steppedMinutes ? { reason, undoMinutes: steppedMinutes } : undefined;
    return { minutes, change, lowEnergyReason };
  });
}
