import { skipBlock } from '@/lib/player/controls';
import {
  advanceSession,
  convertSessionToWorkout,
  getCurrentStep,
  getRemainingSec,
  isFinished,
} from '@/lib/player/session';
import { getStep } from '@/lib/player/timeline';
import { createStructure, createTestSession } from '@/test/session-builders';

// The default session: 3 rounds of 3 exercises of 8 + 32 s, and 2 rests of 30 s.
const DURATION_SEC = 420;

test.each([
  [0, 'getReady', 8],
  [7.5, 'getReady', 1],
  [8, 'work', 32],
  [40, 'getReady', 8],
  [120, 'rest', 30],
  [419, 'work', 1],
])('after %d s the phase is %s with %d s left', (elapsedSec, kind, remainingSec) => {
  const session = createTestSession(elapsedSec);
  expect([getCurrentStep(session).kind, getRemainingSec(session)]).toEqual([kind, remainingSec]);
});

test('one long advance equals many short ones', () => {
  let session = createTestSession();
  for (let count = 0; count < 1000; count++) session = advanceSession(session, 333);
  expect(session).toEqual(createTestSession(333));
});

test('time beyond the end of the timeline is not counted', () => {
  const session = createTestSession(DURATION_SEC + 3600);
  expect(isFinished(session)).toBe(true);
  expect(convertSessionToWorkout(session)).toMatchObject({
    startedAt: '2027-01-28T09:41:00.000Z',
    endedAt: '2027-01-28T09:48:00.000Z',
    activeSec: DURATION_SEC,
    rounds: 3,
    completedFully: true,
  });
});

test('a workout ended early lists only the exercises and rounds that were begun', () => {
  expect(convertSessionToWorkout(createTestSession(83))).toMatchObject({
    exerciseIds: ['seated-march', 'seated-knee-extensions'],
    rounds: 1,
    completedFully: false,
  });
});

test('the countdown of a 31.2 s step starts at 31', () => {
  const items = [{ exerciseId: 'seated-march', workSec: 31.2 }];
  expect(getRemainingSec(createTestSession(8, { ...createStructure(), items }))).toBe(31);
});

test('a session with one exercise skipped in every round is completed fully', () => {
  let session = createTestSession();
  for (let round = 1; round <= 3; round++) session = advanceSession(skipBlock(session), 110_000);
  expect(convertSessionToWorkout(session)).toMatchObject({ activeSec: 300, completedFully: true });
});

test('a session skipped to its end after a minute is not completed fully', () => {
  let session = createTestSession(70);
  while (!isFinished(session)) session = skipBlock(session);
  expect(convertSessionToWorkout(session)).toMatchObject({ activeSec: 70, completedFully: false });
});

test('a step index outside the timeline is an error', () => {
  expect(() => getStep([], 2)).toThrow('stepIndex 2 is outside 0 steps');
});
