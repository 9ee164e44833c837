import { screen } from '@testing-library/react-native';

import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createInterruptedSeed } from '@/test/session-builders';
import { createOfferSeed } from '@/test/today-seeds';
import { PHONE_WINDOW, setWindow } from '@/test/window';

/** `fireEvent.press` skips the responder system, so this asks it whether a touch is captured. */
async function isTouchCaptured(name: string) {
  const button = await screen.findByRole('button', { name });
  let view = button.parent;
  while (view && !view.props.onStartShouldSetResponderCapture?.()) view = view.parent;
  return view !== null;
}

beforeAll(() => setWindow(PHONE_WINDOW));

it('accepts a tap as soon as Today opens', async () => {
  await renderApp({ seed: createSeed() });
  expect(await isTouchCaptured('Start session')).toBe(false);
});

it.each([
  ['Pause plan', '2-min routine', createSeed()],
  ['Try 11 minutes', 'Undo and change to 10 minutes', createOfferSeed()],
  ['Don’t save it', 'Start session', createInterruptedSeed(20)],
])('after %s, ignores a tap on %s for 500 ms', async (firstName, secondName, seed) => {
  const app = await renderApp({ seed });
  await app.pressNow(firstName);
  await app.advance(499);
  expect(await isTouchCaptured(secondName)).toBe(true);
  await app.advance(1);
  expect(await isTouchCaptured(secondName)).toBe(false);
});
