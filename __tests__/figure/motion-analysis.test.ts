import { createCycle } from '@/lib/figure/cycle';
import { composeDrawing } from '@/lib/figure/drawing/composition';
import { computeFrame, tracePart } from '@/lib/figure/frame';
import { listSamplePhases } from '@/lib/figure/motion-analysis';
import { samplePose } from '@/lib/figure/rig/clip';
import { solveSkeleton } from '@/lib/figure/rig/skeleton';
import { createScene } from '@/lib/figure/scene';
import { ANIMATION_IDS, type FigureOptions } from '@/lib/figure/types';

import { listPhases } from './animation-cases';

const PHASES = listPhases(13);
const STYLE = { appearance: 'medium', scheme: 'light', guideColor: '#2563EB' } as const;

/** The visible paths at each of `PHASES`, with every part traced again. */
function traceEveryPart(options: FigureOptions): string[][] {
  const isGuided = options.guideColor !== undefined;
  const cycle = createCycle(options.exerciseId, options.easier, isGuided);
  const { closeUp, shot, rig } = cycle.animation;
  const { layers, subject } = composeDrawing(
    cycle,
    (isGuided && closeUp) || shot,
    listSamplePhases(cycle),
    options,
  );
  return PHASES.map((phase) => {
    const skeleton = solveSkeleton(subject.view, samplePose(cycle.clip, phase), rig, subject.build);
    return layers
      .map((layer) =>
        'part' in layer
          ? tracePart(layer.part, skeleton, subject, phase)[layer.pathName]
          : layer.path,
      )
      .filter((path) => path !== '');
  });
}

/** The visible paths at each of `PHASES`, with only the moving parts traced again. */
function playScene(options: FigureOptions): string[][] {
  const { layers, model } = createScene(options);
  return PHASES.map((phase) => {
    const frame = computeFrame(model, phase);
    return layers
      .map(({ path, frameIndex }) => (frameIndex === undefined ? path : frame[frameIndex]))
      .filter((path) => path !== '');
  });
}

const CASES = ANIMATION_IDS.flatMap((exerciseId) => [
  { exerciseId, easier: false, appearance: 'medium' as const, guideColor: STYLE.guideColor },
  { exerciseId, easier: true, appearance: 'full' as const, guideColor: STYLE.guideColor },
  { exerciseId, easier: false, appearance: 'senior' as const, guideColor: undefined },
]);

test.each(CASES)(
  '$exerciseId (easier: $easier, guides: $guideColor) has only unchanging paths as constants',
  (overrides) => {
    const options = { ...STYLE, ...overrides };

    expect(playScene(options)).toEqual(traceEveryPart(options));
  },
);

test('a frame of a facial exercise traces only the face', () => {
  const { model } = createScene({ ...STYLE, exerciseId: 'smile-and-brow-lifts', easier: true });

  expect(model.movingParts.map(({ part }) => part.kind)).toEqual(['detailedFace']);
});

test('a movement out and back is sampled at its peak, its start and its middle', () => {
  expect(listSamplePhases(createCycle('bridge', false))).toEqual([0.46, 0, 0.245]);
});
