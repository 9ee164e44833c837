import type { NetworkMonitor } from '@/lib/sync/network-monitor';

export type FakeNetworkMonitor = NetworkMonitor;

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  return {};
}
