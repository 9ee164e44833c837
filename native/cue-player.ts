import type { CuePlayer } from '@/lib/player/cue-player';

export function createCuePlayer(): CuePlayer {
  return {};
}
