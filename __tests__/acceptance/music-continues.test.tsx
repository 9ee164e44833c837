import { screen } from '@testing-library/react-native';

import { createCuePlayer } from '@/native/cue-player';
import { audioState, resetAudioState } from '@/test/fake-expo-audio';
import { skipSessionTime } from '@/test/player-app';
import { renderApp } from '@/test/render-app';
import { createPlayerSeed } from '@/test/session-builders';
import { createTestServices } from '@/test/test-services';

jest.mock('expo-audio', () => jest.requireActual('@/test/fake-expo-audio'));
jest.mock('expo-haptics', () => ({ impactAsync: async () => undefined, ImpactFeedbackStyle: {} }));
jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [] }));
// Jest gives every asset the same value.
jest.mock('@/assets/audio/en/countdown.wav', () => 'en/countdown.wav');

const DUCKING_MODE = {
  interruptionMode: 'duckOthers',
  playsInSilentMode: true,
  shouldPlayInBackground: true,
};

async function startSessionWithNativeCues() {
  resetAudioState();
  const services = await createTestServices({ seed: createPlayerSeed() });
  const app = await renderApp({ ...services, cuePlayer: createCuePlayer() as never });
  await app.pressNow('Start session');
  await screen.findByRole('timer');
  return app;
}

const listActivePlayers = () => audioState.players.filter(({ isReleased }) => !isReleased);

describe('check 5: music continues', () => {
  test('the countdown is spoken', async () => {
    const app = await startSessionWithNativeCues();
    await app.advance(5000);
    expect(audioState.players.at(-1)).toMatchObject({ source: 'en/countdown.wav', playing: true });
  });

  test('every cue ducks other audio, also in silent mode, and none stops it', async () => {
    const app = await startSessionWithNativeCues();
    await app.press('Pause');
    await app.press('Resume');
    await app.advance(50_000);
    const modes = [...audioState.modes, ...audioState.players.flatMap((p) => p.modesAtPlay)];
    expect(audioState.players.length).toBeGreaterThan(5);
    expect(modes).toEqual(modes.map(() => DUCKING_MODE));
  });

  test('no player keeps the music ducked after a pause or the finish', async () => {
    const app = await startSessionWithNativeCues();
    await app.press('Pause');
    expect(listActivePlayers()).toEqual([]);
    await app.press('Resume');
    await skipSessionTime(app, 410_000);
    await app.advance(15_000);
    expect(listActivePlayers()).toEqual([]);
  });
});
