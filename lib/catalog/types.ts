export const EXERCISE_IDS = [
  'belly-breathing',
  'rib-breathing',
  'pursed-lip-breathing',
  'smile-and-brow-lifts',
  'finger-fans',
  'toe-lifts',
  'neck-turns',
  'shoulder-rolls',
  'chest-opener',
  'seated-row',
  'overhead-reach',
  'elbow-bends',
  'wrist-bends',
  'sit-tall',
  'seated-cat-cow',
  'seated-twist',
  'seated-weight-shifts',
  'seated-march',
  'seated-knee-openers',
  'seated-knee-extensions',
  'seated-heel-toe-rocks',
  'seated-hamstring-stretch',
  'sit-to-stand',
  'standing-heel-raises',
  'side-steps',
  'side-leg-raises',
  'tandem-stand',
  'wall-push-ups',
  'lying-pelvic-tilts',
  'lying-heel-slides',
  'bridge',
  'clamshell',
  'bird-dog',
] as const;
export type ExerciseId = (typeof EXERCISE_IDS)[number];

/** In head-to-foot order. */
export const JOINTS = [
  'neck',
  'shoulders',
  'elbows',
  'back',
  'wrists',
  'hips',
  'knees',
  'ankles',
] as const;
export type Joint = (typeof JOINTS)[number];

export const CONDITIONS = [
  'fibromyalgia',
  'me-cfs',
  'long-covid',
  'pots',
  'arthritis',
  'lupus',
  'ms',
  'parkinsons',
  'osteoporosis',
  'hypermobility',
  'postpartum',
] as const;
export type Condition = (typeof CONDITIONS)[number];

export type Position = 'seated' | 'standing' | 'floor';
export type Category =
  'breathing' | 'mobility' | 'stretch' | 'strength' | 'balance' | 'circulation';
type SideMode = 'none' | 'alternating' | 'switchHalfway';
export type ExerciseTag =
  | 'upright'
  | 'overhead'
  | 'spinalFlexion'
  | 'spinalRotation'
  | 'abdominalPressure'
  | 'singleLeg'
  | 'endRangeStretch'
  | 'fingerMotion';
/** 1 is near rest, 2 is light muscular work, 3 is the hardest in the catalogue. */
export type Intensity = 1 | 2 | 3;

export type ExerciseDefinition = {
  id: ExerciseId;
  position: Position;
  category: Category;
  /** Joints that are moved, stretched, held under effort, or loaded more than in quiet sitting. */
  jointsLoaded: Joint[];
  tags: ExerciseTag[];
  needsMat: boolean;
  /** A different, easier exercise. Every exercise also has an easier variant of its own. */
  easierId?: ExerciseId;
  /** Set on every exercise that is not seated. */
  seatedAltId?: ExerciseId;
  /** Seconds per repetition, pauses included. One side is one repetition. */
  tempoSec: number;
  sideMode: SideMode;
  intensity: Intensity;
};

export type Exercise = ExerciseDefinition & {
  nameKey: `exercises:${ExerciseId}.name`;
  stepsKey: `exercises:${ExerciseId}.steps`;
  breathingKey: `exercises:${ExerciseId}.breathing`;
  mistakesKey: `exercises:${ExerciseId}.mistakes`;
  animationId: ExerciseId;
};
