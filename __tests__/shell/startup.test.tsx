import { screen } from '@testing-library/react-native';

import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createTestServices } from '@/test/test-services';

test('a signed-in user with a plan starts on Today', async () => {
  await renderApp({ seed: createSeed() });

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('the stored language and theme apply before the splash screen hides', async () => {
  const { services } = await renderApp({
    seed: createSeed({ profile: { locale: 'pt-PT', theme: 'dark' } }),
  });

  expect(screen.getByRole('tab', { name: 'Hoje' })).toBeOnTheScreen();
  expect(services.systemUi.state).toMatchObject({
    colorScheme: 'dark',
    backgroundColor: '#0B1220',
  });
});

test('a failed migration shows an error screen', async () => {
  const services = await createTestServices();
  services.driver.failingStatements = /CREATE TABLE `workouts`/;

  await renderApp(services);

  expect(screen.getByText('Brando could not start')).toBeOnTheScreen();
});

test('Try again starts the app after a failed migration', async () => {
  const services = await createTestServices();
  services.driver.failingStatements = /CREATE TABLE `workouts`/;
  const app = await renderApp(services);
  services.driver.failingStatements = null;

  await app.press('Try again');

  expect(screen.queryByText('Brando could not start')).not.toBeOnTheScreen();
});

test('the other tabs mount after launch, hidden behind Today', async () => {
  const app = await renderApp({ seed: createSeed() });
  const findSettingsRow = (includeHiddenElements) =>
    screen.queryByText('Edit questionnaire', { includeHiddenElements });
  expect(findSettingsRow(true)).toBeNull();

  for (let second = 0; second < 3; second += 1) await app.advance(1000);

  expect(findSettingsRow(true)).not.toBeNull();
  expect(findSettingsRow(false)).toBeNull();
});
