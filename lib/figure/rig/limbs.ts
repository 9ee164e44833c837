'worklet';

import {
  addScaled,
  clamp,
  cross,
  getLength,
  moveFrame,
  normalize,
  rotateFrame,
  subtract,
  transferDirection,
  transformDirection,
  transformPoint,
  translateFrame,
  type Frame,
  type Vector,
} from '../geometry/vector';
import type { SidePose } from './pose';
import { BALL_OFFSET, BONE_LENGTHS, FOOT_PIVOT_DROP, HEEL_OFFSET } from './proportions';

/** +1 for the left side, −1 for the right. */
export type SideSign = 1 | -1;

/** A limb bone has z along its length, and y toward the point of the knee or elbow. */
type BonePair = { upper: Frame; lower: Frame };
export type Leg = { thigh: Frame; shin: Frame; foot: Frame; toes: Frame };
/** The hand has z along the fingers and y out of its back. */
export type Arm = { upperArm: Frame; forearm: Frame; hand: Frame };

/** Two-bone inverse kinematics. An unreachable `target` is clamped; the bones never stretch. */
function solveBonePair(
  root: Vector,
  target: Vector,
  pole: Vector,
  upperLength: number,
  lowerLength: number,
): BonePair {
  const offset = subtract(target, root);
  const axis = normalize(offset);
  const distance = clamp(
    getLength(offset),
    Math.abs(upperLength - lowerLength) + 1,
    upperLength + lowerLength - 0.01,
  );
  const hinge = normalize(cross(pole, axis));
  const along = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const across = Math.sqrt(upperLength ** 2 - along ** 2);
  const joint = addScaled(addScaled(root, axis, along), cross(axis, hinge), across);
  const upperAxis = normalize(subtract(joint, root));
  const lowerAxis = normalize(subtract(addScaled(root, axis, distance), joint));
  return {
    upper: { origin: root, x: hinge, y: cross(upperAxis, hinge), z: upperAxis },
    lower: { origin: joint, x: hinge, y: cross(lowerAxis, hinge), z: lowerAxis },
  };
}

function transformSideDirection(frame: Frame, direction: Vector, sign: SideSign): Vector {
  return transformDirection(frame, direction[0] * sign, direction[1], direction[2]);
}

/** Pitches `foot` about the pivot that lies `pivotOffset` ahead of the ankle. */
function pivotFoot(foot: Frame, pivotOffset: number, pitch: number): Frame {
  if (!pitch) return foot;
  const pivot = translateFrame(foot, 0, -FOOT_PIVOT_DROP, pivotOffset);
  return translateFrame(rotateFrame(pivot, pitch, 0, 0), 0, FOOT_PIVOT_DROP, -pivotOffset);
}

export function solveLeg(space: Frame, hip: Vector, pose: SidePose, sign: SideSign): Leg {
  const { ankle, heelLift, forefootLift, kneeExtension } = pose;
  const footYaw = pose.footYaw * sign;
  const flatFoot = rotateFrame(
    translateFrame(space, ankle[0] * sign, ankle[1], ankle[2]),
    0,
    footYaw,
    0,
  );
  const ankleTarget = pivotFoot(
    pivotFoot(flatFoot, BALL_OFFSET, heelLift),
    HEEL_OFFSET,
    -forefootLift,
  ).origin;

  const legSpace = rotateFrame(space, -pose.hipFlexion, 0, -pose.hipAbduction * sign);
  const { upper: thigh, lower } = solveBonePair(
    hip,
    addScaled(hip, transferDirection(subtract(ankleTarget, hip), space, legSpace), 1),
    transformSideDirection(legSpace, pose.kneePole, sign),
    BONE_LENGTHS.thigh,
    BONE_LENGTHS.shin,
  );
  const shin = rotateFrame(lower, -kneeExtension, 0, 0);
  const foot = rotateFrame(
    moveFrame(legSpace, transformPoint(shin, 0, 0, BONE_LENGTHS.shin)),
    heelLift - forefootLift + pose.footPitch - kneeExtension,
    footYaw,
    -pose.footRoll * sign,
  );
  const ball = translateFrame(foot, 0, -FOOT_PIVOT_DROP, BALL_OFFSET);
  return { thigh, shin, foot, toes: rotateFrame(ball, -heelLift - pose.toeLift, 0, 0) };
}

export function solveArm(
  anchor: Frame,
  chest: Frame,
  shoulder: Vector,
  pose: SidePose,
  sign: SideSign,
): Arm {
  const { wrist, fingerDirection, elbowFlexion } = pose;
  const { upper: upperArm, lower } = solveBonePair(
    shoulder,
    transformPoint(anchor, wrist[0] * sign, wrist[1], wrist[2]),
    transformSideDirection(chest, pose.elbowPole, sign),
    BONE_LENGTHS.upperArm,
    BONE_LENGTHS.forearm,
  );
  const forearmWeight = Math.max(0, 1 - getLength(fingerDirection));
  let fingers = normalize(
    addScaled(transformSideDirection(anchor, fingerDirection, sign), lower.z, forearmWeight),
  );
  let palmNormal = transformSideDirection(anchor, pose.palmNormal, sign);

  const forearm = rotateFrame(lower, elbowFlexion, 0, 0);
  if (elbowFlexion) {
    fingers = transferDirection(fingers, lower, forearm);
    palmNormal = transferDirection(palmNormal, lower, forearm);
  }
  const across = normalize(cross(fingers, palmNormal));
  const hand = {
    origin: transformPoint(forearm, 0, 0, BONE_LENGTHS.forearm),
    x: across,
    y: cross(fingers, across),
    z: fingers,
  };
  return { upperArm, forearm, hand: rotateFrame(hand, -pose.wristExtension, 0, 0) };
}
