import type { Vector } from '../geometry/vector';
import { applyPatch } from '../rig/pose';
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
  BREATHE_IN_FIRST,
  BREATHE_OUT_FIRST,
  createOutAndBackArrow,
  KEY_PHASE,
  moveOutAndBack,
  type Timing,
} from './timing';
import type { AnimationDefinition } from './types';

const SIT_TALL_TIMING: Timing = { outward: [0.02, 0.33], back: [0.665, 1] };
const LENGTHEN_ARROW: Vector[] = [
  [0, 94, 35],
  [0, 116, 35],
];

const sitTall: AnimationDefinition = {
  base: applyPatch(SEATED, {
    body: { pelvis: [-9, 0, 0], lumbar: [8, 0, 0], thoracic: [18, 0, 0], head: [-12, 0, 0] },
    both: { shoulder: [0, -0.6, 1.8] },
  }),
  rig: createRig('thigh', { headYaw: -8 }),
  props: placeChair(-8),
  shot: createSeatedSideShot(82),
  thumbnail: {
    ...cropShot(createSeatedSideShot(82), [0, 86, 8], 104),
    arrows: [
      [
        [78, 52],
        [78, 16],
      ],
    ],
  },
  keyframes: moveOutAndBack(
    {
      body: {
        pelvis: [5, 0, 0],
        lumbar: [-7, 0, 0],
        thoracic: [-1, 0, 0],
        head: [4, 0, 0],
        chestBreath: 1,
      },
      both: { shoulder: [0, 0, -1.2] },
    },
    SIT_TALL_TIMING,
  ),
  keyPhase: 0.36,
  breathing: [
    ['in', 0.35],
    ['steady', 0.665],
    ['out', 1],
  ],
  arrows: [createOutAndBackArrow(LENGTHEN_ARROW, SIT_TALL_TIMING)],
  highlights: [{ bone: 'ribs', center: [0, -2, -4], radius: 24 }],
  easier: {
    base: applyPatch(SEATED_SUPPORTED, {
      body: { thoracic: [18, 0, 0], head: [-7, 0, 0] },
      both: { shoulder: [0, -0.6, 1.4] },
    }),
    props: placeChair(0),
    keyframes: moveOutAndBack({
      body: { thoracic: [8.5, 0, 0], head: [-1, 0, 0], chestBreath: 1 },
      both: { shoulder: [0, 0, -0.2] },
    }),
    keyPhase: KEY_PHASE,
    breathing: BREATHE_IN_FIRST,
    arrows: [createOutAndBackArrow(LENGTHEN_ARROW)],
  },
};

const seatedCatCow: AnimationDefinition = {
  base: applyPatch(SEATED, { both: { wrist: [2.5, 2.2, 24] } }),
  rig: createRig('thigh', { headYaw: -6 }),
  props: placeChair(-12),
  shot: createSeatedSideShot(84),
  thumbnail: cropShot(createSeatedSideShot(84), [0, 80, 10], 100),
  keyframes: [
    {
      phase: 0,
      holdUntil: 0.06,
      body: {
        pelvis: [15, 0, 0],
        lumbar: [-16, 0, 0],
        thoracic: [-8, 0, 0],
        head: [-2, 0, 0],
        chestBreath: 1,
      },
      both: { shoulder: [0, 0, -1.6] },
    },
    {
      phase: 0.45,
      holdUntil: 0.55,
      body: { pelvis: [-19, 0, 0], lumbar: [27, 0, 0], thoracic: [29, 0, 0], head: [2, 0, 0] },
      both: { shoulder: [0, 0, 2.4] },
    },
  ],
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    createOutAndBackArrow([
      [0, 127, 34],
      [0, 122, 46],
      [0, 108, 51],
    ]),
  ],
  highlights: [{ bone: 'waist', center: [0, 2, -3], radius: 24 }],
  easier: { rangeScale: 0.5 },
};

const seatedTwist: AnimationDefinition = {
  base: applyPatch(SEATED, {
    both: { wrist: [3, 2.4, 22], fingerDirection: [-0.1, -0.2, 1], elbowPole: [0.15, -0.3, -1] },
  }),
  rig: createRig('thigh'),
  props: placeChair(-7),
  shot: createSeatedFrontShot(4, 10),
  thumbnail: {
    ...cropShot(createSeatedFrontShot(4, 10), [-2, 91, 0], 92),
    arrows: [
      [
        [84, 50],
        [98, 72],
        [40, 80],
        [8, 58],
      ],
    ],
  },
  keyframes: moveOutAndBack({
    body: { lumbar: [0, -7, 0], thoracic: [3, -26, 0], head: [-2, -4, 0] },
  }),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    createOutAndBackArrow([
      [-26, 105, 0],
      [-37, 100, 0],
      [-48, 105, 0],
    ]),
  ],
  highlights: [{ bone: 'waist', center: [0, 6, 0], radius: 30 }],
  easier: { rangeScale: 0.5 },
};

const seatedWeightShifts: AnimationDefinition = {
  base: applyPatch(SEATED, {
    both: {
      ankle: [25, 7.5, 38],
      kneePole: [0.42, 1, 1],
      footYaw: 16,
      wrist: [2.5, 2.2, 24],
      fingerDirection: [-0.4, -0.2, 1],
    },
  }),
  rig: createRig('thigh'),
  props: placeChair(-7),
  shot: createSeatedFrontShot(0, 9),
  thumbnail: {
    ...cropShot(createSeatedFrontShot(0, 9), [-8, 82, 0], 108),
    arrows: [
      [
        [32, 14],
        [17, 19],
        [11, 36],
      ],
    ],
  },
  keyframes: moveOutAndBack({
    body: {
      root: [-1.5, SEATED_HIP_HEIGHT + 0.9, 0],
      pelvis: [0, 0, -7],
      lumbar: [0, 0, -5],
      head: [-2, 0, 4],
    },
  }),
  keyPhase: KEY_PHASE,
  breathing: BREATHE_OUT_FIRST,
  arrows: [
    createOutAndBackArrow([
      [-31, 120, 0],
      [-41, 117, 0],
      [-49, 109, 0],
    ]),
  ],
  highlights: [{ side: 'right', bone: 'thigh', center: [-9, 1, -2], radius: 17 }],
  easier: { rangeScale: 0.5 },
};

export const SEATED_TRUNK_ANIMATIONS = {
  'sit-tall': sitTall,
  'seated-cat-cow': seatedCatCow,
  'seated-twist': seatedTwist,
  'seated-weight-shifts': seatedWeightShifts,
};
