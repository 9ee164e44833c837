import { expectError, PASSWORD, SERVERS, setUpClient } from './servers';

describe.each(SERVERS)('%s', (_name, startServer) => {
  const client = setUpClient(startServer);
  const { createAccount, pullAll, readMail, requestChallenge } = client;
  let api;
  let email;
  beforeEach(() => {
    ({ api, email } = client);
  });

  const logIn = (password = PASSWORD) => api.logIn({ email, password });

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
    const { code } = await readMail(email);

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
    expect(await api.verifyChallenge({ code, requestId: error.details.requestId })).toMatchObject({
      email,
    });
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
