import type { Locale } from '@/lib/records';

export type Tone = 'start' | 'transition' | 'finish';

export type Phrase =
  'countdown' | 'getReady' | 'toFloor' | 'toChair' | 'switchSides' | 'rest' | 'finish';

/** Plays cues as media audio, over the user's music. Cues can overlap. */
export type CuePlayer = {
  playTone(tone: Tone): Promise<void>;
  playPhrase(phrase: Phrase, locale: Locale): Promise<void>;
  /** Does nothing when the device has no voice for `locale`. */
  speak(text: string, locale: Locale): Promise<void>;
  playHaptic(): Promise<void>;
  /** Stops and releases everything that is playing. */
  stop(): Promise<void>;
};
