import type { TokenStore } from '@/lib/account/token-store';

export function createTokenStore(): TokenStore {
  return {};
}
