import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import type { HealthAccess, HealthStore } from '@/lib/health/health-store';

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const HEALTH_APP_URL = 'x-apple-health://';

async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const status = authorizationStatusFor(WORKOUT_TYPE);
  return status === AuthorizationStatus.sharingAuthorized ? 'granted' : 'denied';
}

export function createHealthStore(): HealthStore {
  return {
    provider: 'appleHealth',
    getAccess,
    async requestPermission() {
      // The request's result says that the prompt completed, whatever the user answered.
      if (isHealthDataAvailable()) await requestAuthorization({ toShare: [WORKOUT_TYPE] });
      return getAccess();
    },
    async saveWorkout({ id, version, start, end }) {
      // The library passes these keys unchanged. Their raw values keep the `HKMetadataKey` prefix:
      // its generated `HKSyncIdentifier` does not deduplicate (kingstinct/react-native-healthkit#38).
      const metadata = { HKMetadataKeySyncIdentifier: id, HKMetadataKeySyncVersion: version };
      await saveWorkoutSample(WorkoutActivityType.flexibility, [], start, end, undefined, metadata);
    },
    async openSettings() {
      await openURL(HEALTH_APP_URL);
    },
    // HealthKit links to the privacy policy of the App Store listing, never into the app.
    subscribeToPrivacyRequests: () => () => undefined,
  };
}
