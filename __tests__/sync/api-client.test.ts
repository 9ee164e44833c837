import { AxiosError, CanceledError } from 'axios';

import { createApiClient } from '@/api/api-client';

const BASE_URL = 'https://api.example.com/';

function createFailingClient(response, code) {
  const adapter = jest.fn(async (config) => {
    throw new AxiosError(
      'Request failed',
      code,
      config,
      null,
      response && { headers: {}, config, ...response },
    );
  });
  return { adapter, api: createApiClient({ baseUrl: BASE_URL, adapter, fetchStream: jest.fn() }) };
}

function createStreamingClient(status, chunks) {
  const body = new ReadableStream({
    start(controller) {
      chunks.forEach((chunk) => controller.enqueue(new TextEncoder().encode(chunk)));
      controller.close();
    },
  });
  const fetchStream = jest.fn(async () => ({ status, body }));
  return { fetchStream, api: createApiClient({ baseUrl: BASE_URL, fetchStream }) };
}

test('a request carries the token and times out after 10 seconds', async () => {
  const { adapter, api } = createFailingClient(undefined, AxiosError.ECONNABORTED);

  await expect(api.pushRecords('secret', [])).rejects.toMatchObject({ code: 'no_response' });

  expect(adapter.mock.calls[0][0]).toMatchObject({
    timeout: 10_000,
    headers: { Authorization: 'Bearer secret' },
  });
});

describe('a pull', () => {
  const PAGE = { records: [], ts: 0, hasMore: false, serverTime: 0 };

  /** The page arrives in chunks, at `chunkTimesMs` after the request. */
  function createSlowClient(chunkTimesMs) {
    const adapter = (config) =>
      new Promise((resolve, reject) => {
        const abortRequest = () => reject(new CanceledError());
        if (config.timeout > 0) setTimeout(abortRequest, config.timeout);
        config.signal?.addEventListener('abort', abortRequest);
        for (const timeMs of chunkTimesMs) setTimeout(() => config.onDownloadProgress?.(), timeMs);
        setTimeout(() => resolve({ status: 200, data: PAGE, config }), chunkTimesMs.at(-1));
      });
    return createApiClient({ baseUrl: BASE_URL, adapter, fetchStream: jest.fn() });
  }

  async function pullPage(chunkTimesMs) {
    const outcome = createSlowClient(chunkTimesMs)
      .pullRecords('token', 0)
      .catch((error) => error);
    await jest.advanceTimersByTimeAsync(chunkTimesMs.at(-1));
    return outcome;
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('has no time limit while data arrives', async () => {
    expect(await pullPage([9000, 18_000, 27_000, 36_000])).toEqual(PAGE);
  });

  test.each([
    ['before the first chunk', [10_001]],
    ['between two chunks', [9000, 19_001]],
  ])('times out after 10 seconds without data %s', async (_case, chunkTimesMs) => {
    expect(await pullPage(chunkTimesMs)).toMatchObject({ code: 'no_response' });
  });
});

test('an error holds neither the token nor the body', async () => {
  const { api } = createFailingClient({ status: 500, data: { code: 'internal_error' } });

  const error = await api.pushRecords('secret', [{ note: 'secret' }]).catch((failure) => failure);

  expect(JSON.stringify([error, error.message, error.cause])).not.toContain('secret');
});

test.each([
  [401, 'service_unavailable'],
  [413, 'payload_too_large'],
  [429, 'rate_limited'],
  [502, 'service_unavailable'],
])('status %i from a proxy becomes %s', async (status, code) => {
  const { api } = createFailingClient({ status, data: '<html>Proxy</html>' });

  await expect(api.pullRecords('token', 0)).rejects.toMatchObject({ code });
});

test.each([
  'signUp',
  'resetPassword',
  'requestMagicLink',
  'verifyChallenge',
  'logIn',
  'logOut',
  'deleteAccount',
  'pullRecords',
  'pushRecords',
])('%s rejects the page of a captive portal', async (method) => {
  const adapter = async (config) => ({ status: 200, data: '<html>Wi-Fi</html>', config });
  const api = createApiClient({ baseUrl: BASE_URL, adapter, fetchStream: jest.fn() });

  await expect(api[method]('argument')).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('the stream reports heartbeats and changes across chunk boundaries', async () => {
  const chunks = [': heartbeat\n\nevent: cha', 'nged\ndata: {}\n\nevent: other\ndata: {}\n\n'];
  const { api, fetchStream } = createStreamingClient(200, chunks);
  const listener = { onHeartbeat: jest.fn(), onChange: jest.fn() };
  const { signal } = new AbortController();

  await api.streamChanges('token', signal, listener);

  expect(fetchStream).toHaveBeenCalledWith('https://api.example.com/sync/live', {
    headers: { Accept: 'text/event-stream', Authorization: 'Bearer token' },
    signal,
  });
  expect(listener.onHeartbeat).toHaveBeenCalledTimes(1);
  expect(listener.onChange).toHaveBeenCalledTimes(1);
});

test('a refused stream rejects', async () => {
  const { api } = createStreamingClient(401, []);

  await expect(api.streamChanges('token', new AbortController().signal, {})).rejects.toThrow(
    'status 401',
  );
});
