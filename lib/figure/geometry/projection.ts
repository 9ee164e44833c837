'worklet';

// View space has x to the right, y up and z toward the viewer. Its origin is the camera's target.
import { rotateFrame, translateFrame, type Frame, type Vector } from './vector';

/** A position in the picture plane, in centimetres at the depth of the camera's target. */
export type Point = { x: number; y: number };
export type Circle = Point & { radius: number };
/** A centre and the symmetric shape matrix [[xx, xy], [xy, yy]]. */
export type Ellipse = Point & { xx: number; xy: number; yy: number };

/** `yaw` 0 faces the figure and 90 sees it facing right; a positive `pitch` looks down. */
export type Camera = { yaw: number; pitch: number; target: Vector };

const CAMERA_DISTANCE = 480;
/** Keeps the shape matrix of a flat or zero-size ellipse positive definite. */
const MIN_VARIANCE = 1e-4;

export const IDENTITY_FRAME: Frame = {
  origin: [0, 0, 0],
  x: [1, 0, 0],
  y: [0, 1, 0],
  z: [0, 0, 1],
};

/** The world's origin and axes in view space. */
export function createViewFrame({ yaw, pitch, target }: Camera): Frame {
  const rotated = rotateFrame(rotateFrame(IDENTITY_FRAME, pitch, 0, 0), 0, yaw, 0);
  return translateFrame(rotated, -target[0], -target[1], -target[2]);
}

export function projectSphere(
  frame: Frame,
  localX: number,
  localY: number,
  localZ: number,
  radius: number,
): Circle {
  const { origin, x, y, z } = frame;
  const depth = origin[2] + x[2] * localX + y[2] * localY + z[2] * localZ;
  const zoom = CAMERA_DISTANCE / (CAMERA_DISTANCE - depth);
  return {
    x: (origin[0] + x[0] * localX + y[0] * localY + z[0] * localZ) * zoom,
    y: (origin[1] + x[1] * localX + y[1] * localY + z[1] * localZ) * zoom,
    radius: radius * zoom,
  };
}

export function projectPoint(frame: Frame, localX: number, localY: number, localZ: number): Point {
  return projectSphere(frame, localX, localY, localZ, 0);
}

/** `projectPoint` for a frame from `flattenFrame`, which needs no perspective division. */
export function projectFlatPoint(
  { origin, x, y, z }: Frame,
  localX: number,
  localY: number,
  localZ: number,
): Point {
  return {
    x: origin[0] + x[0] * localX + y[0] * localY + z[0] * localZ,
    y: origin[1] + x[1] * localX + y[1] * localY + z[1] * localZ,
  };
}

/** Stations along a bone's z axis. */
export type Profile = [distance: number, offsetY: number, radius: number][];

/** `projectSphere` for every station of `profile`, with offsets and radii multiplied by `girth`. */
export function projectProfile({ origin, y, z }: Frame, profile: Profile, girth: number): Circle[] {
  const circles: Circle[] = [];
  for (let index = 0; index < profile.length; index++) {
    const station = profile[index]!;
    const distance = station[0];
    const offset = station[1] * girth;
    const zoom = CAMERA_DISTANCE / (CAMERA_DISTANCE - origin[2] - y[2] * offset - z[2] * distance);
    circles[index] = {
      x: (origin[0] + y[0] * offset + z[0] * distance) * zoom,
      y: (origin[1] + y[1] * offset + z[1] * distance) * zoom,
      radius: station[2] * girth * zoom,
    };
  }
  return circles;
}

/** Projects an ellipsoid aligned with `frame`. One radius of 0 gives a flat cross-section. */
export function projectEllipsoid(
  frame: Frame,
  localX: number,
  localY: number,
  localZ: number,
  radiusX: number,
  radiusY: number,
  radiusZ: number,
): Ellipse {
  const { origin, x, y, z } = frame;
  // Each axis has a component to the right and one upward.
  const xRight = x[0];
  const yRight = y[0];
  const zRight = z[0];
  const xUp = x[1];
  const yUp = y[1];
  const zUp = z[1];
  const depth = origin[2] + x[2] * localX + y[2] * localY + z[2] * localZ;
  const zoom = CAMERA_DISTANCE / (CAMERA_DISTANCE - depth);
  const zoomSquared = zoom * zoom;
  const varianceX = radiusX * radiusX;
  const varianceY = radiusY * radiusY;
  const varianceZ = radiusZ * radiusZ;
  const weightX = xRight * varianceX;
  const weightY = yRight * varianceY;
  const weightZ = zRight * varianceZ;
  return {
    x: (origin[0] + xRight * localX + yRight * localY + zRight * localZ) * zoom,
    y: (origin[1] + xUp * localX + yUp * localY + zUp * localZ) * zoom,
    xx: (xRight * weightX + yRight * weightY + zRight * weightZ) * zoomSquared + MIN_VARIANCE,
    xy: (xUp * weightX + yUp * weightY + zUp * weightZ) * zoomSquared,
    yy:
      (xUp * xUp * varianceX + yUp * yUp * varianceY + zUp * zUp * varianceZ) * zoomSquared +
      MIN_VARIANCE,
  };
}

/**
 * Scales `frame` by `size` and moves it into the picture plane, so that everything drawn in it is
 * projected in parallel. Shapes that must share an exact silhouette need this.
 */
export function flattenFrame(frame: Frame, size: number): Frame {
  const { x, y, radius: zoom } = projectSphere(frame, 0, 0, 0, size);
  return {
    origin: [x, y, 0],
    x: [frame.x[0] * zoom, frame.x[1] * zoom, 0],
    y: [frame.y[0] * zoom, frame.y[1] * zoom, 0],
    z: [frame.z[0] * zoom, frame.z[1] * zoom, 0],
  };
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}
