import { EXERCISES } from '@/lib/catalog/exercises';
import type { ExerciseId } from '@/lib/catalog/types';
import { getAnimation } from '@/lib/figure/animations';
import { createCycle } from '@/lib/figure/cycle';
import { createViewFrame, projectPoint, type Point } from '@/lib/figure/geometry/projection';
import { transformPoint, type Frame } from '@/lib/figure/geometry/vector';
import { compileClip } from '@/lib/figure/rig/clip';
import type { Skeleton } from '@/lib/figure/rig/skeleton';
import { createScene } from '@/lib/figure/scene';
import { APPEARANCE_NAMES } from '@/lib/figure/types';

import {
  getAngle,
  getDistance,
  getPlaneAngle,
  getSpread,
  listSides,
  sampleSkeletons,
} from './animation-cases';

const UP: [number, number, number] = [0, 1, 0];

/** The sum of the distances that the joints travel and of the changes in breath and expression. */
function getTotalMovement(skeletons: Skeleton[]) {
  const samples = skeletons.map((skeleton) => [
    ...transformPoint(skeleton.head, 0, 0, 10),
    ...listSides([skeleton]).flatMap(({ upperArm, hand, shin, toes, pose }) => [
      ...upperArm.origin,
      ...shin.origin,
      ...transformPoint(hand, 0, 0, 15),
      ...transformPoint(toes, 0, 0, 5),
      pose.fingerCurl,
    ]),
    ...skeleton.waist.origin,
    skeleton.pose.bellyBreath,
    skeleton.pose.ribBreath,
    skeleton.pose.smile,
    skeleton.pose.browLift,
  ]);
  return samples[0].reduce(
    (total, _, index) => total + getSpread(samples.map((sample) => sample[index])),
    0,
  );
}

describe.each(EXERCISES)('$id', ({ id, tempoSec, sideMode, position, needsMat }) => {
  test.each([false, true])('takes tempoSec for each repetition (easier: %s)', (easier) => {
    const { cycleMs } = createScene({
      exerciseId: id,
      easier,
      appearance: 'medium',
      scheme: 'light',
    });

    expect(cycleMs).toBe(tempoSec * 1000 * (sideMode === 'alternating' ? 2 : 1));
  });

  test('shows the props that the exercise needs', () => {
    const { mat, chair, wallZ } = getAnimation(id, false).props;

    expect({ mat: !!mat, chair: !!chair, wall: wallZ !== undefined }).toEqual({
      mat: needsMat,
      chair: position !== 'floor' && id !== 'wall-push-ups',
      wall: id === 'wall-push-ups' || id === 'sit-to-stand',
    });
  });
});

test.each(EXERCISES.filter(({ id }) => id !== 'pursed-lip-breathing'))(
  '$id moves less in its easier variant',
  ({ id }) => {
    expect(getTotalMovement(sampleSkeletons(id, true))).toBeLessThan(
      getTotalMovement(sampleSkeletons(id, false)) * 0.8,
    );
  },
);

test.each(EXERCISES.filter(({ sideMode }) => sideMode === 'alternating'))(
  '$id mirrors its first repetition in the second',
  ({ id }) => {
    const skeletons = sampleSkeletons(id, false);
    const [first, second] = [skeletons[22], skeletons[72]];

    const errors = (['toes', 'shin', 'hand', 'upperArm'] as const).map((bone) => {
      const [x, y, z] = first.right[bone].origin;
      return getDistance([-x, y, z], second.left[bone].origin);
    });

    expect(Math.max(...errors)).toBeLessThan(0.01);
  },
);

type Amplitude = [
  id: ExerciseId,
  quantity: string,
  standard: number,
  easier: number,
  measure: (skeleton: Skeleton) => number,
];

const AMPLITUDES: Amplitude[] = [
  [
    'neck-turns',
    'head turn',
    45,
    20,
    ({ head }) => Math.abs(getPlaneAngle(head.z, [0, 0, 1], [1, 0, 0])),
  ],
  ['wrist-bends', 'wrist bend', 30, 15, ({ right }) => getAngle(right.forearm.z, right.hand.z)],
  ['seated-twist', 'chest turn', 30, 15, ({ collar }) => getAngle(collar.x, [1, 0, 0])],
  [
    'seated-weight-shifts',
    'lean',
    10,
    5,
    ({ collar }) => Math.abs(getPlaneAngle(collar.y, UP, [1, 0, 0])),
  ],
  ['seated-march', 'foot lift', 10, 3, ({ right }) => right.toes.origin[1]],
  ['seated-hamstring-stretch', 'hinge', 20, 10, ({ pelvis }) => getAngle(pelvis.y, UP)],
];

test.each(AMPLITUDES)(
  '%s has a %s of about %d, or %d when easier',
  (id, _quantity, standard, easier, measure) => {
    const getAmplitude = (isEasier: boolean) =>
      getSpread(sampleSkeletons(id, isEasier).map(measure));

    expect(Math.abs(getAmplitude(false) / standard - 1)).toBeLessThan(0.25);
    expect(Math.abs(getAmplitude(true) / easier - 1)).toBeLessThan(0.25);
  },
);

test('the easier sit to stand never leaves the seat', () => {
  expect(
    getSpread(sampleSkeletons('sit-to-stand', true).map(({ pelvis }) => pelvis.origin[1])),
  ).toBe(0);
});

test.each(APPEARANCE_NAMES)('the overhead arm stays clear of the face (%s)', (appearance) => {
  const view = createViewFrame(createCycle('overhead-reach', false).animation.shot.camera);
  const project = (bone: Frame, distance: number): Point =>
    projectPoint(view, ...transformPoint(bone, 0, 0, distance));
  const faceAndArmRadius = 12;

  const clearances = sampleSkeletons('overhead-reach', false, appearance).flatMap((skeleton) => {
    const face = project(skeleton.head, 4);
    return listSides([skeleton])
      .flatMap(({ upperArm, forearm, hand }) => [
        project(upperArm, 14),
        project(forearm, 0),
        project(forearm, 12),
        project(hand, 0),
        project(hand, 12),
      ])
      .map(({ x, y }) => Math.hypot(x - face.x, y - face.y));
  });

  expect(Math.min(...clearances)).toBeGreaterThan(faceAndArmRadius);
});

test('compileClip rejects keyframe phases that do not increase', () => {
  const { base } = getAnimation('bridge', false);

  expect(() => compileClip(base, [{ phase: 0, holdUntil: 0.5 }, { phase: 0.4 }])).toThrow(
    'received 0, 0.5, 0.4',
  );
});
