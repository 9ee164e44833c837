'worklet';

import type { Build } from '../appearance';
import { traceCircle, traceSpline } from '../geometry/path';
import { projectPoint, projectSphere, type Circle, type Point } from '../geometry/projection';
import { clamp, type Vector } from '../geometry/vector';
import { getBone, type BoneReference, type Skeleton } from '../rig/skeleton';
import { projectHead } from './head';
import { RIB_EXPANSION } from './torso';

/** A working area, which moves with its bone. */
export type Highlight = BoneReference & {
  /** In the bone's frame. */
  center: Vector;
  radius: number;
};

export function projectHighlight(skeleton: Skeleton, highlight: Highlight): Circle {
  const { center, radius } = highlight;
  return projectSphere(getBone(skeleton, highlight), center[0], center[1], center[2], radius);
}

/** Two concentric discs for each highlight, which give it a soft edge. */
export function traceHighlights(
  skeleton: Skeleton,
  highlights: Highlight[],
): Record<'outer' | 'inner', string> {
  const paths = { outer: '', inner: '' };
  for (const highlight of highlights) {
    const { x, y, radius } = projectHighlight(skeleton, highlight);
    paths.outer += traceCircle({ x, y, radius });
    paths.inner += traceCircle({ x, y, radius: radius * 0.68 });
  }
  return paths;
}

/** The three lowest pairs of ribs, which swing outward and up on the breath in. */
export function traceRibs({ ribs, pose }: Skeleton, build: Build): Record<'lines', string> {
  const spread = RIB_EXPANSION * pose.ribBreath;
  let lines = '';
  for (let index = 0; index < 6; index++) {
    const sign = index % 2 ? 1 : -1;
    const row = index >> 1;
    const y = -4.5 - row * 3.2;
    const outerX = build.waistWidth - 1.2 - row * 0.4 + spread;
    const innerX = 2 + row * 1.3 + spread * 0.6;
    lines += traceSpline([
      projectPoint(ribs, innerX * sign, y, 9),
      projectPoint(ribs, (innerX * 0.45 + outerX * 0.55) * sign, y - 3.4 + spread * 0.4, 8),
      projectPoint(ribs, outerX * sign, y - 2.6 + spread * 0.7, 3),
    ]);
  }
  return { lines };
}

const AIR_LINE_COUNT = 3;
/** Dashes that pass along each line in one cycle. An integer keeps the loop seamless. */
const AIR_DASH_RATE = 5;

/** Dashes that travel into the nose or away from the lips. */
export function traceAir({ head: frame, pose }: Skeleton, phase: number): Record<'lines', string> {
  const strength = Math.abs(pose.airflow);
  if (strength < 0.05) return { lines: '' };
  const { head } = projectHead(frame);
  const isExhaling = pose.airflow > 0;
  let lines = '';
  for (let line = 0; line < AIR_LINE_COUNT; line++) {
    const fan = line - 1;
    const projectOnLine = (fraction: number): Point => {
      const distance = clamp(fraction, 0, 1);
      return isExhaling
        ? projectPoint(
            head,
            0,
            -5.7 - 1.5 * distance + fan * (1.1 + 2.6 * distance ** 2),
            12.6 + 12 * distance,
          )
        : projectPoint(
            head,
            0,
            -4 - (4.5 - 2.6 * fan) * distance ** 1.6 + fan * 1.1,
            12.4 + fan * 0.5 + 9 * distance,
          );
    };
    for (let dash = 0; dash < 2; dash++) {
      const travel = (((phase * AIR_DASH_RATE + line * 0.17 + dash * 0.5) % 1) + 1) % 1;
      const middle = (isExhaling ? travel : 1 - travel) * 1.3 - 0.15;
      const halfLength = 0.2 * strength;
      if (middle + halfLength <= 0 || middle - halfLength >= 1) continue;
      lines += traceSpline([
        projectOnLine(middle - halfLength),
        projectOnLine(middle),
        projectOnLine(middle + halfLength),
      ]);
    }
  }
  return { lines };
}
