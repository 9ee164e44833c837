import { screen } from '@testing-library/react-native';

import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createInterruptedSeed } from '@/test/session-builders';
import { changePlan } from '@/test/today-seeds';
import { PHONE_WINDOW, setWindow } from '@/test/window';

const DONE_ELSEWHERE = createSeed({ doneCount: 1 });
const PAUSED = changePlan(createSeed(), { pauseIntervals: [{ startDate: '2027-01-27' }] });

beforeAll(() => setWindow(PHONE_WINDOW));

it.each([
  ['another device has done the session', DONE_ELSEWHERE],
  ['the plan is paused', PAUSED],
])('explains instead of offering to resume when %s', async (_name, seed) => {
  await renderApp({ seed: { ...createInterruptedSeed(240), ...seed } });
  expect(await screen.findByText('This session can’t be resumed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resume session' })).toBeNull();
});

it('saves the minutes of an outdated session', async () => {
  const app = await renderApp({ seed: { ...createInterruptedSeed(240), ...DONE_ELSEWHERE } });
  await app.press('Save 4 minutes');
  await app.restart();
  expect(await screen.findByText('Done for today')).toBeOnTheScreen();
});

it('continues to the next session when less than a minute was done', async () => {
  const app = await renderApp({ seed: { ...createInterruptedSeed(20), ...DONE_ELSEWHERE } });
  await app.press('Continue');
  expect(await screen.findByText('Session 2 of 28')).toBeOnTheScreen();
});
