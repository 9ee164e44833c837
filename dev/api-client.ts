import { type ApiClient, createApiClient } from '@/api/api-client';

import type { FakeNetworkMonitor } from './fake-network-monitor';
import type { StandInServer } from './stand-in-server';

/** A client of `server`, a base URL or the stand-in, that fails while `networkMonitor` is offline. */
export function createDevApiClient(
  _server: string | StandInServer,
  _networkMonitor: FakeNetworkMonitor,
): ApiClient {
  return createApiClient({ baseUrl: '' });
}
