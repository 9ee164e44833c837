'worklet';

import { traceHull } from '../geometry/outline';
import { continueHalfEllipse, formatPoint, traceSpline } from '../geometry/path';
import { projectEllipsoid, projectPoint, projectSphere, type Circle } from '../geometry/projection';
import { clamp, RADIANS_PER_DEGREE } from '../geometry/vector';
import type { Side } from '../rig/skeleton';
import { traceDigits, type Digit, type DigitPaths } from './digits';

/** From the index finger. `across` points toward the thumb; `fan` is the spread in degrees. */
const FINGERS = [
  { across: 2.55, knuckle: 8.7, length: 8, fan: 17, radius: 0.88 },
  { across: 0.85, knuckle: 9.1, length: 8.7, fan: 3, radius: 0.9 },
  { across: -0.85, knuckle: 8.8, length: 8.1, fan: -12, radius: 0.86 },
  { across: -2.5, knuckle: 8, length: 6.5, fan: -29, radius: 0.78 },
];
/** Share of the finger's length, total bend at full curl, and girth at the far end of each bone. */
const PHALANGES = [
  { share: 0.47, bend: 62, girth: 0.98 },
  { share: 0.3, bend: 152, girth: 0.88 },
  { share: 0.23, bend: 200, girth: 0.78 },
];

function projectFinger({ hand, sign, pose }: Side, index: number): Digit {
  const { across, knuckle, length, fan, radius } = FINGERS[index]!;
  const fanSlope = -sign * Math.sin(fan * (pose.fingerSpread - 0.04) * RADIANS_PER_DEGREE);
  // A relaxed hand curls more toward the little finger.
  const curl = pose.fingerCurl * (1 + (1 - pose.fingerCurl) * (index - 1) * 0.14);
  let x = -sign * across;
  let y = 0;
  let z = knuckle;
  const joints: Circle[] = [projectSphere(hand, x, y, z - 0.6, radius * 1.12)];
  for (let bone = 0; bone < PHALANGES.length; bone++) {
    const { share, bend, girth } = PHALANGES[bone]!;
    const angle = bend * curl * RADIANS_PER_DEGREE;
    x += fanSlope * length * share;
    y -= Math.sin(angle) * length * share;
    z += Math.cos(angle) * length * share;
    joints.push(projectSphere(hand, x, y, z, radius * girth));
  }
  return { joints, depth: -sign * across * hand.x[2] };
}

function projectThumb({ hand, sign, pose }: Side): Digit {
  const { fingerCurl: curl, fingerSpread: spread } = pose;
  const side = -sign;
  const tipX = (4.7 + 4.6 * spread - 1.2 * curl) * side;
  const tipY = -0.9 - 4.4 * curl;
  return {
    joints: [
      projectSphere(hand, 1.5 * side, -0.5, 2, 1.6),
      projectSphere(hand, (3.7 + 0.9 * spread) * side, -0.8 - 1.4 * curl, 4.6 - 0.5 * spread, 1.12),
      projectSphere(
        hand,
        (4.5 + 2.4 * spread) * side,
        -0.9 - 3.1 * curl,
        7.2 - 1.3 * spread - 0.8 * curl,
        0.98,
      ),
      projectSphere(hand, tipX, tipY, 9.3 - 2.5 * spread - 1.4 * curl, 0.82),
    ],
    depth: tipX * hand.x[2] + tipY * hand.y[2],
  };
}

function projectDigits(side: Side): Digit[] {
  return [
    projectThumb(side),
    projectFinger(side, 0),
    projectFinger(side, 1),
    projectFinger(side, 2),
    projectFinger(side, 3),
  ];
}

function tracePalm({ hand, sign }: Side, directionCount: number): string {
  const masses = [
    projectEllipsoid(hand, 0, 0, -0.4, 2.3, 2, 1.2),
    projectEllipsoid(hand, -1.3 * sign, -0.5, 4.2, 2.8, 1.5, 2.6),
    projectEllipsoid(hand, 1.4 * sign, -0.3, 5.4, 2.2, 1.3, 3.2),
    projectEllipsoid(hand, -0.4 * sign, 0, 8, 3.2, 1.1, 1.7),
  ];
  return traceHull(masses, hand.z, directionCount);
}

type HandPaths = Record<'palm' | 'fingers', string>;

/** `fingers` holds centre lines, to be stroked. */
export function traceHand(side: Side): HandPaths {
  const digits = projectDigits(side);
  let fingers = '';
  for (let index = 0; index < digits.length; index++) fingers += traceSpline(digits[index]!.joints);
  return { palm: tracePalm(side, 8), fingers };
}

type DetailedHandPaths = DigitPaths & Record<'palm' | 'palmCreases' | 'fingertips', string>;

/** The pads of fingers that curl back toward the wrist, where they lie over their own outlines. */
function traceFingertips({ hand, pose }: Side, fingers: Digit[]): string {
  const size = clamp((pose.fingerCurl - 0.5) * 6, 0, 1);
  const length = Math.hypot(hand.z[0], hand.z[1]);
  const towardWristX = -hand.z[0] / length;
  const towardWristY = -hand.z[1] / length;
  let path = '';
  for (let index = 0; size > 0 && index < fingers.length; index++) {
    const tip = fingers[index]!.joints[PHALANGES.length]!;
    const radius = tip.radius * 1.1 * size;
    const sideX = towardWristY * radius;
    const sideY = -towardWristX * radius;
    path +=
      'M' +
      formatPoint(tip.x + sideX, tip.y + sideY) +
      continueHalfEllipse(tip, sideX, sideY, towardWristX * radius, towardWristY * radius);
  }
  return path;
}

/** For close-ups: tapered, outlined fingers in depth order. */
export function traceDetailedHand(side: Side): DetailedHandPaths {
  const { hand, sign } = side;
  const isPalmVisible = hand.y[2] < -0.35;
  const palmCreases = isPalmVisible
    ? traceSpline([
        projectPoint(hand, -2.4 * sign, -1, 5.9),
        projectPoint(hand, 0, -1, 4.8),
        projectPoint(hand, -0.1 * sign, -1, 1.8),
      ]) +
      traceSpline([
        projectPoint(hand, -1.2 * sign, -1, 7.3),
        projectPoint(hand, 0.6 * sign, -1, 6.2),
        projectPoint(hand, 2.6 * sign, -1, 6.1),
      ])
    : '';
  const digits = projectDigits(side);
  const fingertips = isPalmVisible ? traceFingertips(side, digits.slice(1)) : '';
  return { ...traceDigits(digits), palm: tracePalm(side, 16), palmCreases, fingertips };
}
