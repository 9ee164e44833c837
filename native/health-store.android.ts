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

const WRITE_EXERCISE = { accessType: 'write', recordType: 'ExerciseSession' } as const;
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
    subscribeToPrivacyRequests: () => () => undefined,
  };
}
