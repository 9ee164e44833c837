import { getTranslator } from '@/lib/i18n';
import type { Locale } from '@/lib/records';

import { EXERCISES } from './exercises';
import type { Exercise, Joint, Position } from './types';

export type ExerciseFilters = { query: string; position?: Position; joint?: Joint };

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[-.,'’]/g;

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/** Without punctuation, so that both "pushups" and "push ups" match "push-ups". */
function getSearchableText(exercise: Exercise, locale: Locale): string {
  const t = getTranslator(locale, 'common');
  const translateExercise = getTranslator(locale, 'exercises');
  const translateLibrary = getTranslator(locale, 'library');
  const labels = [
    translateExercise(`${exercise.id}.name`),
    translateExercise(`${exercise.id}.keywords`),
    translateLibrary(`categories.${exercise.category}`),
    translateLibrary(`positionKeywords.${exercise.position}`),
    t(`positions.${exercise.position}`),
    ...exercise.jointsLoaded.map((joint) => t(`joints.${joint}`)),
  ];
  return normalizeText(labels.join(' ')).replace(PUNCTUATION, '');
}

/** Each word of `query` must occur in the exercise's name, keywords, category, position or joints. */
export function searchExercises(
  { query, position, joint }: ExerciseFilters,
  locale: Locale,
): Exercise[] {
  const terms = normalizeText(query).replace(PUNCTUATION, ' ').match(/\S+/g) ?? [];
  return EXERCISES.filter(
    (exercise) =>
      (!position || exercise.position === position) &&
      (!joint || exercise.jointsLoaded.includes(joint)) &&
      terms.every((term) => getSearchableText(exercise, locale).includes(term)),
  );
}
