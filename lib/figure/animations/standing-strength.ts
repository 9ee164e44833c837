import { RADIANS_PER_DEGREE } from '../geometry/vector';
import { applyPatch, type PosePatch } from '../rig/pose';
import { ANKLE_HEIGHT, BALL_OFFSET, FOOT_PIVOT_DROP } from '../rig/proportions';
import {
  BEHIND_CHAIR,
  CHAIR,
  createRig,
  HANGING_ARM,
  LEFT_ARM,
  NEAR_BODY,
  placeChair,
  SEATED,
  STANDING,
  STANDING_HIP_HEIGHT,
  SUPPORT_CHAIR,
} from './staging';
import {
  BREATHE_IN_FIRST,
  BREATHE_OUT_FIRST,
  createOutAndBackArrow,
  KEY_PHASE,
  moveAlongArc,
  moveOutAndBack,
} from './timing';
import type { Animation, AnimationDefinition } from './types';

const LEG_LENGTH = STANDING_HIP_HEIGHT - ANKLE_HEIGHT + 0.15;

const LEANING: PosePatch = {
  body: { pelvis: [32, 0, 0], thoracic: [3, 0, 0], head: [-18, 0, 0] },
  both: { wrist: [2, -27.5, 17] },
};
const LIFTING_OFF: PosePatch = {
  body: { root: [0, 60, 8], pelvis: [41, 0, 0], thoracic: [0, 0, 0], head: [-20, 0, 0] },
  both: { wrist: [3, -34, 25] },
};
const RISING: PosePatch = {
  body: { root: [0, 78, 19], pelvis: [25, 0, 0], thoracic: [0, 0, 0], head: [-12, 0, 0] },
  both: { wrist: [5, -46, 19] },
};

const sitToStand: AnimationDefinition = {
  base: applyPatch(SEATED, {
    both: {
      ...HANGING_ARM,
      ankle: [11, 7.5, 31],
      kneePole: [0.08, 0.4, 1],
      wrist: [0, -33, 22],
      palmNormal: [-1, -0.9, 0],
      elbowPole: [0.3, -0.3, -1],
    },
  }),
  rig: createRig('shoulder', { headYaw: -8 }),
  props: { ...placeChair(-11), wallZ: -34 },
  shot: {
    camera: { yaw: 72, pitch: 4, target: [0, 88, 10] },
    drawOrder: [...CHAIR, ...LEFT_ARM, 'leftLeg', ...NEAR_BODY],
  },
  keyframes: [
    { phase: 0, holdUntil: 0.03 },
    { phase: 0.16, ...LEANING },
    { phase: 0.25, ...LIFTING_OFF },
    { phase: 0.35, ...RISING },
    {
      phase: 0.46,
      holdUntil: 0.54,
      body: { root: [0, STANDING_HIP_HEIGHT, 32], thoracic: [0, 0, 0] },
      both: HANGING_ARM,
    },
    { phase: 0.66, ...RISING },
    { phase: 0.77, ...LIFTING_OFF },
    { phase: 0.87, ...LEANING },
  ],
  keyPhase: 0.27,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    createOutAndBackArrow([
      [0, 104, 72],
      [0, 120, 80],
      [0, 142, 78],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'thigh', center: [0, 1, 22], radius: 21 }],
  unguided: { props: placeChair(-11) },
  easier: {
    keyframes: moveOutAndBack(LEANING),
    keyPhase: KEY_PHASE,
    arrows: [
      createOutAndBackArrow([
        [0, 126, 42],
        [0, 119, 54],
        [0, 106, 61],
      ]),
      {
        curve: {
          points: [
            [0, 26, 60],
            [0, 8, 60],
          ],
        },
        during: [0.28, 0.6],
      },
    ],
  },
};

/** The body rises with the ankles as they pivot about the balls of the feet. */
function raiseHeels(maxAngle: number): Animation['keyframes'] {
  return moveAlongArc((progress) => {
    const heelLift = maxAngle * progress;
    const sin = Math.sin(heelLift * RADIANS_PER_DEGREE);
    const versine = 1 - Math.cos(heelLift * RADIANS_PER_DEGREE);
    const rise = BALL_OFFSET * sin - FOOT_PIVOT_DROP * versine;
    const advance = FOOT_PIVOT_DROP * sin + BALL_OFFSET * versine;
    return { body: { root: [0, STANDING_HIP_HEIGHT + rise, 2 + advance] }, both: { heelLift } };
  });
}

const standingHeelRaises: AnimationDefinition = {
  base: BEHIND_CHAIR,
  rig: createRig('world', { headYaw: -10 }),
  props: SUPPORT_CHAIR,
  shot: {
    camera: { yaw: 76, pitch: 3, target: [0, 88, 24] },
    drawOrder: ['leftLeg', ...CHAIR, ...LEFT_ARM, ...NEAR_BODY],
  },
  thumbnail: {
    camera: { yaw: 76, pitch: 5, target: [0, 31, 4] },
    drawOrder: ['leftLeg', 'rightLeg'],
    size: 76,
    horizon: -22,
    arrows: [
      [
        [20, 80],
        [20, 44],
      ],
    ],
  },
  keyframes: raiseHeels(32),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    createOutAndBackArrow([
      [-9, 5, -18],
      [-9, 27, -18],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'shin', center: [0, -1, 14], radius: 21 }],
  easier: { keyframes: raiseHeels(11) },
};

const WALL_Z = 68;

/** The straight body pivots about ankles at `ankleZ`, between two angles from the vertical. */
function leanToWall(ankleZ: number, startAngle: number, endAngle: number): Animation['keyframes'] {
  return moveAlongArc((progress) => {
    const angle = startAngle + (endAngle - startAngle) * progress;
    const radians = angle * RADIANS_PER_DEGREE;
    return {
      body: {
        root: [
          0,
          ANKLE_HEIGHT + LEG_LENGTH * Math.cos(radians),
          ankleZ + LEG_LENGTH * Math.sin(radians),
        ],
        pelvis: [angle, 0, 0],
      },
      both: { ankle: [9, ANKLE_HEIGHT, ankleZ] },
    };
  });
}

const wallPushUps: AnimationDefinition = {
  base: applyPatch(STANDING, {
    both: {
      wrist: [19, 119, WALL_Z - 2.2],
      fingerDirection: [0, 1, 0.06],
      palmNormal: [0, 0, 1],
      elbowPole: [0.6, -1, -0.3],
      fingerCurl: 0,
      fingerSpread: 0.4,
    },
  }),
  rig: createRig('world', { headYaw: -16 }),
  props: { wallZ: WALL_Z },
  shot: {
    camera: { yaw: 100, pitch: 3, target: [0, 88, 26] },
    drawOrder: [...LEFT_ARM, 'leftLeg', ...NEAR_BODY],
  },
  keyframes: leanToWall(0, 8.4, 16),
  keyPhase: 0.3,
  breathing: BREATHE_IN_FIRST,
  arrows: [
    createOutAndBackArrow([
      [0, 132, -20],
      [0, 131, -9],
      [0, 128, 1],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'upperArm', center: [0, 0, 15], radius: 14 }],
  easier: { keyframes: leanToWall(12, 2.8, 6.4) },
};

export const STANDING_STRENGTH_ANIMATIONS = {
  'sit-to-stand': sitToStand,
  'standing-heel-raises': standingHeelRaises,
  'wall-push-ups': wallPushUps,
};
