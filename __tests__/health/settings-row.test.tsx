import { act, screen } from '@testing-library/react-native';

import type { FakeHealthStore } from '@/dev/fake-health-store';
import { readHealthSettings } from '@/lib/health/settings';
import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createTestServices } from '@/test/test-services';

const SWITCH_NAME = /^Save to health app/;

function getSwitch() {
  return screen.getByRole('switch', { name: SWITCH_NAME });
}

async function turnExportOn(
  storeState: Partial<FakeHealthStore['state']> = {},
  provider: FakeHealthStore['provider'] = 'appleHealth',
) {
  const services = await createTestServices({ seed: createSeed() });
  Object.assign(services.healthStore.state, storeState);
  services.healthStore.provider = provider;
  const app = await renderApp(services);
  await app.press('Settings', 'tab');
  await app.press(SWITCH_NAME, 'switch');
  return {
    ...app,
    storeState: services.healthStore.state,
    readSettings: () => services.database.read(readHealthSettings),
  };
}

test('granting permission turns the switch on', async () => {
  const app = await turnExportOn();

  expect(getSwitch()).toBeChecked();
  expect(await app.readSettings()).toEqual({ enabled: true, permission: 'granted' });
});

test('a second press turns the switch off', async () => {
  const app = await turnExportOn();

  await app.press(SWITCH_NAME, 'switch');

  expect(getSwitch()).not.toBeChecked();
});

test('denial leaves the switch off, stores denied and explains', async () => {
  const app = await turnExportOn({ promptAnswer: 'denied' });

  expect(screen.getByText('Health access is off')).toBeOnTheScreen();
  await app.press('Not now');

  expect(getSwitch()).not.toBeChecked();
  expect(await app.readSettings()).toEqual({ enabled: false, permission: 'denied' });
});

test.each([
  ['appleHealth', 'Open Health'],
  ['healthConnect', 'Open Health Connect'],
] as const)('granting access in %s turns the switch on at return', async (provider, label) => {
  const app = await turnExportOn({ promptAnswer: 'denied' }, provider);
  await app.press(label);

  app.storeState.access = 'granted';
  await app.setForeground(true);

  expect(app.storeState.openSettingsCount).toBe(1);
  expect(screen.queryByText('Health access is off')).toBeNull();
  expect(getSwitch()).toBeChecked();
});

test('returning after installing Health Connect asks for permission', async () => {
  const app = await turnExportOn({ access: 'installRequired' }, 'healthConnect');
  await app.press('Get Health Connect');

  app.storeState.access = 'denied';
  await app.setForeground(true);

  expect(getSwitch()).toBeChecked();
});

test('a device without a health store says so, and stores nothing', async () => {
  const app = await turnExportOn({ access: 'unavailable' });

  expect(screen.getByText('No health app on this device')).toBeOnTheScreen();
  await app.press('Close');

  expect(await app.readSettings()).toEqual({ enabled: false, permission: 'unknown' });
});

test('permission revoked later turns the switch off, with the reason', async () => {
  const app = await turnExportOn();

  app.storeState.access = 'denied';
  await app.setForeground(true);

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText('Needs your permission on this device')).toBeOnTheScreen();
});

test('the store can open the privacy policy while the app is running', async () => {
  const app = await renderApp({ seed: createSeed() });

  act(() => app.services.healthStore.requestPrivacyPolicy());

  expect(await screen.findByRole('heading', { name: 'Privacy policy' })).toBeOnTheScreen();
});

test('a launch by the store opens the privacy policy while signed out', async () => {
  const services = await createTestServices();
  services.healthStore.subscribeToPrivacyRequests = (listener) => {
    listener();
    return () => undefined;
  };

  await renderApp(services);

  expect(await screen.findByRole('heading', { name: 'Privacy policy' })).toBeOnTheScreen();
});
