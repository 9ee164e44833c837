import type { CuePlayer } from '@/lib/player/cue-player';

export type FakeCuePlayer = CuePlayer;

export function createFakeCuePlayer(): FakeCuePlayer {
  return {};
}
