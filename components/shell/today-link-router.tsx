import { useEffect, useEffectEvent } from 'react';

import { useOpenToday } from '@/hooks/use-open-today';
import { useServices } from '@/hooks/use-services';
import { TODAY_URL } from '@/lib/widget/widget-store';

/** Opens Today for a tap on the widget. A cold start needs no routing: it begins on Today. */
export function TodayLinkRouter(): null {
  const { linkSource } = useServices();
  const openToday = useEffectEvent(useOpenToday());
  useEffect(
    () =>
      linkSource.subscribe((url) => {
        if (url === TODAY_URL) openToday();
      }),
    [linkSource],
  );
  return null;
}
