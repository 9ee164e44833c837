import { type AudioPlayer, setAudioModeAsync } from 'expo-audio';

/** Must precede all playback. An omitted field is reset, so the whole mode is always passed. */
export function setCueAudioMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
    shouldPlayInBackground: true,
  });
}

/** Only `pause` gives the audio focus back, which ends the ducking of the user's music. */
export function disposePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}
