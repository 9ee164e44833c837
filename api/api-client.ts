import { type AxiosAdapter, type AxiosRequestConfig, create, isAxiosError } from 'axios';

import { convertAxiosError } from './api-error';
import { type ChangeListener, readChangeStream, type StreamingFetch } from './change-stream';
import type { components } from './openapi';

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

  async function sendRequest<Body>(config: AxiosRequestConfig, token?: string): Promise<Body> {
    try {
      const headers = token === undefined ? {} : createAuthorization(token);
      return (await http.request<Body>({ ...config, headers })).data;
    } catch (error) {
      throw isAxiosError(error) ? convertAxiosError(error) : error;
    }
  }

  function postJson<Body>(url: string, data: object, token?: string): Promise<Body> {
    return sendRequest({ method: 'POST', url, data }, token);
  }

  return {
    signUp: (body) => postJson('/auth/signup', body),
    resetPassword: (body) => postJson('/auth/password/reset', body),
    requestMagicLink: (body) => postJson('/auth/magic/request', body),
    verifyChallenge: (body) => postJson('/auth/magic/verify', body),
    logIn: (body) => postJson('/auth/login', body),
    logOut: (token) => postJson('/auth/logout', { allDevices: false }, token),
    deleteAccount: (token) => sendRequest({ method: 'DELETE', url: '/account' }, token),
    pullRecords: (token, since) => sendRequest({ url: '/sync', params: { since } }, token),
    pushRecords: (token, records) => postJson('/sync', { records }, token),
    async streamChanges(token, signal, listener) {
      const headers = { ...createAuthorization(token), Accept: 'text/event-stream' };
      const url = http.getUri({ url: '/sync/live' });
      await readChangeStream(await fetchStream(url, { headers, signal }), listener);
    },
  };
}
