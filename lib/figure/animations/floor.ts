import { RADIANS_PER_DEGREE, type Vector } from '../geometry/vector';
import { applyPatch, type PosePatch } from '../rig/pose';
import { createRig, LEFT_ARM, NEAR_BODY, RIGHT_ARM, STANDING } from './staging';
import {
  BREATH_TIMING,
  BREATHE_OUT_FIRST,
  KEY_PHASE,
  moveAlongArc,
  moveOutAndBack,
  pointOutAndBack,
  SLOW_BREATH,
} from './timing';
import type { AnimationDefinition, Props, Shot } from './types';

const SUPINE = applyPatch(STANDING, {
  body: { root: [0, 9.7, -50], pelvis: [-90, 0, 0], head: [5, 0, 0] },
  both: {
    ankle: [10, 7.5, 46],
    kneePole: [0.05, 1, 0],
    footYaw: 4,
    shoulder: [0, 0, -3],
    wrist: [25, 2.3, 6.4],
    fingerDirection: [0, -0.05, 1],
    palmNormal: [0, -1, 0],
    elbowPole: [1, 0, -0.1],
    fingerCurl: 0.03,
  },
});

const SUPINE_RIG = createRig('world', { root: 'neck', headYaw: -8 });

function placeMat(footEndZ: number): Props {
  return { mat: { x: [-32, 32], z: [-82, footEndZ] } };
}

function shootFromSide(pitch: number, target: Vector = [0, 16, 0]): Shot {
  return {
    camera: { yaw: 86, pitch, target },
    drawOrder: [...LEFT_ARM, 'leftLeg', ...NEAR_BODY],
  };
}

/** The back bends so that both the pelvis and the shoulders stay on the mat. */
function tiltPelvis(angle: number): PosePatch {
  return {
    body: {
      pelvis: [-90 + angle, 0, 0],
      lumbar: [-1.71 * angle, 0, 0],
      thoracic: [0.71 * angle, 0, 0],
    },
  };
}

const lyingPelvicTilts: AnimationDefinition = {
  // The hands lie on the chest, where they leave the gap under the back in view.
  base: applyPatch(SUPINE, {
    ...tiltPelvis(19),
    both: {
      shoulder: [0, 0, 0],
      wrist: [7, -3, 1],
      fingerDirection: [-0.8, 0.6, 0],
      palmNormal: [0, 0, -1],
      elbowPole: [0.55, -1, 0.1],
      fingerCurl: 0.14,
    },
  }),
  rig: { ...SUPINE_RIG, leftHand: 'chest', rightHand: 'chest' },
  props: placeMat(72),
  shot: shootFromSide(0, [0, 6, -10]),
  thumbnail: { ...shootFromSide(3, [0, 20, -19]), size: 126 },
  keyframes: moveOutAndBack(tiltPelvis(-17)),
  keyPhase: 0.08,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    pointOutAndBack([
      [0, 43, 4],
      [0, 45, -9],
      [0, 35, -17],
    ]),
  ],
  highlights: [{ bone: 'pelvis', center: [0, 4, 4], radius: 12 }],
  easier: { rangeScale: 0.55 },
};

const lyingBreathing: AnimationDefinition = {
  base: applyPatch(SUPINE, {
    body: { eyesClosed: 1, smile: 0.15 },
    both: {
      shoulder: [0, 0, -1],
      wrist: [13, -1, -2.4],
      fingerDirection: [-0.75, -0.45, 0.4],
      palmNormal: [-0.4, 0, -1],
      elbowPole: [1, -0.3, -0.4],
      fingerCurl: 0.2,
    },
  }),
  rig: { ...SUPINE_RIG, leftHand: 'belly', rightHand: 'belly' },
  props: placeMat(72),
  shot: shootFromSide(9),
  keyframes: moveOutAndBack({ body: { bellyBreath: 1, chestBreath: 0.4 } }, BREATH_TIMING),
  keyPhase: 0.2,
  breathing: SLOW_BREATH,
  arrows: [],
  highlights: [],
  easier: { rangeScale: 0.6 },
};

const lyingHeelSlides: AnimationDefinition = {
  base: SUPINE,
  rig: SUPINE_RIG,
  props: placeMat(98),
  shot: shootFromSide(13),
  keyframes: moveOutAndBack({ right: { ankle: [10, 7.5, 82], forefootLift: 52 } }),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    pointOutAndBack([
      [0, 36, 58],
      [0, 36, 86],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'thigh', center: [0, 0, 26], radius: 16 }],
  easier: { rangeScale: 0.55 },
};

const bridge: AnimationDefinition = {
  base: SUPINE,
  rig: SUPINE_RIG,
  props: placeMat(72),
  shot: shootFromSide(9),
  keyframes: moveOutAndBack({
    body: { root: [0, 8.6, -50], pelvis: [-114, 0, 0], thoracic: [8, 0, 0], head: [26, 0, 0] },
  }),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    pointOutAndBack([
      [0, 48, -6],
      [0, 68, -6],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'thigh', center: [0, -2.4, 5], radius: 17 }],
  easier: {
    rangeScale: 0.22,
    arrows: [
      pointOutAndBack([
        [0, 34, -8],
        [0, 50, -8],
      ]),
    ],
  },
};

// In the side-lying space, the figure's left is down and the hip centre is the origin.
const clamshell: AnimationDefinition = {
  base: applyPatch(STANDING, {
    body: { root: [0, 0, 0], lumbar: [0, 0, -3], thoracic: [4, 0, 0], head: [2, -6, 26] },
    both: { footPitch: 52, footYaw: 0, fingerCurl: 0.08 },
    left: {
      ankle: [12.6, -56, 0],
      kneePole: [0.04, 0, 1],
      wrist: [13.5, 65, -5],
      elbowPole: [0.08, 0.5, 1],
      palmNormal: [-1, 0, 0],
    },
    right: {
      ankle: [-3.4, -56, 0],
      kneePole: [-0.1, 0, 1],
      wrist: [-14.8, 30, 29],
      fingerDirection: [0, 0.85, 0.5],
      palmNormal: [-1, 0, 0],
      elbowPole: [0.5, -1, 0.2],
    },
  }),
  rig: createRig('world', { sideLyingHeight: 17.5 }),
  props: { mat: { x: [-82, 86], z: [-24, 46] } },
  shot: {
    camera: { yaw: 10, pitch: 15, target: [0, 18, 10] },
    drawOrder: ['leftLeg', 'pelvis', 'rightLeg', ...LEFT_ARM, 'torso', 'glow', ...RIGHT_ARM],
  },
  keyframes: moveOutAndBack({ right: { kneePole: [0.72, 0, 0.7], footRoll: -14 } }),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    pointOutAndBack([
      [-60, 38, 24],
      [-59, 50, 22],
      [-51, 59, 16],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'thigh', center: [-2, 0, 5], radius: 16 }],
  easier: { rangeScale: 0.5 },
};

const ALL_FOURS = applyPatch(STANDING, {
  body: { root: [0, 46.4, 0], pelvis: [81, 0, 0], head: [8, 0, 0] },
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
  props: { mat: { x: [-32, 32], z: [-92, 84] } },
  shot: shootFromSide(9, [0, 34, 8]),
  keyframes: moveAlongArc(reachOpposite),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    pointOutAndBack([
      [0, 72, 84],
      [0, 72, 106],
    ]),
    pointOutAndBack([
      [0, 68, -50],
      [0, 68, -74],
    ]),
  ],
  highlights: [{ bone: 'waist', center: [0, 0, 0], radius: 19 }],
  easier: {
    keyframes: moveOutAndBack({ right: { ankle: [9, 8.5, -68], footPitch: 142 } }),
    arrows: [
      pointOutAndBack([
        [0, 34, -52],
        [0, 34, -76],
      ]),
    ],
  },
};

export const FLOOR_ANIMATIONS = {
  'lying-breathing': lyingBreathing,
  'lying-pelvic-tilts': lyingPelvicTilts,
  'lying-heel-slides': lyingHeelSlides,
  bridge,
  clamshell,
  'bird-dog': birdDog,
};
