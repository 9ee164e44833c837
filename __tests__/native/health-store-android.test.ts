import { openURL } from 'expo-linking';
import * as HealthConnect from 'react-native-health-connect';

import { BrandoDevice } from '@/modules/brando-device';
import { createHealthStore } from '@/native/health-store.android';

jest.mock('expo', () => ({
  requireNativeModule: () => ({ addListener: jest.fn(), getIntentAction: jest.fn() }),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  openHealthConnectSettings: jest.fn(),
  requestPermission: jest.fn(),
}));

const library = jest.mocked(HealthConnect);
const device = jest.mocked(BrandoDevice);
const { SDK_AVAILABLE, SDK_UNAVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED } =
  HealthConnect.SdkAvailabilityStatus;
const WRITE_EXERCISE = { accessType: 'write', recordType: 'ExerciseSession' } as const;
const removeListener = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  library.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  library.getGrantedPermissions.mockResolvedValue([]);
  device.addListener.mockReturnValue({ remove: removeListener });
  device.getIntentAction.mockReturnValue('android.intent.action.MAIN');
});

test.each([
  [SDK_UNAVAILABLE, 'unavailable'],
  [SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED, 'installRequired'],
])('SDK status %i is %s, without initializing or prompting', async (status, expected) => {
  library.getSdkStatus.mockResolvedValue(status);

  expect(await createHealthStore().requestPermission()).toBe(expected);
  expect(library.initialize).not.toHaveBeenCalled();
  expect(library.requestPermission).not.toHaveBeenCalled();
});

test.each([
  [[], 'denied'],
  [[{ ...WRITE_EXERCISE, accessType: 'read' as const }], 'denied'],
  [[WRITE_EXERCISE], 'granted'],
])('granted permissions %j are %s', async (permissions, expected) => {
  library.getGrantedPermissions.mockResolvedValue(permissions);

  expect(await createHealthStore().getAccess()).toBe(expected);
});

test('requestPermission asks only to write exercise sessions, and returns the new access', async () => {
  library.getGrantedPermissions.mockResolvedValueOnce([]).mockResolvedValue([WRITE_EXERCISE]);

  expect(await createHealthStore().requestPermission()).toBe('granted');
  expect(library.requestPermission.mock.calls).toEqual([[[WRITE_EXERCISE]]]);
});

test('saveWorkout inserts a stretching session with a client record id and version', async () => {
  const start = new Date('2027-01-28T10:15:00Z');
  const end = new Date('2027-01-28T10:26:30Z');

  await createHealthStore().saveWorkout({ id: 'workout-1', version: 2, start, end });

  expect(library.insertRecords).toHaveBeenCalledWith([
    {
      recordType: 'ExerciseSession',
      exerciseType: 71,
      startTime: '2027-01-28T10:15:00.000Z',
      endTime: '2027-01-28T10:26:30.000Z',
      metadata: { clientRecordId: 'workout-1', clientRecordVersion: 2, recordingMethod: 1 },
    },
  ]);
});

test('openSettings opens Health Connect', async () => {
  await createHealthStore().openSettings();

  expect(library.openHealthConnectSettings).toHaveBeenCalled();
});

test('openSettings opens the store listing while Health Connect is missing', async () => {
  library.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED);

  await createHealthStore().openSettings();

  expect(openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
  );
});

test.each([
  ['androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE', 1],
  ['android.intent.action.VIEW_PERMISSION_USAGE', 1],
  ['android.intent.action.MAIN', 0],
  [null, 0],
])('a launch by intent %s makes %i privacy requests', (action, expectedCount) => {
  device.getIntentAction.mockReturnValue(action);
  const listener = jest.fn();

  createHealthStore().subscribeToPrivacyRequests(listener);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('a rationale intent to the running app makes a privacy request', () => {
  const listener = jest.fn();
  createHealthStore().subscribeToPrivacyRequests(listener);

  device.addListener.mock.lastCall?.[1]({ action: 'android.intent.action.VIEW_PERMISSION_USAGE' });

  expect(device.addListener.mock.lastCall?.[0]).toBe('onNewIntent');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes the intent listener', () => {
  createHealthStore().subscribeToPrivacyRequests(jest.fn())();

  expect(removeListener).toHaveBeenCalled();
});
