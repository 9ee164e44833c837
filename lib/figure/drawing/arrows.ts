import type { Arrow, Thumbnail } from '../animations/types';
import { tracePolyline, traceSpline } from '../geometry/path';
import { interpolatePoint, projectPoint, type Point } from '../geometry/projection';
import type { Frame } from '../geometry/vector';
import { getBone, type Skeleton } from '../rig/skeleton';
import type { Layer, PhaseRange } from '../types';
import { createStroke } from './paint';

type ProjectedArrow = { points: Point[]; phaseRange: PhaseRange };

/** The following sizes are fractions of the picture's size. */
const MIN_LENGTH = 0.11;
const HEAD_LENGTH = 0.03;
const STROKE_WIDTH = 0.0115;

const HEAD_ANGLE_RADIANS = 0.66;
const SAMPLE_COUNT = 15;
/** Keeps an arrow's line about 2 points wide in a 56-point thumbnail. */
const THUMBNAIL_ARROW_SCALE = 2.8;

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** One quadratic curve along `samples`, enlarged to `minLength` so that a small movement shows. */
function fitCurve(samples: Point[], minLength: number): Point[] {
  const first = samples[0]!;
  const last = samples[samples.length - 1]!;
  const chordMiddle = interpolatePoint(first, last, 0.5);
  const apex = samples.reduce((nearest, sample) =>
    getDistance(sample, chordMiddle) < getDistance(nearest, chordMiddle) ? sample : nearest,
  );
  const factor = Math.max(1, minLength / getDistance(first, last));
  return [first, interpolatePoint(chordMiddle, apex, 2), last].map((point) =>
    interpolatePoint(chordMiddle, point, factor),
  );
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
        : fitCurve(
            Array.from({ length: SAMPLE_COUNT }, (_, index) => {
              const fraction = index / (SAMPLE_COUNT - 1);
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

/** An arrow along `points`, whose line and head are in proportion to `pictureSize`. */
export function createArrowLayer(points: Point[], color: string, pictureSize: number): Layer {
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
  };
}

export function createThumbnailArrowLayers(
  { size, arrows = [] }: Thumbnail,
  color: string,
): Layer[] {
  return arrows.map((arrow) =>
    createArrowLayer(
      arrow.map(([x, y]) => ({ x: (x / 100 - 0.5) * size, y: (0.5 - y / 100) * size })),
      color,
      size * THUMBNAIL_ARROW_SCALE,
    ),
  );
}
