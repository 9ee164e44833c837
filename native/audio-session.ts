import { type AudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

/** Must precede all playback. An omitted field is reset, so the whole mode is always passed. */
export function setCueAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
    shouldPlayInBackground: true,
  });
}

/**
 * Android only. expo-audio requests the focus in `play`, and abandons it when playback ends, so a clip
 * that never began would leave the user's music ducked.
 */
export async function abandonAudioFocus(): Promise<void> {
  await setIsAudioActiveAsync(false);
  await setIsAudioActiveAsync(true);
}

/** `remove` and `release` alone do not end the ducking of the user's music. */
export function disposePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}
