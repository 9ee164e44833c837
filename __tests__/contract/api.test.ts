import { randomInt, randomUUID } from 'node:crypto';

import { getAdapter } from 'axios';

import { createApiClient } from '@/api/api-client';
import { takeChallengeMail } from '@/dev/stack/inbox';
import { startTemporaryBackend } from '@/dev/stack/temporary-backend';
import { createStandInServer } from '@/dev/stand-in-server';
import { createFakeClock } from '@/test/fake-clock';
import { createSeed, createWorkout } from '@/test/fixtures';

const BACKEND_START_TIMEOUT_MS = 300_000;
const PASSWORD = 'a long password';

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

function createRecord(type, { id = 'me', ...data }, overrides = {}) {
  return { type, id, updatedAt: 1000, writeId: 'b', deleted: false, data, ...overrides };
}

function createWorkoutRecord(data = {}) {
  return createRecord('workout', createWorkout('2027-01-27', data));
}

function expectError(request, code) {
  return expect(request).rejects.toMatchObject({ code });
}

describe.each([
  ['the Go server', startGoServer],
  ['the stand-in server', startStandIn],
])('%s', (_name, startServer) => {
  let server;
  let api;
  let email;

  beforeAll(async () => (server = await startServer()), BACKEND_START_TIMEOUT_MS);
  afterAll(() => server?.stop());
  beforeEach(() => {
    api = server.createClient();
    email = `${randomUUID()}@example.com`;
  });

  async function requestChallenge(method, address = email) {
    const body = method === 'requestMagicLink' ? {} : { password: PASSWORD };
    const { requestId } = await api[method]({ email: address, locale: 'en', ...body });
    return { requestId, ...(await server.readMail(address)) };
  }

  async function createAccount(method = 'requestMagicLink', address = email) {
    const { code, requestId } = await requestChallenge(method, address);
    return api.verifyChallenge({ code, requestId });
  }

  const logIn = (password = PASSWORD) => api.logIn({ email, password });
  const pullAll = async (token) => (await api.pullRecords(token, 0)).records;

  describe('authentication', () => {
    test.each(['signUp', 'resetPassword'])(
      'the code of %s activates the password',
      async (method) => {
        const { userId } = await createAccount(method);

        expect(await logIn()).toEqual({ token: expect.any(String), userId, email });
      },
    );

    test('an address is trimmed and lowercased, and a code may hold spaces', async () => {
      const { requestId } = await api.requestMagicLink({
        email: ` ${email.toUpperCase()} `,
        locale: 'pt-PT',
      });
      const { code } = await server.readMail(email);

      const session = await api.verifyChallenge({
        code: `${code.slice(0, 3)} ${code.slice(3)}`,
        requestId,
      });

      expect(session.email).toBe(email);
    });

    test('a wrong password and an unknown address get the same error', async () => {
      await expectError(logIn(), 'invalid_credentials');
      await createAccount('signUp');
      await expectError(logIn('another password'), 'invalid_credentials');
    });

    test('an invalid address and an invalid password have their own errors', async () => {
      const signUp = (body) => api.signUp({ email, password: PASSWORD, locale: 'en', ...body });

      await expectError(signUp({ email: 'name@example' }), 'invalid_email');
      await expectError(signUp({ password: 'seven77' }), 'invalid_password');
      await expectError(signUp({ password: 'é'.repeat(37) }), 'invalid_password');
    });

    test('a second mail within a minute is refused with a delay', async () => {
      await requestChallenge('requestMagicLink');

      const error = await requestChallenge('requestMagicLink').catch((failure) => failure);

      expect(error.code).toBe('rate_limited');
      expect(error.details.retryAfterSec).toBeGreaterThan(0);
      expect(error.details.retryAfterSec).toBeLessThanOrEqual(60);
    });

    test('scenario 20: a signup link without its requestId discards the password', async () => {
      const { token } = await requestChallenge('signUp');

      expect(await api.verifyChallenge({ token })).toMatchObject({
        email,
        passwordDiscarded: true,
      });
      await expectError(logIn(), 'invalid_credentials');
    });

    test('scenario 21: a link verified twice at once yields one session', async () => {
      const { token } = await requestChallenge('requestMagicLink');

      const results = await Promise.allSettled([
        api.verifyChallenge({ token }),
        api.verifyChallenge({ token }),
      ]);

      expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    });

    test('scenario 22: after five wrong codes the correct one fails, and the link works', async () => {
      const { code, token, requestId } = await requestChallenge('requestMagicLink');
      const wrongCode = code === '000000' ? '000001' : '000000';
      for (let count = 0; count < 5; count += 1) {
        await expectError(api.verifyChallenge({ code: wrongCode, requestId }), 'invalid_challenge');
      }

      await expectError(api.verifyChallenge({ code, requestId }), 'invalid_challenge');
      expect(await api.verifyChallenge({ token })).toMatchObject({ email });
    });

    test('scenario 23: a login before verification returns a requestId for the mailed code', async () => {
      const { code } = await requestChallenge('signUp');

      const error = await logIn().catch((failure) => failure);

      expect(error.code).toBe('email_unverified');
      expect(await api.verifyChallenge({ code, requestId: error.details.requestId })).toMatchObject(
        { email },
      );
    });

    test('logout ends only its own session', async () => {
      const first = await createAccount('signUp');
      const second = await logIn();

      await api.logOut(first.token);

      await expectError(pullAll(first.token), 'session_expired');
      expect(await pullAll(second.token)).toEqual([]);
    });

    test('a malformed token is an expired session', async () => {
      await expectError(pullAll('malformed'), 'session_expired');
    });

    test('after deletion the tokens report it, and the password fails', async () => {
      const first = await createAccount('signUp');
      const second = await logIn();

      await api.deleteAccount(first.token);

      await expectError(pullAll(second.token), 'account_deleted');
      await expectError(api.deleteAccount(first.token), 'account_deleted');
      await expectError(logIn(), 'invalid_credentials');
    });
  });

  describe('sync', () => {
    let token;
    beforeEach(async () => ({ token } = await createAccount()));

    test('every record type that the app writes is returned unchanged', async () => {
      const { profile, questionnaire, plans, workouts } = createSeed({ doneCount: 1 });
      const [{ id: workoutId, endedAt: unlockedAt }] = workouts;
      const code = 'first-session';
      const records = [
        createRecord('profile', profile, { updatedAt: 0 }),
        createRecord('questionnaire', questionnaire),
        createRecord('plan', plans[0]),
        createRecord('workout', { ...workouts[0], note: 'Ótimo 🙂 <b>', newerField: [1] }),
        createRecord('achievement', { id: `${code}:${workoutId}`, code, workoutId, unlockedAt }),
        createRecord('reminderSettings', { enabled: true, weekdays: [1, 4], time: '18:00' }),
        createRecord('healthSettings', { enabled: true }),
      ];

      expect(await api.pushRecords(token, records)).toEqual({
        rejected: [],
        serverTime: expect.any(Number),
      });
      expect(await pullAll(token)).toEqual(records);
    });

    test('another user receives none of the records', async () => {
      await api.pushRecords(token, [createWorkoutRecord()]);

      const other = await createAccount('requestMagicLink', `other-${email}`);

      expect(await pullAll(other.token)).toEqual([]);
    });

    test.each([
      ['a later updatedAt', { updatedAt: 1001, writeId: 'a' }],
      ['a greater writeId', { writeId: 'c' }],
      ['an earlier tombstone', { updatedAt: 1, deleted: true, data: {} }],
    ])('%s wins in either order', async (_case, changes) => {
      const [first, second] = [createWorkoutRecord(), createWorkoutRecord()];
      const winners = [first, second].map((record) => ({ ...record, ...changes }));

      await api.pushRecords(token, [winners[0], second]);
      await api.pushRecords(token, [first, winners[1]]);

      expect(await pullAll(token)).toEqual(winners);
    });

    test('a repeated push does not move the cursor', async () => {
      const records = [createWorkoutRecord()];
      await api.pushRecords(token, records);
      const { ts } = await api.pullRecords(token, 0);

      await api.pushRecords(token, records);

      expect(await api.pullRecords(token, ts)).toMatchObject({ records: [], ts, hasMore: false });
    });

    test('each invalid record is rejected by index, and the valid one is stored', async () => {
      const validRecord = createWorkoutRecord({ note: '🙂'.repeat(280) });

      const { rejected } = await api.pushRecords(token, [
        createWorkoutRecord({ note: 'a'.repeat(281) }),
        validRecord,
        { ...createWorkoutRecord(), type: 'sleep' },
        createWorkoutRecord({ newerField: 'a'.repeat(5000) }),
      ]);

      expect(rejected).toEqual([
        { index: 0, code: 'invalid_field', field: 'note' },
        { index: 2, code: 'unknown_type' },
        { index: 3, code: 'record_too_large' },
      ]);
      expect(await pullAll(token)).toEqual([validRecord]);
    });

    test('a push of 101 records is too large', async () => {
      const records = Array.from({ length: 101 }, () => createWorkoutRecord());

      await expectError(api.pushRecords(token, records), 'payload_too_large');
    });

    test('a page holds 1,000 records', async () => {
      for (let count = 0; count < 11; count += 1) {
        await api.pushRecords(
          token,
          Array.from({ length: 100 }, () => createWorkoutRecord()),
        );
      }

      const first = await api.pullRecords(token, 0);
      const second = await api.pullRecords(token, first.ts);

      expect([first, second].map(({ records, hasMore }) => [records.length, hasMore])).toEqual([
        [1000, true],
        [100, false],
      ]);
    });

    test('the stream opens with a heartbeat and signals a push', async () => {
      const connection = new AbortController();
      const events = [];

      const stream = api.streamChanges(token, connection.signal, {
        onHeartbeat() {
          events.push('heartbeat');
          api.pushRecords(token, [createWorkoutRecord()]);
        },
        onChange() {
          events.push('changed');
          connection.abort();
        },
      });

      await expect(stream).rejects.toBeDefined();
      expect(events).toEqual(['heartbeat', 'changed']);
    });
  });
});
