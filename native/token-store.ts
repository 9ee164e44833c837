import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStore } from '@/lib/account/token-store';

const TOKEN_KEY = 'sessionToken';
// A workout that ends under a locked screen still uploads, and no backup carries the token.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStore(): TokenStore {
  return {
    readToken: () => getItemAsync(TOKEN_KEY, OPTIONS),
    writeToken: (token) => setItemAsync(TOKEN_KEY, token, OPTIONS),
    deleteToken: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
  };
}
