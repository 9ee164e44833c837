import { useState } from 'react';

import { type Action, useAction } from '@/hooks/use-action';
import { ApiError } from '@/lib/account/request-failure';

export type Request<Arguments extends unknown[]> = Action<Arguments> & {
  failure: ApiError | null;
  clearFailure(): void;
};

/** An action that calls the server. The screen shows an `ApiError` itself, from `failure`. */
export function useRequest<Arguments extends unknown[]>(
  sendRequest: (...args: Arguments) => Promise<unknown>,
): Request<Arguments> {
  const [failure, setFailure] = useState<ApiError | null>(null);
  const { run, isPending } = useAction(async (...args: Arguments) => {
    setFailure(null);
    try {
      await sendRequest(...args);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      setFailure(error);
    }
  });
  return {
    // The keyboard's return key stays active while the button is busy.
    run: (...args) => (isPending ? undefined : run(...args)),
    isPending,
    failure,
    clearFailure: () => setFailure(null),
  };
}
