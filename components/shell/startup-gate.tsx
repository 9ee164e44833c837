import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useServices } from '@/hooks/use-services';
import { getDefaultPreferences, readPreferences } from '@/lib/preferences';

import { PreferencesProvider } from './preferences-provider';

type Props = { children: ReactNode };

/** Renders nothing until the fonts, theme and language are known. */
export function StartupGate({ children }: Props): ReactElement | null {
  const { deviceLocale, systemUi } = useServices();
  const [areFontsLoaded, fontError] = useFonts({
    Figtree_500Medium,
    Figtree_600SemiBold,
    Figtree_700Bold,
  });
  const {
    data: preferences,
    isError,
    refetch,
  } = useDatabaseQuery(['preferences'], (reader) => readPreferences(reader, deviceLocale));

  useEffect(() => {
    if (isError) systemUi.hideSplashScreen();
  }, [isError, systemUi]);

  if (!areFontsLoaded && !fontError) return null;
  if (preferences)
    return <PreferencesProvider preferences={preferences}>{children}</PreferencesProvider>;
  if (!isError) return null;
  return (
    <PreferencesProvider preferences={getDefaultPreferences(deviceLocale)}>
      <Screen>
        <ErrorState kind="startup" onRetry={() => void refetch()} />
      </Screen>
    </PreferencesProvider>
  );
}
