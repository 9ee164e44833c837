import { APPEARANCES } from '@/lib/figure/appearance';
import { createCycle } from '@/lib/figure/cycle';
import { IDENTITY_FRAME } from '@/lib/figure/geometry/projection';
import {
  clamp,
  dot,
  getLength,
  RADIANS_PER_DEGREE,
  subtract,
  type Vector,
} from '@/lib/figure/geometry/vector';
import { samplePose } from '@/lib/figure/rig/clip';
import { solveSkeleton, type Side, type Skeleton } from '@/lib/figure/rig/skeleton';
import { ANIMATION_IDS, type AnimationId, type AppearanceName } from '@/lib/figure/types';

const SAMPLE_COUNT = 100;

const GUIDED_CASES = ANIMATION_IDS.flatMap((exerciseId) =>
  [false, true].map((easier) => ({
    exerciseId,
    easier,
    isGuided: true,
    name: easier ? `${exerciseId} (easier)` : exerciseId,
  })),
);

/** Belly breathing is the one exercise whose pose differs without guides. */
export const ANIMATION_CASES = [
  ...GUIDED_CASES,
  {
    exerciseId: 'belly-breathing' as const,
    easier: false,
    isGuided: false,
    name: 'belly-breathing (unguided)',
  },
];

export function listPhases(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index / count);
}

/** World-space skeletons at evenly spaced phases of one cycle. */
export function sampleSkeletons(
  exerciseId: AnimationId,
  easier: boolean,
  appearance: AppearanceName = 'medium',
  isGuided = true,
): Skeleton[] {
  const { clip, animation } = createCycle(exerciseId, easier, isGuided);
  const { build } = APPEARANCES[appearance];
  return listPhases(SAMPLE_COUNT).map((phase) =>
    solveSkeleton(IDENTITY_FRAME, samplePose(clip, phase), animation.rig, build),
  );
}

export function listSides(skeletons: Skeleton[]): Side[] {
  return skeletons.flatMap(({ left, right }) => [left, right]);
}

export function getDistance(from: Vector, to: Vector): number {
  return getLength(subtract(to, from));
}

/** The angle in degrees between two unit vectors. */
export function getAngle(from: Vector, to: Vector): number {
  return Math.acos(clamp(dot(from, to), -1, 1)) / RADIANS_PER_DEGREE;
}

/** The angle in degrees of `direction`, measured from the axis `zero` toward the axis `toward`. */
export function getPlaneAngle(direction: Vector, zero: Vector, toward: Vector): number {
  return Math.atan2(dot(direction, toward), dot(direction, zero)) / RADIANS_PER_DEGREE;
}

export function getSpread(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}
