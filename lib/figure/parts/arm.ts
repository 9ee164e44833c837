'worklet';

import type { Build } from '../appearance';
import { traceBone, traceLoft, type Profile } from '../geometry/outline';
import { tracePolyline } from '../geometry/path';
import { interpolatePoint, projectEllipsoid, type Point } from '../geometry/projection';
import { addScaled, clamp, type Frame } from '../geometry/vector';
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
  hem: Point,
  top: Point,
  oppositeHem: Point,
  ribs: Frame,
  build: Build,
): string {
  const normalX = ribs.y[1];
  const normalY = -ribs.y[0];
  const torso = projectEllipsoid(ribs, 0, 0, 0, build.chestWidth, 0, 9.5);
  const distance = Math.abs((hem.x - torso.x) * normalX + (hem.y - torso.y) * normalY);
  const extent = Math.sqrt(
    normalX * (torso.xx * normalX + 2 * torso.xy * normalY) + torso.yy * normalY * normalY,
  );
  const width = clamp((extent - distance) * 0.09, 0, 0.17);
  return width > 0
    ? tracePolyline([hem, top, interpolatePoint(hem, oppositeHem, -width)]) + 'Z'
    : '';
}

type UpperArmPaths = Record<'skin' | 'sleeve' | 'sleeveShadow', string>;

export function traceUpperArm({ upperArm }: Side, ribs: Frame, build: Build): UpperArmPaths {
  const girth = build.armGirth;
  const { path, right, left } = traceLoft([
    projectEllipsoid(upperArm, 0, 0, 1.2, 4.6 * girth, 4.6 * girth, 4.6 * girth),
    projectEllipsoid(upperArm, 0, 0, 6, 5.1 * girth, 5.1 * girth, 0),
    projectEllipsoid(upperArm, 0, 0, 13, 4.7 * girth, 4.7 * girth, 0),
  ]);
  return {
    skin: traceBone(upperArm, UPPER_ARM, girth),
    sleeve: path,
    sleeveShadow:
      traceSleeveShadow(
        right[2]!,
        interpolatePoint(right[1]!, right[0]!, 0.3),
        left[2]!,
        ribs,
        build,
      ) +
      traceSleeveShadow(
        left[2]!,
        interpolatePoint(left[1]!, left[0]!, 0.3),
        right[2]!,
        ribs,
        build,
      ),
  };
}

type ForearmPaths = Record<'skin' | 'shadow', string>;

export function traceForearm({ upperArm, forearm }: Side, build: Build): ForearmPaths {
  // A shifted copy separates the forearm from the upper arm when the two overlap in the picture.
  const overlap = clamp(
    -(upperArm.z[0] * forearm.z[0] + upperArm.z[1] * forearm.z[1]) * 4 - 0.8,
    0,
    1,
  );
  const shadowBone = { ...forearm, z: addScaled(forearm.z, upperArm.z, -0.12 * overlap) };
  return {
    skin: traceBone(forearm, FOREARM, build.armGirth),
    shadow: overlap > 0 ? traceBone(shadowBone, FOREARM_SHADOW, build.armGirth) : '',
  };
}
