import { CONDITION_RULES } from '@/lib/catalog/condition-rules';
import type { Category, Exercise } from '@/lib/catalog/types';
import type { Questionnaire } from '@/lib/records';

import { BODY_REGIONS } from './body-regions';
import { getEligibleExercises, getRuleConditions } from './eligibility';
import { allowsPosition, getFocusCycle, type Focus } from './focus';
import { getWeekNumber, hasHalvedRamp, SESSION_COUNT } from './ramp';

/** A session's exercises, most essential first. A shorter session uses a prefix of them. */
export type Selection = { focus: Focus; exercises: Exercise[] };

type Role = 'opener' | 'closer' | 'main' | 'complement';
type Candidate = {
  exercise: Exercise;
  useCount: number;
  useCountByRole: Record<Role, number>;
  lastSessionIndex: number;
};
type Assignment = { candidate: Candidate; role: Role };
type SessionContext = {
  sessionIndex: number;
  focus: Focus;
  maxStandingCount: number;
  preferredCategories: Category[];
};

const ROLES: Role[] = ['opener', 'closer', 'main', 'main', 'complement', 'main'];
const FLOOR_ROLES: Role[] = ['opener', 'closer', 'main', 'complement', 'main', 'complement'];
/** Only long sessions play the last role, so it does not count towards an exercise's use. */
const COUNTED_ROLE_COUNT = 5;

const FIRST_WEEK_WITH_INTENSITY_3 = { standardRamp: 3, halvedRamp: 5 };
const MAX_STANDING_COUNT = { ok: 3, short: 2, seated: 0 };

/** Role scores outweigh all others, which only rank the exercises that suit a role equally. */
const SCORES = {
  roleMatch: 1000,
  partialRoleMatch: 500,
  extraBreathing: -400,
  inPreviousSession: -8,
  perSameRegion: -5,
  perUse: -1,
  perUseInRole: -2,
  smallMovement: -5,
  extraSmallMovement: -30,
  warmUpRegion: 14,
  gentleComplement: 4,
  preferredCategory: 4,
  focusPosition: 4,
};

/** Face, fingers, wrists and toes: several in one session would not feel like exercise. */
function isSmallMovement({ id, category, jointsLoaded }: Exercise): boolean {
  return id === 'wrist-bends' || (category === 'mobility' && jointsLoaded.length === 0);
}

function scoreRole(exercise: Exercise, role: Role, focus: Focus): number {
  const isBreathing = exercise.category === 'breathing';
  const isGentle = exercise.intensity === 1;
  switch (role) {
    case 'opener': {
      const position = focus.position === 'floor' ? 'floor' : 'seated';
      if (isBreathing || exercise.position !== position) return -SCORES.roleMatch;
      if (!isGentle) return 0;
      return (
        (exercise.category === 'mobility' ? SCORES.roleMatch : SCORES.partialRoleMatch) +
        (focus.warmUpRegions.includes(BODY_REGIONS[exercise.id]) ? SCORES.warmUpRegion : 0)
      );
    }
    case 'closer':
      if (exercise.position !== 'seated') return -SCORES.roleMatch;
      if (isBreathing) return SCORES.roleMatch;
      return isGentle ? SCORES.partialRoleMatch : 0;
    case 'main':
      return focus.includes(exercise) ? SCORES.partialRoleMatch : 0;
    case 'complement':
      if (exercise.position !== 'seated') return 0;
      return SCORES.partialRoleMatch + (isGentle ? SCORES.gentleComplement : 0);
  }
}

/** Returns -Infinity for a candidate that cannot join `selected`. */
function scoreCandidate(
  { exercise, useCount, useCountByRole, lastSessionIndex }: Candidate,
  role: Role,
  selected: Exercise[],
  context: SessionContext,
): number {
  const isSmall = isSmallMovement(exercise);
  let score =
    scoreRole(exercise, role, context.focus) +
    useCount * SCORES.perUse +
    useCountByRole[role] * SCORES.perUseInRole +
    (isSmall ? SCORES.smallMovement : 0);
  let standingCount = exercise.position === 'standing' ? 1 : 0;

  for (const other of selected) {
    // Two items with the same seated alternative would be duplicates in low-energy mode.
    if ((other.seatedAltId ?? other.id) === (exercise.seatedAltId ?? exercise.id)) return -Infinity;
    if (other.intensity === 3 && exercise.intensity === 3) return -Infinity;
    if (other.position === 'standing') standingCount++;
    if (isSmall && isSmallMovement(other)) score += SCORES.extraSmallMovement;
    if (BODY_REGIONS[other.id] === BODY_REGIONS[exercise.id]) {
      score += exercise.category === 'breathing' ? SCORES.extraBreathing : SCORES.perSameRegion;
    }
  }
  if (standingCount > context.maxStandingCount) return -Infinity;

  if (lastSessionIndex === context.sessionIndex - 1) score += SCORES.inPreviousSession;
  if (context.preferredCategories.includes(exercise.category)) score += SCORES.preferredCategory;
  if (exercise.position === context.focus.position) score += SCORES.focusPosition;
  return score;
}

function assignRoles(candidates: Candidate[], context: SessionContext): Assignment[] {
  // Low-energy mode needs a different seated exercise for every item.
  const seatedCount = candidates.filter(({ exercise }) => exercise.position === 'seated').length;
  const roles = (context.focus.position === 'floor' ? FLOOR_ROLES : ROLES).slice(0, seatedCount);
  const assignments: Assignment[] = [];
  const selected: Exercise[] = [];

  for (const role of roles) {
    let bestCandidate: Candidate | undefined;
    let bestScore = -Infinity;
    for (const candidate of candidates) {
      const score = scoreCandidate(candidate, role, selected, context);
      if (score > bestScore) {
        bestCandidate = candidate;
        bestScore = score;
      }
    }
    if (!bestCandidate) break;
    assignments.push({ candidate: bestCandidate, role });
    selected.push(bestCandidate.exercise);
  }
  return assignments;
}

/** Selects the exercises of all 28 sessions. The result does not depend on their minutes. */
export function selectExercises(questionnaire: Questionnaire): Selection[] {
  const pool = getEligibleExercises(questionnaire);
  const preferredCategories = getRuleConditions(questionnaire).flatMap(
    (condition) => CONDITION_RULES[condition].preferCategories,
  );
  const focusCycle = getFocusCycle(
    pool.filter((exercise) => exercise.intensity < 3),
    preferredCategories,
  );
  const firstWeekWithIntensity3 =
    FIRST_WEEK_WITH_INTENSITY_3[hasHalvedRamp(questionnaire) ? 'halvedRamp' : 'standardRamp'];
  const maxStandingCount = MAX_STANDING_COUNT[questionnaire.standing];
  const candidates = pool.map((exercise) => ({
    exercise,
    useCount: 0,
    useCountByRole: { opener: 0, closer: 0, main: 0, complement: 0 },
    lastSessionIndex: -1,
  }));

  const focuses = Array.from({ length: SESSION_COUNT }, () => focusCycle).flat();
  return focuses.slice(0, SESSION_COUNT).map((focus, offset) => {
    const sessionIndex = offset + 1;
    const allowsIntensity3 = getWeekNumber(sessionIndex) >= firstWeekWithIntensity3;
    const assignments = assignRoles(
      candidates.filter(
        ({ exercise }) =>
          allowsPosition(focus, exercise) && (allowsIntensity3 || exercise.intensity < 3),
      ),
      { sessionIndex, focus, maxStandingCount, preferredCategories },
    );
    for (const { candidate, role } of assignments.slice(0, COUNTED_ROLE_COUNT)) {
      candidate.useCountByRole[role]++;
      candidate.useCount++;
      candidate.lastSessionIndex = sessionIndex;
    }
    return { focus, exercises: assignments.map(({ candidate }) => candidate.exercise) };
  });
}
