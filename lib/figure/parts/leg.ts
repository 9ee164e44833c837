'worklet';

import type { Build } from '../appearance';
import { traceBone, traceHull, traceLoft } from '../geometry/outline';
import { projectEllipsoid, type Profile } from '../geometry/projection';
import {
  moveFrame,
  scale,
  subtract,
  transformPoint,
  type Frame,
  type Vector,
} from '../geometry/vector';
import type { SideSign } from '../rig/limbs';
import { BONE_LENGTHS } from '../rig/proportions';
import type { Side } from '../rig/skeleton';

export const GLUTE_RADIUS = 8.8;
const THIGH: Profile = [
  [0, 0, GLUTE_RADIUS],
  [11, 0.3, 9],
  [27, 0.4, 7.1],
  [36, 0.1, 5.9],
  [41, 0, 5.5],
];
const ANKLE: Profile = [
  [31, 0, 2.9],
  [39.5, 0, 2.6],
];
const SHIN: Profile = [
  [0, 0, 5.5],
  [5, -0.2, 5.1],
  [13, -1, 5.7],
  [22, -0.5, 4.4],
  [28, -0.15, 3.65],
];

export function getGluteCenter(pelvis: Frame, sign: SideSign, build: Build): Vector {
  return transformPoint(pelvis, (build.hipWidth - GLUTE_RADIUS * build.legGirth) * sign, 0.3, -2.2);
}

type LegPaths = Record<'ankle' | 'trousers' | 'lap', string>;

/** `showsLap` is for a thigh that points at the camera, whose lit top surface gives it depth. */
export function traceLeg(
  { sign, thigh, shin }: Side,
  pelvis: Frame,
  build: Build,
  showsLap: boolean,
): LegPaths {
  const girth = build.legGirth;
  // The drawn thigh starts at the glute instead of the hip joint, which keeps their outlines tangent.
  const glute = getGluteCenter(pelvis, sign, build);
  const drawnThigh = {
    origin: glute,
    x: thigh.x,
    y: thigh.y,
    z: scale(subtract(shin.origin, glute), 1 / BONE_LENGTHS.thigh),
  };
  const cuff = traceLoft([
    projectEllipsoid(shin, 0, -0.2 * girth, 27, 3.75 * girth, 3.75 * girth, 0),
    projectEllipsoid(shin, 0, 0, 33.5, 3.3 * girth, 3.3 * girth, 0),
  ]);
  const ankle = traceBone(shin, ANKLE, 1);
  const lowerLeg = traceBone(shin, SHIN, girth) + cuff.path;
  if (!showsLap)
    return { ankle, trousers: lowerLeg + traceBone(drawnThigh, THIGH, girth), lap: '' };

  const hipRadius = GLUTE_RADIUS * girth;
  const kneeRadius = 5.6 * girth;
  const hip = projectEllipsoid(
    moveFrame(thigh, glute),
    0,
    0,
    2,
    hipRadius,
    GLUTE_RADIUS,
    hipRadius,
  );
  const middle = projectEllipsoid(drawnThigh, 0, 0.3, 20, 8.2 * girth, 7.8 * girth, 8);
  const knee = projectEllipsoid(
    thigh,
    0,
    0,
    BONE_LENGTHS.thigh,
    kneeRadius,
    kneeRadius,
    kneeRadius,
  );
  const lapTop = [
    projectEllipsoid(drawnThigh, 0, 4.2 * girth, 5, 7.6 * girth, 4.4 * girth, 6),
    projectEllipsoid(drawnThigh, 0, 4.4 * girth, 20, 6.8 * girth, 3.6 * girth, 8),
    projectEllipsoid(thigh, 0, 2.6 * girth, BONE_LENGTHS.thigh, 4.6 * girth, 2.8 * girth, 4.4),
  ];
  return {
    ankle,
    trousers: lowerLeg + traceHull([hip, middle, knee], thigh.y, 12),
    lap: traceHull(lapTop, thigh.y, 12),
  };
}
