import { scale, transformPoint } from '@/lib/figure/geometry/vector';
import { BONE_LENGTHS } from '@/lib/figure/rig/proportions';
import type { Side, Skeleton } from '@/lib/figure/rig/skeleton';
import { APPEARANCE_NAMES } from '@/lib/figure/types';

import {
  ANIMATION_CASES,
  getAngle,
  getDistance,
  getPlaneAngle,
  listSides,
  sampleSkeletons,
} from './animation-cases';

type JointLimit = {
  name: string;
  min: number;
  max: number;
  measure: (side: Side, skeleton: Skeleton) => number;
};

/** Degrees. The minimum flexion of the knee and the elbow means that neither ever locks. */
const JOINT_LIMITS: JointLimit[] = [
  {
    name: 'knee flexion',
    min: 4,
    max: 130,
    measure: ({ thigh, shin }) => getPlaneAngle(shin.z, thigh.z, scale(thigh.y, -1)),
  },
  {
    name: 'elbow flexion',
    min: 4,
    max: 145,
    measure: ({ upperArm, forearm }) => getPlaneAngle(forearm.z, upperArm.z, scale(upperArm.y, -1)),
  },
  {
    name: 'hip flexion',
    min: -15,
    max: 130,
    measure: ({ thigh }, { pelvis }) => getPlaneAngle(thigh.z, scale(pelvis.y, -1), pelvis.z),
  },
  {
    name: 'hip abduction',
    min: -15,
    max: 35,
    measure: ({ thigh, sign }, { pelvis }) => 90 - getAngle(thigh.z, scale(pelvis.x, sign)),
  },
  {
    name: 'ankle dorsiflexion',
    min: -62,
    max: 28,
    measure: ({ shin, foot }) => getAngle(shin.z, foot.z) - 90,
  },
  { name: 'toe extension', min: 0, max: 50, measure: ({ foot, toes }) => getAngle(foot.z, toes.z) },
  {
    name: 'wrist bend',
    min: 0,
    max: 90,
    measure: ({ forearm, hand }) => getAngle(forearm.z, hand.z),
  },
  {
    name: 'wrist deviation',
    min: -32,
    max: 32,
    measure: ({ forearm, hand }) => 90 - getAngle(forearm.z, hand.x),
  },
  {
    name: 'shoulder extension',
    min: -90,
    max: 55,
    measure: ({ upperArm }, { collar }) => getAngle(upperArm.z, collar.z) - 90,
  },
  {
    name: 'neck rotation',
    min: -50,
    max: 50,
    measure: (_, { collar, head }) => getPlaneAngle(head.z, collar.z, collar.x),
  },
  {
    name: 'neck bend',
    min: 0,
    max: 30,
    measure: (_, { collar, head }) => getAngle(collar.y, head.y),
  },
  {
    name: 'spine flexion',
    min: -28,
    max: 60,
    measure: (_, { pelvis, collar }) => getPlaneAngle(collar.y, pelvis.y, pelvis.z),
  },
  {
    name: 'spine rotation',
    min: 0,
    max: 35,
    measure: (_, { pelvis, collar }) => getAngle(pelvis.x, collar.x),
  },
];

/** Centimetres between two of 100 samples. */
const MAX_JOINT_STEP = 8;

function listBoneErrors({ pelvis, lowerBack, waist, ribs, chest, collar, left, right }: Skeleton) {
  const spine = [pelvis, lowerBack, waist, ribs, chest, collar];
  return [
    ...spine
      .slice(1)
      .map(
        (frame, index) =>
          getDistance(spine[index].origin, frame.origin) - BONE_LENGTHS.spineSegment,
      ),
    ...[left, right].flatMap((side) => [
      getDistance(side.thigh.origin, side.shin.origin) - BONE_LENGTHS.thigh,
      getDistance(side.shin.origin, side.foot.origin) - BONE_LENGTHS.shin,
      getDistance(side.upperArm.origin, side.forearm.origin) - BONE_LENGTHS.upperArm,
      getDistance(side.forearm.origin, side.hand.origin) - BONE_LENGTHS.forearm,
    ]),
  ].map(Math.abs);
}

function listExtremities(skeleton: Skeleton) {
  return listSides([skeleton]).flatMap(({ shin, toes, forearm, hand }) => [
    shin.origin,
    toes.origin,
    forearm.origin,
    transformPoint(hand, 4, 0, 8),
  ]);
}

describe.each(ANIMATION_CASES)('$name', ({ exerciseId, easier, isGuided }) => {
  const cycles = APPEARANCE_NAMES.map((appearance) =>
    sampleSkeletons(exerciseId, easier, appearance, isGuided),
  );
  const skeletons = cycles.flat();

  test('keeps every bone length constant', () => {
    expect(Math.max(...skeletons.flatMap(listBoneErrors))).toBeLessThan(1e-6);
  });

  test('keeps every joint within its anatomical limits', () => {
    const violations = JOINT_LIMITS.flatMap(({ name, min, max, measure }) => {
      const angles = skeletons.flatMap((skeleton) => [
        measure(skeleton.left, skeleton),
        measure(skeleton.right, skeleton),
      ]);
      const [lowest, highest] = [Math.min(...angles), Math.max(...angles)];
      return lowest >= min && highest <= max
        ? []
        : `${name}: ${lowest.toFixed(1)} to ${highest.toFixed(1)}`;
    });

    expect(violations).toEqual([]);
  });

  test('moves without a jump, also where the loop restarts', () => {
    const steps = cycles.flatMap((cycle) => {
      const samples = cycle.map(listExtremities);
      return samples.flatMap((joints, index) =>
        joints.map((joint, jointIndex) => getDistance(joint, samples.at(index - 1)![jointIndex])),
      );
    });

    expect(Math.max(...steps)).toBeLessThan(MAX_JOINT_STEP);
  });
});
