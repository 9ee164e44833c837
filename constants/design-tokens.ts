const LIGHT_COLORS = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceSubtle: '#EEF2F7',
  figureBackground: '#E9F2FF',
  figureCircle: '#DBE9FE',
  figureFloor: '#D5E5FE',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  controlBorder: '#76859B',
  textPrimary: '#0F172A',
  textBody: '#334155',
  textSecondary: '#475569',
  accent: '#2563EB',
  onAccent: '#FFFFFF',
  accentText: '#1D4ED8',
  accentGraphic: '#2563EB',
  accentSurface: '#EFF6FF',
  accentMuted: '#D5E5FE',
  accentBorder: '#BFDBFE',
  lowEnergy: '#FBB583',
  onLowEnergy: '#3B1706',
  lowEnergyGraphic: '#BC5A22',
  lowEnergyText: '#93401A',
  lowEnergySurface: '#FFF1E6',
  lowEnergyCircle: '#FDD9BC',
  lowEnergyFloor: '#FEE6D3',
  warningText: '#78350F',
  warningSurface: '#FEF3C7',
  warningBorder: '#FCD34D',
  danger: '#A31A1A',
  dangerSurface: '#FEF2F2',
  scrim: '#0B12208C',
  switchThumb: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#0B1220',
  surface: '#131C2E',
  surfaceSubtle: '#1E2A42',
  figureBackground: '#16233B',
  figureCircle: '#1E3154',
  figureFloor: '#1A2A47',
  border: '#27354F',
  borderStrong: '#3A4B6A',
  controlBorder: '#71829D',
  textPrimary: '#E8EEF7',
  textBody: '#CBD5E1',
  textSecondary: '#A6B4C9',
  accent: '#2B68EC',
  onAccent: '#FFFFFF',
  accentText: '#9CC2FF',
  accentGraphic: '#6EA4FA',
  accentSurface: '#172A4D',
  accentMuted: '#1E3154',
  accentBorder: '#2C4A80',
  lowEnergy: '#E9A06D',
  onLowEnergy: '#2A1004',
  lowEnergyGraphic: '#E9A06D',
  lowEnergyText: '#F8BE99',
  lowEnergySurface: '#2A211F',
  lowEnergyCircle: '#48322A',
  lowEnergyFloor: '#342724',
  warningText: '#FDE3A0',
  warningSurface: '#33290F',
  warningBorder: '#7A5F17',
  danger: '#FCA9A9',
  dangerSurface: '#331A21',
  scrim: '#0B12208C',
  switchThumb: '#FFFFFF',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

function applyLowEnergyColors(colors: Colors): Colors {
  return {
    ...colors,
    accent: colors.lowEnergy,
    onAccent: colors.onLowEnergy,
    accentText: colors.lowEnergyText,
    accentGraphic: colors.lowEnergyGraphic,
    accentSurface: colors.lowEnergySurface,
    accentMuted: colors.lowEnergyCircle,
    accentBorder: colors.lowEnergyCircle,
    figureBackground: colors.lowEnergySurface,
    figureCircle: colors.lowEnergyCircle,
    figureFloor: colors.lowEnergyFloor,
  };
}

export const LOW_ENERGY_COLORS: Record<ColorScheme, Colors> = {
  light: applyLowEnergyColors(LIGHT_COLORS),
  dark: applyLowEnergyColors(DARK_COLORS),
};

export const FONT_FAMILIES = {
  medium: 'Figtree_500Medium',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

const { medium, semiBold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  countdown: { fontFamily: bold, fontSize: 92, lineHeight: 92, letterSpacing: -2 },
  metric: { fontFamily: bold, fontSize: 48, lineHeight: 52, letterSpacing: -1 },
  largeTitle: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  subtitle: { fontFamily: bold, fontSize: 24, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  button: { fontFamily: bold, fontSize: 18, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 17, lineHeight: 24 },
  footnote: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  footnoteStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  tag: { fontFamily: semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: semiBold, fontSize: 13, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const RADII = {
  tag: 9,
  tile: 12,
  input: 16,
  button: 18,
  card: 24,
  primaryCard: 28,
  sheet: 32,
  viewport: 36,
  pill: 999,
} as const;

export const SIZES = {
  icon: 24,
  smallIcon: 20,
  tinyIcon: 16,
  target: 48,
  control: 56,
  playerControl: 64,
  sidebar: 216,
  formWidth: 560,
  contentWidth: 1040,
} as const;

/** Window width from which the sidebar and two columns apply. */
export const WIDE_LAYOUT_WIDTH = 900;
/** Window width below which labels need a whole row. */
export const NARROW_LAYOUT_WIDTH = 360;
/** Window height below which decorative icons are omitted and figures shrink. */
export const SHORT_LAYOUT_HEIGHT = 700;
/** Font scale above which columns stack. */
export const LARGE_TEXT_SCALE = 1.3;
export const MAX_FONT_SCALE = 2;

export const PRESSED_OPACITY = 0.85;
export const DURATIONS_MS = { crossFade: 300, sheet: 280, lowEnergyColors: 400 } as const;
