import {
  keepPreviousData,
  QueryClient,
  type QueryKey,
  usePrefetchQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { createCoalescedTask } from '@/lib/coalesced-task';
import type { Database, Reader } from '@/lib/database';

/**
 * Runs `query`, and again after each commit. `key` names the query and lists every value that it
 * captures; components with an equal key share one result. The result must not be undefined, and
 * keeps its identity while it is equal as JSON.
 */
export function useDatabaseQuery<Result>(
  key: QueryKey,
  query: (reader: Reader) => Promise<Result>,
): UseQueryResult<Result> {
  const { database } = useServices();
  return useQuery({
    queryKey: key,
    queryFn: () => database.read(query),
    placeholderData: keepPreviousData,
  });
}

/** Starts `query` during the render, for a component that mounts later and uses the same `key`. */
export function useDatabasePrefetch(
  key: QueryKey,
  query: (reader: Reader) => Promise<unknown>,
): void {
  const { database } = useServices();
  usePrefetchQuery({ queryKey: key, queryFn: () => database.read(query) });
}

/** One at a time, so that a new screen's query or a user's write waits for one of them at most. */
async function refetchActiveQueries(client: QueryClient): Promise<void> {
  for (const { queryKey } of client.getQueryCache().findAll({ type: 'active' })) {
    await client.refetchQueries({ queryKey, exact: true, type: 'active' });
  }
  // These became inactive before their refetch, and still hold a result older than the commit.
  client.removeQueries({ type: 'inactive', predicate: ({ state }) => state.isInvalidated });
}

/** The query cache behind `useDatabaseQuery`, invalidated by each commit of `database`. */
export function useDatabaseQueryClient(database: Database): QueryClient {
  const [client] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          // The database is local, and only a commit makes a result stale.
          queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
        },
      }),
  );
  useEffect(() => {
    const requestRefetch = createCoalescedTask(() => refetchActiveQueries(client));
    return database.subscribe(() => {
      // A screen that mounts later must not start from a result older than this commit.
      client.removeQueries({ type: 'inactive' });
      void client.invalidateQueries({ refetchType: 'none' });
      requestRefetch();
    });
  }, [client, database]);
  return client;
}
