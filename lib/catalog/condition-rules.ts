import type { Category, Condition, ExerciseTag, Intensity, Joint } from './types';

type ConditionRule = {
  excludeTags: ExerciseTag[];
  /** Tags that are excluded only while the joint is marked painful. */
  excludeTagsIfPainful: Partial<Record<Joint, ExerciseTag[]>>;
  /** Ranks the eligible exercises and excludes none. */
  preferCategories: Category[];
  maxIntensity: Intensity;
  /** `optIn` preselects `fixedDuration` in the questionnaire. */
  progression: 'standard' | 'optIn';
};

/** Model-labelled and not reviewed by a clinician. See docs/plan-rules.md. */
export const CONDITION_RULES: Record<Condition, ConditionRule> = {
  'me-cfs': {
    excludeTags: ['upright', 'overhead'],
    excludeTagsIfPainful: {},
    preferCategories: ['breathing', 'mobility'],
    maxIntensity: 1,
    progression: 'optIn',
  },
  'long-covid': {
    excludeTags: ['overhead'],
    excludeTagsIfPainful: {},
    preferCategories: ['breathing', 'mobility'],
    maxIntensity: 2,
    progression: 'optIn',
  },
  pots: {
    excludeTags: ['upright', 'overhead'],
    excludeTagsIfPainful: {},
    preferCategories: ['strength', 'circulation'],
    maxIntensity: 2,
    progression: 'standard',
  },
  fibromyalgia: {
    excludeTags: [],
    excludeTagsIfPainful: {},
    preferCategories: ['circulation', 'strength'],
    maxIntensity: 2,
    progression: 'standard',
  },
  arthritis: {
    excludeTags: [],
    excludeTagsIfPainful: { wrists: ['fingerMotion'] },
    preferCategories: ['mobility', 'strength'],
    maxIntensity: 3,
    progression: 'standard',
  },
  lupus: {
    excludeTags: [],
    excludeTagsIfPainful: { wrists: ['fingerMotion'] },
    preferCategories: ['circulation', 'strength'],
    maxIntensity: 2,
    progression: 'standard',
  },
  ms: {
    excludeTags: ['singleLeg'],
    excludeTagsIfPainful: {},
    preferCategories: ['balance', 'strength'],
    maxIntensity: 3,
    progression: 'standard',
  },
  parkinsons: {
    excludeTags: ['singleLeg'],
    excludeTagsIfPainful: {},
    preferCategories: ['balance', 'mobility'],
    maxIntensity: 3,
    progression: 'standard',
  },
  osteoporosis: {
    excludeTags: ['spinalFlexion', 'spinalRotation'],
    excludeTagsIfPainful: {},
    preferCategories: ['strength', 'balance'],
    maxIntensity: 3,
    progression: 'standard',
  },
  hypermobility: {
    excludeTags: ['endRangeStretch'],
    excludeTagsIfPainful: {},
    preferCategories: ['strength', 'balance'],
    maxIntensity: 2,
    progression: 'standard',
  },
  postpartum: {
    excludeTags: ['abdominalPressure'],
    excludeTagsIfPainful: {},
    preferCategories: ['breathing', 'strength'],
    maxIntensity: 2,
    progression: 'standard',
  },
};
