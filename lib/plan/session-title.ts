const SESSION_TITLE_KEYS = [
  'easyMobility',
  'legsAndFeet',
  'upperBody',
  'onTheMat',
  'steadyRhythm',
  'backAndPosture',
  'gentleStrength',
  'breatheAndUnwind',
  'steadyBalance',
  'calmAndSteady',
  'gentleMix',
  'twoMinuteRoutine',
] as const;
export type SessionTitleKey = (typeof SESSION_TITLE_KEYS)[number];

/**
 * The translation key of a stored `titleKey`. A workout can lack one, and a record synced from a
 * newer release can hold one that this release lacks.
 */
export function getSessionTitleKey(
  titleKey: string | null | undefined,
): `plan:titles.${SessionTitleKey}` {
  return `plan:titles.${SESSION_TITLE_KEYS.find((key) => key === titleKey) ?? 'gentleMix'}`;
}
