import { openURL } from 'expo-linking';
import {
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthAccess, HealthStore } from '@/lib/health/health-store';
import { BrandoDevice } from '@/modules/brando-device';

const WRITE_EXERCISE = { accessType: 'write', recordType: 'ExerciseSession' } as const;
/** Health Connect sends the first up to Android 13, and the second from Android 14. */
const PRIVACY_INTENT_ACTIONS = [
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
];
const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

async function getAccess(): Promise<HealthAccess> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unavailable';
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'installRequired';
  await initialize();
  const isGranted = (await getGrantedPermissions()).some(
    ({ accessType, recordType }) =>
      accessType === WRITE_EXERCISE.accessType && recordType === WRITE_EXERCISE.recordType,
  );
  return isGranted ? 'granted' : 'denied';
}

export function createHealthStore(): HealthStore {
  return {
    provider: 'healthConnect',
    getAccess,
    async requestPermission() {
      if ((await getAccess()) === 'denied') await requestPermission([WRITE_EXERCISE]);
      return getAccess();
    },
    async saveWorkout({ id, version, start, end }) {
      await initialize();
      await insertRecords([
        {
          recordType: 'ExerciseSession',
          exerciseType: ExerciseType.STRETCHING,
          startTime: start.toISOString(),
          endTime: end.toISOString(),
          metadata: {
            clientRecordId: id,
            clientRecordVersion: version,
            recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
          },
        },
      ]);
    },
    async openSettings() {
      if ((await getAccess()) === 'installRequired') await openURL(PLAY_STORE_URL);
      else openHealthConnectSettings();
    },
    subscribeToPrivacyRequests(listener) {
      function handleIntent(action: string | null): void {
        if (action !== null && PRIVACY_INTENT_ACTIONS.includes(action)) listener();
      }
      const subscription = BrandoDevice.addListener('onNewIntent', ({ action }) =>
        handleIntent(action),
      );
      handleIntent(BrandoDevice.getIntentAction());
      return () => subscription.remove();
    },
  };
}
