import { isSeatedSession } from '@/lib/plan/duration';
import {
  addRest,
  goToPreviousExercise,
  skipBlock,
  switchToLowEnergy,
  toggleEasierVersion,
} from '@/lib/player/controls';
import { getPlayerView } from '@/lib/player/player-view';
import { advanceSession, getCurrentStep, isFinished } from '@/lib/player/session';
import { createQuestionnaire } from '@/test/fixtures';
import { createStructure, createTestSession } from '@/test/session-builders';

const FLOOR_STRUCTURE = createStructure(['seated-march', 'bridge', 'lying-heel-slides']);
/** Work on the first floor exercise, after 40 s on the chair and a transfer of 28 s. */
const FLOOR_WORK_SEC = 70;

describe('skip', () => {
  test.each([2, 20])('at %d s goes to the next exercise', (elapsedSec) => {
    const step = getCurrentStep(skipBlock(createTestSession(elapsedSec)));
    expect(step).toMatchObject({ kind: 'getReady', round: 1, set: 2 });
  });

  test("goes from a round's last exercise to the rest", () => {
    expect(getCurrentStep(skipBlock(createTestSession(100))).kind).toBe('rest');
  });

  test('adds no active time', () => {
    expect(skipBlock(createTestSession(20)).activeMs).toBe(20_000);
  });

  test('finishes the session from its last exercise', () => {
    expect(isFinished(skipBlock(createTestSession(385)))).toBe(true);
  });

  test('keeps the time to get down when the first floor exercise is skipped', () => {
    const step = getCurrentStep(skipBlock(createTestSession(41, FLOOR_STRUCTURE)));
    expect(step).toMatchObject({ set: 3, transfer: 'toFloor', durationSec: 28 });
  });
});

describe('previous', () => {
  test.each([
    ['the second exercise', 60, { round: 1, set: 1 }],
    ['the first exercise', 20, { round: 1, set: 1 }],
    ['a rest', 130, { round: 1, set: 3 }],
    ['the start of round 2', 152, { round: 1, set: 3 }],
  ])('from %s', (_, elapsedSec, expected) => {
    const session = goToPreviousExercise(createTestSession(elapsedSec));
    expect(getCurrentStep(session)).toMatchObject({ kind: 'getReady', ...expected });
    expect(session.stepElapsedMs).toBe(0);
  });

  test('gives time to get up from the floor, and to get down again', () => {
    const session = goToPreviousExercise(createTestSession(FLOOR_WORK_SEC, FLOOR_STRUCTURE));
    expect(getPlayerView(session).phase).toBe('toChair');
    expect(getPlayerView(advanceSession(session, 60_000)).phase).toBe('toFloor');
  });
});

describe('extra rest', () => {
  test('adds 15 s to the current rest only', () => {
    const { steps } = addRest(createTestSession(130));
    const rests = steps.filter(({ kind }) => kind === 'rest');
    expect(rests.map(({ durationSec }) => durationSec)).toEqual([45, 30]);
  });

  test('leaves work unchanged', () => {
    const session = createTestSession(20);
    expect(addRest(session)).toEqual(session);
  });
});

describe('easier version', () => {
  test('stays the same exercise, and applies in later rounds', () => {
    const session = advanceSession(toggleEasierVersion(createTestSession(100)), 150_000);
    expect(getPlayerView(session)).toMatchObject({
      exerciseId: 'standing-heel-raises',
      isEasier: true,
      step: { round: 2 },
    });
  });

  test('does not apply to other exercises', () => {
    const session = skipBlock(toggleEasierVersion(createTestSession(20)));
    expect(getPlayerView(session).isEasier).toBe(false);
  });

  test('switches back', () => {
    const session = toggleEasierVersion(toggleEasierVersion(createTestSession(20)));
    expect(getPlayerView(session).isEasier).toBe(false);
  });

  test('does nothing during a rest', () => {
    expect(toggleEasierVersion(createTestSession(130)).easierExerciseIds).toEqual([]);
  });
});

describe('switch to low energy', () => {
  test('restarts the current set, seated and slower, with one round fewer', () => {
    const session = switchToLowEnergy(createTestSession(100));
    expect(session).toMatchObject({
      lowEnergy: true,
      activeMs: 100_000,
      content: { rounds: 2, restSec: 45, tempoMultiplier: 1.3 },
    });
    expect(isSeatedSession(session.content)).toBe(true);
    expect(getCurrentStep(session)).toMatchObject({ kind: 'getReady', round: 1, set: 3 });
  });

  test('keeps the last round once it has been reached', () => {
    const step = getCurrentStep(switchToLowEnergy(createTestSession(350)));
    expect(step).toMatchObject({ round: 3, set: 2 });
  });

  test('lengthens the current rest', () => {
    const step = getCurrentStep(switchToLowEnergy(createTestSession(280)));
    expect(step).toEqual({ kind: 'rest', round: 2, durationSec: 45 });
  });

  test('gives time to get up from the floor', () => {
    const session = switchToLowEnergy(createTestSession(FLOOR_WORK_SEC, FLOOR_STRUCTURE));
    expect(getCurrentStep(session)).toMatchObject({ transfer: 'toChair', durationSec: 28 });
  });

  test('gives time to get up when the user has only just got down', () => {
    const session = switchToLowEnergy(createTestSession(FLOOR_WORK_SEC - 5, FLOOR_STRUCTURE));
    expect(getCurrentStep(session)).toMatchObject({ transfer: 'toChair', durationSec: 28 });
  });

  test('substitutes nothing that the answers exclude', () => {
    const questionnaire = createQuestionnaire({ excludedExerciseIds: ['seated-heel-toe-rocks'] });
    const { content } = switchToLowEnergy({ ...createTestSession(), questionnaire });
    expect(content.items.map((item) => item.exerciseId)).not.toContain('seated-heel-toe-rocks');
  });

  test('applies once', () => {
    const session = switchToLowEnergy(createTestSession(100));
    expect(switchToLowEnergy(session)).toBe(session);
  });
});
