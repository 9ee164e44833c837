import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { createWidgetStore } from '@/native/widget-store.android';
import { createFakeClock } from '@/test/fake-clock';
import { TEST_NOW } from '@/test/fixtures';

import { TIMELINE } from './widget-fixtures';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents/' },
  File: class {
    exists = false;
    write(text) {
      Object.assign(this, { exists: true, text });
    }
    textSync() {
      return this.text;
    }
  },
}));

const SMALL = { width: 158, height: 158 };
const MEDIUM = { width: 338, height: 158 };

function createStore(locale = 'en') {
  const clock = createFakeClock(TEST_NOW);
  return { clock, store: createWidgetStore({ clock, deviceLocale: { getLocale: () => locale } }) };
}

async function runHeadlessTask(widgetInfo) {
  const renderWidget = jest.fn();
  await registerWidgetTaskHandler.mock.lastCall[0]({
    widgetInfo,
    widgetAction: 'WIDGET_UPDATE',
    renderWidget,
  });
  const [{ light, dark }] = renderWidget.mock.lastCall;
  return { light: buildWidgetTree(light), dark: buildWidgetTree(dark) };
}

const listTextProps = ({ props, children = [] }) =>
  props.text ? [props] : children.flatMap(listTextProps);
const listTexts = (tree) => listTextProps(tree).map(({ text }) => text);

test('publishing redraws the registered widget', async () => {
  await createStore().store.publish(TIMELINE);

  expect(requestWidgetUpdate).toHaveBeenLastCalledWith({
    widgetName: 'TodayWidget',
    renderWidget: expect.any(Function),
  });
});

test('the medium widget shows the date, title, minutes and seated mark', async () => {
  await createStore().store.publish(TIMELINE);

  const { light } = await runHeadlessTask(MEDIUM);

  expect(listTexts(light)).toEqual(['Today, 28 January', 'Easy mobility', '12', 'min', 'Seated']);
});

test('the headless task draws the next day’s record after midnight', async () => {
  const { clock, store } = createStore();
  await store.publish(TIMELINE);
  clock.setNow(new Date('2027-01-29T00:01:00Z'));

  const { light } = await runHeadlessTask(SMALL);

  expect(listTexts(light)).toEqual(['Rest day', 'Next: Saturday', '12', 'min', 'Seated']);
});

test('before the first launch, the widget asks for a plan in the device’s language', async () => {
  createStore('pt-PT');

  const { light } = await runHeadlessTask(SMALL);

  expect(listTexts(light)).toEqual(['Abra a aplicação para criar o seu plano']);
});

test('a tap opens Today', async () => {
  createStore();

  const { light } = await runHeadlessTask(MEDIUM);

  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'brando://today' },
  });
});

test('a dark theme in the app applies while the system is light', async () => {
  await createStore().store.publish({ ...TIMELINE, theme: 'dark' });

  const { light } = await runHeadlessTask(MEDIUM);

  expect(light.props.backgroundColor).toBe('#16233B');
});

test('the system’s font scale does not apply, since the widget’s size is fixed', async () => {
  await createStore().store.publish(TIMELINE);

  const { light } = await runHeadlessTask(SMALL);

  expect(listTextProps(light).filter(({ allowFontScaling }) => allowFontScaling)).toEqual([]);
});
