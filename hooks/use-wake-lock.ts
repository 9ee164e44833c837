import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/use-is-foreground';
import { useServices } from '@/hooks/use-services';

/** Keeps the screen on while `isEnabled`. The lock belongs to a window, so each return retakes it. */
export function useWakeLock(isEnabled: boolean): void {
  const { logger, wakeLock } = useServices();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isEnabled || !isForeground) return undefined;
    const logFailure = (error: unknown): void => logger.logError('Wake lock change failed', error);
    wakeLock.acquire().catch(logFailure);
    return () => void wakeLock.release().catch(logFailure);
  }, [isEnabled, isForeground, logger, wakeLock]);
}
