import { applyPatch, type PosePatch } from '../rig/pose';
import { createFloorSideShot, createRig, STANDING } from './staging';
import {
  BREATH_TIMING,
  BREATHE_OUT_FIRST,
  createOutAndBackArrow,
  KEY_PHASE,
  moveOutAndBack,
  SLOW_BREATH,
} from './timing';
import type { AnimationDefinition, Props } from './types';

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
  shot: createFloorSideShot(11),
  // The camera is level with the mat, which would otherwise fill the gap under the back.
  closeUp: { ...createFloorSideShot(-1.8, [0, 16, -8]), size: 80, horizon: -16 },
  thumbnail: {
    ...createFloorSideShot(8, [0, 24, -24]),
    size: 112,
    arrows: [
      [
        [68, 34],
        [54, 22],
        [44, 42],
      ],
    ],
  },
  keyframes: moveOutAndBack(tiltPelvis(-17)),
  keyPhase: 0.08,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    createOutAndBackArrow([
      [0, 41, 6],
      [0, 43, -7],
      [0, 30, -14],
    ]),
  ],
  highlights: [{ bone: 'lowerBack', center: [0, 4, 0], radius: 20 }],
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
  shot: createFloorSideShot(11),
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
  shot: createFloorSideShot(13),
  thumbnail: {
    ...createFloorSideShot(13, [0, 26, 44]),
    size: 116,
    arrows: [
      [
        [56, 34],
        [88, 34],
      ],
    ],
  },
  keyframes: moveOutAndBack({ right: { ankle: [10, 7.5, 84.4], forefootLift: 52 } }),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    createOutAndBackArrow([
      [0, 36, 58],
      [0, 36, 86],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'thigh', center: [0, 3, 30], radius: 18 }],
  easier: { rangeScale: 0.55 },
};

const bridge: AnimationDefinition = {
  base: SUPINE,
  rig: SUPINE_RIG,
  props: placeMat(72),
  shot: createFloorSideShot(11),
  thumbnail: {
    ...createFloorSideShot(11, [0, 30, -7]),
    size: 152,
    arrows: [
      [
        [48, 40],
        [48, 16],
      ],
    ],
  },
  keyframes: moveOutAndBack({
    body: { root: [0, 8.8, -50], pelvis: [-109, 0, 0], thoracic: [6, 0, 0], head: [22, 0, 0] },
  }),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    createOutAndBackArrow([
      [0, 45, -6],
      [0, 65, -6],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'thigh', center: [0, 2, 4], radius: 20 }],
  easier: {
    rangeScale: 0.26,
    arrows: [
      createOutAndBackArrow([
        [0, 34, -8],
        [0, 50, -8],
      ]),
    ],
  },
};

export const FLOOR_SUPINE_ANIMATIONS = {
  'lying-breathing': lyingBreathing,
  'lying-pelvic-tilts': lyingPelvicTilts,
  'lying-heel-slides': lyingHeelSlides,
  bridge,
};
