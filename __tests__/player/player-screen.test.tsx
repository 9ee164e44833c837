import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Dimensions } from 'react-native';

import { clearDevice } from '@/lib/account/device-session';
import { getBreathPhase } from '@/lib/figure/breathing';
import { readCheckpoint } from '@/lib/player/checkpoint';
import { getCountdownSec, openPlayer, skipSessionTime } from '@/test/player-app';
import { listNewWorkouts } from '@/test/player-device';
import { renderApp } from '@/test/render-app';
import { createPlayerSeed, createStructure } from '@/test/session-builders';

const initialWindow = Dimensions.get('window');
const setWindow = (window: object) => act(() => Dimensions.set({ window }));

afterEach(() => setWindow(initialWindow));

describe('phases', () => {
  test('get ready shows the exercise, its setup, the round and what is next', async () => {
    await openPlayer();
    expect(screen.getByRole('heading', { name: 'Seated march' })).toBeOnTheScreen();
    for (const text of [
      'Get ready',
      /both feet/,
      'Round 1 of 3',
      'Set 1 of 3',
      /Knee straighteners/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(getCountdownSec()).toBe(8);
  });

  test('the breathing cue follows the movement', async () => {
    const app = await openPlayer(createPlayerSeed(createStructure(['belly-breathing'])));
    await app.advance(8000);
    expect(screen.getByText(/^Breathe /)).toHaveTextContent('Breathe in');
    const inhaleMs = getBreathPhase('belly-breathing', false, 0, 1).remainingMs;
    await app.advance(Math.ceil(inhaleMs / 1000) * 1000);
    expect(screen.getByText(/^Breathe /)).toHaveTextContent('Breathe out');
  });

  test('a side switch is shown and spoken', async () => {
    const app = await openPlayer(createPlayerSeed(createStructure(['seated-hamstring-stretch'])));
    await app.advance(24_000);
    expect(screen.getByText('Switch sides')).toBeOnTheScreen();
    expect(app.services.cuePlayer.state.playedCues.at(-1)).toBe('phrase:switchSides:en');
  });

  test('a floor transfer ends with the setup, and the rest stays on the mat', async () => {
    const app = await openPlayer(createPlayerSeed(createStructure(['bridge'])));
    expect(screen.getByText('To the mat')).toBeOnTheScreen();
    await skipSessionTime(app, 20_000);
    expect(screen.getByText('Get ready')).toBeOnTheScreen();
    await skipSessionTime(app, 40_000);
    expect(screen.getByText('Rest on the mat')).toBeOnTheScreen();
  });

  test('a screen reader hears phase changes, not seconds', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    const app = await openPlayer();
    announce.mockClear();
    for (let second = 0; second < 41; second++) await app.advance(1000);
    expect(announce.mock.calls).toEqual([
      ['Begin. Seated march'],
      ['Get ready. Knee straighteners'],
    ]);
  });

  test('in Portuguese, the texts and the countdown are European Portuguese', async () => {
    const app = await openPlayer(createPlayerSeed(undefined, { profile: { locale: 'pt-PT' } }));
    await app.advance(5000);
    expect(screen.getByText('Ronda 1 de 3')).toBeOnTheScreen();
    expect(app.services.cuePlayer.state.playedCues.at(-1)).toBe('phrase:countdown:pt-PT');
  });
});

describe('controls', () => {
  test('Skip and Previous move between exercises', async () => {
    const app = await openPlayer();
    await app.press('Skip');
    expect(screen.getByText('Set 2 of 3')).toBeOnTheScreen();
    await app.press('Previous');
    expect(screen.getByText('Set 1 of 3')).toBeOnTheScreen();
  });

  test('a repeated tap within 500 ms is ignored', async () => {
    const app = await openPlayer();
    await app.pressNow('Skip');
    await app.advance(499);
    await app.pressNow('Skip');
    expect(screen.getByText('Set 2 of 3')).toBeOnTheScreen();
  });

  test('a repeated tap on Resume does not press the control under it', async () => {
    const app = await openPlayer();
    await app.press('Pause');
    await app.pressAtSamePoint('Resume');
    await app.pressAtSamePoint('Skip');
    expect(screen.getByText('Set 1 of 3')).toBeOnTheScreen();
  });

  test('a repeated tap that closes the warning signs does not also resume', async () => {
    const app = await openPlayer();
    await app.press('Pause');
    await app.press('Warning signs');
    await app.pressNow('Back');
    fireEvent(screen.getByText('Paused'), 'requestClose');
    expect(screen.getByText('Paused')).toBeOnTheScreen();
    await app.advance(500);
    fireEvent(screen.getByText('Paused'), 'requestClose');
    expect(screen.queryByText('Paused')).toBeNull();
  });

  test('Easier version explains itself, and can be undone', async () => {
    const app = await openPlayer(createPlayerSeed(createStructure(['seated-knee-extensions'])));
    await app.press('Easier version');
    expect(screen.getByText(/only halfway/)).toBeOnTheScreen();
    await app.press('Usual version');
    expect(screen.queryByText(/only halfway/)).toBeNull();
  });

  test('a rest can be lengthened', async () => {
    const app = await openPlayer();
    await skipSessionTime(app, 120_000);
    await app.pressNow('Add 15 s');
    expect(getCountdownSec()).toBe(45);
  });

  test('the sound switches apply at once', async () => {
    const app = await openPlayer();
    await app.press('Sound and vibration');
    await app.press(/^Voice/, 'switch');
    await app.press(/^Tones/, 'switch');
    await app.press('Done');
    app.services.cuePlayer.state.playedCues.length = 0;
    await app.advance(10_000);
    expect(app.services.cuePlayer.state.playedCues).toEqual(['haptic']);
  });

  test.each([
    ['a small phone', { width: 320, height: 568, fontScale: 1 }],
    ['a phone', { width: 390, height: 844, fontScale: 1 }],
    ['a phone in landscape', { width: 844, height: 390, fontScale: 1 }],
    ['a tablet', { width: 820, height: 1180, fontScale: 1 }],
    ['a tablet in landscape', { width: 1180, height: 820, fontScale: 1 }],
    ['a phone with 200% text', { width: 390, height: 844, fontScale: 2 }],
  ])('the session continues with every control on %s', async (_, window) => {
    const app = await openPlayer();
    await skipSessionTime(app, 390_000);
    await setWindow({ ...initialWindow, ...window });
    expect(getCountdownSec()).toBe(30);
    expect(screen.getByText('Last exercise')).toBeOnTheScreen();
    for (const name of ['End session', 'Easier version', 'Previous', 'Pause', 'Skip']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });
});

describe('pause sheet', () => {
  test.each(['Pause', 'End session'])('%s stops the timer until Resume', async (name) => {
    const app = await openPlayer();
    await app.press(name);
    await app.advance(60_000);
    await app.pressNow('Resume');
    expect(getCountdownSec()).toBe(8);
  });

  test("Android's Back opens it", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openPlayer();
    act(() => void addListener.mock.lastCall?.[1]({} as never));
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('shows the warning signs', async () => {
    const app = await openPlayer();
    await app.press('Pause');
    await app.press('Warning signs');
    expect(screen.getByText(/Chest pain or pressure/)).toBeOnTheScreen();
    await app.press('Back');
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('switches to low energy and resumes', async () => {
    const app = await openPlayer();
    await app.press('Pause');
    await app.press('Switch to low energy');
    expect(screen.getByText('Round 1 of 2')).toBeOnTheScreen();
    await app.press('Pause');
    expect(screen.queryByText('Switch to low energy')).toBeNull();
  });

  test('says that under a minute is not saved, and returns to Today', async () => {
    const app = await openPlayer();
    await app.press('End session');
    expect(screen.getByText(/under a minute is not saved/)).toBeOnTheScreen();
    await app.press('End without saving');
    expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
    expect(await listNewWorkouts(app.services)).toEqual([]);
  });
});

test('the warning signs come before the first session only', async () => {
  const app = await renderApp({ seed: createPlayerSeed(undefined, { doneCount: 0 }) });
  await app.press('Start session');
  expect(await screen.findByText(/Chest pain or pressure/)).toBeOnTheScreen();
  expect(app.services.cuePlayer.state.playedCues).toEqual([]);
  await app.press('I understand, start');
  await app.press('End session');
  await app.press('End without saving');
  await app.press('Start session');
  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

test('the warning signs can be read from About', async () => {
  const app = await renderApp({ seed: createPlayerSeed() });
  await app.press(/Settings/, 'tab');
  await app.press(/About/);
  await app.press(/Warning signs/);
  expect(await screen.findByText(/Chest pain or pressure/)).toBeOnTheScreen();
});

test('the screen stays awake until the player is left', async () => {
  const app = await openPlayer();
  await app.setForeground(false);
  await app.setForeground(true);
  await app.press('Skip');
  expect(app.services.wakeLock.state.isHeld).toBe(true);
  await app.press('End session');
  await app.press('End without saving');
  expect(app.services.wakeLock.state.isHeld).toBe(false);
});

test('signing out under a session leaves no cue, service, notification or data', async () => {
  const app = await openPlayer();
  const { backgroundExecution, cuePlayer, database, notifier } = app.services;
  await skipSessionTime(app, 90_000);
  await act(() => clearDevice(app.services));
  await app.advance(0);
  cuePlayer.state.playedCues.length = 0;
  await app.advance(600_000);

  expect(cuePlayer.state).toMatchObject({ playedCues: [], isActive: false });
  expect(backgroundExecution.state.isRunning).toBe(false);
  expect(notifier.listPending('transition')).toEqual([]);
  expect(await database.read(readCheckpoint)).toBeNull();
  expect(await listNewWorkouts(app.services)).toEqual([]);
});
