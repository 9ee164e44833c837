import { getSeatedAlternativeId } from '@/lib/catalog/exercises';
import type { Category, Exercise } from '@/lib/catalog/types';

import { BODY_REGIONS, type BodyRegion } from './body-regions';
import type { SessionTitleKey } from './session-title';

/** The subject of a session: its title, and the exercises that make up its main part. */
export type Focus = {
  titleKey: SessionTitleKey;
  /** The position that the session may use besides the chair. */
  position: Exercise['position'];
  includes: (exercise: Exercise) => boolean;
  /** The regions that the opening exercise should prepare. */
  warmUpRegions: BodyRegion[];
};

const MIN_FOCUS_EXERCISE_COUNT = 2;
const MIN_FOCUS_COUNT = 4;
/** With fewer floor exercises, a second mat session in the cycle would repeat the first. */
const MIN_FLOOR_COUNT_FOR_TWO_MAT_SESSIONS = 3;

function matchCategories(...categories: Category[]): Focus['includes'] {
  return (exercise) => categories.includes(exercise.category);
}

function matchRegions(...regions: BodyRegion[]): Focus['includes'] {
  return (exercise) => regions.includes(BODY_REGIONS[exercise.id]);
}

const MAT_FOCUS: Focus = {
  titleKey: 'onTheMat',
  position: 'floor',
  warmUpRegions: [],
  includes: (exercise) => exercise.position === 'floor',
};

const BREATHING_FOCUS: Focus = {
  titleKey: 'breatheAndUnwind',
  position: 'seated',
  warmUpRegions: ['head', 'shoulders'],
  includes: matchCategories('breathing'),
};

/** Ordered so that lighter and heavier sessions alternate, starting with the lightest. */
const FOCUS_ROTATION: Focus[] = [
  {
    titleKey: 'easyMobility',
    position: 'seated',
    warmUpRegions: ['shoulders'],
    includes: matchCategories('mobility', 'stretch'),
  },
  {
    titleKey: 'legsAndFeet',
    position: 'standing',
    warmUpRegions: ['hips', 'feet'],
    includes: matchRegions('hips', 'thighs', 'feet'),
  },
  {
    titleKey: 'upperBody',
    position: 'standing',
    warmUpRegions: ['shoulders', 'arms'],
    includes: matchRegions('shoulders', 'arms'),
  },
  MAT_FOCUS,
  {
    titleKey: 'steadyRhythm',
    position: 'standing',
    warmUpRegions: ['arms', 'hips'],
    includes: matchCategories('circulation'),
  },
  {
    titleKey: 'backAndPosture',
    position: 'seated',
    warmUpRegions: ['head', 'shoulders'],
    includes: matchRegions('trunk'),
  },
  {
    titleKey: 'gentleStrength',
    position: 'standing',
    warmUpRegions: ['shoulders', 'trunk'],
    includes: matchCategories('strength'),
  },
  BREATHING_FOCUS,
  {
    titleKey: 'steadyBalance',
    position: 'standing',
    warmUpRegions: ['feet', 'hips'],
    includes: matchCategories('balance'),
  },
  MAT_FOCUS,
];

/** Titles that are true of any pool, for pools that support too few of the specific ones. */
const GENERAL_FOCUSES: Focus[] = [
  { titleKey: 'calmAndSteady', position: 'seated', warmUpRegions: [], includes: () => true },
  { titleKey: 'gentleMix', position: 'standing', warmUpRegions: [], includes: () => true },
];

export function allowsPosition(focus: Focus, exercise: Exercise): boolean {
  return exercise.position === 'seated' || exercise.position === focus.position;
}

function isSupported(focus: Focus, pool: Exercise[]): boolean {
  const exercises = pool.filter(
    (exercise) => allowsPosition(focus, exercise) && focus.includes(exercise),
  );
  const distinctIds = new Set(exercises.map(getSeatedAlternativeId));
  const hasOpener = focus !== MAT_FOCUS || exercises.some((exercise) => exercise.intensity === 1);
  return distinctIds.size >= MIN_FOCUS_EXERCISE_COUNT && hasOpener;
}

/** The cycle of focuses that `pool` supports. No focus follows itself, also across the wrap. */
export function getFocusCycle(pool: Exercise[], preferredCategories: Category[]): Focus[] {
  const floorCount = pool.filter(MAT_FOCUS.includes).length;
  const rotation =
    floorCount >= MIN_FLOOR_COUNT_FOR_TWO_MAT_SESSIONS
      ? FOCUS_ROTATION
      : [...new Set(FOCUS_ROTATION)];
  const supported = rotation.filter((focus) => isSupported(focus, pool));
  const needsMoreFocuses = new Set(supported).size <= MIN_FOCUS_COUNT;
  const focuses = supported.filter(
    (focus) =>
      focus !== BREATHING_FOCUS || needsMoreFocuses || preferredCategories.includes('breathing'),
  );
  if (new Set(focuses).size < MIN_FOCUS_COUNT) focuses.push(...GENERAL_FOCUSES);
  return focuses.filter((focus, index) => focus !== focuses.at(index - 1));
}
