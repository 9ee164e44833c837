import type { TokenStore } from '@/lib/account/token-store';

export type FakeTokenStore = TokenStore & {
  /** While true, every call rejects, as the keychain does before the first unlock. */
  isLocked: boolean;
};

const STORAGE_KEY = 'sessionToken';

/** Without `storage`, the token lasts as long as the store. */
export function createFakeTokenStore(storage?: Storage): FakeTokenStore {
  let storedToken = storage?.getItem(STORAGE_KEY) ?? null;

  function checkAccess(): void {
    if (store.isLocked) throw new Error('The keychain is locked');
  }

  const store: FakeTokenStore = {
    isLocked: false,
    async readToken() {
      checkAccess();
      return storedToken;
    },
    async writeToken(token) {
      checkAccess();
      storedToken = token;
      storage?.setItem(STORAGE_KEY, token);
    },
    async deleteToken() {
      checkAccess();
      storedToken = null;
      storage?.removeItem(STORAGE_KEY);
    },
  };
  return store;
}
