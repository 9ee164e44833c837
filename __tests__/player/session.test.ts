import {
  advanceSession,
  convertSessionToWorkout,
  getCurrentStep,
  getRemainingSec,
  isFinished,
  restoreSession,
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

test('a session restored on the same day keeps its start', () => {
  const checkpoint = createTestSession(240);
  expect(restoreSession(checkpoint, new Date('2027-01-28T20:00:00Z'))).toEqual(checkpoint);
});

test('a session restored on a later day counts for that day', () => {
  expect(restoreSession(createTestSession(240), new Date('2027-01-30T10:00:00Z'))).toMatchObject({
    localDate: '2027-01-30',
    startedAt: '2027-01-30T09:56:00.000Z',
  });
});

test('a step index outside the timeline is an error', () => {
  expect(() => getStep([], 2)).toThrow('stepIndex 2 is outside 0 steps');
});
