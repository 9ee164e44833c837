import type { Unsubscribe } from '@/lib/device';

export type NetworkMonitor = {
  /** False when the system reports no network. Either value can be wrong about the server. */
  isOnline(): boolean;
  /** Calls `listener` when the device loses, regains or changes its network. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};
