import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';

/** The wall-clock time, refreshed at the start of each minute and on foreground. */
export function useNow(): Date {
  const { appLifecycle, clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const delayMs = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
    return clock.setTimeout(() => setNow(clock.getNow()), delayMs);
  }, [clock, now]);

  useEffect(
    () =>
      appLifecycle.subscribe((isForeground) => {
        if (isForeground) setNow(clock.getNow());
      }),
    [appLifecycle, clock],
  );

  return now;
}
