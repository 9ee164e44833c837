import { applyPatch, type PosePatch } from '../rig/pose';
import {
  createRig,
  createSeatedFrontShot,
  createSeatedSideShot,
  cropShot,
  placeChair,
  SEATED,
  SEATED_HIP_HEIGHT,
  SEATED_SUPPORTED,
} from './staging';
import {
  BREATHE_OUT_FIRST,
  BREATHE_STEADILY,
  createOutAndBackArrow,
  KEY_PHASE,
  moveOutAndBack,
  type Timing,
} from './timing';
import type { AnimationDefinition } from './types';

const seatedMarch: AnimationDefinition = {
  base: applyPatch(SEATED_SUPPORTED, { both: { wrist: [4, 2.4, 14] } }),
  rig: createRig('thigh', { headYaw: -12 }),
  props: placeChair(0),
  shot: createSeatedSideShot(68),
  keyframes: moveOutAndBack({ right: { hipFlexion: 15, footPitch: 17 } }),
  keyPhase: 1 + KEY_PHASE,
  breathing: BREATHE_STEADILY,
  arrows: [
    createOutAndBackArrow([
      [0, 42, 78],
      [0, 53, 79],
      [0, 64, 75],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'thigh', center: [0, 1.5, 14], radius: 20 }],
  easier: { rangeScale: 0.32 },
};

const seatedKneeOpeners: AnimationDefinition = {
  base: applyPatch(SEATED_SUPPORTED, {
    both: {
      ankle: [13, 7.5, 41],
      kneePole: [-0.03, 1, 1],
      footYaw: 14,
      wrist: [3.5, 2.2, 22],
      fingerDirection: [0, -0.19, 1],
      elbowPole: [0.4, 0, -1],
    },
  }),
  rig: createRig('thigh'),
  props: placeChair(0),
  shot: createSeatedFrontShot(0, 9),
  thumbnail: {
    ...cropShot(createSeatedFrontShot(0, 9), [0, 64, 15], 148),
    arrows: [
      [
        [27, 64],
        [8, 64],
      ],
      [
        [73, 64],
        [92, 64],
      ],
    ],
  },
  keyframes: moveOutAndBack({ both: { kneePole: [0.72, 1, 1] } }),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [1, -1].map((sign) =>
    createOutAndBackArrow([
      [34 * sign, 46, 40],
      [49 * sign, 46, 40],
    ]),
  ),
  highlights: [
    { side: 'left', bone: 'thigh', center: [7, 0, 16], radius: 15 },
    { side: 'right', bone: 'thigh', center: [-7, 0, 16], radius: 15 },
  ],
  easier: { rangeScale: 0.5 },
};

const seatedKneeExtensions: AnimationDefinition = {
  base: SEATED_SUPPORTED,
  rig: createRig('thigh', { headYaw: -12 }),
  props: placeChair(0),
  shot: createSeatedSideShot(72),
  keyframes: moveOutAndBack({ right: { kneeExtension: 74, footPitch: 6 } }),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    createOutAndBackArrow([
      [0, 6, 76],
      [0, 14, 94],
      [0, 34, 101],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'thigh', center: [0, 0, 34], radius: 18 }],
  easier: {
    rangeScale: 0.52,
    arrows: [
      createOutAndBackArrow([
        [0, 3, 86],
        [0, 8, 97],
        [0, 19, 103],
      ]),
    ],
  },
};

const seatedHeelToeRocks: AnimationDefinition = {
  base: applyPatch(SEATED_SUPPORTED, { both: { ankle: [11, 7.5, 45] } }),
  rig: createRig('thigh', { headYaw: -12 }),
  props: placeChair(0),
  shot: createSeatedSideShot(76),
  closeUp: {
    camera: { yaw: 66, pitch: 9, target: [0, 27, 42] },
    drawOrder: ['chairSeat', 'leftLeg', 'rightLeg'],
    size: 84,
    horizon: -14,
  },
  thumbnail: {
    camera: { yaw: 66, pitch: 9, target: [0, 22, 48] },
    drawOrder: ['chairSeat', 'leftLeg', 'rightLeg'],
    size: 66,
    arrows: [
      [
        [80, 84],
        [92, 68],
        [84, 44],
      ],
    ],
  },
  keyframes: [
    { phase: 0 },
    { phase: 0.22, holdUntil: 0.28, both: { heelLift: 32 } },
    { phase: 0.5 },
    { phase: 0.72, holdUntil: 0.78, both: { forefootLift: 25 } },
  ],
  keyPhase: 0.75,
  breathing: BREATHE_STEADILY,
  arrows: [
    {
      curve: {
        points: [
          [-12, 5, 34],
          [-12, 21, 34],
        ],
      },
      during: [0, 0.34],
    },
    {
      curve: {
        points: [
          [8, 4, 72],
          [8, 13, 72],
          [8, 21, 67],
        ],
      },
      during: [0.5, 0.84],
    },
  ],
  highlights: [{ side: 'right', bone: 'foot', center: [0, 6, 3], radius: 17 }],
  easier: { rangeScale: 0.5 },
};

const STRETCH_TIMING: Timing = { outward: [0.02, 0.25], back: [0.75, 1] };

function hingeForward(angle: number): PosePatch {
  return { body: { pelvis: [angle, 0, 0], thoracic: [0, 0, 0] } };
}

/** On the front edge of the seat, with the right heel on the floor. */
const LEG_FORWARD = applyPatch(SEATED, {
  body: { root: [0, SEATED_HIP_HEIGHT + 0.6, 0] },
  left: { ankle: [11, 7.5, 38], wrist: [2.5, 2.4, 21] },
  right: { ankle: [10, 7.5, 72.6], forefootLift: 42, wrist: [3, 2.9, 15] },
});

const seatedHamstringStretch: AnimationDefinition = {
  base: LEG_FORWARD,
  rig: createRig('thigh', { headYaw: -10 }),
  props: placeChair(-19),
  shot: createSeatedSideShot(76),
  keyframes: moveOutAndBack(hingeForward(21), STRETCH_TIMING),
  keyPhase: 0.28,
  breathing: [
    ['out', 0.27],
    ['steady', 0.75],
    ['in', 1],
  ],
  arrows: [
    createOutAndBackArrow(
      [
        [0, 122, 44],
        [0, 115, 54],
        [0, 103, 60],
      ],
      STRETCH_TIMING,
    ),
  ],
  highlights: [{ side: 'right', bone: 'thigh', center: [0, -2.6, 23], radius: 22 }],
  easier: {
    base: applyPatch(LEG_FORWARD, { right: { ankle: [10, 7.5, 68], forefootLift: 30 } }),
    keyframes: moveOutAndBack(hingeForward(11), STRETCH_TIMING),
  },
};

export const SEATED_LEG_ANIMATIONS = {
  'seated-march': seatedMarch,
  'seated-knee-openers': seatedKneeOpeners,
  'seated-knee-extensions': seatedKneeExtensions,
  'seated-heel-toe-rocks': seatedHeelToeRocks,
  'seated-hamstring-stretch': seatedHamstringStretch,
};
