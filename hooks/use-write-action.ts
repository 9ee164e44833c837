import { type Action, useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import type { Transaction } from '@/lib/database';

/** Makes an event handler that runs `mutation` in one transaction, then `onCommitted`. */
export function useWriteAction<Arguments extends unknown[]>(
  mutation: (transaction: Transaction, ...args: Arguments) => Promise<unknown>,
  onCommitted?: (...args: Arguments) => void,
): Action<Arguments> {
  const { database } = useServices();
  return useAction(async (...args: Arguments) => {
    await database.write((transaction) => mutation(transaction, ...args));
    onCommitted?.(...args);
  });
}
