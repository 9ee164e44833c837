import { applyPatch, type PosePatch } from '../rig/pose';
import {
  createRig,
  HANGING_ARM,
  moveGlowToFront,
  placeChair,
  SEATED,
  shootPortrait,
  shootSeatedFront,
  shootSeatedSide,
  zoomIn,
} from './staging';
import {
  BREATHE_IN_FIRST,
  BREATHE_OUT_FIRST,
  KEY_PHASE,
  moveOutAndBack,
  pointOutAndBack,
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
  shot: shootSeatedFront(12),
  closeUp: shootPortrait({ yaw: 0, pitch: 3.5, target: [0, 108.5, 0] }, 64),
  keyframes: turnHead(45),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    pointOutAndBack([
      [-15, 107, 6],
      [-23, 107, 4],
      [-27, 112, 0],
    ]),
  ],
  highlights: [{ bone: 'collar', center: [0, 4, 0], radius: 11 }],
  easier: { keyframes: turnHead(20) },
};

/** Wider than a cycle, so that the arrow never fades. */
const ALWAYS: Arrow['during'] = [-1, 2];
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
  shot: shootSeatedSide(56, 'hanging'),
  closeUp: zoomIn(moveGlowToFront(shootSeatedSide(56, 'hanging')), [0, 96, -5], 88),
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
  arrows: [{ curve: SHOULDER_CIRCLE, during: ALWAYS }],
  highlights: [{ side: 'right', bone: 'upperArm', center: [0, 0, 1], radius: 10 }],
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

function pointAtHands(timing?: Timing): Arrow[] {
  return (['left', 'right'] as const).map((side) =>
    pointOutAndBack({ side, bone: 'hand', point: [0, 0, 22] }, timing),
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
  shot: moveGlowToFront(shootSeatedFront(12)),
  keyframes: moveOutAndBack(OPEN_CHEST, CHEST_OPENER_TIMING),
  keyPhase: 0.34,
  breathing: [
    ['in', 0.33],
    ['steady', 0.685],
    ['out', 1],
  ],
  arrows: pointAtHands(CHEST_OPENER_TIMING),
  highlights: [
    { side: 'left', bone: 'upperArm', center: [0, 0, 0], radius: 11 },
    { side: 'right', bone: 'upperArm', center: [0, 0, 0], radius: 11 },
  ],
  easier: {
    rangeScale: 0.55,
    keyframes: moveOutAndBack(OPEN_CHEST),
    keyPhase: KEY_PHASE,
    breathing: BREATHE_IN_FIRST,
    arrows: pointAtHands(),
  },
};

const seatedRow: AnimationDefinition = {
  base: applyPatch(SEATED, {
    body: { thoracic: [-3, 0, 0], head: [2, 0, 0] },
    both: {
      ...HANGING_ARM,
      wrist: [5.5, -20, 8],
      shoulder: [0, 0, -2.6],
      palmNormal: [-1, -0.25, 0],
      elbowPole: [0.3, -0.7, -1],
      fingerCurl: 0.14,
    },
  }),
  rig: createRig('shoulder', { headYaw: -10 }),
  props: placeChair(-12),
  shot: moveGlowToFront(shootSeatedSide(68, 'hanging')),
  keyframes: moveOutAndBack({
    body: { thoracic: [5, 0, 0], head: [-3, 0, 0] },
    both: { wrist: [0, -9, 49], shoulder: [0, 0, 2.4] },
  }),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_IN_FIRST,
  arrows: [
    pointOutAndBack([
      [0, 100, 32],
      [0, 100, 60],
    ]),
  ],
  highlights: [{ bone: 'chest', center: [0, -1, -8], radius: 12 }],
  easier: {
    keyframes: [
      { phase: 0, holdUntil: 0.04, both: { wrist: [5.5, -26, 13] } },
      { phase: 0.45, holdUntil: 0.54, both: { wrist: [2, -26, 33], shoulder: [0, 0, 0.6] } },
    ],
    arrows: [
      pointOutAndBack([
        [0, 84, 32],
        [0, 84, 50],
      ]),
    ],
  },
};

/** The hand passes the shoulder, then rises outside the face. `range` 1 is the full reach. */
function reachUp(range: number): Animation['keyframes'] {
  const raiseHand = (lift: number): PosePatch => ({
    body: { chestBreath: lift },
    right: {
      wrist: [10 + 5 * Math.sin(Math.PI * lift) - lift, 51.5 * lift - 2, 20 - 12 * lift],
      palmNormal: [-0.45, -0.15, 1],
      shoulder: [-0.8 * lift, 3 * lift, 0],
      elbowPole: [0.45 + 0.4 * lift, 0.7 * lift - 1, 0.4],
      fingerSpread: 0.4,
    },
  });
  const offThigh: PosePatch = {
    right: { wrist: [4, -21, 27], palmNormal: [-0.4, -1, 0.5], elbowPole: [0.4, -0.8, -0.5] },
  };
  // A short reach spends more of its time below the shoulder.
  const shoulderPhase = 0.34 - 0.12 * range;
  const rising: Animation['keyframes'] = [
    { phase: shoulderPhase * 0.6, ...offThigh },
    { phase: shoulderPhase, ...raiseHand(0) },
    { phase: shoulderPhase + (0.45 - shoulderPhase) * 0.45, ...raiseHand(range / 2) },
  ];
  const lowering = rising.map((keyframe) => ({ ...keyframe, phase: 1 - keyframe.phase })).reverse();
  return [
    { phase: 0 },
    ...rising,
    { phase: 0.45, holdUntil: 0.54, ...raiseHand(range) },
    ...lowering,
  ];
}

/** For the 'shoulder' anchor, which lets a hand leave the thigh. */
const HANDS_IN_LAP = applyPatch(SEATED, {
  both: { wrist: [-2, -33, 21], fingerDirection: [0, 0, 0], elbowPole: [0.35, -0.4, -1] },
});

const overheadReach: AnimationDefinition = {
  base: HANDS_IN_LAP,
  rig: createRig('shoulder'),
  props: placeChair(-4),
  shot: moveGlowToFront(shootSeatedFront(10)),
  keyframes: reachUp(1),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_IN_FIRST,
  arrows: [
    pointOutAndBack([
      [-47, 112, 10],
      [-47, 144, 10],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'upperArm', center: [0, 0, 2], radius: 10 }],
  easier: {
    keyframes: reachUp(0.22),
    arrows: [
      pointOutAndBack([
        [-45, 100, 10],
        [-45, 117, 10],
      ]),
    ],
  },
};

const elbowBends: AnimationDefinition = {
  base: applyPatch(HANDS_IN_LAP, { both: { wrist: [-1, -33.5, 25], palmNormal: [-0.55, 1, 0] } }),
  rig: createRig('shoulder', { headYaw: -10 }),
  props: placeChair(-3),
  shot: shootSeatedSide(62),
  thumbnail: zoomIn(shootSeatedSide(70), [0, 90, 12], 92),
  keyframes: moveOutAndBack({ right: { elbowFlexion: 64 } }),
  keyPhase: 0.28,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    pointOutAndBack([
      [4, 70, 54],
      [4, 90, 54],
      [4, 104, 38],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'forearm', center: [0, 0, 0], radius: 12 }],
  easier: {
    rangeScale: 0.5,
    arrows: [
      pointOutAndBack([
        [4, 68, 54],
        [4, 78, 55],
        [4, 87, 51],
      ]),
    ],
  },
};

export const SEATED_UPPER_BODY_ANIMATIONS = {
  'neck-turns': neckTurns,
  'shoulder-rolls': shoulderRolls,
  'chest-opener': chestOpener,
  'seated-row': seatedRow,
  'overhead-reach': overheadReach,
  'elbow-bends': elbowBends,
};
