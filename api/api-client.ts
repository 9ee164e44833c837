export type ApiClient = Record<never, never>;

export function createApiClient(_options: { baseUrl: string }): ApiClient {
  return {};
}
