import { UNITS_PER_CM } from '../geometry/path';
import { projectPoint, projectSphere, type Circle, type Point } from '../geometry/projection';
import {
  dot,
  moveFrame,
  subtract,
  transformPoint,
  type Frame,
  type Vector,
} from '../geometry/vector';
import type { Skeleton } from '../rig/skeleton';
import type { Box } from '../types';

/** A rectangle in the picture plane, in centimetres with y pointing up. */
export type Extent = { left: number; right: number; bottom: number; top: number };

export function padPoints(points: Point[], radius: number): Circle[] {
  return points.map(({ x, y }) => ({ x, y, radius }));
}

export function getExtent(circles: Circle[]): Extent {
  const extent = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
  for (let index = 0; index < circles.length; index++) {
    const { x, y, radius } = circles[index]!;
    if (x - radius < extent.left) extent.left = x - radius;
    if (x + radius > extent.right) extent.right = x + radius;
    if (y - radius < extent.bottom) extent.bottom = y - radius;
    if (y + radius > extent.top) extent.top = y + radius;
  }
  return extent;
}

export function toPathBox({ left, right, bottom, top }: Extent): Box {
  return {
    x: Math.round(left * UNITS_PER_CM),
    y: Math.round(-top * UNITS_PER_CM),
    width: Math.round((right - left) * UNITS_PER_CM),
    height: Math.round((top - bottom) * UNITS_PER_CM),
  };
}

/** Circles that together cover the outer limits of the body, for every appearance. */
export function projectBodyLimits({ head, pelvis, ribs, left, right }: Skeleton): Circle[] {
  return [
    projectSphere(head, 0, 5, -2.5, 15.5),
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

/** The points of the floor below the heels and toes and, when `includesTrunk`, the shoulders. */
export function projectFootprint(
  { left, right }: Skeleton,
  view: Frame,
  includesTrunk: boolean,
): Point[] {
  const points = [left, right].flatMap((side): Vector[] => [
    transformPoint(side.foot, 0, 0, -5),
    transformPoint(side.toes, 0, 0, 6),
    ...(includesTrunk ? [side.upperArm.origin] : []),
  ]);
  return points.map((point) =>
    projectPoint(moveFrame(view, point), 0, -dot(subtract(point, view.origin), view.y), 0),
  );
}
