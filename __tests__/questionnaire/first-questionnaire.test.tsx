import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { findSingleton } from '@/db/records';
import { readDraft } from '@/lib/questionnaire/draft';
import { EMPTY_ANSWERS } from '@/lib/questionnaire/schema';
import { createQuestionnaire } from '@/test/fixtures';
import { answerSteps, renderNewAccount } from '@/test/questionnaire-steps';
import type { TestApp } from '@/test/render-app';
import { PHONE_WINDOW, setWindow } from '@/test/window';

const FIXED_DURATION = /^Keep my sessions the same length/;
const ALL_JOINTS = ['Neck', 'Shoulders', 'Elbows', 'Back', 'Wrists', 'Hips', 'Knees', 'Ankles'];

const readAnswers = (app: TestApp) =>
  app.services.database.read((reader) => findSingleton(reader, 'questionnaire'));

function expectQuestion(number: number) {
  expect(screen.getByRole('progressbar', { name: `Question ${number} of 8` })).toBeOnTheScreen();
}

async function typeOtherCondition(app: TestApp, text: string) {
  fireEvent.changeText(await screen.findByLabelText('Something else'), text);
  await app.advance(0);
}

beforeEach(() => setWindow(PHONE_WINDOW));
afterEach(() => jest.restoreAllMocks());

test('"Start plan" stores every answer and removes the draft', async () => {
  const app = await renderNewAccount();
  await typeOtherCondition(app, ' Migraine ');
  await answerSteps(app, {
    conditions: ['Hypermobility', 'Lupus'],
    canUseFloor: ['No'],
    painfulJoints: ['Knees', 'Neck'],
    standing: ['Short spells'],
    weekdays: ['Sunday', 'Monday', 'Wednesday', 'Friday'],
    energy: ['Low'],
    delayedSymptoms: ['Not sure'],
  });
  expect(await readAnswers(app)).toBeFalsy();
  await app.press('Start plan');

  expect(await readAnswers(app)).toEqual(
    createQuestionnaire({
      conditions: ['lupus', 'hypermobility'],
      otherCondition: 'Migraine',
      canUseFloor: false,
      painfulJoints: ['neck', 'knees'],
      standing: 'short',
      weekdays: [1, 3, 5, 0],
      energy: 2,
      delayedSymptoms: 'unsure',
      fixedDuration: true,
    }),
  );
  expect((await app.services.database.read(readDraft)).answers).toEqual(EMPTY_ANSWERS);
  expect(app.services.logger.errors).toEqual([]);
});

test('Back keeps the answers of both steps', async () => {
  const app = await renderNewAccount();
  await answerSteps(app, { conditions: ['Lupus'] }, 'canUseFloor');
  await app.press(/^No/, 'radio');
  await app.press('Back');
  expect(screen.getByRole('checkbox', { name: 'Lupus' })).toBeChecked();
  await app.press('Continue');
  expect(screen.getByRole('radio', { name: /^No/ })).toBeChecked();
});

test('Android Back opens the previous step, and is not intercepted on the first', async () => {
  const app = await renderNewAccount();
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  await answerSteps(app, {}, 'canUseFloor');

  const [listener] = listeners;
  await act(async () => expect(listener?.({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true));
  expectQuestion(1);
  expect(listeners.size).toBe(0);
});

test('a restart returns to the same step with the same answers', async () => {
  const app = await renderNewAccount();
  await answerSteps(app, { canUseFloor: ['No'] }, 'painfulJoints');
  await app.press('Hips', 'checkbox');
  await app.restart();

  expect(await screen.findByRole('checkbox', { name: 'Hips' })).toBeChecked();
  await app.press('Back');
  expect(screen.getByRole('radio', { name: /^No/ })).toBeChecked();
});

test('a repeated tap on Continue does not act on the next step', async () => {
  const app = await renderNewAccount();
  await app.pressNow('Continue');
  await app.pressNow('Continue');
  expectQuestion(2);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a repeated tap on "See my plan" does not start the plan', async () => {
  const app = await renderNewAccount();
  await answerSteps(app, {}, 'delayedSymptoms');
  await app.press('Yes', 'radio');
  await app.pressAtSamePoint('See my plan');
  await app.pressAtSamePoint('Start plan');
  expect(await readAnswers(app)).toBeFalsy();
});

test('an unanswered question shows its message until it is answered', async () => {
  const app = await renderNewAccount();
  await answerSteps(app, { canUseFloor: [] }, 'painfulJoints');
  expectQuestion(2);
  expect(screen.getByRole('alert')).toHaveTextContent('Choose one answer to continue.');
  await app.press(/^Yes/, 'radio');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the message of an unanswered question follows its options', async () => {
  await answerSteps(await renderNewAccount(), { canUseFloor: [] }, 'painfulJoints');
  expect(screen.getAllByText(/^(No|Choose one answer to continue\.)$/).at(-1)).toHaveTextContent(
    /^Choose/,
  );
});

test.each([
  [320, 1],
  [390, 0],
])('at width %i, the number of conditions is shown %i times', async (width, count) => {
  setWindow({ ...PHONE_WINDOW, width });
  await renderNewAccount();
  expect(screen.queryAllByText('Look through all 11 conditions')).toHaveLength(count);
});

test('the joints step needs a joint or "None"', async () => {
  const app = await renderNewAccount();
  await answerSteps(app, { painfulJoints: [] }, 'hasMat');
  expect(screen.getByRole('alert')).toHaveTextContent(/Choose the joints that hurt/);
});

test('an overlong other condition is refused and kept', async () => {
  const app = await renderNewAccount();
  await typeOtherCondition(app, 'a'.repeat(101));
  await app.press('Continue');
  expect(screen.getByRole('alert')).toHaveTextContent('Shorten this to 100 characters or fewer.');
  expect(screen.getByLabelText('Something else')).toHaveDisplayValue('a'.repeat(101));
});

test.each([
  [['Monday', 'Friday'], 'Choose 2 more days.'],
  [['Monday', 'Tuesday', 'Friday', 'Saturday', 'Sunday'], 'That is more than four. Untick 1 day.'],
])('weekdays %j show "%s"', async (weekdays, message) => {
  const app = await renderNewAccount();
  await answerSteps(app, { weekdays }, 'energy');
  expectQuestion(6);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('the body map selects the joint and updates the remaining count', async () => {
  const app = await renderNewAccount();
  await answerSteps(app, {}, 'painfulJoints');
  expect(screen.getByText('33 of 33 exercises fit so far')).toBeOnTheScreen();

  fireEvent.press(screen.getAllByTestId('body-map-knees', { includeHiddenElements: true })[1]!);
  await app.advance(0);
  expect(screen.getByRole('checkbox', { name: 'Knees' })).toBeChecked();
  expect(screen.getByText('22 of 33 exercises fit so far')).toBeOnTheScreen();
});

test('marking every joint announces a relaxation routine', async () => {
  const app = await renderNewAccount();
  await answerSteps(app, { painfulJoints: ALL_JOINTS }, 'hasMat');
  await app.press('Back');
  expect(screen.getByText('6 exercises fit: a relaxation routine')).toBeOnTheScreen();
});

test.each([
  ['Yes', 1],
  ['No', 0],
])('with POTS and floor answer %s, "Short spells" is suggested %i times', async (floor, count) => {
  const app = await renderNewAccount();
  await answerSteps(app, { conditions: ['POTS'], canUseFloor: [floor] }, 'standing');
  expect(screen.queryAllByText(/we suggest “Short spells”/)).toHaveLength(count);
});

test.each([
  [{ conditions: ['ME/CFS'] }, 1],
  [{ painfulJoints: ['Knees'] }, 1],
  [{ painfulJoints: ['Neck'] }, 0],
])(
  'after %j, the standing step says %i times that standing is left out',
  async (choices, count) => {
    await answerSteps(await renderNewAccount(), choices, 'standing');
    expect(screen.queryAllByText(/already leave out standing exercises/)).toHaveLength(count);
  },
);

test.each([
  [['POTS'], 0],
  [['Lupus'], 2],
])('with %j, %i standing options promise standing exercises', async (conditions, count) => {
  await answerSteps(await renderNewAccount(), { conditions }, 'standing');
  expect(screen.queryAllByRole('radio', { name: /, .*standing/ })).toHaveLength(count);
});

test('long COVID preselects a fixed length, which the user can turn off', async () => {
  const app = await renderNewAccount();
  await answerSteps(app, { conditions: ['Long COVID'] }, 'delayedSymptoms');
  expect(screen.getByRole('switch', { name: FIXED_DURATION })).toBeChecked();

  await app.press(FIXED_DURATION, 'switch');
  await app.press('Yes', 'radio');
  await app.press('See my plan');
  await app.press('Start plan');
  expect((await readAnswers(app))?.fixedDuration).toBe(false);
});

test('a failed write keeps the preview, and a second attempt stores the plan', async () => {
  const app = await renderNewAccount();
  await answerSteps(app);
  app.services.driver.failingStatements = /^insert into "plans"/;
  await app.press('Start plan');
  expect(screen.getByText(/That did not go through/)).toBeOnTheScreen();

  app.services.driver.failingStatements = null;
  await app.press('Start plan');
  expect(await readAnswers(app)).toEqual(createQuestionnaire());
});

test('signing out from the first step removes the unfinished answers', async () => {
  const app = await renderNewAccount();
  await app.press('Lupus', 'checkbox');
  await app.press('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await app.advance(0);

  expect(await screen.findByRole('checkbox', { name: 'I understand' })).toBeOnTheScreen();
  expect((await app.services.database.read(readDraft)).answers).toEqual(EMPTY_ANSWERS);
});
