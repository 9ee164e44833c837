import fullDark from '@/assets/widget/figure-full-dark.png';
import fullLight from '@/assets/widget/figure-full-light.png';
import mediumDark from '@/assets/widget/figure-medium-dark.png';
import mediumLight from '@/assets/widget/figure-medium-light.png';
import seniorDark from '@/assets/widget/figure-senior-dark.png';
import seniorLight from '@/assets/widget/figure-senior-light.png';
import logo from '@/assets/widget/logo.png';
import { COLORS, type ColorScheme } from '@/constants/design-tokens';
import type { FigureAppearance } from '@/lib/records';
import type { WidgetTimeline } from '@/lib/widget/widget-store';

export const WIDGET_NAME = 'TodayWidget';

type HexColor = `#${string}`;

/** `Image` is a bundled asset's id, or on iOS the URL of its copy in the app group. */
export type WidgetAppearance<Image> = {
  colors: Record<'background' | 'floor' | 'status' | 'text' | 'secondaryText' | 'tag', HexColor>;
  figure: Image;
  logo: Image;
};

const FIGURES: Record<FigureAppearance, Record<ColorScheme, number>> = {
  medium: { light: mediumLight, dark: mediumDark },
  full: { light: fullLight, dark: fullDark },
  senior: { light: seniorLight, dark: seniorDark },
};

/** The appearance while the system uses `systemScheme`. A theme chosen in the app overrides it. */
export function getWidgetAppearance(
  { theme, figureAppearance }: WidgetTimeline,
  systemScheme: ColorScheme,
): WidgetAppearance<number> {
  const scheme = theme === 'system' ? systemScheme : theme;
  const colors = COLORS[scheme] as Record<keyof typeof COLORS.light, HexColor>;
  return {
    colors: {
      background: colors.figureBackground,
      floor: colors.figureFloor,
      status: colors.accentText,
      text: colors.textPrimary,
      secondaryText: colors.textBody,
      tag: colors.surface,
    },
    figure: FIGURES[figureAppearance][scheme],
    logo,
  };
}
