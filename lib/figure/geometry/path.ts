'worklet';

// SVG path data in integer units, with y pointing down.
import type { Circle, Ellipse, Point } from './projection';

export const UNITS_PER_CM = 100;
/**
 * Both path coordinates of the picture plane's origin. It keeps the figure's coordinates positive,
 * because Hermes converts only positive integers to text without its floating-point formatter.
 */
export const ORIGIN_UNITS = 120 * UNITS_PER_CM;
// A spline's control points are rounded to even units, so that their midpoints are integers. The
// `T` command then reflects each control point exactly, and only the midpoints are written.
const HALF_SCALE = UNITS_PER_CM / 2;
const HALF_ORIGIN = ORIGIN_UNITS / 2;
/** Control-point distance at which a cubic Bézier curve approximates a quarter circle. */
const KAPPA = 0.5523;
/** The same for a half circle, with an error of less than 2% of the radius. */
const HALF_CIRCLE_KAPPA = 4 / 3;

export function formatPoint(x: number, y: number): string {
  return (
    ((ORIGIN_UNITS + x * UNITS_PER_CM) | 0) + ' ' + ((ORIGIN_UNITS - y * UNITS_PER_CM) | 0) + ' '
  );
}

/** Quadratic B-spline through the control polygon. The current point must be `points[0]`. */
export function continueSpline(points: Point[]): string {
  const lastIndex = points.length - 1;
  let path = 'L';
  let previousX = 0;
  let previousY = 0;
  for (let index = 1; index < lastIndex; index++) {
    const control = points[index]!;
    const x = (HALF_ORIGIN + control.x * HALF_SCALE) | 0;
    const y = (HALF_ORIGIN - control.y * HALF_SCALE) | 0;
    if (index === 1) path = 'Q' + 2 * x + ' ' + 2 * y + ' ';
    else path += previousX + x + ' ' + (previousY + y) + 'T';
    previousX = x;
    previousY = y;
  }
  const end = points[lastIndex]!;
  return path + formatPoint(end.x, end.y);
}

export function traceSpline(points: Point[]): string {
  return 'M' + formatPoint(points[0]!.x, points[0]!.y) + continueSpline(points);
}

export function traceClosedSpline(points: Point[]): string {
  const last = points[points.length - 1]!;
  let previousX = (HALF_ORIGIN + last.x * HALF_SCALE) | 0;
  let previousY = (HALF_ORIGIN - last.y * HALF_SCALE) | 0;
  let start = '';
  let path = '';
  for (let index = 0; index < points.length; index++) {
    const control = points[index]!;
    const x = (HALF_ORIGIN + control.x * HALF_SCALE) | 0;
    const y = (HALF_ORIGIN - control.y * HALF_SCALE) | 0;
    const midpoint = previousX + x + ' ' + (previousY + y);
    if (index === 0) {
      start = midpoint;
      path = 'M' + start + 'Q' + 2 * x + ' ' + 2 * y + ' ';
    } else path += midpoint + 'T';
    previousX = x;
    previousY = y;
  }
  return path + start + 'Z';
}

export function tracePolyline(points: Point[]): string {
  let path = 'M';
  for (let index = 0; index < points.length; index++) {
    path += (index === 1 ? 'L' : '') + formatPoint(points[index]!.x, points[index]!.y);
  }
  return path;
}

/** From `center` + side to `center` − side through `center` + apex (conjugate semi-diameters). */
export function continueHalfEllipse(
  center: Point,
  sideX: number,
  sideY: number,
  apexX: number,
  apexY: number,
): string {
  const { x, y } = center;
  const controlX = x + apexX * HALF_CIRCLE_KAPPA;
  const controlY = y + apexY * HALF_CIRCLE_KAPPA;
  return (
    'C' +
    formatPoint(controlX + sideX, controlY + sideY) +
    formatPoint(controlX - sideX, controlY - sideY) +
    formatPoint(x - sideX, y - sideY)
  );
}

/** Four cubic curves between the ends of two conjugate diameters, one of which is vertical. */
export function traceEllipse({ x, y, xx, xy, yy }: Ellipse): string {
  const sideX = Math.sqrt(xx);
  const sideY = xy / sideX;
  const apexY = Math.sqrt(Math.max(0, yy - sideY * sideY));
  const sideControlX = sideX * KAPPA;
  const sideControlY = sideY * KAPPA;
  const apexControlY = apexY * KAPPA;
  const start = formatPoint(x + sideX, y + sideY);
  const curves =
    formatPoint(x + sideX, y + sideY + apexControlY) +
    formatPoint(x + sideControlX, y + apexY + sideControlY) +
    formatPoint(x, y + apexY) +
    'S' +
    formatPoint(x - sideX, y - sideY + apexControlY) +
    formatPoint(x - sideX, y - sideY) +
    formatPoint(x - sideControlX, y - apexY - sideControlY) +
    formatPoint(x, y - apexY) +
    formatPoint(x + sideX, y + sideY - apexControlY);
  return 'M' + start + 'C' + curves + start + 'Z';
}

/** Two half circles. Their ends are exactly two radii apart, so rounding cannot shift a centre. */
export function traceCircle({ x, y, radius }: Circle): string {
  const centerX = (ORIGIN_UNITS + x * UNITS_PER_CM) | 0;
  const centerY = (ORIGIN_UNITS - y * UNITS_PER_CM) | 0;
  const units = (radius * UNITS_PER_CM) | 0;
  const arc = 'A' + units + ' ' + units + ' 0 0 0 ';
  const start = centerX + units + ' ' + centerY;
  return 'M' + start + arc + (centerX - units) + ' ' + centerY + arc + start + 'Z';
}
