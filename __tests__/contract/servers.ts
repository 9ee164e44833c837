import { randomInt, randomUUID } from 'node:crypto';

import { getAdapter } from 'axios';

import { createApiClient } from '@/api/api-client';
import { takeChallengeMail } from '@/dev/stack/inbox';
import { startTemporaryBackend } from '@/dev/stack/temporary-backend';
import { createStandInServer } from '@/dev/stand-in-server';
import { createFakeClock } from '@/test/fake-clock';

const BACKEND_START_TIMEOUT_MS = 300_000;
export const PASSWORD = 'a long password';

async function startGoServer() {
  const backend = await startTemporaryBackend();
  return {
    stop: backend.stop,
    createClient() {
      // The header gives the client its own rate limit. Nothing connects to the address in it.
      const clientAddress = `198.18.${randomInt(256)}.${randomInt(1, 255)}`;
      const adapter = (config) => {
        config.headers.set('X-Forwarded-For', clientAddress);
        return getAdapter('http')(config);
      };
      return createApiClient({ baseUrl: backend.apiUrl, fetchStream: fetch, adapter });
    },
    async readMail(email) {
      const { code, text } = await takeChallengeMail(backend.inboxUrl, email);
      return { code, token: text.match(/#token=([\w-]+)/)[1] };
    },
  };
}

async function startStandIn() {
  const { adapter, fetchStream, getLatestMail } = createStandInServer(createFakeClock(new Date()));
  return {
    stop() {},
    createClient: () => createApiClient({ baseUrl: '', adapter, fetchStream }),
    readMail: getLatestMail,
  };
}

export const SERVERS = [
  ['the Go server', startGoServer],
  ['the stand-in server', startStandIn],
];

export function expectError(request, code) {
  return expect(request).rejects.toMatchObject({ code });
}

/** Registers the hooks that give each test of a `describe` block a new `api` and `email`. */
export function setUpClient(startServer) {
  let server;
  const client = {
    api: undefined,
    email: '',
    readMail: (address) => server.readMail(address),
    async requestChallenge(method, email = client.email) {
      const body = method === 'requestMagicLink' ? {} : { password: PASSWORD };
      const { requestId } = await client.api[method]({ email, locale: 'en', ...body });
      return { requestId, ...(await server.readMail(email)) };
    },
    async createAccount(method = 'requestMagicLink', email = client.email) {
      const { code, requestId } = await client.requestChallenge(method, email);
      return client.api.verifyChallenge({ code, requestId });
    },
    pullAll: async (token) => (await client.api.pullRecords(token, 0)).records,
  };

  beforeAll(async () => (server = await startServer()), BACKEND_START_TIMEOUT_MS);
  afterAll(() => server?.stop());
  beforeEach(() => {
    client.api = server.createClient();
    client.email = `${randomUUID()}@example.com`;
  });
  return client;
}
