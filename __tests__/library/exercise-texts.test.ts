import { RESOURCES } from '@/constants/locales';
import { getBreathCue, listExerciseSteps } from '@/lib/catalog/exercise-texts';
import { EXERCISE_IDS } from '@/lib/catalog/types';
import { getTranslator } from '@/lib/i18n';

/** What fits the player's instruction column. */
const MAX_SETUP_LENGTH = 45;
const MAX_CUE_LENGTH = 40;

describe.each(['en', 'pt-PT'] as const)('%s', (locale) => {
  test.each(EXERCISE_IDS)('%s has complete texts that fit the player', (id) => {
    const { setup, steps, inhale, exhale, steady, mistakes } = RESOURCES[locale].exercises[id];
    expect([3, 4, 5]).toContain(steps.length);
    expect(mistakes.length).toBeGreaterThanOrEqual(2);
    expect(setup.length).toBeLessThanOrEqual(MAX_SETUP_LENGTH);
    expect([inhale, exhale, steady].filter((cue) => cue.length > MAX_CUE_LENGTH)).toEqual([]);
  });
});

const t = getTranslator('en', 'exercises');

test('postpartum adds the pelvic floor to belly breathing', () => {
  expect(getBreathCue(t, 'belly-breathing', 'out', ['postpartum'])).toBe(
    'and gently squeeze your pelvic floor.',
  );
  expect(getBreathCue(t, 'belly-breathing', 'in', ['postpartum'])).toBe(
    'and let your pelvic floor go fully.',
  );
  expect(listExerciseSteps(t, 'belly-breathing', ['postpartum'])[4]).toMatch(/pelvic floor/);
});

test('other conditions and exercises keep their own texts', () => {
  expect(getBreathCue(t, 'belly-breathing', 'out', ['lupus'])).toBe('and let your belly fall.');
  expect(getBreathCue(t, 'bridge', 'out', ['postpartum'])).toBe('as you lift your hips.');
  expect(listExerciseSteps(t, 'belly-breathing', [])).toHaveLength(4);
});
