import type { ExerciseId } from '@/lib/catalog/types';

export type BodyRegion =
  'breath' | 'head' | 'shoulders' | 'arms' | 'trunk' | 'hips' | 'thighs' | 'feet';

/** The primary region of each exercise. `jointsLoaded` differs: it lists every joint under load. */
export const BODY_REGIONS: Record<ExerciseId, BodyRegion> = {
  'belly-breathing': 'breath',
  'rib-breathing': 'breath',
  'pursed-lip-breathing': 'breath',
  'smile-and-brow-lifts': 'head',
  'neck-turns': 'head',
  'shoulder-rolls': 'shoulders',
  'chest-opener': 'shoulders',
  'seated-row': 'shoulders',
  'overhead-reach': 'shoulders',
  'wall-push-ups': 'arms',
  'elbow-bends': 'arms',
  'wrist-bends': 'arms',
  'finger-fans': 'arms',
  'sit-tall': 'trunk',
  'seated-cat-cow': 'trunk',
  'seated-twist': 'trunk',
  'seated-weight-shifts': 'trunk',
  'lying-pelvic-tilts': 'trunk',
  'bird-dog': 'trunk',
  'seated-march': 'hips',
  'seated-knee-openers': 'hips',
  'side-steps': 'hips',
  'side-leg-raises': 'hips',
  bridge: 'hips',
  clamshell: 'hips',
  'seated-knee-extensions': 'thighs',
  'seated-hamstring-stretch': 'thighs',
  'sit-to-stand': 'thighs',
  'lying-heel-slides': 'thighs',
  'toe-lifts': 'feet',
  'seated-heel-toe-rocks': 'feet',
  'standing-heel-raises': 'feet',
  'tandem-stand': 'feet',
};
