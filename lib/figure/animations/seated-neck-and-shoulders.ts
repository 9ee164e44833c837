import { applyPatch, type PosePatch } from '../rig/pose';
import {
  createPortraitCloseUp,
  createRig,
  createSeatedFrontShot,
  createSeatedSideShot,
  cropShot,
  HANGING_ARM,
  placeChair,
  SEATED,
} from './staging';
import {
  BREATHE_IN_FIRST,
  BREATHE_OUT_FIRST,
  createOutAndBackArrow,
  KEY_PHASE,
  moveOutAndBack,
  type Timing,
} from './timing';
import type { Animation, AnimationDefinition, Arrow } from './types';

function turnHead(angle: number): Animation['keyframes'] {
  return moveOutAndBack({ body: { head: [-2, -angle, 0] } });
}

const neckTurns: AnimationDefinition = {
  base: SEATED,
  rig: createRig('thigh'),
  props: placeChair(-2),
  shot: createSeatedFrontShot(12),
  closeUp: createPortraitCloseUp({ yaw: 0, pitch: 3.5, target: [0, 108.5, 0] }, 64),
  thumbnail: {
    ...createPortraitCloseUp({ yaw: 0, pitch: 3.5, target: [-7, 112, 0] }, 56),
    arrows: [
      [
        [36, 52],
        [23, 58],
        [9, 48],
      ],
    ],
  },
  keyframes: turnHead(45),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    createOutAndBackArrow([
      [-17, 110, 4],
      [-23, 107.5, 4],
      [-29, 110, 4],
    ]),
  ],
  highlights: [{ bone: 'collar', center: [0, 4, 0], radius: 15 }],
  easier: { keyframes: turnHead(20) },
};

/** Wider than a cycle, so that the arrow never fades. */
const UNFADED_RANGE: Arrow['during'] = [-1, 2];
const SHOULDER_CIRCLE: Arrow['curve'] = {
  points: [
    [-16, 98, -19],
    [-16, 106, -17],
    [-16, 113, -25],
    [-16, 107, -35],
    [-16, 96, -32],
  ],
};

const shoulderRolls: AnimationDefinition = {
  base: applyPatch(SEATED, { both: { ...HANGING_ARM, wrist: [11.5, -49.4, 3] } }),
  rig: createRig('shoulder', { headYaw: -14 }),
  props: placeChair(-7),
  shot: createSeatedSideShot(56, 'hanging'),
  closeUp: cropShot(createSeatedSideShot(56, 'hanging'), [0, 99, -5], 76),
  thumbnail: {
    ...createPortraitCloseUp({ yaw: 56, pitch: 5, target: [0, 106, -10] }, 64),
    arrows: [
      [
        [38, 62],
        [42, 30],
        [10, 28],
        [13, 66],
      ],
    ],
  },
  keyframes: [
    { phase: 0, both: { shoulder: [0, -0.8, 0] } },
    {
      phase: 0.24,
      body: { thoracic: [7, 0, 0], head: [-5, 0, 0] },
      both: { shoulder: [-0.8, 2.8, 3.8] },
    },
    { phase: 0.48, body: { chestBreath: 0.8 }, both: { shoulder: [-0.4, 5.3, 0] } },
    {
      phase: 0.73,
      body: { thoracic: [-3, 0, 0], head: [2, 0, 0], chestBreath: 1 },
      both: { shoulder: [0, 2.8, -4.6] },
    },
  ],
  keyPhase: 0.48,
  breathing: BREATHE_IN_FIRST,
  arrows: [{ curve: SHOULDER_CIRCLE, during: UNFADED_RANGE }],
  highlights: [{ side: 'right', bone: 'upperArm', center: [0, 0, 2.5], radius: 12 }],
  easier: { rangeScale: 0.5 },
};

const OPEN_CHEST: PosePatch = {
  body: { thoracic: [-8, 0, 0], head: [3, 0, 0], chestBreath: 1, ribBreath: 0.3 },
  both: {
    wrist: [33, -38, -8],
    palmNormal: [0, 0, 1],
    shoulder: [0.6, 0, -2.2],
    fingerSpread: 0.55,
    fingerCurl: 0.05,
  },
};
const CHEST_OPENER_TIMING: Timing = { outward: [0.02, 0.31], back: [0.685, 1] };

function createOutwardArrows(outerX: number, timing?: Timing): Arrow[] {
  return [1, -1].map((sign) =>
    createOutAndBackArrow(
      [
        [(outerX - 22) * sign, 22, 8],
        [(outerX - 8) * sign, 23, 8],
        [outerX * sign, 32, 8],
      ],
      timing,
    ),
  );
}

const chestOpener: AnimationDefinition = {
  base: applyPatch(SEATED, {
    body: { thoracic: [6, 0, 0], head: [-4, 0, 0] },
    both: {
      ...HANGING_ARM,
      wrist: [9, -46, 20],
      palmNormal: [-1, 0, 0.45],
      elbowPole: [0.1, -0.4, -1],
    },
  }),
  rig: createRig('shoulder'),
  props: placeChair(-8),
  shot: createSeatedFrontShot(12),
  thumbnail: cropShot(createSeatedFrontShot(12), [0, 77, 0], 134),
  keyframes: moveOutAndBack(OPEN_CHEST, CHEST_OPENER_TIMING),
  keyPhase: 0.34,
  breathing: [
    ['in', 0.33],
    ['steady', 0.685],
    ['out', 1],
  ],
  arrows: createOutwardArrows(60, CHEST_OPENER_TIMING),
  highlights: [
    { side: 'left', bone: 'upperArm', center: [0, 0, 1], radius: 13 },
    { side: 'right', bone: 'upperArm', center: [0, 0, 1], radius: 13 },
  ],
  easier: {
    rangeScale: 0.55,
    keyframes: moveOutAndBack(OPEN_CHEST),
    keyPhase: KEY_PHASE,
    breathing: BREATHE_IN_FIRST,
    arrows: createOutwardArrows(54),
  },
};

export const SEATED_NECK_AND_SHOULDER_ANIMATIONS = {
  'neck-turns': neckTurns,
  'shoulder-rolls': shoulderRolls,
  'chest-opener': chestOpener,
};
