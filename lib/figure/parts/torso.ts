'worklet';

import type { Build } from '../appearance';
import { traceHull, traceLoft, type Loft } from '../geometry/outline';
import { continueSpline, formatPoint, traceSpline } from '../geometry/path';
import { interpolatePoint, projectEllipsoid, type Ellipse } from '../geometry/projection';
import { clamp, dot, moveFrame, rotateFrame, translateFrame, type Frame } from '../geometry/vector';
import type { SideSign } from '../rig/limbs';
import { BELLY_EXPANSION } from '../rig/proportions';
import type { Side, Skeleton } from '../rig/skeleton';
import { getGluteCenter, GLUTE_RADIUS } from './leg';

/** Sideways travel of the lower ribs at `ribBreath` 1, exaggerated so that it shows on a phone. */
export const RIB_EXPANSION = 3;
/** Width of the shade at each shirt section from the hem up, as a fraction of the silhouette. */
const SHADE_WIDTHS = [0.37, 0.22, 0.15, 0.15, 0.07, 0, 0, 0];

/** A cross-section, from its half width and its depths in front of and behind the spine's axis. */
function projectSection(
  frame: Frame,
  height: number,
  halfWidth: number,
  front: number,
  back: number,
): Ellipse {
  return projectEllipsoid(frame, 0, height, (front - back) / 2, halfWidth, 0, (front + back) / 2);
}

/** Trapezius and deltoid as one mass. As the arm rises, the underarm fills in. */
function traceShoulder(collar: Frame, { sign, upperArm }: Side, build: Build): string {
  const elevation = clamp(dot(upperArm.z, collar.y) + 0.85, 0, 1);
  const padding = 2.3 * (1 - elevation);
  const radius = 4.9 * build.armGirth + padding;
  const masses = [
    projectEllipsoid(collar, 1.6 * sign, -0.9, -1.6, 4.2, 4.2, 4.2),
    projectEllipsoid(
      moveFrame(collar, upperArm.origin),
      -padding * sign,
      -0.75 * padding,
      0,
      radius,
      radius,
      5 * build.armGirth,
    ),
    projectEllipsoid(collar, (build.chestWidth - 4.6) * sign, -10 - 9 * elevation, 0, 4, 4, 4),
  ];
  return traceHull(masses, collar.y, 16);
}

function traceShirtBody(skeleton: Skeleton, build: Build): Loft {
  const { pelvis, lowerBack, waist, ribs, chest, collar, pose } = skeleton;
  const { chestWidth, waistWidth, hipWidth, bust, belly } = build;
  const bellyRise = BELLY_EXPANSION * pose.bellyBreath;
  const chestRise = 1.3 * pose.chestBreath;
  const ribSpread = RIB_EXPANSION * pose.ribBreath;
  const lowerRibFront = 9.2 + (belly + bust * 0.5 + bellyRise) * 0.4 + chestRise * 0.6;
  return traceLoft([
    projectSection(
      pelvis,
      6,
      hipWidth - 0.2,
      9.6 + belly * 0.9 + bellyRise * 0.25,
      10.5 + belly * 0.3,
    ),
    projectSection(
      lowerBack,
      2,
      (hipWidth + waistWidth) / 2 + 0.6,
      10 + belly * 1.3 + bellyRise,
      9.4 + belly * 0.3,
    ),
    projectSection(
      waist,
      0.5,
      waistWidth + ribSpread * 0.6,
      9.2 + belly + bellyRise,
      7.6 + belly * 0.3,
    ),
    projectSection(
      ribs,
      -2.5,
      (waistWidth + chestWidth) / 2 + ribSpread * 1.15,
      lowerRibFront,
      8.8,
    ),
    projectSection(ribs, 3.6, chestWidth + ribSpread * 0.6, 10.2 + bust + chestRise, 9.8),
    projectSection(chest, 1.5, chestWidth, 8.4 + bust * 0.4 + chestRise, 9.9),
    projectSection(collar, -3.4, chestWidth - 4, 6.4 + chestRise * 0.4, 8.2),
    projectSection(rotateFrame(collar, 30, 0, 0), 0.6, 4.4, 5.6, 6.2),
  ]);
}

/** A crescent along the left edge of the shirt. Its lower end follows the hem through 75°. */
function traceShirtShade({ left, right, startApex }: Loft): string {
  const innerEdge = SHADE_WIDTHS.map((width, index) =>
    interpolatePoint(left[index]!, right[index]!, width),
  );
  const corner = left[0]!;
  const hemPoint = innerEdge[0]!;
  innerEdge[0] = { x: hemPoint.x + 0.966 * startApex.x, y: hemPoint.y + 0.966 * startApex.y };
  return (
    traceSpline(left.slice().reverse()) +
    'Q' +
    formatPoint(corner.x + 0.79 * startApex.x, corner.y + 0.79 * startApex.y) +
    formatPoint(innerEdge[0].x, innerEdge[0].y) +
    continueSpline(innerEdge) +
    'Z'
  );
}

type ShirtPaths = Record<'shirt' | 'shade', string>;

export function traceShirt(skeleton: Skeleton, build: Build): ShirtPaths {
  const { collar, left, right } = skeleton;
  const body = traceShirtBody(skeleton, build);
  return {
    shirt: body.path + traceShoulder(collar, left, build) + traceShoulder(collar, right, build),
    shade: traceShirtShade(body),
  };
}

export function tracePelvis(pelvis: Frame, build: Build): Record<'trousers', string> {
  const radius = GLUTE_RADIUS * build.legGirth;
  const projectGlute = (sign: SideSign): Ellipse =>
    projectEllipsoid(
      moveFrame(pelvis, getGluteCenter(pelvis, sign, build)),
      0,
      0,
      0,
      radius,
      GLUTE_RADIUS,
      radius,
    );
  const waistband = projectSection(pelvis, 7.5, build.hipWidth - 1.6, 8.6 + build.belly * 0.9, 9.4);
  return { trousers: traceHull([waistband, projectGlute(1), projectGlute(-1)], pelvis.y, 12) };
}

function projectNeckRing(
  parent: Frame,
  height: number,
  forward: number,
  tilt: number,
  halfWidth: number,
  halfDepth: number,
): Ellipse {
  return projectEllipsoid(
    rotateFrame(translateFrame(parent, 0, height, forward), tilt, 0, 0),
    0,
    0,
    0,
    halfWidth,
    0,
    halfDepth,
  );
}

type NeckPaths = Record<'skin' | 'shade', string>;

/** The lowest ring is the shirt's scoop neckline. */
export function traceNeck({ collar, neck, head }: Skeleton, build: Build): NeckPaths {
  const radius = 4 * build.jawWidth;
  const rings = [
    projectNeckRing(collar, 0.2, 1.2, 38, radius + 2.2, 6.5),
    projectNeckRing(neck, 3, 0.2, 26, radius, radius + 0.5),
    projectNeckRing(neck, 6, 0.3, 0, radius, radius),
    projectEllipsoid(head, 0, -4, -1.5, radius, 1, radius),
  ];
  const chinShadow = [
    projectNeckRing(neck, 5, 0.4, 44, radius - 0.1, radius * 1.33),
    projectEllipsoid(head, 0, -5.5, 0.6, radius, 1, 3),
  ];
  return { skin: traceLoft(rings).path, shade: traceHull(chinShadow, neck.y, 8) };
}
