import { AxiosError, getAdapter } from 'axios';

import { type ApiClient, type ApiClientOptions, createApiClient } from '@/api/api-client';

import type { FakeNetworkMonitor } from './fake-network-monitor';
import type { StandInServer } from './stand-in-server';

function getTransport(server: string | StandInServer): Required<ApiClientOptions> {
  if (typeof server !== 'string') {
    return { baseUrl: '', adapter: server.adapter, fetchStream: server.fetchStream };
  }
  return {
    baseUrl: server,
    adapter: getAdapter(['xhr', 'http']),
    fetchStream: (url, init) => fetch(url, init),
  };
}

/** A client of `server`, a base URL or the stand-in, that fails while `networkMonitor` is offline. */
export function createDevApiClient(
  server: string | StandInServer,
  networkMonitor: FakeNetworkMonitor,
): ApiClient {
  const { baseUrl, adapter, fetchStream } = getTransport(server);

  function checkConnection(): void {
    if (!networkMonitor.isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }

  return createApiClient({
    baseUrl,
    async adapter(config) {
      checkConnection();
      return adapter(config);
    },
    async fetchStream(url, init) {
      checkConnection();
      return fetchStream(url, init);
    },
  });
}
