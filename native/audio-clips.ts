import type { AudioSource } from 'expo-audio';

import englishCountdown from '@/assets/audio/en/countdown.wav';
import englishFinish from '@/assets/audio/en/finish.wav';
import englishGetReady from '@/assets/audio/en/get-ready.wav';
import englishRest from '@/assets/audio/en/rest.wav';
import englishSwitchSides from '@/assets/audio/en/switch-sides.wav';
import englishToChair from '@/assets/audio/en/to-chair.wav';
import englishToFloor from '@/assets/audio/en/to-floor.wav';
import finishTone from '@/assets/audio/finish_tone.wav';
import portugueseCountdown from '@/assets/audio/pt-PT/countdown.wav';
import portugueseFinish from '@/assets/audio/pt-PT/finish.wav';
import portugueseGetReady from '@/assets/audio/pt-PT/get-ready.wav';
import portugueseRest from '@/assets/audio/pt-PT/rest.wav';
import portugueseSwitchSides from '@/assets/audio/pt-PT/switch-sides.wav';
import portugueseToChair from '@/assets/audio/pt-PT/to-chair.wav';
import portugueseToFloor from '@/assets/audio/pt-PT/to-floor.wav';
import silence from '@/assets/audio/silence.wav';
import startTone from '@/assets/audio/start_tone.wav';
import transitionTone from '@/assets/audio/transition_tone.wav';
import type { Phrase, Tone } from '@/lib/player/cue-player';
import type { Locale } from '@/lib/records';

export const SILENCE_CLIP: AudioSource = silence;

export const TONE_CLIPS: Record<Tone, AudioSource> = {
  start: startTone,
  transition: transitionTone,
  finish: finishTone,
};

export const PHRASE_CLIPS: Record<Locale, Record<Phrase, AudioSource>> = {
  en: {
    countdown: englishCountdown,
    getReady: englishGetReady,
    toFloor: englishToFloor,
    toChair: englishToChair,
    switchSides: englishSwitchSides,
    rest: englishRest,
    finish: englishFinish,
  },
  'pt-PT': {
    countdown: portugueseCountdown,
    getReady: portugueseGetReady,
    toFloor: portugueseToFloor,
    toChair: portugueseToChair,
    switchSides: portugueseSwitchSides,
    rest: portugueseRest,
    finish: portugueseFinish,
  },
};
