import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createCuePlayer } from '@/native/cue-player';
import { audioState, resetAudioState } from '@/test/fake-expo-audio';

jest.mock('expo-audio', () => jest.requireActual('@/test/fake-expo-audio'));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Medium: 'medium' },
}));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
// Jest gives every asset the same value.
jest.mock('@/assets/audio/pt-PT/countdown.wav', () => 'pt-PT/countdown.wav');

function setVoices(languagesByIdentifier: Record<string, string>) {
  const voices = Object.entries(languagesByIdentifier).map(([identifier, language]) => ({
    identifier,
    language,
  }));
  jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue(voices as never);
}

beforeEach(() => {
  jest.clearAllMocks();
  resetAudioState();
});

describe('clips', () => {
  test("a phrase plays its language's clip", async () => {
    await createCuePlayer().playPhrase('countdown', 'pt-PT');
    expect(audioState.players).toMatchObject([{ source: 'pt-PT/countdown.wav', playing: true }]);
  });

  test.each([
    ['has finished', [{ playing: true }, { didJustFinish: true }]],
    ['was interrupted', [{ playing: true }, { playing: false }]],
    ['has failed', [{ error: 'Source error' }]],
  ])('a clip that %s is released', async (_, statuses) => {
    await createCuePlayer().playTone('start');
    statuses.forEach(audioState.players[0].emitStatus);
    expect(audioState.players[0].isReleased).toBe(true);
  });

  test('a clip that is loading or buffering is kept', async () => {
    await createCuePlayer().playTone('start');
    [{ playing: false }, { playing: true }, { isBuffering: true }].forEach(
      audioState.players[0].emitStatus,
    );
    expect(audioState.players[0].isReleased).toBe(false);
  });

  test('a failed activation rejects, and releases the player', async () => {
    audioState.isActivationFailing = true;
    await expect(createCuePlayer().playTone('start')).rejects.toThrow('activation failed');
    expect(audioState.players[0].isReleased).toBe(true);
  });

  test('stop cancels a clip that has not started yet', async () => {
    const cuePlayer = createCuePlayer();
    await Promise.all([cuePlayer.playTone('start'), cuePlayer.stop()]);
    expect(audioState.players).toEqual([]);
  });
});

describe('audio session', () => {
  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('the mode is set once, so a cue during a call cannot turn the speakerphone on', async () => {
    const cuePlayer = createCuePlayer();
    await Promise.all([cuePlayer.playTone('start'), cuePlayer.playPhrase('rest', 'en')]);
    await cuePlayer.stop();
    await cuePlayer.playTone('finish');
    expect(audioState.modes).toHaveLength(1);
  });

  test('on iOS, the end of a clip leaves it active for the silent loop', async () => {
    await createCuePlayer().playTone('start');
    expect(audioState.players[0].options).toEqual({ keepAudioSessionActive: true });
  });

  test('on Android, stop abandons the focus of a clip that is still loading', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const cuePlayer = createCuePlayer();
    await cuePlayer.playTone('start');
    await cuePlayer.stop();
    expect(audioState.hasAudioFocus).toBe(false);
  });

  test('on Android, a clip requested immediately after stop plays', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const cuePlayer = createCuePlayer();
    await cuePlayer.playTone('start');
    await Promise.all([cuePlayer.stop(), cuePlayer.playTone('transition')]);
    expect(audioState).toMatchObject({
      hasAudioFocus: true,
      players: [{ playing: false }, { playing: true }],
    });
  });
});

describe('speech', () => {
  test('Portuguese uses an offline voice whose language is exactly pt-PT', async () => {
    setVoices({ 'pt-br-local': 'pt-BR', 'pt-pt-network': 'pt-PT', 'pt-pt-local': 'pt-PT' });
    await createCuePlayer().speak('Ponte', 'pt-PT');
    expect(Speech.speak).toHaveBeenCalledWith('Ponte', {
      language: 'pt-PT',
      voice: 'pt-pt-local',
      useApplicationAudioSession: true,
    });
  });

  test("English uses the system's default voice", async () => {
    setVoices({ daniel: 'en-GB' });
    await createCuePlayer().speak('Bridge', 'en');
    expect(Speech.speak).toHaveBeenCalledWith('Bridge', {
      language: 'en',
      useApplicationAudioSession: true,
    });
  });

  test.each(['en', 'pt-PT'] as const)('without a voice for %s, nothing is said', async (locale) => {
    setVoices({ luciana: 'pt-BR' });
    await createCuePlayer().speak('Name', locale);
    expect(Speech.speak).not.toHaveBeenCalled();
  });

  test('stop ends speech, and the silent clip that ducks the music under it', async () => {
    setVoices({ daniel: 'en-GB' });
    const cuePlayer = createCuePlayer();
    await cuePlayer.speak('Bridge', 'en');
    await cuePlayer.stop();
    expect(Speech.stop).toHaveBeenCalledTimes(1);
    expect(audioState.players).toMatchObject([{ isReleased: true }]);
  });

  test('stop cancels a name that is waiting for the list of voices', async () => {
    setVoices({ daniel: 'en-GB' });
    const cuePlayer = createCuePlayer();
    await Promise.all([cuePlayer.speak('Bridge', 'en'), cuePlayer.stop()]);
    expect(Speech.speak).not.toHaveBeenCalled();
  });
});

test('a haptic is one medium impact', async () => {
  await createCuePlayer().playHaptic();
  expect(Haptics.impactAsync).toHaveBeenCalledWith('medium');
});
