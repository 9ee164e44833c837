import type { ColorScheme } from '@/constants/design-tokens';
import { EXERCISE_IDS } from '@/lib/catalog/types';

/** 'lying-breathing' is belly breathing on the mat, for a rest between floor exercises. */
export const ANIMATION_IDS = [...EXERCISE_IDS, 'lying-breathing'] as const;
export type AnimationId = (typeof ANIMATION_IDS)[number];

export const APPEARANCE_NAMES = ['medium', 'full', 'senior'] as const;
export type AppearanceName = (typeof APPEARANCE_NAMES)[number];

/** Start and end, as fractions of one cycle. */
export type PhaseRange = [start: number, end: number];

/** A rectangle with y pointing down. */
export type Box = { x: number; y: number; width: number; height: number };

export type Paint = {
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeLinecap?: 'round';
  strokeLinejoin?: 'round';
  opacity?: number;
};

/** One SVG path. */
export type Layer = {
  paint: Paint;
  /** Path data at the key pose. */
  path: string;
  /** Index into the result of `computeFrame`. Absent when `path` never changes. */
  frameIndex?: number;
  /** The layer fades out outside this range. */
  phaseRange?: PhaseRange;
};

export type Picture = {
  /** Back to front. */
  layers: Layer[];
  /** In path units. */
  bounds: Box;
};

/** A picture with what a viewport needs to stage it. Unless `closeUp`, `bounds` contains `layers`. */
export type Drawing = Picture & {
  /** Static layers behind `layers` that extend beyond `bounds`, to the edges of any viewport. */
  backdrop: Layer[];
  /** The y, in path units, at which the floor meets the background. */
  horizonY: number;
  /** `bounds` is a square crop that cuts through the figure. */
  closeUp: boolean;
};

export type FigureOptions = {
  exerciseId: AnimationId;
  easier: boolean;
  appearance: AppearanceName;
  scheme: ColorScheme;
  /** Adds the arrows and the highlight in this colour, and selects the exercise's close-up. */
  guideColor?: string;
};
