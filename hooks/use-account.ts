import { createContext, use, useSyncExternalStore } from 'react';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import type { AccountController, AccountState } from '@/lib/account/account-controller';
import { type Owner, readOwner } from '@/lib/account/owner';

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

/** Undefined while loading, and null when the device has no user. */
export function useOwner(): Owner | null | undefined {
  const { data, error } = useDatabaseQuery(['owner'], readOwner);
  if (data === undefined && error) throw error;
  return data;
}
