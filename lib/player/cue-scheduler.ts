import type { Locale } from '@/lib/records';
import { getTranslator } from '@/lib/i18n';
import type { Services } from '@/lib/services';

import { type Cue, listCues } from './cues';
import { getPositionMs, type Session } from './session';
import type { SoundSettings } from './sound-settings';

const MAX_CUE_DELAY_MS = 1000;

export type CueOptions = SoundSettings & { locale: Locale };

/** An audio or haptic failure is logged, and never reaches the timer. */
export type CueScheduler = {
  /** Plays the cue that opens the current step of `session`. */
  playOpeningCue(session: Session): void;
  /** Plays the cues in the `elapsedMs` after `session`. Returns whether any played. */
  playDueCues(session: Session, elapsedMs: number): boolean;
  getNextCueDelayMs(session: Session): number;
  stop(): void;
};

export function createCueScheduler(
  { cuePlayer, logger }: Pick<Services, 'cuePlayer' | 'logger'>,
  getOptions: () => CueOptions,
): CueScheduler {
  function logFailure(playback: Promise<void>): void {
    playback.catch((error: unknown) => logger.logError('Cue playback failed', error));
  }

  function playCue({ tone, phrase, exerciseId }: Cue): void {
    const { voice, tones, haptics, locale } = getOptions();
    if (tone && tones) logFailure(cuePlayer.playTone(tone));
    if (tone && haptics) logFailure(cuePlayer.playHaptic());
    if (phrase && voice) logFailure(cuePlayer.playPhrase(phrase, locale));
    if (exerciseId && voice) {
      const name = getTranslator(locale, 'exercises')(`${exerciseId}.name`);
      logFailure(cuePlayer.speak(name, locale));
    }
  }

  return {
    playOpeningCue(session) {
      const positionMs = getPositionMs(session);
      listCues(session.steps)
        .filter(({ atMs }) => atMs === positionMs)
        .forEach(playCue);
    },
    playDueCues(session, elapsedMs) {
      const fromMs = getPositionMs(session);
      const toMs = fromMs + elapsedMs;
      const dueCues = listCues(session.steps).filter(({ atMs }) => atMs > fromMs && atMs <= toMs);
      // One overdue cue means that the process was suspended, so notifications sounded the rest.
      if (dueCues.some(({ atMs }) => toMs - atMs > MAX_CUE_DELAY_MS)) return false;
      dueCues.forEach(playCue);
      return dueCues.length > 0;
    },
    getNextCueDelayMs(session) {
      const positionMs = getPositionMs(session);
      const nextCue = listCues(session.steps).find(({ atMs }) => atMs > positionMs);
      return nextCue ? nextCue.atMs - positionMs : Infinity;
    },
    stop: () => logFailure(cuePlayer.stop()),
  };
}
