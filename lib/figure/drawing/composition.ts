import type { CloseUp, DrawSlot, Shot } from '../animations/types';
import { APPEARANCES } from '../appearance';
import type { Cycle } from '../cycle';
import type { Subject } from '../frame';
import { traceEllipse, UNITS_PER_CM } from '../geometry/path';
import { createViewFrame } from '../geometry/projection';
import { clamp, type Frame } from '../geometry/vector';
import { PALETTES, type Palette } from '../palette';
import { HAIR_SHAPES } from '../parts/hair-styles';
import { samplePose } from '../rig/clip';
import { solveSkeleton, type Skeleton } from '../rig/skeleton';
import type { Drawing, FigureOptions, Layer } from '../types';
import { createArrowLayer, projectArrows } from './arrows';
import {
  bindPaints,
  createForearmLayers,
  createLegLayers,
  createPelvisLayers,
  createTorsoLayers,
  createUpperArmLayers,
  type BodyStyle,
  type PartLayer,
} from './body-layers';
import {
  getExtent,
  padPoints,
  projectBodyLimits,
  projectFootprint,
  toPathBox,
  type Extent,
} from './bounds';
import { createStroke, mixColors } from './paint';
import {
  createChairBackLayers,
  createChairSeatLayers,
  createMatLayers,
  createWallLayers,
  getChairFrame,
  projectChairFeet,
  projectPropBases,
  projectPropTops,
} from './props';

/** A drawing whose body paths are still to be traced. */
export type Composition = Omit<Drawing, 'layers'> & {
  layers: (Layer | PartLayer)[];
  subject: Subject;
  /** One for each of the phases that the composition covers. */
  skeletons: Skeleton[];
};

/** The height, in centimetres, that sets the size of the arrows in a whole-body picture. */
const BODY_PICTURE_SIZE = 150;
const AIR_COLOR = { light: '#6EA4FA', dark: '#9CC2FF' };

function createSlotLayers(
  slot: Exclude<DrawSlot, 'glow'>,
  style: BodyStyle,
  chair: Frame | undefined,
): (Layer | PartLayer)[] {
  const side = slot.startsWith('left') ? 'left' : 'right';
  switch (slot) {
    case 'chairBack':
      return chair ? createChairBackLayers(chair, style.palette) : [];
    case 'chairSeat':
      return chair ? createChairSeatLayers(chair, style.palette) : [];
    case 'pelvis':
      return createPelvisLayers(style);
    case 'torso':
      return createTorsoLayers(style);
    case 'leftLeg':
    case 'rightLeg':
      return createLegLayers(side, style);
    case 'leftUpperArm':
    case 'rightUpperArm':
      return createUpperArmLayers(side, style);
    case 'leftForearm':
    case 'rightForearm':
      return createForearmLayers(side, style);
  }
}

function createHighlightLayers(
  cycle: Cycle,
  guideColor: string | undefined,
): Record<'halo' | 'glow', PartLayer[]> {
  const layers: Record<'halo' | 'glow', PartLayer[]> = { halo: [], glow: [] };
  if (!guideColor) return layers;
  for (const { highlights, phaseRange } of cycle.highlightGroups) {
    const part = { kind: 'highlights', highlights } as const;
    layers.halo.push({
      part,
      pathName: 'outer',
      paint: { fill: guideColor, opacity: 0.11 },
      phaseRange,
    });
    for (const pathName of ['outer', 'inner']) {
      layers.glow.push({
        part,
        pathName,
        paint: { fill: mixColors(guideColor, '#FFFFFF', 0.42), opacity: 0.2 },
        phaseRange,
      });
    }
  }
  return layers;
}

function createOverlayLayers({ animation }: Cycle, { scheme }: FigureOptions): PartLayer[] {
  if (animation.overlay === 'air')
    return bindPaints({ kind: 'air' }, { lines: createStroke(AIR_COLOR[scheme], 0.7) });
  if (animation.overlay === 'ribs')
    return bindPaints(
      { kind: 'ribs' },
      { lines: { ...createStroke('#FFFFFF', 1.1), opacity: 0.6 } },
    );
  return [];
}

function createGroundShadow({ left, right, bottom, top }: Extent, palette: Palette): Layer {
  const xx = ((right - left) / 2) ** 2;
  const yy = ((top - bottom) / 2) ** 2;
  return {
    path: traceEllipse({ x: (left + right) / 2, y: (bottom + top) / 2, xx, xy: 0, yy }),
    paint: { fill: palette.shadow, opacity: palette.shadowOpacity },
  };
}

/** Stages `cycle` in `shot`, with bounds that contain the figure at each of `phases`. */
export function composeDrawing(
  cycle: Cycle,
  shot: Shot | CloseUp,
  phases: number[],
  options: FigureOptions,
): Composition {
  const { props, rig, barefoot = false } = cycle.animation;
  const { scheme, guideColor } = options;
  const appearance = APPEARANCES[options.appearance];
  const palette = PALETTES[scheme];
  const closeUp = 'size' in shot ? shot : undefined;
  const view = createViewFrame(shot.camera);
  const solveAt = (phase: number): Skeleton =>
    solveSkeleton(view, samplePose(cycle.clip, phase), rig, appearance.build);
  const skeletons = phases.map(solveAt);

  const style: BodyStyle = {
    appearance,
    palette,
    scheme,
    farShade: clamp((shot.camera.yaw - 28) / 20, 0, 1) * (shot.camera.yaw < 135 ? 1 : 0),
    showsLap: shot.showsLap ?? false,
    barefoot,
    detail: closeUp?.detail,
  };
  const pictureSize = closeUp?.size ?? BODY_PICTURE_SIZE;
  const arrows = guideColor ? projectArrows(cycle.arrows, view, solveAt, pictureSize) : [];
  const highlight = createHighlightLayers(cycle, guideColor);
  const chair = props.chair && getChairFrame(view, props.chair);

  const footprint = getExtent(
    padPoints(
      [
        ...skeletons.flatMap((skeleton) => projectFootprint(skeleton, view, !!props.mat)),
        ...projectChairFeet(view, props),
      ],
      0,
    ),
  );
  const margin = props.mat ? { x: 6, y: 1 } : { x: 12, y: 3.5 };
  const shadow = {
    left: footprint.left - margin.x,
    right: footprint.right + margin.x,
    bottom: footprint.bottom - margin.y,
    top: footprint.top + margin.y,
  };
  const ground = [
    ...padPoints(
      [
        { x: shadow.left, y: shadow.bottom },
        { x: shadow.right, y: shadow.top },
      ],
      1,
    ),
    ...padPoints(projectPropBases(view, props), 2.5),
  ];
  const extent = closeUp
    ? {
        left: -closeUp.size / 2,
        right: closeUp.size / 2,
        bottom: -closeUp.size / 2,
        top: closeUp.size / 2,
      }
    : getExtent([
        ...ground,
        ...skeletons.flatMap(projectBodyLimits),
        ...padPoints(projectPropTops(view, props), 3.5),
        ...padPoints(
          arrows.flatMap(({ points }) => points),
          4.5,
        ),
      ]);

  const footShadow = { shadow: { fill: palette.shadow, opacity: palette.shadowOpacity * 1.4 } };
  return {
    layers: [
      ...(props.wallZ === undefined ? [] : createWallLayers(view, props.wallZ, palette)),
      ...highlight.halo,
      ...(props.mat ? createMatLayers(view, props.mat, palette) : []),
      ...(closeUp ? [] : [createGroundShadow(shadow, palette)]),
      ...(props.mat || style.detail
        ? []
        : (['left', 'right'] as const).flatMap((side) =>
            bindPaints({ kind: 'footShadow', side }, footShadow),
          )),
      ...shot.drawOrder.flatMap((slot) =>
        slot === 'glow' ? highlight.glow : createSlotLayers(slot, style, chair),
      ),
      ...createOverlayLayers(cycle, options),
      ...(guideColor
        ? arrows.map((arrow) => createArrowLayer(arrow, guideColor, pictureSize))
        : []),
    ],
    bounds: toPathBox(extent),
    horizonY: -(getExtent(ground).top + 1) * UNITS_PER_CM,
    closeUp: closeUp !== undefined,
    subject: { view, build: appearance.build, hairShape: HAIR_SHAPES[appearance.hairStyle] },
    skeletons,
  };
}
