import { applyPatch, type PosePatch } from '../rig/pose';
import {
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
} from './timing';
import type { Animation, AnimationDefinition } from './types';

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
  shot: createSeatedSideShot(68, 'hanging'),
  thumbnail: cropShot(createSeatedSideShot(68, 'hanging'), [0, 88, 26], 104),
  keyframes: moveOutAndBack({
    body: { thoracic: [5, 0, 0], head: [-3, 0, 0] },
    both: { wrist: [0, -9, 49], shoulder: [0, 0, 2.4] },
  }),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_IN_FIRST,
  arrows: [
    createOutAndBackArrow([
      [0, 100, 32],
      [0, 100, 60],
    ]),
  ],
  highlights: [{ bone: 'chest', center: [0, -1, -8], radius: 17 }],
  easier: {
    keyframes: [
      { phase: 0, holdUntil: 0.04, both: { wrist: [5.5, -26, 13] } },
      { phase: 0.45, holdUntil: 0.54, both: { wrist: [2, -26, 33], shoulder: [0, 0, 0.6] } },
    ],
    arrows: [
      createOutAndBackArrow([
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
  both: { wrist: [0.5, -33.4, 24], fingerDirection: [0, 0, 0], elbowPole: [0.35, -0.4, -1] },
});

const overheadReach: AnimationDefinition = {
  base: HANDS_IN_LAP,
  rig: createRig('shoulder'),
  props: placeChair(-4),
  shot: createSeatedFrontShot(10),
  thumbnail: cropShot(createSeatedFrontShot(10), [-5, 118, 0], 116),
  keyframes: reachUp(1),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_IN_FIRST,
  arrows: [
    createOutAndBackArrow([
      [-47, 112, 10],
      [-47, 144, 10],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'upperArm', center: [0, 0, 2], radius: 14 }],
  easier: {
    keyframes: reachUp(0.22),
    arrows: [
      createOutAndBackArrow([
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
  shot: createSeatedSideShot(72),
  thumbnail: {
    ...cropShot(createSeatedSideShot(76), [0, 92, 15], 88),
    arrows: [
      [
        [84, 68],
        [86, 42],
        [68, 28],
      ],
    ],
  },
  keyframes: moveOutAndBack({ right: { elbowFlexion: 66 } }),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    createOutAndBackArrow([
      [4, 70, 54],
      [4, 90, 54],
      [4, 104, 38],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'forearm', center: [0, 0, 0], radius: 17 }],
  easier: {
    rangeScale: 0.5,
    arrows: [
      createOutAndBackArrow([
        [4, 68, 54],
        [4, 78, 55],
        [4, 87, 51],
      ]),
    ],
  },
};

export const SEATED_ARM_ANIMATIONS = {
  'seated-row': seatedRow,
  'overhead-reach': overheadReach,
  'elbow-bends': elbowBends,
};
