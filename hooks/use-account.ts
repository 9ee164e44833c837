import { createContext, use, useSyncExternalStore } from 'react';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import type { AccountController, AccountState } from '@/lib/account/account-controller';
import { type Owner, readOwner } from '@/lib/account/owner';
import { hasPlan } from '@/lib/onboarding';

export const AccountContext = createContext<AccountController | null>(null);

export function useAccount(): AccountController {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountContext provider');
  return account;
}

/** `select` must return a primitive value. */
export function useAccountState<Value>(select: (state: AccountState) => Value): Value {
  const { state } = useAccount();
  return useSyncExternalStore(state.subscribe, () => select(state.getSnapshot()));
}

/** One query, because the root navigator needs `owner` and `hasPlan` from the same commit. */
function useStoredAccount(): { owner: Owner | null; hasPlan: boolean } | undefined {
  const { data, error } = useDatabaseQuery(['storedAccount'], async (reader) => ({
    owner: await readOwner(reader),
    hasPlan: await hasPlan(reader),
  }));
  if (data === undefined && error) throw error;
  return data;
}

/** Undefined while loading, and null when the device has no user. */
export function useOwner(): Owner | null | undefined {
  return useStoredAccount()?.owner;
}

/** False while loading. */
export function useHasPlan(): boolean {
  return useStoredAccount()?.hasPlan ?? false;
}
