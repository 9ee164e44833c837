import { sql } from 'drizzle-orm';
import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, AppState } from 'react-native';

import { getApiUrl } from '@/native/api-url';
import { createAppLifecycle } from '@/native/app-lifecycle';
import { createDeviceDatabase } from '@/native/database';
import { createDeviceLocale } from '@/native/device-locale';
import { createLogger } from '@/native/logger';
import { createSystemUi } from '@/native/system-ui';
import { createFakeClock } from '@/test/fake-clock';
import { TEST_NOW } from '@/test/fixtures';
import { createTestDriver } from '@/test/test-database';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('server address', () => {
  test('is the configured one', () => {
    Constants.expoConfig = {
      extra: { apiUrl: 'https://api.example.com' },
      hostUri: 'laptop.test:8081',
    };

    expect(getApiUrl()).toBe('https://api.example.com');
  });

  test('is the bundler’s host in a development build', () => {
    Constants.expoConfig = { hostUri: 'laptop.test:8081' };

    expect(getApiUrl()).toBe('http://laptop.test:8080');
  });
});

describe('device locale', () => {
  test.each([
    [['pt', 'en'], 'pt-PT'],
    [['fr', 'pt'], 'pt-PT'],
    [['en', 'pt'], 'en'],
    [['fr'], 'en'],
  ])('languages %j select %s', (languageCodes, expectedLocale) => {
    getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

    expect(createDeviceLocale().getLocale()).toBe(expectedLocale);
  });

  test('reports the time zone and the hour format', () => {
    getCalendars.mockReturnValue([{ timeZone: 'America/New_York', uses24hourClock: false }]);
    const locale = createDeviceLocale();

    expect([locale.getTimeZone(), locale.uses24HourClock()]).toEqual(['America/New_York', false]);
  });
});

describe('database', () => {
  function mockConnection(finalizeAsync = async () => undefined) {
    const driver = createTestDriver();
    openDatabaseAsync.mockResolvedValue({
      prepareAsync: async (text) => ({
        async executeForRawResultAsync(parameters) {
          const rows = await driver.execute(text, parameters);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: () => finalizeAsync(text),
      }),
    });
    return driver;
  }

  test('prepares its directory once, before the first query', async () => {
    mockConnection();
    const prepareDirectory = jest.fn();

    const rows = await createDeviceDatabase(createFakeClock(TEST_NOW), prepareDirectory).read(
      (reader) => reader.values('SELECT 7'),
    );

    expect(rows).toEqual([[7]]);
    expect(prepareDirectory).toHaveBeenCalledTimes(1);
  });

  test('reuses a query’s statement with new parameters, and finalizes other statements', async () => {
    const finalizeAsync = jest.fn();
    mockConnection(finalizeAsync);
    const database = createDeviceDatabase(createFakeClock(TEST_NOW), () => undefined);
    const selectValue = (value) => database.read((reader) => reader.values(sql`select ${value}`));

    expect([await selectValue('a'), await selectValue('b')]).toEqual([[['a']], [['b']]]);
    expect(finalizeAsync).toHaveBeenCalledWith('COMMIT');
    expect(finalizeAsync).not.toHaveBeenCalledWith('select ?');
  });

  test('gives concurrent queries a statement each, and keeps one', async () => {
    const finalizeAsync = jest.fn();
    mockConnection(finalizeAsync);

    await createDeviceDatabase(createFakeClock(TEST_NOW), () => undefined).read((reader) =>
      Promise.all([reader.values('select 7'), reader.values('select 7')]),
    );

    expect(finalizeAsync.mock.calls.filter(([text]) => text === 'select 7')).toHaveLength(1);
  });

  test('reports a statement’s own error when finalizing also fails', async () => {
    mockConnection(() => Promise.reject(new Error('finalize failed'))).failingStatements = /./;

    const result = createDeviceDatabase(createFakeClock(TEST_NOW), () => undefined).read(
      async () => null,
    );

    await expect(result).rejects.toThrow('disk is full');
  });
});

test('iOS’s inactive state does not count as background', () => {
  const listener = jest.fn();
  createAppLifecycle().subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('the splash screen is held from launch', () => {
  createSystemUi();

  expect(preventAutoHideAsync).toHaveBeenCalled();
});

test('the system theme removes the colour scheme override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createSystemUi().setColorScheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

test('the log omits a failed query’s parameters', () => {
  const logToConsole = jest.spyOn(console, 'error').mockImplementation();

  createLogger().logError(
    'Action failed',
    new Error('params: lupus', { cause: new Error('disk full') }),
  );

  expect(logToConsole).toHaveBeenCalledWith('Action failed: Error: disk full');
});
