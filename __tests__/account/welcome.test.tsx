import { screen } from '@testing-library/react-native';

import { renderSignIn } from '@/test/account-screens';
import { renderApp } from '@/test/render-app';
import { PHONE_WINDOW, setWindow } from '@/test/window';

beforeEach(() => setWindow(PHONE_WINDOW));

test('Get started asks for the disclaimer tick', async () => {
  const app = await renderApp();

  await app.press('Get started');

  expect(screen.getByRole('alert')).toHaveTextContent('Tick “I understand” to continue.');
  expect(screen.queryByLabelText('E-mail')).not.toBeOnTheScreen();
});

test('a small phone can pass Welcome', async () => {
  setWindow({ width: 320, height: 568 });

  await renderSignIn();

  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
});

test('the language chosen on Welcome persists across a restart', async () => {
  const app = await renderApp();

  await app.press('Language: English');
  await app.press('Português (Portugal)', 'radio');
  await app.restart();

  expect(screen.getByRole('heading', { name: 'Mexa-se ao seu ritmo' })).toBeOnTheScreen();
});

test('an accepted disclaimer is skipped after a restart, and Back shows it ticked', async () => {
  const app = await renderSignIn();

  await app.restart();
  expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
  await app.press('Back');

  expect(screen.getByRole('checkbox', { name: 'I understand' })).toBeChecked();
});

test('Create account links to the privacy policy', async () => {
  const app = await renderSignIn();

  await app.press('How your data is kept private');

  expect(screen.getByRole('heading', { name: /^Privacy/ })).toBeOnTheScreen();
});
