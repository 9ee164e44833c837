import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { JOINTS } from '@/lib/catalog/types';
import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';
import { changePlan } from '@/test/today-seeds';
import { PHONE_WINDOW, setWindow } from '@/test/window';

const FRIDAY = new Date('2027-01-29T09:00:00Z');

const findButton = (name: string) => screen.findByRole('button', { name });

beforeAll(() => setWindow(PHONE_WINDOW));

describe('Today', () => {
  it('shows the due session and the week', async () => {
    await renderApp({ seed: createSeed({ doneCount: 10 }) });
    expect(await screen.findByText('Session 11 of 28')).toBeOnTheScreen();
    expect(screen.getByLabelText('12 minutes, 3 rounds')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tuesday 26 January, session done')).toBeOnTheScreen();
    expect(screen.getByLabelText('Thursday 28 January, today, session planned')).toBeOnTheScreen();
    expect(await findButton('Start session')).toBeOnTheScreen();
  });

  it('lists the session’s exercises', async () => {
    const app = await renderApp({ seed: createSeed() });
    await app.press('See the 5 exercises');
    expect(await screen.findByRole('button', { name: /Shoulder rolls/ })).toBeOnTheScreen();
    await app.press('Close');
    expect(screen.queryByText('Shoulder rolls')).toBeNull();
  });

  it('offers to start on the plan’s first day', async () => {
    await renderApp({ seed: changePlan(createSeed(), { createdOn: '2027-01-28' }) });
    expect(await screen.findByText('It starts on Saturday.')).toBeOnTheScreen();
    expect(await findButton('Start it today instead')).toBeOnTheScreen();
  });

  it('names the next day with the right Portuguese article', async () => {
    const seed = createSeed({
      doneCount: 4,
      now: FRIDAY,
      profile: { locale: 'pt-PT' },
      answers: { weekdays: [1, 2, 3, 4] },
    });
    await renderApp({ seed, now: FRIDAY });
    expect(await screen.findByText('O treino 5 é na segunda-feira.')).toBeOnTheScreen();
  });

  it('offers only the routine once today’s session is done', async () => {
    const seed = createSeed({ doneCount: 11, now: FRIDAY });
    await renderApp({ seed, now: new Date('2027-01-28T12:00:00Z') });
    expect(await screen.findByText('Done for today')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Start/ })).toBeNull();
    expect(await findButton('2-min routine')).toBeOnTheScreen();
  });

  it('shows the totals of a finished plan', async () => {
    await renderApp({ seed: createSeed({ doneCount: 28 }) });
    expect(await screen.findByText('Plan finished')).toBeOnTheScreen();
    expect(screen.getByText('380')).toBeOnTheScreen();
    expect(await findButton('Build a new plan')).toBeOnTheScreen();
  });

  it('pauses with one tap', async () => {
    const app = await renderApp({ seed: createSeed() });
    await app.press('Pause plan');
    expect(await screen.findByText('Plan paused')).toBeOnTheScreen();
  });

  it('resumes with one tap', async () => {
    const seed = changePlan(createSeed(), { pauseIntervals: [{ startDate: '2027-01-27' }] });
    const app = await renderApp({ seed });
    await app.press('Resume plan');
    expect(await findButton('Start session')).toBeOnTheScreen();
  });

  it('does not start the session on a repeated tap of Resume', async () => {
    const seed = changePlan(createSeed(), { pauseIntervals: [{ startDate: '2027-01-27' }] });
    const app = await renderApp({ seed });
    await app.pressNow('Resume plan');
    await app.pressNow('Start session');
    expect(screen.getByText('Session 1 of 28')).toBeOnTheScreen();
  });

  it('says so when a change cannot be stored', async () => {
    const app = await renderApp({ seed: createSeed() });
    app.services.driver.failingStatements = /^insert into "plans"/;
    await app.press('Pause plan');
    expect(await screen.findByText(/That did not go through/)).toBeOnTheScreen();
    expect(await findButton('Start session')).toBeOnTheScreen();
  });
});

describe('low-energy mode', () => {
  it('shows the shorter session', async () => {
    const app = await renderApp({ seed: createSeed() });
    await app.press(/Low-energy day/, 'switch');
    expect(await screen.findByLabelText('7 minutes, 2 rounds')).toBeOnTheScreen();
  });

  it('fades the previous button out over 400 ms, hidden from screen readers', async () => {
    const app = await renderApp({ seed: createSeed() });
    const queryPreviousLabel = () =>
      screen.queryByText('Start session', { includeHiddenElements: true });
    await app.pressNow(/Low-energy day/, 'switch');
    await findButton('Start low-energy session');
    await app.advance(399);
    expect(queryPreviousLabel()).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start session' })).toBeNull();
    await app.advance(1);
    expect(queryPreviousLabel()).toBeNull();
  });

  it('is kept across a restart', async () => {
    const app = await renderApp({ seed: createSeed() });
    await app.press(/Low-energy day/, 'switch');
    await app.restart();
    expect(await findButton('Start low-energy session')).toBeOnTheScreen();
  });

  it('is off again on a later day', async () => {
    const app = await renderApp({ seed: createSeed() });
    await app.press(/Low-energy day/, 'switch');
    app.services.clock.suspend(2 * millisecondsInDay);
    await app.advance(0);
    expect(await findButton('Start session')).toBeOnTheScreen();
  });

  it('is suggested, not preselected, on a second day in a row with a fixed duration', async () => {
    const now = new Date('2027-01-26T09:00:00Z');
    await renderApp({
      seed: createSeed({ doneCount: 1, now, answers: { fixedDuration: true } }),
      now,
    });
    expect(await screen.findByText('Suggested for a second day in a row')).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});

describe('Sore today?', () => {
  it('takes the chosen joints out of the session', async () => {
    const app = await renderApp({ seed: createSeed() });
    await app.press('Sore today?');
    await app.press('Shoulders', 'checkbox');
    await app.press('Done');
    expect(await findButton('1 sore area')).toBeOnTheScreen();
    await app.press('See the 5 exercises');
    expect(await screen.findByText('Belly breathing')).toBeOnTheScreen();
    expect(screen.queryByText('Shoulder rolls')).toBeNull();
  });

  it('names the left-out exercise that returns', async () => {
    const painfulJoints = JOINTS.filter((joint) => joint !== 'shoulders');
    const excludedExerciseIds = ['finger-fans', 'toe-lifts'];
    const app = await renderApp({
      seed: createSeed({ answers: { painfulJoints, excludedExerciseIds } }),
    });
    await app.press('Sore today?');
    await app.press('Shoulders', 'checkbox');
    expect(await screen.findByText(/brings back: Toe lifts\.$/)).toBeOnTheScreen();
  });
});
