import { useEffect } from 'react';

import { isWorkoutExported, startHealthExport } from '@/lib/health/export';

import { useDatabaseQuery } from './use-database-query';
import { useServices } from './use-services';

export function useHealthExport(): void {
  const services = useServices();
  useEffect(() => startHealthExport(services), [services]);
}

/** True if this device has written the workout to its health store. */
export function useIsWorkoutExported(workoutId: string): boolean {
  const query = useDatabaseQuery(['isWorkoutExported', workoutId], (reader) =>
    isWorkoutExported(reader, workoutId),
  );
  return query.data ?? false;
}
