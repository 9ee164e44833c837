import type { Vector } from '../geometry/vector';

/** Lengths are centimetres and angles degrees. Rotations are [pitch forward, yaw left, roll left]. */
export type BodyPose = {
  /** Position of the hip centre, or of the neck base when `Rig.root` is 'neck'. */
  root: Vector;
  pelvis: Vector;
  /** Rotation of the lower back, spread over its segments. */
  lumbar: Vector;
  /** Rotation of the upper back, spread over its segments. */
  thoracic: Vector;
  head: Vector;
  /** This channel and the following ones range from 0 to 1. */
  chestBreath: number;
  ribBreath: number;
  bellyBreath: number;
  eyesClosed: number;
  browLift: number;
  smile: number;
  lipPurse: number;
  /** Strength of the drawn air stream: positive through the lips, negative into the nose. */
  airflow: number;
};

/** The x of every vector points away from the midline, so that one value serves both sides. */
export type SidePose = {
  /** Inverse-kinematics target: position of the ankle with the foot flat. */
  ankle: Vector;
  /** Direction in which the knee points. */
  kneePole: Vector;
  footYaw: number;
  /** Pivots on the ball of the foot. */
  heelLift: number;
  /** Pivots on the heel. */
  forefootLift: number;
  /** Pivots on the ankle; positive points the toes. */
  footPitch: number;
  /** Positive lifts the outer edge. */
  footRoll: number;
  toeLift: number;
  /** The next three rotate the solved leg, so that a free foot moves on an arc. */
  hipFlexion: number;
  hipAbduction: number;
  kneeExtension: number;
  /** Translation of the shoulder girdle, in the chest's frame. */
  shoulder: Vector;
  /** Inverse-kinematics target, in the frame of the hand's anchor. */
  wrist: Vector;
  /** In the anchor's frame. A zero vector keeps the wrist straight. */
  fingerDirection: Vector;
  /** In the anchor's frame. */
  palmNormal: Vector;
  /** Direction in which the elbow points, in the chest's frame. */
  elbowPole: Vector;
  /** The next two rotate the solved arm. */
  elbowFlexion: number;
  wristExtension: number;
  /** From 0 to 1. */
  fingerCurl: number;
  fingerSpread: number;
};

export type Pose = { body: BodyPose; left: SidePose; right: SidePose };

export type PosePatch = {
  body?: Partial<BodyPose>;
  both?: Partial<SidePose>;
  left?: Partial<SidePose>;
  right?: Partial<SidePose>;
};

/** A pose's channels by name, for code that treats all of them alike. */
export type Channels = Record<string, number | Vector>;

export const POSE_GROUPS = ['body', 'left', 'right'] as const;

export function applyPatch(pose: Pose, patch: PosePatch): Pose {
  return {
    body: { ...pose.body, ...patch.body },
    left: { ...pose.left, ...patch.both, ...patch.left },
    right: { ...pose.right, ...patch.both, ...patch.right },
  };
}

/** Swaps left and right. */
export function mirrorPatch({ body, both, left, right }: PosePatch): PosePatch {
  const mirroredBody = { ...body };
  if (body?.root) mirroredBody.root = [-body.root[0], body.root[1], body.root[2]];
  for (const channel of ['pelvis', 'lumbar', 'thoracic', 'head'] as const) {
    const rotation = body?.[channel];
    if (rotation) mirroredBody[channel] = [rotation[0], -rotation[1], -rotation[2]];
  }
  return { body: mirroredBody, both, left: right, right: left };
}

function scaleChannels<Group extends Channels>(
  base: Group,
  target: Partial<Group>,
  factor: number,
): Partial<Group> {
  const scaleValue = (from: number, to: number): number => from + (to - from) * factor;
  const entries = Object.entries(target as Channels).map(([channel, value]) => [
    channel,
    typeof value === 'number'
      ? scaleValue(base[channel] as number, value)
      : value.map((component, index) => scaleValue((base[channel] as Vector)[index]!, component)),
  ]);
  return Object.fromEntries(entries) as Partial<Group>;
}

/** Multiplies the difference between `patch` and `base` by `factor`. */
export function scalePatch(base: Pose, patch: PosePatch, factor: number): PosePatch {
  return {
    body: scaleChannels(base.body, { ...patch.body }, factor),
    left: scaleChannels(base.left, { ...patch.both, ...patch.left }, factor),
    right: scaleChannels(base.right, { ...patch.both, ...patch.right }, factor),
  };
}
