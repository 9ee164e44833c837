import { screen } from '@testing-library/react-native';

import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createCheckInSeed } from '@/test/today-seeds';
import { setWindow } from '@/test/window';

it.each([
  ['landscape', 1180, 820],
  ['portrait', 820, 1180],
])('a tablet in %s lists the exercises on the screen', async (_name, width, height) => {
  setWindow({ width, height });
  await renderApp({ seed: createSeed() });
  expect(await screen.findByRole('button', { name: /Shoulder rolls/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'See the 5 exercises' })).toBeNull();
});

it('two columns keep the week beside the check-in', async () => {
  setWindow({ width: 1180, height: 820 });
  await renderApp({ seed: createCheckInSeed() });
  expect(await screen.findByRole('button', { name: 'Better' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Thursday 28 January, today/)).toBeOnTheScreen();
});

it.each([
  ['a small phone', { width: 320, height: 568 }],
  ['a small phone with large text', { width: 320, height: 568, fontScale: 2 }],
  ['a phone in landscape', { width: 932, height: 430 }],
])('%s keeps every action', async (_name, window) => {
  setWindow(window);
  await renderApp({ seed: createCheckInSeed() });
  expect(await screen.findByRole('switch', { name: /^Low-energy day/ })).toBeOnTheScreen();
  for (const name of [
    'Worse',
    'See the 5 exercises',
    'Sore today?',
    '2-min routine',
    'Pause plan',
    'Start session',
  ]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});
