import { screen } from '@testing-library/react-native';

import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createTestServices } from '@/test/test-services';

async function renderAppWithUnexpectedError() {
  jest.spyOn(console, 'error').mockImplementation();
  const services = await createTestServices({ seed: createSeed() });
  const subscribe = jest.spyOn(services.notifier, 'subscribeToResponses').mockImplementation(() => {
    throw new Error('expected failure');
  });
  return { app: await renderApp(services), subscribe };
}

test('an unexpected error shows the recovery screen', async () => {
  await renderAppWithUnexpectedError();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('Try again on the recovery screen returns to Today', async () => {
  const { app, subscribe } = await renderAppWithUnexpectedError();
  subscribe.mockRestore();

  await app.press('Try again');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});
