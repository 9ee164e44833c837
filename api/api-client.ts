import { type AxiosAdapter, type AxiosRequestConfig, create, isAxiosError } from 'axios';

import { ApiError, convertAxiosError } from './api-error';
import { type ChangeListener, readChangeStream, type StreamingFetch } from './change-stream';
import { sendWithIdleTimeout } from './idle-timeout';
import type { components } from './openapi';
import { RESPONSE_SCHEMAS, type ResponseKind } from './response-schemas';

type Schemas = components['schemas'];

export type Session = Schemas['SessionResponse'];
export type SyncRecord = Schemas['SyncRecord'];

export const REQUEST_TIMEOUT_MS = 10_000;

/** Every method but `streamChanges` rejects with an `ApiError`. */
export type ApiClient = {
  signUp(body: Schemas['PasswordChallengeRequest']): Promise<Schemas['ChallengeResponse']>;
  resetPassword(body: Schemas['PasswordChallengeRequest']): Promise<Schemas['ChallengeResponse']>;
  requestMagicLink(body: Schemas['MagicLinkRequest']): Promise<Schemas['ChallengeResponse']>;
  verifyChallenge(body: Schemas['VerifyRequest']): Promise<Session>;
  logIn(body: Schemas['LoginRequest']): Promise<Session>;
  logOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  pullRecords(token: string, since: number): Promise<Schemas['PullResponse']>;
  pushRecords(token: string, records: SyncRecord[]): Promise<Schemas['PushResponse']>;
  /** Settles when the stream ends, fails or is aborted. */
  streamChanges(token: string, signal: AbortSignal, listener: ChangeListener): Promise<void>;
};

export type ApiClientOptions = {
  baseUrl: string;
  fetchStream: StreamingFetch;
  /** Defaults to the platform's adapter. */
  adapter?: AxiosAdapter;
};

function createAuthorization(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createApiClient({ baseUrl, fetchStream, adapter }: ApiClientOptions): ApiClient {
  const http = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });

  async function sendRequest<Body>(
    responseKind: ResponseKind,
    config: AxiosRequestConfig,
    token?: string,
  ): Promise<Body> {
    const headers = token === undefined ? {} : createAuthorization(token);
    const response = await http.request<Body>({ ...config, headers }).catch((error: unknown) => {
      throw isAxiosError(error) ? convertAxiosError(error) : error;
    });
    if (!RESPONSE_SCHEMAS[responseKind].safeParse(response).success) {
      throw new ApiError('service_unavailable');
    }
    return response.data;
  }

  function postJson<Body>(
    responseKind: ResponseKind,
    url: string,
    data: object,
    token?: string,
  ): Promise<Body> {
    return sendRequest(responseKind, { method: 'POST', url, data }, token);
  }

  return {
    signUp: (body) => postJson('challenge', '/auth/signup', body),
    resetPassword: (body) => postJson('challenge', '/auth/password/reset', body),
    requestMagicLink: (body) => postJson('challenge', '/auth/magic/request', body),
    verifyChallenge: (body) => postJson('session', '/auth/magic/verify', body),
    logIn: (body) => postJson('session', '/auth/login', body),
    logOut: (token) => postJson('noContent', '/auth/logout', { allDevices: false }, token),
    deleteAccount: (token) =>
      sendRequest('noContent', { method: 'DELETE', url: '/account' }, token),
    pullRecords: (token, since) =>
      sendWithIdleTimeout(REQUEST_TIMEOUT_MS, (config) =>
        sendRequest('pull', { ...config, url: '/sync', params: { since } }, token),
      ),
    pushRecords: (token, records) => postJson('push', '/sync', { records }, token),
    async streamChanges(token, signal, listener) {
      const headers = { ...createAuthorization(token), Accept: 'text/event-stream' };
      const url = http.getUri({ url: '/sync/live' });
      await readChangeStream(await fetchStream(url, { headers, signal }), listener);
    },
  };
}
