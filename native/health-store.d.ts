import type { HealthStore } from '@/lib/health/health-store';

/** Metro resolves this to `health-store.ios.ts` or `health-store.android.ts`. */
export function createHealthStore(): HealthStore;
