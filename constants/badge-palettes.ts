import type { ColorScheme } from './design-tokens';

/** An unlocked badge has the same colours in both themes. */
export const UNLOCKED_BADGE_PALETTE = {
  highlight: '#EFF6FF',
  lightBlue: '#BFDBFE',
  mediumBlue: '#6EA4FA',
  blue: '#2563EB',
  darkBlue: '#1E40AF',
  lightOrange: '#FFE6D2',
  mediumOrange: '#FBB583',
  orange: '#E5824A',
};

export type BadgePalette = typeof UNLOCKED_BADGE_PALETTE;

function createLockedPalette(
  highlight: string,
  rim: string,
  detail: string,
  ground: string,
): BadgePalette {
  return {
    highlight,
    lightBlue: rim,
    mediumBlue: detail,
    blue: ground,
    darkBlue: ground,
    lightOrange: rim,
    mediumOrange: detail,
    orange: ground,
  };
}

export const LOCKED_BADGE_PALETTES: Record<ColorScheme, BadgePalette> = {
  light: createLockedPalette('#F4F7FA', '#E2E8F0', '#D0D8E4', '#B3BECE'),
  dark: createLockedPalette('#66779A', '#43536F', '#384863', '#222F47'),
};
