import type { Props } from '../animations/types';
import {
  formatPoint,
  ORIGIN_UNITS,
  tracePolyline,
  traceSpline,
  UNITS_PER_CM,
} from '../geometry/path';
import { interpolatePoint, projectPoint, type Point } from '../geometry/projection';
import { rotateFrame, translateFrame, type Frame, type Vector } from '../geometry/vector';
import type { Palette } from '../palette';
import type { Layer } from '../types';
import { createStroke } from './paint';

/** In the chair's frame, whose origin lies below the hips of a figure that sits fully back. */
export const SEAT = { height: 40.4, halfWidth: 21, backZ: -14, frontZ: 26 };
export const BACKREST = { halfWidth: 18, bottomY: 71, bottomZ: -15, topY: 86, topZ: -17.5 };
const CHAIR_TUBE_WIDTH = 3;
const REAR_FOOT: Vector = [18, 1.5, -21];
const FRONT_FOOT: Vector = [20.5, 1.5, 25];

/** The x of the corner where a wall meets the background, and the height of its skirting board. */
const WALL = { cornerX: 55, skirtingHeight: 9 };
/** Centimetres in the picture plane that reach beyond every viewport. */
const OUTSIDE_VIEWPORT_CM = 1000;

function projectAll(frame: Frame, points: Vector[]): Point[] {
  return points.map((point) => projectPoint(frame, point[0], point[1], point[2]));
}

function mirrorAcross([x, y, z]: Vector): Vector[] {
  return [
    [x, y, z],
    [-x, y, z],
  ];
}

export function getChairFrame(world: Frame, { position, yaw }: NonNullable<Props['chair']>): Frame {
  return rotateFrame(translateFrame(world, ...position), 0, yaw, 0);
}

/** A horizontal rounded rectangle. */
function traceSlab(
  frame: Frame,
  y: number,
  [minX, maxX]: number[],
  [minZ, maxZ]: number[],
  radius: number,
): string {
  const formatSlabPoint = (x: number, z: number): string => {
    const point = projectPoint(frame, x, y, z);
    return formatPoint(point.x, point.y);
  };
  const traceCorner = (
    x: number,
    z: number,
    inX: number,
    inZ: number,
    outX: number,
    outZ: number,
  ): string =>
    `${formatSlabPoint(x + inX, z + inZ)}Q${formatSlabPoint(x, z)}${formatSlabPoint(x + outX, z + outZ)}`;
  const corners = [
    traceCorner(maxX!, maxZ!, -radius, 0, 0, -radius),
    traceCorner(maxX!, minZ!, 0, radius, -radius, 0),
    traceCorner(minX!, minZ!, radius, 0, 0, radius),
    traceCorner(minX!, maxZ!, 0, -radius, radius, 0),
  ];
  return `M${corners.join('L')}Z`;
}

/** A left and a right tube through `points`. From the side, the farther one is darker. */
function createTubeLayers(chair: Frame, points: Vector[], palette: Palette): Layer[] {
  const traceTube = (sign: number): string =>
    traceSpline(points.map(([x, y, z]) => projectPoint(chair, x * sign, y, z)));
  const paint = createStroke(palette.chair, CHAIR_TUBE_WIDTH);
  if (Math.abs(chair.x[2]) < 0.3) return [{ path: traceTube(1) + traceTube(-1), paint }];
  const farSign = chair.x[2] < 0 ? 1 : -1;
  return [
    { path: traceTube(farSign), paint: createStroke(palette.chairShade, CHAIR_TUBE_WIDTH) },
    { path: traceTube(-farSign), paint },
  ];
}

/** The rear legs and the backrest. */
export function createChairBackLayers(chair: Frame, palette: Palette): Layer[] {
  const { halfWidth, bottomY, bottomZ, topY, topZ } = BACKREST;
  const backrest = projectAll(chair, [
    [halfWidth, bottomY, bottomZ],
    [halfWidth, topY, topZ],
    [-halfWidth, topY, topZ],
    [-halfWidth, bottomY, bottomZ],
  ]);
  return [
    ...createTubeLayers(
      chair,
      [REAR_FOOT, [16.5, 36, -12.5], [16.5, 52, -12.5], [16.5, topY - 3, topZ]],
      palette,
    ),
    {
      path: `${tracePolyline(backrest)}Z`,
      paint: createStroke(palette.chairSeat, 4.2, palette.chairSeat),
    },
  ];
}

/** The front legs and the seat. */
export function createChairSeatLayers(chair: Frame, palette: Palette): Layer[] {
  const traceSeat = (y: number): string =>
    traceSlab(chair, y, [-SEAT.halfWidth, SEAT.halfWidth], [SEAT.backZ, SEAT.frontZ], 6);
  return [
    ...createTubeLayers(chair, [FRONT_FOOT, [18, SEAT.height - 3, 21]], palette),
    { path: traceSeat(SEAT.height - 2), paint: createStroke(palette.chair, 3, palette.chair) },
    {
      path: traceSeat(SEAT.height - 0.4),
      paint: createStroke(palette.chairSeat, 1.4, palette.chairSeat),
    },
  ];
}

export function createMatLayers(
  view: Frame,
  { x, z }: NonNullable<Props['mat']>,
  palette: Palette,
): Layer[] {
  return [
    {
      path: traceSlab(view, -1, x, z, 7),
      paint: createStroke(palette.matEdge, 1.4, palette.matEdge),
    },
    { path: traceSlab(view, 0, x, z, 7), paint: { fill: palette.mat } },
  ];
}

/** A side wall, which runs from a corner on the horizon toward the camera and off the stage. */
export function createWallLayers(
  view: Frame,
  wallZ: number,
  horizonY: number,
  palette: Palette,
): Layer[] {
  const horizon = (ORIGIN_UNITS - horizonY) / UNITS_PER_CM;
  const projectEdge = (height: number, fraction: number): Point =>
    interpolatePoint(
      projectPoint(view, WALL.cornerX, height, wallZ),
      projectPoint(view, 0, height, wallZ),
      fraction,
    );
  const baseDrop = projectEdge(0, 1).y - projectEdge(0, 0).y;
  const cornerFraction = (horizon - projectEdge(0, 0).y) / baseDrop;
  const endFraction = OUTSIDE_VIEWPORT_CM / Math.abs(projectEdge(0, 1).x - projectEdge(0, 0).x);
  const corner = projectEdge(0, cornerFraction);
  const end = projectEdge(0, endFraction);
  const face = [
    corner,
    end,
    { x: end.x, y: OUTSIDE_VIEWPORT_CM },
    { x: corner.x, y: OUTSIDE_VIEWPORT_CM },
  ];
  const skirting = [
    corner,
    end,
    projectEdge(WALL.skirtingHeight, endFraction),
    { x: corner.x, y: projectEdge(WALL.skirtingHeight, cornerFraction).y },
  ];
  return [
    { path: `${tracePolyline(face)}Z`, paint: { fill: palette.wall } },
    { path: `${tracePolyline(skirting)}Z`, paint: { fill: palette.skirting } },
  ];
}

/** Where the chair stands on the floor. */
export function projectChairFeet(view: Frame, { chair }: Props): Point[] {
  return chair
    ? projectAll(getChairFrame(view, chair), [REAR_FOOT, FRONT_FOOT].flatMap(mirrorAcross))
    : [];
}

/** Where the mat and the wall meet the floor. */
export function projectPropBases(view: Frame, { mat, wallZ }: Props): Point[] {
  const matCorners = mat ? mat.x.flatMap((x) => mat.z.map((z): Vector => [x, 0, z])) : [];
  return projectAll(
    view,
    wallZ === undefined
      ? matCorners
      : [
          [WALL.cornerX, 0, wallZ],
          [0, 0, wallZ],
        ],
  );
}

export function projectChairCorners(view: Frame, { chair }: Props): Point[] {
  const corners: Vector[] = [
    [BACKREST.halfWidth, BACKREST.topY, BACKREST.topZ],
    [SEAT.halfWidth, SEAT.height, SEAT.frontZ],
  ];
  return chair ? projectAll(getChairFrame(view, chair), corners.flatMap(mirrorAcross)) : [];
}
