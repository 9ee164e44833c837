import type { Camera } from '../geometry/projection';
import type { Vector } from '../geometry/vector';
import type { Highlight } from '../parts/overlays';
import type { Keyframe } from '../rig/clip';
import type { Pose } from '../rig/pose';
import type { BoneReference, Rig } from '../rig/skeleton';
import type { PhaseRange } from '../types';

export type BreathDirection = 'in' | 'out' | 'steady';

/** What can be ordered in depth. A forearm includes its hand, and the torso includes the head. */
export type DrawSlot =
  | 'chairBack'
  | 'chairSeat'
  | 'pelvis'
  | 'torso'
  | `${'left' | 'right'}${'Leg' | 'UpperArm' | 'Forearm'}`;

export type Shot = {
  camera: Camera;
  /** Back to front. An omitted slot is not drawn. */
  drawOrder: DrawSlot[];
  /** Set when the thighs point at the camera. */
  showsLap?: boolean;
};

/** A square crop, `size` centimetres wide, around the camera's target. */
export type CloseUp = Shot & {
  size: number;
  detail?: 'face' | 'hands';
  /** Height above the centre of the crop at which the floor ends. Without it, no floor is drawn. */
  horizon?: number;
};

/** A position in a crop: from 0 to 100, left to right and top to bottom. */
type CropPoint = [x: number, y: number];

/** `arrows` show a movement that one pose cannot show. */
export type Thumbnail = CloseUp & { arrows?: CropPoint[][] };

export type Props = {
  chair?: { position: Vector; yaw: number };
  /** The mat's extent on the floor. */
  mat?: { x: [min: number, max: number]; z: [min: number, max: number] };
  /** The z of a wall that faces the figure's front or back. */
  wallZ?: number;
};

/** Either the path that a point on a bone takes, or fixed world points. */
export type ArrowCurve = (BoneReference & { point: Vector }) | { points: Vector[] };

export type Arrow = {
  curve: ArrowCurve;
  during: PhaseRange;
  /** Shows the arrow again, reversed. */
  reversedDuring?: PhaseRange;
};

/**
 * One repetition; its phases run from 0 to 1. An alternating exercise describes the right side,
 * and is mirrored for the left.
 */
export type Animation = {
  base: Pose;
  rig: Rig;
  props: Props;
  shot: Shot;
  /** Replaces `shot` wherever guides are shown, and in thumbnails unless `thumbnail` is set. */
  closeUp?: CloseUp;
  /** A crop for thumbnails only, where the whole body would look like another exercise. */
  thumbnail?: Thumbnail;
  keyframes: Keyframe[];
  /** The phase that still pictures show. Above 1, it lies in the mirrored repetition. */
  keyPhase: number;
  /** Each direction lasts until its phase; the last phase is 1. */
  breathing: [direction: BreathDirection, until: number][];
  arrows: Arrow[];
  highlights: Highlight[];
  overlay?: 'ribs' | 'air';
  barefoot?: boolean;
};

export type AnimationDefinition = Animation & {
  /** Overrides for the easier variant. `rangeScale` shrinks every keyframe toward `base`. */
  easier: Partial<Animation> & { rangeScale?: number };
  /** Overrides for pictures without guides, which illustrate rather than instruct. */
  unguided?: Partial<Pick<Animation, 'base' | 'rig' | 'props'>>;
};
