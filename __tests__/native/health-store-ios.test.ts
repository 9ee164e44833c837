import * as HealthKit from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import { createHealthStore } from '@/native/health-store.ios';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  authorizationStatusFor: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const library = jest.mocked(HealthKit);
const { notDetermined, sharingAuthorized, sharingDenied } = HealthKit.AuthorizationStatus;

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailable.mockReturnValue(true);
});

test.each([
  [notDetermined, 'denied'],
  [sharingDenied, 'denied'],
  [sharingAuthorized, 'granted'],
])('authorization status %i is %s', async (status, expected) => {
  library.authorizationStatusFor.mockReturnValue(status);

  expect(await createHealthStore().getAccess()).toBe(expected);
  expect(library.authorizationStatusFor).toHaveBeenCalledWith('HKWorkoutTypeIdentifier');
});

test('requestPermission asks to write workouts and to read nothing', async () => {
  await createHealthStore().requestPermission();

  expect(library.requestAuthorization.mock.calls).toEqual([
    [{ toShare: ['HKWorkoutTypeIdentifier'] }],
  ]);
});

test('a successful request that the user refused is denied', async () => {
  library.requestAuthorization.mockResolvedValue(true);
  library.authorizationStatusFor.mockReturnValue(sharingDenied);

  expect(await createHealthStore().requestPermission()).toBe('denied');
});

test('a device without HealthKit is unavailable, and shows no prompt', async () => {
  library.isHealthDataAvailable.mockReturnValue(false);

  expect(await createHealthStore().requestPermission()).toBe('unavailable');
  expect(library.requestAuthorization).not.toHaveBeenCalled();
});

test('saveWorkout writes a flexibility workout with the raw sync keys', async () => {
  const start = new Date('2027-01-28T10:15:00Z');
  const end = new Date('2027-01-28T10:26:30Z');

  await createHealthStore().saveWorkout({ id: 'workout-1', version: 2, start, end });

  expect(library.saveWorkoutSample.mock.calls).toEqual([
    [
      62,
      [],
      start,
      end,
      undefined,
      { HKMetadataKeySyncIdentifier: 'workout-1', HKMetadataKeySyncVersion: 2 },
    ],
  ]);
});

test('openSettings opens the Health app', async () => {
  await createHealthStore().openSettings();

  expect(openURL).toHaveBeenCalledWith('x-apple-health://');
});

test('the privacy policy is never requested', () => {
  const listener = jest.fn();

  createHealthStore().subscribeToPrivacyRequests(listener)();

  expect(listener).not.toHaveBeenCalled();
});
