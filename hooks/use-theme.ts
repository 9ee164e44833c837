import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import {
  COLORS,
  type Colors,
  type ColorScheme,
  LOW_ENERGY_COLORS,
} from '@/constants/design-tokens';

export type Theme = { scheme: ColorScheme; lowEnergy: boolean; colors: Colors };

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', lowEnergy: false, colors: COLORS.light },
  dark: { scheme: 'dark', lowEnergy: false, colors: COLORS.dark },
};
const LOW_ENERGY_THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', lowEnergy: true, colors: LOW_ENERGY_COLORS.light },
  dark: { scheme: 'dark', lowEnergy: true, colors: LOW_ENERGY_COLORS.dark },
};

export function getTheme(scheme: ColorScheme, lowEnergy: boolean): Theme {
  return lowEnergy ? LOW_ENERGY_THEMES[scheme] : THEMES[scheme];
}

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme.colors));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
