import { useEffect } from 'react';

import { startHealthExport } from '@/lib/health/export';

import { useServices } from './use-services';

export function useHealthExport(): void {
  const services = useServices();
  useEffect(() => startHealthExport(services), [services]);
}
