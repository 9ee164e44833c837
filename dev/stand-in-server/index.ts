import type { Clock } from '@/lib/device';

export type StandInServer = Record<never, never>;

export function createStandInServer(_clock: Clock): StandInServer {
  return {};
}
