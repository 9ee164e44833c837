import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { SyncRecord } from '@/api/api-client';
import type { StreamingFetch } from '@/api/change-stream';
import type { Clock } from '@/lib/device';

import { createAuthRoutes, type StandInMail } from './auth';
import { openChangeStream } from './change-stream';
import { Failure } from './failure';
import { pullRecords, pushRecords } from './records';
import { createUserStore, type User } from './users';

/** An in-memory server with the routes of `server/openapi.yaml`. */
export type StandInServer = {
  adapter: AxiosAdapter;
  fetchStream: StreamingFetch;
  getLatestMail(email: string): StandInMail;
  listRecords(email: string): SyncRecord[];
  expireSessions(email: string): void;
};

function parseToken(authorization: unknown): string {
  return String(authorization).replace('Bearer ', '');
}

export function createStandInServer(clock: Clock): StandInServer {
  const users = createUserStore();
  const auth = createAuthRoutes(clock, users);

  function getUser(email: string): User {
    const user = users.findUser(email);
    if (!user) throw new Error(`No user has the address ${email}`);
    return user;
  }

  function handlePush(user: User, records: SyncRecord[]): unknown {
    const previousTs = user.lastTs;
    const response = pushRecords(user, records, clock.getNow().getTime());
    if (user.lastTs !== previousTs) user.changes.emit();
    return response;
  }

  function routeRequest({
    method,
    url,
    data,
    params,
    headers,
  }: InternalAxiosRequestConfig): unknown {
    const body = data && JSON.parse(data);
    const token = parseToken(headers.Authorization);
    switch (`${method} ${url}`) {
      case 'post /auth/signup':
        return auth.requestChallenge('signup', body);
      case 'post /auth/password/reset':
        return auth.requestChallenge('reset', body);
      case 'post /auth/magic/request':
        return auth.requestChallenge('magic', body);
      case 'post /auth/magic/verify':
        return auth.verifyChallenge(body);
      case 'post /auth/login':
        return auth.logIn(body);
      case 'post /auth/logout':
        users.authenticate(token);
        return users.revokeSession(token);
      case 'delete /account':
        return users.deleteUser(users.authenticate(token));
      case 'get /sync':
        return pullRecords(users.authenticate(token), params.since, clock.getNow().getTime());
      case 'post /sync':
        return handlePush(users.authenticate(token), body.records);
      default:
        throw new Failure(404, { code: 'not_found' });
    }
  }

  return {
    async adapter(config) {
      const response = { statusText: '', headers: {}, config };
      try {
        const body = routeRequest(config);
        return { ...response, status: body === undefined ? 204 : 200, data: JSON.stringify(body) };
      } catch (error) {
        if (!(error instanceof Failure)) throw error;
        const { message, status, headers, body } = error;
        const errorResponse = { ...response, status, headers, data: body };
        throw new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, null, errorResponse);
      }
    },
    async fetchStream(_url, { headers, signal }) {
      const user = users.authenticate(parseToken(headers.Authorization));
      return { status: 200, body: openChangeStream(clock, user, signal) };
    },
    getLatestMail: auth.getLatestMail,
    listRecords: (email) => [...getUser(email).rows.values()].map((row) => row.record),
    expireSessions: (email) => users.revokeAllSessions(getUser(email)),
  };
}
