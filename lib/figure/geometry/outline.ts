'worklet';

// Silhouettes of solids. Every outline runs counter-clockwise, so that concatenating two outlines
// gives their union under the nonzero fill rule.
import {
  continueHalfEllipse,
  continueSpline,
  formatPoint,
  traceClosedSpline,
  traceSpline,
  UNITS_PER_CM,
} from './path';
import { projectProfile, type Circle, type Ellipse, type Point, type Profile } from './projection';
import { clamp, type Frame, type Vector } from './vector';

/** Avoids a division by zero when an axis points at the camera. */
const EPSILON = 1e-6;

/**
 * Smooth convex hull of `ellipses`: a spline inside their tangents in `directionCount` directions
 * (an even number). The directions turn with `axis`, so the shape does not wobble as it rotates.
 */
export function traceHull(ellipses: Ellipse[], axis: Vector, directionCount: number): string {
  const halfCount = directionCount / 2;
  const stepCos = Math.cos(Math.PI / halfCount);
  const stepSin = Math.sin(Math.PI / halfCount);
  const axisLength = Math.hypot(axis[0] + EPSILON, axis[1]);
  const corners = new Array<Point>(directionCount);
  let normalX = (axis[0] + EPSILON) / axisLength;
  let normalY = axis[1] / axisLength;
  let previousX = 0;
  let previousY = 0;
  let previousMax = 0;
  let previousMin = 0;
  // Each direction yields two opposite tangents, at the largest and the smallest distance.
  for (let direction = 0; direction <= halfCount; direction++) {
    const weightXX = normalX * normalX;
    const weightXY = 2 * normalX * normalY;
    const weightYY = normalY * normalY;
    let max = -Infinity;
    let min = Infinity;
    for (let index = 0; index < ellipses.length; index++) {
      const { x, y, xx, xy, yy } = ellipses[index]!;
      const center = x * normalX + y * normalY;
      const extent = Math.sqrt(xx * weightXX + xy * weightXY + yy * weightYY);
      if (center + extent > max) max = center + extent;
      if (center - extent < min) min = center - extent;
    }
    if (direction > 0) {
      corners[direction - 1] = {
        x: (previousMax * normalY - max * previousY) / stepSin,
        y: (max * previousX - previousMax * normalX) / stepSin,
      };
      corners[direction - 1 + halfCount] = {
        x: (previousMin * normalY - min * previousY) / stepSin,
        y: (min * previousX - previousMin * normalX) / stepSin,
      };
    }
    previousMax = max;
    previousMin = min;
    previousX = normalX;
    previousY = normalY;
    normalX = previousX * stepCos - previousY * stepSin;
    normalY = previousX * stepSin + previousY * stepCos;
  }
  return traceClosedSpline(corners);
}

export type Loft = {
  path: string;
  /** Control points of the two edges, both in the order of the sections. */
  right: Point[];
  left: Point[];
  /** Offset from the first section's centre to the apex of its cap. */
  startApex: Point;
};

/** Outline of a surface through `sections`. Its axis must not point at the camera. */
export function traceLoft(sections: Ellipse[]): Loft {
  const lastIndex = sections.length - 1;
  const right: Point[] = [];
  const left: Point[] = [];
  let startApex = { x: 0, y: 0 };
  let startCap = '';
  let endCap = '';
  for (let index = 0; index <= lastIndex; index++) {
    const section = sections[index]!;
    const { x, y, xx, xy, yy } = section;
    const before = sections[index > 0 ? index - 1 : 0]!;
    const after = sections[index < lastIndex ? index + 1 : lastIndex]!;
    const spanX = after.x - before.x + EPSILON;
    const spanY = after.y - before.y;
    // The shape matrix maps the axis's normal to the direction of the section's outermost point.
    const mappedX = xx * spanY - xy * spanX;
    const mappedY = xy * spanY - yy * spanX;
    const extent = Math.sqrt(mappedX * spanY - mappedY * spanX);
    const sideX = mappedX / extent;
    const sideY = mappedY / extent;
    right[index] = { x: x + sideX, y: y + sideY };
    left[index] = { x: x - sideX, y: y - sideY };
    if (index > 0 && index < lastIndex) continue;
    const capScale = Math.sqrt(Math.max(0, xx * yy - xy * xy)) / extent;
    if (index === 0) {
      startApex = { x: -spanX * capScale, y: -spanY * capScale };
      startCap = continueHalfEllipse(section, -sideX, -sideY, startApex.x, startApex.y);
    } else {
      endCap = continueHalfEllipse(section, sideX, sideY, spanX * capScale, spanY * capScale);
    }
  }
  const path =
    traceSpline(right) + endCap + continueSpline(left.slice().reverse()) + startCap + 'Z';
  return { path, right, left, startApex };
}

/** Two arcs through the apex: one arc near 180° would turn integer rounding into visible jitter. */
function continueRoundCap(
  { x, y, radius }: Circle,
  directionX: number,
  directionY: number,
  formattedEnd: string,
): string {
  const units = (radius * UNITS_PER_CM) | 0;
  const arc = 'A' + units + ' ' + units + ' 0 0 0 ';
  return arc + formatPoint(x + directionX * radius, y + directionY * radius) + arc + formattedEnd;
}

/** Envelope of `circles` on a nearly straight axis, with round ends. Tolerates foreshortening. */
export function traceSweep(circles: Circle[]): string {
  const lastIndex = circles.length - 1;
  const first = circles[0]!;
  const last = circles[lastIndex]!;
  const spanX = last.x - first.x + EPSILON;
  const spanY = last.y - first.y;
  const length = Math.sqrt(spanX * spanX + spanY * spanY);
  const axisX = spanX / length;
  const axisY = spanY / length;
  const right: Point[] = [];
  const left: Point[] = [];
  for (let index = 0; index <= lastIndex; index++) {
    const { x, y, radius } = circles[index]!;
    const before = circles[index > 0 ? index - 1 : 0]!;
    const after = circles[index < lastIndex ? index + 1 : lastIndex]!;
    const spacing = Math.abs((after.x - before.x) * axisX + (after.y - before.y) * axisY) + EPSILON;
    const taper = clamp((before.radius - after.radius) / spacing, -0.8, 0.8);
    const along = taper * radius;
    const across = Math.sqrt(1 - taper * taper) * radius;
    const middleX = x + axisX * along;
    const middleY = y + axisY * along;
    const sideX = axisY * across;
    const sideY = axisX * across;
    right[index] = { x: middleX + sideX, y: middleY - sideY };
    left[index] = { x: middleX - sideX, y: middleY + sideY };
  }
  left.reverse();
  const start = formatPoint(right[0]!.x, right[0]!.y);
  return (
    'M' +
    start +
    continueSpline(right) +
    continueRoundCap(last, axisX, axisY, formatPoint(left[0]!.x, left[0]!.y)) +
    continueSpline(left) +
    continueRoundCap(first, -axisX, -axisY, start) +
    'Z'
  );
}

export function traceBone(bone: Frame, profile: Profile, girth: number): string {
  return traceSweep(projectProfile(bone, profile, girth));
}
