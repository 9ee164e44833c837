import { createDevApiClient } from '@/dev/api-client';
import { createFakeDevice, type FakeDevice } from '@/dev/fake-device';
import { applySeed, type Seed } from '@/dev/seed';
import { createStandInServer, type StandInServer } from '@/dev/stand-in-server';
import type { Logger } from '@/lib/device';
import type { Services } from '@/lib/services';

import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeCuePlayer, type FakeCuePlayer } from './fake-cue-player';
import { TEST_NOW } from './fixtures';
import { createTestDatabase, createTestDriver, type TestDriver } from './test-database';

type FakeLogger = Logger & { errors: { message: string; error: unknown }[] };

export type TestServices = Omit<Services, keyof FakeDevice | 'clock' | 'cuePlayer' | 'logger'> &
  FakeDevice & {
    clock: FakeClock;
    cuePlayer: FakeCuePlayer;
    driver: TestDriver;
    logger: FakeLogger;
    server: StandInServer;
  };

export type TestServicesOptions = {
  now?: Date;
  /** Signs the device in and stores these records. Without it, the device is new. */
  seed?: Seed;
  /** Pass another device's server to make both use one account store. */
  server?: StandInServer;
};

function createFakeLogger(): FakeLogger {
  const errors: FakeLogger['errors'] = [];
  return { errors, logError: (message, error) => errors.push({ message, error }) };
}

export async function createTestServices(options: TestServicesOptions = {}): Promise<TestServices> {
  const clock = createFakeClock(options.now ?? TEST_NOW);
  const device = createFakeDevice();
  const driver = createTestDriver();
  const server = options.server ?? createStandInServer(clock);
  const services: TestServices = {
    ...device,
    api: createDevApiClient(server, device.networkMonitor),
    clock,
    cuePlayer: createFakeCuePlayer(),
    database: createTestDatabase(clock, driver),
    deviceLocale: {
      getLocale: () => 'en',
      getTimeZone: () => 'Europe/Lisbon',
      uses24HourClock: () => true,
    },
    driver,
    logger: createFakeLogger(),
    server,
  };
  if (options.seed) await applySeed(services, options.seed);
  return services;
}
