import type { Questionnaire } from '@/lib/records';

export const SESSION_COUNT = 28;
export const SESSIONS_PER_WEEK = 4;
export const MIN_SESSION_MINUTES = 10;
export const MAX_SESSION_MINUTES = 17;

const STANDARD_WEEKLY_MINUTES = [10, 11, 12, 14, 15, 16, 17];
const HALVED_WEEKLY_MINUTES = [10, 11, 11, 12, 12, 13, 13];
const MAX_ENERGY_FOR_HALVED_RAMP = 2;

type RampAnswers = Pick<Questionnaire, 'energy' | 'fixedDuration'>;

/** Sessions and weeks both start at 1. */
export function getWeekNumber(sessionIndex: number): number {
  return Math.ceil(sessionIndex / SESSIONS_PER_WEEK);
}

export function hasHalvedRamp({ energy }: Pick<Questionnaire, 'energy'>): boolean {
  return energy <= MAX_ENERGY_FOR_HALVED_RAMP;
}

export function getRampMinutes(answers: RampAnswers, sessionIndex: number): number {
  if (answers.fixedDuration) return MIN_SESSION_MINUTES;
  const weeklyMinutes = hasHalvedRamp(answers) ? HALVED_WEEKLY_MINUTES : STANDARD_WEEKLY_MINUTES;
  const minutes = weeklyMinutes[getWeekNumber(sessionIndex) - 1];
  if (minutes === undefined) {
    throw new RangeError(`sessionIndex ${sessionIndex} is outside 1 to ${SESSION_COUNT}`);
  }
  return minutes;
}
