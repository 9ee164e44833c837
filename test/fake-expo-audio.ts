import type { AudioMode, AudioPlayerOptions, AudioStatus } from 'expo-audio';

import { createEmitter } from '@/lib/emitter';

type FakeAudioPlayer = {
  source: unknown;
  options?: AudioPlayerOptions;
  /** The audio mode at the time of each `play`. */
  modesAtPlay: (Partial<AudioMode> | undefined)[];
  playing: boolean;
  readonly paused: boolean;
  isReleased: boolean;
  loop: boolean;
  emitStatus(status: Partial<AudioStatus>): void;
  addListener(name: string, listener: (status: Partial<AudioStatus>) => void): { remove(): void };
  play(): void;
  pause(): void;
  remove(): void;
  release(): void;
};

/** Replaces expo-audio through `jest.mock`. */
export const audioState = {
  modes: [] as Partial<AudioMode>[],
  players: [] as FakeAudioPlayer[],
  /** As on iOS during a call, `play` throws. */
  isActivationFailing: false,
  /** As on Android, `play` does nothing while audio is inactive, and otherwise takes the focus. */
  isAudioActive: true,
  hasAudioFocus: false,
};

export function resetAudioState(): void {
  Object.assign(audioState, {
    modes: [],
    players: [],
    isActivationFailing: false,
    isAudioActive: true,
    hasAudioFocus: false,
  });
}

export async function setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> {
  audioState.modes.push(mode);
}

export async function setIsAudioActiveAsync(isActive: boolean): Promise<void> {
  audioState.isAudioActive = isActive;
  audioState.hasAudioFocus &&= isActive;
}

export function createAudioPlayer(source: unknown, options?: AudioPlayerOptions): FakeAudioPlayer {
  const statuses = createEmitter<Partial<AudioStatus>>();
  const player: FakeAudioPlayer = {
    source,
    options,
    modesAtPlay: [],
    playing: false,
    get paused() {
      return !player.playing;
    },
    isReleased: false,
    loop: false,
    emitStatus(status) {
      player.playing = status.playing ?? false;
      statuses.emit(status);
    },
    addListener: (_, listener) => ({ remove: statuses.subscribe(listener) }),
    play() {
      if (audioState.isActivationFailing) throw new Error('Session activation failed');
      if (!audioState.isAudioActive) return;
      audioState.hasAudioFocus = true;
      player.modesAtPlay.push(audioState.modes.at(-1));
      player.playing = true;
    },
    pause() {
      if (player.isReleased) throw new Error('The shared object has been released');
      player.playing = false;
    },
    remove: () => undefined,
    release() {
      player.isReleased = true;
    },
  };
  audioState.players.push(player);
  return player;
}
