import type { Keyframe } from '../rig/clip';
import { applyPatch } from '../rig/pose';
import {
  createPortraitCloseUp,
  createRig,
  createSeatedFrontShot,
  createSeatedSideShot,
  cropShot,
  placeChair,
  SEATED,
  SEATED_SUPPORTED,
} from './staging';
import { BREATH_TIMING, createOutAndBackArrow, moveOutAndBack, SLOW_BREATH } from './timing';
import type { Animation, AnimationDefinition } from './types';

const SEATED_RELAXED = applyPatch(SEATED_SUPPORTED, {
  body: { eyesClosed: 1, smile: 0.15, head: [3, 0, 0] },
  both: { wrist: [3, 2.6, 20] },
});

const bellyBreathing: AnimationDefinition = {
  base: SEATED_RELAXED,
  rig: createRig('thigh', { headYaw: -14 }),
  props: placeChair(0),
  shot: createSeatedSideShot(58),
  closeUp: cropShot(createSeatedSideShot(72), [0, 85, 8], 102),
  thumbnail: cropShot(createSeatedSideShot(48), [0, 92, 0], 88),
  keyframes: moveOutAndBack(
    { body: { bellyBreath: 1, chestBreath: 0.25, thoracic: [5.5, 0, 0] } },
    BREATH_TIMING,
  ),
  keyPhase: 0.2,
  breathing: SLOW_BREATH,
  arrows: [
    createOutAndBackArrow(
      [
        [0, 74, 22],
        [0, 74, 36],
      ],
      BREATH_TIMING,
    ),
  ],
  highlights: [{ bone: 'waist', center: [0, -2, 8], radius: 18 }],
  unguided: {
    base: applyPatch(SEATED_RELAXED, {
      right: {
        wrist: [8.5, -6, 1.6],
        fingerDirection: [-0.7, -0.1, 0.1],
        palmNormal: [-0.4, 0, -1],
        elbowPole: [0.9, -0.8, -0.3],
        fingerCurl: 0.2,
      },
    }),
    rig: createRig('thigh', { rightHand: 'belly', headYaw: -14 }),
  },
  easier: { rangeScale: 0.6 },
};

const ribBreathing: AnimationDefinition = {
  base: applyPatch(SEATED, {
    body: { eyesClosed: 1 },
    both: { wrist: [4.5, 2.2, 24], fingerDirection: [0, -0.19, 1], elbowPole: [0.9, 0, -1] },
  }),
  rig: createRig('thigh'),
  props: placeChair(-2),
  shot: createSeatedFrontShot(18),
  closeUp: cropShot(createSeatedFrontShot(0, 7), [0, 86, 0], 104),
  thumbnail: {
    ...cropShot(createSeatedFrontShot(0, 7), [0, 87, 0], 98),
    arrows: [
      [
        [20, 56],
        [5, 56],
      ],
      [
        [80, 56],
        [95, 56],
      ],
    ],
  },
  keyframes: moveOutAndBack({ body: { ribBreath: 1, chestBreath: 0.3 } }, BREATH_TIMING),
  keyPhase: 0.43,
  breathing: SLOW_BREATH,
  arrows: [1, -1].map((sign) =>
    createOutAndBackArrow(
      [
        [33 * sign, 76, 0],
        [44 * sign, 76, 0],
      ],
      BREATH_TIMING,
    ),
  ),
  highlights: [{ bone: 'ribs', center: [0, -6, 0], radius: 30 }],
  overlay: 'ribs',
  easier: { rangeScale: 0.65 },
};

function createPursedBreathTiming(
  exhaleStart: number,
): Pick<Animation, 'keyframes' | 'keyPhase' | 'breathing' | 'arrows'> {
  const keyframes: Keyframe[] = [
    { phase: 0 },
    { phase: 0.07, body: { airflow: -1, chestBreath: 0.15 } },
    { phase: exhaleStart - 0.07, body: { airflow: -1, chestBreath: 0.85 } },
    { phase: exhaleStart, body: { chestBreath: 1, lipPurse: 0.4 } },
    { phase: exhaleStart + 0.07, body: { airflow: 1, lipPurse: 1, chestBreath: 0.9 } },
    { phase: 0.92, body: { airflow: 1, lipPurse: 1, chestBreath: 0.1 } },
  ];
  return {
    keyframes,
    keyPhase: 0.7,
    breathing: [
      ['in', exhaleStart],
      ['out', 1],
    ],
    arrows: [
      {
        curve: {
          points: [
            [0, 118, 29],
            [0, 114.5, 18.5],
          ],
        },
        during: [0.01, exhaleStart - 0.01],
      },
      {
        curve: {
          points: [
            [0, 103, 17],
            [0, 100.5, 27],
          ],
        },
        during: [exhaleStart + 0.02, 0.98],
      },
    ],
  };
}

const pursedLipBreathing: AnimationDefinition = {
  base: applyPatch(SEATED_SUPPORTED, { body: { eyesClosed: 1, head: [-2, 0, 0] } }),
  rig: createRig('thigh'),
  props: placeChair(0),
  shot: createSeatedSideShot(64),
  closeUp: createPortraitCloseUp({ yaw: 66, pitch: 3, target: [0, 112, 4] }, 54),
  ...createPursedBreathTiming(1 / 3),
  highlights: [{ bone: 'head', center: [0, -5, 13], radius: 9 }],
  overlay: 'air',
  easier: createPursedBreathTiming(1 / 2),
};

export const SEATED_BREATHING_ANIMATIONS = {
  'belly-breathing': bellyBreathing,
  'rib-breathing': ribBreathing,
  'pursed-lip-breathing': pursedLipBreathing,
};
