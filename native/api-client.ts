import { fetch } from 'expo/fetch';

import { type ApiClient, createApiClient } from '@/api/api-client';

/** React Native's own `fetch` buffers the whole body, so the change stream uses Expo's. */
export function createNativeApiClient(baseUrl: string): ApiClient {
  return createApiClient({ baseUrl, fetchStream: fetch });
}
