'worklet';

import { traceHull, traceLoft } from '../geometry/outline';
import { traceClosedSpline, traceSpline } from '../geometry/path';
import { projectEllipsoid, projectPoint, projectSphere } from '../geometry/projection';
import { projectOntoFloor, transformPoint, type Frame } from '../geometry/vector';
import type { Side } from '../rig/skeleton';
import { traceDigits, type Digit, type DigitPaths } from './digits';

/** From the big toe outward. `inward` and `start` place the base relative to the ball of the foot. */
const TOES = [
  { inward: 2.7, start: 0.6, length: 5.2, radius: 1.3 },
  { inward: 0.6, start: 1, length: 4.9, radius: 0.9 },
  { inward: -1, start: 0.6, length: 4.5, radius: 0.85 },
  { inward: -2.4, start: -0.1, length: 4.1, radius: 0.8 },
  { inward: -3.6, start: -1, length: 3.5, radius: 0.76 },
];

type ShoePaths = Record<'sole' | 'shoe', string>;

export function traceShoe({ foot, toes }: Side): ShoePaths {
  const ball = projectEllipsoid(toes, 0, 1.6, -0.5, 4.6, 2.3, 3.6);
  const ballSole = projectEllipsoid(toes, 0, -0.4, -0.5, 4.9, 1.6, 3.6);
  const upper = [
    projectEllipsoid(foot, 0, -3.9, -1.9, 3.7, 2, 3.9),
    projectEllipsoid(foot, 0, -0.4, 0.1, 3.4, 1.2, 4),
    ball,
  ];
  return {
    sole:
      traceHull([projectEllipsoid(foot, 0, -5.9, -1.9, 3.8, 1.6, 4), ballSole], foot.y, 8) +
      traceHull([ballSole, projectEllipsoid(toes, 0, -0.3, 3.6, 4.2, 1.6, 3.8)], toes.y, 8),
    shoe:
      traceHull(upper, foot.y, 12) +
      traceHull([ball, projectEllipsoid(toes, 0, 1.2, 3.4, 4, 1.8, 3.8)], toes.y, 8),
  };
}

type BareFootPaths = DigitPaths & Record<'skin' | 'ankleBone', string>;

export function traceBareFoot({ sign, shin, foot, toes, pose }: Side): BareFootPaths {
  const inward = -sign;
  const ballInner = projectEllipsoid(foot, 2.3 * inward, -5.7, 11.4, 2, 1.8, 2.4);
  const ballOuter = projectEllipsoid(foot, -2.8 * inward, -6.2, 9.8, 1.7, 1.3, 2.4);
  const heel = projectEllipsoid(foot, 0, -4.7, -2.2, 2.9, 2.8, 3.3);
  const instep = projectEllipsoid(foot, 0.3 * inward, -2.8, 2, 2.9, 2.9, 3.4);
  const ankle = traceLoft([
    projectEllipsoid(shin, 0, 0, 31, 2.9, 3, 0),
    projectEllipsoid(shin, 0, 0, 37, 2.5, 2.6, 0),
    projectEllipsoid(foot, 0, -1, 0.3, 2.9, 0, 3.5),
    projectEllipsoid(foot, 0, -4.2, 1.6, 3, 0, 6.9),
  ]);
  // A lifted toe also straightens and fans out a little.
  const lift = pose.toeLift / 45;
  const digits = TOES.map((toe): Digit => {
    const x = toe.inward * inward;
    const y = toe.radius - 2;
    const fan = (toe.inward - 0.6) * inward * 0.16 * lift;
    return {
      joints: [
        projectSphere(foot, x, y - 5, 10 + toe.start, toe.radius * 1.1),
        projectSphere(
          toes,
          x + fan * 0.5,
          y + 0.5,
          toe.start + toe.length * 0.55,
          toe.radius * 0.95,
        ),
        projectSphere(toes, x + fan, y + 0.9 * lift, toe.start + toe.length, toe.radius),
      ],
      depth: transformPoint(foot, x, 0, 0)[2],
    };
  });
  const nearSide = foot.x[2] > 0 ? 2.2 : -2.2;
  return {
    ...traceDigits(digits),
    skin: ankle.path + traceHull([heel, instep, ballInner, ballOuter], foot.y, 16),
    ankleBone: traceSpline([
      projectPoint(foot, nearSide, 0.8, -1.3),
      projectPoint(foot, nearSide, -1.2, -1.5),
      projectPoint(foot, nearSide, -1.3, 0.4),
    ]),
  };
}

/** The foot's outline on the floor of `world`. A lifted foot visibly leaves it. */
export function traceFootShadow({ foot }: Side, world: Frame): string {
  const floor = projectOntoFloor(foot, world);
  return traceClosedSpline([
    projectPoint(floor, -6, -7, -8),
    projectPoint(floor, -8, -7, 8),
    projectPoint(floor, -6, -7, 22),
    projectPoint(floor, 6, -7, 22),
    projectPoint(floor, 8, -7, 8),
    projectPoint(floor, 6, -7, -8),
  ]);
}
