import { requireNativeModule } from 'expo';
import * as KeepAwake from 'expo-keep-awake';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { createBackgroundExecution } from '@/native/background-execution';
import { excludeDatabaseFromBackup } from '@/native/backup-exclusion';
import { createClock } from '@/native/clock';
import { createWakeLock } from '@/native/wake-lock';
import { audioState, resetAudioState } from '@/test/fake-expo-audio';

jest.mock('expo', () => {
  const module = { getElapsedRealtimeMs: () => 1234.5, excludeDirectoryFromBackup: jest.fn() };
  return { requireNativeModule: () => module };
});
jest.mock('expo-audio', () => jest.requireActual('@/test/fake-expo-audio'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/Documents/SQLite' }));
jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));

const NOTICE = { title: 'Title', body: 'Body' };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-28T09:41:00Z') });
  jest.clearAllMocks();
  resetAudioState();
});
afterEach(() => jest.useRealTimers());

describe('clock', () => {
  test('monotonic time comes from the local module, and the date from the system', () => {
    expect(createClock().getMonotonicMs()).toBe(1234.5);
    expect(createClock().getNow().toISOString()).toBe('2027-01-28T09:41:00.000Z');
  });

  test('a timer fires unless it is cancelled', () => {
    const callback = jest.fn();
    createClock().setTimeout(callback, 100);
    createClock().setTimeout(callback, 100)();
    jest.advanceTimersByTime(100);
    expect(callback).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['ios', [['/Documents/SQLite']]],
  ['android', []],
] as const)('backup exclusion on %s makes the calls %j', (system, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', system);
  excludeDatabaseFromBackup();
  const { excludeDirectoryFromBackup } = requireNativeModule('BrandoDevice');
  expect(excludeDirectoryFromBackup.mock.calls).toEqual(expectedCalls);
});

test('the wake lock releases the tag that it acquired', async () => {
  await createWakeLock().acquire();
  await createWakeLock().release();
  expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalledWith('session-player');
  expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalledWith('session-player');
});

describe('background execution on Android', () => {
  const start = jest.mocked(BackgroundService.start);
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('runs a media playback service until it is stopped', async () => {
    start.mockImplementation(async (task) => void task());
    const execution = createBackgroundExecution();
    expect(await execution.start(NOTICE)).toEqual({ canBeSuspended: false });
    expect(start).toHaveBeenCalledWith(expect.any(Function), {
      taskName: 'session',
      taskTitle: 'Title',
      taskDesc: 'Body',
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      color: '#2563EB',
      foregroundServiceType: ['mediaPlayback'],
    });
    expect(BackgroundService.stop).not.toHaveBeenCalled();
    await execution.stop();
    expect(BackgroundService.stop).toHaveBeenCalledTimes(1);
  });

  test('rejects when the system refuses the service', async () => {
    start.mockRejectedValue(new Error('Not allowed'));
    await expect(createBackgroundExecution().start(NOTICE)).rejects.toThrow('Not allowed');
  });

  test('rejects when the task never runs', async () => {
    start.mockResolvedValue();
    const result = createBackgroundExecution().start(NOTICE);
    jest.advanceTimersByTime(5000);
    await expect(result).rejects.toThrow('did not start within 5000 ms');
  });
});

describe('background execution on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('loops silence in the ducking mode until it is stopped', async () => {
    const execution = createBackgroundExecution();
    expect(await execution.start(NOTICE)).toEqual({ canBeSuspended: true });
    expect(audioState.players).toMatchObject([
      { loop: true, playing: true, modesAtPlay: [{ interruptionMode: 'duckOthers' }] },
    ]);
    await execution.stop();
    await execution.stop();
    expect(audioState.players).toMatchObject([{ playing: false, isReleased: true }]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('restarts the loop after headphones are removed', async () => {
    await createBackgroundExecution().start(NOTICE);
    audioState.players[0].emitStatus({ playing: false });
    expect(audioState.players[0].playing).toBe(true);
  });

  test('restarts the loop when a call ends, without a return to the foreground', async () => {
    await createBackgroundExecution().start(NOTICE);
    audioState.isActivationFailing = true;
    audioState.players[0].emitStatus({ playing: false });
    audioState.isActivationFailing = false;
    jest.advanceTimersByTime(1000);
    expect(audioState.players[0].playing).toBe(true);
  });
});
