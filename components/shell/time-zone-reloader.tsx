import { useEffect } from 'react';

import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useServices } from '@/hooks/use-services';

/**
 * Hermes caches the UTC offset for the life of its runtime, so after travel every `Date` would keep
 * the old zone. This reloads the app once only the tabs are open: no form or session is lost.
 */
export function TimeZoneReloader(): null {
  const { appLifecycle, deviceLocale, systemUi } = useServices();
  const navigation = useRootNavigation();

  useEffect(() => {
    const initialTimeZone = deviceLocale.getTimeZone();
    let isReloading = false;
    function reloadIfTimeZoneChanged(): void {
      // The state is undefined until the first navigation.
      const isOnTabs = (navigation.getState()?.routes.length ?? 1) === 1;
      if (isReloading || !isOnTabs || !appLifecycle.isForeground()) return;
      isReloading = deviceLocale.getTimeZone() !== initialTimeZone;
      if (isReloading) systemUi.reloadApp();
    }
    const unsubscribeFromLifecycle = appLifecycle.subscribe(reloadIfTimeZoneChanged);
    const unsubscribeFromNavigation = navigation.addListener('state', reloadIfTimeZoneChanged);
    return () => {
      unsubscribeFromLifecycle();
      unsubscribeFromNavigation();
    };
  }, [appLifecycle, deviceLocale, navigation, systemUi]);

  return null;
}
