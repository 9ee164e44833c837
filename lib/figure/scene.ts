import type { Shot } from './animations/types';
import { createCycle, type Cycle } from './cycle';
import { createThumbnailArrowLayers } from './drawing/arrows';
import type { PartLayer } from './drawing/body-layers';
import { composeDrawing, type Composition } from './drawing/composition';
import { getPhaseOpacity, tracePart, type FigureModel, type Part } from './frame';
import { findMovingPathNames, listSamplePhases } from './motion-analysis';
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

/** Returns a function that gives a part's paths at the first sample, tracing each part once. */
function createKeyPoseTracer({
  skeletons,
  phases,
  subject,
}: Composition): (part: Part) => Record<string, string> {
  const pathsByPart = new Map<Part, Record<string, string>>();
  return (part) => {
    const paths = pathsByPart.get(part) ?? tracePart(part, skeletons[0]!, subject, phases[0]!);
    pathsByPart.set(part, paths);
    return paths;
  };
}

function drawKeyPose(
  cycle: Cycle,
  shot: Shot,
  options: FigureOptions,
  omittedPathNames: string[] = [],
): Drawing {
  const composition = composeDrawing(cycle, shot, [cycle.keyPhase], options);
  const traceKeyPose = createKeyPoseTracer(composition);
  const layers = composition.layers
    .filter(({ phaseRange }) => !phaseRange || getPhaseOpacity(phaseRange, cycle.keyPhase) > 0)
    .filter((layer) => !('part' in layer && omittedPathNames.includes(layer.pathName)))
    .map((layer) => ({
      paint: layer.paint,
      path: 'part' in layer ? traceKeyPose(layer.part)[layer.pathName]! : layer.path,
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

function groupPathNames({ layers }: Composition): Map<Part, string[]> {
  const pathNamesByPart = new Map<Part, string[]>();
  for (const layer of layers) {
    if (!('part' in layer)) continue;
    const pathNames = pathNamesByPart.get(layer.part) ?? [];
    if (!pathNames.includes(layer.pathName)) pathNames.push(layer.pathName);
    pathNamesByPart.set(layer.part, pathNames);
  }
  return pathNamesByPart;
}

/** The index of `layer`'s path in the result of `computeFrame`, if the path moves. */
function findFrameIndex(
  movingParts: FigureModel['movingParts'],
  layer: PartLayer,
): number | undefined {
  let offset = 0;
  for (const { part, pathNames } of movingParts) {
    if (part === layer.part && pathNames.includes(layer.pathName))
      return offset + pathNames.indexOf(layer.pathName);
    offset += pathNames.length;
  }
  return undefined;
}

/** Runs once per exercise. Paths that never change become constants, so frames do not trace them. */
export function createScene(options: FigureOptions): Scene {
  const cycle = getCycle(options);
  const shot = getShot(cycle, options);
  const composition = composeDrawing(cycle, shot, listSamplePhases(cycle), options);
  const traceKeyPose = createKeyPoseTracer(composition);

  const movingParts = [...groupPathNames(composition)]
    .map(([part, pathNames]) => ({
      part,
      pathNames: findMovingPathNames(part, pathNames, traceKeyPose(part), composition),
    }))
    .filter(({ pathNames }) => pathNames.length > 0);

  const layers = composition.layers
    .map((layer): Layer => {
      if (!('part' in layer)) return layer;
      const { part, pathName, paint, phaseRange } = layer;
      const frameIndex = findFrameIndex(movingParts, layer);
      return { path: traceKeyPose(part)[pathName]!, paint, phaseRange, frameIndex };
    })
    .filter(({ path, frameIndex }) => path !== '' || frameIndex !== undefined);

  const model = { ...composition.subject, clip: cycle.clip, rig: cycle.animation.rig, movingParts };
  return {
    ...composition.stage,
    layers,
    model,
    cycleMs: cycle.durationMs,
    keyPhase: cycle.keyPhase,
  };
}
