// Start poses, rigs and shots that several exercises share.
import type { Camera } from '../geometry/projection';
import type { Vector } from '../geometry/vector';
import { applyPatch, type Pose, type SidePose } from '../rig/pose';
import type { HandAnchor, Rig } from '../rig/skeleton';
import type { CloseUp, DrawSlot, Props, Shot } from './types';

export const STANDING_HIP_HEIGHT = 87.25;
export const SEATED_HIP_HEIGHT = 49.3;

/** For the 'shoulder' anchor. */
export const HANGING_ARM = {
  wrist: [6.5, -50.4, 3.5],
  fingerDirection: [0, 0, 0],
  palmNormal: [-1, 0, -0.3],
  elbowPole: [0.3, 0, -1],
  fingerCurl: 0.2,
} satisfies Partial<SidePose>;

const NEUTRAL_SIDE: SidePose = {
  ...HANGING_ARM,
  ankle: [9, 7.5, 0],
  kneePole: [0.08, 0.3, 1],
  footYaw: 8,
  heelLift: 0,
  forefootLift: 0,
  footPitch: 0,
  footRoll: 0,
  toeLift: 0,
  hipFlexion: 0,
  hipAbduction: 0,
  kneeExtension: 0,
  shoulder: [0, 0, 0],
  elbowFlexion: 0,
  wristExtension: 0,
  fingerSpread: 0.1,
};

export const STANDING: Pose = {
  body: {
    root: [0, STANDING_HIP_HEIGHT, 2],
    pelvis: [0, 0, 0],
    lumbar: [0, 0, 0],
    thoracic: [0, 0, 0],
    head: [0, 0, 0],
    chestBreath: 0,
    ribBreath: 0,
    bellyBreath: 0,
    eyesClosed: 0,
    browLift: 0,
    smile: 0,
    lipPurse: 0,
    airflow: 0,
  },
  left: NEUTRAL_SIDE,
  right: NEUTRAL_SIDE,
};

/** For the 'thigh' anchor. */
const HAND_ON_THIGH: Partial<SidePose> = {
  wrist: [2.5, 2.6, 19],
  fingerDirection: [-0.24, -0.19, 1],
  palmNormal: [-0.25, -1, 0],
  elbowPole: [0.4, 0, -1],
  fingerCurl: 0.12,
  fingerSpread: 0.2,
};

export const SEATED = applyPatch(STANDING, {
  body: { root: [0, SEATED_HIP_HEIGHT, 0], thoracic: [3, 0, 0], head: [-2, 0, 0] },
  both: { ...HAND_ON_THIGH, ankle: [11, 7.5, 42], kneePole: [0.09, 1, 1] },
});

/** Leaning on the backrest. */
export const SEATED_SUPPORTED = applyPatch(SEATED, {
  body: { pelvis: [-7, 0, 0], thoracic: [8, 0, 0], head: [0, 0, 0] },
  both: { wrist: [2.5, 2.9, 16] },
});

export function createRig(hands: HandAnchor, overrides?: Partial<Rig>): Rig {
  return { root: 'pelvis', leftHand: hands, rightHand: hands, ...overrides };
}

/** `z` 0 puts the backrest against the back of a seated figure. */
export function placeChair(z: number): Props {
  return { chair: { position: [0, 0, z], yaw: 0 } };
}

/** A chair ahead of a standing figure, with its back toward the figure. */
export const SUPPORT_CHAIR = placeChair(52);

/** Both hands wrapped over the back of `SUPPORT_CHAIR`, for the 'world' anchor. */
export const BEHIND_CHAIR = applyPatch(STANDING, {
  both: {
    wrist: [12, 90.6, 27],
    fingerDirection: [-0.05, -0.08, 1],
    palmNormal: [0, -1, 0],
    elbowPole: [0.45, -0.2, -1],
    fingerCurl: 0.6,
  },
});

export const LEFT_ARM: DrawSlot[] = ['leftUpperArm', 'leftForearm'];
export const RIGHT_ARM: DrawSlot[] = ['rightUpperArm', 'rightForearm'];
export const CHAIR: DrawSlot[] = ['chairBack', 'chairSeat'];
/** Everything that is nearer than the left limbs, seen from the figure's right. */
export const NEAR_BODY: DrawSlot[] = ['pelvis', 'rightLeg', 'torso', ...RIGHT_ARM];

const SEATED_TARGET: Vector = [0, 72, 15];

export function createSeatedSideShot(yaw: number, leftArm: 'onLap' | 'hanging' = 'onLap'): Shot {
  return {
    camera: { yaw, pitch: 5, target: SEATED_TARGET },
    drawOrder:
      leftArm === 'onLap'
        ? [...CHAIR, 'leftLeg', ...LEFT_ARM, ...NEAR_BODY]
        : ['chairBack', ...LEFT_ARM, 'chairSeat', 'leftLeg', ...NEAR_BODY],
  };
}

export function createSeatedFrontShot(yaw: number, pitch = 6): Shot {
  return {
    camera: { yaw, pitch, target: SEATED_TARGET },
    drawOrder: [...CHAIR, 'pelvis', 'leftLeg', 'rightLeg', 'torso', ...LEFT_ARM, ...RIGHT_ARM],
    showsLap: true,
  };
}

export function createFloorSideShot(pitch: number, target: Vector = [0, 16, 0]): Shot {
  return {
    camera: { yaw: 86, pitch, target },
    drawOrder: [...LEFT_ARM, 'leftLeg', ...NEAR_BODY],
  };
}

/** A close-up of the head and shoulders. */
export function createPortraitCloseUp(camera: Camera, size: number): CloseUp {
  const drawOrder: DrawSlot[] =
    camera.yaw === 0 ? ['torso', 'leftUpperArm', 'rightUpperArm'] : ['torso', 'rightUpperArm'];
  return { camera, drawOrder, size, detail: 'face' };
}

export function cropShot(shot: Shot, target: Vector, size: number): CloseUp {
  return { ...shot, camera: { ...shot.camera, target }, size };
}
