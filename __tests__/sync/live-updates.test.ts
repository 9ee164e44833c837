import { startLiveUpdates } from '@/lib/sync/live-updates';
import { createFakeClock } from '@/test/fake-clock';
import { TEST_NOW } from '@/test/fixtures';

function startStreams() {
  const clock = createFakeClock(TEST_NOW);
  const streams = [];
  const streamChanges = (_token, signal, listener) =>
    new Promise((end, fail) => {
      signal.addEventListener('abort', fail);
      streams.push({ ...listener, signal, end, openedAtMs: clock.getMonotonicMs() });
    });
  const requestSync = jest.fn();
  const stop = startLiveUpdates({ api: { streamChanges }, clock }, 'token', requestSync);
  return { clock, streams, requestSync, stop };
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(1));
afterEach(() => jest.restoreAllMocks());

test('opening and each change request a sync, and later heartbeats do not', () => {
  const { streams, requestSync } = startStreams();

  streams[0].onHeartbeat();
  streams[0].onHeartbeat();
  streams[0].onChange();

  expect(requestSync).toHaveBeenCalledTimes(2);
});

test('a stream that the server ends requests a sync', async () => {
  const { clock, streams, requestSync } = startStreams();
  streams[0].onHeartbeat();
  requestSync.mockClear();

  streams[0].end();
  await clock.advance(0);

  expect(requestSync).toHaveBeenCalledTimes(1);
});

test('a silent stream is replaced after two missed heartbeats', async () => {
  const { clock, streams } = startStreams();
  await clock.advance(30_000);
  streams[0].onHeartbeat();

  await clock.advance(76_000);

  expect(streams.map(({ openedAtMs }) => openedAtMs)).toEqual([0, 106_000]);
  expect(streams[0].signal.aborted).toBe(true);
});

test('only a lasting stream resets the reconnection delay', async () => {
  const { clock, streams } = startStreams();

  for (const [heartbeatCount, delayMs] of [
    [1, 1000],
    [1, 2000],
    [1, 4000],
    [2, 1000],
  ]) {
    for (let count = 0; count < heartbeatCount; count += 1) streams.at(-1).onHeartbeat();
    streams.at(-1).end();
    await clock.advance(delayMs);
  }

  expect(streams.map(({ openedAtMs }) => openedAtMs)).toEqual([0, 1000, 3000, 7000, 8000]);
});

test('stopping closes the stream and does not reconnect', async () => {
  const { clock, streams, stop } = startStreams();

  stop();
  await clock.advance(600_000);

  expect(streams).toMatchObject([{ signal: { aborted: true } }]);
});
