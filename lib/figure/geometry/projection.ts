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
  const { x, y, z } = frame;
  const center = projectSphere(frame, localX, localY, localZ, 1);
  const zoomSquared = center.radius * center.radius;
  const varianceX = radiusX * radiusX * zoomSquared;
  const varianceY = radiusY * radiusY * zoomSquared;
  const varianceZ = radiusZ * radiusZ * zoomSquared;
  return {
    x: center.x,
    y: center.y,
    xx: x[0] * x[0] * varianceX + y[0] * y[0] * varianceY + z[0] * z[0] * varianceZ + MIN_VARIANCE,
    xy: x[0] * x[1] * varianceX + y[0] * y[1] * varianceY + z[0] * z[1] * varianceZ,
    yy: x[1] * x[1] * varianceX + y[1] * y[1] * varianceY + z[1] * z[1] * varianceZ + MIN_VARIANCE,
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
