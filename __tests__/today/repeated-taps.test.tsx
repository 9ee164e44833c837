import { screen } from '@testing-library/react-native';

import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createInterruptedSeed } from '@/test/session-builders';
import { createOfferSeed } from '@/test/today-seeds';
import { PHONE_WINDOW, setWindow } from '@/test/window';

beforeAll(() => setWindow(PHONE_WINDOW));

it.each([
  ['Pause plan', '2-min routine', createSeed()],
  ['Try 11 minutes', 'Undo and change to 10 minutes', createOfferSeed()],
  ['Don’t save it', 'Start session', createInterruptedSeed(20)],
])('after %s, ignores a repeated tap that lands on %s', async (firstName, secondName, seed) => {
  const app = await renderApp({ seed });
  await app.pressAtSamePoint(firstName);
  await app.advance(499);
  await app.pressAtSamePoint(secondName);
  expect(screen.getByRole('button', { name: secondName })).toBeOnTheScreen();
});

it('accepts a tap at the same point after 500 ms', async () => {
  const app = await renderApp({ seed: createSeed() });
  await app.pressAtSamePoint('Pause plan');
  await app.advance(500);
  await app.pressAtSamePoint('2-min routine');
  expect(screen.queryByRole('heading', { name: 'Today' })).toBeNull();
});
