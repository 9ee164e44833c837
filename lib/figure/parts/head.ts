'worklet';

import type { Build } from '../appearance';
import { traceHull } from '../geometry/outline';
import { traceEllipse, traceSpline } from '../geometry/path';
import { flattenFrame, projectEllipsoid, projectPoint } from '../geometry/projection';
import { clamp, type Frame, type Vector } from '../geometry/vector';
import type { Skeleton } from '../rig/skeleton';
import { traceFace, type FacePaths } from './face';
import { traceBackHair, traceFrontHair } from './hair';
import type { HairShape } from './hair-styles';

/** A head slightly larger than life keeps the face legible on a phone. */
export const HEAD_SCALE = 1.15;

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

type HeadPaths = FacePaths &
  Record<'backHair' | 'skin' | 'hair' | 'strands' | 'ears' | 'earFolds', string>;

export function traceHead(
  skeleton: Skeleton,
  build: Build,
  hairShape: HairShape,
  isDetailed: boolean,
): HeadPaths {
  const frame = skeleton.head;
  const head = flattenFrame(frame, HEAD_SCALE);
  const toCamera: Vector = [frame.x[2], frame.y[2], frame.z[2]];
  let skin = traceSkull(head, build.jawWidth, skeleton.pose.lipPurse);
  let ears = '';
  let earFolds = '';
  for (let sign = -1; sign <= 1; sign += 2) {
    const facing = toCamera[0] * sign;
    const ear = traceEllipse(projectEllipsoid(head, 7.6 * sign, -1, -0.6, 1.15, 2.05, 1.5));
    if (facing > -0.3) ears += ear;
    else skin += ear;
    const foldSize = clamp((facing - 0.3) * 4, 0, 1);
    if (foldSize === 0) continue;
    earFolds += traceSpline([
      projectPoint(head, 8 * sign, foldSize - 1, -0.3),
      projectPoint(head, 8 * sign, foldSize - 1, -0.3 - 1.3 * foldSize),
      projectPoint(head, 8 * sign, -1 - foldSize, -0.5),
    ]);
  }
  return {
    ...traceFace(head, toCamera, skeleton.pose, isDetailed),
    ...traceFrontHair(head, toCamera, hairShape),
    backHair: traceBackHair(head, hairShape),
    skin,
    ears,
    earFolds,
  };
}
