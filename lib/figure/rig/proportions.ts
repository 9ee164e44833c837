/** Centimetres, for a person about 165 tall. Every appearance has these bones. */
export const BONE_LENGTHS = {
  thigh: 41,
  shin: 39,
  upperArm: 28,
  forearm: 24,
  spineSegment: 10,
  neck: 7.6,
};

export const HIP_HALF_WIDTH = 8.2;
export const ANKLE_HEIGHT = 7.5;
/** The two pivots of the foot lie this far below the ankle. */
export const FOOT_PIVOT_DROP = 5.5;
export const BALL_OFFSET = 11.5;
export const HEEL_OFFSET = -3.4;
/** Forward travel of the belly at `bellyBreath` 1, exaggerated so that it shows on a phone. */
export const BELLY_EXPANSION = 4.4;
