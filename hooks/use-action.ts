import { createContext, use, useState } from 'react';

import { useServices } from '@/hooks/use-services';

type ActionFailure = { isVisible: boolean; setIsVisible(isVisible: boolean): void };

export const ActionFailureContext = createContext<ActionFailure>({
  isVisible: false,
  setIsVisible: () => undefined,
});

export type Action<Arguments extends unknown[]> = {
  run: (...args: Arguments) => void;
  isPending: boolean;
};

/** Makes an event handler of an async function. A rejection is logged and shown to the user. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const { logger } = useServices();
  const { setIsVisible } = use(ActionFailureContext);
  const [pendingCount, setPendingCount] = useState(0);

  function run(...args: Arguments): void {
    setIsVisible(false);
    setPendingCount((count) => count + 1);
    action(...args)
      .catch((error: unknown) => {
        logger.logError('Action failed', error);
        setIsVisible(true);
      })
      .finally(() => setPendingCount((count) => count - 1));
  }

  return { run, isPending: pendingCount > 0 };
}
