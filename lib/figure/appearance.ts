import type { ColorScheme } from '@/constants/design-tokens';

import type { AppearanceName } from './types';

/** Builds differ in girth only, so that every pose fits every appearance. Widths are half widths. */
export type Build = {
  shoulderHalfWidth: number;
  chestWidth: number;
  waistWidth: number;
  hipWidth: number;
  bust: number;
  belly: number;
  /** The remaining values are multipliers. */
  armGirth: number;
  legGirth: number;
  jawWidth: number;
};

export type HairStyle = 'bun' | 'curls' | 'short';

export type Appearance = {
  build: Build;
  hairStyle: HairStyle;
  skin: string;
  skinShade: string;
  /** On the dark theme, `sheen` also outlines the hair against the background. */
  hair: Record<ColorScheme, { base: string; sheen: string }>;
  eyes: string;
  brows: string;
  lips: string;
  shirt: string;
  shirtShade: string;
};

export const APPEARANCES: Record<AppearanceName, Appearance> = {
  medium: {
    build: {
      shoulderHalfWidth: 14.4,
      chestWidth: 13.4,
      waistWidth: 11.6,
      hipWidth: 16.8,
      bust: 2.6,
      belly: 0,
      armGirth: 0.96,
      legGirth: 1,
      jawWidth: 1,
    },
    hairStyle: 'bun',
    skin: '#E6AC86',
    skinShade: '#CB8A64',
    hair: {
      light: { base: '#4A2C24', sheen: '#6E4436' },
      dark: { base: '#84503A', sheen: '#A96E4E' },
    },
    eyes: '#35201B',
    brows: '#4A2C24',
    lips: '#B5564B',
    shirt: '#3B7BF5',
    shirtShade: '#2660DA',
  },
  full: {
    build: {
      shoulderHalfWidth: 15.2,
      chestWidth: 15.2,
      waistWidth: 14.4,
      hipWidth: 19.2,
      bust: 4.6,
      belly: 2.8,
      armGirth: 1.12,
      legGirth: 1.14,
      jawWidth: 1.03,
    },
    hairStyle: 'curls',
    skin: '#A56C4A',
    skinShade: '#834F34',
    hair: {
      light: { base: '#261C1E', sheen: '#4A3838' },
      dark: { base: '#5C4240', sheen: '#8A6A63' },
    },
    eyes: '#1F1210',
    brows: '#261C1E',
    lips: '#6E2C27',
    shirt: '#6FA5FA',
    shirtShade: '#4C86EA',
  },
  senior: {
    build: {
      shoulderHalfWidth: 16.2,
      chestWidth: 15.2,
      waistWidth: 14.4,
      hipWidth: 16.8,
      bust: 0.8,
      belly: 2,
      armGirth: 1.04,
      legGirth: 1.01,
      jawWidth: 1.1,
    },
    hairStyle: 'short',
    skin: '#F2C3A5',
    skinShade: '#D99E7E',
    hair: {
      light: { base: '#9AA3B2', sheen: '#C3CAD6' },
      dark: { base: '#BFC6D2', sheen: '#E6EAF0' },
    },
    eyes: '#43363A',
    brows: '#7C8494',
    lips: '#BC7066',
    shirt: '#2F6BEE',
    shirtShade: '#1C4CC4',
  },
};
