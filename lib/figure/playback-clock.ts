'worklet';

/** Display frames advance `elapsedMs`; `driftMs` is how far it still lags the session clock. */
export type PlaybackClock = { elapsedMs: number; driftMs: number };

/** A larger difference is a seek or a return from the background, and is applied at once. */
const MAX_DRIFT_MS = 400;
/** Drift is absorbed by changing the playback rate by at most this fraction. */
const MAX_RATE_CHANGE = 0.15;

export function alignClock(clock: PlaybackClock, sessionElapsedMs: number): PlaybackClock {
  const driftMs = sessionElapsedMs - clock.elapsedMs;
  return Math.abs(driftMs) > MAX_DRIFT_MS
    ? { elapsedMs: sessionElapsedMs, driftMs: 0 }
    : { elapsedMs: clock.elapsedMs, driftMs };
}

export function advanceClock(clock: PlaybackClock, frameMs: number): PlaybackClock {
  const limitMs = frameMs * MAX_RATE_CHANGE;
  const correctionMs = Math.max(-limitMs, Math.min(limitMs, clock.driftMs));
  return {
    elapsedMs: clock.elapsedMs + frameMs + correctionMs,
    driftMs: clock.driftMs - correctionMs,
  };
}
