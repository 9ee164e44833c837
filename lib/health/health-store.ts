import type { Unsubscribe } from '@/lib/device';

/** `denied` includes "not asked yet", which Health Connect does not report separately. */
export type HealthAccess = 'granted' | 'denied' | 'unavailable' | 'installRequired';

export type HealthWorkout = {
  id: string;
  /** A write replaces the record with the same `id` and a lower `version`. */
  version: number;
  start: Date;
  end: Date;
};

/** Write-only access to the workouts of HealthKit or Health Connect. */
export type HealthStore = {
  provider: 'appleHealth' | 'healthConnect';
  getAccess(): Promise<HealthAccess>;
  /** Shows the system's prompt if the system still allows it, and returns the resulting access. */
  requestPermission(): Promise<HealthAccess>;
  saveWorkout(workout: HealthWorkout): Promise<void>;
  /** Opens the store's own app, or its download page while access is `installRequired`. */
  openSettings(): Promise<void>;
  /** Calls `listener` when the store opens this app to show its privacy policy. */
  subscribeToPrivacyRequests(listener: () => void): Unsubscribe;
};
