import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/use-is-foreground';
import { useServices } from '@/hooks/use-services';

/** Keeps the screen on while mounted. The lock belongs to a window, so each return takes it again. */
export function useWakeLock(): void {
  const { logger, wakeLock } = useServices();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return undefined;
    const logFailure = (error: unknown): void => logger.logError('Wake lock change failed', error);
    wakeLock.acquire().catch(logFailure);
    return () => void wakeLock.release().catch(logFailure);
  }, [isForeground, logger, wakeLock]);
}
