import { act, fireEvent, screen } from '@testing-library/react-native';

import { deleteWorkout, findRecord, saveRecord } from '@/db/records';
import { healthExports } from '@/db/schema';
import type { Transaction } from '@/lib/database';
import type { Workout } from '@/lib/records';
import { createSeed } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';

async function openWorkout(sessionIndex: number, overrides: Partial<Workout> = {}) {
  const seed = createSeed({ doneCount: 3 });
  const workout = Object.assign(seed.workouts[sessionIndex - 1], overrides);
  const app = await renderApp({ seed });
  const { database } = app.services;
  await app.press('Progress', 'tab');
  await app.press(new RegExp(`Session ${sessionIndex},`));
  return {
    app,
    workout,
    readWorkout: () => database.read((reader) => findRecord(reader, 'workout', workout.id)),
    async commitChange(mutation: (transaction: Transaction) => Promise<unknown>) {
      await act(() => database.write(mutation));
      await app.advance(0);
    },
    async typeNote(text: string) {
      fireEvent.changeText(screen.getByLabelText('Note'), text);
      await app.advance(0);
    },
  };
}

test('shows the date, time, effort and note', async () => {
  await openWorkout(3, { effort: 2, note: 'Slow start', lowEnergy: true });
  expect(screen.getByRole('heading', { name: 'Tuesday 26 January' })).toBeOnTheScreen();
  expect(screen.getByText('10:15')).toBeOnTheScreen();
  expect(screen.getByText('Low energy')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '2, Light' })).toBeChecked();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slow start');
});

test('opens a known exercise and omits an unknown one', async () => {
  const { app } = await openWorkout(3, {
    exerciseIds: ['belly-breathing', 'from-a-newer-release'],
  });
  await app.press('Belly breathing');
  expect(screen.getByRole('heading', { name: 'Belly breathing' })).toBeOnTheScreen();
});

test('opens a workout without its optional fields', async () => {
  await openWorkout(3, { exerciseIds: undefined, rounds: undefined, titleKey: undefined });
  expect(screen.getByText('Gentle movement')).toBeOnTheScreen();
  expect(screen.queryByText('rounds')).toBeNull();
});

test('saves the effort and the trimmed note, and returns to Progress', async () => {
  const { app, workout, readWorkout, typeNote } = await openWorkout(3);
  await app.press('4, Hard', 'radio');
  await typeNote('  Tired legs \n');
  await app.press('Save changes');
  expect(await readWorkout()).toEqual({ ...workout, effort: 4, note: 'Tired legs' });
  expect(screen.getByText('Minutes per week')).toBeOnTheScreen();
});

test('clears the effort and the note', async () => {
  const { app, readWorkout, typeNote } = await openWorkout(3, { effort: 2, note: 'Slow start' });
  await app.press('2, Light', 'radio');
  await typeNote(' ');
  await app.press('Save changes');
  expect(await readWorkout()).not.toHaveProperty('effort');
  expect(await readWorkout()).not.toHaveProperty('note');
});

test('accepts 280 code points', async () => {
  const { app, readWorkout, typeNote } = await openWorkout(3);
  await typeNote('🙂'.repeat(280));
  await app.press('Save changes');
  expect((await readWorkout())?.note).toBe('🙂'.repeat(280));
});

test('refuses 281 characters and keeps them', async () => {
  const { app, workout, readWorkout, typeNote } = await openWorkout(3);
  await typeNote('a'.repeat(281));
  await app.press('Save changes');
  expect(screen.getByText(/Shorten the note to 280/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(281));
  expect(await readWorkout()).toEqual(workout);
});

test('a write error is shown and keeps the note', async () => {
  const { app, typeNote } = await openWorkout(3);
  await typeNote('Tired legs');
  app.services.driver.failingStatements = /^insert/;
  await app.press('Save changes');
  expect(screen.getByText(/That did not go through/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tired legs');
});

test('an effort synced during typing is kept with the typed note', async () => {
  const { app, workout, commitChange, readWorkout, typeNote } = await openWorkout(3);
  await typeNote('Tired legs');
  await commitChange((transaction) =>
    saveRecord(transaction, 'workout', { ...workout, effort: 5 }),
  );
  await app.press('Save changes');
  expect(await readWorkout()).toMatchObject({ effort: 5, note: 'Tired legs' });
});

describe('going back', () => {
  test('asks nothing without changes', async () => {
    const { app } = await openWorkout(3);
    await app.press('Back');
    expect(screen.getByText('Minutes per week')).toBeOnTheScreen();
  });

  test.each([
    ['Save', 'Tired legs'],
    ['Leave without saving', undefined],
  ])('with changes, then "%s", stores %s', async (answer, expected) => {
    const { app, readWorkout, typeNote } = await openWorkout(3);
    await typeNote('Tired legs');
    await app.press('Back');
    await app.press(answer);
    expect((await readWorkout())?.note).toBe(expected);
    expect(screen.getByText('Minutes per week')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const { app, typeNote } = await openWorkout(3);
    await typeNote('Tired legs');
    await app.press('Back');
    await app.press('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tired legs');
  });
});

describe('deleting', () => {
  test('needs confirmation', async () => {
    const { app, workout, readWorkout } = await openWorkout(3);
    await app.press('Delete this entry');
    await app.press('Keep it');
    expect(await readWorkout()).toEqual(workout);
  });

  test('the latest session updates the totals and reopens it', async () => {
    const { app, typeNote } = await openWorkout(3);
    await typeNote('Not needed');
    await app.press('Delete this entry');
    expect(screen.getByText(/Session 3 goes back into your plan/)).toBeOnTheScreen();
    await app.press('Delete');
    expect(screen.getByLabelText('This week, 10 minutes')).toBeOnTheScreen();
    await app.press('Today', 'tab');
    expect(screen.getByText('Session 3 of 28')).toBeOnTheScreen();
  });

  test('an earlier session reopens nothing', async () => {
    const { app } = await openWorkout(2);
    await app.press('Delete this entry');
    expect(screen.queryByText(/goes back into your plan/)).toBeNull();
    await app.press('Delete');
    await app.press('Today', 'tab');
    expect(screen.getByText('Session 4 of 28')).toBeOnTheScreen();
  });

  test('an exported workout says that the health app keeps its copy', async () => {
    const { app, workout, commitChange } = await openWorkout(3);
    await commitChange((transaction) =>
      transaction.insert(healthExports).values({ workoutId: workout.id, exported: true }),
    );
    expect(screen.getByText('Saved to health app')).toBeOnTheScreen();
    await app.press('Delete this entry');
    expect(screen.getByText(/The copy in your health app stays there/)).toBeOnTheScreen();
  });

  test('on another device replaces the open detail with a notice', async () => {
    const { workout, commitChange } = await openWorkout(3);
    await commitChange((transaction) => deleteWorkout(transaction, workout.id));
    expect(screen.getByText('This entry was deleted')).toBeOnTheScreen();
  });
});
