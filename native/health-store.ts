import { Platform } from 'react-native';

import type { HealthStore } from '@/lib/health/health-store';

import { createHealthConnectStore } from './health-store-android';
import { createHealthKitStore } from './health-store-ios';

/** Each library can be imported on the other platform, where it loads no native module. */
export function createHealthStore(): HealthStore {
  return Platform.OS === 'ios' ? createHealthKitStore() : createHealthConnectStore();
}
