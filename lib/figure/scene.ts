import type { Shot } from './animations/types';
import { createCycle, type Cycle } from './cycle';
import { createThumbnailArrowLayers } from './drawing/arrows';
import type { PartLayer } from './drawing/body-layers';
import { composeDrawing, type Composition } from './drawing/composition';
import { getPhaseOpacity, tracePart, type FigureModel, type Part } from './frame';
import { PALETTES } from './palette';
import type { Box, Drawing, FigureOptions, Layer, Picture } from './types';

/** A drawing at its key pose, with the data that animates it. */
export type Scene = Drawing & { model: FigureModel; cycleMs: number; keyPhase: number };

/** Space around the figure in a thumbnail, as a fraction of its size. */
const THUMBNAIL_MARGIN = 0.025;

/** Too fine to see in a thumbnail, where each path costs a native view. */
const FINE_PATH_NAMES = [
  'shadow',
  'sleeveShadow',
  'lap',
  'earFolds',
  'strands',
  'glints',
  'ankleBone',
  'palmCreases',
];

function getCycle({ exerciseId, easier, guideColor }: FigureOptions): Cycle {
  return createCycle(exerciseId, easier, guideColor !== undefined);
}

function getShot({ animation }: Cycle, { guideColor }: FigureOptions): Shot {
  return (guideColor && animation.closeUp) || animation.shot;
}

/** Returns a function that gives a layer's path at each of `phases`, tracing each part once. */
function createPathSampler(
  { skeletons, subject }: Composition,
  phases: number[],
): (layer: PartLayer) => string[] {
  const samplesByPart = new Map<Part, Record<string, string>[]>();
  return ({ part, pathName }) => {
    const samples =
      samplesByPart.get(part) ??
      skeletons.map((skeleton, index) => tracePart(part, skeleton, subject, phases[index]!));
    samplesByPart.set(part, samples);
    return samples.map((paths) => paths[pathName]!);
  };
}

function drawKeyPose(
  cycle: Cycle,
  shot: Shot,
  options: FigureOptions,
  omittedPathNames: string[] = [],
): Drawing {
  const phases = [cycle.keyPhase];
  const composition = composeDrawing(cycle, shot, phases, options);
  const samplePaths = createPathSampler(composition, phases);
  const layers = composition.layers
    .filter(({ phaseRange }) => !phaseRange || getPhaseOpacity(phaseRange, cycle.keyPhase) > 0)
    .filter((layer) => !('part' in layer && omittedPathNames.includes(layer.pathName)))
    .map((layer) => ({
      paint: layer.paint,
      path: 'part' in layer ? samplePaths(layer)[0]! : layer.path,
    }))
    .filter(({ path }) => path !== '');
  return { ...composition.stage, layers };
}

export function createStill(options: FigureOptions): Drawing {
  const cycle = getCycle(options);
  return drawKeyPose(cycle, getShot(cycle, options), options);
}

function expandToSquare({ x, y, width, height }: Box): Box {
  const size = Math.round(Math.max(width, height) * (1 + 2 * THUMBNAIL_MARGIN));
  return { x: x + (width - size) / 2, y: y + (height - size) / 2, width: size, height: size };
}

/** The key pose in square bounds, cropped where the exercise has a thumbnail or a close-up. */
export function createThumbnail(options: FigureOptions): Picture {
  const cycle = getCycle(options);
  const { thumbnail, closeUp, shot } = cycle.animation;
  const crop = thumbnail ?? closeUp;
  const { backdrop, layers, bounds } = drawKeyPose(cycle, crop ?? shot, options, FINE_PATH_NAMES);
  if (!crop) return { layers: [...backdrop, ...layers], bounds: expandToSquare(bounds) };
  const arrows = createThumbnailArrowLayers(crop, PALETTES[options.scheme].thumbnailArrow);
  return { layers: [...backdrop, ...layers, ...arrows], bounds };
}

/** The key phase, then the start and the middle of every segment between keyframes. */
function getSamplePhases({ clip, keyPhase }: Cycle): number[] {
  return [
    keyPhase,
    ...clip.phases
      .slice(1)
      .flatMap((end, index) => [clip.phases[index]!, (clip.phases[index]! + end) / 2]),
  ];
}

/** Runs once per exercise. Paths that never change become constants, so frames do not trace them. */
export function createScene(options: FigureOptions): Scene {
  const cycle = getCycle(options);
  const phases = getSamplePhases(cycle);
  const composition = composeDrawing(cycle, getShot(cycle, options), phases, options);
  const samplePaths = createPathSampler(composition, phases);

  const movingLayers = new Set(
    composition.layers.filter(
      (layer): layer is PartLayer => 'part' in layer && new Set(samplePaths(layer)).size > 1,
    ),
  );
  const movingParts = [...new Set([...movingLayers].map(({ part }) => part))].map((part) => ({
    part,
    pathNames: [
      ...new Set(
        [...movingLayers].filter((layer) => layer.part === part).map(({ pathName }) => pathName),
      ),
    ],
  }));
  const frameEntries = movingParts.flatMap(({ part, pathNames }) =>
    pathNames.map((pathName) => ({ part, pathName })),
  );

  const layers = composition.layers.flatMap((layer): Layer[] => {
    if (!('part' in layer)) return [layer];
    const { part, pathName, paint, phaseRange } = layer;
    const path = samplePaths(layer)[0]!;
    if (!movingLayers.has(layer)) return path === '' ? [] : [{ path, paint, phaseRange }];
    const frameIndex = frameEntries.findIndex(
      (entry) => entry.part === part && entry.pathName === pathName,
    );
    return [{ path, paint, phaseRange, frameIndex }];
  });

  const model = { ...composition.subject, clip: cycle.clip, rig: cycle.animation.rig, movingParts };
  return {
    ...composition.stage,
    layers,
    model,
    cycleMs: cycle.durationMs,
    keyPhase: cycle.keyPhase,
  };
}
