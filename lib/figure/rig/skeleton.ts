'worklet';

import type { Build } from '../appearance';
import {
  addScaled,
  moveFrame,
  normalize,
  rotateFrame,
  subtract,
  transformPoint,
  translateFrame,
  type Frame,
} from '../geometry/vector';
import { solveArm, solveLeg, type Arm, type Leg, type SideSign } from './limbs';
import type { BodyPose, Pose, SidePose } from './pose';
import { BELLY_EXPANSION, BONE_LENGTHS, HIP_HALF_WIDTH } from './proportions';

/**
 * What a wrist target is attached to. 'shoulder' keeps the world's axes. 'thigh', 'belly' and
 * 'chest' start on the body's surface, so that a resting hand fits every build.
 */
export type HandAnchor = 'world' | 'shoulder' | 'thigh' | 'belly' | 'chest';

export type Rig = {
  /** The joint that `BodyPose.root` positions. */
  root: 'pelvis' | 'neck';
  leftHand: HandAnchor;
  rightHand: HandAnchor;
  /** Turns the face toward the camera. It is not mirrored with the movement. */
  headYaw?: number;
  /** Rolls the whole pose onto its left side, with the midline this high above the floor. */
  sideLyingHeight?: number;
};

/** From the hip joints to the base of the neck, with y along the spine. */
type Spine = {
  pelvis: Frame;
  lowerBack: Frame;
  waist: Frame;
  ribs: Frame;
  chest: Frame;
  collar: Frame;
};
export type Side = Leg & Arm & { sign: SideSign; pose: SidePose };
export type Skeleton = Spine & {
  neck: Frame;
  head: Frame;
  left: Side;
  right: Side;
  pose: BodyPose;
};

export type SideName = 'left' | 'right';
type SideBoneName = keyof Leg | keyof Arm;
type BoneName = keyof Spine | 'head';
/** A bone of the trunk, or a bone of one side. */
export type BoneReference =
  { bone: BoneName; side?: undefined } | { bone: SideBoneName; side: SideName };

/** Without it, a camera that looks down makes the figure seem to frown. */
const CHIN_LIFT = 3;

function extendSpine(
  parent: Frame,
  pose: BodyPose,
  lumbarShare: number,
  thoracicShare: number,
): Frame {
  const { lumbar, thoracic } = pose;
  const frame = rotateFrame(
    parent,
    lumbar[0] * lumbarShare + thoracic[0] * thoracicShare,
    lumbar[1] * lumbarShare + thoracic[1] * thoracicShare,
    lumbar[2] * lumbarShare + thoracic[2] * thoracicShare,
  );
  const direction = normalize(addScaled(parent.y, frame.y, 1));
  return moveFrame(frame, addScaled(parent.origin, direction, BONE_LENGTHS.spineSegment));
}

function solveSpine(space: Frame, pose: BodyPose, rig: Rig): Spine {
  const root = translateFrame(space, pose.root[0], pose.root[1], pose.root[2]);
  const pelvis = rotateFrame(root, pose.pelvis[0], pose.pelvis[1], pose.pelvis[2]);
  const lowerBack = extendSpine(pelvis, pose, 0.35, 0);
  const waist = extendSpine(lowerBack, pose, 0.45, 0.1);
  const ribs = extendSpine(waist, pose, 0.2, 0.3);
  const chest = extendSpine(ribs, pose, 0, 0.35);
  const collar = extendSpine(chest, pose, 0, 0.25);
  const spine = { pelvis, lowerBack, waist, ribs, chest, collar };
  if (rig.root === 'neck') {
    const shift = subtract(root.origin, collar.origin);
    for (const frame of Object.values(spine)) frame.origin = addScaled(frame.origin, shift, 1);
  }
  return spine;
}

function solveSide(
  space: Frame,
  spine: Spine,
  pose: Pose,
  sign: SideSign,
  anchorName: HandAnchor,
  build: Build,
): Side {
  const sidePose = sign === 1 ? pose.left : pose.right;
  const { thigh, shin, foot, toes } = solveLeg(
    space,
    transformPoint(spine.pelvis, HIP_HALF_WIDTH * sign, 0, 0),
    sidePose,
    sign,
  );
  const offset = sidePose.shoulder;
  const shoulder = transformPoint(
    spine.collar,
    (build.shoulderHalfWidth + offset[0]) * sign,
    offset[1] - 6.8,
    offset[2] - 0.6,
  );

  let anchor = space;
  if (anchorName === 'shoulder') anchor = moveFrame(space, shoulder);
  if (anchorName === 'thigh') anchor = translateFrame(thigh, 0, 7.6 * build.legGirth, 0);
  if (anchorName === 'chest') anchor = translateFrame(spine.ribs, 0, 4, 10.2 + build.bust);
  if (anchorName === 'belly') {
    anchor = translateFrame(
      spine.waist,
      0,
      0,
      9.4 + build.belly + BELLY_EXPANSION * pose.body.bellyBreath,
    );
  }
  const { upperArm, forearm, hand } = solveArm(anchor, spine.collar, shoulder, sidePose, sign);
  return { thigh, shin, foot, toes, upperArm, forearm, hand, sign, pose: sidePose };
}

/** Solves in the space of `world`: a view frame for drawing, or the identity frame for measuring. */
export function solveSkeleton(world: Frame, pose: Pose, rig: Rig, build: Build): Skeleton {
  const space = rig.sideLyingHeight
    ? rotateFrame(translateFrame(world, 0, rig.sideLyingHeight, 0), 0, 0, 90)
    : world;
  const spine = solveSpine(space, pose.body, rig);
  const pitch = pose.body.head[0];
  const yaw = pose.body.head[1] + (rig.headYaw ?? 0);
  const roll = pose.body.head[2];
  const neck = rotateFrame(spine.collar, pitch * 0.5, yaw * 0.4, roll * 0.5);
  const skullBase = moveFrame(spine.collar, transformPoint(neck, 0, BONE_LENGTHS.neck, 0.6));
  // No object spread, which is slow without a JIT compiler.
  return {
    pelvis: spine.pelvis,
    lowerBack: spine.lowerBack,
    waist: spine.waist,
    ribs: spine.ribs,
    chest: spine.chest,
    collar: spine.collar,
    neck,
    head: translateFrame(rotateFrame(skullBase, pitch - CHIN_LIFT, yaw, roll), 0, 6.8, 1.9),
    left: solveSide(space, spine, pose, 1, rig.leftHand, build),
    right: solveSide(space, spine, pose, -1, rig.rightHand, build),
    pose: pose.body,
  };
}

export function getBone(skeleton: Skeleton, reference: BoneReference): Frame {
  return reference.side ? skeleton[reference.side][reference.bone] : skeleton[reference.bone];
}
