import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { deleteWorkout } from '@/db/records';
import { pausePlan } from '@/lib/plan/plan-actions';
import { createSeed } from '@/test/fixtures';
import { getCountdownSec, openPlayer, skipSessionTime } from '@/test/player-app';
import { listNewWorkouts } from '@/test/player-device';
import { renderApp } from '@/test/render-app';
import { createInterruptedSeed, createPlayerSeed, createStructure } from '@/test/session-builders';
import { interruptNextSession } from '@/test/today-seeds';

async function openSummary() {
  const app = await openPlayer();
  await skipSessionTime(app, 420_000);
  await screen.findByText('Nicely done');
  return app;
}

describe('summary', () => {
  test('opens after the workout is stored, and shows its minutes', async () => {
    const app = await openSummary();
    expect(screen.getByLabelText('7 minutes, 3 rounds')).toBeOnTheScreen();
    expect(screen.getByText('Session 2 of 28')).toBeOnTheScreen();
    expect(await listNewWorkouts(app.services)).toMatchObject([{ plannedSessionId: '1:2' }]);
  });

  test('Save stores the effort and the note, and leads to Today', async () => {
    const app = await openSummary();
    await app.press('2, Light', 'radio');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Easier by the second round.');
    await app.press('Save');
    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(await listNewWorkouts(app.services)).toMatchObject([
      { effort: 2, note: 'Easier by the second round.' },
    ]);
  });

  test("Android's Back keeps a typed note", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await openSummary();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Stiff knees');
    await app.advance(0);
    act(() => void addListener.mock.lastCall?.[1]({} as never));
    await app.advance(0);
    expect(await listNewWorkouts(app.services)).toMatchObject([{ note: 'Stiff knees' }]);
    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('a note that cannot be stored is kept, and the user can still leave', async () => {
    const app = await openSummary();
    app.services.driver.failingStatements = /insert into "workouts"/;
    fireEvent.changeText(screen.getByLabelText('Note'), 'Stiff knees');
    expect(screen.queryByText('Leave without my answers')).toBeNull();
    await app.press('Save');
    expect(screen.getByDisplayValue('Stiff knees')).toBeOnTheScreen();
    await app.press('Leave without my answers');
    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('stays open after a repeated tap on the control that ended the session', async () => {
    const app = await openPlayer();
    await skipSessionTime(app, 300_000);
    await app.press('End session');
    await app.pressAtSamePoint('End and save');
    await app.pressAtSamePoint('Save');
    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  });

  test('follows ending early', async () => {
    const app = await openPlayer();
    await skipSessionTime(app, 300_000);
    await app.press('End session');
    expect(screen.getByText(/your 5 minutes still count/)).toBeOnTheScreen();
    await app.press('End and save');
    expect(await screen.findByText('Every minute counts')).toBeOnTheScreen();
  });

  test('says so when another device has deleted the workout', async () => {
    const app = await openSummary();
    const [{ id }] = await listNewWorkouts(app.services);
    await act(() => app.services.database.write((transaction) => deleteWorkout(transaction, id)));
    await app.press('Back to Today');
    expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('a failed save offers to try again, and loses nothing', async () => {
    const app = await openPlayer();
    app.services.driver.failingStatements = /insert into "workouts"/;
    await skipSessionTime(app, 420_000);
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
    app.services.driver.failingStatements = null;
    await app.press('Try again');
    expect(await screen.findByLabelText('7 minutes, 3 rounds')).toBeOnTheScreen();
  });

  test('a failed start offers to try again', async () => {
    const app = await renderApp({ seed: createSeed({ doneCount: 1 }) });
    app.services.driver.failingStatements = /insert into "device_values"/;
    await app.press('Start session');
    expect(await screen.findByText('The session could not start')).toBeOnTheScreen();
    app.services.driver.failingStatements = null;
    await app.press('Try again');
    expect(await screen.findByRole('timer')).toBeOnTheScreen();
  });

  test('skipping to the end within a minute says that nothing was saved', async () => {
    const app = await openPlayer(
      createPlayerSeed({ ...createStructure(['toe-lifts']), rounds: 1 }),
    );
    await app.press('Skip');
    expect(screen.getByText('That was a short one')).toBeOnTheScreen();
    await app.press('Back to Today');
    expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });
});

describe('after the process is terminated', () => {
  async function reopenAnHourLater() {
    const app = await renderApp({ seed: createInterruptedSeed(238) });
    await app.advance(3_600_000);
    return app;
  }

  test('Today offers to resume, paused where the session stopped', async () => {
    const app = await reopenAnHourLater();
    await app.press('Resume session');
    await app.press('I understand, start');
    expect(await screen.findByText('Paused')).toBeOnTheScreen();
    await app.advance(5000);
    await app.pressNow('Resume');
    expect(screen.getByRole('heading', { name: 'Heel raises' })).toBeOnTheScreen();
    expect(getCountdownSec()).toBe(32);
  });

  test('Today offers to save what was done, without the hour', async () => {
    const app = await reopenAnHourLater();
    await app.press('Save 4 minutes');
    expect(await screen.findByText('Every minute counts')).toBeOnTheScreen();
    expect(await listNewWorkouts(app.services)).toMatchObject([
      { activeSec: 238, endedAt: '2027-01-28T09:44:58.000Z' },
    ]);
  });

  test('a session that becomes outdated during the tap is saved instead of resumed', async () => {
    const app = await renderApp({ seed: interruptNextSession(createPlayerSeed()) });
    const resumeButton = await screen.findByRole('button', { name: 'Resume session' });
    void app.services.database.write(pausePlan);
    fireEvent.press(resumeButton);
    await app.advance(0);
    expect(await screen.findByText('Your plan has moved on')).toBeOnTheScreen();
    expect(await listNewWorkouts(app.services)).toMatchObject([{ activeSec: 240 }]);
  });

  test('a session that had just started can be left', async () => {
    const app = await renderApp({ seed: createInterruptedSeed(20) });
    await app.press('Don’t save it');
    expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
    expect(await listNewWorkouts(app.services)).toEqual([]);
  });
});

test('a notice that replaces the player lets the screen lock', async () => {
  const app = await openPlayer(
    createPlayerSeed({ ...createStructure(['seated-march']), rounds: 1 }),
  );

  await app.press('Skip');

  expect(screen.getByText('That was a short one')).toBeOnTheScreen();
  expect(app.services.wakeLock.state.isHeld).toBe(false);
});
