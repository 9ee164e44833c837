import { runInNewContext } from 'node:vm';

import { transformFileSync } from '@babel/core';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';

import { createWidgetStore } from '@/native/widget-store.ios';
import { createFakeClock } from '@/test/fake-clock';
import { TEST_NOW } from '@/test/fixtures';

import { TIMELINE } from './widget-fixtures';

jest.mock('expo-widgets', () => ({
  widgetsDirectory: 'file:///group/',
  createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })),
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ hash: 'abc', type: 'png', localUri: 'file:///bundle/a.png' }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(...parts) {
      this.uri = parts.join('');
    }
    async copy() {}
  },
}));

async function publishEntries() {
  await createWidgetStore({ clock: createFakeClock(TEST_NOW) }).publish(TIMELINE);
  return createWidget.mock.results.at(-1).value.updateTimeline.mock.lastCall[0];
}

/** Evaluates the layout as the extension does: compiled by Metro's Babel preset, outside its module. */
function renderLayout(props, environment) {
  const { code } = transformFileSync('widgets/ios-widget.tsx', {
    caller: { name: 'metro', platform: 'ios', supportsStaticESM: false, engine: 'hermes' },
    envName: 'production',
  });
  const module = {};
  runInNewContext(code, { exports: module, require: () => ({}) });
  const createNode = (type, nodeProps) => ({ type, ...nodeProps });
  const views = ['HStack', 'Image', 'Rectangle', 'Spacer', 'Text', 'VStack', 'ZStack'].map(
    (name) => [name, name],
  );
  const globals = {
    ...modifiers,
    ...Object.fromEntries(views),
    _jsx: createNode,
    _jsxs: createNode,
  };
  return runInNewContext(`(${module.renderIosWidget})`, globals)(props, environment);
}

const listTexts = (node) =>
  node?.type === 'Text' ? [node.children] : [node?.children ?? []].flat().flatMap(listTexts);

test('the widget has the name of its target', async () => {
  await publishEntries();

  expect(createWidget.mock.lastCall[0]).toBe('TodayWidget');
});

test('the first entry starts now, and the others at local midnight', async () => {
  const entries = await publishEntries();

  expect(entries.map(({ date }) => date)).toEqual([
    TEST_NOW,
    new Date(2027, 0, 29),
    new Date(2027, 0, 30),
  ]);
});

test('entries hold no null or undefined, which UserDefaults cannot store', async () => {
  const allProps = (await publishEntries()).map(({ props }) => props);

  expect(JSON.stringify(allProps, (_, value) => value ?? 'MISSING')).not.toContain('MISSING');
});

test('images are read from the app group', async () => {
  const [{ props }] = await publishEntries();

  expect(props.dark.figure).toBe('file:///group/abc.png');
});

test.each([
  ['systemMedium', 0, ['Today, 28 January', 'Easy mobility', '12', 'min', 'Seated']],
  ['systemSmall', 1, ['Rest day', 'Next: Saturday', '12', 'min', 'Seated']],
  ['systemSmall', 2, ['Open the app to see your next session']],
])('the %s layout shows entry %i', async (widgetFamily, index, expectedTexts) => {
  const { props } = (await publishEntries())[index];

  expect(listTexts(renderLayout(props, { widgetFamily, colorScheme: 'light' }))).toEqual(
    expectedTexts,
  );
});

test('a tap opens Today', async () => {
  const [{ props }] = await publishEntries();

  expect(renderLayout(props, { widgetFamily: 'systemSmall' }).modifiers).toContainEqual(
    modifiers.widgetURL('brando://today'),
  );
});

test('the placeholder renders without props', () => {
  expect(renderLayout({}, { widgetFamily: 'systemSmall' }).type).toBe('ZStack');
});
