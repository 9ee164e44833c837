import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { hasPlan } from '@/lib/onboarding';

export function useHasPlan(): UseQueryResult<boolean> {
  return useDatabaseQuery(['hasPlan'], hasPlan);
}
