import { randomUUID } from 'node:crypto';

import { type Backend, startBackend } from './backend';
import { findFreePorts } from './ports';
import { dropDatabase, getDatabaseUrl, replaceDatabaseName } from './postgres';

/**
 * A backend for tests, on free ports and a database that `stop` drops. It trusts X-Forwarded-For
 * from loopback, so that each test device has its own rate limit.
 */
export async function startTemporaryBackend(
  environment: Record<string, string> = {},
): Promise<Backend> {
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `brando_test_${randomUUID().slice(0, 8)}`,
  );
  const backend = await startBackend({
    databaseUrl,
    ports: await findFreePorts(['api', 'smtp', 'inbox']),
    environment: { TRUSTED_PROXIES: '127.0.0.1/32', ...environment },
    serverOutput: 'ignore',
  });
  return {
    ...backend,
    async stop() {
      await backend.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
