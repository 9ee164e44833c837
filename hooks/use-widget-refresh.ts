import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { startWidgetRefresh } from '@/lib/widget/refresh';

export function useWidgetRefresh(): void {
  const services = useServices();
  useEffect(() => startWidgetRefresh(services), [services]);
}
