import type { Arrow } from '../animations/types';
import { tracePolyline, traceSpline } from '../geometry/path';
import { interpolatePoint, projectPoint, type Point } from '../geometry/projection';
import type { Frame } from '../geometry/vector';
import { getBone, type Skeleton } from '../rig/skeleton';
import type { Layer, PhaseRange } from '../types';
import { createStroke } from './paint';

export type ProjectedArrow = { points: Point[]; phaseRange: PhaseRange };

/** The following sizes are fractions of the picture's size. */
const MIN_LENGTH = 0.11;
const HEAD_LENGTH = 0.03;
const STROKE_WIDTH = 0.0115;

const HEAD_ANGLE_RADIANS = 0.66;
/** Denser in the middle, where an eased movement covers most of its distance. */
const SAMPLE_FRACTIONS = [0, 0.38, 0.62, 1];

/** Enlarges a short curve about its middle, so that a small movement still has a legible arrow. */
function extendCurve(points: Point[], minLength: number): Point[] {
  const first = points[0]!;
  const last = points[points.length - 1]!;
  const factor = Math.max(1, minLength / Math.hypot(last.x - first.x, last.y - first.y));
  const middle = interpolatePoint(first, last, 0.5);
  return points.map((point) => interpolatePoint(middle, point, factor));
}

export function projectArrows(
  arrows: Arrow[],
  view: Frame,
  solveAt: (phase: number) => Skeleton,
  pictureSize: number,
): ProjectedArrow[] {
  return arrows.flatMap(({ curve, during, reversedDuring }) => {
    const points =
      'points' in curve
        ? curve.points.map((point) => projectPoint(view, ...point))
        : extendCurve(
            SAMPLE_FRACTIONS.map((fraction) => {
              const skeleton = solveAt(during[0] + (during[1] - during[0]) * fraction);
              return projectPoint(getBone(skeleton, curve), ...curve.point);
            }),
            pictureSize * MIN_LENGTH,
          );
    const forward = { points, phaseRange: during };
    return reversedDuring
      ? [forward, { points: [...points].reverse(), phaseRange: reversedDuring }]
      : [forward];
  });
}

export function createArrowLayer(
  { points, phaseRange }: ProjectedArrow,
  color: string,
  pictureSize: number,
): Layer {
  const tip = points[points.length - 1]!;
  const previous = points[points.length - 2]!;
  const backAngle = Math.atan2(previous.y - tip.y, previous.x - tip.x);
  const getBarb = (angle: number): Point => ({
    x: tip.x + pictureSize * HEAD_LENGTH * Math.cos(backAngle + angle),
    y: tip.y + pictureSize * HEAD_LENGTH * Math.sin(backAngle + angle),
  });
  return {
    path:
      traceSpline(points) +
      tracePolyline([getBarb(HEAD_ANGLE_RADIANS), tip, getBarb(-HEAD_ANGLE_RADIANS)]),
    paint: createStroke(color, pictureSize * STROKE_WIDTH),
    phaseRange,
  };
}
