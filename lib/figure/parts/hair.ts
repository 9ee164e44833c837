'worklet';

import { traceClosedSpline, continueSpline, traceEllipse, traceSpline } from '../geometry/path';
import {
  projectEllipsoid,
  projectFlatPoint,
  projectSphere,
  type Point,
} from '../geometry/projection';
import {
  addScaled,
  combine,
  cross,
  dot,
  normalize,
  scale,
  transformPoint,
  type Frame,
  type Vector,
} from '../geometry/vector';
import type { HairShape } from './hair-styles';
import type { ProjectedHead } from './head';

const CROWN_STEP_COUNT = 6;
const CURL_COUNT = 13;

/** The part of `hairline` that faces `view`, with its ends on the silhouette. */
function clipHairline(hairline: Vector[], view: Vector): Vector[] {
  const count = hairline.length;
  const depths = hairline.map((point) => dot(point, view));
  const hiddenIndex = depths.indexOf(Math.min(...depths));
  let first = 1;
  let last = count - 1;
  while (first < last && depths[(hiddenIndex + first) % count]! <= 0) first++;
  while (last > first && depths[(hiddenIndex + last) % count]! <= 0) last--;
  const findCrossing = (hiddenOffset: number, visibleOffset: number): Vector => {
    const hidden = (hiddenIndex + hiddenOffset) % count;
    const visible = (hiddenIndex + visibleOffset) % count;
    return normalize(
      combine(hairline[hidden]!, depths[visible]!, hairline[visible]!, -depths[hidden]!),
    );
  };
  const edge = [findCrossing(first - 1, first)];
  for (let offset = first; offset <= last; offset++) {
    const index = (hiddenIndex + offset) % count;
    const depth = depths[index]!;
    edge.push(depth > 0 ? hairline[index]! : normalize(addScaled(hairline[index]!, view, -depth)));
  }
  edge.push(findCrossing(last + 1, last));
  return edge;
}

/** Control points along the silhouette from `start` over the crown to `end`. */
function getCrownArc(start: Vector, end: Vector, view: Vector): Vector[] {
  const tangent = cross(view, start);
  const sweep = (Math.atan2(dot(end, tangent), dot(end, start)) + 2 * Math.PI) % (2 * Math.PI);
  const radius = 1 / Math.cos(sweep / CROWN_STEP_COUNT / 2);
  const arc = [start];
  for (let step = 0.5; step < CROWN_STEP_COUNT; step++) {
    const angle = (sweep * step) / CROWN_STEP_COUNT;
    arc.push(combine(start, Math.cos(angle) * radius, tangent, Math.sin(angle) * radius));
  }
  arc.push(end);
  return arc;
}

function traceCurls(head: Frame): string {
  const center = projectSphere(head, 0, 4.6, -1.2, Math.hypot(head.x[0], head.y[0], head.z[0]));
  const rotation = Math.atan2(head.y[1], head.y[0]);
  const points: Point[] = [];
  for (let step = 0; step < 2 * CURL_COUNT; step++) {
    const angle = rotation + (step * Math.PI) / CURL_COUNT;
    const radius = center.radius * (step % 2 ? 12.5 : 10.9);
    points.push({ x: center.x + Math.cos(angle) * radius, y: center.y + Math.sin(angle) * radius });
  }
  return traceClosedSpline(points);
}

/** Everything behind the face. It fills the gap between the skull and the hairline. */
function traceBackHair(head: Frame, { style, center, radii }: HairShape): string {
  if (style === 'curls') return traceCurls(head);
  const shell = traceEllipse(
    projectEllipsoid(head, center[0], center[1], center[2], radii[0], radii[1], radii[2]),
  );
  if (style === 'bun')
    return shell + traceEllipse(projectEllipsoid(head, 0, 11.4, -6.2, 4.6, 4.1, 4.4));
  return shell + traceEllipse(projectEllipsoid(head, 0, 8.6, 1.6, 6.5, 4.1, 7));
}

/** The frame in which the hair's ellipsoid is a unit sphere, and the camera's direction in it. */
function getShell(
  { head, toCamera }: ProjectedHead,
  { center, radii }: HairShape,
): { shell: Frame; view: Vector } {
  return {
    shell: {
      origin: transformPoint(head, center[0], center[1], center[2]),
      x: scale(head.x, radii[0]),
      y: scale(head.y, radii[1]),
      z: scale(head.z, radii[2]),
    },
    view: normalize([toCamera[0] / radii[0], toCamera[1] / radii[1], toCamera[2] / radii[2]]),
  };
}

export function traceHair(
  projectedHead: ProjectedHead,
  shape: HairShape,
): Record<'backHair' | 'hair', string> {
  const { shell, view } = getShell(projectedHead, shape);
  const projectOnShell = (point: Vector): Point =>
    projectFlatPoint(shell, point[0], point[1], point[2]);
  const edge = clipHairline(shape.hairline, view);
  const crown = getCrownArc(edge[edge.length - 1]!, edge[0]!, view);
  return {
    backHair: traceBackHair(projectedHead.head, shape),
    hair: traceSpline(edge.map(projectOnShell)) + continueSpline(crown.map(projectOnShell)) + 'Z',
  };
}

export function traceStrands(projectedHead: ProjectedHead, shape: HairShape): string {
  const { shell, view } = getShell(projectedHead, shape);
  // A point on the far side slides to the silhouette, so that a strand turns away without popping.
  const projectStrandPoint = (point: Vector): Point => {
    const depth = dot(point, view);
    const visible = depth > 0 ? point : normalize(addScaled(point, view, -depth));
    return projectFlatPoint(shell, visible[0] * 0.96, visible[1] * 0.96, visible[2] * 0.96);
  };
  return shape.strands.map((strand) => traceSpline(strand.map(projectStrandPoint))).join('');
}
