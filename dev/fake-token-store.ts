import type { TokenStore } from '@/lib/account/token-store';

export type FakeTokenStore = TokenStore;

export function createFakeTokenStore(_storage?: Storage): FakeTokenStore {
  return {};
}
