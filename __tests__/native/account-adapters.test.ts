import * as NetInfo from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { fetch as expoFetch } from 'expo/fetch';

import { createNativeApiClient } from '@/native/api-client';
import { createLinkSource } from '@/native/link-source';
import { createNetworkMonitor } from '@/native/network-monitor';
import { createTokenStore } from '@/native/token-store';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('the token is readable under a locked screen and stays on the device', async () => {
  const store = createTokenStore();
  const options = { keychainAccessible: 'after-first-unlock-this-device-only' };

  await store.writeToken('token');
  await store.readToken();
  await store.deleteToken();

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', options);
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('sessionToken', options);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('sessionToken', options);
});

test('NetInfo’s requests to a third party are turned off before it starts', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test('the network monitor reports each loss, return and change of network once', () => {
  const monitor = createNetworkMonitor();
  const reports = [];
  monitor.subscribe((isOnline) => reports.push([isOnline, monitor.isOnline()]));

  for (const [type, isConnected] of [
    ['wifi', null],
    ['wifi', true],
    ['none', false],
    ['none', false],
    ['wifi', true],
    ['cellular', true],
  ]) {
    NetInfo.addEventListener.mock.calls[0][0]({ type, isConnected });
  }

  expect(reports).toEqual([
    [false, false],
    [true, true],
    [true, true],
  ]);
});

test('the link source passes on the initial URL and later ones', async () => {
  const remove = jest.fn();
  Linking.getInitialURL.mockResolvedValue('brando://sign-in?token=a');
  Linking.addEventListener.mockReturnValue({ remove });
  const source = createLinkSource();
  const listener = jest.fn();

  const unsubscribe = source.subscribe(listener);
  Linking.addEventListener.mock.calls[0][1]({ url: 'brando://sign-in?token=b' });
  unsubscribe();

  expect(await source.getInitialUrl()).toBe('brando://sign-in?token=a');
  expect(listener).toHaveBeenCalledWith('brando://sign-in?token=b');
  expect(remove).toHaveBeenCalledTimes(1);
});

test('the change stream uses Expo’s streaming fetch', async () => {
  expoFetch.mockResolvedValue({ status: 503, body: null });

  const stream = createNativeApiClient('https://api.example.com').streamChanges(
    'token',
    new AbortController().signal,
    {},
  );

  await expect(stream).rejects.toThrow('status 503');
  expect(expoFetch).toHaveBeenCalledWith('https://api.example.com/sync/live', expect.any(Object));
});
