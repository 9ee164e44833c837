import { useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/use-services';

export function useIsForeground(): boolean {
  const { appLifecycle } = useServices();
  return useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isForeground);
}
