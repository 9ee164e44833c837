import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { createInterruptedSeed } from '@/test/session-builders';
import {
  changeLastWorkouts,
  createCheckInSeed,
  createOfferSeed,
  createRepeatedWorseSeed,
  interruptNextSession,
} from '@/test/today-seeds';
import { PHONE_WINDOW, setWindow } from '@/test/window';

const QUESTION = 'How have you felt since your last session?';
const TODAY_IN_WEEK = /^Thursday 28 January, today/;

async function answerWorse() {
  const app = await renderApp({ seed: createCheckInSeed() });
  await app.press('Worse');
  return app;
}

beforeAll(() => setWindow(PHONE_WINDOW));

describe('check-in', () => {
  it.each(['Same', 'Dismiss'])('replaces the week strip until %s is pressed', async (name) => {
    const app = await renderApp({ seed: createCheckInSeed() });
    await screen.findByText(QUESTION);
    expect(screen.queryByLabelText(TODAY_IN_WEEK)).toBeNull();
    await app.press(name);
    await app.restart();
    expect(await screen.findByLabelText(TODAY_IN_WEEK)).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(screen.getByLabelText('12 minutes, 3 rounds')).toBeOnTheScreen();
  });

  it.each([
    ['Rest today', 'Start it today instead'],
    ['Use low energy', 'Start low-energy session'],
    ['Keep my session', 'Start session'],
  ])('after Worse, %s leads to %s', async (choice, name) => {
    const app = await answerWorse();
    await app.press(choice);
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    expect(screen.queryByText('Let’s go gently')).toBeNull();
  });

  it('explains the shorter session under a title', async () => {
    const app = await answerWorse();
    await app.press('Keep my session');
    expect(await screen.findByRole('heading', { name: 'A gentler pace' })).toBeOnTheScreen();
    expect(
      screen.getByText('You felt worse, so a full session now lasts 11 minutes.'),
    ).toBeOnTheScreen();
  });

  it('restores the length on Undo', async () => {
    const app = await answerWorse();
    await app.press('Keep my session');
    await app.press('Undo and change to 12 minutes');
    expect(await screen.findByLabelText('12 minutes, 3 rounds')).toBeOnTheScreen();
  });

  it.each(['Same', 'Worse'])('asks again when %s is changed, at the same length', async (name) => {
    const app = await renderApp({ seed: createCheckInSeed() });
    await app.press(name);
    await app.press(/Change my answer/);
    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByLabelText('12 minutes, 3 rounds')).toBeOnTheScreen();
  });

  it('names the earlier session when another has just been done', async () => {
    const seed = createSeed({ doneCount: 11, now: new Date('2027-01-29T09:00:00Z') });
    await renderApp({
      seed: changeLastWorkouts(seed, 2, () => ({ checkIns: [] })),
      now: new Date('2027-01-28T12:00:00Z'),
    });
    expect(await screen.findByText('How have you felt since Tuesday’s session?')).toBeOnTheScreen();
  });

  it('shows the answer for ten minutes', async () => {
    const app = await renderApp({ seed: createCheckInSeed() });
    await app.press('Better');
    await app.advance(9 * millisecondsInMinute);
    expect(screen.getByText('You answered “Better”')).toBeOnTheScreen();
    await app.advance(2 * millisecondsInMinute);
    expect(screen.queryByText('You answered “Better”')).toBeNull();
  });

  it('offers no session choices while the plan is paused', async () => {
    const app = await renderApp({ seed: createCheckInSeed() });
    await app.press('Pause plan');
    await screen.findByText('Plan paused');
    await app.press('Worse');
    expect(await screen.findByText('Let’s go gently')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Rest today' })).toBeNull();
  });
});

it('gives an interrupted session the card and the primary action', async () => {
  await renderApp({ seed: interruptNextSession(createCheckInSeed()) });
  expect(await screen.findByRole('button', { name: 'Resume session' })).toBeOnTheScreen();
  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Start session' })).toBeNull();
});

it('shows the interrupted session instead of the next planned one', async () => {
  await renderApp({ seed: createInterruptedSeed(240) });
  expect(await screen.findByRole('heading', { name: 'Gentle movement' })).toBeOnTheScreen();
  expect(screen.queryByText('Easy mobility')).toBeNull();
});

it('suggests a pause after two worse answers', async () => {
  const app = await renderApp({ seed: createRepeatedWorseSeed() });
  await app.press('Pause my plan');
  expect(await screen.findByText('Plan paused')).toBeOnTheScreen();
});

describe('offer of one more minute', () => {
  it('lengthens the session when accepted', async () => {
    const app = await renderApp({ seed: createOfferSeed() });
    await app.press('Try 11 minutes');
    expect(await screen.findByLabelText('11 minutes, 3 rounds')).toBeOnTheScreen();
  });

  it('changes nothing when declined', async () => {
    const app = await renderApp({ seed: createOfferSeed() });
    await app.press('Keep it as it is');
    expect(await screen.findByLabelText(TODAY_IN_WEEK)).toBeOnTheScreen();
    expect(screen.getByLabelText('10 minutes, 3 rounds')).toBeOnTheScreen();
  });
});
