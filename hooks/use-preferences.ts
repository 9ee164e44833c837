import { createContext, use } from 'react';

import { type Action, useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { type Preferences, savePreferences } from '@/lib/preferences';

export const PreferencesContext = createContext<Preferences | null>(null);

export function usePreferences(): Preferences {
  const preferences = use(PreferencesContext);
  if (!preferences) throw new Error('usePreferences requires a PreferencesContext provider');
  return preferences;
}

export function useSavePreferences(): Action<[Partial<Preferences>]> {
  const { database } = useServices();
  return useAction((changes) =>
    database.write((transaction) => savePreferences(transaction, changes)),
  );
}
