'worklet';

// SVG path data in integer units, with y pointing down.
import type { Circle, Ellipse, Point } from './projection';

export const UNITS_PER_CM = 50;
/** Control-point distance at which a cubic Bézier curve approximates a quarter circle. */
const KAPPA = 0.5523;

export function formatPoint(x: number, y: number): string {
  return ((x * UNITS_PER_CM) | 0) + ' ' + ((-y * UNITS_PER_CM) | 0) + ' ';
}

/** Quadratic B-spline through the control polygon. The current point must be `points[0]`. */
export function continueSpline(points: Point[]): string {
  const lastIndex = points.length - 1;
  const last = points[lastIndex]!;
  let path = lastIndex === 1 ? 'L' : 'Q';
  for (let index = 1; index < lastIndex; index++) {
    const control = points[index]!;
    path += formatPoint(control.x, control.y);
    if (index === lastIndex - 1) break;
    const next = points[index + 1]!;
    path += formatPoint((control.x + next.x) / 2, (control.y + next.y) / 2);
  }
  return path + formatPoint(last.x, last.y);
}

export function traceSpline(points: Point[]): string {
  return 'M' + formatPoint(points[0]!.x, points[0]!.y) + continueSpline(points);
}

export function traceClosedSpline(points: Point[]): string {
  let control = points[points.length - 1]!;
  let start = '';
  let path = '';
  for (let index = 0; index < points.length; index++) {
    const next = points[index]!;
    const midpoint = formatPoint((control.x + next.x) / 2, (control.y + next.y) / 2);
    if (index === 0) start = midpoint;
    path += (index === 0 ? 'M' + midpoint + 'Q' : midpoint) + formatPoint(next.x, next.y);
    control = next;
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
  return (
    'C' +
    formatPoint(x + sideX + apexX * KAPPA, y + sideY + apexY * KAPPA) +
    formatPoint(x + apexX + sideX * KAPPA, y + apexY + sideY * KAPPA) +
    formatPoint(x + apexX, y + apexY) +
    'S' +
    formatPoint(x - sideX + apexX * KAPPA, y - sideY + apexY * KAPPA) +
    formatPoint(x - sideX, y - sideY)
  );
}

export function traceEllipse(ellipse: Ellipse): string {
  const sideX = Math.sqrt(ellipse.xx);
  const sideY = ellipse.xy / sideX;
  const apexY = Math.sqrt(Math.max(0, ellipse.yy - sideY * sideY));
  return (
    'M' +
    formatPoint(ellipse.x + sideX, ellipse.y + sideY) +
    continueHalfEllipse(ellipse, sideX, sideY, 0, apexY) +
    continueHalfEllipse(ellipse, -sideX, -sideY, 0, -apexY) +
    'Z'
  );
}

export function traceCircle({ x, y, radius }: Circle): string {
  return traceEllipse({ x, y, xx: radius * radius, xy: 0, yy: radius * radius });
}
