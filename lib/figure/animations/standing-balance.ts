import type { Keyframe } from '../rig/clip';
import { applyPatch, type PosePatch } from '../rig/pose';
import { BEHIND_CHAIR, createRig, LEFT_ARM, NEAR_BODY, STANDING, SUPPORT_CHAIR } from './staging';
import {
  BREATHE_OUT_FIRST,
  BREATHE_STEADILY,
  createOutAndBackArrow,
  KEY_PHASE,
  moveOutAndBack,
  type Timing,
} from './timing';
import type { AnimationDefinition, DrawSlot, Shot, Thumbnail } from './types';

/** From the front, the chair would hide the legs. */
const REAR_SHOT: Shot = {
  camera: { yaw: 157, pitch: 0, target: [0, 88, 10] },
  drawOrder: [
    'chairSeat',
    'chairBack',
    'leftForearm',
    'rightForearm',
    'leftLeg',
    'pelvis',
    'rightLeg',
    'leftUpperArm',
    'torso',
    'rightUpperArm',
  ],
};

/** The legs from the front, without the chair, for a thumbnail. */
function createLegsThumbnail(centerX: number, arrows: Thumbnail['arrows']): Thumbnail {
  return {
    camera: { yaw: 0, pitch: 5, target: [centerX, 41, 0] },
    drawOrder: ['leftLeg', 'pelvis', 'rightLeg'],
    size: 98,
    horizon: -32,
    arrows,
  };
}

const STEP_OUTER_X = 22;
/** Negative, because the trailing foot has crossed the chair's midline. */
const STEP_INNER_X = -5;

const sideSteps: AnimationDefinition = {
  base: applyPatch(BEHIND_CHAIR, {
    both: { ankle: [STEP_OUTER_X, 7.5, 0], wrist: [10, 90.6, 27] },
  }),
  rig: createRig('world'),
  props: SUPPORT_CHAIR,
  shot: REAR_SHOT,
  thumbnail: createLegsThumbnail(0, [
    [
      [24, 42],
      [7, 42],
    ],
    [
      [76, 42],
      [93, 42],
    ],
  ]),
  keyframes: [
    { phase: 0, body: { root: [13.5, 87.2, 2] }, right: { ankle: [STEP_INNER_X, 7.5, 0] } },
    { phase: 0.1, body: { root: [15, 87, 2] }, right: { ankle: [STEP_INNER_X, 7.5, 0] } },
    { phase: 0.26, body: { root: [11, 86, 2] }, right: { ankle: [8, 14, 0], footPitch: 10 } },
    { phase: 0.43, body: { root: [2, 85.2, 2] } },
    { phase: 0.54, body: { root: [-5, 84.7, 2] } },
    { phase: 0.71, body: { root: [-12, 86.4, 2] }, left: { ankle: [9, 14, 0], footPitch: 10 } },
    { phase: 0.88, body: { root: [-13.5, 87.1, 2] }, left: { ankle: [STEP_INNER_X, 7.5, 0] } },
  ],
  keyPhase: 0.45,
  breathing: BREATHE_STEADILY,
  arrows: [
    {
      curve: {
        points: [
          [-46, 72, 0],
          [-70, 72, 0],
        ],
      },
      during: [0.06, 0.86],
    },
  ],
  highlights: [{ side: 'right', bone: 'thigh', center: [0, 0, 8], radius: 24 }],
  easier: {
    base: applyPatch(BEHIND_CHAIR, { body: { root: [0, 86, 2] }, both: { ankle: [19, 7.5, 0] } }),
    keyframes: moveOutAndBack({ body: { root: [-9, 84.6, 2], pelvis: [0, 0, -1] } }),
    arrows: [
      createOutAndBackArrow([
        [-42, 86, 0],
        [-60, 86, 0],
      ]),
    ],
  },
};

const OVER_LEFT_FOOT: PosePatch['body'] = { root: [4, 87.15, 2] };

const sideLegRaises: AnimationDefinition = {
  // The hands are wide enough apart to show beside the hips.
  base: applyPatch(BEHIND_CHAIR, { both: { wrist: [15, 90.6, 27] } }),
  rig: createRig('world'),
  props: SUPPORT_CHAIR,
  shot: REAR_SHOT,
  thumbnail: createLegsThumbnail(-18, [
    [
      [20, 72],
      [9, 60],
      [11, 40],
    ],
  ]),
  keyframes: moveOutAndBack({ body: OVER_LEFT_FOOT, right: { hipAbduction: 22, footYaw: 0 } }),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    createOutAndBackArrow([
      [-50, 4, 0],
      [-62, 11, 0],
      [-68, 25, 0],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'thigh', center: [-3, 0, 6], radius: 22 }],
  easier: {
    keyframes: moveOutAndBack({
      body: OVER_LEFT_FOOT,
      right: { ankle: [28, 7.5, 0], heelLift: 24 },
    }),
    arrows: [
      createOutAndBackArrow([
        [-44, 3, 6],
        [-62, 3, 6],
      ]),
    ],
  },
};

const TANDEM_TIMING: Timing = { outward: [0.02, 0.2], back: [0.8, 1] };

/** `frontX` is the right ankle's distance from the midline. The left foot stands at x = 7. */
function stepAhead(frontX: number, frontZ: number, hipHeight: number): Keyframe[] {
  const midStep: PosePatch = {
    body: { root: [5, 86.9, 2 + frontZ * 0.15] },
    right: { ankle: [7, 12.5, frontZ * 0.55] },
  };
  const createBalancePose = (sway: number): PosePatch => ({
    body: { root: [(7 - frontX) / 2 + sway, hipHeight, frontZ / 2] },
    right: { ankle: [frontX, 7.5, frontZ], footYaw: 0 },
  });
  return [
    { phase: 0, holdUntil: 0.02 },
    { phase: 0.11, ...midStep },
    { phase: 0.2, ...createBalancePose(0) },
    { phase: 0.4, ...createBalancePose(0.6) },
    { phase: 0.6, ...createBalancePose(-0.4) },
    { phase: 0.8, ...createBalancePose(0) },
    { phase: 0.9, ...midStep },
  ];
}

const TANDEM_DRAW_ORDER: DrawSlot[] = [
  'chairSeat',
  'chairBack',
  ...LEFT_ARM,
  'leftLeg',
  ...NEAR_BODY,
];

const tandemStand: AnimationDefinition = {
  base: applyPatch(STANDING, {
    both: { ankle: [7, 7.5, 0], footYaw: 2, kneePole: [0, 0.3, 1] },
    left: {
      wrist: [30.6, 90.3, 22],
      fingerDirection: [0.68, -0.08, 0.73],
      palmNormal: [0, -1, 0],
      elbowPole: [-0.15, -0.2, -1],
      fingerCurl: 0.6,
    },
  }),
  rig: createRig('shoulder', { leftHand: 'world', headYaw: -8 }),
  props: { chair: { position: [53, 0, 24], yaw: 90 } },
  shot: {
    camera: { yaw: 68, pitch: 6, target: [10, 88, 16] },
    drawOrder: TANDEM_DRAW_ORDER,
  },
  closeUp: {
    camera: { yaw: 80, pitch: 14, target: [0, 47, 20] },
    drawOrder: TANDEM_DRAW_ORDER,
    size: 124,
    horizon: -20,
  },
  thumbnail: {
    camera: { yaw: 84, pitch: 8, target: [7, 30, 18] },
    drawOrder: ['leftLeg', 'rightLeg'],
    size: 76,
    horizon: -20,
  },
  keyframes: stepAhead(-7, 26, 85.75),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_STEADILY,
  arrows: [
    createOutAndBackArrow(
      [
        [-24, 0, 8],
        [-24, 0, 36],
      ],
      TANDEM_TIMING,
    ),
  ],
  highlights: [{ side: 'right', bone: 'foot', center: [0, 7, -3], radius: 17 }],
  easier: { keyframes: stepAhead(3, 17, 86.7) },
};

export const STANDING_BALANCE_ANIMATIONS = {
  'side-steps': sideSteps,
  'side-leg-raises': sideLegRaises,
  'tandem-stand': tandemStand,
};
