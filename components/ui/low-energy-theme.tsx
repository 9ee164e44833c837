import type { ReactElement, ReactNode } from 'react';

import { getTheme, ThemeContext, useTheme } from '@/hooks/use-theme';

type Props = { enabled?: boolean; children: ReactNode };

/** Maps the accent and figure colours of `children` to their low-energy equivalents. */
export function LowEnergyTheme({ enabled = true, children }: Props): ReactElement {
  const { scheme } = useTheme();
  return <ThemeContext value={getTheme(scheme, enabled)}>{children}</ThemeContext>;
}
