'worklet';

import type { Build } from '../appearance';
import { traceBone, traceLoft } from '../geometry/outline';
import { tracePolyline } from '../geometry/path';
import {
  interpolatePoint,
  projectEllipsoid,
  type Ellipse,
  type Point,
  type Profile,
} from '../geometry/projection';
import { addScaled, clamp, type Frame, type Vector } from '../geometry/vector';
import type { Side } from '../rig/skeleton';

const UPPER_ARM: Profile = [
  [8, 0, 4.1],
  [15, 0, 4.2],
  [23, 0, 3.5],
  [28, 0, 3.3],
];
const FOREARM: Profile = [
  [0, 0, 3.3],
  [6, 0, 3.8],
  [16, 0, 2.6],
  [24, 0, 2.05],
];
const FOREARM_SHADOW: Profile = [
  [0, 0, 3],
  [6, 0, 3.7],
  [13, 0, 2.8],
  [18, 0, 0.8],
];

/** A tapered shadow beside one edge of the sleeve. It vanishes where no torso lies behind it. */
function traceSleeveShadow(
  edge: Point[],
  oppositeEdge: Point[],
  torso: Ellipse,
  spineAxis: Vector,
): string {
  const hem = edge[2]!;
  const normalX = spineAxis[1];
  const normalY = -spineAxis[0];
  const distance = Math.abs((hem.x - torso.x) * normalX + (hem.y - torso.y) * normalY);
  const extent = Math.sqrt(
    normalX * (torso.xx * normalX + 2 * torso.xy * normalY) + torso.yy * normalY * normalY,
  );
  const width = clamp((extent - distance) * 0.09, 0, 0.17);
  if (width === 0) return '';
  const top = interpolatePoint(edge[1]!, edge[0]!, 0.3);
  return tracePolyline([hem, top, interpolatePoint(hem, oppositeEdge[2]!, -width)]) + 'Z';
}

export function traceUpperArm({ upperArm }: Side, build: Build): string {
  return traceBone(upperArm, UPPER_ARM, build.armGirth);
}

type SleevePaths = Record<'sleeve' | 'sleeveShadow', string>;

export function traceSleeve({ upperArm }: Side, ribs: Frame, build: Build): SleevePaths {
  const girth = build.armGirth;
  const { path, right, left } = traceLoft([
    projectEllipsoid(upperArm, 0, 0, 1.2, 4.6 * girth, 4.6 * girth, 4.6 * girth),
    projectEllipsoid(upperArm, 0, 0, 6, 5.1 * girth, 5.1 * girth, 0),
    projectEllipsoid(upperArm, 0, 0, 13, 4.7 * girth, 4.7 * girth, 0),
  ]);
  const torso = projectEllipsoid(ribs, 0, 0, 0, build.chestWidth, 0, 9.5);
  return {
    sleeve: path,
    sleeveShadow:
      traceSleeveShadow(right, left, torso, ribs.y) + traceSleeveShadow(left, right, torso, ribs.y),
  };
}

export function traceForearm({ forearm }: Side, build: Build): string {
  return traceBone(forearm, FOREARM, build.armGirth);
}

/** A shifted copy separates the forearm from the upper arm when the two overlap in the picture. */
export function traceForearmShadow({ upperArm, forearm }: Side, build: Build): string {
  const overlap = clamp(
    -(upperArm.z[0] * forearm.z[0] + upperArm.z[1] * forearm.z[1]) * 4 - 0.8,
    0,
    1,
  );
  if (overlap === 0) return '';
  const shadowBone = { ...forearm, z: addScaled(forearm.z, upperArm.z, -0.12 * overlap) };
  return traceBone(shadowBone, FOREARM_SHADOW, build.armGirth);
}
