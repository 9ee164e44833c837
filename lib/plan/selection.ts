import { CONDITION_RULES } from '@/lib/catalog/condition-rules';
import { getSeatedAlternativeId, isBreathing } from '@/lib/catalog/exercises';
import type { Category, Exercise, ExerciseId } from '@/lib/catalog/types';

import { BODY_REGIONS, type BodyRegion } from './body-regions';
import {
  getEligibleExercises,
  getRuleConditions,
  MAX_STANDING_COUNT,
  type PlanAnswers,
} from './eligibility';
import { allowsPosition, getFocusCycle, type Focus } from './focus';
import { getWeekNumber, hasHalvedRamp, SESSION_COUNT } from './ramp';

/** A session's exercises, most essential first. A shorter session uses a prefix of them. */
export type Selection = { focus: Focus; exercises: Exercise[] };

type Role = 'opener' | 'closer' | 'main' | 'complement';
type Candidate = {
  exercise: Exercise;
  region: BodyRegion;
  seatedId: ExerciseId;
  isSmall: boolean;
  baseScore: number;
  useCount: number;
  useCountByRole: Record<Role, number>;
  lastSessionIndex: number;
};
type Assignment = { candidate: Candidate; role: Role };
type SessionContext = {
  sessionIndex: number;
  focus: Focus;
  maxStandingCount: number;
  /** Only long sessions play the later roles, so these do not count towards an exercise's use. */
  countedRoleCount: number;
};

const ROLES: Role[] = ['opener', 'closer', 'main', 'main', 'complement', 'main'];
const FLOOR_ROLES: Role[] = ['opener', 'closer', 'main', 'complement', 'main', 'complement'];
/** Enough items of at most 60 s to fill the longest session. */
const REQUIRED_ROLE_COUNT = 5;

const FIRST_WEEK_WITH_INTENSITY_3 = { standardRamp: 3, halvedRamp: 5 };

/** Role scores outweigh all others, which only rank the exercises that suit a role equally. */
const SCORES = {
  roleMatch: 1000,
  partialRoleMatch: 500,
  extraBreathing: -400,
  repeatsPreviousSession: -100,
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

function createCandidate(exercise: Exercise, preferredCategories: Category[]): Candidate {
  const isSmall = isSmallMovement(exercise);
  const isPreferred = preferredCategories.includes(exercise.category);
  return {
    exercise,
    region: BODY_REGIONS[exercise.id],
    seatedId: getSeatedAlternativeId(exercise),
    isSmall,
    baseScore: (isSmall ? SCORES.smallMovement : 0) + (isPreferred ? SCORES.preferredCategory : 0),
    useCount: 0,
    useCountByRole: { opener: 0, closer: 0, main: 0, complement: 0 },
    lastSessionIndex: -1,
  };
}

function scoreRole({ exercise, region }: Candidate, role: Role, focus: Focus): number {
  const isGentle = exercise.intensity === 1;
  switch (role) {
    case 'opener': {
      const position = focus.position === 'floor' ? 'floor' : 'seated';
      if (isBreathing(exercise) || exercise.position !== position) return -SCORES.roleMatch;
      if (!isGentle) return 0;
      return (
        (exercise.category === 'mobility' ? SCORES.roleMatch : SCORES.partialRoleMatch) +
        (focus.warmUpRegions.includes(region) ? SCORES.warmUpRegion : 0)
      );
    }
    case 'closer':
      if (exercise.position !== 'seated') return -SCORES.roleMatch;
      if (isBreathing(exercise)) return SCORES.roleMatch;
      return isGentle ? SCORES.partialRoleMatch : 0;
    case 'main':
      return focus.includes(exercise) ? SCORES.partialRoleMatch : 0;
    case 'complement':
      if (exercise.position !== 'seated') return 0;
      return SCORES.partialRoleMatch + (isGentle ? SCORES.gentleComplement : 0);
  }
}

function isInPreviousSession(candidate: Candidate, context: SessionContext): boolean {
  return candidate.lastSessionIndex === context.sessionIndex - 1;
}

/** The part of a candidate's score that holds for every role of the session. */
function scoreForSession(candidate: Candidate, context: SessionContext): number {
  return (
    candidate.baseScore +
    candidate.useCount * SCORES.perUse +
    (isInPreviousSession(candidate, context) ? SCORES.inPreviousSession : 0) +
    (candidate.exercise.position === context.focus.position ? SCORES.focusPosition : 0)
  );
}

/** What selecting `selected` adds to the score of `candidate`. -Infinity rules it out. */
function scorePair(candidate: Candidate, selected: Candidate): number {
  // Two items with the same seated alternative would be duplicates in low-energy mode.
  if (candidate.seatedId === selected.seatedId) return -Infinity;
  if (candidate.exercise.intensity === 3 && selected.exercise.intensity === 3) return -Infinity;
  const score = candidate.isSmall && selected.isSmall ? SCORES.extraSmallMovement : 0;
  if (candidate.region !== selected.region) return score;
  return score + (candidate.region === 'breath' ? SCORES.extraBreathing : SCORES.perSameRegion);
}

function assignRoles(candidates: Candidate[], context: SessionContext): Assignment[] {
  // Low-energy mode needs a different seated exercise for every item, and the next session
  // needs one that this session leaves unused.
  const seatedCount = candidates.filter(({ exercise }) => exercise.position === 'seated').length;
  const roleCount = Math.max(REQUIRED_ROLE_COUNT, seatedCount - 1);
  const roles = (context.focus.position === 'floor' ? FLOOR_ROLES : ROLES).slice(0, roleCount);
  const entries = candidates.map((candidate) => ({
    candidate,
    score: scoreForSession(candidate, context),
  }));
  const assignments: Assignment[] = [];
  let standingCount = 0;

  for (const role of roles) {
    const previous = assignments.at(-1)?.candidate;
    const canStand = standingCount < context.maxStandingCount;
    const needsNewExercise =
      assignments.length === context.countedRoleCount - 1 &&
      assignments.every(({ candidate }) => isInPreviousSession(candidate, context));
    let best: Candidate | undefined;
    let bestScore = -Infinity;
    for (const entry of entries) {
      const { candidate } = entry;
      if (previous) entry.score += scorePair(candidate, previous);
      if (needsNewExercise && isInPreviousSession(candidate, context)) {
        entry.score += SCORES.repeatsPreviousSession;
      }
      if (!canStand && candidate.exercise.position === 'standing') continue;
      const score =
        entry.score +
        scoreRole(candidate, role, context.focus) +
        candidate.useCountByRole[role] * SCORES.perUseInRole;
      if (score > bestScore) {
        best = candidate;
        bestScore = score;
      }
    }
    if (!best) break;
    assignments.push({ candidate: best, role });
    if (best.exercise.position === 'standing') standingCount++;
  }
  return assignments;
}

/** Selects the exercises of all 28 sessions. The result does not depend on their minutes. */
export function selectExercises(questionnaire: PlanAnswers): Selection[] {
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
  const countedRoleCount = Math.min(REQUIRED_ROLE_COUNT, pool.length - 1);
  const candidates = pool.map((exercise) => createCandidate(exercise, preferredCategories));

  const cycleCount = Math.ceil(SESSION_COUNT / focusCycle.length);
  const focuses = Array.from({ length: cycleCount }, () => focusCycle).flat();
  return focuses.slice(0, SESSION_COUNT).map((focus, offset) => {
    const sessionIndex = offset + 1;
    const allowsIntensity3 = getWeekNumber(sessionIndex) >= firstWeekWithIntensity3;
    const assignments = assignRoles(
      candidates.filter(
        ({ exercise }) =>
          allowsPosition(focus, exercise) && (allowsIntensity3 || exercise.intensity < 3),
      ),
      { sessionIndex, focus, maxStandingCount, countedRoleCount },
    );
    for (const { candidate, role } of assignments.slice(0, countedRoleCount)) {
      candidate.useCountByRole[role]++;
      candidate.useCount++;
      candidate.lastSessionIndex = sessionIndex;
    }
    return { focus, exercises: assignments.map(({ candidate }) => candidate.exercise) };
  });
}
