import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import type { Seed } from '@/dev/seed';
import { createSeed, createWorkout } from '@/test/fixtures';
import { createVariedSeed } from '@/test/progress-fixtures';
import { renderApp } from '@/test/render-app';
import { PHONE_WINDOW, setWindow } from '@/test/window';

beforeEach(() => setWindow(PHONE_WINDOW));

async function openProgress(seed: Seed) {
  const app = await renderApp({ seed });
  await app.press('Progress', 'tab');
  return app;
}

test('the empty state leads to Today', async () => {
  const app = await openProgress(createSeed());
  expect(screen.getByText('Your first session will appear here')).toBeOnTheScreen();
  await app.press('See today’s session');
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test.each([
  ['a phone', PHONE_WINDOW],
  ['a small phone with large text', { width: 320, height: 568, fontScale: 2 }],
  ['a tablet in portrait', { width: 820, height: 1180 }],
  ['a tablet in landscape', { width: 1180, height: 820 }],
])('%s shows totals, weeks, achievements and history', async (_, window) => {
  setWindow(window);
  await openProgress(createVariedSeed({ doneCount: 3 }));
  expect(screen.getByText('weeks in a row')).toBeOnTheScreen();
  expect(screen.getByLabelText('Week of 18 January, 10 minutes')).toBeOnTheScreen();
  expect(screen.getByLabelText('This week, 19 minutes, 9 in low energy')).toBeOnTheScreen();
  expect(screen.getByText('1 of 6')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Tue 26 January, Session 3, 9 minutes, Low energy' }),
  ).toBeOnTheScreen();
});

test('a routine of an earlier year shows its year and no zero streak', async () => {
  await openProgress({
    ...createSeed(),
    workouts: [createWorkout('2026-03-03', { activeSec: 120 })],
  });
  expect(
    screen.getByRole('button', { name: '3 March 2026, Two-minute routine, 2 minutes' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/in a row/)).toBeNull();
});

test('the history loads one page at a time until it ends', async () => {
  const app = await openProgress(createSeed({ doneCount: 70 }));
  const loadedCounts = [];
  for (let page = 0; page < 4; page += 1) {
    const list = screen.UNSAFE_getByType(FlatList);
    loadedCounts.push(list.props.data.length);
    fireEvent(list, 'endReached');
    await app.advance(0);
  }
  expect(loadedCounts).toEqual([30, 60, 70, 70]);
});

test('an unlocked badge shows its date', async () => {
  const app = await openProgress(createVariedSeed({ doneCount: 1 }));
  await app.press('First session, Reached');
  expect(screen.getByText('Reached on 26 January 2027')).toBeOnTheScreen();
  await app.press('Close');
  expect(screen.queryByText(/Reached on/)).toBeNull();
});

test('a locked badge says what unlocks it', async () => {
  const app = await openProgress(createSeed());
  await app.press('10 sessions, Not reached yet');
  expect(screen.getByText('It appears after ten sessions, at any pace.')).toBeOnTheScreen();
});

test('a read error can be retried', async () => {
  const app = await renderApp({ seed: createSeed({ doneCount: 3 }) });
  app.services.driver.failingStatements = /julianday/;
  await app.press('Progress', 'tab');
  expect(screen.getByText('This could not be opened')).toBeOnTheScreen();
  app.services.driver.failingStatements = null;
  await app.press('Try again');
  expect(screen.getByText('Minutes per week')).toBeOnTheScreen();
});

describe('Share a summary', () => {
  async function openShareSummary() {
    const app = await openProgress(
      createVariedSeed({ doneCount: 28, answers: { conditions: ['lupus'] } }),
    );
    await app.press(/Share a summary/);
    return { app, sharer: app.services.documentSharer.state };
  }

  test('shares notes and conditions only while they are ticked', async () => {
    const { app, sharer } = await openShareSummary();
    await app.press(/My notes/, 'checkbox');
    await app.press(/My conditions/, 'checkbox');
    await app.press('Share PDF');
    await app.press(/My notes/, 'checkbox');
    await app.press(/My conditions/, 'checkbox');
    await app.press('Share PDF');
    expect(sharer.documents[0].content).toMatch(/Lupus.*Slept badly/s);
    expect(sharer.documents[1].content).not.toMatch(/Lupus|Slept badly/);
  });

  test('shares the chosen period', async () => {
    const { app, sharer } = await openShareSummary();
    await app.press('4 weeks', 'tab');
    await app.press('Share PDF');
    expect(screen.getByText('4 January 2027 to 28 January 2027')).toBeOnTheScreen();
    expect(sharer.documents[0].content).toContain('4 January 2027 to 28 January 2027');
  });

  test('reports a sharing error', async () => {
    const { app, sharer } = await openShareSummary();
    sharer.isFailing = true;
    await app.press('Share PDF');
    expect(screen.getByText(/That did not go through/)).toBeOnTheScreen();
  });
});
