import { getAnimation } from '@/lib/figure/animations';
import { APPEARANCES, type Build } from '@/lib/figure/appearance';
import { BACKREST, getChairFrame, SEAT } from '@/lib/figure/drawing/props';
import { IDENTITY_FRAME } from '@/lib/figure/geometry/projection';
import {
  dot,
  RADIANS_PER_DEGREE,
  subtract,
  transformPoint,
  type Frame,
  type Vector,
} from '@/lib/figure/geometry/vector';
import {
  ANKLE_HEIGHT,
  BALL_OFFSET,
  FOOT_PIVOT_DROP,
  HEEL_OFFSET,
} from '@/lib/figure/rig/proportions';
import type { Side, Skeleton } from '@/lib/figure/rig/skeleton';
import { APPEARANCE_NAMES } from '@/lib/figure/types';

import { ANIMATION_CASES, getDistance, listSides, sampleSkeletons } from './animation-cases';

const ONE_MILLIMETRE = 0.1;
/** How far flesh may compress against a seat or a mat, in centimetres. */
const SOFT_TISSUE = 2.5;
const SLIDING_FEET = [
  'lying-heel-slides',
  'lying-heel-slides (easier)',
  'side-leg-raises (easier)',
];

type Sphere = { name: string; center: Vector; radius: number };

/** Spheres inside the drawn body, which no prop and no floor may enter. */
function listSolids(skeleton: Skeleton, build: Build): Sphere[] {
  const createSphere = (name: string, frame: Frame, point: Vector, radius: number) => ({
    name,
    center: transformPoint(frame, ...point),
    radius,
  });
  return [
    createSphere('head', skeleton.head, [0, 2.7, 0], 10),
    createSphere('upper back', skeleton.chest, [0, 0, 0], 9.9 - SOFT_TISSUE),
    createSphere('ribs', skeleton.ribs, [0, 0, 0], 9.3 - SOFT_TISSUE),
    ...listSides([skeleton]).flatMap((side) => [
      createSphere('hip', side.thigh, [0, 0, 0], 8.8 * build.legGirth - SOFT_TISSUE),
      createSphere('thigh', side.thigh, [0, 0, 20], 8 * build.legGirth - SOFT_TISSUE),
      createSphere('knee', side.shin, [0, 0, 0], 5),
      createSphere('calf', side.shin, [0, -1, 13], 5.7 * build.legGirth - SOFT_TISSUE),
      createSphere('heel', side.foot, [0, -FOOT_PIVOT_DROP, HEEL_OFFSET], 1.9),
      createSphere('ball of the foot', side.toes, [0, 0, 0], 1.9),
      createSphere('toes', side.toes, [0, 0, 5], 1.9),
      createSphere('shoulder', side.upperArm, [0, 0, 0], 4.9 - SOFT_TISSUE),
      createSphere('elbow', side.forearm, [0, 0, 0], 2.8),
      createSphere('wrist', side.hand, [0, 0, 0], 2),
      createSphere('knuckles', side.hand, [0, 0, 9], 1),
    ]),
  ];
}

function toLocal(frame: Frame, point: Vector): Vector {
  const offset = subtract(point, frame.origin);
  return [dot(offset, frame.x), dot(offset, frame.y), dot(offset, frame.z)];
}

function getDistanceToBox(point: Vector, min: Vector, max: Vector) {
  return Math.hypot(
    ...point.map((value, axis) => Math.max(min[axis] - value, 0, value - max[axis])),
  );
}

function getDistanceToSeat(point: Vector) {
  return getDistanceToBox(
    point,
    [-SEAT.halfWidth, SEAT.height - 3, SEAT.backZ],
    [SEAT.halfWidth, SEAT.height, SEAT.frontZ],
  );
}

function getDistanceToBackrest(point: Vector) {
  const { halfWidth, bottomY, topY, bottomZ, topZ } = BACKREST;
  return getDistanceToBox(point, [-halfWidth, bottomY, topZ], [halfWidth, topY + 2, bottomZ]);
}

function isPlanted({ pose }: Side) {
  const isSwinging = [pose.hipFlexion, pose.hipAbduction, pose.kneeExtension, pose.footPitch].some(
    (angle) => angle !== 0,
  );
  return pose.ankle[1] === ANKLE_HEIGHT && !isSwinging;
}

/** Distance from the pivot that bears the weight to the spot on the floor where it belongs. */
function getPivotError({ pose, foot, sign }: Side) {
  const offset = pose.forefootLift > 0 ? HEEL_OFFSET : BALL_OFFSET;
  const yaw = pose.footYaw * RADIANS_PER_DEGREE;
  const expected: Vector = [
    (pose.ankle[0] + Math.sin(yaw) * offset) * sign,
    ANKLE_HEIGHT - FOOT_PIVOT_DROP,
    pose.ankle[2] + Math.cos(yaw) * offset,
  ];
  return getDistance(transformPoint(foot, 0, -FOOT_PIVOT_DROP, offset), expected);
}

describe.each(ANIMATION_CASES)('$name', ({ exerciseId, easier, isGuided, name }) => {
  const { props, rig } = getAnimation(exerciseId, easier, isGuided);
  const cycles = APPEARANCE_NAMES.map((appearance) =>
    sampleSkeletons(exerciseId, easier, appearance, isGuided),
  );
  const skeletons = cycles.flat();
  const solids = cycles.flatMap((cycle, index) =>
    cycle.flatMap((skeleton) => listSolids(skeleton, APPEARANCES[APPEARANCE_NAMES[index]].build)),
  );

  test('keeps planted feet within 1 mm of their targets', () => {
    const errors = listSides(skeletons).filter(isPlanted).map(getPivotError);

    expect(Math.max(0, ...errors)).toBeLessThan(ONE_MILLIMETRE);
  });

  test('slides a planted foot only where the exercise is a slide', () => {
    const slides = (['left', 'right'] as const).flatMap((sideName) =>
      cycles[0].map((skeleton, index) => {
        const [side, previous] = [skeleton[sideName], cycles[0].at(index - 1)![sideName]];
        return isPlanted(side) && isPlanted(previous)
          ? getDistance(side.pose.ankle, previous.pose.ankle)
          : 0;
      }),
    );

    expect(Math.max(...slides) > 0).toBe(SLIDING_FEET.includes(name));
  });

  test('keeps supporting hands within 1 mm of their targets', () => {
    const supportingSides = skeletons.flatMap(({ left, right }) => [
      ...(rig.leftHand === 'world' ? [left] : []),
      ...(rig.rightHand === 'world' ? [right] : []),
    ]);
    const errors = supportingSides.map(({ hand, sign, pose: { wrist } }) => {
      const [x, y, z] = [wrist[0] * sign, wrist[1], wrist[2]];
      return getDistance(
        hand.origin,
        rig.sideLyingHeight ? [y, rig.sideLyingHeight - x, z] : [x, y, z],
      );
    });

    expect(Math.max(0, ...errors)).toBeLessThan(ONE_MILLIMETRE);
  });

  test('passes through neither the floor nor a prop', () => {
    const { chair, wallZ } = props;
    const chairFrame = chair && getChairFrame(IDENTITY_FRAME, chair);
    const obstacles: Record<string, (point: Vector) => number> = {
      floor: (point) => point[1],
      wall: (point) => (wallZ === undefined ? Infinity : (wallZ - point[2]) * Math.sign(wallZ)),
      seat: (point) => (chairFrame ? getDistanceToSeat(toLocal(chairFrame, point)) : Infinity),
      backrest: (point) =>
        chairFrame ? getDistanceToBackrest(toLocal(chairFrame, point)) : Infinity,
    };

    const collisions = Object.entries(obstacles).flatMap(([obstacle, getClearance]) =>
      solids
        .filter(({ center, radius }) => getClearance(center) < radius)
        .map((solid) => `${solid.name} in ${obstacle}`),
    );

    expect([...new Set(collisions)]).toEqual([]);
  });
});

test.each(['standing-heel-raises', 'side-steps', 'side-leg-raises', 'tandem-stand'] as const)(
  '%s keeps the left palm on top of the backrest',
  (exerciseId) => {
    const chair = getChairFrame(IDENTITY_FRAME, getAnimation(exerciseId, false).props.chair!);

    const gaps = sampleSkeletons(exerciseId, false).map(({ left }) =>
      getDistanceToBackrest(toLocal(chair, transformPoint(left.hand, 0, -1.3, 7))),
    );

    expect(Math.max(...gaps)).toBeLessThan(1);
  },
);
