import type { CuePlayer } from '@/lib/player/cue-player';

export type FakeCuePlayer = CuePlayer & {
  state: {
    /** `tone:start`, `phrase:countdown:en`, `speech:Toe lifts` or `haptic`, in order. */
    playedCues: string[];
    /** True from a cue until the next `stop`. */
    isActive: boolean;
    /** Makes every cue fail. */
    error?: Error;
  };
};

export function createFakeCuePlayer(): FakeCuePlayer {
  const state: FakeCuePlayer['state'] = { playedCues: [], isActive: false };

  async function recordCue(...nameParts: string[]): Promise<void> {
    if (state.error) throw state.error;
    state.playedCues.push(nameParts.join(':'));
    state.isActive = true;
  }

  return {
    state,
    playTone: (tone) => recordCue('tone', tone),
    playPhrase: (phrase, locale) => recordCue('phrase', phrase, locale),
    speak: (text) => recordCue('speech', text),
    playHaptic: () => recordCue('haptic'),
    async stop() {
      state.isActive = false;
    },
  };
}
