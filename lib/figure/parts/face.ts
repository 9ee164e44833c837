'worklet';

// A feature shrinks as it turns away, so that it neither pops nor crosses the silhouette.
import { continueSpline, traceCircle, traceEllipse, traceSpline } from '../geometry/path';
import {
  projectEllipsoid,
  projectFlatPoint,
  projectSphere,
  type Point,
} from '../geometry/projection';
import { clamp, type Frame, type Vector } from '../geometry/vector';
import type { SideSign } from '../rig/limbs';
import type { BodyPose } from '../rig/pose';
import type { ProjectedHead } from './head';

type FacePaths = Record<
  'cheeks' | 'eyes' | 'eyelids' | 'glints' | 'brows' | 'lips' | 'mouthOpening' | 'creases',
  string
>;

const EYE_X = 3.1;
const EYE_Z = 6.7;
const BROW_TRAVEL = 1.5;

function traceEye(
  paths: FacePaths,
  head: Frame,
  size: number,
  sign: SideSign,
  pose: BodyPose,
  isDetailed: boolean,
): void {
  const x = EYE_X * sign;
  const span = size * sign;
  const inner = projectFlatPoint(head, x - 1.15 * span, -0.1, EYE_Z + 0.35 * size);
  const outer = projectFlatPoint(head, x + 1.35 * span, -0.05, EYE_Z - 0.7 * size);
  if (pose.eyesClosed > 0.6) {
    paths.eyelids += traceSpline([inner, projectFlatPoint(head, x, -1.2 * size, EYE_Z), outer]);
  } else {
    const height =
      0.86 * size * (1 - pose.eyesClosed) * (1 + 0.2 * pose.browLift - 0.3 * pose.smile);
    paths.eyes += traceEllipse(projectEllipsoid(head, x, 0, EYE_Z, 0.7 * size, height, 0.6 * size));
    if (isDetailed) {
      paths.eyelids += traceSpline([inner, projectFlatPoint(head, x, 1.75 * height, EYE_Z), outer]);
      paths.glints += traceCircle(
        projectSphere(head, x + 0.22, 0.25 * height, EYE_Z + 0.2, 0.22 * height),
      );
    }
  }
  const browY = 2.2 + BROW_TRAVEL * pose.browLift;
  paths.brows += traceSpline([
    projectFlatPoint(head, x - 1.3 * span, browY + 0.1, 7.1 + 0.35 * size),
    projectFlatPoint(head, x + 0.4 * span, browY + (0.75 + 0.5 * pose.browLift) * size, 7),
    projectFlatPoint(head, x + 1.65 * span, browY - 0.15, 7 - 0.8 * size),
  ]);
}

function traceMouth(
  paths: FacePaths,
  head: Frame,
  toCamera: Vector,
  { smile, lipPurse }: BodyPose,
): void {
  const halfWidth = 2.05 + 1.25 * smile - 1.15 * lipPurse;
  const cornerRise = 0.55 + 0.95 * smile - 0.55 * lipPurse;
  const y = -5.5;
  const z = 7.7 + 1.5 * lipPurse;
  const projectCorner = (sign: SideSign): Point => {
    const facing = toCamera[0] * sign;
    const extent = clamp(1.3 + facing * 1.3, 0, 1);
    return projectFlatPoint(
      head,
      halfWidth * sign * extent,
      y + cornerRise * extent,
      z - 0.9 * extent - 0.5 * Math.max(0, facing),
    );
  };
  const right = projectCorner(-1);
  const left = projectCorner(1);
  const middleX = -0.5 * toCamera[0];
  const upperLip = projectFlatPoint(
    head,
    middleX,
    y - 0.3 - 0.9 * smile + 1.9 * lipPurse,
    z + 0.5 * lipPurse,
  );
  const lowerLip = projectFlatPoint(
    head,
    middleX,
    y - 1.4 - 1.1 * smile - 0.4 * lipPurse,
    z - 0.2 + 0.6 * lipPurse,
  );
  paths.lips = traceSpline([right, lowerLip, left]) + continueSpline([left, upperLip, right]) + 'Z';
  if (lipPurse > 0.05) {
    paths.mouthOpening = traceEllipse(
      projectEllipsoid(head, 0, y, z - 0.2, 0.45 * lipPurse, 0.33 * lipPurse, 0.3 * lipPurse),
    );
  }
}

/** A nostril curve from the front, which grows into the far side of the bridge as the head turns. */
function traceNose(head: Frame, toCamera: Vector): string {
  const size = clamp((toCamera[2] - 0.5) * 6, 0, 1);
  if (size === 0) return '';
  const leftRise = clamp(-toCamera[0] * 2.2, 0, 1) * size;
  const rightRise = clamp(toCamera[0] * 2.2, 0, 1) * size;
  return traceSpline([
    projectFlatPoint(
      head,
      -0.9 * size * (1 - rightRise),
      -2.8 + 1.8 * rightRise,
      8.4 + 0.4 * rightRise,
    ),
    projectFlatPoint(head, -0.4 * size, -3.35 + 0.6 * rightRise, 8.5 + 1.3 * rightRise),
    projectFlatPoint(head, 0.4 * size, -3.35 + 0.6 * leftRise, 8.5 + 1.3 * leftRise),
    projectFlatPoint(
      head,
      0.9 * size * (1 - leftRise),
      -2.8 + 1.8 * leftRise,
      8.4 + 0.4 * leftRise,
    ),
  ]);
}

/** Forehead lines and smile lines, which grow with the expression. */
function traceExpressionLines(head: Frame, { browLift, smile }: BodyPose): string {
  let path = '';
  if (browLift > 0.2) {
    const halfWidth = 2.6 * browLift;
    path += traceSpline([
      projectFlatPoint(head, -halfWidth, 5.3, 7),
      projectFlatPoint(head, 0, 5.3 + 0.7 * browLift, 7.6),
      projectFlatPoint(head, halfWidth, 5.3, 7),
    ]);
  }
  if (smile > 0.3) {
    for (let sign = -1; sign <= 1; sign += 2) {
      const x = (2.6 + 1.25 * smile) * sign;
      const y = -4.85 + 0.95 * smile;
      path += traceSpline([
        projectFlatPoint(head, x - 0.6 * smile * sign, y + 0.7 * smile, 6.8),
        projectFlatPoint(head, x + 0.15 * sign, y + 0.3 * smile, 6.7),
        projectFlatPoint(head, x + 0.25 * sign, y - 0.5 * smile, 6.6),
      ]);
    }
  }
  return path;
}

export function traceFace(
  { head, toCamera }: ProjectedHead,
  pose: BodyPose,
  isDetailed: boolean,
): FacePaths {
  const creases = traceNose(head, toCamera) + traceExpressionLines(head, pose);
  const paths = {
    cheeks: '',
    eyes: '',
    eyelids: '',
    glints: '',
    brows: '',
    lips: '',
    mouthOpening: '',
    creases,
  };
  for (let index = 0; index < 2; index++) {
    const sign = index === 0 ? -1 : 1;
    const facing = toCamera[0] * sign;
    const eyeSize = clamp((facing * 0.56 + toCamera[2] * 0.83) * 4, 0, 1);
    if (eyeSize > 0.25) traceEye(paths, head, eyeSize, sign, pose, isDetailed);
    const cheekSize = clamp((facing + toCamera[2]) * 1.7 - 0.5, 0, 1);
    if (cheekSize > 0) {
      paths.cheeks += traceCircle(
        projectSphere(
          head,
          4.4 * sign,
          -2.8 + 0.7 * pose.smile,
          5.2,
          (1.6 + 0.3 * pose.smile) * cheekSize,
        ),
      );
    }
  }
  traceMouth(paths, head, toCamera, pose);
  return paths;
}
