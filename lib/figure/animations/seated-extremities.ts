import { applyPatch } from '../rig/pose';
import {
  createPortraitCloseUp,
  createRig,
  createSeatedFrontShot,
  createSeatedSideShot,
  LEFT_ARM,
  NEAR_BODY,
  placeChair,
  SEATED,
  SEATED_SUPPORTED,
} from './staging';
import {
  BREATHE_IN_FIRST,
  BREATHE_STEADILY,
  createOutAndBackArrow,
  KEY_PHASE,
  moveOutAndBack,
  type Timing,
} from './timing';
import type { AnimationDefinition, Arrow } from './types';

function createBrowArrows(timing?: Timing): Arrow[] {
  return [1, -1].map((sign) =>
    createOutAndBackArrow(
      [
        [15.2 * sign, 113, 6],
        [15.2 * sign, 119.5, 6],
      ],
      timing,
    ),
  );
}

const smileAndBrowLifts: AnimationDefinition = {
  base: applyPatch(SEATED, { body: { smile: -0.25 } }),
  rig: createRig('thigh'),
  props: placeChair(-2),
  shot: createSeatedFrontShot(18),
  closeUp: createPortraitCloseUp({ yaw: 0, pitch: 3, target: [0, 114.5, 3] }, 46),
  keyframes: [
    { phase: 0, holdUntil: 0.03 },
    { phase: 0.17, holdUntil: 0.32, body: { browLift: 1 } },
    { phase: 0.46, holdUntil: 0.53 },
    { phase: 0.67, holdUntil: 0.85, body: { smile: 1 } },
  ],
  keyPhase: 0.75,
  breathing: BREATHE_STEADILY,
  arrows: [
    ...createBrowArrows({ outward: [0.03, 0.26], back: [0.32, 0.5] }),
    ...[1, -1].map((sign): Arrow => ({
      curve: {
        points: [
          [11 * sign, 106.5, 6],
          [15 * sign, 107, 6],
          [17.5 * sign, 110.5, 6],
        ],
      },
      during: [0.54, 0.84],
    })),
  ],
  highlights: [{ bone: 'head', center: [0, -0.5, 4], radius: 18.5 }],
  easier: {
    keyframes: moveOutAndBack({ body: { browLift: 1 } }),
    keyPhase: KEY_PHASE,
    arrows: createBrowArrows(),
  },
};

/** Leaning forward from the hips, far enough for the forearms to lie on the thighs. */
const FOREARMS_ON_THIGHS = applyPatch(SEATED, {
  body: { pelvis: [17, 0, 0], thoracic: [9, 0, 0], head: [-6, 0, 0] },
  both: { fingerDirection: [0, 0, 0], elbowPole: [0.1, -0.6, -1] },
});

const FINGER_TIMING: Timing = { outward: [0.06, 0.46], back: [0.56, 0.98] };

const fingerFans: AnimationDefinition = {
  base: applyPatch(FOREARMS_ON_THIGHS, {
    both: {
      ankle: [11, 7.5, 34],
      wrist: [0.5, 1.2, 37],
      palmNormal: [-0.12, 1, 0],
      fingerCurl: 0.3,
      fingerSpread: 0.15,
    },
  }),
  rig: createRig('thigh', { headYaw: -10 }),
  props: placeChair(-4),
  shot: createSeatedSideShot(50),
  // The hands as their owner sees them.
  closeUp: {
    camera: { yaw: 180, pitch: 76, target: [0, 55, 43.5] },
    drawOrder: ['leftLeg', 'rightLeg', 'leftForearm', 'rightForearm'],
    size: 48,
    detail: 'hands',
  },
  keyframes: [
    { phase: 0, holdUntil: 0.06, both: { fingerCurl: 0.73, fingerSpread: 0 } },
    { phase: 0.42, holdUntil: 0.56, both: { fingerCurl: 0, fingerSpread: 1 } },
  ],
  keyPhase: KEY_PHASE,
  breathing: BREATHE_IN_FIRST,
  arrows: [1, -1].map((sign) =>
    createOutAndBackArrow(
      [
        [5 * sign, 52, 59],
        [10 * sign, 52, 60.5],
        [15 * sign, 52, 57.5],
      ],
      FINGER_TIMING,
    ),
  ),
  highlights: [
    { side: 'left', bone: 'hand', center: [-1, 0, 9], radius: 10 },
    { side: 'right', bone: 'hand', center: [1, 0, 9], radius: 10 },
  ],
  easier: { rangeScale: 0.55 },
};

const wristBends: AnimationDefinition = {
  base: applyPatch(FOREARMS_ON_THIGHS, {
    body: { pelvis: [27, 0, 0] },
    both: {
      wrist: [0.5, 1.2, 45.5],
      palmNormal: [-0.22, -1, 0],
      fingerCurl: 0.1,
      fingerSpread: 0.25,
    },
  }),
  rig: createRig('thigh', { headYaw: -10 }),
  props: placeChair(-4),
  shot: createSeatedSideShot(66),
  closeUp: {
    camera: { yaw: 78, pitch: 17, target: [0, 55, 44] },
    drawOrder: ['chairSeat', 'leftLeg', ...LEFT_ARM, ...NEAR_BODY],
    size: 68,
    detail: 'hands',
  },
  thumbnail: {
    camera: { yaw: 84, pitch: 22, target: [-10, 57, 51] },
    drawOrder: ['rightLeg', 'rightForearm'],
    size: 42,
    detail: 'hands',
    arrows: [
      [
        [80, 80],
        [94, 55],
        [86, 20],
      ],
    ],
  },
  keyframes: [
    { phase: 0 },
    { phase: 0.21, holdUntil: 0.29, both: { wristExtension: 32 } },
    { phase: 0.71, holdUntil: 0.79, both: { wristExtension: -30, fingerCurl: 0.06 } },
  ],
  keyPhase: 0.22,
  breathing: BREATHE_STEADILY,
  arrows: [
    {
      curve: { side: 'left', bone: 'hand', point: [0, 0, 22] },
      during: [-0.22, 0.28],
      reversedDuring: [0.28, 0.78],
    },
  ],
  highlights: [{ side: 'left', bone: 'hand', center: [0, 0, 1], radius: 10 }],
  easier: { rangeScale: 0.5 },
};

const toeLifts: AnimationDefinition = {
  base: applyPatch(SEATED_SUPPORTED, {
    both: { ankle: [11, 7.5, 43] },
  }),
  rig: createRig('thigh', { headYaw: -10 }),
  props: placeChair(0),
  shot: createSeatedSideShot(62),
  closeUp: {
    camera: { yaw: 74, pitch: 30, target: [0, 6, 51] },
    drawOrder: ['leftLeg', 'rightLeg'],
    size: 50,
    horizon: 14,
  },
  thumbnail: {
    camera: { yaw: 74, pitch: 10, target: [-11, 11, 53] },
    drawOrder: ['rightLeg'],
    size: 36,
    horizon: -6,
    arrows: [
      [
        [84, 76],
        [93, 58],
        [82, 38],
      ],
    ],
  },
  keyframes: moveOutAndBack({ both: { toeLift: 44 } }),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_STEADILY,
  arrows: [createOutAndBackArrow({ side: 'left', bone: 'toes', point: [0, 0, 10] })],
  highlights: [
    { side: 'left', bone: 'toes', center: [0, 1, 2], radius: 8 },
    { side: 'right', bone: 'toes', center: [0, 1, 2], radius: 8 },
  ],
  barefoot: true,
  easier: { rangeScale: 0.5 },
};

export const SEATED_EXTREMITY_ANIMATIONS = {
  'smile-and-brow-lifts': smileAndBrowLifts,
  'finger-fans': fingerFans,
  'wrist-bends': wristBends,
  'toe-lifts': toeLifts,
};
