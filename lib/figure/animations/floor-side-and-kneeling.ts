import { RADIANS_PER_DEGREE } from '../geometry/vector';
import { applyPatch, type PosePatch } from '../rig/pose';
import { createFloorSideShot, createRig, cropShot, LEFT_ARM, RIGHT_ARM, STANDING } from './staging';
import {
  BREATHE_OUT_FIRST,
  createOutAndBackArrow,
  KEY_PHASE,
  moveAlongArc,
  moveOutAndBack,
} from './timing';
import type { AnimationDefinition, Shot } from './types';

/** From the front, a lifted knee points at the camera and the leg looks straight. */
const FOOT_END_SHOT: Shot = {
  camera: { yaw: 26, pitch: 13, target: [0, 18, 10] },
  drawOrder: ['pelvis', 'leftLeg', 'rightLeg', ...LEFT_ARM, 'torso', ...RIGHT_ARM],
};

// In the side-lying space, the figure's left is down and the hip centre is the origin.
const clamshell: AnimationDefinition = {
  base: applyPatch(STANDING, {
    body: { root: [0, 0, 0], lumbar: [0, 0, -3], thoracic: [4, 0, 0], head: [13, -14, 26] },
    both: { footPitch: 52, footYaw: 0, fingerCurl: 0.08 },
    left: {
      ankle: [12.6, -52, 0],
      kneePole: [0.04, 0, 1],
      wrist: [13.5, 65, -5],
      elbowPole: [-0.04, 0.5, 1],
      palmNormal: [-1, 0, 0],
    },
    right: {
      ankle: [-3.4, -52, 0],
      kneePole: [-0.1, 0, 1],
      wrist: [-14.8, 30, 29],
      fingerDirection: [0, 0.85, 0.5],
      palmNormal: [-1, 0, 0],
      elbowPole: [0.5, -1, 0.2],
    },
  }),
  rig: createRig('world', { sideLyingHeight: 17.5 }),
  props: { mat: { x: [-78, 80], z: [-24, 42] } },
  shot: FOOT_END_SHOT,
  thumbnail: {
    ...cropShot(FOOT_END_SHOT, [-2, 28, 10], 142),
    arrows: [
      [
        [26, 33],
        [27, 19],
        [36, 9],
      ],
    ],
  },
  keyframes: moveOutAndBack({ right: { kneePole: [0.72, 0, 0.7], footRoll: -14 } }),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    createOutAndBackArrow([
      [-34, 52, 36],
      [-32, 64, 32],
      [-26, 73, 24],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'thigh', center: [-2, 0, 5], radius: 22 }],
  easier: { rangeScale: 0.5 },
};

const ALL_FOURS = applyPatch(STANDING, {
  body: {
    root: [0, 46.4, 0],
    pelvis: [73.2, 0, 0],
    lumbar: [14, 0, 0],
    thoracic: [-7, 0, 0],
    head: [6, 0, 0],
  },
  both: {
    ankle: [9, 6.4, -38.9],
    kneePole: [0, -1, 1],
    footYaw: 0,
    footPitch: 150,
    wrist: [15.5, 2.4, 43.5],
    fingerDirection: [0, -0.05, 1],
    palmNormal: [0, -1, 0],
    elbowPole: [0.2, -1, -0.3],
    fingerCurl: 0.02,
    fingerSpread: 0.5,
  },
});

/** The left arm swings forward about the shoulder while the right leg extends. */
function reachOpposite(progress: number): PosePatch {
  const angle = 96 * progress * RADIANS_PER_DEGREE;
  const reach = 51.3 - 5 * Math.sin(Math.PI * progress);
  return {
    left: {
      wrist: [15.5, 53.7 - reach * Math.cos(angle), 43.5 + (reach - 1) * Math.sin(angle)],
      fingerSpread: 0.5 - 0.3 * progress,
    },
    right: {
      hipFlexion: -86 * progress,
      kneeExtension: 84 * progress ** 1.3,
      footPitch: 150 - 36 * progress,
    },
  };
}

const birdDog: AnimationDefinition = {
  base: ALL_FOURS,
  rig: createRig('world', { headYaw: -12 }),
  props: { mat: { x: [-32, 32], z: [-98, 84] } },
  shot: createFloorSideShot(9, [0, 34, 8]),
  keyframes: moveAlongArc(reachOpposite),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    createOutAndBackArrow([
      [0, 72, 84],
      [0, 72, 106],
    ]),
    createOutAndBackArrow([
      [0, 68, -50],
      [0, 68, -74],
    ]),
  ],
  highlights: [{ bone: 'waist', center: [0, 0, 0], radius: 25 }],
  easier: {
    keyframes: moveOutAndBack({ right: { ankle: [9, 13.5, -70.5], footPitch: 128 } }),
    arrows: [
      createOutAndBackArrow([
        [0, 34, -52],
        [0, 34, -76],
      ]),
    ],
  },
};

export const FLOOR_SIDE_AND_KNEELING_ANIMATIONS = { clamshell, 'bird-dog': birdDog };
