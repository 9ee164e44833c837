import { addEventListener, getInitialURL } from 'expo-linking';

import type { LinkSource } from '@/lib/account/link-source';

export function createLinkSource(): LinkSource {
  return {
    getInitialUrl: getInitialURL,
    subscribe(listener) {
      const subscription = addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
