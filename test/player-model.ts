/**
 * An independent model of a session without floor work or side switches. It keeps one position in
 * milliseconds and moves in ticks, where the player keeps steps and reads a clock.
 */
export type PlayerModel = {
  positionMs: number;
  activeMs: number;
  isPaused: boolean;
  /** The transition tones that a running process has played. */
  toneCount: number;
  /** The countdowns that a running process has started. */
  countdownCount: number;
  checkpoint: { positionMs: number; activeMs: number };
};

const TICK_MS = 100;

/** The phases of the default test session: 3 rounds of 3 × (8 s + 32 s), with rests of 30 s. */
const EXERCISE_STARTS_MS = [0, 150, 300].flatMap((roundSec) =>
  [0, 40, 80].map((offsetSec) => (roundSec + offsetSec) * 1000),
);
const END_MS = 420_000;
const BLOCK_STARTS_MS = [...EXERCISE_STARTS_MS, 120_000, 270_000, END_MS];
const PHASE_STARTS_MS = [...BLOCK_STARTS_MS, ...EXERCISE_STARTS_MS.map((ms) => ms + 8000)];

const findNext = (timesMs: number[], afterMs: number): number =>
  Math.min(END_MS, ...timesMs.filter((ms) => ms > afterMs));
const findPrevious = (timesMs: number[], beforeMs: number): number =>
  Math.max(0, ...timesMs.filter((ms) => ms < beforeMs));

export function createPlayerModel(): PlayerModel {
  const start = { positionMs: 0, activeMs: 0 };
  return { ...start, isPaused: false, toneCount: 1, countdownCount: 0, checkpoint: start };
}

export function isModelFinished({ positionMs }: PlayerModel): boolean {
  return positionMs === END_MS;
}

export function getModelRemainingMs({ positionMs }: PlayerModel): number {
  return findNext(PHASE_STARTS_MS, positionMs) - positionMs;
}

export function saveModelCheckpoint(model: PlayerModel): void {
  model.checkpoint = { positionMs: model.positionMs, activeMs: model.activeMs };
}

/** `durationMs` is a multiple of 100. A suspended process plays and stores nothing. */
export function advanceModel(model: PlayerModel, durationMs: number, isSuspended = false): void {
  for (let ms = 0; ms < durationMs && !model.isPaused && !isModelFinished(model); ms += TICK_MS) {
    model.positionMs += TICK_MS;
    model.activeMs += TICK_MS;
    if (isSuspended) continue;
    if (getModelRemainingMs(model) === 3000) model.countdownCount += 1;
    if (!PHASE_STARTS_MS.includes(model.positionMs)) continue;
    model.toneCount += 1;
    saveModelCheckpoint(model);
  }
}

export function jumpModel(model: PlayerModel, direction: 'skip' | 'previous'): void {
  const blockStartMs = findPrevious(BLOCK_STARTS_MS, model.positionMs + 1);
  const targetMs =
    direction === 'skip'
      ? findNext(BLOCK_STARTS_MS, model.positionMs)
      : findPrevious(EXERCISE_STARTS_MS, blockStartMs);
  if (targetMs !== model.positionMs) model.toneCount += 1;
  model.positionMs = targetMs;
  saveModelCheckpoint(model);
}
