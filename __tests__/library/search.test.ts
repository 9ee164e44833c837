import { type ExerciseFilters, searchExercises } from '@/lib/catalog/search';
import type { Locale } from '@/lib/records';

const searchIds = (filters: ExerciseFilters, locale: Locale = 'en') =>
  searchExercises(filters, locale).map(({ id }) => id);

test.each<[string, Locale, string[]]>([
  ['  BRIDGE ', 'en', ['bridge']],
  ['push-ups', 'en', ['wall-push-ups']],
  ['pushups', 'en', ['wall-push-ups']],
  ['ups   wall', 'en', ['wall-push-ups']],
  ['floor balance', 'en', ['bird-dog']],
  ['neck', 'en', ['neck-turns', 'bird-dog']],
  ['hamstring', 'en', ['seated-hamstring-stretch']],
  ['Cat-Cow', 'en', ['seated-cat-cow']],
  ['press ups', 'en', ['wall-push-ups']],
  ['chair calf', 'en', ['seated-heel-toe-rocks']],
  ['gemeos sentada', 'pt-PT', ['seated-heel-toe-rocks']],
  ['bascula', 'pt-PT', ['lying-pelvic-tilts']],
  ['FLEXÕES', 'pt-PT', ['wall-push-ups']],
  ['flexo\u0303es', 'pt-PT', ['wall-push-ups']],
  ['bridge', 'pt-PT', []],
  ['[(*', 'en', []],
])('"%s" in %s finds %j', (query, locale, expectedIds) => {
  expect(searchIds({ query }, locale)).toEqual(expectedIds);
});

test.each<[ExerciseFilters, number]>([
  [{ query: '   ' }, 33],
  [{ query: '', position: 'seated' }, 22],
  [{ query: '', position: 'floor' }, 5],
  [{ query: '', joint: 'knees' }, 11],
])('%j finds %i exercises', (filters, expectedCount) => {
  expect(searchIds(filters)).toHaveLength(expectedCount);
});

test('the query, position and joint all apply', () => {
  expect(searchIds({ query: 'heel', position: 'floor', joint: 'knees' })).toEqual([
    'lying-heel-slides',
  ]);
});
