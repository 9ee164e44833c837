import { useEffect } from 'react';

import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useServices } from '@/hooks/use-services';

/** Opens the privacy policy when Health Connect asks for it. Mount it after the root navigator. */
export function HealthPrivacyRouter(): null {
  const { healthStore } = useServices();
  const navigation = useRootNavigation();
  useEffect(
    () => healthStore.subscribeToPrivacyRequests(() => navigation.navigate('Privacy')),
    [healthStore, navigation],
  );
  return null;
}
