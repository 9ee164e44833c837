// Acceptance check 11: Português applies to the screens, the exercise texts and the countdown.
import { fireEvent, screen } from '@testing-library/react-native';

import { RESOURCES } from '@/constants/locales';
import { getLocaleTexts } from '@/test/locale-texts';
import { createVariedSeed } from '@/test/progress-fixtures';
import { renderApp } from '@/test/render-app';

const { about, common, exercises, library, player, progress, settings, today } = RESOURCES['pt-PT'];
const PORTUGUESE_TEXTS = new Set(getLocaleTexts('pt-PT').values());
const ENGLISH_ONLY_TEXTS = new Set(
  [...getLocaleTexts('en').values()].filter((text) => !PORTUGUESE_TEXTS.has(text)),
);

/** Texts and screen-reader labels of every mounted screen, hidden ones included. */
function listEnglishTexts() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ children, props }) => [...children, props.accessibilityLabel, props['aria-label']])
    .filter((text) => ENGLISH_ONLY_TEXTS.has(text));
}

async function switchToPortuguese() {
  const app = await renderApp({ seed: createVariedSeed({ doneCount: 3 }) });
  await app.press('Progress', 'tab');
  await app.press('Settings', 'tab');
  expect(listEnglishTexts()).toContain('Minutes per week');
  await app.press('Language, English');
  await app.press('Português (Portugal)', 'radio');
  await app.press(common.done);
  return app;
}

test('the screens that are already open change at once', async () => {
  const app = await switchToPortuguese();
  expect(listEnglishTexts()).toEqual([]);
  await app.press(common.tabs.Progress, 'tab');
  expect(screen.getByText('Ter, 26 de janeiro')).toBeOnTheScreen();
});

test.each([
  settings.editQuestionnaire,
  settings.seePlan,
  'Lembretes',
  progress.share.title,
  'Eliminar conta',
  about.title,
])('"%s" opens in Portuguese', async (name) => {
  const app = await switchToPortuguese();
  await app.press(new RegExp(`^${name}`));
  expect(screen.queryByRole('heading', { name: common.tabs.Settings })).toBeNull();
  expect(listEnglishTexts()).toEqual([]);
});

test('an exercise has Portuguese steps', async () => {
  const { name, steps } = exercises['seated-march'];
  const app = await switchToPortuguese();
  await app.press(common.tabs.Exercises, 'tab');
  fireEvent.changeText(screen.getByLabelText(library.search), name);
  await app.press(new RegExp(`^${name}`));
  for (const step of steps) expect(screen.getByText(step)).toBeOnTheScreen();
  expect(listEnglishTexts()).toEqual([]);
});

test('the player counts down in Portuguese', async () => {
  const app = await switchToPortuguese();
  await app.press(common.tabs.Today, 'tab');
  await app.press(today.start);
  await app.advance(60_000);
  const { playedCues } = app.services.cuePlayer.state;
  expect(playedCues).toContain('phrase:countdown:pt-PT');
  expect(playedCues.filter((cue) => cue.endsWith(':en'))).toEqual([]);
  expect(screen.getByRole('button', { name: player.pause })).toBeOnTheScreen();
  expect(listEnglishTexts()).toEqual([]);
});

test('the language survives a restart', async () => {
  const app = await switchToPortuguese();
  await app.restart();
  expect(screen.getByRole('tab', { name: 'Hoje' })).toBeOnTheScreen();
});
