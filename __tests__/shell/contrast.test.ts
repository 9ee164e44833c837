import { hex as getContrastRatio } from 'wcag-contrast';

import { COLORS, LOW_ENERGY_COLORS } from '@/constants/design-tokens';

const TEXT_COLORS = [
  'textPrimary',
  'textBody',
  'textSecondary',
  'accentText',
  'lowEnergyText',
  'warningText',
  'danger',
];
const BACKGROUNDS = [
  'background',
  'surface',
  'surfaceSubtle',
  'figureBackground',
  'figureCircle',
  'figureFloor',
  'accentSurface',
  'accentMuted',
  'lowEnergySurface',
  'warningSurface',
  'dangerSurface',
];

const listColorPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

describe.each([
  ['light', COLORS.light],
  ['dark', COLORS.dark],
  ['light low-energy', LOW_ENERGY_COLORS.light],
  ['dark low-energy', LOW_ENERGY_COLORS.dark],
])('%s colours', (_, colors) => {
  const listPairsBelow = (ratio, pairs) =>
    pairs.filter(
      ([foreground, background]) =>
        getContrastRatio(colors[foreground], colors[background]) < ratio,
    );

  test('text has a contrast of 4.5 on every background', () => {
    expect(
      listPairsBelow(4.5, [...listColorPairs(TEXT_COLORS, BACKGROUNDS), ['onAccent', 'accent']]),
    ).toEqual([]);
  });

  test('control borders and graphics have a contrast of 3', () => {
    expect(
      listPairsBelow(
        3,
        listColorPairs(['controlBorder', 'accentGraphic'], ['background', 'surface']),
      ),
    ).toEqual([]);
  });
});
