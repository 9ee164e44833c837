import type { HealthStore } from '@/lib/health/health-store';

export function createHealthStore(): HealthStore {
  return {};
}
