import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { PreferencesContext } from '@/hooks/use-preferences';
import { useServices } from '@/hooks/use-services';
import { getTheme, ThemeContext } from '@/hooks/use-theme';
import { I18N_BY_LOCALE } from '@/lib/i18n';
import type { Preferences } from '@/lib/preferences';

type Props = { preferences: Preferences; children: ReactNode };

/** Applies the language and theme of `preferences` to the app and to the system bars. */
export function PreferencesProvider({ preferences, children }: Props): ReactElement {
  const { logger, systemUi } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = getTheme(preferences.theme === 'system' ? systemScheme : preferences.theme, false);

  useEffect(() => systemUi.setColorScheme(preferences.theme), [preferences.theme, systemUi]);
  useEffect(() => {
    systemUi
      .setBackgroundColor(theme.colors.background)
      .catch((error: unknown) => logger.logError('Setting the window colour failed', error));
  }, [logger, systemUi, theme]);

  return (
    <PreferencesContext value={preferences}>
      <I18nextProvider i18n={I18N_BY_LOCALE[preferences.locale]}>
        <ThemeContext value={theme}>
          <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </ThemeContext>
      </I18nextProvider>
    </PreferencesContext>
  );
}
