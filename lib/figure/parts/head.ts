'worklet';

import { traceHull } from '../geometry/outline';
import { traceEllipse, traceSpline } from '../geometry/path';
import { flattenFrame, projectEllipsoid, projectFlatPoint } from '../geometry/projection';
import { clamp, type Frame, type Vector } from '../geometry/vector';

/** `head` is the flattened head frame, and `toCamera` the direction of the camera in that frame. */
export type ProjectedHead = { head: Frame; toCamera: Vector };

/** A head slightly larger than life keeps the face legible on a phone. */
const HEAD_SCALE = 1.15;

export function projectHead(bone: Frame): ProjectedHead {
  return { head: flattenFrame(bone, HEAD_SCALE), toCamera: [bone.x[2], bone.y[2], bone.z[2]] };
}

function traceSkull(head: Frame, jawWidth: number, lipPurse: number): string {
  const masses = [
    projectEllipsoid(head, 0, 2.4, -0.1, 7.6, 8.4, 8.9),
    projectEllipsoid(head, 0, -2.6, 2, 6.9 * jawWidth, 6.1, 6.7),
    projectEllipsoid(head, 0, -6.4, 4.9, 3.5 * jawWidth ** 2, 2.9, 3.2),
  ];
  const nose = [
    projectEllipsoid(head, 0, 0.4, 8, 0.6, 0.6, 0.6),
    projectEllipsoid(head, 0, -2.3, 9.5, 1.05, 1.05, 1.15),
    projectEllipsoid(head, 0, -2.8, 8, 1.2, 0.9, 1),
  ];
  const pursedLips =
    lipPurse > 0
      ? traceEllipse(projectEllipsoid(head, 0, -5.4, 6 + 1.2 * lipPurse, 1.8, 1.7, 2.2))
      : '';
  return traceHull(masses, head.y, 16) + traceHull(nose, head.y, 8) + pursedLips;
}

export function traceHead(
  { head, toCamera }: ProjectedHead,
  jawWidth: number,
  lipPurse: number,
): Record<'skin' | 'ears', string> {
  let skin = traceSkull(head, jawWidth, lipPurse);
  let ears = '';
  for (let sign = -1; sign <= 1; sign += 2) {
    const facing = toCamera[0] * sign;
    // The skull hides an ear that has turned this far away.
    if (facing < -0.7) continue;
    const ear = traceEllipse(projectEllipsoid(head, 7.6 * sign, -1, -0.6, 1.15, 2.05, 1.5));
    if (facing > -0.3) ears += ear;
    else skin += ear;
  }
  return { skin, ears };
}

/** The fold of the ear that faces the camera. */
export function traceEarFolds({ head, toCamera }: ProjectedHead): string {
  const size = clamp((Math.abs(toCamera[0]) - 0.3) * 4, 0, 1);
  if (size === 0) return '';
  const x = 8 * Math.sign(toCamera[0]);
  return traceSpline([
    projectFlatPoint(head, x, size - 1, -0.3),
    projectFlatPoint(head, x, size - 1, -0.3 - 1.3 * size),
    projectFlatPoint(head, x, -1 - size, -0.5),
  ]);
}
