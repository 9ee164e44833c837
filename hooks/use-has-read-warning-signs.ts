import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { hasReadWarningSigns } from '@/lib/player/warning-signs';

export function useHasReadWarningSigns(): UseQueryResult<boolean> {
  return useDatabaseQuery(['hasReadWarningSigns'], hasReadWarningSigns);
}
