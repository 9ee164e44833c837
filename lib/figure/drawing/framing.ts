import type { CloseUp, Props } from '../animations/types';
import type { Part } from '../frame';
import { ORIGIN_UNITS, traceEllipse, tracePolyline, UNITS_PER_CM } from '../geometry/path';
import { projectPoint, projectSphere, type Circle, type Point } from '../geometry/projection';
import { projectOntoFloor, type Frame } from '../geometry/vector';
import type { Side, Skeleton } from '../rig/skeleton';
import type { Box, Drawing } from '../types';
import { projectChairCorners, projectChairFeet, projectPropBases } from './props';

/** A rectangle in the picture plane, in centimetres with y pointing up. */
type Extent = { left: number; right: number; bottom: number; top: number };

export type Framing = Pick<Drawing, 'bounds' | 'horizonY' | 'closeUp'> & {
  /** The shaded part of the floor. */
  groundPath?: string;
};

/** How far the ground shadow extends beyond whatever stands on the floor, in centimetres. */
const SHADOW_MARGIN = { floor: { x: 12, y: 3.5 }, mat: { x: 6, y: 1 } };
/** Room for the strokes of the props, in centimetres. */
const PROP_PADDING = 3;

function padPoints(points: Point[], radius: number): Circle[] {
  return points.map(({ x, y }) => ({ x, y, radius }));
}

function getExtent(circles: Circle[]): Extent {
  const extent = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
  for (const { x, y, radius } of circles) {
    extent.left = Math.min(extent.left, x - radius);
    extent.right = Math.max(extent.right, x + radius);
    extent.bottom = Math.min(extent.bottom, y - radius);
    extent.top = Math.max(extent.top, y + radius);
  }
  return extent;
}

function toPathBox({ left, right, bottom, top }: Extent): Box {
  return {
    x: Math.round(ORIGIN_UNITS + left * UNITS_PER_CM),
    y: Math.round(ORIGIN_UNITS - top * UNITS_PER_CM),
    width: Math.round((right - left) * UNITS_PER_CM),
    height: Math.round((top - bottom) * UNITS_PER_CM),
  };
}

function projectHeadLimit(head: Frame): Circle {
  return projectSphere(head, 0, 5, -2.5, 15.5);
}

/** Circles that together cover the outer limits of the body, for every appearance. */
function projectBodyLimits({ head, pelvis, ribs, left, right }: Skeleton): Circle[] {
  return [
    projectHeadLimit(head),
    projectSphere(pelvis, 0, 0, 0, 15),
    projectSphere(ribs, 0, 0, 0, 15),
    ...[left, right].flatMap((side) => [
      projectSphere(side.upperArm, 0, 0, 0, 7),
      projectSphere(side.forearm, 0, 0, 0, 5),
      projectSphere(side.hand, 0, 0, 10, 10),
      projectSphere(side.shin, 0, 0, 0, 7.5),
      projectSphere(side.foot, 0, -3, -1, 7),
      projectSphere(side.toes, 0, 0, 3, 7.5),
    ]),
  ];
}

/** The points of the floor below the heels and toes and, on a mat, below the shoulders. */
function projectFootprint({ left, right }: Skeleton, view: Frame, props: Props): Point[] {
  const points: Point[] = [];
  for (const { foot, toes, upperArm } of [left, right]) {
    points.push(
      projectPoint(projectOntoFloor(foot, view), 0, 0, -5),
      projectPoint(projectOntoFloor(toes, view), 0, 0, 6),
    );
    if (props.mat) points.push(projectPoint(projectOntoFloor(upperArm, view), 0, 0, 0));
  }
  return points;
}

/** Circles that cover a part of the head, a hand or the feet. Undefined for any other part. */
function projectExtremity(part: Part, skeleton: Skeleton): Circle[] | undefined {
  const projectFoot = ({ foot }: Side): Circle => projectSphere(foot, 0, -5, 7, 18);
  switch (part.kind) {
    case 'head':
    case 'earFolds':
    case 'face':
    case 'hair':
    case 'strands':
      return [projectHeadLimit(skeleton.head)];
    case 'hand':
      return [projectSphere(skeleton[part.side].hand, 0, 0, 8, 12)];
    case 'shoe':
      return [projectFoot(skeleton[part.side])];
    case 'footShadows':
      return [projectFoot(skeleton.left), projectFoot(skeleton.right)];
    default:
      return undefined;
  }
}

/** Whether `part` is an extremity that stays outside the crop in all of `skeletons`. */
export function isOutsideCrop(part: Part, skeletons: Skeleton[], { size }: CloseUp): boolean {
  return skeletons.every((skeleton) =>
    projectExtremity(part, skeleton)?.every(
      ({ x, y, radius }) => Math.max(Math.abs(x), Math.abs(y)) - radius > size / 2,
    ),
  );
}

/** A square of `size` centimetres around the camera's target. */
export function frameCloseUp({ size, horizon }: CloseUp): Framing {
  const half = size / 2;
  const bounds = toPathBox({ left: -half, right: half, bottom: -half, top: half });
  const framing = { bounds, horizonY: bounds.y + bounds.height, closeUp: true };
  if (horizon === undefined) return framing;
  const floor = [
    { x: -half, y: -half },
    { x: half, y: -half },
    { x: half, y: horizon },
    { x: -half, y: horizon },
  ];
  return { ...framing, groundPath: `${tracePolyline(floor)}Z` };
}

/** Bounds that contain the props, `guideLimits` and the body in each of `skeletons`. */
export function frameWholeBody(
  view: Frame,
  skeletons: Skeleton[],
  props: Props,
  guideLimits: Circle[],
): Framing {
  const footprints = skeletons.flatMap((skeleton) => projectFootprint(skeleton, view, props));
  const { left, right, bottom, top } = getExtent(
    padPoints([...footprints, ...projectChairFeet(view, props)], 0),
  );
  const margin = SHADOW_MARGIN[props.mat ? 'mat' : 'floor'];
  const center = { x: (left + right) / 2, y: (bottom + top) / 2 };
  const radiusX = (right - left) / 2 + margin.x;
  const radiusY = (top - bottom) / 2 + margin.y;
  const shadowCorners = [-1, 1].map((sign) => ({
    x: center.x + radiusX * sign,
    y: center.y + radiusY * sign,
  }));

  const ground = [
    ...padPoints(shadowCorners, 1),
    ...padPoints(projectPropBases(view, props), PROP_PADDING),
  ];
  const extent = getExtent([
    ...ground,
    ...skeletons.flatMap(projectBodyLimits),
    ...padPoints(projectChairCorners(view, props), PROP_PADDING),
    ...guideLimits,
  ]);
  return {
    bounds: toPathBox(extent),
    horizonY: ORIGIN_UNITS - getExtent(ground).top * UNITS_PER_CM,
    closeUp: false,
    groundPath: traceEllipse({ ...center, xx: radiusX ** 2, xy: 0, yy: radiusY ** 2 }),
  };
}
