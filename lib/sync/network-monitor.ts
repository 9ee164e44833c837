import type { Unsubscribe } from '@/lib/device';

export type NetworkMonitor = {
  /** False only when the system reports no network. True does not imply a reachable server. */
  isOnline(): boolean;
  /** Calls `listener` when the device loses, regains or changes its network. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};
