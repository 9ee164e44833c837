import { act, screen } from '@testing-library/react-native';

import { deleteWorkout, findSingleton } from '@/db/records';
import { TEST_USER } from '@/dev/stand-in-server/fixed-accounts';
import { createSeed } from '@/test/fixtures';
import { createVariedSeed } from '@/test/progress-fixtures';
import { renderApp } from '@/test/render-app';
import { PHONE_WINDOW, setWindow } from '@/test/window';

const SEED = {
  ...createVariedSeed({ doneCount: 3, answers: { conditions: ['lupus'] } }),
  reminderSettings: { enabled: false, weekdays: [1], time: '18:00' },
  healthSettings: { enabled: false },
};

beforeEach(() => setWindow(PHONE_WINDOW));

async function openSettings() {
  const app = await renderApp({ seed: SEED });
  await app.press('Settings', 'tab');
  return app;
}

test('the theme applies at once, to the system bars too, and survives a restart', async () => {
  const app = await openSettings();
  await app.press('Theme, System');
  await app.press('Dark', 'radio');
  expect(app.services.systemUi.state.colorScheme).toBe('dark');
  await app.restart();
  await app.press('Settings', 'tab');
  expect(screen.getByRole('button', { name: 'Theme, Dark' })).toBeOnTheScreen();
});

test('the figure is stored in the profile', async () => {
  const app = await openSettings();
  await app.press('Figure, Hair in a bun');
  await app.press('Grey hair', 'radio');
  await app.press('Done');
  const profile = await app.services.database.read((reader) => findSingleton(reader, 'profile'));
  expect(profile?.figureAppearance).toBe('senior');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('the sound switches open in a sheet', async () => {
  const app = await openSettings();
  await app.press('Sound and vibration');
  await app.press(/Voice/, 'switch');
  expect(screen.getByRole('switch', { name: /Voice/ })).not.toBeChecked();
});

test('hiding the streak removes it from Progress', async () => {
  const app = await openSettings();
  await app.press('Show weeks in a row', 'switch');
  await app.press('Progress', 'tab');
  expect(screen.getByText('sessions')).toBeOnTheScreen();
  expect(screen.queryByText('weeks in a row')).toBeNull();
});

test('Edit questionnaire opens the stored answers', async () => {
  const app = await openSettings();
  await app.press('Edit questionnaire');
  expect(await screen.findByText(/Lupus/)).toBeOnTheScreen();
});

test('See your plan opens the current plan', async () => {
  const app = await openSettings();
  await app.press('See your plan');
  expect(await screen.findByText(/Week 7/)).toBeOnTheScreen();
});

test('a summary before the first workout explains itself, and offers no PDF', async () => {
  const app = await renderApp({ seed: createSeed() });
  await app.press('Settings', 'tab');
  await app.press(/Share a summary/);
  expect(screen.getByText('Nothing to share yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
});

test('a tablet shows every section', async () => {
  setWindow({ width: 1180, height: 820 });
  await openSettings();
  for (const name of ['Your plan', 'App', 'Your data', 'Account']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

describe('Export my data', () => {
  test('shares every record as JSON, except deleted ones', async () => {
    const app = await openSettings();
    const { database, documentSharer } = app.services;
    await act(() =>
      database.write((transaction) => deleteWorkout(transaction, SEED.workouts[0].id)),
    );
    await app.press(/Export my data/);
    const [{ fileName, content }] = documentSharer.state.documents;
    expect(fileName).toBe('brando-data-2027-01-28.json');
    const { email, records } = JSON.parse(content);
    expect(email).toBe(TEST_USER.email);
    expect(records.map(({ type }) => type).sort()).toEqual([
      'achievement',
      'healthSettings',
      'plan',
      'profile',
      'questionnaire',
      'reminderSettings',
      'workout',
      'workout',
    ]);
    const { id, ...data } = SEED.workouts[2];
    expect(records).toContainEqual({ type: 'workout', id, data });
  });

  test('reports a sharing error', async () => {
    const app = await openSettings();
    app.services.documentSharer.state.isFailing = true;
    await app.press(/Export my data/);
    expect(screen.getByText(/That did not go through/)).toBeOnTheScreen();
  });
});
