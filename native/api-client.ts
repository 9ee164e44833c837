import { type ApiClient, createApiClient } from '@/api/api-client';

export function createNativeApiClient(baseUrl: string): ApiClient {
  return createApiClient({ baseUrl });
}
