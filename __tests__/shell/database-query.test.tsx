import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useDatabaseQuery, useDatabaseQueryClient } from '@/hooks/use-database-query';
import { ServicesContext } from '@/hooks/use-services';
import { createTestServices } from '@/test/test-services';

/** Mounts three queries. Each later run appends the query's name to `runOrder`. */
async function renderQueries() {
  const services = await createTestServices();
  const runOrder: string[] = [];
  const useNamedQuery = (name) => useDatabaseQuery([name], async () => runOrder.push(name));
  function Providers({ children }) {
    const client = useDatabaseQueryClient(services.database);
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      </ServicesContext>
    );
  }
  const { result, rerender } = renderHook(
    (lastName) => [useNamedQuery('first'), useNamedQuery('second'), useNamedQuery(lastName)],
    { wrapper: Providers, initialProps: 'third' },
  );
  await act(() => services.clock.advance(0));
  runOrder.length = 0;
  return { ...services, result, rerender, runOrder };
}

test('a commit runs every active query again', async () => {
  const { clock, database, runOrder } = await renderQueries();

  await act(async () => {
    await database.write(async () => undefined);
    await clock.advance(0);
  });

  expect(runOrder).toEqual(['first', 'second', 'third']);
});

test('a read that follows a commit waits for one active query at most', async () => {
  const { clock, database, runOrder } = await renderQueries();

  await act(async () => {
    await database.write(async () => undefined);
    await database.read(async () => runOrder.push('new'));
    await clock.advance(0);
  });

  expect(runOrder).toEqual(['first', 'new', 'second', 'third']);
});

test('a query that becomes inactive before its refetch keeps no result from before the commit', async () => {
  const { clock, database, result, rerender } = await renderQueries();
  const staleResult = result.current[2].data;
  await act(async () => {
    const commit = database.write(async () => undefined);
    void database.read(() => new Promise((resolve) => clock.setTimeout(resolve, 1)));
    await commit;
  });
  rerender('first');
  await act(() => clock.advance(1));

  rerender('third');
  const initialResult = result.current[2].data;
  await act(() => clock.advance(0));

  expect(initialResult).not.toBe(staleResult);
});
