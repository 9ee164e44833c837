import { advanceClock, alignClock } from '@/lib/figure/playback-clock';

const FRAME_MS = 20;

test('a frame advances an aligned clock by its duration', () => {
  expect(advanceClock({ elapsedMs: 100, driftMs: 0 }, FRAME_MS)).toEqual({
    elapsedMs: 120,
    driftMs: 0,
  });
});

test('a small difference from the session clock causes no jump', () => {
  expect(alignClock({ elapsedMs: 1000, driftMs: 0 }, 1090).elapsedMs).toBe(1000);
});

test.each([90, -90])('a difference of %d ms is absorbed within a second', (differenceMs) => {
  let clock = alignClock({ elapsedMs: 1000, driftMs: 0 }, 1000 + differenceMs);

  for (let frame = 0; frame < 1000 / FRAME_MS; frame++) clock = advanceClock(clock, FRAME_MS);

  expect(clock).toEqual({ elapsedMs: 2000 + differenceMs, driftMs: 0 });
});

test('a return from the background sets the clock to the session time at once', () => {
  expect(alignClock({ elapsedMs: 1000, driftMs: 30 }, 25_000)).toEqual({
    elapsedMs: 25_000,
    driftMs: 0,
  });
});
