// @ts-nocheck
import { getExercise } from '@/lib/catalog/exercises';
import { APPEARANCES } from './draft/appearance';
import { EXERCISES } from './draft/exercises';
import { computeFigurePaths } from './draft/figure';
import { createScene as createDraft } from './draft/scene';
import type { Drawing, FigureOptions } from './types';

export type Scene = Drawing & { model: object; cycleMs: number; keyPhase: number };

const NEAREST = {
  'seated-march': 'seated-march',
  'seated-knee-extensions': 'seated-knee-extension',
  'shoulder-rolls': 'seated-shoulder-rolls',
  'seated-twist': 'seated-trunk-rotation',
  'seated-weight-shifts': 'seated-side-bend',
  'seated-heel-toe-rocks': 'ankle-pumps',
  'sit-to-stand': 'sit-to-stand',
  'side-leg-raises': 'side-leg-raise',
  'bird-dog': 'cat-cow',
};
const BY_POSITION = { seated: 'belly-breathing', standing: 'heel-raise', floor: 'glute-bridge' };

export function createScene(options: FigureOptions): Scene {
  const exercise = getExercise(options.exerciseId);
  const draft = EXERCISES.find(
    ({ id }) => id === (NEAREST[exercise.id] ?? BY_POSITION[exercise.position]),
  );
  const { animation, layers, viewBox } = createDraft(
    draft,
    APPEARANCES[options.appearance],
    options.scheme,
    !!options.guideColor,
  );
  const keyPhase = draft.previewPhases[1];
  const paths = computeFigurePaths(animation, keyPhase);
  const sources = [];
  return {
    layers: layers.map(({ d, source, phaseRange, fill = 'none', ...paint }) => ({
      paint: { fill, ...paint },
      path: d ?? paths[source[0]][source[1]],
      frameIndex: source && sources.push(source) - 1,
      phaseRange,
    })),
    model: { animation, sources },
    bounds: { x: viewBox[0], y: viewBox[1], width: viewBox[2], height: viewBox[3] },
    horizonY: -200,
    closeUp: false,
    keyPhase,
    cycleMs: exercise.tempoSec * (exercise.sideMode === 'alternating' ? 2000 : 1000),
  };
}

export function createStill(options: FigureOptions): Drawing {
  return createScene(options);
}

export function createThumbnail(options: FigureOptions): Drawing {
  return createScene(options);
}
