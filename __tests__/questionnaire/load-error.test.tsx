import { screen } from '@testing-library/react-native';

import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createTestServices } from '@/test/test-services';

async function openWithReadError(rowName: string) {
  const services = await createTestServices({ seed: createSeed() });
  services.driver.failingStatements = /from "workouts"/;
  const app = await renderApp(services);
  await app.press('Settings', 'tab');
  await app.press(rowName);
  return app;
}

test.each(['See your plan', 'Edit questionnaire'])(
  '"%s" has a Back button when the plan cannot be read',
  async (rowName) => {
    const app = await openWithReadError(rowName);
    expect(screen.getByText('This could not be opened')).toBeOnTheScreen();

    await app.press('Back');
    expect(screen.getByRole('button', { name: rowName })).toBeOnTheScreen();
  },
);

test('"Try again" opens the answers once the plan can be read', async () => {
  const app = await openWithReadError('Edit questionnaire');
  app.services.driver.failingStatements = null;

  await app.press('Try again');
  expect(screen.getByText('Your answers')).toBeOnTheScreen();
});
