import type { CloseUp, DrawSlot, Props, Shot } from '../animations/types';
import { APPEARANCES } from '../appearance';
import type { Cycle } from '../cycle';
import type { Subject } from '../frame';
import { createViewFrame, type Camera } from '../geometry/projection';
import { clamp, type Frame } from '../geometry/vector';
import { PALETTES } from '../palette';
import { HAIR_SHAPES } from '../parts/hair-styles';
import { samplePose } from '../rig/clip';
import { solveSkeleton, type Skeleton } from '../rig/skeleton';
import type { Drawing, FigureOptions, Layer } from '../types';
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
import { frameCloseUp, frameWholeBody, isOutsideCrop, type Framing } from './framing';
import { createGuides, NO_GUIDES } from './guides';
import { createStroke } from './paint';
import {
  createChairBackLayers,
  createChairSeatLayers,
  createMatLayers,
  createWallLayers,
  getChairFrame,
} from './props';

/** A drawing whose body paths are still to be traced. */
export type Composition = {
  stage: Omit<Drawing, 'layers'>;
  layers: (Layer | PartLayer)[];
  subject: Subject;
  phases: number[];
  /** One for each of `phases`. */
  skeletons: Skeleton[];
};

/** The height, in centimetres, that sets the size of the arrows in a whole-body picture. */
const BODY_PICTURE_SIZE = 150;
const MIN_REAR_VIEW_YAW = 135;

function createSlotLayers(
  slot: DrawSlot,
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
  { groundPath }: Framing,
  style: BodyStyle,
): (Layer | PartLayer)[] {
  const { palette } = style;
  const paint = { fill: palette.shadow, opacity: palette.shadowOpacity };
  const layers: (Layer | PartLayer)[] = mat ? createMatLayers(view, mat, palette) : [];
  if (groundPath) layers.push({ path: groundPath, paint });
  // The face and hand close-ups leave out the feet.
  if (!mat && !style.detail) layers.push(...bindPaints({ kind: 'footShadows' }, { shadow: paint }));
  return layers;
}

/** From 0 to 1: the left limbs darken as the camera moves from the front to the figure's right. */
function getFarShade({ yaw }: Camera): number {
  const sideAngle = Math.min(yaw, 180 - yaw);
  return clamp((sideAngle - 28) / 20, 0, 1);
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
    farShade: rig.sideLyingHeight ? 1 : getFarShade(shot.camera),
    isRearView: shot.camera.yaw > MIN_REAR_VIEW_YAW,
    showsLap: shot.showsLap ?? false,
    barefoot,
    detail: closeUp?.detail,
  };

  const view = createViewFrame(shot.camera);
  const solveAt = (phase: number): Skeleton =>
    solveSkeleton(view, samplePose(cycle.clip, phase), rig, appearance.build);
  const skeletons = phases.map(solveAt);
  const guides = guideColor
    ? createGuides(
        cycle,
        { view, solveAt, skeletons },
        { color: guideColor, pictureSize: closeUp?.size ?? BODY_PICTURE_SIZE },
      )
    : NO_GUIDES;
  const framing = closeUp
    ? frameCloseUp(closeUp)
    : frameWholeBody(view, skeletons, props, guides.limits);

  const chair = props.chair && getChairFrame(view, props.chair);
  const layers = [
    ...guides.behind,
    ...createGroundLayers(props, view, framing, style),
    ...shot.drawOrder.flatMap((slot) => createSlotLayers(slot, style, chair)),
    ...createOverlayLayers(cycle, style),
    ...guides.inFront,
  ].filter(
    (layer) => !(closeUp && 'part' in layer && isOutsideCrop(layer.part, skeletons, closeUp)),
  );
  const subject = { view, build: appearance.build, hairShape: HAIR_SHAPES[appearance.hairStyle] };
  const { bounds, horizonY } = framing;
  const backdrop =
    props.wallZ === undefined ? [] : createWallLayers(view, props.wallZ, horizonY, style.palette);
  return {
    stage: { bounds, horizonY, closeUp: framing.closeUp, backdrop },
    layers,
    subject,
    phases,
    skeletons,
  };
}
