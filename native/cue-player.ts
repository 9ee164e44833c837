import { type AudioPlayer, type AudioSource, createAudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSerialQueue } from '@/db/serial-queue';
import type { CuePlayer } from '@/lib/player/cue-player';
import type { Locale } from '@/lib/records';

import { PHRASE_CLIPS, SILENCE_CLIP, TONE_CLIPS } from './audio-clips';
import { abandonAudioFocus, disposePlayer, setCueAudioMode } from './audio-session';

/** Null when the device has no voice of the right language. */
async function findSpeechOptions(locale: Locale): Promise<Speech.SpeechOptions | null> {
  const voices = await Speech.getAvailableVoicesAsync();
  if (locale === 'en') {
    // The system's default is used, since the list includes novelty voices on iOS.
    return voices.some(({ language }) => /^en\b/.test(language)) ? { language: 'en' } : null;
  }
  // Android ignores the region in `language`, and its network voices send the text to a server.
  const voice = voices.find(
    ({ identifier, language }) => language === locale && !identifier.endsWith('-network'),
  );
  return voice ? { language: locale, voice: voice.identifier } : null;
}

/**
 * Each clip gets a new player, so none inherits a position, or the volume that an interruption
 * halves on iOS.
 */
export function createCuePlayer(): CuePlayer {
  const subscriptionsByPlayer = new Map<AudioPlayer, { remove(): void }>();
  /** A cue that was still waiting for the system when `stop` was called must not start. */
  let stopCount = 0;
  let hasSpoken = false;
  let isAudioModeSet = false;
  const audioSessionQueue = createSerialQueue();

  /** On Android, setting the mode also turns the speakerphone on, which must not happen in a call. */
  async function setAudioModeOnce(): Promise<void> {
    if (isAudioModeSet) return;
    await setCueAudioMode();
    isAudioModeSet = true;
  }

  function discardPlayer(player: AudioPlayer): void {
    const subscription = subscriptionsByPlayer.get(player);
    if (!subscription) return;
    subscriptionsByPlayer.delete(player);
    subscription.remove();
    disposePlayer(player);
  }

  async function playClip(source: AudioSource): Promise<void> {
    const initialStopCount = stopCount;
    await audioSessionQueue(setAudioModeOnce);
    if (stopCount !== initialStopCount) return;

    // On iOS, the silent loop owns the audio session, and deactivates it when it stops.
    const player = createAudioPlayer(source, { keepAudioSessionActive: true });
    let hasStarted = false;
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      // Android would resume an interrupted clip after a call, long after its time.
      const isInterrupted = hasStarted && !status.playing && !status.isBuffering;
      hasStarted ||= status.playing;
      if (status.didJustFinish || status.error || isInterrupted) discardPlayer(player);
    });
    subscriptionsByPlayer.set(player, subscription);
    try {
      player.play();
    } catch (error) {
      discardPlayer(player);
      throw error;
    }
  }

  return {
    playTone: (tone) => playClip(TONE_CLIPS[tone]),
    playPhrase: (phrase, locale) => playClip(PHRASE_CLIPS[locale][phrase]),
    async speak(text, locale) {
      const initialStopCount = stopCount;
      const options = await findSpeechOptions(locale);
      if (!options || stopCount !== initialStopCount) return;
      // Speech requests no audio focus. A silent clip keeps the music ducked under it.
      await playClip(SILENCE_CLIP);
      if (stopCount !== initialStopCount) return;
      hasSpoken = true;
      Speech.speak(text, { ...options, useApplicationAudioSession: true });
    },
    playHaptic: () => impactAsync(ImpactFeedbackStyle.Medium),
    async stop() {
      stopCount += 1;
      [...subscriptionsByPlayer.keys()].forEach(discardPlayer);
      await Promise.all([
        Platform.OS === 'android' && isAudioModeSet && audioSessionQueue(abandonAudioFocus),
        // On Android, any call starts the speech engine.
        hasSpoken && Speech.stop(),
      ]);
    },
  };
}
