import type { SyncRecord } from '@/api/api-client';
import { CONDITIONS, JOINTS } from '@/lib/catalog/types';
import type { CheckIn, Profile, Questionnaire } from '@/lib/records';

type Fields = Record<string, unknown>;

/** Takes an object, so that the compiler reports a value that the API gains. */
function listValues<Value extends string>(values: Record<Value, true>): readonly string[] {
  return Object.keys(values);
}

const KNOWN_VALUES = {
  locale: listValues<Profile['locale']>({ en: true, 'pt-PT': true }),
  theme: listValues<Profile['theme']>({ system: true, light: true, dark: true }),
  figureAppearance: listValues<Profile['figureAppearance']>({
    medium: true,
    full: true,
    senior: true,
  }),
  conditions: CONDITIONS as readonly string[],
  painfulJoints: JOINTS as readonly string[],
  standing: listValues<Questionnaire['standing']>({ ok: true, short: true, seated: true }),
  delayedSymptoms: listValues<Questionnaire['delayedSymptoms']>({
    yes: true,
    no: true,
    unsure: true,
  }),
  answer: listValues<CheckIn['answer']>({ better: true, same: true, worse: true }),
};

/** Differs in a release that declares more values, which must then pull every record again. */
export const KNOWN_VALUE_COUNT = Object.values(KNOWN_VALUES).flat().length;

function isKnownValue(field: keyof typeof KNOWN_VALUES, value: string): boolean {
  return KNOWN_VALUES[field].includes(value);
}

function substituteProfile({ locale, theme, figureAppearance }: Profile): Partial<Profile> {
  return {
    locale: isKnownValue('locale', locale) ? locale : 'en',
    theme: isKnownValue('theme', theme) ? theme : 'system',
    figureAppearance: isKnownValue('figureAppearance', figureAppearance)
      ? figureAppearance
      : 'medium',
  };
}

/** An unknown answer becomes a cautious one. */
function substituteAnswers(answers: Questionnaire): Questionnaire {
  const { conditions, painfulJoints, standing, delayedSymptoms } = answers;
  return {
    ...answers,
    conditions: conditions.filter((condition) => isKnownValue('conditions', condition)),
    painfulJoints: painfulJoints.filter((joint) => isKnownValue('painfulJoints', joint)),
    standing: isKnownValue('standing', standing) ? standing : 'seated',
    delayedSymptoms: isKnownValue('delayedSymptoms', delayedSymptoms) ? delayedSymptoms : 'unsure',
  };
}

/** The fields of `record` that can hold an enumerated value, with known values only. */
function getSubstitutes(record: SyncRecord): Fields {
  if (record.deleted) return {};
  switch (record.type) {
    case 'profile':
      return substituteProfile(record.data);
    case 'questionnaire':
      return substituteAnswers(record.data);
    case 'plan':
      return { questionnaireSnapshot: substituteAnswers(record.data.questionnaireSnapshot) };
    case 'workout':
      return {
        checkIns: record.data.checkIns?.filter(({ answer }) => isKnownValue('answer', answer)),
      };
    default:
      return {};
  }
}

function replaceData(record: SyncRecord, data: Fields): SyncRecord {
  return { ...record, data } as SyncRecord;
}

function areEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Replaces the enumerated values of a newer release, so that no screen receives one. The originals
 * move to the field `newerValues`, which the database keeps as it keeps any unknown field.
 */
export function replaceNewerValues(record: SyncRecord): SyncRecord {
  const data: Fields = record.data;
  const substitutes = getSubstitutes(record);
  const names = Object.keys(substitutes).filter((name) => !areEqual(substitutes[name], data[name]));
  if (names.length === 0) return record;
  const newerValues = Object.fromEntries(names.map((name) => [name, data[name]]));
  return replaceData(record, { ...data, ...substitutes, newerValues });
}

/** Reverses `replaceNewerValues`, except in the fields that were edited since. */
export function restoreNewerValues(record: SyncRecord): SyncRecord {
  const { newerValues, ...data } = record.data as Fields & { newerValues?: Fields };
  if (!newerValues) return record;
  const substitutes = getSubstitutes(replaceData(record, { ...data, ...newerValues }));
  const uneditedEntries = Object.entries(newerValues).filter(([name]) =>
    areEqual(substitutes[name], data[name]),
  );
  return replaceData(record, { ...data, ...Object.fromEntries(uneditedEntries) });
}
