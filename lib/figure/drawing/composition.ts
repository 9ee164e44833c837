import type { CloseUp, DrawSlot, Props, Shot } from '../animations/types';
import { APPEARANCES } from '../appearance';
import type { Cycle } from '../cycle';
import type { Subject } from '../frame';
import { traceEllipse } from '../geometry/path';
import { createViewFrame, type Camera, type Circle } from '../geometry/projection';
import { clamp, type Frame } from '../geometry/vector';
import { PALETTES } from '../palette';
import { HAIR_SHAPES } from '../parts/hair-styles';
import { projectHighlight } from '../parts/overlays';
import { samplePose } from '../rig/clip';
import { solveSkeleton, type Skeleton } from '../rig/skeleton';
import type { Drawing, FigureOptions, Layer } from '../types';
import { createArrowLayer, projectArrows, type ProjectedArrow } from './arrows';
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
import { frameCloseUp, frameWholeBody, type Framing } from './framing';
import { createStroke, mixColors } from './paint';
import {
  createChairBackLayers,
  createChairSeatLayers,
  createMatLayers,
  createWallLayers,
  getChairFrame,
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
/** Room for an arrowhead, in centimetres. */
const GUIDE_PADDING = 4;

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

function createOverlayLayers({ animation }: Cycle, { palette }: BodyStyle): PartLayer[] {
  if (animation.overlay === 'air')
    return bindPaints({ kind: 'air' }, { lines: createStroke(palette.air, 0.7) });
  if (animation.overlay === 'ribs')
    return bindPaints(
      { kind: 'ribs' },
      { lines: { ...createStroke('#FFFFFF', 1.1), opacity: 0.6 } },
    );
  return [];
}

function createGroundLayers(
  { mat }: Props,
  view: Frame,
  { groundShadow }: Framing,
  style: BodyStyle,
): (Layer | PartLayer)[] {
  const { palette } = style;
  const paint = { fill: palette.shadow, opacity: palette.shadowOpacity };
  const layers: (Layer | PartLayer)[] = mat ? createMatLayers(view, mat, palette) : [];
  if (groundShadow) layers.push({ path: traceEllipse(groundShadow), paint });
  // The face and hand close-ups leave out the feet.
  if (!mat && !style.detail) {
    for (const side of ['left', 'right'] as const)
      layers.push({ part: { kind: 'footShadow', side }, pathName: 'shadow', paint });
  }
  return layers;
}

/** From 0 to 1: the left limbs darken as the camera moves from the front to the figure's right. */
function getFarShade({ yaw }: Camera): number {
  const sideAngle = Math.min(yaw, 180 - yaw);
  return clamp((sideAngle - 28) / 20, 0, 1);
}

function getGuideLimits(
  { highlightGroups }: Cycle,
  arrows: ProjectedArrow[],
  skeletons: Skeleton[],
): Circle[] {
  const highlights = highlightGroups.flatMap((group) => group.highlights);
  const halos = skeletons.flatMap((skeleton) =>
    highlights.map((highlight) => projectHighlight(skeleton, highlight)),
  );
  const arrowPoints = arrows.flatMap(({ points }) =>
    points.map(({ x, y }) => ({ x, y, radius: 0 })),
  );
  return [...halos, ...arrowPoints].map((circle) => ({
    ...circle,
    radius: circle.radius + GUIDE_PADDING,
  }));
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
  const closeUp = 'size' in shot ? shot : undefined;
  const style: BodyStyle = {
    appearance,
    palette: PALETTES[scheme],
    scheme,
    farShade: getFarShade(shot.camera),
    showsLap: shot.showsLap ?? false,
    barefoot,
    detail: closeUp?.detail,
  };

  const view = createViewFrame(shot.camera);
  const solveAt = (phase: number): Skeleton =>
    solveSkeleton(view, samplePose(cycle.clip, phase), rig, appearance.build);
  const skeletons = phases.map(solveAt);
  const pictureSize = closeUp?.size ?? BODY_PICTURE_SIZE;
  const arrows = guideColor ? projectArrows(cycle.arrows, view, solveAt, pictureSize) : [];
  const guideLimits = guideColor ? getGuideLimits(cycle, arrows, skeletons) : [];
  const framing = closeUp
    ? frameCloseUp(closeUp.size)
    : frameWholeBody(view, skeletons, props, guideLimits);

  const highlight = createHighlightLayers(cycle, guideColor);
  const chair = props.chair && getChairFrame(view, props.chair);
  const layers = [
    ...(props.wallZ === undefined ? [] : createWallLayers(view, props.wallZ, style.palette)),
    ...highlight.halo,
    ...createGroundLayers(props, view, framing, style),
    ...shot.drawOrder.flatMap((slot) =>
      slot === 'glow' ? highlight.glow : createSlotLayers(slot, style, chair),
    ),
    ...createOverlayLayers(cycle, style),
    ...(guideColor ? arrows.map((arrow) => createArrowLayer(arrow, guideColor, pictureSize)) : []),
  ];
  const subject = { view, build: appearance.build, hairShape: HAIR_SHAPES[appearance.hairStyle] };
  return { ...framing, layers, subject, skeletons };
}
