'worklet';

/** Right-handed, in centimetres: +x is the figure's left, +y is up, +z is forward. */
export type Vector = [x: number, y: number, z: number];

/** An origin and three axes. */
export type Frame = { origin: Vector; x: Vector; y: Vector; z: Vector };

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

export function subtract(a: Vector, b: Vector): Vector {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scale(vector: Vector, factor: number): Vector {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function addScaled(a: Vector, b: Vector, factor: number): Vector {
  return [a[0] + b[0] * factor, a[1] + b[1] * factor, a[2] + b[2] * factor];
}

export function combine(a: Vector, weightA: number, b: Vector, weightB: number): Vector {
  return [
    a[0] * weightA + b[0] * weightB,
    a[1] * weightA + b[1] * weightB,
    a[2] * weightA + b[2] * weightB,
  ];
}

export function dot(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function cross(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getLength(vector: Vector): number {
  return Math.sqrt(vector[0] * vector[0] + vector[1] * vector[1] + vector[2] * vector[2]);
}

export function normalize(vector: Vector): Vector {
  const x = vector[0];
  const y = vector[1];
  const z = vector[2];
  const length = Math.sqrt(x * x + y * y + z * z) || 1;
  return [x / length, y / length, z / length];
}

export function moveFrame(frame: Frame, origin: Vector): Frame {
  return { origin, x: frame.x, y: frame.y, z: frame.z };
}

export function transformDirection(
  frame: Frame,
  localX: number,
  localY: number,
  localZ: number,
): Vector {
  const { x, y, z } = frame;
  return [
    x[0] * localX + y[0] * localY + z[0] * localZ,
    x[1] * localX + y[1] * localY + z[1] * localZ,
    x[2] * localX + y[2] * localY + z[2] * localZ,
  ];
}

export function transformPoint(
  frame: Frame,
  localX: number,
  localY: number,
  localZ: number,
): Vector {
  const { origin, x, y, z } = frame;
  return [
    origin[0] + x[0] * localX + y[0] * localY + z[0] * localZ,
    origin[1] + x[1] * localX + y[1] * localY + z[1] * localZ,
    origin[2] + x[2] * localX + y[2] * localY + z[2] * localZ,
  ];
}

export function translateFrame(
  frame: Frame,
  localX: number,
  localY: number,
  localZ: number,
): Frame {
  return {
    origin: transformPoint(frame, localX, localY, localZ),
    x: frame.x,
    y: frame.y,
    z: frame.z,
  };
}

/** Intrinsic rotation in degrees: `yaw` turns left, then `pitch` tips forward, then `roll` tips left. */
export function rotateFrame(frame: Frame, pitch: number, yaw: number, roll: number): Frame {
  let { x, y, z } = frame;
  if (yaw) {
    const cos = Math.cos(yaw * RADIANS_PER_DEGREE);
    const sin = Math.sin(yaw * RADIANS_PER_DEGREE);
    const nextZ = combine(z, cos, x, sin);
    x = combine(x, cos, z, -sin);
    z = nextZ;
  }
  if (pitch) {
    const cos = Math.cos(pitch * RADIANS_PER_DEGREE);
    const sin = Math.sin(pitch * RADIANS_PER_DEGREE);
    const nextY = combine(y, cos, z, sin);
    z = combine(z, cos, y, -sin);
    y = nextY;
  }
  if (roll) {
    const cos = Math.cos(roll * RADIANS_PER_DEGREE);
    const sin = Math.sin(roll * RADIANS_PER_DEGREE);
    const nextY = combine(y, cos, x, sin);
    x = combine(x, cos, y, -sin);
    y = nextY;
  }
  return { origin: frame.origin, x, y, z };
}

/** The shadow of `frame` on the floor of `world`, in light from straight above. */
export function projectOntoFloor({ origin, x, y, z }: Frame, world: Frame): Frame {
  const up = world.y;
  return {
    origin: addScaled(origin, up, dot(world.origin, up) - dot(origin, up)),
    x: addScaled(x, up, -dot(x, up)),
    y: addScaled(y, up, -dot(y, up)),
    z: addScaled(z, up, -dot(z, up)),
  };
}

/** Applies to `direction` the rotation that takes the axes of `from` to the axes of `to`. */
export function transferDirection(direction: Vector, from: Frame, to: Frame): Vector {
  return transformDirection(
    to,
    dot(direction, from.x),
    dot(direction, from.y),
    dot(direction, from.z),
  );
}
