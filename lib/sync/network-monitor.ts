export type NetworkMonitor = Record<never, never>;
