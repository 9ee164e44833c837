import type { HealthStore } from '@/lib/health/health-store';

export type FakeHealthStore = HealthStore;

export function createFakeHealthStore(): FakeHealthStore {
  return {};
}
