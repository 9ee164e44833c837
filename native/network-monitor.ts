import type { NetworkMonitor } from '@/lib/sync/network-monitor';

export function createNetworkMonitor(): NetworkMonitor {
  return {};
}
